import type { Money, PartyType, PaymentDirection } from '@windrow/domain';
import { and, between, count, eq, isNull, lte, sql, type SQL } from 'drizzle-orm';

import type { LocalOrm } from '../local-database';
import {
  agreements,
  customers,
  expenses,
  farmers,
  ledgerEntries,
  products,
  shipments,
} from '../schema';
import { sumHundredths } from './decimal-sums';
import {
  buildSeasonCondition,
  PRODUCT_FIELDS,
  type ProductFields,
  type ReportScope,
  type ReportSeason,
} from './quantity-report-queries';

export interface CustomerSales extends ProductFields {
  customerId: string;
  name: string;
  loadCount: string;
  qty: string;
  amount: Money;
}

/** The shipment's charge after every correction, whatever the dates of its entries. */
const NET_CHARGE = sql`(
  SELECT sum(posting.amount_hundredths) FROM ${ledgerEntries} AS posting
  WHERE posting.ref_id = ${shipments.id})`;

function selectSales(
  orm: LocalOrm,
  { startAt, endAt }: ReportScope,
  condition: SQL | undefined,
): Promise<CustomerSales[]> {
  return orm
    .select({
      ...PRODUCT_FIELDS,
      customerId: customers.id,
      name: customers.name,
      loadCount: count().mapWith(String),
      qty: sumHundredths(shipments.qtyHundredths),
      amount: sumHundredths(NET_CHARGE),
    })
    .from(shipments)
    .innerJoin(customers, eq(customers.id, shipments.destId))
    .innerJoin(products, eq(products.id, shipments.productId))
    .where(
      and(isNull(shipments.reversedAt), between(shipments.deliveredAt, startAt, endAt), condition),
    )
    .groupBy(customers.id, products.id);
}

export function selectCustomerSales(orm: LocalOrm, scope: ReportScope): Promise<CustomerSales[]> {
  return selectSales(orm, scope, buildSeasonCondition(shipments.seasonId, scope));
}

/** Returns the sales from stock that were loaded while `productId` had no active season. */
export function selectUnassignedSales(
  orm: LocalOrm,
  scope: ReportScope,
  productId: string,
): Promise<CustomerSales[]> {
  return selectSales(
    orm,
    scope,
    and(isNull(shipments.seasonId), eq(shipments.productId, productId)),
  );
}

/** Sums the expenses that have no season and are dated within the season's dates. */
export async function sumUnassignedExpenses(
  orm: LocalOrm,
  { start, end }: ReportSeason,
): Promise<Money> {
  const [{ amount }] = await orm
    .select({ amount: sumHundredths(expenses.amountHundredths) })
    .from(expenses)
    .where(and(isNull(expenses.seasonId), between(expenses.date, start, end)));
  return amount;
}

export interface PartyBalance {
  id: string;
  partyType: PartyType;
  name: string;
  openingBalance: Money;
  closingBalance: Money;
}

export function selectPartyBalances(
  orm: LocalOrm,
  { startDate, endDate }: ReportScope,
): Promise<PartyBalance[]> {
  const { partyId, date, amountHundredths } = ledgerEntries;
  return orm
    .select({
      id: partyId,
      // Reading `party_type` instead would leave the covering index for every entry.
      partyType: sql<PartyType>`iif(${farmers.id} IS NULL, 'customer', 'farmer')`,
      name: sql<string>`coalesce(${customers.name}, ${farmers.name})`,
      openingBalance: sumHundredths(sql`iif(${date} < ${startDate}, ${amountHundredths}, 0)`),
      closingBalance: sumHundredths(amountHundredths),
    })
    .from(ledgerEntries)
    .leftJoin(customers, eq(customers.id, partyId))
    .leftJoin(farmers, eq(farmers.id, partyId))
    .where(lte(date, endDate))
    .groupBy(partyId);
}

export interface MonthlyAmount {
  /** YYYY-MM. */
  month: string;
  amount: Money;
}

export type SeasonAmounts = Record<'sales' | 'fees' | 'purchases' | 'expenses', MonthlyAmount[]>;

/** Returns the income and costs of the season of `scope`, on any date. Costs are positive. */
export async function selectSeasonAmounts(
  orm: LocalOrm,
  scope: ReportScope,
): Promise<SeasonAmounts> {
  const month = sql<string>`substr(${ledgerEntries.date}, 1, 7)`;
  const expenseMonth = sql<string>`substr(${expenses.date}, 1, 7)`;
  const selectAgreementAmounts = (
    direction: PaymentDirection,
    hundredths: SQL,
  ): Promise<MonthlyAmount[]> =>
    orm
      .select({ month, amount: sumHundredths(hundredths) })
      .from(agreements)
      // CROSS JOIN keeps agreements as the outer loop, so that only their entries are read.
      .crossJoin(ledgerEntries)
      .where(
        and(
          eq(ledgerEntries.refId, agreements.id),
          sql`${agreements.data} ->> 'cancelledAt' IS NULL`,
          sql`${agreements.data} ->> 'paymentDirection' = ${direction}`,
          buildSeasonCondition(agreements.seasonId, scope),
        ),
      )
      .groupBy(month);

  return {
    sales: await orm
      .select({ month, amount: sumHundredths(ledgerEntries.amountHundredths) })
      .from(ledgerEntries)
      .innerJoin(shipments, eq(shipments.id, ledgerEntries.refId))
      .where(and(isNull(shipments.reversedAt), buildSeasonCondition(shipments.seasonId, scope)))
      .groupBy(month),
    fees: await selectAgreementAmounts('farmer_pays', sql`${ledgerEntries.amountHundredths}`),
    purchases: await selectAgreementAmounts(
      'contractor_pays',
      sql`-${ledgerEntries.amountHundredths}`,
    ),
    expenses: await orm
      .select({ month: expenseMonth, amount: sumHundredths(expenses.amountHundredths) })
      .from(expenses)
      .where(buildSeasonCondition(expenses.seasonId, scope))
      .groupBy(expenseMonth),
  };
}
