import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/design-system';
import { FORCED_BACK_ACTION, useAppNavigation } from '@/hooks/use-app-navigation';
import { useMutationAction } from '@/hooks/use-mutations';

export function DeleteExpenseButton({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runMutation = useMutationAction();

  async function deleteExpense(): Promise<void> {
    const confirmation = {
      title: t('ledger.expenses.deleteQuestion'),
      message: t('records.deleteQuestion.message'),
      confirmLabel: t('records.deleteQuestion.confirm'),
      isDestructive: true,
    };
    const options = { confirmation, successMessage: t('ledger.expenses.deleted') };
    if (await runMutation('deleteExpense', { id }, options)) {
      navigation.dispatch(FORCED_BACK_ACTION);
    }
  }

  return (
    <Button
      kind="dangerTinted"
      icon="trash-outline"
      label={t('common.delete')}
      onPress={deleteExpense}
    />
  );
}
