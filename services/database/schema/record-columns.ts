// A record is stored whole as JSON in `data`, so a redacted field stays absent. Generated columns
// expose the fields that queries filter, join, sort or sum.
import { sql, type SQL } from 'drizzle-orm';
import { text } from 'drizzle-orm/sqlite-core';

export function extractField(field: string): SQL {
  return sql.raw(`json_extract(data, '$.${field}')`);
}

/** Extracts money or a quantity as an integer count of hundredths, which sums exactly. */
export function extractHundredths(field: string): SQL {
  return sql`CAST(round(${extractField(field)} * 100) AS INTEGER)`;
}

export const recordColumns = { id: text().primaryKey() };

export const archivableColumns = {
  ...recordColumns,
  name: text().notNull().generatedAlwaysAs(extractField('name'), { mode: 'stored' }),
  status: text({ enum: ['active', 'archived'] })
    .notNull()
    .generatedAlwaysAs(extractField('status'), { mode: 'stored' }),
  /** Computed in JavaScript, because SQLite folds only ASCII letters. */
  searchKey: text().notNull(),
  sortKey: text().notNull(),
};
