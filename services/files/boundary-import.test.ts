import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';

import { encodeGeoJson } from '@/test/support/boundary-fixtures';
import { buildPolygon, buildRectangle } from '@/test/support/builders';

import { buildImportPlan } from './boundary-import';

const registryRef = {
  province: 'Konya',
  district: 'Çumra',
  neighbourhood: 'Örnekköy',
  block: '101',
  parcelNo: '7',
};
const properties = { Il: 'KONYA', Ilce: 'CUMRA', Mahalle: 'Örnekköy', Ada: 101, ParselNo: 7 };

function buildFile(name, features) {
  return { name, sizeBytes: null, readBytes: async () => encodeGeoJson(features) };
}

function buildFeatures(count) {
  return Array.from({ length: count }, (_, index) => ({
    geometry: buildRectangle({ eastM: index * 100 }),
  }));
}

it('skips the shape of an existing parcel in another winding', async () => {
  const geometry = buildPolygon(...buildRectangle().coordinates[0].slice(0, 4).reverse());
  const parcel = { name: 'North field', status: 'active', geometry, registryRef: null };

  const plan = await buildImportPlan([buildFile('a.json', buildFeatures(1))], [parcel], randomUUID);

  expect(plan).toMatchObject({
    candidates: [],
    skipped: [{ errorCode: 'duplicate_parcel', originalName: 'North field' }],
  });
});

it('skips the registry reference of an archived parcel with another shape', async () => {
  const parcel = {
    name: 'Source',
    status: 'archived',
    geometry: buildRectangle({ widthM: 90 }),
    registryRef,
  };
  const file = buildFile('a.json', [{ ...properties, geometry: buildRectangle() }]);

  const plan = await buildImportPlan([file], [parcel], randomUUID);

  expect(plan.skipped).toMatchObject([{ errorCode: 'duplicate_archived_parcel' }]);
});

it('skips a registry reference that differs only in leading zeros', async () => {
  const parcel = {
    name: 'North field',
    status: 'active',
    geometry: buildRectangle({ widthM: 90 }),
    registryRef: { ...registryRef, block: '0101', parcelNo: '007' },
  };
  const file = buildFile('a.json', [{ ...properties, geometry: buildRectangle() }]);

  const plan = await buildImportPlan([file], [parcel], randomUUID);

  expect(plan.skipped).toMatchObject([{ errorCode: 'duplicate_parcel' }]);
});

it('keeps the parts of one registry parcel and skips them in a second file', async () => {
  const parts = buildFeatures(2).map((part) => ({ ...part, ...properties }));

  const plan = await buildImportPlan(
    [buildFile('a.json', parts), buildFile('b.json', parts)],
    [],
    randomUUID,
  );

  expect(plan.candidates.map(({ name }) => name)).toEqual(['Örnekköy 101/7', 'Örnekköy 101/7 (2)']);
  expect(plan.skipped).toMatchObject(
    Array(2).fill({ fileName: 'b.json', errorCode: 'duplicate_boundary' }),
  );
});

it('accepts 5,000 boundaries and skips a file that exceeds that total', async () => {
  const features = buildFeatures(5_001);
  const files = [buildFile('a.json', features.slice(1)), buildFile('b.json', features.slice(0, 1))];

  const plan = await buildImportPlan(files, [], randomUUID);

  expect(plan.candidates).toHaveLength(5_000);
  expect(plan.skipped).toMatchObject([{ fileName: 'b.json', errorCode: 'too_many_boundaries' }]);
});

it('reads the remaining files after an oversized and an unreadable one', async () => {
  const readBytes = () => Promise.reject(new Error('permission denied'));
  const files = [
    { name: 'a.kml', sizeBytes: 1e9, readBytes },
    { name: 'b.kml', sizeBytes: 10, readBytes },
    buildFile('Meadow.json', buildFeatures(1)),
  ];

  expect(await buildImportPlan(files, [], randomUUID)).toMatchObject({
    candidates: [{ name: 'Meadow' }],
    skipped: [{ errorCode: 'file_too_large' }, { errorCode: 'unreadable_file' }],
  });
});
