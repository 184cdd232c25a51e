import type { Position } from '@windrow/domain';
import { createStore } from 'zustand/vanilla';

import type { ApiClient } from '../api/api-client';
import { fetchPositions } from '../api/position-api';
import type { ServerSocket } from '../sync/realtime-connection';
import { selectNewerFix } from './position-rules';

const POLL_INTERVAL_MS = 15_000;

/** The latest fix of each sharing member, by member id. It is never written to storage. */
export class CrewPositions {
  readonly store = createStore<Partial<Record<string, Position>>>(() => ({}));

  constructor(
    private readonly api: ApiClient,
    private readonly socket: ServerSocket,
  ) {
    socket
      .on('position_updated', (position) => this.store.setState(this.indexPositions([position])))
      .on('position_removed', ({ memberId }) => this.store.setState({ [memberId]: undefined }));
  }

  /** Fetches now, at each interval and after a reconnection. Returns a function that stops. */
  startPolling(groupId: string): () => void {
    const refreshPositions = (): void => {
      fetchPositions(this.api, groupId)
        .then((positions) => this.store.setState(this.indexPositions(positions), true))
        // The known positions stay on the map with their times until a later poll succeeds.
        .catch(() => undefined);
    };
    refreshPositions();
    const timer = setInterval(refreshPositions, POLL_INTERVAL_MS);
    this.socket.on('connect', refreshPositions);
    return () => {
      clearInterval(timer);
      this.socket.off('connect', refreshPositions);
    };
  }

  /** A slow poll must not replace a newer fix that the socket delivered meanwhile. */
  private indexPositions(positions: Position[]): Record<string, Position> {
    const knownPositions = this.store.getState();
    return Object.fromEntries(
      positions.map((position) => [
        position.memberId,
        selectNewerFix(knownPositions[position.memberId], position),
      ]),
    );
  }
}
