import {
  EXPENSE_CATEGORIES,
  expenseFieldsSchema,
  negateMoney,
  sumMoney,
  type Expense,
  type Money,
} from '@windrow/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Column, ComputedValue, QueryView } from '@/components/design-system';
import { EXPENSE_ICONS } from '@/components/expenses/expense-icons';
import {
  ChoiceField,
  DateField,
  FormScreen,
  NumberField,
  RecordPickerField,
  TextField,
} from '@/components/forms';
import { FormRecordLoader, type RecordFormProps } from '@/components/records/form-record-loader';
import { useFormatter } from '@/contexts/session-context';
import { useAppNavigation, type ScreenProps } from '@/hooks/use-app-navigation';
import { useExpenseSummary } from '@/hooks/use-expenses';
import { useMutationAction } from '@/hooks/use-mutations';
import { useAllRecords } from '@/hooks/use-records';
import { useSaveRecord } from '@/hooks/use-save-record';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useToday } from '@/hooks/use-today';
import { getDefaultSeasonId } from '@/lib/seasons';
import type { ExpenseFilter } from '@/services/database/queries/expense-queries';

/** The parsed `amount`, and the total of `seasonId` once it replaces the amount of `record`. */
function ExpensePreview({
  amount,
  seasonId,
  record,
}: {
  amount: Money;
  seasonId?: string;
  record?: Expense;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { data: summary } = useExpenseSummary({ seasonId });
  const replacedAmount =
    record && (!seasonId || record.seasonId === seasonId) ? record.amount : '0';
  return (
    <Column gap="xs">
      <ComputedValue label={t('fields.amount')} value={formatter.formatMoney(amount)} />
      {summary && (
        <ComputedValue
          label={t(seasonId ? 'ledger.expenses.newSeasonTotal' : 'ledger.expenses.newTotal')}
          value={formatter.formatMoney(
            sumMoney([summary.total, amount, negateMoney(replacedAmount)]),
          )}
        />
      )}
    </Column>
  );
}

function DeleteExpenseButton({ id }: { id: string }): ReactElement {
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
    if (await runMutation('deleteExpense', { id }, options)) navigation.goBack();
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

function ExpenseForm({
  id,
  record,
  defaults,
}: RecordFormProps<'expenses'> & { defaults: ExpenseFilter }): ReactElement {
  const { t } = useTranslation();
  const { currencySymbol } = useFormatter();
  const today = useToday();
  const { seasonId = null, machineId = null } = record ?? defaults;
  const { control, submission } = useSchemaForm({
    schema: expenseFieldsSchema,
    defaultValues: {
      category: record?.category ?? 'fuel',
      amount: record?.amount,
      date: record?.date ?? today,
      seasonId,
      machineId,
      note: record?.note,
    },
    onSubmit: useSaveRecord('Expense', id, record),
  });
  const draft = useWatch({ control });
  const amount = expenseFieldsSchema.shape.amount.safeParse(draft.amount).data;

  return (
    <FormScreen submission={submission}>
      <ChoiceField
        control={control}
        name="category"
        label={t('ledger.expenses.category')}
        choices={EXPENSE_CATEGORIES.map((value) => ({
          value,
          label: t(`ledger.expenses.categories.${value}`),
          icon: EXPENSE_ICONS[value],
        }))}
      />
      <NumberField
        control={control}
        name="amount"
        kind="money"
        label={t('fields.amount')}
        unit={currencySymbol}
        isRequired
      />
      {amount ? (
        <ExpensePreview amount={amount} seasonId={draft.seasonId ?? undefined} record={record} />
      ) : null}
      <DateField control={control} name="date" label={t('fields.date')} isRequired />
      <RecordPickerField
        control={control}
        name="seasonId"
        collection="seasons"
        label={t('fields.seasonId')}
      />
      <RecordPickerField
        control={control}
        name="machineId"
        collection="machines"
        label={t('fields.machineId')}
      />
      <TextField control={control} name="note" label={t('fields.note')} preset="note" />
      {record && <DeleteExpenseButton id={id} />}
    </FormScreen>
  );
}

export function ExpenseFormScreen({ route: { params } }: ScreenProps<'ExpenseForm'>): ReactElement {
  return (
    <QueryView result={useAllRecords('seasons')}>
      {(seasons) => (
        <FormRecordLoader collection="expenses" params={params}>
          {(props) => (
            <ExpenseForm
              {...props}
              defaults={{
                seasonId: params?.seasonId ?? getDefaultSeasonId(seasons),
                machineId: params?.machineId,
              }}
            />
          )}
        </FormRecordLoader>
      )}
    </QueryView>
  );
}
