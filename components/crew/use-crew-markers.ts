import type { MapMarker } from '@/services/map/map-component';

import { buildPersonMarker } from './person-marker';
import { useCrewLabels } from './use-crew-labels';

export function useCrewMarkers(): MapMarker[] {
  return useCrewLabels().flatMap(({ id, position, ...label }) =>
    position ? buildPersonMarker(id, position, label) : [],
  );
}
