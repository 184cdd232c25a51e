import type { LocalOrm } from '@/services/database/local-database';
import {
  selectCustomerSales,
  selectUnassignedSales,
  type CustomerSales,
} from '@/services/database/queries/money-report-queries';
import type { ReportScope } from '@/services/database/queries/quantity-report-queries';

import {
  buildMoneyChart,
  buildProductColumn,
  buildQuantityFigures,
  buildUnitColumn,
  groupRows,
  sortRows,
  sumByProduct,
  sumFields,
} from '../report-builders';
import type { ReportContent, ReportContext, ReportRow } from '../report-types';

/** Returns a warning when the season's product has sales that belong to no season. */
export async function readUnassignedSalesWarnings(
  orm: LocalOrm,
  scope: ReportScope,
  { t, formatter }: ReportContext,
): Promise<string[]> {
  const sales = scope.season ? await selectUnassignedSales(orm, scope, scope.season.productId) : [];
  if (sales.length === 0) return [];
  const amount = formatter.formatMoney(sumFields(sales, ['amount']).amount);
  return [t('reports.warnings.unassignedSales', { amount })];
}

export async function readShipmentReport(
  orm: LocalOrm,
  scope: ReportScope,
  context: ReportContext,
): Promise<ReportContent<ReportRow & Partial<CustomerSales>>> {
  const { t, formatter } = context;
  const sales = sortRows(
    await selectCustomerSales(orm, scope),
    (row) => `${row.name} ${row.productName}`,
  );
  const productTotals = sumByProduct(sales, ['loadCount', 'qty', 'amount'], context);
  const grandTotal = {
    id: 'total',
    name: t('reports.grandTotal'),
    ...sumFields(productTotals, ['loadCount', 'amount']),
  };
  const customerTotals = groupRows(sales, ({ customerId }) => customerId).map((rows) => ({
    name: rows[0].name,
    ...sumFields(rows, ['amount']),
  }));

  return {
    figures: [
      {
        kind: 'income',
        label: t('reports.measures.sales'),
        value: formatter.formatMoney(grandTotal.amount),
      },
      ...buildQuantityFigures(productTotals, context),
    ],
    charts: [buildMoneyChart(t('reports.charts.customers'), customerTotals, context)],
    warnings: await readUnassignedSalesWarnings(orm, scope, context),
    columns: [
      { title: t('fields.customerId'), type: 'text', slot: 'title', getValue: (row) => row.name },
      buildProductColumn(context),
      buildUnitColumn(context),
      { title: t('fields.qty'), type: 'quantity', getValue: (row) => row.qty },
      { title: t('reports.columns.loadCount'), type: 'number', getValue: (row) => row.loadCount },
      { title: t('fields.amount'), type: 'money', slot: 'headline', getValue: (row) => row.amount },
    ],
    rows: sales.map((row) => ({
      ...row,
      id: `${row.customerId}:${row.productId}`,
      link: { recordType: 'customer', id: row.customerId },
    })),
    totals: productTotals.length > 1 ? [...productTotals, grandTotal] : productTotals,
  };
}
