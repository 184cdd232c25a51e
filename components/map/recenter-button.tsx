import type { LatLng } from '@windrow/domain';
import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';

import { RoundButton } from '@/components/design-system';
import { useOwnPositionRequest } from '@/hooks/use-own-position';
import { usePendingAction } from '@/hooks/use-pending-action';
import type { MapController } from '@/services/map/map-component';

import { getViewportAroundPoint } from './point-viewport';

interface RecenterButtonProps {
  mapRef: RefObject<MapController | null>;
  ownFix: LatLng | null;
}

/** Centres the map on `ownFix`, or requests a fix when it is null. */
export function RecenterButton({ mapRef, ownFix }: RecenterButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isPending, runAction } = usePendingAction();
  const requestPosition = useOwnPositionRequest();

  async function recenterMap(): Promise<void> {
    const fix = ownFix ?? (await requestPosition());
    if (fix) mapRef.current?.showBounds(getViewportAroundPoint(fix));
  }

  return (
    <RoundButton
      kind="floating"
      icon="locate"
      label={t('map.showOwnPosition')}
      isDisabled={isPending}
      onPress={() => runAction(recenterMap)}
    />
  );
}
