import { FlashList } from '@shopify/flash-list';
import { createFieldError, idSchema, type MutationRequest } from '@windrow/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import {
  Button,
  Column,
  MessageView,
  ScreenFooter,
  SegmentedTabs,
} from '@/components/design-system';
import { RecordPickerField, useFormNavigation } from '@/components/forms';
import { buildMapPolygon } from '@/components/map/parcel-shapes';
import { BatchSubmitButton } from '@/components/records/batch-form';
import { SPACING } from '@/constants/design-tokens';
import { MAP_COLORS, PARCEL_COLORS } from '@/constants/map-tokens';
import type { PickedImport } from '@/hooks/use-boundary-files';
import { useMutationBatch } from '@/hooks/use-mutation-batch';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useSelection } from '@/hooks/use-selection';
import type { ImportCandidate, ImportPlan, SkippedItem } from '@/services/files/boundary-import';

import { CandidateRow, SkippedRow } from './import-rows';
import { ShapePreview } from './shape-preview';

const TABS = ['candidates', 'skipped'] as const;
const schema = z.object({ farmerId: idSchema.nullable() });

export function ImportReview({
  plan,
  neighbours,
  onPickFiles,
}: PickedImport & { onPickFiles(): void }): ReactElement {
  const { t } = useTranslation();
  const { candidates } = plan;
  const [tab, setTab] = useState<keyof ImportPlan>(
    candidates.length > 0 ? 'candidates' : 'skipped',
  );
  const [farmerIdById, setFarmerIdById] = useState<Partial<Record<string, string>>>({});
  const selection = useSelection(candidates.map(({ id }) => id));
  const selectedIds = selection.ids;
  const { progress, submitBatch } = useMutationBatch();

  function buildRequest(
    { id, name, geometry, registryRef }: ImportCandidate,
    defaultId: string | null,
  ): MutationRequest {
    const farmerId = farmerIdById[id] ?? defaultId;
    if (!farmerId) {
      setTab('candidates');
      throw createFieldError('farmerId', 'required');
    }
    return {
      name: 'createParcel',
      input: { id, name, geometry, registryRef, farmerId, source: 'imported' },
    };
  }

  const { control, submission } = useSchemaForm({
    schema,
    defaultValues: { farmerId: null },
    onSubmit: ({ farmerId }) =>
      submitBatch(
        candidates
          .filter(({ id }) => selectedIds.has(id))
          .map((candidate) => buildRequest(candidate, farmerId)),
      ),
  });
  const defaultFarmerId = useWatch({ control, name: 'farmerId' }) ?? undefined;
  useFormNavigation({ isDirty: selectedIds.size > 0, isSaved: submission.isSaved });

  const preview = useMemo(
    () => (
      <ShapePreview
        isInteractive
        polygons={candidates.map(({ id, geometry }) =>
          buildMapPolygon(
            id,
            geometry,
            selectedIds.has(id) ? MAP_COLORS.draft : PARCEL_COLORS.none,
          ),
        )}
      />
    ),
    [candidates, selectedIds],
  );
  const header = (
    <Column gap="lg" style={styles.header}>
      {preview}
      <RecordPickerField
        control={control}
        name="farmerId"
        collection="farmers"
        label={t('parcels.import.farmerForAll')}
        hint={t('parcels.import.farmerHint')}
      />
    </Column>
  );

  function renderRow(item: ImportCandidate | SkippedItem): ReactElement {
    if ('errorCode' in item) return <SkippedRow item={item} />;
    return (
      <CandidateRow
        candidate={item}
        neighbours={neighbours}
        selection={selection}
        farmerId={farmerIdById[item.id] ?? defaultFarmerId}
        onFarmerChange={(farmerId) => setFarmerIdById({ ...farmerIdById, [item.id]: farmerId })}
      />
    );
  }

  return (
    <Column isFlexible>
      <SegmentedTabs<keyof ImportPlan>
        choices={TABS.map((value) => ({
          value,
          label: t(`parcels.import.tabs.${value}`, { itemCount: plan[value].length }),
        }))}
        value={tab}
        onChange={setTab}
      />
      <FlashList<ImportCandidate | SkippedItem>
        key={tab}
        data={plan[tab]}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <Column style={styles.item}>{renderRow(item)}</Column>}
        ListHeaderComponent={tab === 'candidates' && candidates.length > 0 ? header : null}
        ListEmptyComponent={
          <MessageView
            icon="documents-outline"
            tone="neutral"
            title={t(`parcels.import.empty.${tab}`)}
          />
        }
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={{ disabled: true }}
      />
      <ScreenFooter>
        {selectedIds.size > 0 ? (
          <BatchSubmitButton
            submission={submission}
            progress={progress}
            submitLabel={t('parcels.import.submit', { count: selectedIds.size })}
          />
        ) : (
          <Button size="large" label={t('parcels.import.pickAgain')} onPress={onPickFiles} />
        )}
      </ScreenFooter>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  header: { paddingBottom: SPACING.lg },
  item: { paddingBottom: SPACING.sm },
});
