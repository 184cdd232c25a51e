import { hasPermission, isJobOpen } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/design-system';
import { useMembership } from '@/contexts/session-context';
import { useMutationAction } from '@/hooks/use-mutations';
import type { JobDetail } from '@/services/database/queries/job-queries';

export function CancelJobButton({ job }: { job: JobDetail }): ReactElement | null {
  const { t } = useTranslation();
  const { member } = useMembership();
  const runMutation = useMutationAction();
  if (!isJobOpen(job) || !hasPermission(member, 'manage_jobs')) return null;

  const confirmation = {
    title: t('jobs.cancel.title'),
    message: t('jobs.cancel.message'),
    confirmLabel: t('jobs.cancel.confirm'),
    isDestructive: true,
  };
  return (
    <Button
      kind="dangerTinted"
      label={t('jobs.cancel.action')}
      onPress={() => runMutation('cancelJob', { id: job.id }, { confirmation })}
    />
  );
}
