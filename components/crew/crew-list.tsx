import type { LatLng } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Column, IconTile, Touchable, Typography } from '@/components/design-system';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/design-tokens';
import { useToast } from '@/contexts/feedback-context';
import { createStyleHook } from '@/contexts/theme-context';

import { SharingControl } from './sharing-control';
import { useCrewLabels } from './use-crew-labels';

interface CrewListProps {
  /** Tells screen readers what `onSelect` does. */
  actionLabelKey?: 'crew.showOnMap' | 'map.directionsTo';
  onSelect(position: LatLng): void;
}

/** One scrolling row: this member's sharing control, then the others, those with a position first. */
export function CrewList({
  actionLabelKey = 'crew.showOnMap',
  onSelect,
}: CrewListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const showToast = useToast();
  const labels = useCrewLabels().sort(
    (first, second) => Number(!first.position) - Number(!second.position),
  );

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      <SharingControl />
      {labels.map(({ id, position, name, status, icon, tone, accessibilityLabel }) => (
        <Touchable
          key={id}
          aria-label={t(actionLabelKey, { label: accessibilityLabel })}
          style={styles.item}
          onPress={() =>
            position ? onSelect(position) : showToast(t('crew.notOnMap', { name }), 'brand')
          }
        >
          <IconTile name={icon} tone={tone} size={38} isRound />
          <Column style={styles.text}>
            <Typography variant="smallStrong" numberOfLines={1}>
              {name}
            </Typography>
            <Typography variant="caption" tone="muted" numberOfLines={1}>
              {status}
            </Typography>
          </Column>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  list: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
    padding: SPACING.xs,
    paddingRight: SPACING.lg,
    borderColor: colors.border,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  text: { maxWidth: 200 },
}));
