import { getBounds, type Bounds } from '@windrow/domain';
import type { TFunction } from 'i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, TOUCH_TARGET_SIZE } from '@/constants/design-tokens';
import { MAP_COLORS } from '@/constants/map-tokens';
import type { ShapeDraft } from '@/hooks/use-shape-draft';
import { convertVertexToLatLng, cullToViewport } from '@/lib/map-bounds';
import type { MapMarker } from '@/services/map/map-component';

export const MAX_VERTEX_MARKERS = 100;

export function buildVertexMarkers(
  { rings, selection, dispatchAction }: ShapeDraft,
  viewport: Bounds,
  t: TFunction,
): MapMarker[] {
  const entries = rings
    .flatMap((ring, ringIndex) =>
      ring.map((vertex, vertexIndex) => ({ vertex, ringIndex, vertexIndex })),
    )
    .map((entry, index) => ({ ...entry, number: index + 1 }));
  const visibleEntries = cullToViewport(
    entries,
    ({ vertex }) => getBounds([vertex]),
    viewport,
    MAX_VERTEX_MARKERS,
  );
  // A short ring is drawn whole, so that its markers are already there while the user pans.
  return (entries.length > MAX_VERTEX_MARKERS ? visibleEntries : entries).map(
    ({ vertex, ringIndex, vertexIndex, number }) => {
      const isSelected =
        selection?.ringIndex === ringIndex && selection.vertexIndex === vertexIndex;
      return {
        id: `vertex-${ringIndex}-${vertexIndex}`,
        coordinate: convertVertexToLatLng(vertex),
        width: TOUCH_TARGET_SIZE,
        height: TOUCH_TARGET_SIZE,
        content: (
          <View style={styles.target}>
            <View style={[styles.vertex, isSelected && styles.selectedVertex]} />
          </View>
        ),
        contentKey: String(isSelected),
        accessibilityLabel: t('parcels.editor.vertex', { number }),
        onPress: () =>
          dispatchAction({
            type: 'selectVertex',
            selection: isSelected ? null : { ringIndex, vertexIndex },
          }),
      };
    },
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  vertex: {
    width: 16,
    height: 16,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: MAP_COLORS.draft,
    backgroundColor: MAP_COLORS.vertex,
  },
  selectedVertex: {
    width: 28,
    height: 28,
    borderColor: MAP_COLORS.vertex,
    backgroundColor: MAP_COLORS.draft,
  },
});
