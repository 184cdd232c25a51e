import type { ReactElement } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, MemberPickerField, RecordPickerField } from '@/components/forms';

/** The `plannedDate`, `operatorIds` and `machineIds` fields of a form. */
export function JobAssignmentFields<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <DateField
        control={control}
        name={'plannedDate' as Path<Values>}
        label={t('fields.plannedDate')}
      />
      <MemberPickerField
        control={control}
        name={'operatorIds' as Path<Values>}
        label={t('jobs.operators')}
        isMultiple
      />
      <RecordPickerField
        control={control}
        name={'machineIds' as Path<Values>}
        collection="machines"
        label={t('machines.title')}
        isMultiple
      />
    </>
  );
}
