import { getMoneySign, negateMoney, type Money } from '@windrow/domain';

import { getBalanceTone } from '@/lib/balance-tone';
import type { LocalOrm } from '@/services/database/local-database';
import {
  selectPartyBalances,
  type PartyBalance,
} from '@/services/database/queries/money-report-queries';
import type { ReportScope } from '@/services/database/queries/quantity-report-queries';

import { buildMoneyChart, sortRows, subtractDecimals, sumFields } from '../report-builders';
import type { ReportContent, ReportContext, ReportRow } from '../report-types';

const AMOUNT_FIELDS = ['openingBalance', 'closingBalance', 'receivable', 'payable'] as const;

type BalanceRow = ReportRow &
  Partial<Pick<PartyBalance, 'partyType'>> &
  Record<(typeof AMOUNT_FIELDS)[number], Money> & { name: string };

function buildRow(party: PartyBalance): BalanceRow {
  const { id, partyType, closingBalance } = party;
  const sign = getMoneySign(closingBalance);
  return {
    ...party,
    link: { recordType: partyType, id },
    receivable: sign > 0 ? closingBalance : '0.00',
    payable: sign < 0 ? negateMoney(closingBalance) : '0.00',
  };
}

export async function readBalanceReport(
  orm: LocalOrm,
  scope: ReportScope,
  context: ReportContext,
): Promise<ReportContent<BalanceRow>> {
  const { t, formatter } = context;
  const rows = sortRows(await selectPartyBalances(orm, scope), ({ name }) => name)
    .map(buildRow)
    .filter((row) => AMOUNT_FIELDS.some((field) => getMoneySign(row[field]) !== 0));
  const total = { id: 'total', name: t('reports.netTotal'), ...sumFields(rows, AMOUNT_FIELDS) };
  // Without opening balances, the change would repeat the balance on every card.
  const changeSlot = rows.some(({ openingBalance }) => getMoneySign(openingBalance) !== 0)
    ? undefined
    : 'none';
  const isNetPayable = getMoneySign(total.closingBalance) < 0;

  return {
    figures: [
      {
        kind: 'income',
        label: t('ledger.summary.receivable'),
        value: formatter.formatMoney(total.receivable),
      },
      {
        kind: 'cost',
        label: t('ledger.summary.payable'),
        value: formatter.formatMoney(total.payable),
      },
    ],
    netResult: {
      label: t(isNetPayable ? 'reports.netPayable' : 'reports.netReceivable'),
      value: formatter.describeBalance(total.closingBalance).amount,
      tone: getBalanceTone(total.closingBalance),
    },
    charts: (['receivable', 'payable'] as const).map((side) =>
      buildMoneyChart(
        t(`reports.charts.${side}`),
        rows.map((row) => ({ name: row.name, amount: row[side] })),
        context,
      ),
    ),
    columns: [
      { title: t('fields.partyId'), type: 'text', slot: 'title', getValue: (row) => row.name },
      {
        title: t('reports.columns.partyType'),
        type: 'text',
        slot: 'subtitle',
        getValue: ({ partyType }) => partyType && t(`fields.${partyType}Id`),
      },
      {
        title: t('reports.broughtForward'),
        type: 'money',
        slot: changeSlot,
        getValue: (row) => row.openingBalance,
      },
      {
        title: t('reports.columns.change'),
        type: 'money',
        slot: changeSlot,
        getValue: (row) => subtractDecimals(row.closingBalance, row.openingBalance),
      },
      {
        title: t('reports.columns.receivable'),
        type: 'money',
        slot: 'none',
        getValue: (row) => row.receivable,
      },
      {
        title: t('reports.columns.payable'),
        type: 'money',
        slot: 'none',
        getValue: (row) => row.payable,
      },
      {
        title: t('reports.columns.balance'),
        type: 'balance',
        slot: 'headline',
        getValue: (row) => row.closingBalance,
      },
    ],
    rows,
    totals: [total],
  };
}
