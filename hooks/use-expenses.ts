import type { UseQueryResult } from '@tanstack/react-query';

import {
  expenseListQuery,
  expenseSummaryQuery,
  type ExpenseFilter,
  type ExpenseItem,
  type ExpenseSummary,
} from '@/services/database/queries/expense-queries';

import { useLocalList, useLocalQuery, type LocalList } from './use-local-query';

export function useExpenseList(filter: ExpenseFilter): LocalList<ExpenseItem> {
  return useLocalList(expenseListQuery, filter);
}

export function useExpenseSummary(filter: ExpenseFilter): UseQueryResult<ExpenseSummary> {
  return useLocalQuery(expenseSummaryQuery, filter, { keepsPreviousResult: true });
}
