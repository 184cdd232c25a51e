import type { ComponentProps, ReactElement } from 'react';

import { useCrewMarkers } from '@/components/crew/use-crew-markers';
import { usePanicMarkers } from '@/components/panic/use-panic-markers';
import { usePositionPolling } from '@/hooks/use-crew';

import { FieldMap } from './field-map';
import { useOwnPositionMarkers } from './use-own-position-markers';

/** A `FieldMap` with the crew, open panics and the phone's position. A fix does not render its parent. */
export function LiveMap({
  markers = [],
  ...mapProps
}: ComponentProps<typeof FieldMap>): ReactElement {
  usePositionPolling();
  // A marker consumes its taps, and would otherwise block the parcel that the member works on.
  const positionMarkers = [...useOwnPositionMarkers(), ...useCrewMarkers()].map((marker) => ({
    ...marker,
    onPress: () => mapProps.onPress?.(marker.coordinate),
  }));
  const panicMarkers = usePanicMarkers();
  return <FieldMap {...mapProps} markers={[...markers, ...positionMarkers, ...panicMarkers]} />;
}
