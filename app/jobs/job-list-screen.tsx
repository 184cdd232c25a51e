import { JOB_STATES, type JobState } from '@windrow/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  FilterStrip,
  RecordList,
  Row,
  ScreenFooter,
  SearchBar,
} from '@/components/design-system';
import { JobRow } from '@/components/jobs/job-row';
import { TabHeader } from '@/components/navigation/tab-header';
import { useMembership } from '@/contexts/session-context';
import { useLinks } from '@/hooks/use-app-navigation';
import { useJobList } from '@/hooks/use-jobs';
import { usePermission } from '@/hooks/use-permission';

export function JobListScreen(): ReactElement {
  const { t } = useTranslation();
  const getLink = useLinks();
  const { member } = useMembership();
  const canManage = usePermission('manage_jobs');
  const [searchText, setSearchText] = useState('');
  const [state, setState] = useState<JobState>();
  return (
    <Column isFlexible>
      <TabHeader
        icon="clipboard-outline"
        title={t(canManage ? 'jobs.title' : 'jobs.ownTitle')}
        isFollowedByControls
      />
      <SearchBar label={t('jobs.search')} text={searchText} onChange={setSearchText} />
      <FilterStrip
        choices={[undefined, ...JOB_STATES].map((value) => ({
          value,
          label: t(value ? `jobs.states.${value}` : 'common.all'),
        }))}
        value={state}
        onChange={setState}
      />
      <RecordList
        list={useJobList({ searchText, state, operatorId: canManage ? undefined : member.id })}
        renderItem={(job) => <JobRow job={job} />}
        header={
          canManage && (
            <Row>
              <Button
                isFlexible
                size="small"
                kind="outline"
                icon="calendar-outline"
                label={t('jobs.plan.title')}
                onPress={getLink('PlanJobs')}
              />
              <Button
                isFlexible
                size="small"
                kind="outline"
                icon="people-outline"
                label={t('jobs.reassign.action')}
                onPress={getLink('ReassignJobs')}
              />
            </Row>
          )
        }
        isFiltered={searchText !== '' || state !== undefined}
        emptyState={{ icon: 'tractor', title: t(canManage ? 'jobs.empty' : 'jobs.ownEmpty') }}
      />
      {canManage && (
        <ScreenFooter>
          <Button icon="add" label={t('jobs.create')} onPress={getLink('JobForm')} />
        </ScreenFooter>
      )}
    </Column>
  );
}
