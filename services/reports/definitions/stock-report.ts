import { joinDetails } from '@/lib/formatter';
import type { LocalOrm } from '@/services/database/local-database';
import {
  selectStackTurnover,
  type ReportScope,
  type StackTurnover,
} from '@/services/database/queries/quantity-report-queries';

import {
  buildProductColumn,
  buildQuantityCharts,
  buildQuantityFigures,
  buildUnitColumn,
  sortRows,
  sumByProduct,
} from '../report-builders';
import type { ReportContent, ReportContext, ReportRow } from '../report-types';

const QTY_FIELDS = ['openingQty', 'inQty', 'outQty', 'closingQty'] as const;

export async function readStockReport(
  orm: LocalOrm,
  scope: ReportScope,
  context: ReportContext,
): Promise<ReportContent<ReportRow & Partial<StackTurnover>>> {
  const { t } = context;
  const allStacks = await selectStackTurnover(orm, scope);
  const stacks = sortRows(
    allStacks.filter((stack) => QTY_FIELDS.some((field) => Number(stack[field]) !== 0)),
    ({ warehouseName, name }) => `${warehouseName} ${name}`,
  );
  const totals = sumByProduct(stacks, QTY_FIELDS, context);
  const closingTotals = totals.map((total) => ({ ...total, qty: total.closingQty }));
  const chartRows = stacks.map((stack) => ({
    ...stack,
    name: joinDetails(stack.name, stack.warehouseName),
    qty: stack.closingQty,
  }));

  return {
    figures: buildQuantityFigures(closingTotals, context).map((figure) => ({
      ...figure,
      caption: t('reports.columns.closingQty'),
    })),
    charts: buildQuantityCharts(t('reports.charts.stacks'), chartRows, context),
    columns: [
      { title: t('fields.stackId'), type: 'text', slot: 'title', getValue: (row) => row.name },
      {
        title: t('fields.warehouseId'),
        type: 'text',
        slot: 'subtitle',
        getValue: (row) => row.warehouseName,
      },
      buildProductColumn(context),
      buildUnitColumn(context),
      {
        title: t('reports.broughtForward'),
        type: 'quantity',
        getValue: (row) => row.openingQty,
      },
      { title: t('reports.columns.inQty'), type: 'quantity', getValue: (row) => row.inQty },
      { title: t('reports.columns.outQty'), type: 'quantity', getValue: (row) => row.outQty },
      {
        title: t('reports.columns.closingQty'),
        type: 'quantity',
        slot: 'headline',
        getValue: (row) => row.closingQty,
      },
    ],
    rows: stacks.map((stack) => ({ ...stack, link: { recordType: 'stack', id: stack.id } })),
    totals,
  };
}
