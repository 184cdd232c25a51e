import { sumMoney, type ProductUnit } from '@windrow/domain';
import Big from 'big.js';

import { joinDetails } from '@/lib/formatter';

import type { ProductFields } from '../database/queries/quantity-report-queries';
import { getSortKey } from '../database/text-keys';
import type {
  ChartCategory,
  ReportChart,
  ReportColumn,
  ReportContext,
  ReportFigure,
  ReportRow,
} from './report-types';

const MAX_CHART_CATEGORY_COUNT = 5;

export type ProductRow = ReportRow & ProductFields & { name: string };

type ChartBar = ChartCategory['bars'][number];

export function groupRows<Row>(rows: Row[], getKey: (row: Row) => unknown): Row[][] {
  const rowsByKey = new Map<unknown, Row[]>();
  for (const row of rows) {
    const key = getKey(row);
    const group = rowsByKey.get(key) ?? [];
    group.push(row);
    rowsByKey.set(key, group);
  }
  return [...rowsByKey.values()];
}

/** Sorts alphabetically, in an order that suits English and Turkish. */
export function sortRows<Row>(rows: Row[], getText: (row: Row) => string): Row[] {
  return rows
    .map((row) => ({ row, key: getSortKey(getText(row)) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ row }) => row);
}

/** Sums each of `fields`, whose values are decimal strings with at most 2 places. */
export function sumFields<Field extends string>(
  rows: Record<NoInfer<Field>, string>[],
  fields: readonly Field[],
): Record<Field, string> {
  const entries = fields.map((field) => [field, sumMoney(rows.map((row) => row[field]))]);
  return Object.fromEntries(entries);
}

export function subtractDecimals(minuend: string, subtrahend: string): string {
  return new Big(minuend).minus(subtrahend).toFixed(2);
}

/** Returns one total for each product, so that bales and tonnes are never added together. */
export function sumByProduct<Field extends string>(
  rows: (ProductFields & Record<NoInfer<Field>, string>)[],
  fields: readonly Field[],
  { t }: ReportContext,
): (ProductRow & Record<Field, string>)[] {
  const totals = groupRows(rows, ({ productId }) => productId).map((productRows) => {
    const { productId, productName, unit } = productRows[0];
    const product = { id: productId, name: t('reports.total'), productId, productName, unit };
    return { ...product, ...sumFields(productRows, fields) };
  });
  return sortRows(totals, ({ productName }) => productName);
}

export function buildUnitColumn({ t }: ReportContext): ReportColumn {
  return {
    title: t('reports.columns.unit'),
    type: 'text',
    slot: 'none',
    getValue: ({ unit }) => unit && t(`common.units.${unit}`),
  };
}

export function buildProductColumn({ t }: ReportContext): ReportColumn<{ productName?: string }> {
  return {
    title: t('fields.productId'),
    type: 'text',
    slot: 'subtitle',
    getValue: (row) => row.productName,
  };
}

export function buildQuantityFigures(
  totals: (ProductFields & { qty: string })[],
  { formatter }: ReportContext,
): ReportFigure[] {
  return totals.map(({ productName, qty, unit }) => ({
    kind: 'quantity',
    label: productName,
    value: formatter.formatQuantity(Number(qty), unit),
  }));
}

/** Returns the rows that a chart shows: those with the largest non-zero magnitudes. */
export function findLargestRows<Row>(rows: Row[], getValue: (row: Row) => string): Row[] {
  return rows
    .map((row) => ({ row, magnitude: Math.abs(Number(getValue(row))) }))
    .filter(({ magnitude }) => magnitude > 0)
    .sort((first, second) => second.magnitude - first.magnitude)
    .slice(0, MAX_CHART_CATEGORY_COUNT)
    .map(({ row }) => row);
}

export function buildMoneyBar(amount: string, { formatter }: ReportContext): ChartBar {
  return { value: Number(amount), text: formatter.formatMoney(amount) };
}

function buildQuantityBar(qty: string, unit: ProductUnit, { formatter }: ReportContext): ChartBar {
  return { value: Number(qty), text: formatter.formatQuantity(Number(qty), unit) };
}

export function buildMoneyChart(
  title: string,
  rows: { name: string; amount: string }[],
  context: ReportContext,
): ReportChart {
  return {
    title,
    categories: findLargestRows(rows, ({ amount }) => amount).map(({ name, amount }) => ({
      label: name,
      bars: [buildMoneyBar(amount, context)],
    })),
  };
}

/** Returns one chart for each product, so that bales and tonnes never share a scale. */
export function buildQuantityCharts(
  title: string,
  rows: (ProductRow & { qty: string })[],
  context: ReportContext,
): ReportChart[] {
  const charts = groupRows(rows, ({ productId }) => productId).map((productRows) => ({
    title: joinDetails(title, productRows[0].productName),
    categories: findLargestRows(productRows, ({ qty }) => qty).map(({ name, qty, unit }) => ({
      label: name,
      bars: [buildQuantityBar(qty, unit, context)],
    })),
  }));
  return sortRows(charts, (chart) => chart.title);
}
