import { jobFieldsSchema, type Season } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/design-system';
import { FormScreen, RecordPickerField } from '@/components/forms';
import { JobAssignmentFields } from '@/components/jobs/job-assignment-fields';
import { FormRecordLoader, type RecordFormProps } from '@/components/records/form-record-loader';
import { SeasonPickerField } from '@/components/seasons/season-picker-field';
import { useAppNavigation, type ScreenProps } from '@/hooks/use-app-navigation';
import { useAllRecords } from '@/hooks/use-records';
import { useSaveRecord } from '@/hooks/use-save-record';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { getDefaultSeasonId } from '@/lib/seasons';

function JobForm({
  id,
  record,
  parcelId,
  seasons,
}: RecordFormProps<'jobs'> & { parcelId?: string; seasons: Season[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { control, submission } = useSchemaForm({
    schema: jobFieldsSchema,
    defaultValues: {
      parcelId: record?.parcelId ?? parcelId,
      seasonId: record?.seasonId ?? getDefaultSeasonId(seasons),
      machineIds: record?.machineIds ?? [],
      operatorIds: record?.operatorIds ?? [],
      plannedDate: record?.plannedDate,
    },
    onSubmit: useSaveRecord('Job', id, record),
  });
  return (
    <FormScreen
      submission={submission}
      onSaved={record ? undefined : () => navigation.replace('JobDetail', { id })}
    >
      <RecordPickerField
        control={control}
        name="parcelId"
        collection="parcels"
        label={t('fields.parcelId')}
        isRequired
      />
      <SeasonPickerField control={control} name="seasonId" />
      <JobAssignmentFields control={control} />
    </FormScreen>
  );
}

export function JobFormScreen({ route: { params } }: ScreenProps<'JobForm'>): ReactElement {
  return (
    <QueryView result={useAllRecords('seasons')}>
      {(seasons) => (
        <FormRecordLoader collection="jobs" params={params}>
          {(props) => <JobForm {...props} parcelId={params?.parcelId} seasons={seasons} />}
        </FormRecordLoader>
      )}
    </QueryView>
  );
}
