import type { LatLng } from '@windrow/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Typography, type IconName } from '@/components/design-system';
import { RADII, SPACING } from '@/constants/design-tokens';
import { MAP_COLORS } from '@/constants/map-tokens';
import { LIGHT_PALETTE, type Tone } from '@/constants/palettes';
import type { MapMarker } from '@/services/map/map-component';

const WIDTH = 128;
const ICON_SIZE = 36;
const LABEL_HEIGHT = 20;

interface PersonLabel {
  name: string;
  status: string;
  icon: IconName;
  tone: Tone;
  accessibilityLabel: string;
}

// The marker has a fixed size, so its text does not scale. The crew list repeats it in text that does.
function PersonMarker({ name, status, icon, tone }: PersonLabel): ReactElement {
  const { solid, onSolid } = LIGHT_PALETTE.tones[tone];
  const textProps = { allowFontScaling: false, numberOfLines: 1, style: styles.label };
  return (
    <View style={styles.marker}>
      <Typography variant="captionStrong" {...textProps}>
        {name}
      </Typography>
      <View style={[styles.icon, { backgroundColor: solid }]}>
        <Icon name={icon} color={onSolid} />
      </View>
      <Typography variant="caption" {...textProps}>
        {status}
      </Typography>
    </View>
  );
}

export function buildPersonMarker(id: string, coordinate: LatLng, label: PersonLabel): MapMarker {
  return {
    id,
    coordinate,
    width: WIDTH,
    // A label above and one below keep the icon on the coordinate.
    height: ICON_SIZE + 2 * LABEL_HEIGHT,
    content: <PersonMarker {...label} />,
    contentKey: [label.name, label.status, label.icon, label.tone].join(),
    accessibilityLabel: label.accessibilityLabel,
  };
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center' },
  icon: {
    width: ICON_SIZE,
    height: ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: MAP_COLORS.vertex,
    borderRadius: RADII.pill,
    borderWidth: 2,
  },
  label: {
    maxWidth: WIDTH,
    overflow: 'hidden',
    color: MAP_COLORS.label,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 2,
    backgroundColor: MAP_COLORS.vertex,
    borderRadius: RADII.sm,
  },
});
