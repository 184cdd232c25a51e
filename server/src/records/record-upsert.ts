import type { BaseRecord, Collection } from '@windrow/domain';
import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import type { QueryExecutor } from '../database/database.service';
import { getRecordTable } from './record-tables';

/** Inserts or replaces any number of records of one group with one statement, in array order. */
export async function upsertRecords(
  executor: QueryExecutor,
  groupId: string,
  collection: Collection,
  records: BaseRecord[],
): Promise<void> {
  const table = getRecordTable(collection);
  const columns = Object.entries(getTableColumns(table))
    .filter(([field]) => field !== 'groupId')
    .map(([field, column]) => {
      const name = `"${toSnakeCase(field)}"`;
      const isGeometry = field === 'geometry';
      return {
        name,
        definition: `"${field}" ${isGeometry ? 'json' : column.getSQLType()}`,
        value: isGeometry ? 'ST_GeomFromGeoJSON(geometry)' : `"${field}"`,
        assignment: `${name} = excluded.${name}`,
      };
    });
  const listColumns = (part: keyof (typeof columns)[number]): string =>
    columns.map((column) => column[part]).join(', ');

  await executor.execute(sql`
    INSERT INTO ${table} (group_id, ${sql.raw(listColumns('name'))})
    SELECT ${groupId}, ${sql.raw(listColumns('value'))}
    FROM json_to_recordset(${JSON.stringify(records)}) AS record(${sql.raw(listColumns('definition'))})
    ON CONFLICT (group_id, id) DO UPDATE SET ${sql.raw(listColumns('assignment'))}`);
}
