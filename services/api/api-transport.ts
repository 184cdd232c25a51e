import { create as createHttpClient } from 'axios';
import { io } from 'socket.io-client';

import type { AppServices } from '../app-services';

/** Creates the HTTP client and the socket factory for the API at `apiUrl`, which may have a path. */
export function createApiTransport(
  apiUrl: string,
): Pick<AppServices, 'httpClient' | 'createSocket'> {
  const { origin, pathname } = new URL(apiUrl);
  const path = `${pathname.replace(/\/$/, '')}/socket.io`;
  return {
    httpClient: createHttpClient({ baseURL: apiUrl }),
    createSocket: (options) => io(origin, { ...options, path }),
  };
}
