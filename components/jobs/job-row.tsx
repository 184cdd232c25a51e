import type { JobState } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordRow, StatusBadge, Typography } from '@/components/design-system';
import { JOB_STATE_TONES } from '@/constants/state-tones';
import { useFormatter } from '@/contexts/session-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { joinDetails } from '@/lib/formatter';
import type { JobItem } from '@/services/database/queries/job-queries';

export function JobStateBadge({ state }: { state: JobState }): ReactElement {
  const { t } = useTranslation();
  return <StatusBadge tone={JOB_STATE_TONES[state]} label={t(`jobs.states.${state}`)} />;
}

/** `onOpen` runs before Job Detail opens. */
export function JobRow({ job, onOpen }: { job: JobItem; onOpen?: () => void }): ReactElement {
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  return (
    <RecordRow
      icon="tractor"
      title={job.parcelName}
      details={[
        job.farmerName,
        joinDetails(job.product.name, !job.plannedDate && job.seasonName),
        job.plannedDate && formatter.formatDate(job.plannedDate),
      ]}
      trailing={
        <>
          <JobStateBadge state={job.state} />
          {job.producedQty > 0 && (
            <Typography variant="bodyStrong">
              {formatter.formatQuantity(job.producedQty, job.product.unit)}
            </Typography>
          )}
        </>
      }
      onPress={() => {
        onOpen?.();
        navigation.navigate('JobDetail', { id: job.id });
      }}
    />
  );
}
