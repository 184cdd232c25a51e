import type { CalendarDate, LedgerEntry, Money } from '@windrow/domain';
import { and, asc, desc, eq, gt, gte, lt, ne, not, sql, type SQL } from 'drizzle-orm';

import type { LocalOrm } from '../local-database';
import type { LocalListQuery, LocalQuery } from '../local-query';
import { customers, farmers, ledgerEntries } from '../schema';
import { partyQuery, sumHundredths, type Party, type PartyKey } from './ledger-queries';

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

const LARGEST_BALANCE_COUNT = 5;

/** The API accepts a cheque without a `dueDate`, which is due on its payment date. */
const DUE_DATE = sql<CalendarDate>`coalesce(${ledgerEntries.dueDate}, ${ledgerEntries.date})`;

function buildChequeCondition(status: ChequeStatus, today: CalendarDate): SQL | undefined {
  const isCheque = sql`${ledgerEntries.data} ->> 'method' = 'cheque'`;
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

/** Its parameter is the current date. Archived parties count, because their debts remain. */
export const accountSummaryQuery: LocalQuery<CalendarDate, AccountSummary> = {
  name: 'accountSummary',
  tables: partyQuery.tables,
  async readResult(orm, today) {
    const { partyId, amountHundredths } = ledgerEntries;
    const balances = orm
      .select({ partyId, hundredths: sql<number>`sum(${amountHundredths})`.as('hundredths') })
      .from(ledgerEntries)
      .groupBy(partyId)
      .as('balances');
    const [totals] = await orm
      .select({
        receivable: sumHundredths(sql`max(${balances.hundredths}, 0)`),
        payable: sumHundredths(sql`max(-${balances.hundredths}, 0)`),
      })
      .from(balances);
    const largestRows = await orm
      .select({ partyId: balances.partyId, farmerId: farmers.id })
      .from(balances)
      .leftJoin(farmers, eq(farmers.id, balances.partyId))
      .where(ne(balances.hundredths, 0))
      .orderBy(desc(sql`abs(${balances.hundredths})`))
      .limit(LARGEST_BALANCE_COUNT);

    const largestBalances: AccountSummary['largestBalances'] = [];
    for (const row of largestRows) {
      const key: PartyKey = {
        partyType: row.farmerId ? 'farmer' : 'customer',
        partyId: row.partyId,
      };
      const party = await partyQuery.readResult(orm, key);
      if (party) largestBalances.push({ ...party, ...key });
    }
    return {
      ...totals,
      receivedCheques: await sumDueCheques(orm, today, lt(amountHundredths, 0)),
      givenCheques: await sumDueCheques(orm, today, gt(amountHundredths, 0)),
      largestBalances,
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
