import { getMoneySign, roundMoney, sumMoney, type Money } from '@windrow/domain';
import Big from 'big.js';

import { LOCALE_TAGS } from '@/lib/formatter';
import type { LocalOrm } from '@/services/database/local-database';
import {
  selectSeasonAmounts,
  sumUnassignedExpenses,
  type MonthlyAmount,
  type SeasonAmounts,
} from '@/services/database/queries/money-report-queries';
import {
  selectParcelProduction,
  selectReportSeasons,
  type ReportScope,
  type ReportSeason,
} from '@/services/database/queries/quantity-report-queries';

import { buildMoneyBar, subtractDecimals, sumFields } from '../report-builders';
import type {
  BreakdownLink,
  ReportChart,
  ReportColumn,
  ReportContent,
  ReportContext,
  ReportFigure,
  ReportRow,
} from '../report-types';
import { readUnassignedSalesWarnings } from './shipment-report';

type MoneyMeasure = keyof SeasonAmounts | 'income' | 'costs' | 'margin';

interface SeasonResult extends Record<MoneyMeasure, Money> {
  monthlyAmounts: SeasonAmounts;
  producedQty: string;
  /** Null without production. */
  unitCost: Money | null;
  isEmpty: boolean;
}

interface MeasureRow extends ReportRow {
  id: MoneyMeasure | 'producedQty' | 'unitCost';
  name: string;
}

const BREAKDOWNS: Partial<Record<MeasureRow['id'], BreakdownLink['breakdown']>> = {
  sales: 'shipments',
  expenses: 'expenses',
  producedQty: 'production',
};

function addBreakdownLink(row: MeasureRow, { season }: ReportScope): MeasureRow {
  const breakdown = BREAKDOWNS[row.id];
  return breakdown ? { ...row, link: { breakdown, seasonId: season?.id ?? null } } : row;
}

function sumAmounts(amounts: MonthlyAmount[]): Money {
  return sumFields(amounts, ['amount']).amount;
}

async function readSeasonResult(orm: LocalOrm, scope: ReportScope): Promise<SeasonResult> {
  const monthlyAmounts = await selectSeasonAmounts(orm, scope);
  // Several seasons can have different units, so only a single season has a produced quantity.
  const production = scope.season ? await selectParcelProduction(orm, scope) : [];
  const producedQty = sumFields(production, ['qty']).qty;
  const sales = sumAmounts(monthlyAmounts.sales);
  const fees = sumAmounts(monthlyAmounts.fees);
  const purchases = sumAmounts(monthlyAmounts.purchases);
  const expenses = sumAmounts(monthlyAmounts.expenses);
  const income = sumMoney([sales, fees]);
  const costs = sumMoney([purchases, expenses]);
  return {
    monthlyAmounts,
    sales,
    fees,
    purchases,
    expenses,
    income,
    costs,
    margin: subtractDecimals(income, costs),
    producedQty,
    unitCost: production.length > 0 ? roundMoney(new Big(costs).div(producedQty)) : null,
    isEmpty: production.length === 0 && Object.values(monthlyAmounts).flat().length === 0,
  };
}

async function findPreviousSeason(
  orm: LocalOrm,
  season: ReportSeason,
): Promise<ReportSeason | null> {
  const seasons = (await selectReportSeasons(orm)).filter(
    ({ productId }) => productId === season.productId,
  );
  return seasons[seasons.findIndex(({ id }) => id === season.id) - 1] ?? null;
}

async function readWarnings(
  orm: LocalOrm,
  scope: ReportScope,
  context: ReportContext,
): Promise<string[]> {
  const { t, formatter } = context;
  const warnings = await readUnassignedSalesWarnings(orm, scope, context);
  const amount = scope.season ? await sumUnassignedExpenses(orm, scope.season) : '0';
  if (getMoneySign(amount) === 0) return warnings;
  return [
    ...warnings,
    t('reports.warnings.unassignedExpenses', { amount: formatter.formatMoney(amount) }),
  ];
}

function buildMonthlyChart(
  { sales, fees, purchases, expenses }: SeasonAmounts,
  context: ReportContext,
): ReportChart {
  const { t, formatter } = context;
  const series = [sales.concat(fees), purchases.concat(expenses)];
  const months = [...new Set(series.flat().map(({ month }) => month))].sort();
  const monthFormat = new Intl.DateTimeFormat(LOCALE_TAGS[formatter.language], {
    month: 'short',
    year: 'numeric',
    timeZone: 'UTC',
  });
  return {
    title: t('reports.charts.months'),
    seriesNames: [t('reports.measures.income'), t('reports.measures.costs')],
    isTimeSeries: true,
    categories: months.map((month) => ({
      label: monthFormat.format(new Date(`${month}-01T00:00:00Z`)),
      bars: series.map((amounts) =>
        buildMoneyBar(sumAmounts(amounts.filter((amount) => amount.month === month)), context),
      ),
    })),
  };
}

function buildProductionRows({ unit }: ReportSeason, { t }: ReportContext): MeasureRow[] {
  return [
    { id: 'producedQty', name: t('reports.measures.producedQty'), numberType: 'quantity', unit },
    { id: 'unitCost', name: t(`reports.measures.unitCost.${unit}`), numberType: 'money' },
  ];
}

export async function readSummaryReport(
  orm: LocalOrm,
  scope: ReportScope,
  context: ReportContext,
): Promise<ReportContent<MeasureRow>> {
  const { t, formatter } = context;
  const { season } = scope;
  const current = await readSeasonResult(orm, scope);
  const previousSeason = season && (await findPreviousSeason(orm, season));
  const previous =
    previousSeason && (await readSeasonResult(orm, { ...scope, season: previousSeason }));

  const buildRow = (id: MoneyMeasure): MeasureRow => ({
    id,
    name: t(`reports.measures.${id}`),
    numberType: 'money',
  });
  const buildFigure = (id: MoneyMeasure): Omit<ReportFigure, 'kind'> => ({
    label: t(`reports.measures.${id}`),
    value: formatter.formatMoney(current[id]),
    caption: previous
      ? t('reports.previousValue', { value: formatter.formatMoney(previous[id]) })
      : undefined,
  });
  const columns: ReportColumn<MeasureRow>[] = [
    {
      title: t('reports.columns.measure'),
      type: 'text',
      slot: 'title',
      getValue: (row) => row.name,
    },
    {
      title: t('reports.columns.unit'),
      type: 'text',
      slot: 'none',
      getValue: ({ unit }) => (unit ? t(`common.units.${unit}`) : formatter.group.currency),
    },
    {
      title: season?.name ?? t('ledger.allSeasons'),
      type: 'number',
      slot: 'headline',
      getValue: ({ id }) => current[id],
    },
  ];
  if (previousSeason && previous) {
    columns.push(
      {
        title: t('reports.columns.previousSeason', { name: previousSeason.name }),
        type: 'number',
        getValue: ({ id }) => previous[id],
      },
      {
        title: t('reports.columns.change'),
        type: 'number',
        getValue: ({ id }) =>
          current[id] && previous[id] && subtractDecimals(current[id], previous[id]),
      },
    );
  }

  const isEmpty = current.isEmpty && (previous?.isEmpty ?? true);
  const rows = isEmpty ? [] : (['sales', 'fees', 'purchases', 'expenses'] as const).map(buildRow);
  const totals = [buildRow('margin'), ...(season ? buildProductionRows(season, context) : [])];
  return {
    figures: [
      { kind: 'income', ...buildFigure('income') },
      { kind: 'cost', ...buildFigure('costs') },
    ],
    netResult: {
      ...buildFigure('margin'),
      tone: getMoneySign(current.margin) < 0 ? 'danger' : 'success',
    },
    charts: [buildMonthlyChart(current.monthlyAmounts, context)],
    warnings: await readWarnings(orm, scope, context),
    columns,
    rows: rows.map((row) => addBreakdownLink(row, scope)),
    totals: totals.map((row) => addBreakdownLink(row, scope)),
  };
}
