import { getMoneySign } from '@windrow/domain';

import type {
  ReportChart,
  ReportColumn,
  ReportContext,
  ReportRow,
  ValueType,
} from './report-types';

function getValueType({ type }: ReportColumn, { numberType }: ReportRow): ValueType {
  return type === 'number' ? (numberType ?? type) : type;
}

export function isNumericColumn({ type }: ReportColumn): boolean {
  return type !== 'text' && type !== 'date';
}

/** Returns a table heading. It names the currency, which table cells omit. */
export function getColumnHeading(
  { title, type }: ReportColumn,
  { formatter }: ReportContext,
): string {
  return type === 'money' || type === 'balance' ? `${title} (${formatter.group.currency})` : title;
}

/** Formats a value for a printed table, without its unit. */
export function formatTableValue(
  column: ReportColumn,
  row: ReportRow,
  { t, formatter }: ReportContext,
): string {
  const value = column.getValue(row);
  if (!value) return '';
  switch (getValueType(column, row)) {
    case 'text':
      return value;
    case 'date':
      return formatter.formatDate(value);
    case 'number':
    case 'quantity':
      return formatter.formatNumber(value);
    case 'percent':
      return formatter.formatSignedPercent(Number(value));
    case 'money':
      return formatter.formatNumber(value, 2, 2);
    case 'balance': {
      const sign = getMoneySign(value);
      const amount = formatter.formatNumber(value.replace('-', ''), 2, 2);
      return sign === 0
        ? amount
        : `${amount} ${t(sign > 0 ? 'reports.debitMark' : 'reports.creditMark')}`;
    }
  }
}

/** Formats a value for the screen, with its unit. */
export function formatScreenValue(
  column: ReportColumn,
  row: ReportRow,
  context: ReportContext,
): string {
  const { formatter } = context;
  const value = column.getValue(row);
  if (!value) return '';
  const type = getValueType(column, row);
  if (type === 'money') return formatter.formatMoney(value);
  if (type === 'balance') return formatter.formatBalance(value);
  if (type === 'quantity' && row.unit) return formatter.formatQuantity(Number(value), row.unit);
  return formatTableValue(column, row, context);
}

/** Returns a function that maps a bar's value to its length, from 0 to 1. */
export function createChartScale({ categories }: ReportChart): (value: number) => number {
  const maxValue = Math.max(...categories.flatMap(({ bars }) => bars.map(({ value }) => value)));
  return (value) => (value > 0 ? value / maxValue : 0);
}
