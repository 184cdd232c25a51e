import { DomainError } from '../../errors';
import type { Collection, FieldsOf, RecordOf } from '../../records/collections';
import type { RecordFilter } from '../../records/record-store';
import { omitSupersededChanges } from './conflicts';
import type { MutationContext } from './mutation-definition';

/** Returns the record or throws `not_found`. `inputField` names the input that holds `id`. */
export async function requireRecord<C extends Collection>(
  context: MutationContext,
  collection: C,
  id: string,
  inputField = 'id',
): Promise<RecordOf<C>> {
  const record = await context.store.getRecord(collection, id);
  if (record) return record;
  throw new DomainError('not_found', `${inputField} ${id} does not exist in ${collection}`, {
    [inputField]: 'not_found',
  });
}

export async function requireRecords<C extends Collection>(
  context: MutationContext,
  collection: C,
  ids: string[],
  inputField: string,
): Promise<RecordOf<C>[]> {
  const records: RecordOf<C>[] = [];
  for (const id of ids) records.push(await requireRecord(context, collection, id, inputField));
  return records;
}

export async function hasRecord<C extends Collection>(
  context: MutationContext,
  collection: C,
  filter: RecordFilter<C>,
): Promise<boolean> {
  return (await context.store.findRecords(collection, filter, 1)).length > 0;
}

export async function insertRecord<C extends Collection>(
  context: MutationContext,
  collection: C,
  fields: FieldsOf<C> & { id: string },
): Promise<RecordOf<C>> {
  if (await context.store.getRecord(collection, fields.id)) {
    throw new DomainError('already_exists', `id ${fields.id} already exists in ${collection}`);
  }
  return insertDerivedRecord(context, collection, fields);
}

/** Skips the existence check, which an id from `deriveRecordId` always passes. */
export async function insertDerivedRecord<C extends Collection>(
  context: MutationContext,
  collection: C,
  fields: FieldsOf<C> & { id: string },
): Promise<RecordOf<C>> {
  const metadata = { groupId: context.group.id, version: context.version, fieldEdits: {} };
  const record = { ...fields, ...metadata } as RecordOf<C>;
  await context.store.saveRecord(collection, record);
  return record;
}

/** Writes the defined values of `changes` unconditionally and marks them in `fieldEdits`. */
export async function writeFields<C extends Collection>(
  context: MutationContext,
  collection: C,
  record: RecordOf<C>,
  changes: Partial<FieldsOf<C>>,
): Promise<RecordOf<C>> {
  const entries = Object.entries(changes).filter(([, value]) => value !== undefined);
  if (entries.length === 0) return record;

  const { occurredAt, version, clientId } = context;
  const fieldEdits = { ...record.fieldEdits };
  for (const [field] of entries) fieldEdits[field] = { occurredAt, version, clientId };
  const updatedRecord = { ...record, ...Object.fromEntries(entries), version, fieldEdits };
  await context.store.saveRecord(collection, updatedRecord);
  return updatedRecord;
}

/** Applies a user's edit of the record `id`. For each field, the last write wins. */
export async function updateRecord<C extends Collection>(
  context: MutationContext,
  collection: C,
  id: string,
  changes: Partial<FieldsOf<C>>,
): Promise<RecordOf<C>> {
  const record = await requireRecord(context, collection, id);
  return writeFields(context, collection, record, omitSupersededChanges(context, record, changes));
}
