import { DomainError } from '../../errors';
import type { BaseRecord, Job, Shipment } from '../../records/record-types';
import type { MutationContext } from './mutation-definition';

/** Reports whether another client changed `field` in a version that the author had not seen. */
export function hasConcurrentEdit<R extends BaseRecord>(
  context: MutationContext,
  record: R,
  field: keyof R & string,
): boolean {
  const edit = record.fieldEdits[field];
  return (
    edit !== undefined && edit.clientId !== context.clientId && edit.version > context.baseVersion
  );
}

/** Last write wins: omits each field of `changes` that a later concurrent edit supersedes. */
export function omitSupersededChanges<Changes extends object>(
  context: MutationContext,
  record: BaseRecord,
  changes: Changes,
): Partial<Changes> {
  const isSuperseded = (field: string): boolean =>
    hasConcurrentEdit(context, record, field as keyof BaseRecord) &&
    (record.fieldEdits[field]?.occurredAt ?? '') > context.occurredAt;
  const entries = Object.entries(changes).filter(
    ([field, value]) => value !== undefined && !isSuperseded(field),
  );
  return Object.fromEntries(entries) as Partial<Changes>;
}

export interface StateTransition<State> {
  sourceStates: readonly State[];
  /** The target state and the states after it. */
  reachedStates: readonly State[];
}

/**
 * Returns true when `record` can make the transition, and false when another client concurrently
 * made it already. Throws `invalid_state` otherwise.
 */
export function shouldTransition<R extends Job | Shipment>(
  context: MutationContext,
  record: R,
  { sourceStates, reachedStates }: StateTransition<R['state']>,
): boolean {
  if (sourceStates.includes(record.state)) return true;
  if (reachedStates.includes(record.state) && hasConcurrentEdit(context, record, 'state')) {
    return false;
  }
  throw new DomainError(
    'invalid_state',
    `record ${record.id} cannot move from state ${record.state} to ${reachedStates[0]}`,
  );
}
