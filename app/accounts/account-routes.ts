import type { RecordFormParams } from '@/hooks/use-app-navigation';
import type { ExpenseFilter } from '@/services/database/queries/expense-queries';
import type { PartyKey } from '@/services/database/queries/ledger-queries';
import type { ReportName } from '@/services/reports/report-definitions';
import type { ReportFilter } from '@/services/reports/report-types';

import type { RouteDefinition } from '../navigation/route-definition';
import { ReportListScreen } from '../reports/report-list-screen';
import { ReportScreen } from '../reports/report-screen';
import { StatementScreen } from '../reports/statement-screen';
import { AdjustmentFormScreen } from './adjustment-form-screen';
import { ChequeListScreen } from './cheque-list-screen';
import { ExpenseFormScreen } from './expense-form-screen';
import { ExpenseListScreen } from './expense-list-screen';
import { LedgerEntryScreen } from './ledger-entry-screen';
import { PaymentFormScreen } from './payment-form-screen';
import { ReversalFormScreen } from './reversal-form-screen';

export interface AccountRouteParams {
  PaymentForm: PartyKey;
  AdjustmentForm: PartyKey & { isOpening: boolean };
  LedgerEntry: { id: string };
  ReversalForm: { id: string; isBounced?: boolean };
  Cheques: undefined;
  Expenses: Pick<ExpenseFilter, 'seasonId'> | undefined;
  ExpenseForm: (RecordFormParams & ExpenseFilter) | undefined;
  Reports: undefined;
  Report: { name: ReportName; filter: ReportFilter };
  Statement: PartyKey;
}

export const accountRoutes: RouteDefinition[] = [
  {
    name: 'PaymentForm',
    component: PaymentFormScreen,
    titleKey: 'ledger.addPayment.customer',
    access: ['manage_finance'],
  },
  {
    name: 'AdjustmentForm',
    component: AdjustmentFormScreen,
    titleKey: 'ledger.adjustment.title',
    access: ['manage_finance'],
  },
  {
    name: 'LedgerEntry',
    component: LedgerEntryScreen,
    titleKey: 'ledger.entry.title',
    access: ['view_finance'],
  },
  {
    name: 'ReversalForm',
    component: ReversalFormScreen,
    titleKey: 'ledger.reversal.title',
    access: ['manage_finance'],
  },
  {
    name: 'Cheques',
    component: ChequeListScreen,
    titleKey: 'ledger.cheques.title',
    access: ['view_finance'],
  },
  {
    name: 'Expenses',
    component: ExpenseListScreen,
    titleKey: 'ledger.expenses.title',
    access: ['view_finance'],
  },
  {
    name: 'ExpenseForm',
    component: ExpenseFormScreen,
    titleKey: 'ledger.expenses.add',
    editTitleKey: 'ledger.expenses.edit',
    access: ['manage_finance'],
  },
  {
    name: 'Reports',
    component: ReportListScreen,
    titleKey: 'reports.title',
    access: ['view_finance'],
  },
  { name: 'Report', component: ReportScreen, titleKey: 'reports.title', access: ['view_finance'] },
  {
    name: 'Statement',
    component: StatementScreen,
    titleKey: 'reports.statement.title',
    access: ['view_finance'],
  },
];
