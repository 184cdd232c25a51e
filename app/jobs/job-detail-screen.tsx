import { canWorkOnJob, isJobOpen } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Column,
  DetailHeading,
  QueryView,
  RecordList,
  Row,
  Section,
  Typography,
} from '@/components/design-system';
import { JobLoadSummary } from '@/components/jobs/job-load-summary';
import { JobStateBadge } from '@/components/jobs/job-row';
import { JobSummary } from '@/components/jobs/job-summary';
import { CancelJobButton, JobFooter } from '@/components/jobs/job-transition-buttons';
import { ProductionLogRow } from '@/components/jobs/production-log-row';
import { ProductionLogger } from '@/components/jobs/production-logger';
import { HeaderAction } from '@/components/navigation/header-action';
import { useFormatter, useMembership } from '@/contexts/session-context';
import { useLinks, type ScreenProps } from '@/hooks/use-app-navigation';
import { useJobDetail, useProductionLogs } from '@/hooks/use-jobs';
import { joinDetails } from '@/lib/formatter';
import type { JobDetail } from '@/services/database/queries/job-queries';

function JobOverview({ job }: { job: JobDetail }): ReactElement {
  const { t } = useTranslation();
  const getLink = useLinks();
  const { member } = useMembership();
  const producedQty = useFormatter().formatQuantity(job.producedQty, job.product.unit);
  return (
    <>
      <HeaderAction
        label={t('jobs.assign')}
        onPress={isJobOpen(job) ? getLink('JobForm', { id: job.id }) : undefined}
      />
      <DetailHeading
        title={job.parcelName}
        subtitle={joinDetails(job.farmerName, job.product.name, job.seasonName)}
        badge={<JobStateBadge state={job.state} />}
      />
      <Card>
        <Row isSpread accessible aria-label={`${t('jobs.produced')} ${producedQty}`}>
          <Typography tone="muted">{t('jobs.produced')}</Typography>
          <Typography variant="figure">{producedQty}</Typography>
        </Row>
        {job.state === 'in_progress' && canWorkOnJob(member, job) && <ProductionLogger job={job} />}
      </Card>
      {job.state !== 'planned' && <JobLoadSummary job={job} />}
      <JobSummary job={job} />
      {(job.state === 'in_progress' || job.state === 'done') && (
        <Button
          kind="tinted"
          icon="truck-outline"
          label={t('shipments.create')}
          onPress={getLink('ShipmentForm', { sourceType: 'job', sourceId: job.id })}
        />
      )}
      <CancelJobButton job={job} />
      <Section title={t('jobs.logs')} />
    </>
  );
}

export function JobDetailScreen({ route: { params } }: ScreenProps<'JobDetail'>): ReactElement {
  const { t } = useTranslation();
  const logs = useProductionLogs(params.id);
  return (
    <QueryView result={useJobDetail(params.id)}>
      {(job) => (
        <Column isFlexible>
          <RecordList
            list={logs}
            header={<JobOverview job={job} />}
            renderItem={(log) => <ProductionLogRow log={log} job={job} />}
            emptyState={{
              icon: 'list-outline',
              title: t('jobs.noLogs'),
              message: isJobOpen(job) ? t('jobs.noLogsHint') : undefined,
            }}
          />
          <JobFooter job={job} />
        </Column>
      )}
    </QueryView>
  );
}
