import type { Parcel, Polygon } from '@windrow/domain';
import { useMemo, useState, type ReactElement } from 'react';

import { QueryView } from '@/components/design-system';
import { useFormNavigation } from '@/components/forms';
import { BoundaryEditor } from '@/components/parcels/boundary-editor';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useMutationAction } from '@/hooks/use-mutations';
import { useActiveParcels } from '@/hooks/use-parcels';
import { useRecord } from '@/hooks/use-records';
import { useShapeDraft, useStoredShapeDraft } from '@/hooks/use-shape-draft';
import type { StoredShapeDraft } from '@/services/database/queries/shape-draft-queries';

function ShapeForm({
  parcel,
  storedDraft,
}: {
  parcel: Parcel;
  storedDraft: StoredShapeDraft | null;
}): ReactElement {
  const runMutation = useMutationAction();
  const parcels = useActiveParcels();
  const neighbours = useMemo(
    () => parcels.data?.filter(({ id }) => id !== parcel.id) ?? [],
    [parcels.data, parcel.id],
  );
  const draft = useShapeDraft(storedDraft, parcel);
  const [isSaved, setIsSaved] = useState(false);
  // Leaving keeps the draft, so it needs no warning.
  useFormNavigation({ isDirty: false, isSaved });

  async function saveShape(geometry: Polygon): Promise<void> {
    if (!(await runMutation('updateParcel', { id: parcel.id, geometry }))) return;
    await draft.deleteStoredDraft();
    setIsSaved(true);
  }

  return (
    <QueryView result={parcels}>
      {() => (
        <BoundaryEditor mode="edit" neighbours={neighbours} draft={draft} onComplete={saveShape} />
      )}
    </QueryView>
  );
}

export function EditShapeScreen({ route: { params } }: ScreenProps<'EditShape'>): ReactElement {
  const parcelResult = useRecord('parcels', params.id);
  return (
    <QueryView result={useStoredShapeDraft(params.id)}>
      {({ draft }) => (
        <QueryView result={parcelResult}>
          {(parcel) => <ShapeForm parcel={parcel} storedDraft={draft} />}
        </QueryView>
      )}
    </QueryView>
  );
}
