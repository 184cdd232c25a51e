import { expect, it } from 'vitest';

import { buildTileUrl, listTilesAround, parseTileSource } from './tiles';

const ORIGIN = { west: 0, east: 0, south: 0, north: 0 };

it.each([undefined, '', ' '])('returns no source for template %j', (template) => {
  expect(parseTileSource(template)).toBeNull();
});

it('trims the template and the attribution', () => {
  expect(parseTileSource('https://tiles.test/{z}/{y}/{x}.jpg?key=a%20b\r', ' © Maps ')).toEqual({
    urlTemplate: 'https://tiles.test/{z}/{y}/{x}.jpg?key=a%20b',
    attribution: '© Maps',
  });
});

it.each([
  'tiles.test/{z}/{x}/{y}',
  'https://tiles.test/{z}/{x}',
  'https://{s}.tiles.test/{z}/{x}/{y}',
  'https://tiles.test/{z}/{x}/{y}{r}.png',
  'https://tiles.test/my tiles/{z}/{x}/{y}',
])('rejects template %s', (template) => {
  expect(() => parseTileSource(template)).toThrow('EXPO_PUBLIC_TILE_URL');
});

it('fills the placeholders in any order', () => {
  expect(buildTileUrl('https://tiles.test/{z}/{y}/{x}', { z: 3, x: 1, y: 2 })).toBe(
    'https://tiles.test/3/2/1',
  );
});

it('lists the four tiles around the origin once for each zoom from 8 to 17', () => {
  const zooms = listTilesAround([ORIGIN, ORIGIN]).map(({ z }) => z);

  expect(zooms).toEqual([8, 9, 10, 11, 12, 13, 14, 15, 16, 17].flatMap((z) => [z, z, z, z]));
});

it('numbers tiles in the XYZ scheme', () => {
  const brandenburgGate = { west: 13.3777, east: 13.3777, south: 52.5163, north: 52.5163 };

  expect(listTilesAround([brandenburgGate])).toContainEqual({ z: 17, x: 70_406, y: 42_987 });
});
