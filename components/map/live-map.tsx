import type { Bounds } from '@windrow/domain';
import type { ReactElement, ReactNode } from 'react';

import { useCrewMarkers } from '@/components/crew/use-crew-markers';
import { usePanicMarkers } from '@/components/panic/use-panic-markers';
import { useWarehouseMarkers } from '@/components/stock/warehouse-markers';
import { useOwnPosition } from '@/hooks/use-own-position';
import type { LocationFix } from '@/services/location/location-provider';
import type { MapProps } from '@/services/map/map-component';
import { selectLiveMarkers } from '@/services/map/shape-selection';

import { FieldMap } from './field-map';
import { useFixMarkers } from './use-fix-markers';

interface LiveMapProps extends MapProps {
  viewport: Bounds;
  renderOverlay(ownFix: LocationFix | null): ReactNode;
}

/** A `FieldMap` with panics, people and warehouses. A position update does not render its parent. */
export function LiveMap({
  viewport,
  renderOverlay,
  markers = [],
  ...mapProps
}: LiveMapProps): ReactElement {
  const ownFix = useOwnPosition();
  const layers = [
    usePanicMarkers(),
    useFixMarkers(ownFix),
    useCrewMarkers(),
    useWarehouseMarkers(),
  ];
  // A marker consumes its taps, and would otherwise block the parcel that a member works on.
  const liveMarkers = selectLiveMarkers(layers, viewport).map((marker) => ({
    ...marker,
    onPress: marker.onPress ?? (() => mapProps.onPress?.(marker.coordinate)),
  }));
  return (
    <FieldMap {...mapProps} markers={[...markers, ...liveMarkers]}>
      {renderOverlay(ownFix)}
    </FieldMap>
  );
}
