import { z } from 'zod';

import { hasPermission, type MemberAccess } from '../access/permissions';
import { requireWritableFields } from '../access/redaction';
import { createFieldError, DomainError } from '../errors';
import { reconcileShipmentPostings } from '../postings/shipment-postings';
import type { FieldsOf } from '../records/collections';
import { PRODUCT_UNITS, SHIPMENT_DEST_TYPES, SHIPMENT_SOURCE_TYPES } from '../records/enums';
import type { Shipment } from '../records/record-types';
import {
  idSchema,
  nameSchema,
  positiveMoneySchema,
  quantitySchema,
} from '../validation/field-schemas';
import { requireAssignableMembers } from './core/assignment';
import { defineMutation, type MutationContext } from './core/mutation-definition';
import { notifyMembers } from './core/notify-members';
import { insertRecord, requireRecord } from './core/record-operations';
import { requireValidDestination, requireValidPricing } from './shipment-rules';

export const shipmentFieldsSchema = z.strictObject({
  plate: nameSchema,
  driverId: idSchema.nullish(),
  sourceType: z.enum(SHIPMENT_SOURCE_TYPES),
  sourceId: idSchema,
  destType: z.enum(SHIPMENT_DEST_TYPES),
  destId: idSchema,
  productId: idSchema,
  qty: quantitySchema,
  unitPrice: positiveMoneySchema.nullish(),
  priceUnit: z.enum(PRODUCT_UNITS).nullish(),
});

type ShipmentTerms = Pick<Shipment, 'id' | keyof z.output<typeof shipmentFieldsSchema>>;

export function canRepeatShipment(member: MemberAccess, shipment: Shipment): boolean {
  if (hasPermission(member, 'manage_shipments')) return true;
  return hasPermission(member, 'repeat_shipments') && shipment.driverId === member.id;
}

export async function assignDriver(
  context: MutationContext,
  shipmentId: string,
  driverId: string,
): Promise<void> {
  await requireAssignableMembers(context, [driverId], 'driverId');
  await notifyMembers(context, 'shipment_assigned', shipmentId, ({ id }) => id === driverId);
}

/** Validates the source and returns its job's season, or the product's active season for a stack. */
async function resolveSeasonId(
  context: MutationContext,
  { sourceType, sourceId, productId }: ShipmentTerms,
): Promise<string | null> {
  const source = await requireRecord(
    context,
    sourceType === 'job' ? 'jobs' : 'stacks',
    sourceId,
    'sourceId',
  );
  if (source.productId !== productId) throw createFieldError('productId', 'product_mismatch');
  if ('seasonId' in source) return source.seasonId;
  const [activeSeason] = await context.store.findRecords('seasons', { productId, active: true });
  return activeSeason?.id ?? null;
}

async function insertShipment(context: MutationContext, terms: ShipmentTerms): Promise<void> {
  const fields: FieldsOf<'shipments'> & { id: string } = {
    ...terms,
    seasonId: await resolveSeasonId(context, terms),
    state: 'loaded',
    loadedAt: context.occurredAt,
    startedAt: null,
    deliveredAt: null,
    reversedAt: null,
    grossKg: null,
    tareKg: null,
    ticketNo: null,
    corrections: [],
  };
  await requireValidDestination(context, fields);
  await requireValidPricing(context, fields);
  if (terms.driverId) await assignDriver(context, terms.id, terms.driverId);
  await reconcileShipmentPostings(context, await insertRecord(context, 'shipments', fields), null);
}

export const shipmentLoadingMutations = {
  createShipment: defineMutation({
    access: ['manage_shipments'],
    inputSchema: shipmentFieldsSchema.extend({ id: idSchema }),
    async handleInput(context, input) {
      requireWritableFields(context.member, 'shipments', input);
      const product = await requireRecord(context, 'products', input.productId, 'productId');
      await insertShipment(context, {
        ...input,
        driverId: input.driverId ?? null,
        unitPrice: input.unitPrice ?? null,
        priceUnit: input.priceUnit ?? product.unit,
      });
    },
  }),

  repeatShipment: defineMutation({
    access: ['manage_shipments', 'repeat_shipments'],
    inputSchema: z.strictObject({
      id: idSchema,
      templateShipmentId: idSchema,
      qty: quantitySchema,
    }),
    async handleInput(context, { id, templateShipmentId, qty }) {
      const template = await requireRecord(
        context,
        'shipments',
        templateShipmentId,
        'templateShipmentId',
      );
      if (!canRepeatShipment(context.member, template)) {
        throw new DomainError(
          'permission_denied',
          `member ${context.member.id} is not the driver of templateShipmentId ${templateShipmentId}`,
        );
      }
      await insertShipment(context, { ...template, id, qty });
    },
  }),
};
