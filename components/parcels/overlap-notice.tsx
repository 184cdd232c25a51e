import { hasOverlap, type Parcel, type Polygon } from '@windrow/domain';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/design-system';

const MAX_LISTED_NAMES = 3;

export function OverlapNotice({
  polygon,
  neighbours,
}: {
  polygon: Polygon;
  neighbours: Parcel[];
}): ReactElement | null {
  const { t } = useTranslation();
  const overlapping = useMemo(
    () => neighbours.filter(({ geometry }) => hasOverlap(polygon, geometry)),
    [polygon, neighbours],
  );
  if (overlapping.length === 0) return null;
  const names = overlapping
    .slice(0, MAX_LISTED_NAMES)
    .map(({ name }) => name)
    .join(', ');
  const otherCount = overlapping.length - MAX_LISTED_NAMES;
  return (
    <Notice
      tone="warning"
      text={t(otherCount > 0 ? 'parcels.editor.overlapMany' : 'parcels.editor.overlap', {
        names,
        otherCount,
      })}
    />
  );
}
