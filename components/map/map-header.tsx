import type { Parcel } from '@windrow/domain';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Icon, Row, Touchable, Typography } from '@/components/design-system';
import { StatusButtons } from '@/components/navigation/status-buttons';
import { RADII, SHADOWS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/design-tokens';
import { useMembership } from '@/contexts/session-context';
import { createStyleHook } from '@/contexts/theme-context';
import { useLinks } from '@/hooks/use-app-navigation';
import { useParcelDetail } from '@/hooks/use-parcels';
import type { LocationFix } from '@/services/location/location-provider';
import { findCurrentParcel, selectShortcutJob } from '@/services/map/parcel-lookup';

interface MapHeaderProps {
  parcels: Parcel[];
  ownFix: LocationFix | null;
  /** Shown while the phone is in no parcel. */
  fallback?: ReactNode;
  onOpenParcel(parcel: Parcel): void;
}

function CurrentParcelLabel({
  parcel,
  onOpen,
}: {
  parcel: Parcel;
  onOpen(): void;
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const getLink = useLinks();
  const { member } = useMembership();
  const { data: detail, isPending } = useParcelDetail(parcel.id);
  if (isPending) return null;

  const job = selectShortcutJob(detail?.jobs ?? [], member);
  const jobAction = job?.state === 'in_progress' ? 'logProduction' : 'openJob';
  return (
    <Touchable style={styles.label} onPress={job ? getLink('JobDetail', { id: job.id }) : onOpen}>
      <Column style={styles.text}>
        <Typography variant="smallStrong" numberOfLines={2}>
          {t('map.current.title', { name: parcel.name })}
        </Typography>
        <Typography variant="smallStrong" tone="brand" numberOfLines={1}>
          {t(`map.current.${job ? jobAction : 'openParcel'}`)}
        </Typography>
      </Column>
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
}

/** The parcel that the phone is in, with a shortcut to its job, and the status buttons. */
export function MapHeader({
  parcels,
  ownFix,
  fallback,
  onOpenParcel,
}: MapHeaderProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const parcel = useMemo(() => findCurrentParcel(parcels, ownFix), [parcels, ownFix]);
  return (
    <Row isSpread style={[styles.header, { marginTop: top }]}>
      {parcel ? (
        <CurrentParcelLabel parcel={parcel} onOpen={() => onOpenParcel(parcel)} />
      ) : (
        <View style={styles.fallback}>{fallback}</View>
      )}
      <StatusButtons kind="floating" />
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  header: { alignSelf: 'stretch', alignItems: 'flex-start', pointerEvents: 'box-none' },
  fallback: { alignSelf: 'center' },
  label: {
    ...SHADOWS.floating,
    minHeight: TOUCH_TARGET_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.surface,
    borderRadius: RADII.input,
  },
  text: { flexShrink: 1 },
}));
