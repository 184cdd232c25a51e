import type { Collection, RecordOf } from '../records/collections';
import type { BaseRecord, Notification, StockMovement } from '../records/record-types';
import { hasAccess, requireAccess, type AccessRule, type MemberAccess } from './permissions';

const OWNER: AccessRule = 'owner';
const FINANCE: AccessRule = ['view_finance'];
const CONTACTS: AccessRule = ['view_contacts'];

const COLLECTION_READ_RULES: Partial<Record<Collection, AccessRule>> = {
  ledgerEntries: FINANCE,
  expenses: FINANCE,
};

const FIELD_READ_RULES: { [C in Collection]?: { [F in keyof RecordOf<C>]?: AccessRule } } = {
  groups: { inviteCode: OWNER },
  farmers: { phone: CONTACTS, notes: CONTACTS },
  customers: { phone: CONTACTS, taxNo: FINANCE },
  agreements: { pricePerM2: FINANCE, amount: FINANCE, notes: FINANCE },
  shipments: { unitPrice: FINANCE, corrections: FINANCE },
};

function getFieldReadRules(collection: Collection): [string, AccessRule][] {
  return Object.entries(FIELD_READ_RULES[collection] ?? {});
}

/** The note of a shipment's stock movement repeats a reason from its `corrections`. */
function getRecordReadRules(collection: Collection, record: BaseRecord): [string, AccessRule][] {
  const isShipmentMovement =
    collection === 'stockMovements' && (record as StockMovement).refType === 'shipment';
  return isShipmentMovement ? [['note', FINANCE]] : getFieldReadRules(collection);
}

export function getCollectionReadRule(collection: Collection): AccessRule {
  return COLLECTION_READ_RULES[collection] ?? 'member';
}

/** Returns a key that is equal for two access levels exactly when they read the same data. */
export function getReadAccessKey(member: MemberAccess): string {
  const flags = [OWNER, FINANCE, CONTACTS].map((rule) => Number(hasAccess(member, rule)));
  return `${member.id}:${flags.join('')}`;
}

/** Returns `record` without the fields that `member` may not read, or null if they may read none. */
export function redactRecord<C extends Collection>(
  collection: C,
  record: RecordOf<C>,
  member: MemberAccess,
): RecordOf<C> | null {
  if (!hasAccess(member, getCollectionReadRule(collection))) return null;
  if (collection === 'notifications' && (record as Notification).memberId !== member.id) {
    return null;
  }

  const failedRules = getRecordReadRules(collection, record).filter(
    ([, rule]) => !hasAccess(member, rule),
  );
  if (failedRules.length === 0) return record;

  const redactedRecord: RecordOf<C> = { ...record, fieldEdits: { ...record.fieldEdits } };
  for (const [field] of failedRules) {
    delete redactedRecord[field as keyof RecordOf<C>];
    delete redactedRecord.fieldEdits[field];
  }
  return redactedRecord;
}

/** Rejects `input` when it sets a field that `member` may not read. */
export function requireWritableFields(
  member: MemberAccess,
  collection: Collection,
  input: Record<string, unknown>,
): void {
  for (const [field, rule] of getFieldReadRules(collection)) {
    if (input[field] !== undefined) requireAccess(member, rule);
  }
}
