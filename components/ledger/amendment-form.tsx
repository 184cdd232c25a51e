import { noteSchema, type Money } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Notice } from '@/components/design-system';
import { FormScreen, TextField } from '@/components/forms';
import { useSchemaForm } from '@/hooks/use-schema-form';
import type { Party } from '@/services/database/queries/ledger-queries';

import { BalancePreview } from './balance-views';
import { PartyHeading } from './party-heading';

const schema = z.object({ reason: noteSchema });

interface AmendmentFormProps {
  party: Party;
  explanation: string;
  balanceChange: Money;
  defaultReason?: string;
  submitLabel: string;
  onSubmit(reason: string): Promise<unknown>;
}

/** Confirms a posting whose amount is already known, and asks for its reason. */
export function AmendmentForm({
  party,
  explanation,
  balanceChange,
  defaultReason = '',
  submitLabel,
  onSubmit,
}: AmendmentFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, submission } = useSchemaForm({
    schema,
    defaultValues: { reason: defaultReason },
    onSubmit: ({ reason }) => onSubmit(reason),
  });
  return (
    <FormScreen submission={submission} submitLabel={submitLabel}>
      <PartyHeading party={party} />
      <Notice tone="info" text={explanation} />
      {!submission.isSaved && (
        <BalancePreview balance={party.balance} balanceChange={balanceChange} />
      )}
      <TextField
        control={control}
        name="reason"
        label={t('fields.reason')}
        preset="note"
        isRequired
      />
    </FormScreen>
  );
}
