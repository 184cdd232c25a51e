import type { LatLng } from '@windrow/domain';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/design-system';
import { useExternalApps } from '@/hooks/use-external-apps';

type ButtonAppearance = Pick<ComponentProps<typeof Button>, 'kind' | 'size' | 'isFlexible'>;

/** Opens `destination` in the phone's maps app. */
export function DirectionsButton({
  destination,
  ...appearance
}: ButtonAppearance & { destination: LatLng }): ReactElement {
  const { t } = useTranslation();
  const { openDirections } = useExternalApps();
  return (
    <Button
      {...appearance}
      icon="navigate-outline"
      label={t('map.directions')}
      onPress={() => openDirections(destination)}
    />
  );
}
