import { containsPoint, type LatLng } from '@windrow/domain';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CrewList } from '@/components/crew/crew-list';
import { SharingControl } from '@/components/crew/sharing-control';
import { SharingProblemRow } from '@/components/crew/sharing-problem-row';
import { Column, QueryView, RoundButton, Row } from '@/components/design-system';
import { LiveMap } from '@/components/map/live-map';
import { MapPanel } from '@/components/map/map-panel';
import { buildParcelPolygon } from '@/components/map/parcel-shapes';
import { ParcelSheet } from '@/components/map/parcel-sheet';
import { getViewportAroundPoint } from '@/components/map/point-viewport';
import { StatusButtons } from '@/components/navigation/status-buttons';
import { NotificationPermissionRow } from '@/components/notifications/notification-permission-row';
import { PanicButton } from '@/components/panic/panic-button';
import { SPACING } from '@/constants/design-tokens';
import { useLinks } from '@/hooks/use-app-navigation';
import { useMapParcels } from '@/hooks/use-parcels';
import { getViewportForPolygons } from '@/lib/map-bounds';
import type { ParcelItem } from '@/services/database/queries/parcel-queries';
import type { MapController } from '@/services/map/map-component';

function ParcelMap({ parcels }: { parcels: ParcelItem[] }): ReactElement {
  const { t } = useTranslation();
  const getLink = useLinks();
  const { top } = useSafeAreaInsets();
  const map = useRef<MapController>(null);
  const [sheetParcel, setSheetParcel] = useState<ParcelItem>();
  const polygons = useMemo(() => parcels.map(buildParcelPolygon), [parcels]);
  const bounds = useMemo(
    () => getViewportForPolygons(parcels.map(({ geometry }) => geometry)),
    [parcels],
  );

  function showAllParcels(): void {
    map.current?.showBounds(bounds);
  }

  const hasParcels = parcels.length > 0;
  const showFirstParcel = useEffectEvent(showAllParcels);
  useEffect(() => {
    if (hasParcels) showFirstParcel();
  }, [hasParcels]);

  function openParcelAt(point: LatLng): void {
    const parcel = parcels.find(({ geometry }) => containsPoint(geometry, point));
    const openDetail = parcel && getLink('ParcelDetail', { id: parcel.id });
    if (openDetail) openDetail();
    else setSheetParcel(parcel);
  }

  return (
    <Column isFlexible>
      <LiveMap ref={map} initialBounds={bounds} polygons={polygons} onPress={openParcelAt}>
        <Row isSpread style={[styles.overlayRow, { marginTop: top }]}>
          <SharingControl />
          <StatusButtons kind="floating" />
        </Row>
        <Row isSpread style={[styles.overlayRow, styles.bottomRow]}>
          <PanicButton />
          {hasParcels && (
            <RoundButton
              kind="floating"
              icon="scan-outline"
              label={t('map.showAllParcels')}
              onPress={showAllParcels}
            />
          )}
        </Row>
      </LiveMap>
      <MapPanel parcels={parcels}>
        <CrewList onSelect={(point) => map.current?.showBounds(getViewportAroundPoint(point))} />
        <SharingProblemRow />
        <NotificationPermissionRow isHiddenAfterDenial />
      </MapPanel>
      {sheetParcel && (
        <ParcelSheet parcel={sheetParcel} onClose={() => setSheetParcel(undefined)} />
      )}
    </Column>
  );
}

export function MapScreen(): ReactElement {
  return (
    <QueryView result={useMapParcels()}>{(parcels) => <ParcelMap parcels={parcels} />}</QueryView>
  );
}

const styles = StyleSheet.create({
  overlayRow: { alignSelf: 'stretch', pointerEvents: 'box-none' },
  // The margin keeps the map provider's logo visible.
  bottomRow: { marginBottom: SPACING.lg },
});
