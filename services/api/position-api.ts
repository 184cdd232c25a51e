import type { Position, PositionReport } from '@windrow/domain';

import type { ApiClient } from './api-client';

/** Returns the group's current version. */
export async function sendPosition(api: ApiClient, data: PositionReport): Promise<number> {
  const reply = await api.sendRequest<{ version: number }>({
    method: 'POST',
    url: '/positions',
    data,
  });
  return reply.version;
}

export async function fetchPositions(api: ApiClient, groupId: string): Promise<Position[]> {
  const url = `/groups/${groupId}/positions`;
  return (await api.sendRequest<{ items: Position[] }>({ method: 'GET', url })).items;
}
