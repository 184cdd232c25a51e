import { measurePolygonArea, type Polygon } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  ComputedValue,
  RoundButton,
  Row,
  ScreenFooter,
  Typography,
} from '@/components/design-system';
import { TYPOGRAPHY } from '@/constants/design-tokens';
import { useServices } from '@/contexts/services-context';
import { useFormatter } from '@/contexts/session-context';
import type { ShapeDraft } from '@/hooks/use-shape-draft';

interface BoundaryEditorPanelProps {
  draft: ShapeDraft;
  /** Undefined while `draft` is not a valid polygon. */
  polygon: Polygon | undefined;
  submitLabel: string;
  onComplete(polygon: Polygon): void;
  onPlaceAtCrosshair(): void;
}

function getHintKey({
  selection,
  isRestored,
  rings,
}: ShapeDraft): 'parcels.drawHint' | `parcels.editor.${'moveHint' | 'restored' | 'selectHint'}` {
  if (selection) return 'parcels.editor.moveHint';
  if (isRestored) return 'parcels.editor.restored';
  return rings[0].length < 3 ? 'parcels.drawHint' : 'parcels.editor.selectHint';
}

/** Its height is the same in every state, because a resized map shifts between two taps. */
export function BoundaryEditorPanel({
  draft,
  polygon,
  submitLabel,
  onComplete,
  onPlaceAtCrosshair,
}: BoundaryEditorPanelProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { MapComponent } = useServices();
  const { selection, dispatchAction } = draft;
  return (
    <ScreenFooter>
      <ComputedValue
        label={t('parcels.area')}
        value={polygon ? formatter.formatArea(measurePolygonArea(polygon)) : '–'}
      />
      <Typography style={styles.hint} variant="small" tone="muted" aria-live="polite">
        {t(getHintKey(draft))}
      </Typography>
      {selection ? (
        <Row>
          <Button
            isFlexible
            size="small"
            label={t('parcels.editor.move')}
            onPress={onPlaceAtCrosshair}
          />
          <Button
            isFlexible
            size="small"
            kind="outline"
            label={t('parcels.editor.insert')}
            onPress={() => dispatchAction({ type: 'insertAfterSelection' })}
          />
          <RoundButton
            kind="filled"
            icon="trash-outline"
            label={t('parcels.editor.delete')}
            onPress={() => dispatchAction({ type: 'deleteSelection' })}
          />
          <RoundButton
            kind="filled"
            icon="checkmark"
            label={t('common.done')}
            onPress={() => dispatchAction({ type: 'selectVertex', selection: null })}
          />
        </Row>
      ) : (
        <Row>
          <Button
            isFlexible
            isDisabled={!MapComponent}
            kind="outline"
            label={t('parcels.addVertex')}
            onPress={onPlaceAtCrosshair}
          />
          <Button
            isFlexible
            label={submitLabel}
            isDisabled={!polygon || !draft.isDirty}
            onPress={() => polygon && onComplete(polygon)}
          />
        </Row>
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({ hint: { minHeight: 2 * TYPOGRAPHY.small.lineHeight } });
