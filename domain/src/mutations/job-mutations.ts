import { z } from 'zod';

import { hasPermission, type AccessRule, type MemberAccess } from '../access/permissions';
import { isJobOpen } from '../calculations/job-calculations';
import { DomainError } from '../errors';
import type { JobState } from '../records/enums';
import type { Job } from '../records/record-types';
import {
  calendarDateSchema,
  idInputSchema,
  idListSchema,
  idSchema,
} from '../validation/field-schemas';
import { requireAssignableMembers } from './core/assignment';
import {
  hasConcurrentEdit,
  omitSupersededChanges,
  shouldTransition,
  type StateTransition,
} from './core/conflicts';
import { defineMutation, type MutationContext } from './core/mutation-definition';
import { notifyMembers } from './core/notify-members';
import {
  hasRecord,
  insertRecord,
  requireRecord,
  requireRecords,
  writeFields,
} from './core/record-operations';
import { requireCurrentParcel } from './parcel-mutations';

export const JOB_WORK_ACCESS: AccessRule = ['manage_jobs', 'log_production'];

const TRANSITIONS: Record<'start' | 'finish' | 'cancel', StateTransition<JobState>> = {
  start: { sourceStates: ['planned'], reachedStates: ['in_progress', 'done'] },
  finish: { sourceStates: ['in_progress'], reachedStates: ['done'] },
  cancel: { sourceStates: ['planned', 'in_progress'], reachedStates: ['cancelled'] },
};

export const jobFieldsSchema = z.strictObject({
  parcelId: idSchema,
  seasonId: idSchema,
  machineIds: idListSchema.optional(),
  operatorIds: idListSchema.optional(),
  plannedDate: calendarDateSchema.nullish(),
});

/** Reports whether `member` may start, finish and log production on `job`. */
export function canWorkOnJob(member: MemberAccess, job: Job): boolean {
  if (hasPermission(member, 'manage_jobs')) return true;
  return hasPermission(member, 'log_production') && job.operatorIds.includes(member.id);
}

export function requireJobAssignment({ member }: MutationContext, job: Job): void {
  if (canWorkOnJob(member, job)) return;
  throw new DomainError(
    'permission_denied',
    `member ${member.id} is not assigned to job ${job.id}`,
  );
}

async function assignOperators(
  context: MutationContext,
  jobId: string,
  memberIds: string[],
): Promise<void> {
  if (memberIds.length === 0) return;
  await requireAssignableMembers(context, memberIds, 'operatorIds');
  await notifyMembers(context, 'job_assigned', jobId, ({ id }) => memberIds.includes(id));
}

/** Returns the product of `seasonId`, provided that no recorded quantity ties `job` to its season. */
async function resolveSeasonChange(
  context: MutationContext,
  job: Job,
  seasonId: string,
): Promise<string> {
  const { productId } = await requireRecord(context, 'seasons', seasonId, 'seasonId');
  const isProductLocked =
    productId !== job.productId && (job.state !== 'planned' || job.producedQty > 0);
  if (isProductLocked || (await hasRecord(context, 'shipments', { sourceId: job.id }))) {
    throw new DomainError('has_linked_records', `job ${job.id} has production or shipments`, {
      seasonId: 'locked',
    });
  }
  return productId;
}

export const jobMutations = {
  createJob: defineMutation({
    access: ['manage_jobs'],
    inputSchema: jobFieldsSchema.extend({ id: idSchema }),
    async handleInput(context, input) {
      const { id, seasonId, machineIds = [], operatorIds = [], plannedDate = null } = input;
      const parcel = await requireCurrentParcel(context, input.parcelId, 'parcelId');
      const season = await requireRecord(context, 'seasons', seasonId, 'seasonId');
      await requireRecords(context, 'machines', machineIds, 'machineIds');
      await insertRecord(context, 'jobs', {
        id,
        parcelId: parcel.id,
        seasonId,
        productId: season.productId,
        machineIds,
        operatorIds,
        formerOperatorIds: [],
        plannedDate,
        state: 'planned',
        producedQty: 0,
        createdAt: context.occurredAt,
        startedAt: null,
        finishedAt: null,
      });
      await assignOperators(context, id, operatorIds);
    },
  }),

  updateJob: defineMutation({
    access: ['manage_jobs'],
    inputSchema: jobFieldsSchema.partial().extend({ id: idSchema }),
    async handleInput(context, { id, ...input }) {
      const job = await requireRecord(context, 'jobs', id);
      if (!isJobOpen(job) && !hasConcurrentEdit(context, job, 'state')) {
        throw new DomainError('invalid_state', `job ${id} is in state ${job.state}`);
      }

      const changes: Partial<Job> = omitSupersededChanges(context, job, input);
      const { parcelId, seasonId, machineIds = [], operatorIds } = changes;
      await requireRecords(context, 'machines', machineIds, 'machineIds');
      if (parcelId) {
        changes.parcelId = (await requireCurrentParcel(context, parcelId, 'parcelId')).id;
      }
      if (seasonId && seasonId !== job.seasonId) {
        changes.productId = await resolveSeasonChange(context, job, seasonId);
      }
      if (operatorIds) {
        await assignOperators(
          context,
          id,
          operatorIds.filter((memberId) => !job.operatorIds.includes(memberId)),
        );
        changes.formerOperatorIds = [...job.formerOperatorIds, ...job.operatorIds].filter(
          (memberId) => !operatorIds.includes(memberId),
        );
      }
      await writeFields(context, 'jobs', job, changes);
    },
  }),

  startJob: defineMutation({
    access: JOB_WORK_ACCESS,
    inputSchema: idInputSchema,
    async handleInput(context, { id }) {
      const job = await requireRecord(context, 'jobs', id);
      requireJobAssignment(context, job);
      if (!shouldTransition(context, job, TRANSITIONS.start)) return;
      await writeFields(context, 'jobs', job, {
        state: 'in_progress',
        startedAt: context.occurredAt,
      });
    },
  }),

  finishJob: defineMutation({
    access: JOB_WORK_ACCESS,
    inputSchema: idInputSchema,
    async handleInput(context, { id }) {
      const job = await requireRecord(context, 'jobs', id);
      requireJobAssignment(context, job);
      if (!shouldTransition(context, job, TRANSITIONS.finish)) return;
      await writeFields(context, 'jobs', job, { state: 'done', finishedAt: context.occurredAt });
    },
  }),

  cancelJob: defineMutation({
    access: ['manage_jobs'],
    inputSchema: idInputSchema,
    async handleInput(context, { id }) {
      const job = await requireRecord(context, 'jobs', id);
      if (!shouldTransition(context, job, TRANSITIONS.cancel)) return;
      await writeFields(context, 'jobs', job, { state: 'cancelled' });
    },
  }),
};
