import { jobFieldsSchema, type Parcel, type Season } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ComputedValue, Notice, QueryView } from '@/components/design-system';
import { useFormNavigation } from '@/components/forms';
import { JobAssignmentFields } from '@/components/jobs/job-assignment-fields';
import { ParcelSelector } from '@/components/parcels/parcel-selector';
import { BatchForm } from '@/components/records/batch-form';
import { SeasonPickerField } from '@/components/seasons/season-picker-field';
import { useServices } from '@/contexts/services-context';
import { useFormatter } from '@/contexts/session-context';
import { useOpenJobKeys } from '@/hooks/use-jobs';
import { useMutationBatch } from '@/hooks/use-mutation-batch';
import { useActiveParcels } from '@/hooks/use-parcels';
import { useAllRecords } from '@/hooks/use-records';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useSelection } from '@/hooks/use-selection';
import { getDefaultSeasonId } from '@/lib/seasons';

const schema = jobFieldsSchema.omit({ parcelId: true });

function PlanJobsForm({
  parcels,
  seasons,
}: {
  parcels: Parcel[];
  seasons: Season[];
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { generateId } = useServices();
  const { progress, submitBatch } = useMutationBatch();
  const { data: openJobs = [] } = useOpenJobKeys();
  const selection = useSelection();
  const selectedParcels = parcels.filter(({ id }) => selection.ids.has(id));
  const count = selectedParcels.length;
  const { control, submission } = useSchemaForm({
    schema,
    defaultValues: { seasonId: getDefaultSeasonId(seasons), machineIds: [], operatorIds: [] },
    onSubmit: (values) =>
      submitBatch(
        selectedParcels.map((parcel) => ({
          name: 'createJob',
          input: { ...values, id: generateId(), parcelId: parcel.id },
        })),
      ),
  });
  useFormNavigation({ isDirty: count > 0, isSaved: submission.isSaved });

  const seasonId = useWatch({ control, name: 'seasonId' });
  const plannedParcelIds = new Set(
    openJobs.filter((job) => job.seasonId === seasonId).map(({ parcelId }) => parcelId),
  );
  const plannedCount = selectedParcels.filter(({ id }) => plannedParcelIds.has(id)).length;
  const totalAreaM2 = selectedParcels.reduce((total, { areaM2 }) => total + areaM2, 0);
  const summary = (
    <ComputedValue
      label={t('parcels.count', { count })}
      value={formatter.formatArea(totalAreaM2)}
    />
  );
  return (
    <BatchForm
      submission={submission}
      progress={progress}
      submitLabel={t('jobs.plan.submit', { count })}
      isSelectionValid={count > 0}
      selector={<ParcelSelector parcels={parcels} selection={selection} />}
      summary={summary}
    >
      {summary}
      <SeasonPickerField control={control} name="seasonId" />
      {plannedCount > 0 && !submission.isSaved && (
        <Notice tone="warning" text={t('jobs.plan.alreadyPlanned', { count: plannedCount })} />
      )}
      <JobAssignmentFields control={control} />
    </BatchForm>
  );
}

export function PlanJobsScreen(): ReactElement {
  const parcelsResult = useActiveParcels();
  return (
    <QueryView result={useAllRecords('seasons')}>
      {(seasons) => (
        <QueryView result={parcelsResult}>
          {(parcels) => <PlanJobsForm parcels={parcels} seasons={seasons} />}
        </QueryView>
      )}
    </QueryView>
  );
}
