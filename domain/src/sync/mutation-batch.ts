import { DomainError, type ErrorBody } from '../errors';
import type { MutationContext } from '../mutations/core/mutation-definition';
import { parseInput } from '../validation/parse-input';
import {
  correctClientTime,
  mutationSchema,
  type Mutation,
  type MutationResult,
  type SyncRequest,
} from './sync-protocol';

export type MutationOrigin = Pick<
  MutationContext,
  'mutationId' | 'clientId' | 'occurredAt' | 'baseVersion'
>;

export interface MutationBatchOptions {
  memberId: string;
  receivedAt: Date;
  /** Known outcomes, with null for an applied mutation. New outcomes are added to it. */
  errorByMutationId: Map<string, ErrorBody | null>;
  /** Applies one mutation atomically and returns its rejection, or null when it was applied. */
  attemptMutation(
    origin: MutationOrigin,
    name: string,
    input: unknown,
  ): Promise<DomainError | null>;
}

function parseMutation(envelope: unknown): Mutation | DomainError {
  try {
    return parseInput(mutationSchema, envelope);
  } catch (error) {
    if (error instanceof DomainError) return error;
    throw error;
  }
}

/** Applies the mutations of `request` in order. One with a known outcome is not applied again. */
export async function applyMutationBatch(
  request: SyncRequest,
  options: MutationBatchOptions,
): Promise<MutationResult[]> {
  const { memberId, receivedAt, errorByMutationId } = options;

  async function attemptEnvelope(envelope: unknown): Promise<DomainError | null> {
    const mutation = parseMutation(envelope);
    if (mutation instanceof DomainError) return mutation;
    const origin: MutationOrigin = {
      mutationId: mutation.id,
      clientId: request.clientId ?? memberId,
      occurredAt: correctClientTime(mutation.createdAt, request.sentAt, receivedAt),
      baseVersion: mutation.baseVersion,
    };
    return options.attemptMutation(origin, mutation.name, mutation.input);
  }

  for (const envelope of request.mutations) {
    if (errorByMutationId.has(envelope.id)) continue;
    errorByMutationId.set(envelope.id, (await attemptEnvelope(envelope))?.toErrorBody() ?? null);
  }
  return request.mutations.map(({ id }) => {
    const error = errorByMutationId.get(id);
    return error ? { id, status: 'rejected', error } : { id, status: 'applied' };
  });
}
