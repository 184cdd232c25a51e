import { sumMoney, type Expense, type ExpenseCategory, type Money } from '@windrow/domain';
import Big from 'big.js';
import { desc, eq, sql } from 'drizzle-orm';

import type { LocalListQuery, LocalQuery } from '../local-query';
import { buildFilterCondition } from '../record-rows';
import { expenses, machines, products, seasons } from '../schema';
import { sumHundredths } from './decimal-sums';

export interface ExpenseFilter {
  seasonId?: string;
  machineId?: string;
}

export interface ExpenseItem extends Expense {
  productName: string | null;
  seasonName: string | null;
  machineName: string | null;
}

export interface ExpenseSummary {
  total: Money;
  /** Largest first. `fraction` is the category's share of `total`. */
  categories: { category: ExpenseCategory; amount: Money; fraction: number }[];
}

/** Newest first. */
export const expenseListQuery: LocalListQuery<ExpenseFilter, ExpenseItem> = {
  name: 'expenseList',
  tables: ['expenses', 'seasons', 'products', 'machines'],
  async readResult(orm, { limit, ...filter }) {
    const rows = await orm
      .select({
        expense: expenses.data,
        productName: products.name,
        seasonName: seasons.name,
        machineName: machines.name,
      })
      .from(expenses)
      .leftJoin(seasons, eq(seasons.id, expenses.seasonId))
      .leftJoin(products, eq(products.id, seasons.productId))
      .leftJoin(machines, eq(machines.id, sql`${expenses.data} ->> 'machineId'`))
      .where(buildFilterCondition('expenses', filter))
      .orderBy(desc(expenses.date), expenses.id)
      .limit(limit);
    return rows.map(({ expense, ...names }) => ({ ...expense, ...names }));
  },
};

export const expenseSummaryQuery: LocalQuery<ExpenseFilter, ExpenseSummary> = {
  name: 'expenseSummary',
  tables: ['expenses'],
  async readResult(orm, filter) {
    const category = sql<ExpenseCategory>`${expenses.data} ->> 'category'`;
    const rows = await orm
      .select({ category, amount: sumHundredths(expenses.amountHundredths) })
      .from(expenses)
      .where(buildFilterCondition('expenses', filter))
      .groupBy(category)
      .orderBy(desc(sql`sum(${expenses.amountHundredths})`));
    const total = sumMoney(rows.map(({ amount }) => amount));
    return {
      total,
      categories: rows.map((row) => ({
        ...row,
        fraction: new Big(row.amount).div(total).toNumber(),
      })),
    };
  },
};
