import type { Position } from '@windrow/domain';

import { useOpenPanics } from '@/hooks/use-panics';
import type { PanicItem } from '@/services/database/queries/panic-queries';
import { measureDistanceM } from '@/services/location/position-rules';
import type { MapMarker } from '@/services/map/map-component';

import { buildPersonMarker } from './person-marker';
import { useCrewLabels } from './use-crew-labels';

const PANIC_RADIUS_M = 50;

function isNearOwnPanic(position: Position, { memberId, coordinate }: PanicItem): boolean {
  if (!coordinate || memberId !== position.memberId) return false;
  return measureDistanceM(coordinate, position) <= PANIC_RADIUS_M;
}

/** Omits a member whose marker would overlap the marker of their own panic. */
export function useCrewMarkers(): MapMarker[] {
  const panics = useOpenPanics();
  return useCrewLabels().flatMap(({ id, position, ...label }) =>
    position && !panics.some((panic) => isNearOwnPanic(position, panic))
      ? buildPersonMarker(id, position, label)
      : [],
  );
}
