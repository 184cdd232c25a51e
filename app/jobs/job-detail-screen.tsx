import { canWorkOnJob, isJobOpen } from '@windrow/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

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
import { CancelJobButton } from '@/components/jobs/cancel-job-button';
import { JobFooter } from '@/components/jobs/job-footer';
import { JobLoadSummary } from '@/components/jobs/job-load-summary';
import { JobStateBadge } from '@/components/jobs/job-row';
import { JobSummary } from '@/components/jobs/job-summary';
import { ProductionLogRow } from '@/components/jobs/production-log-row';
import { ProductionLogger } from '@/components/jobs/production-logger';
import { DirectionsButton } from '@/components/map/directions-button';
import { HeaderAction } from '@/components/navigation/header-action';
import { useFormatter, useMembership } from '@/contexts/session-context';
import { useLinks, type ScreenProps } from '@/hooks/use-app-navigation';
import { useJobDetail, useProductionLogs } from '@/hooks/use-jobs';
import { joinDetails } from '@/lib/formatter';
import { getInteriorPoint } from '@/lib/interior-point';
import type { JobDetail } from '@/services/database/queries/job-queries';

interface JobOverviewProps {
  job: JobDetail;
  /** Whether the job is open and the member may work on it. */
  canAdvance: boolean;
  onQtyChange(qty: number): void;
}

function JobOverview({ job, canAdvance, onQtyChange }: JobOverviewProps): ReactElement {
  const { t } = useTranslation();
  const getLink = useLinks();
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
          <Typography variant="figure" style={styles.producedQty}>
            {producedQty}
          </Typography>
        </Row>
        {job.state === 'in_progress' && canAdvance && (
          <ProductionLogger job={job} onQtyChange={onQtyChange} />
        )}
      </Card>
      {job.state !== 'planned' && <JobLoadSummary job={job} />}
      <JobSummary job={job} />
      {canAdvance && (
        <DirectionsButton kind="tinted" destination={getInteriorPoint(job.geometry)} />
      )}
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

function JobDetailView({ job }: { job: JobDetail }): ReactElement {
  const { t } = useTranslation();
  const { member } = useMembership();
  const [unloggedQty, setUnloggedQty] = useState(0);
  const canAdvance = isJobOpen(job) && canWorkOnJob(member, job);
  return (
    <Column isFlexible>
      <RecordList
        list={useProductionLogs(job.id)}
        header={<JobOverview job={job} canAdvance={canAdvance} onQtyChange={setUnloggedQty} />}
        renderItem={(log) => <ProductionLogRow log={log} job={job} />}
        emptyState={{
          icon: 'list-outline',
          title: t('jobs.noLogs'),
          message: isJobOpen(job) ? t('jobs.noLogsHint') : undefined,
        }}
      />
      <JobFooter job={job} canAdvance={canAdvance} unloggedQty={unloggedQty} />
    </Column>
  );
}

export function JobDetailScreen({ route: { params } }: ScreenProps<'JobDetail'>): ReactElement {
  return (
    <QueryView result={useJobDetail(params.id)}>
      {/* A notification tap can replace `params.id`, and an entered quantity must not carry over. */}
      {(job) => <JobDetailView key={job.id} job={job} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({ producedQty: { textAlign: 'right' } });
