import { createServer } from 'node:http';

import { buildPolygon } from './builders';
import { listenOnLoopback } from './loopback-server';

export const REGISTRY_REF = {
  province: 'İzmir',
  district: 'Ödemiş',
  neighbourhood: 'Kayaköy',
  block: '157',
  parcelNo: '59',
};
export const REGISTRY_POLYGON = buildPolygon([29, 41], [29.001, 41], [29.001, 41.001]);
export const REGISTRY_PARCEL_PATH = '/api/parsel/1162/157/59';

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
  const server = createServer(({ url }, response) => {
    requestedPaths.push(url);
    if (replies[url] === null) return;
    const { status = 200, body } = replies[url] ?? { status: 404 };
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  return { url: `http://${await listenOnLoopback(server)}/api`, replies, requestedPaths };
}
