import { v5 as createUuidV5 } from 'uuid';

import type { Collection } from '../../records/collections';
import type { MutationContext } from './mutation-definition';

const DERIVED_ID_NAMESPACE = '6f1d6c0e-3b0a-4c58-9a55-0d7b1f6e42c9';

/** Returns an id that is equal on the phone and the server. `key` is unique within the mutation. */
export function deriveRecordId(
  context: MutationContext,
  collection: Collection,
  key: string,
): string {
  return createUuidV5(`${context.mutationId}:${collection}:${key}`, DERIVED_ID_NAMESPACE);
}
