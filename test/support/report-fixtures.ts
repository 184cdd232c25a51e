import { COLLECTIONS } from '@windrow/domain';

import { Formatter } from '@/lib/formatter';
import { createI18n } from '@/lib/i18n';
import { LocalDatabase } from '@/services/database/local-database';
import { serializeRows, upsertRows } from '@/services/database/record-rows';
import { readStatement } from '@/services/reports/definitions/account-statement';
import { readReport } from '@/services/reports/report-definitions';
import { EMPTY_FILTER } from '@/services/reports/report-scope';
import { isNumericColumn } from '@/services/reports/report-values';

import { openMemoryConnection } from './memory-sqlite';

/** Returns `member` with its mutations dated `localTime` in Istanbul. */
export function setLocalTime(member, localTime: string) {
  return member.overrideOrigin({ occurredAt: new Date(`${localTime}+03:00`).toISOString() });
}

/** Copies an in-memory group into a phone database and returns readers of its reports. */
export async function openReports(testGroup, language = 'en') {
  const database = await LocalDatabase.open(await openMemoryConnection());
  await database.runWrite(async (transaction) => {
    for (const collection of COLLECTIONS) {
      await upsertRows(
        transaction,
        collection,
        serializeRows(collection, await testGroup.listRecords(collection)),
      );
    }
  });
  const group = await testGroup.database.getGroup();
  const { t } = createI18n(language);
  const context = {
    t,
    formatter: new Formatter(language, group, t),
    groupName: group.name,
    today: '2026-09-01',
  };
  return {
    database,
    context,
    readReport: (name, filter = {}) =>
      database.runRead((orm) => readReport(orm, name, { ...EMPTY_FILTER, ...filter }, context)),
    readStatement: (partyType, partyId, filter = {}) =>
      database.runRead((orm) =>
        readStatement(orm, { partyType, partyId }, { ...EMPTY_FILTER, ...filter }, context),
      ),
  };
}

/** Returns the cells of the rows and totals, with decimals as numbers and empty cells as null. */
export function listCells({ columns, rows, totals }) {
  return [...rows, ...totals].map((row) =>
    columns.map((column) => {
      const value = column.getValue(row) || null;
      return value && isNumericColumn(column) ? Number(value) : value;
    }),
  );
}
