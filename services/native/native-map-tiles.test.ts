import { File, Paths } from 'expo-file-system';

import { nativeTileStorage } from './native-map-tiles';

// expo-file-system runs on the in-memory native module that it ships for Jest, which sends no request.
const TILE = { z: 17, x: 5, y: 9 };
const TILE_URL = 'https://tiles.test/17/5/9.jpg';
const { signal } = new AbortController();

function failNextDownload(message) {
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_, file) => {
    file.create();
    file.write('partial');
    throw new Error(message);
  });
}

afterEach(() => {
  jest.restoreAllMocks();
  nativeTileStorage.deleteTiles();
});

it('downloads to a temporary name and moves the tile to z/x/y without an extension', async () => {
  const downloadFile = File.downloadFileAsync;
  const calls = [];
  jest.spyOn(File, 'downloadFileAsync').mockImplementation((url, file, options) => {
    calls.push([url, file.name, options]);
    return downloadFile(url, file, options);
  });

  const sizeBytes = await nativeTileStorage.downloadTile(TILE, TILE_URL, signal);

  expect(calls).toEqual([[TILE_URL, '9.part', { idempotent: true, signal }]]);
  expect(new File(Paths.document, 'map-tiles/17/5/9').size).toBe(sizeBytes);
  expect(nativeTileStorage.hasTile(TILE)).toBe(true);
  expect(nativeTileStorage.getSizeBytes()).toBe(sizeBytes);
});

it('leaves no file after a failed download', async () => {
  failNextDownload('response has status: 503');

  await expect(nativeTileStorage.downloadTile(TILE, TILE_URL, signal)).rejects.toThrow('503');
  expect(nativeTileStorage.getSizeBytes()).toBe(0);
});

it.each(['response has status: 404', 'response has status 404'])(
  'resolves with null for "%s"',
  async (message) => {
    failNextDownload(message);

    expect(await nativeTileStorage.downloadTile(TILE, TILE_URL, signal)).toBeNull();
  },
);

it('rejects a download when the disk is nearly full', async () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(1_000_000);

  await expect(nativeTileStorage.downloadTile(TILE, TILE_URL, signal)).rejects.toThrow(
    'availableDiskSpace',
  );
});

it('deletes saved tiles', async () => {
  await nativeTileStorage.downloadTile(TILE, TILE_URL, signal);

  nativeTileStorage.deleteTiles();

  expect(nativeTileStorage.hasTile(TILE)).toBe(false);
});
