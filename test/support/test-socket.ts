import { io } from 'socket.io-client';

import { registerCleanup } from './cleanup';

export function connectSocket({ accessToken }, apiUrl = process.env.TEST_API_URL) {
  const socket = io(apiUrl, {
    transports: ['websocket'],
    auth: { token: accessToken },
    forceNew: true,
    reconnection: false,
  });
  registerCleanup(() => socket.close());
  return new Promise((resolve, reject) => {
    socket.on('connect', () => resolve(socket)).on('connect_error', reject);
  });
}

/** Connects as `user` and appends the payload of each `eventName` event to `events`. */
export async function recordSocketEvents(user, eventName: string, apiUrl?: string) {
  const socket = await connectSocket(user.tokens, apiUrl);
  const events = [];
  socket.on(eventName, (event) => events.push(event));
  return { socket, events };
}
