import { z } from 'zod';

import type { AccessRule } from '../access/permissions';
import { createFieldError, DomainError } from '../errors';
import { PRODUCT_UNITS } from '../records/enums';
import type { Season } from '../records/record-types';
import {
  archivableUpdateShape,
  calendarDateSchema,
  idInputSchema,
  idSchema,
  nameSchema,
} from '../validation/field-schemas';
import { omitSupersededChanges } from './core/conflicts';
import { defineDeleteMutation, requireNoLinkedRecords } from './core/delete-mutation';
import { defineMutation, type MutationContext } from './core/mutation-definition';
import {
  hasRecord,
  insertRecord,
  requireRecord,
  updateRecord,
  writeFields,
} from './core/record-operations';

const access: AccessRule = ['manage_seasons'];

export const productFieldsSchema = z.strictObject({
  name: nameSchema,
  unit: z.enum(PRODUCT_UNITS),
});

export const seasonFieldsSchema = z.strictObject({
  productId: idSchema,
  name: nameSchema,
  start: calendarDateSchema,
  end: calendarDateSchema,
});

function requireOrderedDates({ start, end }: Pick<Season, 'start' | 'end'>): void {
  if (end < start) throw createFieldError('end', 'end_before_start');
}

async function needsActiveSeason(context: MutationContext, productId: string): Promise<boolean> {
  return !(await hasRecord(context, 'seasons', { productId, active: true }));
}

export const seasonMutations = {
  createProduct: defineMutation({
    access,
    inputSchema: productFieldsSchema.extend({ id: idSchema }),
    async handleInput(context, input) {
      await insertRecord(context, 'products', { ...input, status: 'active' });
    },
  }),

  updateProduct: defineMutation({
    access,
    inputSchema: productFieldsSchema.partial().extend(archivableUpdateShape),
    async handleInput(context, { id, ...changes }) {
      const product = await requireRecord(context, 'products', id);
      if (changes.unit && changes.unit !== product.unit) {
        // A new unit would reinterpret recorded quantities, turning 40 bales into 40 tonnes.
        const filter = { productId: id };
        if (
          (await hasRecord(context, 'jobs', filter)) ||
          (await hasRecord(context, 'stacks', filter))
        ) {
          throw new DomainError('has_linked_records', `a job or stack references product ${id}`, {
            unit: 'locked',
          });
        }
      }
      await updateRecord(context, 'products', id, changes);
    },
  }),

  deleteProduct: defineDeleteMutation('products', access),

  createSeason: defineMutation({
    access,
    inputSchema: seasonFieldsSchema.extend({ id: idSchema }),
    async handleInput(context, input) {
      requireOrderedDates(input);
      await requireRecord(context, 'products', input.productId, 'productId');
      const active = await needsActiveSeason(context, input.productId);
      await insertRecord(context, 'seasons', { ...input, active, status: 'active' });
    },
  }),

  updateSeason: defineMutation({
    access,
    inputSchema: seasonFieldsSchema.partial().extend(archivableUpdateShape),
    async handleInput(context, { id, ...input }) {
      const season = await requireRecord(context, 'seasons', id);
      const changes: Partial<Season> = omitSupersededChanges(context, season, input);
      requireOrderedDates({ ...season, ...changes });
      if (changes.productId && changes.productId !== season.productId) {
        await requireRecord(context, 'products', changes.productId, 'productId');
        await requireNoLinkedRecords(context, 'seasons', id, 'productId');
        changes.active = await needsActiveSeason(context, changes.productId);
      }
      if ((changes.status ?? season.status) === 'archived') changes.active = false;
      await writeFields(context, 'seasons', season, changes);
    },
  }),

  activateSeason: defineMutation({
    access,
    inputSchema: idInputSchema,
    async handleInput(context, { id }) {
      const season = await requireRecord(context, 'seasons', id);
      if (season.status === 'archived') {
        throw new DomainError('invalid_state', `season ${id} is archived`);
      }
      if (season.active) return;
      const [activeSeason] = await context.store.findRecords('seasons', {
        productId: season.productId,
        active: true,
      });
      if (activeSeason) await writeFields(context, 'seasons', activeSeason, { active: false });
      await writeFields(context, 'seasons', season, { active: true });
    },
  }),

  deleteSeason: defineDeleteMutation('seasons', access),
};
