import type { LatLng } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, Typography } from '@/components/design-system';
import { formatCoordinates } from '@/lib/coordinates';
import { joinDetails } from '@/lib/formatter';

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
  const accuracy = accuracyM ? t('crew.panic.accuracy', { metres: Math.ceil(accuracyM) }) : null;
  return (
    <Card>
      <Column>
        <Typography variant="small" tone="muted">
          {joinDetails(title, accuracy)}
        </Typography>
        <Typography variant="figure" selectable>
          {formatCoordinates(coordinate)}
        </Typography>
      </Column>
    </Card>
  );
}
