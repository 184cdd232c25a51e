import { jobFieldsSchema } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/design-system';
import { useFormNavigation } from '@/components/forms';
import { JobAssignmentFields } from '@/components/jobs/job-assignment-fields';
import { JobSelector } from '@/components/jobs/job-selector';
import { BatchForm } from '@/components/records/batch-form';
import { useOpenJobKeys } from '@/hooks/use-jobs';
import { useMutationBatch } from '@/hooks/use-mutation-batch';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useSelection } from '@/hooks/use-selection';

/** Omits empty fields, so that each job keeps its own value for them. */
const schema = jobFieldsSchema
  .pick({ plannedDate: true, operatorIds: true, machineIds: true })
  .transform(({ plannedDate, operatorIds = [], machineIds = [] }) => ({
    ...(plannedDate ? { plannedDate } : {}),
    ...(operatorIds.length > 0 ? { operatorIds } : {}),
    ...(machineIds.length > 0 ? { machineIds } : {}),
  }))
  .refine((changes) => Object.keys(changes).length > 0, {
    error: 'required',
    path: ['operatorIds'],
  });

export function ReassignJobsScreen(): ReactElement {
  const { t } = useTranslation();
  const { progress, submitBatch } = useMutationBatch();
  const selection = useSelection();
  const selectedJobs = useOpenJobKeys().data?.filter(({ id }) => selection.ids.has(id)) ?? [];
  const count = selectedJobs.length;
  const { control, submission } = useSchemaForm({
    schema,
    defaultValues: { machineIds: [], operatorIds: [] },
    onSubmit: (changes) =>
      submitBatch(selectedJobs.map(({ id }) => ({ name: 'updateJob', input: { id, ...changes } }))),
  });
  useFormNavigation({ isDirty: count > 0, isSaved: submission.isSaved });
  return (
    <BatchForm
      submission={submission}
      progress={progress}
      submitLabel={t('jobs.reassign.submit', { count })}
      isSelectionValid={count > 0}
      selector={<JobSelector selection={selection} />}
    >
      <Notice tone="brand" text={t('jobs.reassign.hint')} />
      <JobAssignmentFields control={control} />
    </BatchForm>
  );
}
