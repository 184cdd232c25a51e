import {
  BoundaryFileError,
  parseBoundaryFile,
  parcelFieldsSchema,
  turfGeometryEngine,
} from '@windrow/domain';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { buildRectangle } from '../support/builders';
import { REGISTRY_REF } from '../support/registry-mock';
import { createCorruptionArbitrary } from './invalid-values';

const geometry = buildRectangle();
const FEATURE = { type: 'Feature', properties: { name: 'North', ...REGISTRY_REF }, geometry };
const GEOJSON = { type: 'FeatureCollection', features: [FEATURE] };
const KML_BYTES = strToU8(`<kml><Placemark><name>North</name><Polygon><outerBoundaryIs><LinearRing>
  <coordinates>${geometry.coordinates[0].join(' ')}</coordinates>
  </LinearRing></outerBoundaryIs></Polygon></Placemark></kml>`);

const encodeJson = (value) => strToU8(JSON.stringify(value) ?? '');

/** Overwrites, inserts or deletes a few of `bytes`. */
function createByteCorruptionArbitrary(bytes: Uint8Array) {
  return fc
    .tuple(fc.nat(bytes.length), fc.nat(4), fc.uint8Array({ maxLength: 4, max: 127 }))
    .map(([index, deleteCount, insertedBytes]) =>
      Uint8Array.from([...bytes].toSpliced(index, deleteCount, ...insertedBytes)),
    );
}

const coordinateArbitrary = fc.oneof(
  fc.constantFrom(0, 90, -90, 180, -180, 29, 29.001),
  fc.double({ min: -200, max: 200 }),
);

const FILE_ARBITRARIES = {
  'random bytes': fc.uint8Array(),
  'random JSON': fc.jsonValue().map(encodeJson),
  'GeoJSON with one invalid value': createCorruptionArbitrary(GEOJSON).map(encodeJson),
  'random rings': fc
    .array(fc.array(fc.tuple(coordinateArbitrary, coordinateArbitrary), { maxLength: 6 }), {
      maxLength: 2,
    })
    .map((coordinates) => encodeJson({ type: 'Polygon', coordinates })),
  'corrupt KML': createByteCorruptionArbitrary(KML_BYTES),
  'corrupt KMZ': createByteCorruptionArbitrary(zipSync({ 'doc.kml': KML_BYTES })),
};

function listBoundaries(bytes: Uint8Array) {
  try {
    return parseBoundaryFile(bytes).boundaries;
  } catch (error) {
    expect(error).toBeInstanceOf(BoundaryFileError);
    return [];
  }
}

async function assertBoundariesValid(bytes: Uint8Array) {
  for (const { name, geometry, registryRef } of listBoundaries(bytes)) {
    expect(parcelFieldsSchema.shape.name.nullable().safeParse(name).error).toBeUndefined();
    expect(parcelFieldsSchema.shape.registryRef.safeParse(registryRef).error).toBeUndefined();
    await expect(turfGeometryEngine.validatePolygon(geometry)).resolves.toBeDefined();
  }
}

describe('parseBoundaryFile', () => {
  it.each(Object.entries(FILE_ARBITRARIES))(
    'returns valid boundaries or a coded error for %s',
    async (_title, fileArbitrary) => {
      await fc.assert(fc.asyncProperty(fileArbitrary, assertBoundariesValid), { numRuns: 1_000 });
    },
  );
});
