import type { Parcel } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, RecordRow, RowGroup } from '@/components/design-system';
import { RecordPickerField } from '@/components/forms';
import { SelectionRow } from '@/components/records/selection-list';
import { SPACING } from '@/constants/design-tokens';
import { useFormatter } from '@/contexts/session-context';
import type { Selection } from '@/hooks/use-selection';
import type { ImportCandidate, SkippedItem } from '@/services/files/boundary-import';

import { OverlapNotice } from './overlap-notice';

interface CandidateRowProps {
  candidate: ImportCandidate;
  neighbours: Parcel[];
  selection: Selection;
  farmerId: string | undefined;
  onFarmerChange(farmerId: string): void;
}

export function CandidateRow({
  candidate: { id, name, geometry, areaM2 },
  neighbours,
  selection,
  farmerId,
  onFarmerChange,
}: CandidateRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  // One form for all rows would copy thousands of values on each change.
  const { control } = useForm({ values: { farmerId: farmerId ?? null } });
  return (
    <RowGroup>
      <SelectionRow
        option={{ id, label: name, detail: formatter.formatArea(areaM2) }}
        selection={selection}
      />
      {selection.ids.has(id) && (
        <Column gap="md" style={styles.field}>
          <OverlapNotice polygon={geometry} neighbours={neighbours} />
          <RecordPickerField
            control={control}
            name="farmerId"
            collection="farmers"
            label={t('fields.farmerId')}
            isRequired
            onSelectionChange={([selectedId]) => onFarmerChange(selectedId)}
          />
        </Column>
      )}
    </RowGroup>
  );
}

export function SkippedRow({
  item: { name, fileName, errorCode, originalName },
}: {
  item: SkippedItem;
}): ReactElement {
  const { t } = useTranslation();
  const reasons = {
    ...t('errors.byField.geometry', { returnObjects: true }),
    ...t('parcels.import.reasons', { returnObjects: true }),
  };
  const reason = originalName ? `${reasons[errorCode]} ${originalName}` : reasons[errorCode];
  return (
    <RecordRow
      icon="alert-circle-outline"
      tone="warning"
      title={name ?? fileName}
      details={[reason, name && fileName]}
    />
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
