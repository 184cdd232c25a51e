import {
  COLLECTION_BY_PARTY_TYPE,
  negateMoney,
  sumMoney,
  type Customer,
  type Farmer,
  type LedgerEntry,
  type Money,
  type PartyType,
  type Product,
  type Shipment,
} from '@windrow/domain';
import { desc, eq, inArray, sql, type SQL } from 'drizzle-orm';

import type { LocalOrm } from '../local-database';
import type { LocalListQuery, LocalQuery } from '../local-query';
import { findRecords, getRecord } from '../record-rows';
import { agreements, ledgerEntries, products, shipments } from '../schema';
import { sumHundredths } from './decimal-sums';
import { createDirectoryQuery, type DirectoryFilter } from './record-queries';

export type Party = (Customer | Farmer) & { balance: Money };

export interface PartyKey {
  partyType: PartyType;
  partyId: string;
}

/** A `correction` changes a `corrected` charge, and a `reversal` undoes a `reversed` entry. */
export type AmendmentStatus = 'correction' | 'corrected' | 'reversal' | 'reversed';

interface AnnotatedEntry extends LedgerEntry {
  amendmentStatus: AmendmentStatus | null;
  shipment: Shipment | null;
  product: Product | null;
}

export interface LedgerItem extends AnnotatedEntry {
  balanceAfter: Money;
}

export interface LedgerEntryDetail extends AnnotatedEntry {
  party: Party;
  /** The entry that reverses this one, or that this one reverses. */
  oppositeEntry: LedgerEntry | null;
}

export const ZERO_BALANCE: Money = '0.00';

async function addBalances(orm: LocalOrm, parties: (Customer | Farmer)[]): Promise<Party[]> {
  const rows = await orm
    .select({
      partyId: ledgerEntries.partyId,
      balance: sumHundredths(ledgerEntries.amountHundredths),
    })
    .from(ledgerEntries)
    .where(
      inArray(
        ledgerEntries.partyId,
        parties.map(({ id }) => id),
      ),
    )
    .groupBy(ledgerEntries.partyId);
  const balanceByPartyId = new Map(rows.map(({ partyId, balance }) => [partyId, balance]));
  return parties.map((party) => ({
    ...party,
    balance: balanceByPartyId.get(party.id) ?? ZERO_BALANCE,
  }));
}

export const partyListQuery: LocalListQuery<DirectoryFilter & { partyType: PartyType }, Party> = {
  name: 'partyList',
  tables: ['customers', 'farmers', 'ledgerEntries'],
  async readResult(orm, { partyType, ...filter }) {
    const directoryQuery = createDirectoryQuery(COLLECTION_BY_PARTY_TYPE[partyType]);
    return addBalances(orm, await directoryQuery.readResult(orm, filter));
  },
};

export const partyQuery: LocalQuery<PartyKey, Party | null> = {
  name: 'party',
  tables: ['customers', 'farmers', 'ledgerEntries'],
  async readResult(orm, { partyType, partyId }) {
    const party = await getRecord(orm, COLLECTION_BY_PARTY_TYPE[partyType], partyId);
    return party && (await addBalances(orm, [party]))[0];
  },
};

/**
 * The id of the first entry with the same `refId`. `version` is the order in which the server posted
 * them, which offline phones can make differ from `createdAt`.
 */
const FIRST_POSTING_ID = sql<string | null>`(
  SELECT posting.id FROM ${ledgerEntries} AS posting WHERE posting.ref_id = ${ledgerEntries.refId}
  ORDER BY posting.data ->> 'version', posting.created_at LIMIT 1)`;

const POSTING_COUNT = sql<number>`(
  SELECT count(*) FROM ${ledgerEntries} AS posting WHERE posting.ref_id = ${ledgerEntries.refId})`;

/** When the entry, its shipment or its agreement was undone. */
const REVERSED_AT = sql<string | null>`coalesce(
  ${shipments.reversedAt},
  ${agreements.data} ->> 'cancelledAt',
  (SELECT reversal.created_at FROM ${ledgerEntries} AS reversal
   WHERE reversal.reversed_entry_id = ${ledgerEntries.id}))`;

interface PostingHistory {
  firstPostingId: string | null;
  postingCount: number;
  reversedAt: string | null;
}

function getAmendmentStatus(
  entry: LedgerEntry,
  { firstPostingId, postingCount, reversedAt }: PostingHistory,
): AmendmentStatus | null {
  if (entry.reversedEntryId) return 'reversal';
  if (firstPostingId && firstPostingId !== entry.id) {
    return entry.createdAt === reversedAt ? 'reversal' : 'correction';
  }
  if (reversedAt) return 'reversed';
  return postingCount > 1 ? 'corrected' : null;
}

async function selectAnnotatedEntries(
  orm: LocalOrm,
  condition: SQL,
  limit: number,
): Promise<AnnotatedEntry[]> {
  const rows = await orm
    .select({
      entry: ledgerEntries.data,
      shipment: shipments.data,
      product: products.data,
      firstPostingId: FIRST_POSTING_ID,
      postingCount: POSTING_COUNT,
      reversedAt: REVERSED_AT,
    })
    .from(ledgerEntries)
    .leftJoin(shipments, eq(shipments.id, ledgerEntries.refId))
    .leftJoin(products, eq(products.id, shipments.productId))
    .leftJoin(agreements, eq(agreements.id, ledgerEntries.refId))
    .where(condition)
    .orderBy(desc(ledgerEntries.date), desc(ledgerEntries.createdAt))
    .limit(limit);
  return rows.map(({ entry, shipment, product, ...history }) => ({
    ...entry,
    shipment,
    product,
    amendmentStatus: getAmendmentStatus(entry, history),
  }));
}

/** A party's entries, newest first. */
export const ledgerQuery: LocalListQuery<PartyKey, LedgerItem> = {
  name: 'ledger',
  tables: [...partyQuery.tables, 'shipments', 'products', 'agreements'],
  async readResult(orm, { limit, ...partyKey }) {
    const condition = eq(ledgerEntries.partyId, partyKey.partyId);
    const entries = await selectAnnotatedEntries(orm, condition, limit);

    let balance = (await partyQuery.readResult(orm, partyKey))?.balance ?? ZERO_BALANCE;
    return entries.map((entry) => {
      const balanceAfter = balance;
      balance = sumMoney([balance, negateMoney(entry.amount)]);
      return { ...entry, balanceAfter };
    });
  },
};

export const ledgerEntryQuery: LocalQuery<string, LedgerEntryDetail | null> = {
  name: 'ledgerEntry',
  tables: ledgerQuery.tables,
  async readResult(orm, id) {
    const [entry] = await selectAnnotatedEntries(orm, eq(ledgerEntries.id, id), 1);
    if (!entry) return null;
    const party = await partyQuery.readResult(orm, entry);
    const filter = entry.reversedEntryId ? { id: entry.reversedEntryId } : { reversedEntryId: id };
    const [oppositeEntry = null] = await findRecords(orm, 'ledgerEntries', filter);
    return party && { ...entry, party, oppositeEntry };
  },
};
