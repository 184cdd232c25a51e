import type { Parcel, Polygon } from '@windrow/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, QueryView, ScrollScreen, SegmentedTabs } from '@/components/design-system';
import { SubmitButton, useFormNavigation } from '@/components/forms';
import { BoundaryEditor } from '@/components/parcels/boundary-editor';
import { BoundarySummary } from '@/components/parcels/boundary-summary';
import { ParcelFormFields, parcelFormSchema } from '@/components/parcels/parcel-form-fields';
import { RegistryTab } from '@/components/parcels/registry-tab';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useMutationQueue } from '@/hooks/use-mutations';
import { useActiveParcels } from '@/hooks/use-parcels';
import { useRecordId } from '@/hooks/use-record-id';
import { useRegistryForm } from '@/hooks/use-registry-form';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useSetting } from '@/hooks/use-settings';
import { DRAWN_ORIGIN, useShapeDraft, useStoredShapeDraft } from '@/hooks/use-shape-draft';
import { getRegistryParcelName } from '@/lib/registry-refs';
import { getOpenRings } from '@/lib/shape-editing';
import type {
  ShapeOrigin,
  StoredShapeDraft,
} from '@/services/database/queries/shape-draft-queries';
import { ADD_PARCEL_TABS } from '@/stores/settings-store';

type Boundary = ShapeOrigin & { geometry: Polygon };

type AddParcelFormProps = ScreenProps<'ParcelForm'> & {
  storedDraft: StoredShapeDraft | null;
};

/** Two steps: the boundary from either tab, then the farmer and name. */
function AddParcelForm({
  navigation,
  route: { params },
  storedDraft,
}: AddParcelFormProps): ReactElement {
  const { t } = useTranslation();
  const queue = useMutationQueue();
  const parcelsResult = useActiveParcels();
  const id = useRecordId(params?.newId);
  const [tab, setTab] = useSetting('addParcelTab');
  const draft = useShapeDraft(storedDraft);
  const [hasLookupFailed, setHasLookupFailed] = useState(false);
  const [boundary, setBoundary] = useState<Boundary | null>(null);
  const [defaultName, setDefaultName] = useState('');
  const { control, getValues, setValue, submission } = useSchemaForm({
    schema: parcelFormSchema,
    defaultValues: { name: '', farmerId: params?.farmerId },
    async onSubmit(values) {
      if (!boundary) throw new Error('boundary is null on submit');
      await queue.submitMutation('createParcel', { id, ...boundary, ...values });
      // A boundary that is saved from the Registry tab is unrelated to the draft.
      if (tab === 'draw') await draft.deleteStoredDraft();
    },
  });
  const registryForm = useRegistryForm({
    onFound(registryRef, geometry) {
      // This reference supersedes that of a failed lookup, unless its boundary is being drawn.
      if (!draft.isDirty) draft.setOrigin(DRAWN_ORIGIN);
      acceptBoundary({ source: 'registry', registryRef, geometry });
    },
    onNotFound(registryRef) {
      // The draft holds the boundary of another reference.
      if (draft.origin.source === 'registry') draft.resetShape();
      draft.setOrigin({ source: 'drawn', registryRef });
      setHasLookupFailed(true);
      openTab('draw');
    },
  });
  useFormNavigation(
    submission,
    params?.newId ? undefined : () => navigation.replace('ParcelDetail', { id }),
  );

  function openTab(nextTab: typeof tab): void {
    setBoundary(null);
    setTab(nextTab);
  }

  function acceptBoundary(nextBoundary: Boundary): void {
    const name = nextBoundary.registryRef ? getRegistryParcelName(nextBoundary.registryRef) : '';
    if (getValues('name') === defaultName) setValue('name', name);
    setDefaultName(name);
    setHasLookupFailed(false);
    setBoundary(nextBoundary);
  }

  function editBoundary({ geometry, ...origin }: Boundary): void {
    if (tab === 'registry') {
      draft.dispatchAction({ type: 'replaceRings', rings: getOpenRings(geometry) });
      draft.setOrigin(origin);
    }
    openTab('draw');
  }

  function removeRegistryRef({ geometry }: Boundary): void {
    draft.setOrigin(DRAWN_ORIGIN);
    acceptBoundary({ ...DRAWN_ORIGIN, geometry });
  }

  function renderStep(neighbours: Parcel[]): ReactElement {
    if (boundary) {
      return (
        <ScrollScreen footer={<SubmitButton submission={submission} />}>
          <BoundarySummary
            boundary={boundary}
            neighbours={neighbours.filter((parcel) => parcel.id !== id)}
            onRemoveRegistryRef={tab === 'draw' ? () => removeRegistryRef(boundary) : undefined}
          />
          <ParcelFormFields control={control} />
          <Button
            kind="outline"
            icon="vector-polygon"
            label={t('parcels.editShape')}
            onPress={() => editBoundary(boundary)}
          />
          <Button
            kind="text"
            label={t('parcels.registry.searchAgain')}
            onPress={tab === 'registry' ? () => openTab('registry') : undefined}
          />
        </ScrollScreen>
      );
    }
    if (tab === 'registry') return <RegistryTab form={registryForm} />;
    return (
      <BoundaryEditor
        neighbours={neighbours}
        mode="draw"
        draft={draft}
        warningText={hasLookupFailed ? t('parcels.registry.notFound') : undefined}
        onComplete={(geometry) => acceptBoundary({ ...draft.origin, geometry })}
      />
    );
  }

  return (
    <Column isFlexible>
      <SegmentedTabs<typeof tab>
        choices={ADD_PARCEL_TABS.map((value) => ({ value, label: t(`parcels.tabs.${value}`) }))}
        value={tab}
        onChange={openTab}
      />
      <QueryView result={parcelsResult}>{renderStep}</QueryView>
    </Column>
  );
}

export function AddParcelScreen(props: ScreenProps<'ParcelForm'>): ReactElement {
  return (
    <QueryView result={useStoredShapeDraft()}>
      {({ draft }) => <AddParcelForm {...props} storedDraft={draft} />}
    </QueryView>
  );
}
