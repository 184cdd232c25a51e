import { once } from 'node:events';

import { registerCleanup } from './cleanup';

/** Starts `server` until the current test ends, and returns its host and port. */
export async function listenOnLoopback(server) {
  const sockets = new Set();
  server.on('connection', (socket) => sockets.add(socket));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  registerCleanup(() => {
    server.close();
    for (const socket of sockets) socket.destroy();
  });
  return `127.0.0.1:${server.address().port}`;
}
