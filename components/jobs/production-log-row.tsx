import { canWorkOnJob, hasPermission, type ProductionLog } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, RecordRow, StatusBadge } from '@/components/design-system';
import { useFormatter, useMembership } from '@/contexts/session-context';
import { useMemberNames } from '@/hooks/use-members';
import { useMutationAction } from '@/hooks/use-mutations';
import type { JobDetail } from '@/services/database/queries/job-queries';

export function ProductionLogRow({
  log,
  job,
}: {
  log: ProductionLog;
  job: JobDetail;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { member } = useMembership();
  const getMemberName = useMemberNames();
  const runMutation = useMutationAction();
  const qty = formatter.formatQuantity(log.qty, job.product.unit);
  const isOwnOpenLog =
    log.memberId === member.id && job.state === 'in_progress' && canWorkOnJob(member, job);
  const canVoid = !log.voidedAt && (isOwnOpenLog || hasPermission(member, 'manage_jobs'));
  const confirmation = {
    title: t('jobs.undoLog.title', { qty }),
    message: t('jobs.undoLog.message'),
    confirmLabel: t('jobs.undoLog.confirm'),
    isDestructive: true,
  };

  return (
    <RecordRow
      icon={log.voidedAt ? 'close' : 'checkmark'}
      tone={log.voidedAt ? 'neutral' : 'brand'}
      title={qty}
      details={[
        getMemberName(log.memberId),
        formatter.formatDateTime(log.loggedAt),
        log.isLate && t('jobs.lateLog'),
      ]}
      trailing={
        log.voidedAt ? (
          <StatusBadge tone="danger" label={t('jobs.undone')} />
        ) : (
          canVoid && (
            <Button
              kind="outline"
              size="small"
              label={t('common.undo')}
              accessibilityLabel={`${t('common.undo')} ${qty}`}
              onPress={() => runMutation('voidProductionLog', { id: log.id }, { confirmation })}
            />
          )
        )
      }
    />
  );
}
