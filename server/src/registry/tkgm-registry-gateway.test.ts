import { Logger } from '@nestjs/common';
import { describe, expect, it } from 'vitest';

import {
  buildAreaListReply,
  REGISTRY_PARCEL_PATH,
  REGISTRY_POLYGON,
  REGISTRY_REF,
  startRegistryMock,
} from '@/test/support/registry-mock';

import { TkgmRegistryGateway } from './tkgm-registry-gateway';

Logger.overrideLogger(false);

const FOUND = { polygon: REGISTRY_POLYGON };
const PROVINCES_PATH = '/api/idariYapi/ilListe';

async function createGateway(replies = {}, timeoutMs?: number) {
  const mock = await startRegistryMock(replies);
  const gateway = new TkgmRegistryGateway(mock.url, timeoutMs);
  return {
    ...mock,
    findParcel: (overrides) => gateway.findParcel({ ...REGISTRY_REF, ...overrides }),
  };
}

function buildMultiPolygonReply(partCount) {
  const coordinates = Array(partCount).fill(REGISTRY_POLYGON.coordinates);
  return { body: { geometry: { type: 'MultiPolygon', coordinates } } };
}

describe('TkgmRegistryGateway', () => {
  it.each([
    { province: 'IZMIR', district: 'odemis', neighbourhood: 'KAYAKOY' },
    { province: 'ızmır', district: 'Ödemiş'.normalize('NFD') },
    { neighbourhood: 'Kaya köy Mah.' },
    { block: '0157', parcelNo: '059' },
  ])('resolves %j', async (overrides) => {
    const { findParcel } = await createGateway();

    expect(await findParcel(overrides)).toEqual(FOUND);
  });

  it('needs the accents to choose between names that differ only by them', async () => {
    const { findParcel } = await createGateway({
      '/api/idariYapi/mahalleListe/165': buildAreaListReply({ Camlı: 1, Çamlı: 1162 }),
    });

    expect(await findParcel({ neighbourhood: 'ÇAMLI' })).toEqual(FOUND);
    expect(await findParcel({ neighbourhood: 'camli' })).toEqual({ reason: 'ambiguous_name' });
  });

  it('requests each list once', async () => {
    const { findParcel, requestedPaths } = await createGateway();

    await findParcel();
    await findParcel();

    expect(requestedPaths.slice(3)).toEqual([REGISTRY_PARCEL_PATH, REGISTRY_PARCEL_PATH]);
  });

  it('does not cache a failed list', async () => {
    const { findParcel, replies } = await createGateway({ [PROVINCES_PATH]: { status: 503 } });
    await findParcel();

    replies[PROVINCES_PATH] = buildAreaListReply({ İzmir: 57 });

    expect(await findParcel()).toEqual(FOUND);
  });

  it('converts a MultiPolygon with one part', async () => {
    const { findParcel } = await createGateway({
      [REGISTRY_PARCEL_PATH]: buildMultiPolygonReply(1),
    });

    expect(await findParcel()).toEqual(FOUND);
  });

  it.each([
    ['not_found', { status: 404, body: { Message: 'Parsel Bulunamadı' } }],
    ['not_found', { body: { Message: 'Parsel Bulunamadı' } }],
    ['not_found', { body: '' }],
    ['not_found', { body: null }],
    ['superseded', { body: { type: 'Feature', geometry: null, properties: { durum: '0' } } }],
    ['multiple_parts', buildMultiPolygonReply(2)],
    ['refused', { status: 403, body: '<string>Günlük sorgu limitini aştınız.</string>' }],
    ['refused', { status: 401 }],
    ['refused', { status: 429 }],
    ['unavailable', { status: 500 }],
    ['unavailable', { body: '<html>Bakım</html>' }],
  ])('returns %s without a retry for %j', async (reason, reply) => {
    const { findParcel, requestedPaths } = await createGateway({ [REGISTRY_PARCEL_PATH]: reply });

    expect(await findParcel()).toEqual({ reason });
    expect(requestedPaths.slice(3)).toEqual([REGISTRY_PARCEL_PATH]);
  });

  it.each([{ district: 'Tire' }, { block: '..' }, { parcelNo: '59/1' }])(
    'requests no parcel for %j',
    async (overrides) => {
      const { findParcel, requestedPaths } = await createGateway();

      expect(await findParcel(overrides)).toEqual({ reason: 'not_found' });
      expect(requestedPaths.filter((path) => !path.includes('idariYapi'))).toEqual([]);
    },
  );

  it.each([PROVINCES_PATH, REGISTRY_PARCEL_PATH])(
    'times out when %s gets no reply',
    async (path) => {
      const { findParcel } = await createGateway({ [path]: null }, 200);

      expect(await findParcel()).toEqual({ reason: 'timeout' });
    },
  );
});
