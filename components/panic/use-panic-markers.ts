import type { LatLng } from '@windrow/domain';
import { useTranslation } from 'react-i18next';

import { buildPersonMarker } from '@/components/crew/person-marker';
import { useLinks } from '@/hooks/use-app-navigation';
import { useEventTimeFormat } from '@/hooks/use-event-time';
import { useMemberNames } from '@/hooks/use-members';
import { useOpenPanics } from '@/hooks/use-panics';
import { joinDetails } from '@/lib/formatter';
import type { PanicItem } from '@/services/database/queries/panic-queries';
import type { MapMarker } from '@/services/map/map-component';

export function usePanicMarkerBuilder(): (panic: PanicItem, coordinate: LatLng) => MapMarker {
  const { t } = useTranslation();
  const getMemberName = useMemberNames();
  const formatEventTime = useEventTimeFormat();
  return ({ id, memberId, at }, coordinate) => {
    const name = getMemberName(memberId);
    const status = joinDetails(t('crew.panic.symbol'), formatEventTime(at));
    const accessibilityLabel = joinDetails(name, status);
    return buildPersonMarker(id, coordinate, {
      name,
      status,
      icon: 'warning',
      tone: 'danger',
      accessibilityLabel,
    });
  };
}

export function usePanicMarkers(): MapMarker[] {
  const getLink = useLinks();
  const buildMarker = usePanicMarkerBuilder();
  return useOpenPanics().flatMap((panic) =>
    panic.coordinate
      ? {
          ...buildMarker(panic, panic.coordinate),
          onPress: getLink('PanicDetail', { id: panic.id }),
        }
      : [],
  );
}
