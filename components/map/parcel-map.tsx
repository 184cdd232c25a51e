import type { LatLng, Parcel } from '@windrow/domain';
import { useEffect, useEffectEvent, useMemo, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { RoundButton, Row } from '@/components/design-system';
import { PanicButton } from '@/components/panic/panic-button';
import { SPACING } from '@/constants/design-tokens';
import { MAP_COLORS, SELECTED_STROKE_WIDTH } from '@/constants/map-tokens';
import { getInteriorPoint } from '@/lib/interior-point';
import { getViewportForPolygons, getViewportForVertices } from '@/lib/map-bounds';
import type { MapParcel } from '@/services/database/queries/parcel-queries';
import type { MapController } from '@/services/map/map-component';
import { findParcelAt } from '@/services/map/parcel-lookup';
import { selectMapShapes } from '@/services/map/shape-selection';

import { LiveMap } from './live-map';
import { MapHeader } from './map-header';
import { buildParcelMarker } from './parcel-markers';
import { buildParcelPolygon } from './parcel-shapes';
import { RecenterButton } from './recenter-button';
import { useSettledViewport } from './use-settled-viewport';

const HIGHLIGHT_STROKE = { strokeColor: MAP_COLORS.draft, strokeWidth: SELECTED_STROKE_WIDTH };

interface ParcelMapProps {
  mapRef: RefObject<MapController | null>;
  parcels: MapParcel[];
  highlightedId: string | undefined;
  onOpenParcel(parcel: Parcel): void;
}

/** The group's parcels on a `LiveMap`, with the floating controls of the Map screen. */
export function ParcelMap({
  mapRef,
  parcels,
  highlightedId,
  onOpenParcel,
}: ParcelMapProps): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const bounds = useMemo(
    () => getViewportForPolygons(parcels.map(({ geometry }) => geometry)),
    [parcels],
  );
  const [viewport, reportViewport] = useSettledViewport(bounds);
  const { outlinedParcels, clusters } = useMemo(
    () => selectMapShapes(parcels, viewport, width),
    [parcels, viewport, width],
  );

  function showAllParcels(): void {
    mapRef.current?.showBounds(bounds);
  }

  const hasParcels = parcels.length > 0;
  const showFirstParcel = useEffectEvent(showAllParcels);
  useEffect(() => {
    if (hasParcels) showFirstParcel();
  }, [hasParcels]);

  function openParcelAt(point: LatLng): void {
    const parcel = findParcelAt(parcels, point);
    if (parcel) onOpenParcel(parcel);
  }

  function openCluster(members: Parcel[]): void {
    if (members.length === 1) return onOpenParcel(members[0]);
    const points = members.map(({ geometry }) => getInteriorPoint(geometry));
    mapRef.current?.showBounds(getViewportForVertices(points.map(({ lat, lng }) => [lng, lat])));
  }

  return (
    <LiveMap
      ref={mapRef}
      initialBounds={bounds}
      viewport={viewport}
      polygons={outlinedParcels.map((parcel) => ({
        ...buildParcelPolygon(parcel),
        ...(parcel.id === highlightedId && HIGHLIGHT_STROKE),
      }))}
      markers={clusters.map((cluster) => ({
        ...buildParcelMarker(cluster, t),
        onPress: () => openCluster(cluster.parcels),
      }))}
      onPress={openParcelAt}
      onViewportChange={reportViewport}
      renderOverlay={(ownFix) => (
        <>
          <MapHeader parcels={parcels} ownFix={ownFix} onOpenParcel={onOpenParcel} />
          <Row isSpread style={styles.bottomRow}>
            <PanicButton />
            <Row>
              <RoundButton
                kind="floating"
                icon="scan-outline"
                label={t('map.showAllParcels')}
                onPress={hasParcels ? showAllParcels : undefined}
              />
              <RecenterButton ownFix={ownFix} mapRef={mapRef} />
            </Row>
          </Row>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  bottomRow: {
    alignSelf: 'stretch',
    alignItems: 'flex-end',
    // The margin keeps the map provider's logo visible.
    marginBottom: SPACING.lg,
    pointerEvents: 'box-none',
  },
});
