import type { Parcel } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Row, StatusBadge, Typography } from '@/components/design-system';
import { useFormatter } from '@/contexts/session-context';
import { useLinks } from '@/hooks/use-app-navigation';
import { usePermission } from '@/hooks/use-permission';
import { useAllRecords } from '@/hooks/use-records';

/** The count and area of `parcels`, or the next step for a group that has none. */
export function ParcelSummary({
  parcels,
  filterDescription,
}: {
  parcels: Parcel[];
  filterDescription?: string;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getLink = useLinks();
  const hasNoSeason = useAllRecords('seasons').data?.length === 0;
  const needsSeason = usePermission('manage_seasons') && hasNoSeason;
  const totalAreaM2 = parcels.reduce((total, { areaM2 }) => total + areaM2, 0);

  return (
    <Column gap="sm">
      {parcels.length > 0 ? (
        <Row isSpread isWrapping>
          <Typography role="heading" variant="sheetTitle">
            {t('parcels.count', { count: parcels.length })}
          </Typography>
          {filterDescription ? (
            <StatusBadge tone="accent" label={filterDescription} />
          ) : (
            <Typography variant="small" tone="muted">
              {formatter.formatArea(totalAreaM2)}
            </Typography>
          )}
        </Row>
      ) : (
        <Column>
          <Typography role="heading" variant="sheetTitle">
            {t(getLink('ParcelForm') ? 'records.empty.parcels' : 'map.emptyReadOnly')}
          </Typography>
          <Typography variant="small" tone="muted">
            {t(needsSeason ? 'map.nextStepSeason' : 'map.nextStepParcel')}
          </Typography>
        </Column>
      )}
      {needsSeason && (
        <Button
          kind="tinted"
          icon="calendar-outline"
          label={t('map.setUpProducts')}
          onPress={getLink('Seasons')}
        />
      )}
      {!needsSeason && parcels.length === 0 && (
        <Button
          kind="tinted"
          icon="download-outline"
          label={t('parcels.import.title')}
          onPress={getLink('ImportParcels')}
        />
      )}
    </Column>
  );
}
