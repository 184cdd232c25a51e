import { z } from 'zod';

import { hasPermission, requireAccess } from '../access/permissions';
import { createFieldError, DomainError } from '../errors';
import { LIMITS } from '../limits';
import { PRODUCT_UNITS, type ProductUnit } from '../records/enums';
import type { Job } from '../records/record-types';
import { idInputSchema, idSchema, quantitySchema } from '../validation/field-schemas';
import { sumQuantities } from '../values/decimals';
import { hasConcurrentEdit } from './core/conflicts';
import { defineMutation, type MutationContext } from './core/mutation-definition';
import { notifyManagers } from './core/notify-members';
import { insertRecord, requireRecord, writeFields } from './core/record-operations';
import { canWorkOnJob, JOB_WORK_ACCESS, requireJobAssignment } from './job-mutations';

export const productionLogFieldsSchema = z.strictObject({
  qty: quantitySchema,
  machineId: idSchema.nullish(),
});

/**
 * Requires `job` to be in progress and assigned to the author, as far as the author knew.
 * `isLate` is true when it was concurrently closed or the author was concurrently unassigned.
 */
function requireLoggableJob(context: MutationContext, job: Job): { isLate: boolean } {
  const wasUnassigned =
    !canWorkOnJob(context.member, job) &&
    job.formerOperatorIds.includes(context.member.id) &&
    hasConcurrentEdit(context, job, 'operatorIds');
  if (!wasUnassigned) requireJobAssignment(context, job);
  if (job.state === 'in_progress') return { isLate: wasUnassigned };

  // The job is still planned when the unassignment also rejected the author's startJob.
  const wasInProgress =
    job.state === 'planned' ? wasUnassigned : hasConcurrentEdit(context, job, 'state');
  if (wasInProgress) return { isLate: true };
  throw new DomainError(
    'invalid_state',
    `job ${job.id} is in state ${job.state}, expected in_progress`,
  );
}

/** A job's product can change before an offline start arrives, which would turn bales into tonnes. */
async function requireJobUnit(
  context: MutationContext,
  job: Job,
  unit: ProductUnit,
): Promise<void> {
  const product = await requireRecord(context, 'products', job.productId);
  if (product.unit === unit) return;
  throw new DomainError(
    'invalid_state',
    `unit ${unit} differs from unit ${product.unit} of job ${job.id}`,
    { unit: 'product_mismatch' },
  );
}

async function addProducedQty(
  context: MutationContext,
  job: Job,
  qtyDelta: number,
  isLate: boolean,
): Promise<void> {
  const producedQty = sumQuantities([job.producedQty, qtyDelta]);
  if (producedQty >= LIMITS.quantity) throw createFieldError('qty', 'too_large');
  await writeFields(context, 'jobs', job, { producedQty });
  if (isLate) await notifyManagers(context, 'late_production_logged', job.id, 'manage_jobs');
}

export const productionMutations = {
  logProduction: defineMutation({
    access: JOB_WORK_ACCESS,
    inputSchema: productionLogFieldsSchema.extend({
      id: idSchema,
      jobId: idSchema,
      /** The unit in which the author counted `qty`. */
      unit: z.enum(PRODUCT_UNITS).optional(),
    }),
    async handleInput(context, { id, jobId, qty, unit, machineId = null }) {
      const job = await requireRecord(context, 'jobs', jobId, 'jobId');
      const { isLate } = requireLoggableJob(context, job);
      if (unit) await requireJobUnit(context, job, unit);
      if (machineId) await requireRecord(context, 'machines', machineId, 'machineId');
      await insertRecord(context, 'productionLogs', {
        id,
        jobId,
        qty,
        machineId,
        memberId: context.member.id,
        loggedAt: context.occurredAt,
        isLate,
        voidedAt: null,
      });
      await addProducedQty(context, job, qty, isLate);
    },
  }),

  voidProductionLog: defineMutation({
    access: JOB_WORK_ACCESS,
    inputSchema: idInputSchema,
    async handleInput(context, { id }) {
      const log = await requireRecord(context, 'productionLogs', id);
      if (log.memberId !== context.member.id) requireAccess(context.member, ['manage_jobs']);
      if (hasConcurrentEdit(context, log, 'voidedAt')) return;
      if (log.voidedAt) {
        throw new DomainError('invalid_state', `production log ${id} is already voided`);
      }

      const job = await requireRecord(context, 'jobs', log.jobId);
      const isLate =
        !hasPermission(context.member, 'manage_jobs') && requireLoggableJob(context, job).isLate;
      await writeFields(context, 'productionLogs', log, {
        voidedAt: context.occurredAt,
        isLate: log.isLate || isLate,
      });
      await addProducedQty(context, job, -log.qty, isLate);
    },
  }),
};
