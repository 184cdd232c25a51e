import {
  DomainError,
  LIMITS,
  parcelFieldsSchema,
  previewMerge,
  type Parcel,
} from '@windrow/domain';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ComputedValue, Notice, QueryView } from '@/components/design-system';
import { TextField, useFormNavigation } from '@/components/forms';
import { buildMapPolygon } from '@/components/map/parcel-shapes';
import { MergeSummary } from '@/components/parcels/merge-summary';
import { ParcelSelector } from '@/components/parcels/parcel-selector';
import { ShapePreview } from '@/components/parcels/shape-preview';
import { BatchForm } from '@/components/records/batch-form';
import { MAP_COLORS } from '@/constants/map-tokens';
import { useFormatter } from '@/contexts/session-context';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useErrorText } from '@/hooks/use-error-text';
import { useMutationQueue } from '@/hooks/use-mutations';
import { useActiveParcels } from '@/hooks/use-parcels';
import { useRecordId } from '@/hooks/use-record-id';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useSelection } from '@/hooks/use-selection';

const schema = parcelFieldsSchema.pick({ name: true });

function MergeForm({
  navigation,
  route,
  parcels,
}: ScreenProps<'MergeParcels'> & { parcels: Parcel[] }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const queue = useMutationQueue();
  const { getErrorText } = useErrorText();
  const { farmerId, parcelId } = route.params;
  const mergedId = useRecordId();
  const selection = useSelection(parcelId ? [parcelId] : []);
  const sources = useMemo(
    () => parcels.filter(({ id }) => selection.ids.has(id)),
    [parcels, selection.ids],
  );
  const result = useMemo(
    () =>
      sources.length >= 2 && sources.length <= LIMITS.parcelsPerMerge
        ? previewMerge(sources)
        : null,
    [sources],
  );
  const preview = result instanceof DomainError ? null : result;
  const { control, submission } = useSchemaForm({
    schema,
    defaultValues: { name: parcels.find(({ id }) => id === parcelId)?.name ?? '' },
    onSubmit: ({ name }) =>
      queue.submitMutation('mergeParcels', {
        id: mergedId,
        name,
        parcelIds: sources.map(({ id }) => id),
      }),
  });
  useFormNavigation(submission, () => navigation.replace('ParcelDetail', { id: mergedId }));

  return (
    <BatchForm
      submission={submission}
      submitLabel={t('parcels.merge.title')}
      isSelectionValid={preview !== null}
      selector={<ParcelSelector parcels={parcels} farmerId={farmerId} selection={selection} />}
      summary={
        preview ? (
          <ComputedValue
            label={t('parcels.merge.areaAfter')}
            value={formatter.formatArea(preview.areaM2)}
          />
        ) : (
          <Notice
            tone={result ? 'danger' : 'brand'}
            text={
              result
                ? getErrorText(result)
                : t('parcels.merge.hint', { maxCount: LIMITS.parcelsPerMerge })
            }
          />
        )
      }
    >
      {preview && (
        <ShapePreview polygons={[buildMapPolygon(mergedId, preview.geometry, MAP_COLORS.draft)]} />
      )}
      <TextField control={control} name="name" label={t('parcels.name')} isRequired />
      {preview && <MergeSummary farmerId={sources[0].farmerId} preview={preview} />}
      <Notice tone="brand" text={t('parcels.merge.consequences')} />
    </BatchForm>
  );
}

export function MergeParcelsScreen(props: ScreenProps<'MergeParcels'>): ReactElement {
  return (
    <QueryView result={useActiveParcels()}>
      {(parcels) => <MergeForm {...props} parcels={parcels} />}
    </QueryView>
  );
}
