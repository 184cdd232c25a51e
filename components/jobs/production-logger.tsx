import { productionLogFieldsSchema, sumQuantities, type Member } from '@windrow/domain';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Row } from '@/components/design-system';
import { ChoiceField, NumberField, useDiscardWarning } from '@/components/forms';
import { useToast } from '@/contexts/feedback-context';
import { useServices } from '@/contexts/services-context';
import { useFormatter, useMembership } from '@/contexts/session-context';
import { useMutationQueue } from '@/hooks/use-mutations';
import { useSchemaForm } from '@/hooks/use-schema-form';
import type { JobDetail } from '@/services/database/queries/job-queries';

const QUICK_INCREMENTS = [5, 10, 50];

function getDefaultMachineId({ machineIds }: JobDetail, { machineId }: Member): string | null {
  if (machineIds.length === 1) return machineIds[0];
  return machineIds.length === 0 || machineIds.some((id) => id === machineId) ? machineId : null;
}

/** Controls for logging production, sized for gloves. */
export function ProductionLogger({
  job,
  onQtyChange,
}: {
  job: JobDetail;
  onQtyChange(qty: number): void;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { generateId } = useServices();
  const { member } = useMembership();
  const queue = useMutationQueue();
  const showToast = useToast();
  const { unit } = job.product;
  const defaultMachineId = getDefaultMachineId(job, member);
  const { control, reset, setValue, submission } = useSchemaForm({
    schema: productionLogFieldsSchema,
    defaultValues: { machineId: defaultMachineId },
    async onSubmit(values) {
      await queue.submitMutation('logProduction', {
        ...values,
        id: generateId(),
        jobId: job.id,
        unit,
        // `job.machineIds` can change after the form has taken its value.
        machineId: job.machineIds.find((id) => id === values.machineId) ?? defaultMachineId,
      });
      showToast(t('jobs.logged', { qty: formatter.formatQuantity(values.qty, unit) }));
      reset({ machineId: values.machineId });
    },
  });
  const qty = useWatch({ control }).qty || 0;
  useDiscardWarning(qty > 0);
  useEffect(() => onQtyChange(qty), [onQtyChange, qty]);

  return (
    <>
      <NumberField
        control={control}
        name="qty"
        kind="quantity"
        hasStepper
        label={t(`jobs.qtyToLog.${unit}`)}
      />
      <Row>
        {QUICK_INCREMENTS.map((increment) => (
          <Button
            key={increment}
            isFlexible
            kind="tinted"
            size="extraLarge"
            label={`+${increment}`}
            onPress={() =>
              setValue('qty', sumQuantities([qty, increment]), { shouldValidate: true })
            }
          />
        ))}
      </Row>
      {job.machines.length > 1 && (
        <ChoiceField
          control={control}
          name="machineId"
          label={t('fields.machineId')}
          choices={job.machines.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <Notice tone="danger" text={submission.errorText} />
      <Button
        size="extraLarge"
        label={
          qty > 0 ? t('jobs.logQty', { qty: formatter.formatQuantity(qty, unit) }) : t('jobs.log')
        }
        onPress={submission.submitForm}
      />
    </>
  );
}
