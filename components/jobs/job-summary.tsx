import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, ValueRow } from '@/components/design-system';
import { useFormatter } from '@/contexts/session-context';
import { useLinks } from '@/hooks/use-app-navigation';
import { useMemberNames } from '@/hooks/use-members';
import type { JobDetail } from '@/services/database/queries/job-queries';

export function JobSummary({ job }: { job: JobDetail }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getLink = useLinks();
  const getMemberName = useMemberNames();
  return (
    <RowGroup>
      <ValueRow
        label={t('jobs.parcelArea')}
        value={formatter.formatArea(job.areaM2)}
        onPress={getLink('ParcelDetail', { id: job.parcelId })}
      />
      <ValueRow
        label={t('jobs.operators')}
        value={job.operatorIds.map(getMemberName).join(', ') || t('jobs.unassigned')}
      />
      <ValueRow
        label={t('machines.title')}
        value={job.machines.map(({ name }) => name).join(', ') || t('jobs.unassigned')}
      />
      {job.plannedDate && (
        <ValueRow label={t('fields.plannedDate')} value={formatter.formatDate(job.plannedDate)} />
      )}
      {job.startedAt && (
        <ValueRow label={t('jobs.startedAt')} value={formatter.formatDateTime(job.startedAt)} />
      )}
      {job.finishedAt && (
        <ValueRow label={t('jobs.finishedAt')} value={formatter.formatDateTime(job.finishedAt)} />
      )}
    </RowGroup>
  );
}
