import { measurePolygonArea, type Parcel } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ComputedValue, RoundButton, Row, Typography } from '@/components/design-system';
import { buildMapPolygon } from '@/components/map/parcel-shapes';
import { MAP_COLORS } from '@/constants/map-tokens';
import { useFormatter } from '@/contexts/session-context';
import { formatRegistryRef } from '@/lib/registry-refs';

import { OverlapNotice } from './overlap-notice';
import { ShapePreview } from './shape-preview';

interface BoundarySummaryProps {
  boundary: Pick<Parcel, 'geometry' | 'registryRef'>;
  neighbours: Parcel[];
  onRemoveRegistryRef?(): void;
}

/** The preview of a parcel that is not saved yet. */
export function BoundarySummary({
  boundary: { geometry, registryRef },
  neighbours,
  onRemoveRegistryRef,
}: BoundarySummaryProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <>
      <ShapePreview polygons={[buildMapPolygon('draft', geometry, MAP_COLORS.draft)]} />
      <ComputedValue
        label={t('parcels.area')}
        value={formatter.formatArea(measurePolygonArea(geometry))}
      />
      <OverlapNotice polygon={geometry} neighbours={neighbours} />
      {registryRef && (
        <Row>
          <Column isFlexible>
            <Typography variant="small" tone="muted">
              {t('parcels.registryRef')}
            </Typography>
            <Typography variant="smallStrong">{formatRegistryRef(registryRef)}</Typography>
          </Column>
          <RoundButton
            kind="filled"
            icon="close"
            label={t('parcels.registry.removeRef')}
            onPress={onRemoveRegistryRef}
          />
        </Row>
      )}
    </>
  );
}
