import { customerFieldsSchema } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/design-system';
import { FormScreen, TextField } from '@/components/forms';
import { FormRecordLoader, type RecordFormProps } from '@/components/records/form-record-loader';
import { RemoveRecordButton } from '@/components/records/remove-record-button';
import { useMembership } from '@/contexts/session-context';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { usePermission } from '@/hooks/use-permission';
import { useSaveRecord } from '@/hooks/use-save-record';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { shouldWarnAboutTaxNumber } from '@/lib/tax-numbers';

function CustomerForm({ id, record }: RecordFormProps<'customers'>): ReactElement {
  const { t } = useTranslation();
  const canViewContacts = usePermission('view_contacts');
  const { control, submission } = useSchemaForm({
    schema: customerFieldsSchema,
    defaultValues: { name: record?.name ?? '', phone: record?.phone, taxNo: record?.taxNo },
    onSubmit: useSaveRecord('Customer', id, record),
  });
  const { group } = useMembership();
  const taxNo = useWatch({ control, name: 'taxNo' });
  return (
    <FormScreen submission={submission}>
      <TextField control={control} name="name" label={t('fields.name')} preset="name" isRequired />
      {canViewContacts && (
        <TextField control={control} name="phone" label={t('fields.phone')} preset="phone" />
      )}
      <TextField control={control} name="taxNo" label={t('fields.taxNo')} preset="code" />
      {shouldWarnAboutTaxNumber(taxNo ?? '', group) && (
        <Notice tone="warning" text={t('ledger.taxNoWarning')} />
      )}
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
