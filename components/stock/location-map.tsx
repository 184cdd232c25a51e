import type { LatLng, Parcel } from '@windrow/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CulledMap } from '@/components/map/culled-map';
import { buildLandmarkPolygon } from '@/components/map/parcel-shapes';
import { RADII } from '@/constants/design-tokens';
import { useServices } from '@/contexts/services-context';
import { getViewportForPolygons, getViewportForVertices } from '@/lib/map-bounds';

import { buildWarehouseMarker } from './warehouse-markers';

interface LocationMapProps {
  location: LatLng | null;
  /** Drawn as landmarks. They set the viewport when there is no `location`. */
  parcels?: Parcel[];
  /** Makes the map interactive. */
  onPress?(location: LatLng): void;
}

/** Shows a warehouse's location. It is not rendered when the app has no map. */
export function LocationMap({ location, parcels, onPress }: LocationMapProps): ReactElement | null {
  const { t } = useTranslation();
  const polygons = useMemo(() => parcels?.map(buildLandmarkPolygon) ?? [], [parcels]);
  const [initialBounds] = useState(() =>
    location
      ? getViewportForVertices([[location.lng, location.lat]])
      : getViewportForPolygons(polygons.map(({ geometry }) => geometry)),
  );
  if (!useServices().MapComponent) return null;
  return (
    <View style={[styles.frame, onPress && styles.interactiveFrame]}>
      <CulledMap
        initialBounds={initialBounds}
        polygons={polygons}
        markers={
          location
            ? [buildWarehouseMarker({ id: 'location', name: t('fields.warehouseId'), location })]
            : []
        }
        isInteractive={Boolean(onPress)}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 160, borderRadius: RADII.card, overflow: 'hidden' },
  interactiveFrame: { height: 280 },
});
