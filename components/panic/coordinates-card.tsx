import type { LatLng } from '@windrow/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, Typography } from '@/components/design-system';
import { formatCoordinates } from '@/lib/coordinates';
import { joinDetails } from '@/lib/formatter';
import { measureDistanceM, MIN_MOVEMENT_M } from '@/services/location/position-rules';

interface CoordinatesCardProps {
  title: string;
  coordinate: LatLng;
  accuracyM: number | null | undefined;
}

export function CoordinatesCard({
  title,
  coordinate,
  accuracyM,
}: CoordinatesCardProps): ReactElement {
  const { t } = useTranslation();
  // GPS jitter must not change the digits while a caller reads them out.
  const [shownCoordinate, setShownCoordinate] = useState(coordinate);
  if (measureDistanceM(shownCoordinate, coordinate) > MIN_MOVEMENT_M) {
    setShownCoordinate(coordinate);
  }
  const accuracy = accuracyM ? t('crew.panic.accuracy', { metres: Math.ceil(accuracyM) }) : null;
  return (
    <Card>
      <Column>
        <Typography variant="small" tone="muted">
          {joinDetails(title, accuracy)}
        </Typography>
        <Typography variant="figure" selectable>
          {formatCoordinates(shownCoordinate)}
        </Typography>
      </Column>
    </Card>
  );
}
