import { createFieldError, DomainError } from '../errors';
import { LIMITS } from '../limits';
import { deriveRecordId } from '../mutations/core/derived-id';
import type { MutationContext } from '../mutations/core/mutation-definition';
import { insertRecord, requireRecord, writeFields } from '../mutations/core/record-operations';
import type { FieldsOf } from '../records/collections';
import type { StockMovement } from '../records/record-types';
import { getLatestTime } from '../values/calendar-dates';
import { sumQuantities } from '../values/decimals';
import type { PostingSource } from './ledger-postings';

export type StockChange = Pick<StockMovement, 'stackId' | 'qtyDelta'>;

type MovementInput = Omit<FieldsOf<'stockMovements'>, 'stackId' | 'createdBy'> & { id: string };

/** Appends `movements` to one stack and keeps its qty equal to their running sum. */
export async function appendStockMovements(
  context: MutationContext,
  stackId: string,
  movements: MovementInput[],
): Promise<void> {
  const stack = await requireRecord(context, 'stacks', stackId, 'stackId');
  const qtyDelta = sumQuantities(movements.map((movement) => movement.qtyDelta));
  const qty = sumQuantities([stack.qty, qtyDelta]);
  if (qty < 0) {
    const message = `qty ${-qtyDelta} exceeds available qty ${stack.qty} of stack ${stackId}`;
    throw new DomainError('insufficient_stock', message, undefined, {
      stackId,
      availableQty: stack.qty,
    });
  }
  if (qty >= LIMITS.quantity) throw createFieldError('qty', 'too_large');

  for (const movement of movements) {
    await insertRecord(context, 'stockMovements', {
      ...movement,
      stackId,
      createdBy: context.member.id,
    });
  }
  await writeFields(context, 'stacks', stack, { qty });
}

export function buildShipmentMovement(
  context: MutationContext,
  { refId, postedAt, note }: PostingSource,
  qtyDelta: number,
  idKey: string,
): MovementInput {
  const id = deriveRecordId(context, 'stockMovements', idKey);
  return {
    id,
    qtyDelta,
    refType: 'shipment',
    refId,
    at: postedAt,
    reason: null,
    expectedQty: null,
    note,
  };
}

/** Appends, for each stack, the difference between `expectedChanges` and a shipment's movements. */
export async function reconcileStock(
  context: MutationContext,
  source: PostingSource,
  expectedChanges: StockChange[],
): Promise<void> {
  const postedMovements = await context.store.findRecords('stockMovements', {
    refType: 'shipment',
    refId: source.refId,
  });
  const differenceByStackId = new Map(
    expectedChanges.map(({ stackId, qtyDelta }) => [stackId, qtyDelta]),
  );
  for (const { stackId, qtyDelta } of postedMovements) {
    differenceByStackId.set(
      stackId,
      sumQuantities([differenceByStackId.get(stackId) ?? 0, -qtyDelta]),
    );
  }

  for (const [stackId, qtyDelta] of differenceByStackId) {
    if (qtyDelta === 0) continue;
    // An offline correction can predate the concurrent movements that it corrects.
    const stackMovements = postedMovements.filter((movement) => movement.stackId === stackId);
    const postedAt = getLatestTime([source.postedAt, ...stackMovements.map(({ at }) => at)]);
    await appendStockMovements(context, stackId, [
      buildShipmentMovement(context, { ...source, postedAt }, qtyDelta, stackId),
    ]);
  }
}
