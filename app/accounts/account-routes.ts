import type { PartyKey } from '@/services/database/queries/ledger-queries';

import type { RouteDefinition } from '../navigation/route-definition';
import { PaymentFormScreen } from './payment-form-screen';

export interface AccountRouteParams {
  PaymentForm: PartyKey;
}

export const accountRoutes: RouteDefinition[] = [
  {
    name: 'PaymentForm',
    component: PaymentFormScreen,
    titleKey: 'ledger.addPayment',
    access: ['manage_finance'],
  },
];
