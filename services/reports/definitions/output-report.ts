import type { LocalOrm } from '@/services/database/local-database';
import {
  selectOutput,
  type OutputSource,
  type ReportScope,
  type SourceOutput,
} from '@/services/database/queries/quantity-report-queries';

import {
  buildProductColumn,
  buildQuantityCharts,
  buildQuantityFigures,
  buildUnitColumn,
  sortRows,
  sumByProduct,
  type ProductRow,
} from '../report-builders';
import type { ReportContent, ReportContext } from '../report-types';

type OutputRow = ProductRow & Pick<SourceOutput, 'logCount' | 'qty'>;

const TEXT_KEYS = {
  operator: { column: 'common.roles.operator', missingName: 'common.formerMember' },
  machine: { column: 'fields.machineId', missingName: 'reports.noMachine' },
} as const;
const RECORD_TYPES = { operator: 'member', machine: 'machine' } as const;

export async function readOutputReport(
  source: OutputSource,
  orm: LocalOrm,
  scope: ReportScope,
  context: ReportContext,
): Promise<ReportContent<OutputRow>> {
  const { t } = context;
  const outputs = (await selectOutput(orm, scope, source)).map(
    ({ sourceId, name, ...output }): OutputRow => ({
      ...output,
      id: `${sourceId}:${output.productId}`,
      name: name ?? t(TEXT_KEYS[source].missingName),
      link: sourceId && name ? { recordType: RECORD_TYPES[source], id: sourceId } : undefined,
    }),
  );
  const rows = sortRows(outputs, (row) => `${row.name} ${row.productName}`);
  const totals = sumByProduct(rows, ['logCount', 'qty'], context);

  return {
    figures: buildQuantityFigures(totals, context),
    charts: buildQuantityCharts(t('reports.charts.production'), rows, context),
    columns: [
      {
        title: t(TEXT_KEYS[source].column),
        type: 'text',
        slot: 'title',
        getValue: (row) => row.name,
      },
      buildProductColumn(context),
      buildUnitColumn(context),
      { title: t('fields.qty'), type: 'quantity', slot: 'headline', getValue: (row) => row.qty },
      { title: t('reports.columns.logCount'), type: 'number', getValue: (row) => row.logCount },
    ],
    rows,
    totals,
  };
}
