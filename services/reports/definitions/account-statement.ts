import {
  getBillableQty,
  getMoneySign,
  negateMoney,
  sumMoney,
  type Agreement,
  type Money,
} from '@windrow/domain';

import { joinDetails } from '@/lib/formatter';
import { formatPlate } from '@/lib/plates';
import type { LocalOrm } from '@/services/database/local-database';
import {
  ledgerQuery,
  partyQuery,
  type LedgerItem,
  type PartyKey,
} from '@/services/database/queries/ledger-queries';
import { findRecords, NO_LIMIT } from '@/services/database/record-rows';

import { describePeriod, getFileNameDates } from '../report-scope';
import type {
  RecordLink,
  Report,
  ReportColumn,
  ReportContext,
  ReportFilter,
  ReportRow,
} from '../report-types';

const RATE_DECIMAL_PLACES = 6;
const WEIGHT_DECIMAL_PLACES = 3;

const CLOSING_BALANCE_BY_SIGN = {
  [-1]: { labelKey: 'reports.statement.groupOwes', tone: 'accent' },
  0: { labelKey: 'common.balance.settled', tone: 'neutral' },
  1: { labelKey: 'reports.statement.partyOwes', tone: 'success' },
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
    const rate = formatter.formatMoney(agreement.pricePerM2, RATE_DECIMAL_PLACES);
    return `${formatter.formatSquareMetres(agreement.contractedM2)} × ${rate}`;
  }
  const { shipment, product } = entry ?? {};
  const billableQty = shipment && product && getBillableQty(shipment, product.unit);
  if (!billableQty || !shipment.unitPrice) return null;
  const count = billableQty.toNumber();
  const value = formatter.formatNumber(count, WEIGHT_DECIMAL_PLACES);
  return `${t(`common.quantity.${shipment.priceUnit}`, { count, value })} × ${formatter.formatMoney(shipment.unitPrice)}`;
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
  const { product, shipment, method, amendmentStatus, note } = row.entry;
  return joinDetails(
    product?.name,
    // An amended entry may have been posted for terms other than the current ones.
    !amendmentStatus && describePricing(row, context),
    shipment && formatPlate(shipment.plate),
    method && context.t(`ledger.methods.${method}`),
    note,
  );
}

function getEntryLink({ id, kind, refId }: LedgerItem): RecordLink {
  if (!refId) return { recordType: 'ledgerEntry', id };
  return { recordType: kind === 'shipment_charge' ? 'shipment' : 'agreement', id: refId };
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
    { title: t('reports.columns.debit'), type: 'money', getValue: (row) => row.debit },
    { title: t('reports.columns.credit'), type: 'money', getValue: (row) => row.credit },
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
    ledger.find(({ date }) => startDate && date < startDate)?.balanceAfter ?? '0.00';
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
  const { labelKey, tone } = CLOSING_BALANCE_BY_SIGN[getMoneySign(balance)];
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
    netResult: { label: t(labelKey), value: formatter.describeBalance(balance).amount, tone },
    charts: [],
    columns: buildColumns(context),
    rows: isEmpty ? [] : [openingRow, ...entryRows],
    totals: [totalRow],
  };
}
