import { canWorkOnJob, hasPermission, isJobOpen } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ScreenFooter } from '@/components/design-system';
import { useFormatter, useMembership } from '@/contexts/session-context';
import { useMutationAction } from '@/hooks/use-mutations';
import type { JobDetail } from '@/services/database/queries/job-queries';

/** Pins the button that moves `job` to its next state. */
export function JobFooter({ job }: { job: JobDetail }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { member } = useMembership();
  const runMutation = useMutationAction();
  if (!isJobOpen(job) || !canWorkOnJob(member, job)) return null;

  const qty = formatter.formatQuantity(job.producedQty, job.product.unit);
  const confirmation = {
    title: t('jobs.finish.title', { qty }),
    message: t('jobs.finish.message'),
    confirmLabel: t('jobs.finish.confirm'),
  };
  return (
    <ScreenFooter>
      {job.state === 'planned' ? (
        <Button
          size="extraLarge"
          icon="play"
          label={t('jobs.start')}
          onPress={() => runMutation('startJob', { id: job.id })}
        />
      ) : (
        <Button
          size="large"
          kind="outline"
          icon="flag-outline"
          label={t('jobs.finish.action')}
          onPress={() => runMutation('finishJob', { id: job.id }, { confirmation })}
        />
      )}
    </ScreenFooter>
  );
}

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
