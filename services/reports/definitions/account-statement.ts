import {
  DECIMAL_PLACES,
  getMoneySign,
  negateMoney,
  sumMoney,
  type Agreement,
  type Money,
} from '@windrow/domain';

import { getBalanceTone } from '@/lib/balance-tone';
import { joinDetails } from '@/lib/formatter';
import { formatPlate } from '@/lib/plates';
import { getEntryLink } from '@/lib/record-links';
import { formatPricing } from '@/lib/shipment-figures';
import type { LocalOrm } from '@/services/database/local-database';
import {
  ledgerQuery,
  partyQuery,
  ZERO_BALANCE,
  type LedgerItem,
  type PartyKey,
} from '@/services/database/queries/ledger-queries';
import { findRecords, NO_LIMIT } from '@/services/database/record-rows';

import { describePeriod, getFileNameDates } from '../report-scope';
import type { Report, ReportColumn, ReportContext, ReportFilter, ReportRow } from '../report-types';

const CLOSING_LABEL_KEYS_BY_SIGN = {
  [-1]: 'reports.statement.groupOwes',
  0: 'common.balance.settled',
  1: 'reports.statement.partyOwes',
} as const;

interface StatementRow extends ReportRow {
  /** Describes a row that has no `entry`. */
  name?: string;
  entry?: LedgerItem;
  agreement?: Agreement;
  date?: string | null;
  debit?: Money;
  credit?: Money;
  balance: Money;
}

function describePricing(
  { entry, agreement }: StatementRow,
  { t, formatter }: ReportContext,
): string | null {
  if (agreement?.pricePerM2) {
    const rate = formatter.formatMoney(agreement.pricePerM2, DECIMAL_PLACES.areaRate);
    return `${formatter.formatSquareMetres(agreement.contractedM2)} × ${rate}`;
  }
  const { shipment, product } = entry ?? {};
  return shipment && product ? formatPricing(shipment, product.unit, { t, formatter }) : null;
}

/** An amended entry may have been posted for other terms, so a correction states the current ones. */
function describeTerms(row: StatementRow, context: ReportContext): string | null {
  const { amendmentStatus, shipment, partyId } = row.entry ?? {};
  const pricing = describePricing(row, context);
  if (!amendmentStatus) return pricing;
  const isStillCharged = shipment
    ? !shipment.reversedAt && shipment.destId === partyId
    : !row.agreement?.cancelledAt;
  return pricing && amendmentStatus === 'correction' && isStillCharged
    ? context.t('reports.statement.currentPricing', { pricing })
    : null;
}

function getRowTitle({ name, entry }: StatementRow, { t }: ReportContext): string | undefined {
  if (!entry) return name;
  const { kind, amendmentStatus } = entry;
  return joinDetails(
    t(`ledger.kinds.${kind}`),
    amendmentStatus && t(`ledger.amendmentStatuses.${amendmentStatus}`),
  );
}

function describeEntry(row: StatementRow, context: ReportContext): string | null {
  if (!row.entry) return null;
  const { product, shipment, method, note } = row.entry;
  return joinDetails(
    product?.name,
    describeTerms(row, context),
    shipment && formatPlate(shipment.plate),
    method && context.t(`ledger.methods.${method}`),
    note,
  );
}

function buildColumns(context: ReportContext): ReportColumn<StatementRow>[] {
  const { t } = context;
  return [
    { title: t('fields.date'), type: 'date', slot: 'subtitle', getValue: (row) => row.date },
    {
      title: t('reports.columns.documentNo'),
      type: 'text',
      getValue: ({ entry }) => entry?.chequeNo ?? entry?.shipment?.ticketNo,
    },
    {
      title: t('reports.columns.entryKind'),
      type: 'text',
      slot: 'title',
      getValue: (row) => getRowTitle(row, context),
    },
    {
      title: t('reports.columns.description'),
      type: 'text',
      slot: 'subtitle',
      getValue: (row) => describeEntry(row, context),
    },
    { title: t('fields.dueDate'), type: 'date', getValue: (row) => row.entry?.dueDate },
    {
      title: t('reports.columns.debit'),
      type: 'money',
      slot: 'labelledHeadline',
      getValue: (row) => row.debit,
    },
    {
      title: t('reports.columns.credit'),
      type: 'money',
      slot: 'labelledHeadline',
      getValue: (row) => row.credit,
    },
    { title: t('reports.columns.balance'), type: 'balance', getValue: (row) => row.balance },
  ];
}

/** Returns a party's entries in the range of `filter`, oldest first, or null for an unknown party. */
export async function readStatement(
  orm: LocalOrm,
  partyKey: PartyKey,
  filter: ReportFilter,
  context: ReportContext,
): Promise<Report | null> {
  const { t, formatter } = context;
  const { startDate, endDate } = filter;
  const party = await partyQuery.readResult(orm, partyKey);
  if (!party) return null;
  const ledger = await ledgerQuery.readResult(orm, { ...partyKey, limit: NO_LIMIT });
  const agreements = await findRecords(orm, 'agreements', { farmerId: party.id });
  const agreementById = new Map<string | null, Agreement>(
    agreements.map((agreement) => [agreement.id, agreement]),
  );

  const openingBalance =
    ledger.find(({ date }) => startDate && date < startDate)?.balanceAfter ?? ZERO_BALANCE;
  const openingRow: StatementRow = {
    id: 'opening',
    name: t('reports.broughtForward'),
    date: startDate,
    balance: openingBalance,
  };
  const entryRows = ledger
    .filter(({ date }) => date >= (startDate ?? date) && date <= (endDate ?? date))
    .reverse()
    .map((entry): StatementRow => ({
      id: entry.id,
      link: getEntryLink(entry),
      entry,
      agreement: agreementById.get(entry.refId),
      date: entry.date,
      balance: entry.balanceAfter,
      ...(getMoneySign(entry.amount) > 0
        ? { debit: entry.amount }
        : { credit: negateMoney(entry.amount) }),
    }));
  const debit = sumMoney(entryRows.map((row) => row.debit ?? '0'));
  const credit = sumMoney(entryRows.map((row) => row.credit ?? '0'));
  const balance = entryRows.at(-1)?.balance ?? openingBalance;
  const totalRow: StatementRow = { id: 'total', name: t('reports.total'), debit, credit, balance };
  const title = t('reports.statement.title');
  const isEmpty = entryRows.length === 0 && getMoneySign(balance) === 0;

  return {
    title,
    subject: party.name,
    subjectDetail:
      'taxNo' in party && party.taxNo ? `${t('fields.taxNo')}: ${party.taxNo}` : undefined,
    period: describePeriod(filter, context),
    explanation: t('reports.statement.explanation'),
    fileNameParts: [title, party.name, ...getFileNameDates(filter, context)],
    figures: [],
    netResult: {
      label: t(CLOSING_LABEL_KEYS_BY_SIGN[getMoneySign(balance)]),
      value: formatter.describeBalance(balance).amount,
      tone: getBalanceTone(balance),
    },
    charts: [],
    columns: buildColumns(context),
    rows: startDate && !isEmpty ? [openingRow, ...entryRows] : entryRows,
    totals: [totalRow],
  };
}
