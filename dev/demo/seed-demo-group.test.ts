import {
  calculateAreaVariances,
  containsPoint,
  hasOverlap,
  JOB_STATES,
  SHIPMENT_STATES,
} from '@windrow/domain';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { createTestHttpClient } from '../../test/support/http-client';
import { createTestDatabase, startServerProcess } from '../../test/support/test-server';
import { stopProcess } from '../child-processes';
import { dropDatabase } from '../database';
import { simulateCrew } from './crew-simulation';
import { CREW } from './demo-catalog';
import { signInMember } from './demo-group';
import { ensureDemoGroup } from './seed-demo-group';

let databaseUrl, server, httpClient, owner;
const resultStatuses = new Set();

async function runInterruptedSeed() {
  const failingClient = createTestHttpClient(server.apiUrl);
  failingClient.interceptors.request.use((config) => {
    if (config.url.endsWith('/ledger-entries')) throw new Error('interrupted');
    return config;
  });
  await expect(ensureDemoGroup(failingClient, databaseUrl)).rejects.toThrow('interrupted');
}

beforeAll(async () => {
  databaseUrl = await createTestDatabase();
  server = await startServerProcess({
    DATABASE_URL: databaseUrl,
    JWT_SECRET: process.env.TEST_JWT_SECRET,
  });
  await runInterruptedSeed();
  httpClient = createTestHttpClient(server.apiUrl);
  httpClient.interceptors.response.use((response) => {
    for (const { status } of response.data.results ?? []) resultStatuses.add(status);
    return response;
  });
  await ensureDemoGroup(httpClient, databaseUrl);
  owner = await signInMember(httpClient, CREW.owner);
}, 180_000);

afterAll(async () => {
  await stopProcess(server.child);
  await dropDatabase(databaseUrl);
});

it('applies every demo mutation after an interrupted seed', () => {
  expect([...resultStatuses]).toEqual(['applied']);
});

it('keeps a completed demo group on the next start', async () => {
  await ensureDemoGroup(httpClient, databaseUrl);

  expect((await signInMember(httpClient, CREW.owner)).member.id).toBe(owner.member.id);
});

it.each([
  ['jobs', JOB_STATES],
  ['shipments', SHIPMENT_STATES],
])('creates %s in every state', async (collection, expectedStates) => {
  const records = await owner.listRecords(collection);

  expect(new Set(records.map(({ state }) => state))).toEqual(new Set(expectedStates));
});

it('dates the group and every join before the first season', async () => {
  const [firstSeasonStart] = (await owner.listRecords('seasons')).map(({ start }) => start).sort();
  const joins = (await owner.listRecords('notifications')).filter(
    ({ type }) => type === 'member_joined',
  );

  const records = [...(await owner.listRecords('groups')), ...joins];

  expect(records.filter(({ createdAt }) => createdAt < firstSeasonStart)).toHaveLength(
    Object.keys(CREW).length,
  );
});

it('creates 30 parcels that do not overlap', async () => {
  const parcels = await owner.listRecords('parcels');

  const separateParcels = parcels.filter((parcel) =>
    parcels.every((other) => other === parcel || !hasOverlap(parcel.geometry, other.geometry)),
  );
  expect(separateParcels).toHaveLength(30);
});

it('creates one agreement beyond the variance tolerance', async () => {
  const parcels = await owner.listRecords('parcels');

  const variances = calculateAreaVariances(
    await owner.listRecords('agreements'),
    new Map(parcels.map(({ id, areaM2 }) => [id, areaM2])),
  );
  expect([...variances.values()].filter(({ isBeyondTolerance }) => isBeyondTolerance)).toHaveLength(
    1,
  );
});

it('reports three members inside their parcels until the signal aborts', async () => {
  const controller = new AbortController();
  const listPositions = async () =>
    (await owner.requestBody('GET', `${owner.groupPath}/positions`)).items;

  const simulation = simulateCrew(httpClient, controller.signal);
  await expect.poll(listPositions).toHaveLength(3);
  controller.abort();
  await simulation;

  const parcels = await owner.listRecords('parcels');
  const parcelNames = (await listPositions()).map(
    (position) => parcels.find(({ geometry }) => containsPoint(geometry, position))?.name,
  );
  expect(parcelNames.sort()).toEqual(['Büyük tarla', 'Sazlık', 'Yoncalık']);
});
