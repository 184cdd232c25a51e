import { containsPoint, type LatLng } from '@windrow/domain';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, QueryView, RoundButton } from '@/components/design-system';
import { FieldMap } from '@/components/map/field-map';
import { MapPanel } from '@/components/map/map-panel';
import { buildParcelPolygon } from '@/components/map/parcel-shapes';
import { ParcelSheet } from '@/components/map/parcel-sheet';
import { StatusButtons } from '@/components/navigation/status-buttons';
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
      <FieldMap ref={map} initialBounds={bounds} polygons={polygons} onPress={openParcelAt}>
        <View style={{ marginTop: top }}>
          <StatusButtons kind="floating" />
        </View>
        {hasParcels && (
          <RoundButton
            kind="floating"
            icon="scan-outline"
            label={t('map.showAllParcels')}
            onPress={showAllParcels}
          />
        )}
      </FieldMap>
      <MapPanel parcels={parcels} />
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
