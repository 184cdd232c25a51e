import { parcelFieldsSchema } from '@windrow/domain';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { RecordPickerField, TextField } from '@/components/forms';

export const parcelFormSchema = parcelFieldsSchema.pick({ name: true, farmerId: true });

export function ParcelFormFields({
  control,
}: {
  control: Control<z.infer<typeof parcelFormSchema>>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <RecordPickerField
        control={control}
        name="farmerId"
        collection="farmers"
        label={t('fields.farmerId')}
        isRequired
      />
      <TextField control={control} name="name" label={t('parcels.name')} isRequired />
    </>
  );
}
