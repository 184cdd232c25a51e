import type { PartyType } from './enums';
import type * as Records from './record-types';

export interface RecordByCollection {
  groups: Records.Group;
  members: Records.Member;
  products: Records.Product;
  seasons: Records.Season;
  farmers: Records.Farmer;
  parcels: Records.Parcel;
  agreements: Records.Agreement;
  machines: Records.Machine;
  jobs: Records.Job;
  productionLogs: Records.ProductionLog;
  warehouses: Records.Warehouse;
  stacks: Records.Stack;
  stockMovements: Records.StockMovement;
  customers: Records.Customer;
  shipments: Records.Shipment;
  ledgerEntries: Records.LedgerEntry;
  expenses: Records.Expense;
  panicEvents: Records.PanicEvent;
  notifications: Records.Notification;
}

export type Collection = keyof RecordByCollection;
export type RecordOf<C extends Collection> = RecordByCollection[C];
/** The fields of a record without its identity and sync metadata. */
export type FieldsOf<C extends Collection> = Omit<RecordOf<C>, keyof Records.BaseRecord>;

export const COLLECTIONS: readonly Collection[] = [
  'groups',
  'members',
  'products',
  'seasons',
  'farmers',
  'parcels',
  'agreements',
  'machines',
  'jobs',
  'productionLogs',
  'warehouses',
  'stacks',
  'stockMovements',
  'customers',
  'shipments',
  'ledgerEntries',
  'expenses',
  'panicEvents',
  'notifications',
];

/** The entity name in each collection's `createX`, `updateX` and `deleteX` mutations. */
export const ARCHIVABLE_ENTITY_NAMES = {
  products: 'Product',
  seasons: 'Season',
  farmers: 'Farmer',
  parcels: 'Parcel',
  machines: 'Machine',
  warehouses: 'Warehouse',
  stacks: 'Stack',
  customers: 'Customer',
} as const;
export type ArchivableCollection = keyof typeof ARCHIVABLE_ENTITY_NAMES;

export const COLLECTION_BY_PARTY_TYPE = {
  customer: 'customers',
  farmer: 'farmers',
} as const satisfies Record<PartyType, Collection>;
