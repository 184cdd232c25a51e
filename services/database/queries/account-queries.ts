import type { CalendarDate, Customer, Farmer, LedgerEntry, Money } from '@windrow/domain';
import { and, asc, desc, eq, gt, gte, isNotNull, lt, not, sql, type SQL } from 'drizzle-orm';

import type { LocalOrm } from '../local-database';
import type { LocalListQuery, LocalQuery } from '../local-query';
import { customers, farmers, ledgerEntries } from '../schema';
import { parseHundredths, sumHundredths } from './decimal-sums';
import { partyQuery, ZERO_BALANCE, type Party, type PartyKey } from './ledger-queries';

export const CHEQUE_STATUSES = ['due', 'past', 'reversed'] as const;
export type ChequeStatus = (typeof CHEQUE_STATUSES)[number];

export interface ChequeItem extends LedgerEntry {
  partyName: string;
  dueDate: CalendarDate;
}

export interface ChequeTotal {
  amount: Money;
  nextDueDate: CalendarDate | null;
}

/** Every total is unsigned. */
export interface AccountSummary {
  receivable: Money;
  payable: Money;
  receivedCheques: ChequeTotal;
  givenCheques: ChequeTotal;
  largestBalances: (Party & PartyKey)[];
}

interface BalanceRow extends Pick<AccountSummary, 'receivable' | 'payable'> {
  customer: Customer | null;
  farmer: Farmer | null;
  balance: Money;
}

const LARGEST_BALANCE_COUNT = 5;

const DUE_DATE = sql<CalendarDate>`${ledgerEntries.chequeDueDate}`;

function buildChequeCondition(status: ChequeStatus, today: CalendarDate): SQL | undefined {
  const isCheque = isNotNull(DUE_DATE);
  const isReversed = sql`EXISTS (SELECT 1 FROM ${ledgerEntries} AS reversal WHERE reversal.reversed_entry_id = ${ledgerEntries.id})`;
  if (status === 'reversed') return and(isCheque, isReversed);
  return and(
    status === 'due' ? gte(DUE_DATE, today) : lt(DUE_DATE, today),
    isCheque,
    not(isReversed),
  );
}

async function sumDueCheques(
  orm: LocalOrm,
  today: CalendarDate,
  signCondition: SQL,
): Promise<ChequeTotal> {
  const [total] = await orm
    .select({
      amount: sumHundredths(sql`abs(${ledgerEntries.amountHundredths})`),
      nextDueDate: sql<CalendarDate | null>`min(${DUE_DATE})`,
    })
    .from(ledgerEntries)
    .where(and(signCondition, buildChequeCondition('due', today)));
  return total;
}

/** Computes every party's balance once. Each row also has the totals over all parties. */
export async function selectLargestBalances(orm: LocalOrm): Promise<BalanceRow[]> {
  const { partyId, amountHundredths } = ledgerEntries;
  const rows = await orm.values<[string | null, string | null, string, string, string]>(sql`
    WITH balances AS MATERIALIZED (
      SELECT ${partyId}, sum(${amountHundredths}) AS hundredths FROM ${ledgerEntries}
      GROUP BY ${partyId} HAVING hundredths <> 0)
    SELECT ${customers.data}, ${farmers.data}, CAST(hundredths AS TEXT),
      (SELECT CAST(sum(max(hundredths, 0)) AS TEXT) FROM balances),
      (SELECT CAST(sum(max(-hundredths, 0)) AS TEXT) FROM balances)
    FROM (SELECT * FROM balances ORDER BY abs(hundredths) DESC LIMIT ${LARGEST_BALANCE_COUNT})
    LEFT JOIN ${customers} ON ${customers.id} = party_id
    LEFT JOIN ${farmers} ON ${farmers.id} = party_id
    ORDER BY abs(hundredths) DESC`);
  return rows.map(([customerJson, farmerJson, ...amounts]) => {
    const [balance, receivable, payable] = amounts.map(parseHundredths);
    return {
      customer: JSON.parse(customerJson ?? 'null'),
      farmer: JSON.parse(farmerJson ?? 'null'),
      balance,
      receivable,
      payable,
    };
  });
}

/** Its parameter is the current date. Archived parties count, because their debts remain. */
export const accountSummaryQuery: LocalQuery<CalendarDate, AccountSummary> = {
  name: 'accountSummary',
  tables: partyQuery.tables,
  async readResult(orm, today) {
    const { amountHundredths } = ledgerEntries;
    const rows = await selectLargestBalances(orm);
    return {
      receivable: rows.at(0)?.receivable ?? ZERO_BALANCE,
      payable: rows.at(0)?.payable ?? ZERO_BALANCE,
      largestBalances: rows.flatMap(({ customer, farmer, balance }) => {
        const party = customer ?? farmer;
        return party
          ? { ...party, balance, partyId: party.id, partyType: customer ? 'customer' : 'farmer' }
          : [];
      }),
      receivedCheques: await sumDueCheques(orm, today, lt(amountHundredths, 0)),
      givenCheques: await sumDueCheques(orm, today, gt(amountHundredths, 0)),
    };
  },
};

/** Due cheques are listed earliest first, and the others latest first. */
export const chequeListQuery: LocalListQuery<
  { status: ChequeStatus; today: CalendarDate },
  ChequeItem
> = {
  name: 'chequeList',
  tables: partyQuery.tables,
  async readResult(orm, { status, today, limit }) {
    const rows = await orm
      .select({
        entry: ledgerEntries.data,
        dueDate: DUE_DATE,
        partyName: sql<string>`coalesce(${customers.name}, ${farmers.name})`,
      })
      .from(ledgerEntries)
      .leftJoin(customers, eq(customers.id, ledgerEntries.partyId))
      .leftJoin(farmers, eq(farmers.id, ledgerEntries.partyId))
      .where(buildChequeCondition(status, today))
      .orderBy(status === 'due' ? asc(DUE_DATE) : desc(DUE_DATE), ledgerEntries.createdAt)
      .limit(limit);
    return rows.map(({ entry, ...fields }) => ({ ...entry, ...fields }));
  },
};
