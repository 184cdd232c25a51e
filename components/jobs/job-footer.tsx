import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ScreenFooter } from '@/components/design-system';
import { DirectionsButton } from '@/components/map/directions-button';
import { PanicActionRow } from '@/components/panic/panic-action-row';
import { useToast } from '@/contexts/feedback-context';
import { useFormatter } from '@/contexts/session-context';
import { useMutationAction } from '@/hooks/use-mutations';
import { getInteriorPoint } from '@/lib/interior-point';
import type { JobDetail } from '@/services/database/queries/job-queries';

interface NextStateButtonProps {
  job: JobDetail;
  /** The quantity that is entered in `ProductionLogger` and not submitted. */
  unloggedQty: number;
}

function NextStateButton({ job, unloggedQty }: NextStateButtonProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const showToast = useToast();
  const runMutation = useMutationAction();
  const formatQty = (qty: number): string => formatter.formatQuantity(qty, job.product.unit);

  function finishJob(): void {
    // A finished job accepts no log, so `unloggedQty` would be lost.
    if (unloggedQty > 0) {
      return showToast(t('jobs.finish.unlogged', { qty: formatQty(unloggedQty) }), 'danger');
    }
    const confirmation = {
      title: t('jobs.finish.title', { qty: formatQty(job.producedQty) }),
      message: t('jobs.finish.message'),
      confirmLabel: t('jobs.finish.confirm'),
    };
    void runMutation('finishJob', { id: job.id }, { confirmation });
  }

  return job.state === 'planned' ? (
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
      onPress={finishJob}
    />
  );
}

/** Pins Panic beside the job's next transition, or beside Directions unless `canAdvance`. */
export function JobFooter({
  canAdvance,
  job,
  unloggedQty,
}: NextStateButtonProps & { canAdvance: boolean }): ReactElement {
  return (
    <ScreenFooter>
      <PanicActionRow>
        {canAdvance ? (
          <NextStateButton job={job} unloggedQty={unloggedQty} />
        ) : (
          <DirectionsButton
            size="large"
            kind="tinted"
            destination={getInteriorPoint(job.geometry)}
          />
        )}
      </PanicActionRow>
    </ScreenFooter>
  );
}
