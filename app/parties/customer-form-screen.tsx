import { customerFieldsSchema } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, TextField } from '@/components/forms';
import { FormRecordLoader, type RecordFormProps } from '@/components/records/form-record-loader';
import { RemoveRecordButton } from '@/components/records/remove-record-button';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { usePermission } from '@/hooks/use-permission';
import { useSaveRecord } from '@/hooks/use-save-record';
import { useSchemaForm } from '@/hooks/use-schema-form';

function CustomerForm({ id, record }: RecordFormProps<'customers'>): ReactElement {
  const { t } = useTranslation();
  const canViewContacts = usePermission('view_contacts');
  const { control, submission } = useSchemaForm({
    schema: customerFieldsSchema,
    defaultValues: { name: record?.name ?? '', phone: record?.phone, taxNo: record?.taxNo },
    onSubmit: useSaveRecord('Customer', id, record),
  });
  return (
    <FormScreen submission={submission}>
      <TextField control={control} name="name" label={t('fields.name')} preset="name" isRequired />
      {canViewContacts && (
        <TextField control={control} name="phone" label={t('fields.phone')} preset="phone" />
      )}
      <TextField control={control} name="taxNo" label={t('fields.taxNo')} preset="code" />
      {record && <RemoveRecordButton collection="customers" record={record} />}
    </FormScreen>
  );
}

export function CustomerFormScreen({ route }: ScreenProps<'CustomerForm'>): ReactElement {
  return (
    <FormRecordLoader collection="customers" params={route.params}>
      {(props) => <CustomerForm {...props} />}
    </FormRecordLoader>
  );
}
