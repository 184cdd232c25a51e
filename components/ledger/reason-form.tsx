import { noteSchema } from '@windrow/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen, TextField } from '@/components/forms';
import { useSchemaForm } from '@/hooks/use-schema-form';

const schema = z.object({ reason: noteSchema });

export interface ReasonFormProps {
  /** Identifies the record and explains the action. */
  header: ReactNode;
  /** The effect of the action. It is hidden once saved, when it would count the effect twice. */
  preview: ReactNode;
  defaultReason?: string;
  submitLabel: string;
  onSubmit(reason: string): Promise<unknown>;
}

/** Confirms an action whose only input is its reason. */
export function ReasonForm({
  header,
  preview,
  defaultReason = '',
  submitLabel,
  onSubmit,
}: ReasonFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, submission } = useSchemaForm({
    schema,
    defaultValues: { reason: defaultReason },
    onSubmit: ({ reason }) => onSubmit(reason),
  });
  return (
    <FormScreen submission={submission} submitLabel={submitLabel}>
      {header}
      {!submission.isSaved && preview}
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
