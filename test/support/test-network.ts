import { io, type Socket } from 'socket.io-client';

import { createTestHttpClient } from './http-client';

/** The link between one test device and a server. Tests switch it off or intercept its requests. */
export class TestNetwork {
  isConnected = true;
  /** Receives each axios request config. `sendRequest` forwards it to the server. */
  interceptRequest = (_config, sendRequest) => sendRequest();
  readonly httpClient;
  private readonly listeners = new Set<(isConnected: boolean) => void>();
  private readonly sockets: Socket[] = [];

  constructor(private readonly apiUrl = process.env.TEST_API_URL) {
    this.httpClient = createTestHttpClient(apiUrl);
    const sendOverHttp = this.httpClient.defaults.adapter;
    this.httpClient.defaults.adapter = async (config) => {
      if (!this.isConnected) throw new Error('Network Error');
      return this.interceptRequest(config, () => sendOverHttp(config));
    };
  }

  createSocket = (options) => {
    // An offline socket never completes its handshake, so it receives no event.
    const authenticateSocket = (sendCredentials) =>
      this.isConnected && options.auth(sendCredentials);
    const socket = io(this.apiUrl, { ...options, auth: authenticateSocket, reconnectionDelay: 50 });
    this.sockets.push(socket);
    return socket;
  };

  subscribe(listener: (isConnected: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isConnected);
    return () => void this.listeners.delete(listener);
  }

  setConnected(isConnected: boolean) {
    this.isConnected = isConnected;
    for (const socket of this.sockets) socket.io.engine?.close();
    for (const listener of this.listeners) listener(isConnected);
  }
}
