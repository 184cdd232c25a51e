export const LANGUAGES = ['en', 'tr'] as const;
export type Language = (typeof LANGUAGES)[number];

export const ROLES = ['owner', 'manager', 'operator'] as const;
export type Role = (typeof ROLES)[number];

export const PERMISSIONS = [
  'manage_seasons',
  'manage_parcels',
  'manage_jobs',
  'log_production',
  'manage_shipments',
  'drive_shipments',
  'repeat_shipments',
  'manage_stock',
  'manage_finance',
  'view_finance',
  'view_contacts',
] as const;
export type Permission = (typeof PERMISSIONS)[number];

export const ARCHIVE_STATUSES = ['active', 'archived'] as const;
export type ArchiveStatus = (typeof ARCHIVE_STATUSES)[number];

export const AREA_UNITS = ['m2', 'decare', 'hectare'] as const;
export type AreaUnit = (typeof AREA_UNITS)[number];

export const PRODUCT_UNITS = ['bale', 'tonne'] as const;
export type ProductUnit = (typeof PRODUCT_UNITS)[number];

export const PARCEL_SOURCES = ['registry', 'drawn', 'imported', 'merged'] as const;
export type ParcelSource = (typeof PARCEL_SOURCES)[number];

export const PAYMENT_DIRECTIONS = ['farmer_pays', 'contractor_pays'] as const;
export type PaymentDirection = (typeof PAYMENT_DIRECTIONS)[number];

export const MACHINE_TYPES = ['baler', 'wrapper', 'harvester', 'tractor', 'truck'] as const;
export type MachineType = (typeof MACHINE_TYPES)[number];

export const JOB_STATES = ['planned', 'in_progress', 'done', 'cancelled'] as const;
export type JobState = (typeof JOB_STATES)[number];

export const SHIPMENT_STATES = ['loaded', 'in_transit', 'delivered', 'cancelled'] as const;
export type ShipmentState = (typeof SHIPMENT_STATES)[number];

export const SHIPMENT_SOURCE_TYPES = ['job', 'stack'] as const;
export type ShipmentSourceType = (typeof SHIPMENT_SOURCE_TYPES)[number];

export const SHIPMENT_DEST_TYPES = ['customer', 'stack'] as const;
export type ShipmentDestType = (typeof SHIPMENT_DEST_TYPES)[number];

export const STOCK_ADJUSTMENT_REASONS = ['opening', 'loss', 'recount'] as const;
export type StockAdjustmentReason = (typeof STOCK_ADJUSTMENT_REASONS)[number];

export const PARTY_TYPES = ['customer', 'farmer'] as const;
export type PartyType = (typeof PARTY_TYPES)[number];

export const PAYMENT_METHODS = ['cash', 'transfer', 'cheque'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const EXPENSE_CATEGORIES = [
  'fuel',
  'twine_and_film',
  'wages',
  'repairs',
  'haulage',
  'other',
] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

export type LedgerEntryKind =
  'shipment_charge' | 'payment' | 'agreement_charge' | 'payment_to_farmer' | 'adjustment';

export type NotificationType =
  | 'job_assigned'
  | 'shipment_assigned'
  | 'shipment_delivered'
  | 'shipment_conflict_detected'
  | 'late_production_logged'
  | 'member_joined'
  | 'panic_raised'
  | 'panic_resolved';
