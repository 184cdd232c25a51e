// Loopback servers for the real mail and registry adapters. Each closes after the current test.
import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { createServer as createTcpServer } from 'node:net';
import { createInterface } from 'node:readline';

import { buildPolygon } from './builders';
import { registerCleanup } from './cleanup';

export const REGISTRY_REF = {
  province: 'İzmir',
  district: 'Ödemiş',
  neighbourhood: 'Kayaköy',
  block: '157',
  parcelNo: '59',
};
export const REGISTRY_POLYGON = buildPolygon([29, 41], [29.001, 41], [29.001, 41.001]);
export const REGISTRY_PARCEL_PATH = '/api/parsel/1162/157/59';

async function listenOnLoopback(server) {
  const sockets = new Set();
  server.on('connection', (socket) => sockets.add(socket));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  registerCleanup(() => {
    server.close();
    for (const socket of sockets) socket.destroy();
  });
  return `127.0.0.1:${server.address().port}`;
}

export function buildAreaListReply(idByName: Record<string, number>) {
  const features = Object.entries(idByName).map(([text, id]) => ({
    type: 'Feature',
    geometry: REGISTRY_POLYGON,
    properties: { id, text },
  }));
  return { body: { type: 'FeatureCollection', features } };
}

/** `overrides` maps a path to `{ status, body }`, or to null for a request that gets no reply. */
export async function startRegistryMock(overrides = {}) {
  const replies = {
    '/api/idariYapi/ilListe': buildAreaListReply({ Adana: 23, İzmir: 57 }),
    '/api/idariYapi/ilceListe/57': buildAreaListReply({ Ödemiş: 165 }),
    '/api/idariYapi/mahalleListe/165': buildAreaListReply({ Kayaköy: 1162 }),
    [REGISTRY_PARCEL_PATH]: { body: { type: 'Feature', geometry: REGISTRY_POLYGON } },
    ...overrides,
  };
  const requestedPaths = [];
  const server = createHttpServer(({ url }, response) => {
    requestedPaths.push(url);
    if (replies[url] === null) return;
    const { status = 200, body } = replies[url] ?? { status: 404 };
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  return { url: `http://${await listenOnLoopback(server)}/api`, replies, requestedPaths };
}

/** `messages` receives the raw text of each accepted mail. */
export async function startSmtpMock({ rejectsRecipients = false } = {}) {
  const messages = [];
  const server = createTcpServer((socket) => {
    const sendReply = (text) => socket.write(`${text}\r\n`);
    let messageLines = null;
    sendReply('220 ready');
    createInterface({ input: socket, crlfDelay: Infinity }).on('line', (line) => {
      if (messageLines && line !== '.') {
        messageLines.push(line);
      } else if (messageLines) {
        messages.push(messageLines.join('\n'));
        messageLines = null;
        sendReply('250 queued');
      } else if (line === 'STARTTLS') {
        sendReply('502 not implemented');
      } else if (line === 'DATA') {
        messageLines = [];
        sendReply('354 continue');
      } else {
        sendReply(rejectsRecipients && line.startsWith('RCPT') ? `550 unknown ${line}` : '250 ok');
      }
    });
  });
  return { url: `smtp://${await listenOnLoopback(server)}`, messages };
}
