import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldMap } from '@/components/map/field-map';
import { RADII } from '@/constants/design-tokens';
import { useServices } from '@/contexts/services-context';
import { getViewportForPolygons } from '@/lib/map-bounds';
import type { MapPolygon } from '@/services/map/map-component';

export function ShapePreview({ polygons }: { polygons: MapPolygon[] }): ReactElement | null {
  if (!useServices().MapComponent) return null;
  const bounds = getViewportForPolygons(polygons.map(({ geometry }) => geometry));
  return (
    <View style={styles.preview}>
      <FieldMap
        key={JSON.stringify(bounds)}
        initialBounds={bounds}
        polygons={polygons}
        isInteractive={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { height: 180, borderRadius: RADII.card, overflow: 'hidden' },
});
