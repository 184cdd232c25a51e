import { EXPENSE_CATEGORIES, expenseFieldsSchema } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/design-system';
import { DeleteExpenseButton } from '@/components/expenses/delete-expense-button';
import { EXPENSE_ICONS } from '@/components/expenses/expense-icons';
import { ExpensePreview } from '@/components/expenses/expense-preview';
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
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useAllRecords } from '@/hooks/use-records';
import { useSaveRecord } from '@/hooks/use-save-record';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useToday } from '@/hooks/use-today';
import { getDefaultSeasonId } from '@/lib/seasons';
import type { ExpenseFilter } from '@/services/database/queries/expense-queries';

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
      {amount && !submission.isSaved ? (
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
