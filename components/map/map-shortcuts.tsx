import type { Job, Parcel } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Icon, Touchable, Typography } from '@/components/design-system';
import { RADII, SHADOWS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/design-tokens';
import { useMembership } from '@/contexts/session-context';
import { createStyleHook } from '@/contexts/theme-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useJobList } from '@/hooks/use-jobs';
import { useParcelDetail } from '@/hooks/use-parcels';
import { selectNextJob, selectShortcutJob } from '@/services/map/parcel-lookup';

interface ShortcutProps {
  title: string;
  actionLabel: string;
  onPress(): void;
}

function Shortcut({ title, actionLabel, onPress }: ShortcutProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable style={styles.shortcut} onPress={onPress}>
      <Column style={styles.text}>
        <Typography variant="smallStrong" numberOfLines={2}>
          {title}
        </Typography>
        <Typography variant="smallStrong" tone="brand" numberOfLines={1}>
          {actionLabel}
        </Typography>
      </Column>
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
}

function JobShortcut({ title, job }: { title: string; job: Job }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Shortcut
      title={title}
      actionLabel={t(`map.current.${job.state === 'in_progress' ? 'logProduction' : 'openJob'}`)}
      onPress={() => navigation.navigate('JobDetail', { id: job.id })}
    />
  );
}

/** Opens the member's job on `parcel`, or calls `onOpen` when there are none or several. */
export function CurrentParcelShortcut({
  parcel,
  onOpen,
}: {
  parcel: Parcel;
  onOpen(): void;
}): ReactElement | null {
  const { t } = useTranslation();
  const { member } = useMembership();
  const { data: detail, isPending } = useParcelDetail(parcel.id);
  if (isPending) return null;

  const title = t('map.current.title', { name: parcel.name });
  const job = selectShortcutJob(detail?.jobs ?? [], member);
  if (job) return <JobShortcut title={title} job={job} />;
  return <Shortcut title={title} actionLabel={t('map.current.openParcel')} onPress={onOpen} />;
}

/** Opens the first open job of My Jobs: a started one, else the earliest planned one. */
export function AssignedJobShortcut({ fallback }: { fallback: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const { member } = useMembership();
  const { data: jobs = [] } = useJobList({ searchText: '', operatorId: member.id }).result;
  const job = selectNextJob(jobs);
  if (!job) return fallback;
  return <JobShortcut title={t('map.assignedJob', { name: job.parcelName })} job={job} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  shortcut: {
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
