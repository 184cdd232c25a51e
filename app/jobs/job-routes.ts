import type { RecordFormParams } from '@/hooks/use-app-navigation';

import type { RouteDefinition } from '../navigation/route-definition';
import { JobDetailScreen } from './job-detail-screen';
import { JobFormScreen } from './job-form-screen';
import { PlanJobsScreen } from './plan-jobs-screen';
import { ReassignJobsScreen } from './reassign-jobs-screen';

export interface JobRouteParams {
  JobDetail: { id: string };
  JobForm: (RecordFormParams & { parcelId?: string }) | undefined;
  PlanJobs: undefined;
  ReassignJobs: undefined;
}

export const jobRoutes: RouteDefinition[] = [
  { name: 'JobDetail', component: JobDetailScreen, titleKey: 'jobs.detailTitle' },
  {
    name: 'JobForm',
    component: JobFormScreen,
    titleKey: 'jobs.create',
    editTitleKey: 'jobs.edit',
    access: ['manage_jobs'],
  },
  {
    name: 'PlanJobs',
    component: PlanJobsScreen,
    titleKey: 'jobs.plan.title',
    access: ['manage_jobs'],
  },
  {
    name: 'ReassignJobs',
    component: ReassignJobsScreen,
    titleKey: 'jobs.reassign.title',
    access: ['manage_jobs'],
  },
];
