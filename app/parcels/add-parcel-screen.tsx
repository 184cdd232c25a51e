import { measurePolygonArea, parcelFieldsSchema, type Polygon } from '@windrow/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ComputedValue, QueryView, ScrollScreen } from '@/components/design-system';
import { RecordPickerField, SubmitButton, TextField, useFormNavigation } from '@/components/forms';
import { buildMapPolygon } from '@/components/map/parcel-shapes';
import { BoundaryEditor } from '@/components/parcels/boundary-editor';
import { OverlapNotice } from '@/components/parcels/overlap-notice';
import { ShapePreview } from '@/components/parcels/shape-preview';
import { MAP_COLORS } from '@/constants/map-tokens';
import { useFormatter } from '@/contexts/session-context';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useMutationQueue } from '@/hooks/use-mutations';
import { useMapParcels } from '@/hooks/use-parcels';
import { useRecordId } from '@/hooks/use-record-id';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useShapeDraft, useStoredShapeDraft } from '@/hooks/use-shape-draft';
import type { StoredShapeDraft } from '@/services/database/queries/shape-draft-queries';

/** Two steps: the boundary, then the farmer and name. */
function AddParcelForm({
  navigation,
  route: { params },
  storedDraft,
}: ScreenProps<'ParcelForm'> & { storedDraft: StoredShapeDraft | null }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const queue = useMutationQueue();
  const neighbours = useMapParcels();
  const id = useRecordId(params?.newId);
  const draft = useShapeDraft(storedDraft);
  const [boundary, setBoundary] = useState<Polygon | null>(null);
  const { control, setValue, submission } = useSchemaForm({
    schema: parcelFieldsSchema,
    defaultValues: { name: '', farmerId: params?.farmerId, source: 'drawn' },
    async onSubmit(values) {
      await queue.submitMutation('createParcel', { id, ...values });
      await draft.deleteStoredDraft();
    },
  });
  useFormNavigation(
    submission,
    params?.newId ? undefined : () => navigation.replace('ParcelDetail', { id }),
  );

  function acceptBoundary(polygon: Polygon): void {
    setValue('geometry', polygon);
    setBoundary(polygon);
  }

  if (!boundary) {
    return (
      <QueryView result={neighbours}>
        {(parcels) => (
          <BoundaryEditor
            neighbours={parcels}
            mode="draw"
            draft={draft}
            onComplete={acceptBoundary}
          />
        )}
      </QueryView>
    );
  }
  return (
    <ScrollScreen footer={<SubmitButton submission={submission} />}>
      <ShapePreview polygons={[buildMapPolygon(id, boundary, MAP_COLORS.draft)]} />
      <ComputedValue
        label={t('parcels.area')}
        value={formatter.formatArea(measurePolygonArea(boundary))}
      />
      {neighbours.data && <OverlapNotice polygon={boundary} neighbours={neighbours.data} />}
      <RecordPickerField
        control={control}
        name="farmerId"
        collection="farmers"
        label={t('fields.farmerId')}
        isRequired
      />
      <TextField control={control} name="name" label={t('parcels.name')} isRequired />
      <Button
        kind="outline"
        icon="vector-polygon"
        label={t('parcels.editShape')}
        onPress={() => setBoundary(null)}
      />
    </ScrollScreen>
  );
}

export function AddParcelScreen(props: ScreenProps<'ParcelForm'>): ReactElement {
  return (
    <QueryView result={useStoredShapeDraft()}>
      {({ draft }) => <AddParcelForm {...props} storedDraft={draft} />}
    </QueryView>
  );
}
