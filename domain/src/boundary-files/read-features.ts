import { unzipSync } from 'fflate';
import { z } from 'zod';

import { LIMITS } from '../limits';
import { BoundaryFileError, runDecoder } from './boundary-file-error';
import { readKmlFeatures } from './read-kml-features';

const ZIP_SIGNATURE = [0x50, 0x4b];
/** Excludes hidden entries, such as the `._doc.kml` that macOS adds. */
const BOUNDARY_ENTRY_NAME = /(^|\/)[^./][^/]*\.(kml|geojson|json)$/i;

const geoJsonFeaturesSchema = z.union([
  z
    .object({ type: z.literal('FeatureCollection'), features: z.array(z.unknown()) })
    .transform(({ features }) => features),
  z.looseObject({ type: z.literal('Feature') }).transform((feature) => [feature]),
  z
    .looseObject({
      type: z.string().regex(/^((Multi)?(Point|LineString|Polygon)|GeometryCollection)$/),
    })
    .transform((geometry) => [{ geometry }]),
]);

function requireImportableSize(sizeBytes: number): void {
  if (sizeBytes <= LIMITS.importedFileBytes) return;
  throw new BoundaryFileError(
    'file_too_large',
    `sizeBytes ${sizeBytes} exceeds ${LIMITS.importedFileBytes}`,
  );
}

function extractBoundaryEntries(bytes: Uint8Array): Uint8Array[] {
  let totalBytes = 0;
  const entries = Object.values(
    unzipSync(bytes, {
      // fflate allocates `originalSize` bytes, so a false header cannot make it exceed the limit.
      filter({ name, size, originalSize }) {
        if (!BOUNDARY_ENTRY_NAME.test(name)) return false;
        totalBytes += Math.max(size, originalSize);
        requireImportableSize(totalBytes);
        return true;
      },
    }),
  );
  if (entries.length > 0) return entries;
  throw new BoundaryFileError('unsupported_format', 'archive has no KML or GeoJSON entry');
}

function readGeoJsonFeatures(text: string): unknown[] {
  const result = z.array(geoJsonFeaturesSchema).safeParse([JSON.parse(text)].flat());
  if (!result.success) {
    throw new BoundaryFileError('unsupported_format', 'JSON has no GeoJSON type');
  }
  return result.data.flat();
}

function readDocumentFeatures(bytes: Uint8Array): unknown[] {
  const text = runDecoder('unsupported_encoding', () =>
    new TextDecoder('utf-8', { fatal: true }).decode(bytes),
  ).trim();
  if (text === '') return [];
  if (text.startsWith('<')) return readKmlFeatures(text);
  if (/^[{[]/.test(text)) return readGeoJsonFeatures(text);
  throw new BoundaryFileError('unsupported_format', 'text is neither XML nor JSON');
}

/** Returns the unvalidated GeoJSON features of a KML, KMZ or GeoJSON file. */
export function readFeatures(bytes: Uint8Array): unknown[] {
  requireImportableSize(bytes.length);
  const isArchive = ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
  return runDecoder('malformed_file', () =>
    (isArchive ? extractBoundaryEntries(bytes) : [bytes]).flatMap(readDocumentFeatures),
  );
}
