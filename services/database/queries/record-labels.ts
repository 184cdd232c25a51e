import { ARCHIVABLE_ENTITY_NAMES, type ArchivableCollection } from '@windrow/domain';
import { sql } from 'drizzle-orm';

import type { LocalOrm } from '../local-database';
import { getRecordTable } from '../record-rows';

const NAMED_COLLECTIONS = Object.keys(ARCHIVABLE_ENTITY_NAMES) as ArchivableCollection[];

/**
 * Returns the text by which a user knows the record `id` of any collection: its name or plate, or
 * the label of the record that it belongs to. Returns null when the record is not on this phone.
 */
export async function findRecordLabel(orm: LocalOrm, id: string): Promise<string | null> {
  // A season's name is usually a year, so it follows its product's name.
  const selects = [
    sql`SELECT (SELECT name FROM products WHERE id = seasons.product_id) || ' ' || name, NULL FROM seasons`,
    ...NAMED_COLLECTIONS.filter((collection) => collection !== 'seasons').map(
      (collection) => sql`SELECT name, NULL FROM ${getRecordTable(collection)}`,
    ),
    sql`SELECT data ->> 'plate', NULL FROM shipments`,
    sql`SELECT NULL, parcel_id FROM jobs`,
    sql`SELECT NULL, job_id FROM production_logs`,
    sql`SELECT NULL, farmer_id FROM agreements`,
    sql`SELECT NULL, party_id FROM ledger_entries`,
  ];
  const [row] = await orm.values<[string | null, string]>(
    sql.join(
      selects.map((select) => sql`${select} WHERE id = ${id}`),
      sql` UNION ALL `,
    ),
  );
  if (!row) return null;
  const [label, parentId] = row;
  return label ?? findRecordLabel(orm, parentId);
}
