import type { ServerEvents } from '@windrow/domain';
import type { ManagerOptions, Socket, SocketOptions } from 'socket.io-client';

import type { ApiClient } from '../api/api-client';

const REFUSED_RECONNECT_DELAY_MS = 5_000;

export type ServerSocket = Socket<ServerEvents>;
/** Creates a socket.io client for the API's address. */
export type SocketFactory = (options: Partial<ManagerOptions & SocketOptions>) => ServerSocket;

/** Keeps a socket connected with the current access token. */
export class RealtimeConnection {
  readonly socket: ServerSocket;
  private reconnectTimer?: ReturnType<typeof setTimeout>;

  /** `requestSync` catches up on missed events, and refreshes a token that the server refused. */
  constructor(createSocket: SocketFactory, api: ApiClient, requestSync: () => void) {
    this.socket = createSocket({
      transports: ['websocket'],
      autoConnect: false,
      forceNew: true,
      reconnectionDelayMax: 30_000,
      auth: async (sendCredentials) => {
        const tokens = await api.loadTokens().catch(() => null);
        sendCredentials({ token: tokens?.accessToken });
      },
    });

    // socket.io reconnects by itself after a network failure, but not after a refusal.
    const handleRefusal = (): void => {
      if (this.socket.active) return;
      requestSync();
      clearTimeout(this.reconnectTimer);
      this.reconnectTimer = setTimeout(() => this.socket.connect(), REFUSED_RECONNECT_DELAY_MS);
    };
    this.socket
      .on('connect', requestSync)
      .on('connect_error', handleRefusal)
      .on('disconnect', handleRefusal);
  }

  close(): void {
    clearTimeout(this.reconnectTimer);
    this.socket.off().disconnect();
  }
}
