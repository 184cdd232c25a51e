import type { SyncReply, SyncRequest } from '@windrow/domain';
import { z } from 'zod';

import type { ApiClient } from './api-client';
import { ConnectionError } from './api-errors';

// Records are not validated, because that more than doubles the time of a first sync.
const replyEnvelopeSchema = z.object({
  results: z.array(z.object({ id: z.string(), status: z.enum(['applied', 'rejected']) })),
  changes: z.object({}),
  deletions: z.object({}),
  cursor: z.object({ version: z.number(), accessScope: z.string() }),
  hasMore: z.boolean(),
  isReset: z.boolean(),
  latestVersion: z.number(),
});

export async function sendSyncRequest(api: ApiClient, request: SyncRequest): Promise<SyncReply> {
  const reply = await api.sendRequest<SyncReply>({ method: 'POST', url: '/sync', data: request });
  if (!replyEnvelopeSchema.safeParse(reply).success) {
    throw new ConnectionError('POST /sync returned an invalid reply');
  }
  return reply;
}
