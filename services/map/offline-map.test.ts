import { expect, it, vi } from 'vitest';

import { createTestOfflineMap } from '@/test/fakes/fake-tile-storage';

/** Four tiles at each of ten zoom levels. */
const AREAS = [{ west: 0, east: 0, south: 0, north: 0 }];

async function downloadAreas(offlineMap) {
  await offlineMap.downloadTiles((await offlineMap.planDownload(AREAS)).missingTiles);
  return offlineMap.store.getState().lastResult;
}

it('estimates the size without downloading', async () => {
  const { offlineMap, storage } = createTestOfflineMap();

  expect(await offlineMap.planDownload(AREAS)).toMatchObject({
    estimatedBytes: 1_000_000,
    savedBytes: 0,
  });
  expect(storage.requestedUrls).toEqual([]);
});

it('downloads every tile and reports progress', async () => {
  const { offlineMap } = createTestOfflineMap();
  const fractions = [];
  offlineMap.store.subscribe(({ progress }) => fractions.push(progress));

  expect(await downloadAreas(offlineMap)).toBe('complete');
  expect(fractions).toEqual(expect.arrayContaining([0, 0.5, 1, null]));
  expect(await offlineMap.planDownload(AREAS)).toMatchObject({
    missingTiles: [],
    savedBytes: 800_000,
  });
});

it('resumes a cancelled download without requesting a tile twice', async () => {
  const { offlineMap, storage } = createTestOfflineMap();
  const unsubscribe = offlineMap.store.subscribe(
    ({ progress }) => progress === 0.5 && offlineMap.cancelDownload(),
  );
  expect(await downloadAreas(offlineMap)).toBe('cancelled');
  expect(storage.requestedUrls.length).toBeLessThan(40);
  unsubscribe();

  expect(await downloadAreas(offlineMap)).toBe('complete');
  expect(storage.requestedUrls).toHaveLength(40);
});

it('stops at 500 MB, counting earlier downloads', async () => {
  const { offlineMap, storage } = createTestOfflineMap();
  storage.fetchTile = async () => 25_000_000;
  await downloadAreas(offlineMap);

  expect(await downloadAreas(offlineMap)).toBe('limit_reached');
  expect(storage.getSizeBytes()).toBe(500_000_000);
});

it('stops after 8 consecutive failures', async () => {
  const { offlineMap, storage } = createTestOfflineMap();
  vi.spyOn(storage, 'fetchTile').mockRejectedValue(new Error('network is unreachable'));

  expect(await downloadAreas(offlineMap)).toBe('failed');
  expect(storage.requestedUrls).toHaveLength(8);
});

it('saves the other tiles and reports a single failure', async () => {
  const { offlineMap, storage } = createTestOfflineMap();
  vi.spyOn(storage, 'fetchTile').mockRejectedValueOnce(new Error('timeout'));

  expect(await downloadAreas(offlineMap)).toBe('failed');
  expect((await offlineMap.planDownload(AREAS)).missingTiles).toHaveLength(1);
});

it('continues past tiles that the source lacks', async () => {
  const { offlineMap, storage } = createTestOfflineMap();
  storage.fetchTile = async () => null;

  expect(await downloadAreas(offlineMap)).toBe('partial');
  expect(storage.requestedUrls).toHaveLength(40);
});

it('leaves no tile when deleteTiles is called during a download', async () => {
  const { offlineMap, storage } = createTestOfflineMap();
  let deletion;
  storage.fetchTile = async () => {
    deletion ??= offlineMap.deleteTiles();
    return 20_000;
  };

  await downloadAreas(offlineMap);
  await deletion;

  expect(storage.getSizeBytes()).toBe(0);
});
