import { joinDetails } from '@/lib/formatter';

import type { LocalOrm } from '../database/local-database';
import { readBalanceReport } from './definitions/balance-report';
import { readOutputReport } from './definitions/output-report';
import { readProductionReport } from './definitions/production-report';
import { readShipmentReport } from './definitions/shipment-report';
import { readStockReport } from './definitions/stock-report';
import { readSummaryReport } from './definitions/summary-report';
import { readVarianceReport } from './definitions/variance-report';
import { describePeriod, getFileNameDates, resolveScope } from './report-scope';
import type { Report, ReportContext, ReportDefinition, ReportFilter } from './report-types';

const BOTH_FILTERS = { hasSeasonFilter: true, hasDateFilter: true };

export const REPORT_DEFINITIONS = {
  // A date range would exclude the previous season.
  summary: { ...BOTH_FILTERS, hasDateFilter: false, readContent: readSummaryReport },
  production: { ...BOTH_FILTERS, readContent: readProductionReport },
  shipments: { ...BOTH_FILTERS, readContent: readShipmentReport },
  // A stack mixes the loads of several seasons.
  stock: { ...BOTH_FILTERS, hasSeasonFilter: false, readContent: readStockReport },
  // Payments have no season, so a balance has none.
  balances: { ...BOTH_FILTERS, hasSeasonFilter: false, readContent: readBalanceReport },
  variance: { ...BOTH_FILTERS, readContent: readVarianceReport },
  operators: { ...BOTH_FILTERS, readContent: (...args) => readOutputReport('operator', ...args) },
  machines: { ...BOTH_FILTERS, readContent: (...args) => readOutputReport('machine', ...args) },
} satisfies Record<string, ReportDefinition>;

export type ReportName = keyof typeof REPORT_DEFINITIONS;

export async function readReport(
  orm: LocalOrm,
  name: ReportName,
  requestedFilter: ReportFilter,
  context: ReportContext,
): Promise<Report> {
  const { t, formatter, groupName } = context;
  const { hasSeasonFilter, hasDateFilter, readContent }: ReportDefinition =
    REPORT_DEFINITIONS[name];
  const filter = {
    ...requestedFilter,
    ...(!hasSeasonFilter && { seasonId: null }),
    ...(!hasDateFilter && { startDate: null, endDate: null }),
  };
  const scope = await resolveScope(orm, filter, formatter.group.timeZone);
  const content = await readContent(orm, scope, context);

  const title = t(`reports.${name}.title`);
  const seasonLabel = scope.season
    ? joinDetails(scope.season.productName, scope.season.name)
    : t('ledger.allSeasons');
  const subject = hasSeasonFilter ? seasonLabel : null;
  return {
    ...content,
    // A single bar compares nothing.
    charts: content.charts.filter(
      ({ categories }) => categories.flatMap(({ bars }) => bars).length > 1,
    ),
    title,
    subject,
    period: describePeriod(filter, context),
    explanation: t(`reports.${name}.explanation`),
    fileNameParts: [groupName, title, subject ?? '', ...getFileNameDates(filter, context)],
  };
}
