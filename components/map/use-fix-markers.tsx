import type { LatLng } from '@windrow/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/design-tokens';
import { MAP_COLORS } from '@/constants/map-tokens';
import type { MapMarker } from '@/services/map/map-component';

const DOT_SIZE = 20;

/** Returns the dot at the phone's position, or no marker without a fix. */
export function useFixMarkers(fix: LatLng | null): MapMarker[] {
  const { t } = useTranslation();
  if (!fix) return [];
  return [
    {
      id: 'own-position',
      coordinate: fix,
      width: DOT_SIZE,
      height: DOT_SIZE,
      content: <View style={styles.dot} />,
      contentKey: 'dot',
      accessibilityLabel: t('crew.ownPosition.title'),
    },
  ];
}

const styles = StyleSheet.create({
  dot: {
    flex: 1,
    backgroundColor: MAP_COLORS.ownPosition,
    borderColor: MAP_COLORS.vertex,
    borderRadius: RADII.pill,
    borderWidth: 3,
  },
});
