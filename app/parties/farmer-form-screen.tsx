import { farmerFieldsSchema } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, TextField } from '@/components/forms';
import { FormRecordLoader, type RecordFormProps } from '@/components/records/form-record-loader';
import { RemoveRecordButton } from '@/components/records/remove-record-button';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { usePermission } from '@/hooks/use-permission';
import { useSaveRecord } from '@/hooks/use-save-record';
import { useSchemaForm } from '@/hooks/use-schema-form';

function FarmerForm({ id, record }: RecordFormProps<'farmers'>): ReactElement {
  const { t } = useTranslation();
  const canViewContacts = usePermission('view_contacts');
  const { control, submission } = useSchemaForm({
    schema: farmerFieldsSchema,
    defaultValues: { name: record?.name ?? '', phone: record?.phone, notes: record?.notes },
    onSubmit: useSaveRecord('Farmer', id, record),
  });
  return (
    <FormScreen submission={submission}>
      <TextField control={control} name="name" label={t('fields.name')} preset="name" isRequired />
      {canViewContacts && (
        <>
          <TextField control={control} name="phone" label={t('fields.phone')} preset="phone" />
          <TextField control={control} name="notes" label={t('fields.notes')} preset="note" />
        </>
      )}
      {record && <RemoveRecordButton collection="farmers" record={record} />}
    </FormScreen>
  );
}

export function FarmerFormScreen({ route }: ScreenProps<'FarmerForm'>): ReactElement {
  return (
    <FormRecordLoader collection="farmers" params={route.params}>
      {(props) => <FarmerForm {...props} />}
    </FormRecordLoader>
  );
}
