import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button, Column, Typography } from '@/components/design-system';
import { RADII, SHADOWS, SPACING } from '@/constants/design-tokens';
import { useFormatter } from '@/contexts/session-context';
import { createStyleHook } from '@/contexts/theme-context';
import { useLinks } from '@/hooks/use-app-navigation';
import { usePermission } from '@/hooks/use-permission';
import { useAllRecords } from '@/hooks/use-records';
import type { ParcelItem } from '@/services/database/queries/parcel-queries';

import { ParcelLegend } from './parcel-legend';

/** `children` are shown above the summary of `parcels`. */
export function MapPanel({
  parcels,
  children,
}: {
  parcels: ParcelItem[];
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const getLink = useLinks();
  const hasNoSeason = useAllRecords('seasons').data?.length === 0;
  const needsSeason = usePermission('manage_seasons') && hasNoSeason;
  const addParcel = getLink('ParcelForm');
  const totalAreaM2 = parcels.reduce((total, { areaM2 }) => total + areaM2, 0);
  const [title, detail] =
    parcels.length > 0
      ? [t('parcels.count', { count: parcels.length }), formatter.formatArea(totalAreaM2)]
      : [
          t(addParcel ? 'records.empty.parcels' : 'map.emptyReadOnly'),
          t(needsSeason ? 'map.nextStepSeason' : 'map.nextStepParcel'),
        ];

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.panel}
      contentContainerStyle={styles.content}
    >
      {children}
      <Column>
        <Typography role="heading" variant="sheetTitle">
          {title}
        </Typography>
        <Typography variant="small" tone="muted">
          {detail}
        </Typography>
      </Column>
      {parcels.length > 0 && <ParcelLegend />}
      {needsSeason && (
        <Button
          icon="calendar-outline"
          label={t('map.setUpProducts')}
          onPress={getLink('Seasons')}
        />
      )}
      <Button
        kind={needsSeason ? 'outline' : 'primary'}
        icon="add"
        label={t('records.add.parcels')}
        onPress={addParcel}
      />
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  panel: {
    ...SHADOWS.floating,
    flexGrow: 0,
    maxHeight: '55%',
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  content: { gap: SPACING.md, padding: SPACING.lg },
}));
