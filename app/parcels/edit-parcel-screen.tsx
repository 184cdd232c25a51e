import { parcelFieldsSchema, type Parcel } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/design-system';
import { FormScreen, RecordPickerField, TextField } from '@/components/forms';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useMutationQueue } from '@/hooks/use-mutations';
import { useRecord } from '@/hooks/use-records';
import { useSchemaForm } from '@/hooks/use-schema-form';

const schema = parcelFieldsSchema.pick({ name: true, farmerId: true });

function EditParcelForm({ parcel: { id, name, farmerId } }: { parcel: Parcel }): ReactElement {
  const { t } = useTranslation();
  const queue = useMutationQueue();
  const { control, submission } = useSchemaForm({
    schema,
    defaultValues: { name, farmerId },
    onSubmit: (_values, changes) => queue.submitMutation('updateParcel', { id, ...changes }),
  });
  return (
    <FormScreen submission={submission}>
      <RecordPickerField
        control={control}
        name="farmerId"
        collection="farmers"
        label={t('fields.farmerId')}
        isRequired
      />
      <TextField control={control} name="name" label={t('parcels.name')} isRequired />
    </FormScreen>
  );
}

export function EditParcelScreen({ route }: ScreenProps<'EditParcel'>): ReactElement {
  return (
    <QueryView result={useRecord('parcels', route.params.id)}>
      {(parcel) => <EditParcelForm parcel={parcel} />}
    </QueryView>
  );
}
