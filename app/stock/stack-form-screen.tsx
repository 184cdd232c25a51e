import { stackFieldsSchema } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, RecordPickerField, TextField } from '@/components/forms';
import { FormRecordLoader, type RecordFormProps } from '@/components/records/form-record-loader';
import { RemoveRecordButton } from '@/components/records/remove-record-button';
import type { RouteParams, ScreenProps } from '@/hooks/use-app-navigation';
import { useSaveRecord } from '@/hooks/use-save-record';
import { useSchemaForm } from '@/hooks/use-schema-form';

function StackForm({
  id,
  record,
  params,
}: RecordFormProps<'stacks'> & { params: RouteParams['StackForm'] }): ReactElement {
  const { t } = useTranslation();
  const { warehouseId, productId } = record ?? params ?? {};
  const { control, submission } = useSchemaForm({
    schema: stackFieldsSchema,
    defaultValues: { name: record?.name ?? '', warehouseId, productId },
    onSubmit: useSaveRecord('Stack', id, record),
  });
  return (
    <FormScreen submission={submission}>
      <TextField control={control} name="name" label={t('fields.name')} isRequired />
      <RecordPickerField
        control={control}
        name="warehouseId"
        collection="warehouses"
        label={t('fields.warehouseId')}
        isRequired
      />
      <RecordPickerField
        control={control}
        name="productId"
        collection="products"
        label={t('fields.productId')}
        isRequired
      />
      {record && (record.qty === 0 || record.status === 'archived') && (
        <RemoveRecordButton collection="stacks" record={record} />
      )}
    </FormScreen>
  );
}

export function StackFormScreen({ route: { params } }: ScreenProps<'StackForm'>): ReactElement {
  return (
    <FormRecordLoader collection="stacks" params={params}>
      {(props) => <StackForm {...props} params={params} />}
    </FormRecordLoader>
  );
}
