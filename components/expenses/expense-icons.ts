import type { ExpenseCategory } from '@windrow/domain';

import type { IconName } from '@/components/design-system';

export const EXPENSE_ICONS: Record<ExpenseCategory, IconName> = {
  fuel: 'water-outline',
  twine_and_film: 'paper-roll',
  wages: 'people-outline',
  repairs: 'construct-outline',
  haulage: 'truck-outline',
  other: 'receipt-outline',
};
