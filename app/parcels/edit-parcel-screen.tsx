import type { Parcel } from '@windrow/domain';
import type { ReactElement } from 'react';

import { QueryView } from '@/components/design-system';
import { FormScreen } from '@/components/forms';
import { ParcelFormFields, parcelFormSchema } from '@/components/parcels/parcel-form-fields';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useMutationQueue } from '@/hooks/use-mutations';
import { useRecord } from '@/hooks/use-records';
import { useSchemaForm } from '@/hooks/use-schema-form';

function EditParcelForm({ parcel: { id, name, farmerId } }: { parcel: Parcel }): ReactElement {
  const queue = useMutationQueue();
  const { control, submission } = useSchemaForm({
    schema: parcelFormSchema,
    defaultValues: { name, farmerId },
    onSubmit: (_values, changes) => queue.submitMutation('updateParcel', { id, ...changes }),
  });
  return (
    <FormScreen submission={submission}>
      <ParcelFormFields control={control} />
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
