import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RecordPickerField, type FieldProps } from '@/components/forms';
import { usePermission } from '@/hooks/use-permission';
import { useAllRecords } from '@/hooks/use-records';

/** The required season of a job or an agreement. */
export function SeasonPickerField<Values extends FieldValues, Output>(
  props: Pick<FieldProps<Values, Output>, 'control' | 'name'>,
): ReactElement {
  const { t } = useTranslation();
  const canAddSeason = usePermission('manage_seasons');
  const hasNoOption = useAllRecords('seasons').data?.every(({ status }) => status === 'archived');
  return (
    <RecordPickerField
      {...props}
      collection="seasons"
      label={t('fields.seasonId')}
      hint={hasNoOption && !canAddSeason ? t('seasons.emptyReadOnly') : undefined}
      isRequired
    />
  );
}
