import {
  COLLECTION_BY_PARTY_TYPE,
  negateMoney,
  roundMoney,
  sumMoney,
  type Customer,
  type Farmer,
  type LedgerEntry,
  type Money,
  type PartyType,
  type Product,
  type Shipment,
} from '@windrow/domain';
import Big from 'big.js';
import { desc, eq, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { LocalOrm } from '../local-database';
import type { LocalListQuery, LocalQuery } from '../local-query';
import { getRecord } from '../record-rows';
import { ledgerEntries, products, shipments } from '../schema';
import { createDirectoryQuery, type DirectoryFilter } from './record-queries';

export type Party = (Customer | Farmer) & { balance: Money };

export interface PartyKey {
  partyType: PartyType;
  partyId: string;
}

export interface LedgerItem extends LedgerEntry {
  balanceAfter: Money;
  shipment: Shipment | null;
  product: Product | null;
}

const ZERO_BALANCE: Money = '0.00';

/** Sums a column of hundredths. The sum is read as text, because it can exceed 2^53. */
export function sumHundredths(column: SQLWrapper): SQL<Money> {
  return sql`CAST(coalesce(sum(${column}), 0) AS TEXT)`.mapWith((hundredths: string) =>
    roundMoney(new Big(hundredths).times('0.01')),
  );
}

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

/** A party's entries, newest first. */
export const ledgerQuery: LocalListQuery<PartyKey, LedgerItem> = {
  name: 'ledger',
  tables: [...partyQuery.tables, 'shipments', 'products'],
  async readResult(orm, { limit, ...partyKey }) {
    const rows = await orm
      .select({ entry: ledgerEntries.data, shipment: shipments.data, product: products.data })
      .from(ledgerEntries)
      .leftJoin(shipments, eq(shipments.id, ledgerEntries.refId))
      .leftJoin(products, eq(products.id, shipments.productId))
      .where(eq(ledgerEntries.partyId, partyKey.partyId))
      .orderBy(desc(ledgerEntries.date), desc(ledgerEntries.createdAt))
      .limit(limit);

    let balance = (await partyQuery.readResult(orm, partyKey))?.balance ?? ZERO_BALANCE;
    return rows.map(({ entry, shipment, product }) => {
      const balanceAfter = balance;
      balance = sumMoney([balance, negateMoney(entry.amount)]);
      return { ...entry, balanceAfter, shipment, product };
    });
  },
};
