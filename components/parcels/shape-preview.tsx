import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CulledMap } from '@/components/map/culled-map';
import { RADII } from '@/constants/design-tokens';
import { useServices } from '@/contexts/services-context';
import { getViewportForPolygons } from '@/lib/map-bounds';
import type { MapPolygon } from '@/services/map/map-component';

export function ShapePreview({
  polygons,
  isInteractive = false,
}: {
  polygons: MapPolygon[];
  isInteractive?: boolean;
}): ReactElement | null {
  if (!useServices().MapComponent) return null;
  const bounds = getViewportForPolygons(polygons.map(({ geometry }) => geometry));
  return (
    <View style={styles.preview}>
      <CulledMap
        key={JSON.stringify(bounds)}
        initialBounds={bounds}
        polygons={polygons}
        isInteractive={isInteractive}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { height: 180, borderRadius: RADII.card, overflow: 'hidden' },
});
