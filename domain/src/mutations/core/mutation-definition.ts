import type { z } from 'zod';

import type { AccessRule } from '../../access/permissions';
import type { GeometryEngine } from '../../geometry/geometry-engine';
import type { RecordStore } from '../../records/record-store';
import type { Group, Instant, Member } from '../../records/record-types';

export interface MutationContext {
  store: RecordStore;
  geometryEngine: GeometryEngine;
  group: Group;
  member: Member;
  mutationId: string;
  clientId: string;
  occurredAt: Instant;
  /** The group version that the author's client had applied when the mutation was made. */
  baseVersion: number;
  /** The version that records written by this mutation receive. */
  version: number;
}

export interface MutationDefinition<Schema extends z.ZodType = z.ZodType> {
  access: AccessRule;
  inputSchema: Schema;
  handleInput(context: MutationContext, input: z.output<Schema>): Promise<void>;
  /** Runs on the server after the writes of a rejected `handleInput` are rolled back. */
  handleRejection?(context: MutationContext, input: z.output<Schema>): Promise<void>;
}

/** Infers the handler's input type from `inputSchema`. */
export function defineMutation<Schema extends z.ZodType>(
  definition: MutationDefinition<Schema>,
): MutationDefinition<Schema> {
  return definition;
}
