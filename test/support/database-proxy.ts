import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { registerCleanup } from './cleanup';

/** Forwards connections to the test database, so that a test can cut one server off from it. */
export async function startDatabaseProxy(databaseUrl = process.env.TEST_DATABASE_URL) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  let isAvailable = true;
  const proxy = createServer((socket) => {
    if (!isAvailable) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  registerCleanup(() => proxy.close());
  url.host = `127.0.0.1:${proxy.address().port}`;

  function setAvailable(value) {
    isAvailable = value;
    for (const socket of sockets) socket.destroy();
  }
  return { databaseUrl: url.href, setAvailable };
}
