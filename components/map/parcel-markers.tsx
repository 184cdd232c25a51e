import { getParcelJobState } from '@windrow/domain';
import type { TFunction } from 'i18next';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/design-system';
import { RADII, TOUCH_TARGET_SIZE } from '@/constants/design-tokens';
import { MAP_COLORS } from '@/constants/map-tokens';
import { joinDetails } from '@/lib/formatter';
import { getInteriorPoint } from '@/lib/interior-point';
import type { MapParcel } from '@/services/database/queries/parcel-queries';
import type { MapMarker } from '@/services/map/map-component';
import { MARKER_SPACING, type ParcelCluster } from '@/services/map/shape-selection';

import { JobStateSymbol, SYMBOL_SIZE } from './job-state-symbol';
import { MARKER_LABEL_HEIGHT, MarkerLabel } from './marker-label';

/** Shows one parcel's state and name, or the count of several with their most active state. */
export function buildParcelMarker(
  { parcels, labelWidth }: ParcelCluster<MapParcel>,
  t: TFunction,
): MapMarker {
  const [{ id, name, geometry }] = parcels;
  const count = parcels.length;
  const state = getParcelJobState(
    parcels.map(({ jobState }) => jobState).filter((jobState) => jobState !== 'none'),
  );
  const marker = {
    id: `parcel-marker-${id}`,
    coordinate: getInteriorPoint(geometry),
    contentKey: [state, count, labelWidth, name].join(),
    accessibilityLabel: joinDetails(
      count > 1 ? t('parcels.count', { count }) : name,
      t(`jobs.states.${state}`),
    ),
  };
  if (count > 1) {
    return {
      ...marker,
      width: TOUCH_TARGET_SIZE,
      height: TOUCH_TARGET_SIZE,
      content: (
        <View style={styles.centered}>
          <View style={styles.count}>
            <Typography variant="captionStrong" allowFontScaling={false} style={styles.countText}>
              {count}
            </Typography>
          </View>
          {state !== 'none' && (
            <View style={styles.corner}>
              <JobStateSymbol state={state} />
            </View>
          )}
        </View>
      ),
    };
  }
  return {
    ...marker,
    width: labelWidth || MARKER_SPACING,
    height: labelWidth > 0 ? SYMBOL_SIZE + MARKER_LABEL_HEIGHT : MARKER_SPACING,
    content: (
      <View style={styles.centered}>
        <JobStateSymbol state={state} />
        {labelWidth > 0 && <MarkerLabel text={name} />}
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  centered: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  count: {
    minWidth: MARKER_SPACING,
    height: MARKER_SPACING,
    justifyContent: 'center',
    paddingHorizontal: 3,
    backgroundColor: MAP_COLORS.label,
    borderColor: MAP_COLORS.vertex,
    borderRadius: RADII.pill,
    borderWidth: 2,
  },
  countText: { color: MAP_COLORS.vertex, textAlign: 'center' },
  corner: { position: 'absolute', top: 0, right: 2, transform: [{ scale: 0.8 }] },
});
