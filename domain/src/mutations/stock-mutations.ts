import { z } from 'zod';

import type { AccessRule } from '../access/permissions';
import { createFieldError, DomainError } from '../errors';
import { appendStockMovements } from '../postings/stock-postings';
import { STOCK_ADJUSTMENT_REASONS } from '../records/enums';
import {
  archivableUpdateShape,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  optionalNoteSchema,
  signedQuantitySchema,
} from '../validation/field-schemas';
import { defineDeleteMutation, requireNoLinkedRecords } from './core/delete-mutation';
import { defineMutation } from './core/mutation-definition';
import { insertRecord, requireRecord, updateRecord } from './core/record-operations';

const access: AccessRule = ['manage_stock'];

export const warehouseFieldsSchema = z.strictObject({
  name: nameSchema,
  location: z.strictObject({ lat: latitudeSchema, lng: longitudeSchema }),
});

export const stackFieldsSchema = z.strictObject({
  warehouseId: idSchema,
  name: nameSchema,
  productId: idSchema,
});

export const stockMutations = {
  createWarehouse: defineMutation({
    access,
    inputSchema: warehouseFieldsSchema.extend({ id: idSchema }),
    async handleInput(context, input) {
      await insertRecord(context, 'warehouses', { ...input, status: 'active' });
    },
  }),

  updateWarehouse: defineMutation({
    access,
    inputSchema: warehouseFieldsSchema.partial().extend(archivableUpdateShape),
    async handleInput(context, { id, ...changes }) {
      await updateRecord(context, 'warehouses', id, changes);
    },
  }),

  deleteWarehouse: defineDeleteMutation('warehouses', access),

  createStack: defineMutation({
    access,
    inputSchema: stackFieldsSchema.extend({ id: idSchema }),
    async handleInput(context, input) {
      await requireRecord(context, 'warehouses', input.warehouseId, 'warehouseId');
      await requireRecord(context, 'products', input.productId, 'productId');
      await insertRecord(context, 'stacks', { ...input, qty: 0, status: 'active' });
    },
  }),

  updateStack: defineMutation({
    access,
    inputSchema: stackFieldsSchema.partial().extend(archivableUpdateShape),
    async handleInput(context, { id, ...changes }) {
      const stack = await requireRecord(context, 'stacks', id);
      const { warehouseId, productId } = changes;
      if (warehouseId) await requireRecord(context, 'warehouses', warehouseId, 'warehouseId');
      if (productId && productId !== stack.productId) {
        await requireRecord(context, 'products', productId, 'productId');
        await requireNoLinkedRecords(context, 'stacks', id, 'productId');
      }
      await updateRecord(context, 'stacks', id, changes);
    },
  }),

  deleteStack: defineDeleteMutation('stacks', access),

  adjustStock: defineMutation({
    access,
    inputSchema: z.strictObject({
      id: idSchema,
      stackId: idSchema,
      qtyDelta: signedQuantitySchema.refine((qtyDelta) => qtyDelta !== 0, 'must_not_be_zero'),
      reason: z.enum(STOCK_ADJUSTMENT_REASONS),
      expectedQty: signedQuantitySchema.nonnegative().nullish(),
      note: optionalNoteSchema,
    }),
    async handleInput(context, { id, stackId, qtyDelta, reason, expectedQty = null, note = null }) {
      if (reason === 'opening' && qtyDelta < 0) {
        throw createFieldError('qtyDelta', 'must_be_positive');
      }
      if (reason === 'loss' && qtyDelta > 0) throw createFieldError('qtyDelta', 'must_be_negative');
      if (reason === 'recount' && expectedQty === null) {
        throw createFieldError('expectedQty', 'required');
      }

      const stack = await requireRecord(context, 'stacks', stackId, 'stackId');
      if (expectedQty !== null && expectedQty !== stack.qty) {
        throw new DomainError(
          'invalid_state',
          `expectedQty ${expectedQty} differs from qty ${stack.qty} of stack ${stackId}`,
          { expectedQty: 'stock_changed' },
          { stackId, availableQty: stack.qty },
        );
      }
      await appendStockMovements(context, stackId, [
        {
          id,
          qtyDelta,
          refType: 'adjustment',
          refId: id,
          at: context.occurredAt,
          reason,
          expectedQty,
          note,
        },
      ]);
    },
  }),
};
