import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export function readBoundaryFixture(name: string) {
  return new Uint8Array(readFileSync(join(process.cwd(), 'test/fixtures/boundary-files', name)));
}

export function encodeText(text: string) {
  return new TextEncoder().encode(text);
}

/** Encodes a FeatureCollection. Every field of a feature except `geometry` becomes a property. */
export function encodeGeoJson(features) {
  return encodeText(
    JSON.stringify({
      type: 'FeatureCollection',
      features: features.map(({ geometry, ...properties }) => ({
        type: 'Feature',
        geometry,
        properties,
      })),
    }),
  );
}
