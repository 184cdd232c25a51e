import { MACHINE_TYPES, machineFieldsSchema } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField, FormScreen, TextField } from '@/components/forms';
import { MACHINE_ICONS } from '@/components/jobs/machine-icons';
import { FormRecordLoader, type RecordFormProps } from '@/components/records/form-record-loader';
import { RemoveRecordButton } from '@/components/records/remove-record-button';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useSaveRecord } from '@/hooks/use-save-record';
import { useSchemaForm } from '@/hooks/use-schema-form';

function MachineForm({ id, record }: RecordFormProps<'machines'>): ReactElement {
  const { t } = useTranslation();
  const { control, submission } = useSchemaForm({
    schema: machineFieldsSchema,
    defaultValues: {
      name: record?.name ?? '',
      type: record?.type ?? 'baler',
      plate: record?.plate,
    },
    onSubmit: useSaveRecord('Machine', id, record),
  });
  return (
    <FormScreen submission={submission}>
      <TextField control={control} name="name" label={t('fields.name')} isRequired />
      <ChoiceField
        control={control}
        name="type"
        label={t('machines.type')}
        choices={MACHINE_TYPES.map((value) => ({
          value,
          label: t(`machines.types.${value}`),
          icon: MACHINE_ICONS[value],
        }))}
      />
      <TextField control={control} name="plate" label={t('fields.plate')} preset="code" />
      {record && <RemoveRecordButton collection="machines" record={record} />}
    </FormScreen>
  );
}

export function MachineFormScreen({ route }: ScreenProps<'MachineForm'>): ReactElement {
  return (
    <FormRecordLoader collection="machines" params={route.params}>
      {(props) => <MachineForm {...props} />}
    </FormRecordLoader>
  );
}
