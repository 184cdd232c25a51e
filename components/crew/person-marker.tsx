import type { LatLng } from '@windrow/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/design-system';
import { MARKER_LABEL_HEIGHT, MarkerLabel } from '@/components/map/marker-label';
import { RADII } from '@/constants/design-tokens';
import { MAP_COLORS } from '@/constants/map-tokens';
import { LIGHT_PALETTE, type Tone } from '@/constants/palettes';
import type { MapMarker } from '@/services/map/map-component';

const WIDTH = 128;
const ICON_SIZE = 36;

interface PersonLabel {
  name: string;
  status: string;
  icon: IconName;
  tone: Tone;
  accessibilityLabel: string;
}

function PersonMarker({ name, status, icon, tone }: PersonLabel): ReactElement {
  const { solid, onSolid } = LIGHT_PALETTE.tones[tone];
  return (
    <View style={styles.marker}>
      <MarkerLabel text={name} />
      <View style={[styles.icon, { backgroundColor: solid }]}>
        <Icon name={icon} color={onSolid} />
      </View>
      <MarkerLabel variant="caption" text={status} />
    </View>
  );
}

export function buildPersonMarker(id: string, coordinate: LatLng, label: PersonLabel): MapMarker {
  return {
    id,
    coordinate,
    width: WIDTH,
    // A label above and one below keep the icon on the coordinate.
    height: ICON_SIZE + 2 * MARKER_LABEL_HEIGHT,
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
});
