import {
  getMoneySign,
  negateMoney,
  PAYMENT_METHODS,
  paymentFieldsSchema,
  type PartyType,
} from '@windrow/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { QueryView } from '@/components/design-system';
import { ChoiceField, DateField, FormScreen, NumberField, TextField } from '@/components/forms';
import { BalancePreview } from '@/components/ledger/balance-views';
import { PartyHeading } from '@/components/ledger/party-heading';
import { HeaderTitle } from '@/components/navigation/header-title';
import { useFormatter } from '@/contexts/session-context';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useParty } from '@/hooks/use-ledger';
import { useMutationQueue } from '@/hooks/use-mutations';
import { useRecordId } from '@/hooks/use-record-id';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useToday } from '@/hooks/use-today';
import type { Party } from '@/services/database/queries/ledger-queries';

const PAYMENT_KINDS = ['payment', 'payment_to_farmer'] as const;

const schema = paymentFieldsSchema
  .extend({ kind: z.enum(PAYMENT_KINDS) })
  .refine(({ method, chequeNo }) => method !== 'cheque' || chequeNo, {
    path: ['chequeNo'],
    error: 'required',
  })
  .refine(({ method, dueDate }) => method !== 'cheque' || dueDate, {
    path: ['dueDate'],
    error: 'required',
  })
  // The cheque fields keep their values while another method hides them.
  .transform((values) =>
    values.method === 'cheque' ? values : { ...values, chequeNo: null, dueDate: null },
  );

function PaymentForm({ partyType, party }: { partyType: PartyType; party: Party }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const queue = useMutationQueue();
  const id = useRecordId();
  const isOwedToFarmer = partyType === 'farmer' && getMoneySign(party.balance) < 0;
  const { control, submission } = useSchemaForm({
    schema,
    defaultValues: {
      kind: isOwedToFarmer ? 'payment_to_farmer' : 'payment',
      date: useToday(),
      method: 'cash',
    },
    onSubmit: ({ kind, ...values }) =>
      kind === 'payment'
        ? queue.submitMutation('recordPayment', { id, partyType, partyId: party.id, ...values })
        : queue.submitMutation('recordFarmerPayment', { id, farmerId: party.id, ...values }),
  });
  const { kind, method, ...draft } = useWatch({ control });
  const amount = paymentFieldsSchema.shape.amount.safeParse(draft.amount).data;

  return (
    <FormScreen submission={submission}>
      <HeaderTitle title={t(`ledger.addPayment.${partyType}`)} />
      <PartyHeading party={party} />
      {partyType === 'farmer' && (
        <ChoiceField
          control={control}
          name="kind"
          label={t('ledger.paymentKind')}
          hint={kind && t(`ledger.paymentKindHints.${kind}`)}
          choices={PAYMENT_KINDS.map((value) => ({ value, label: t(`ledger.kinds.${value}`) }))}
        />
      )}
      <NumberField
        control={control}
        name="amount"
        kind="money"
        label={t('fields.amount')}
        unit={formatter.currencySymbol}
        isRequired
      />
      {amount && !submission.isSaved ? (
        <BalancePreview
          balance={party.balance}
          balanceChange={kind === 'payment' ? negateMoney(amount) : amount}
        />
      ) : null}
      <DateField control={control} name="date" label={t('fields.date')} isRequired />
      <ChoiceField
        control={control}
        name="method"
        label={t('ledger.method')}
        choices={PAYMENT_METHODS.map((value) => ({ value, label: t(`ledger.methods.${value}`) }))}
      />
      {method === 'cheque' && (
        <>
          <TextField
            control={control}
            name="chequeNo"
            label={t('fields.chequeNo')}
            preset="code"
            isRequired
          />
          <DateField control={control} name="dueDate" label={t('fields.dueDate')} isRequired />
        </>
      )}
      <TextField control={control} name="note" label={t('fields.note')} preset="note" />
    </FormScreen>
  );
}

export function PaymentFormScreen({ route: { params } }: ScreenProps<'PaymentForm'>): ReactElement {
  return (
    <QueryView result={useParty(params)}>
      {(party) => <PaymentForm partyType={params.partyType} party={party} />}
    </QueryView>
  );
}
