import { PRODUCT_UNITS, productFieldsSchema } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField, FormScreen, TextField } from '@/components/forms';
import { FormRecordLoader, type RecordFormProps } from '@/components/records/form-record-loader';
import { RemoveRecordButton } from '@/components/records/remove-record-button';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useSaveRecord } from '@/hooks/use-save-record';
import { useSchemaForm } from '@/hooks/use-schema-form';

function ProductForm({ id, record }: RecordFormProps<'products'>): ReactElement {
  const { t } = useTranslation();
  const { control, submission } = useSchemaForm({
    schema: productFieldsSchema,
    defaultValues: { name: record?.name ?? '', unit: record?.unit ?? 'bale' },
    onSubmit: useSaveRecord('Product', id, record),
  });
  return (
    <FormScreen submission={submission}>
      <TextField control={control} name="name" label={t('fields.name')} isRequired />
      <ChoiceField
        control={control}
        name="unit"
        label={t('seasons.unit')}
        choices={PRODUCT_UNITS.map((value) => ({ value, label: t(`seasons.countedIn.${value}`) }))}
      />
      {record && <RemoveRecordButton collection="products" record={record} />}
    </FormScreen>
  );
}

export function ProductFormScreen({ route }: ScreenProps<'ProductForm'>): ReactElement {
  return (
    <FormRecordLoader collection="products" params={route.params}>
      {(props) => <ProductForm {...props} />}
    </FormRecordLoader>
  );
}
