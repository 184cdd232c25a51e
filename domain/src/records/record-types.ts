// Records in API format. An empty field is null; an optional property is absent when redacted.
import type {
  ArchiveStatus,
  AreaUnit,
  ExpenseCategory,
  JobState,
  LedgerEntryKind,
  MachineType,
  NotificationType,
  ParcelSource,
  PartyType,
  PaymentDirection,
  PaymentMethod,
  Permission,
  ProductUnit,
  Role,
  ShipmentDestType,
  ShipmentSourceType,
  ShipmentState,
  StockAdjustmentReason,
} from './enums';

/** A decimal string, such as "4500.00". */
export type Money = string;
/** YYYY-MM-DD in the group's time zone. */
export type CalendarDate = string;
/** ISO 8601 in UTC with milliseconds, so that string order equals time order. */
export type Instant = string;

export interface LatLng {
  lat: number;
  lng: number;
}

/** [longitude, latitude] in WGS84 degrees. */
export type Vertex = number[];

export interface Polygon {
  type: 'Polygon';
  coordinates: Vertex[][];
}

export interface FieldEdit {
  occurredAt: Instant;
  version: number;
  clientId: string;
}

export interface BaseRecord {
  id: string;
  groupId: string;
  version: number;
  fieldEdits: Partial<Record<string, FieldEdit>>;
}

export interface ArchivableRecord extends BaseRecord {
  name: string;
  status: ArchiveStatus;
}

export interface Group extends BaseRecord {
  name: string;
  inviteCode?: string;
  ownerId: string;
  createdAt: Instant;
  currency: string;
  timeZone: string;
  areaUnit: AreaUnit;
  emergencyNumber: string;
}

export interface Member extends BaseRecord {
  /** Null after the account is deleted. */
  userId: string | null;
  /** Null after the account is deleted. */
  displayName: string | null;
  role: Role;
  permissions: Permission[];
  sharingLocation: boolean;
  status: 'active' | 'removed';
  phone: string | null;
  machineId: string | null;
}

export interface Product extends ArchivableRecord {
  unit: ProductUnit;
}

export interface Season extends ArchivableRecord {
  productId: string;
  start: CalendarDate;
  end: CalendarDate;
  active: boolean;
}

export interface Farmer extends ArchivableRecord {
  phone?: string | null;
  notes?: string | null;
}

export interface RegistryRef {
  province: string;
  district: string;
  neighbourhood: string;
  block: string;
  parcelNo: string;
}

export interface Parcel extends ArchivableRecord {
  farmerId: string;
  source: ParcelSource;
  registryRef: RegistryRef | null;
  geometry: Polygon;
  areaM2: number;
  mergedFrom: string[];
}

export interface Agreement extends BaseRecord {
  farmerId: string;
  seasonId: string;
  parcelIds: string[];
  contractedM2: number;
  pricePerM2?: Money;
  amount?: Money;
  currency: string;
  paymentDirection: PaymentDirection;
  notes?: string | null;
  createdAt: Instant;
  cancelledAt: Instant | null;
}

export interface Machine extends ArchivableRecord {
  type: MachineType;
  plate: string | null;
}

export interface Job extends BaseRecord {
  parcelId: string;
  seasonId: string;
  productId: string;
  machineIds: string[];
  operatorIds: string[];
  /** Members who were unassigned. Only they may log production after a concurrent unassignment. */
  formerOperatorIds: string[];
  state: JobState;
  producedQty: number;
  plannedDate: CalendarDate | null;
  createdAt: Instant;
  startedAt: Instant | null;
  finishedAt: Instant | null;
}

export interface ProductionLog extends BaseRecord {
  jobId: string;
  qty: number;
  machineId: string | null;
  memberId: string;
  loggedAt: Instant;
  isLate: boolean;
  voidedAt: Instant | null;
}

export interface Warehouse extends ArchivableRecord {
  location: LatLng;
}

export interface Stack extends ArchivableRecord {
  warehouseId: string;
  productId: string;
  qty: number;
}

export interface StockMovement extends BaseRecord {
  stackId: string;
  qtyDelta: number;
  refType: 'shipment' | 'adjustment';
  refId: string;
  at: Instant;
  reason: StockAdjustmentReason | null;
  expectedQty: number | null;
  /** For a shipment, redacted with its `corrections`. */
  note?: string | null;
  createdBy: string;
}

export interface Customer extends ArchivableRecord {
  taxNo?: string | null;
  phone?: string | null;
}

export interface ShipmentCorrection {
  at: Instant;
  memberId: string;
  reason: string;
}

export interface Shipment extends BaseRecord {
  plate: string;
  driverId: string | null;
  sourceType: ShipmentSourceType;
  sourceId: string;
  destType: ShipmentDestType;
  destId: string;
  productId: string;
  seasonId: string | null;
  qty: number;
  unitPrice?: Money | null;
  priceUnit: ProductUnit;
  state: ShipmentState;
  loadedAt: Instant;
  startedAt: Instant | null;
  deliveredAt: Instant | null;
  reversedAt: Instant | null;
  grossKg: number | null;
  tareKg: number | null;
  ticketNo: string | null;
  /** Redacted with the price, because a reason often states one. */
  corrections?: ShipmentCorrection[];
}

export interface LedgerEntry extends BaseRecord {
  partyType: PartyType;
  partyId: string;
  kind: LedgerEntryKind;
  /** Positive when the party owes the group. */
  amount: Money;
  refId: string | null;
  date: CalendarDate;
  note: string | null;
  method: PaymentMethod | null;
  chequeNo: string | null;
  dueDate: CalendarDate | null;
  createdBy: string;
  createdAt: Instant;
  reversedEntryId: string | null;
}

export interface Expense extends BaseRecord {
  date: CalendarDate;
  category: ExpenseCategory;
  amount: Money;
  seasonId: string | null;
  machineId: string | null;
  note: string | null;
}

export interface PanicEvent extends BaseRecord {
  memberId: string;
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  at: Instant;
  acknowledgedMemberIds: string[];
  resolvedBy: string | null;
  resolvedAt: Instant | null;
}

export interface Notification extends BaseRecord {
  memberId: string;
  type: NotificationType;
  refId: string;
  actorId: string;
  createdAt: Instant;
  readAt: Instant | null;
}
