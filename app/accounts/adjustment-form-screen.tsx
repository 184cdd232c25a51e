import {
  adjustmentFieldsSchema,
  negateMoney,
  optionalNoteSchema,
  positiveMoneySchema,
  type Money,
} from '@windrow/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { QueryView } from '@/components/design-system';
import { ChoiceField, DateField, FormScreen, NumberField, TextField } from '@/components/forms';
import { BalancePreview } from '@/components/ledger/balance-views';
import { PartyHeading } from '@/components/ledger/party-heading';
import { useFormatter } from '@/contexts/session-context';
import type { RouteParams, ScreenProps } from '@/hooks/use-app-navigation';
import { useParty } from '@/hooks/use-ledger';
import { useMutationQueue } from '@/hooks/use-mutations';
import { useRecordId } from '@/hooks/use-record-id';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useToday } from '@/hooks/use-today';
import { joinDetails } from '@/lib/formatter';
import type { Party } from '@/services/database/queries/ledger-queries';

const PURPOSES = ['opening', 'other'] as const;
const DEBTORS = ['party', 'group'] as const;

const schema = adjustmentFieldsSchema
  .extend({
    purpose: z.enum(PURPOSES),
    debtor: z.enum(DEBTORS),
    amount: positiveMoneySchema,
    note: optionalNoteSchema,
  })
  .refine(({ purpose, note }) => purpose === 'opening' || note, {
    path: ['note'],
    error: 'required',
  });

function getSignedAmount(amount: Money, debtor: (typeof DEBTORS)[number]): Money {
  return debtor === 'party' ? amount : negateMoney(amount);
}

function AdjustmentForm({
  party,
  isOpening,
  ...partyKey
}: RouteParams['AdjustmentForm'] & { party: Party }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const queue = useMutationQueue();
  const id = useRecordId();
  const { control, submission } = useSchemaForm({
    schema,
    defaultValues: { purpose: isOpening ? 'opening' : 'other', debtor: 'party', date: useToday() },
    onSubmit: ({ purpose, debtor, amount, date, note }) =>
      queue.submitMutation('recordAdjustment', {
        id,
        ...partyKey,
        date,
        amount: getSignedAmount(amount, debtor),
        note: joinDetails(purpose === 'opening' && t('ledger.adjustment.purposes.opening'), note),
      }),
  });
  const [purpose, debtor, typedAmount] = useWatch({
    control,
    name: ['purpose', 'debtor', 'amount'],
  });
  const amount = positiveMoneySchema.safeParse(typedAmount).data;

  return (
    <FormScreen submission={submission}>
      <PartyHeading party={party} />
      <ChoiceField
        control={control}
        name="purpose"
        label={t('ledger.adjustment.purpose')}
        choices={PURPOSES.map((value) => ({
          value,
          label: t(`ledger.adjustment.purposes.${value}`),
        }))}
      />
      <ChoiceField
        control={control}
        name="debtor"
        label={t('ledger.adjustment.debtor')}
        hint={t(`ledger.adjustment.debtorHints.${debtor}`)}
        choices={DEBTORS.map((value) => ({
          value,
          label: t(`ledger.adjustment.debtors.${value}`),
        }))}
      />
      <NumberField
        control={control}
        name="amount"
        kind="money"
        label={t('fields.amount')}
        unit={formatter.currencySymbol}
        isRequired
      />
      {amount && !submission.isSaved ? (
        <BalancePreview balance={party.balance} balanceChange={getSignedAmount(amount, debtor)} />
      ) : null}
      <DateField control={control} name="date" label={t('fields.date')} isRequired />
      <TextField
        control={control}
        name="note"
        label={t(purpose === 'opening' ? 'fields.note' : 'fields.reason')}
        preset="note"
        isRequired={purpose !== 'opening'}
      />
    </FormScreen>
  );
}

export function AdjustmentFormScreen({ route }: ScreenProps<'AdjustmentForm'>): ReactElement {
  return (
    <QueryView result={useParty(route.params)}>
      {(party) => <AdjustmentForm {...route.params} party={party} />}
    </QueryView>
  );
}
