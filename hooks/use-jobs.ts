import type { UseQueryResult } from '@tanstack/react-query';
import type { ProductionLog } from '@windrow/domain';

import {
  jobDetailQuery,
  jobListQuery,
  openJobKeysQuery,
  openJobListQuery,
  productionLogListQuery,
  sourceJobsQuery,
  type JobDetail,
  type JobFilter,
  type JobItem,
  type JobKeys,
  type SourceJob,
} from '@/services/database/queries/job-queries';

import { useLocalList, useLocalQuery, type LocalList } from './use-local-query';

export function useJobList(filter: JobFilter): LocalList<JobItem> {
  return useLocalList(jobListQuery, filter);
}

export function useSourceJobs(): UseQueryResult<SourceJob[]> {
  return useLocalQuery(sourceJobsQuery, null);
}

export function useJobDetail(id: string): UseQueryResult<JobDetail | null> {
  return useLocalQuery(jobDetailQuery, id);
}

export function useProductionLogs(jobId: string): LocalList<ProductionLog> {
  return useLocalList(productionLogListQuery, { jobId });
}

export function useOpenJobList(filter: Omit<JobFilter, 'state'>): LocalList<JobItem> {
  return useLocalList(openJobListQuery, filter);
}

export function useOpenJobKeys(
  filter: Omit<JobFilter, 'state'> = { searchText: '' },
): UseQueryResult<JobKeys[]> {
  return useLocalQuery(openJobKeysQuery, filter);
}
