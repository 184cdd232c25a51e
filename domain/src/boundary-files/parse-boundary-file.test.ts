import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { encodeGeoJson, encodeText, readBoundaryFixture } from '@/test/support/boundary-fixtures';
import { buildPolygon, buildRectangle } from '@/test/support/builders';

import { measurePolygonArea } from '../geometry/turf-geometry-engine';
import { parseBoundaryFile } from './parse-boundary-file';
import { serializeGeoJson, serializeKml } from './serialize-boundaries';

const KML = new TextDecoder().decode(readBoundaryFixture('registry-download.kml'));
const BLOCK = { province: 'Konya', district: 'Çumra', neighbourhood: 'Örnekköy', block: '101' };
const MEGABYTE = 1024 * 1024;

function measureAreas(bytes) {
  return parseBoundaryFile(bytes).boundaries.map(({ geometry }) => measurePolygonArea(geometry));
}

it.each([
  ['registry-download.json', 9_343, '7'],
  ['registry-download.kml', 9_250, '8'],
])('reads the area and registry reference of %s', (fileName, areaM2, parcelNo) => {
  const bytes = readBoundaryFixture(fileName);

  expect(measureAreas(bytes)).toEqual([areaM2]);
  expect(parseBoundaryFile(bytes).boundaries[0].registryRef).toEqual({ ...BLOCK, parcelNo });
});

it.each(['kml', 'kmz'])(
  'reads two boundaries and skips three of mixed-placemarks.%s',
  (extension) => {
    const bytes = readBoundaryFixture(`mixed-placemarks.${extension}`);

    expect(measureAreas(bytes)).toEqual([9_343, 9_343]);
    expect(parseBoundaryFile(bytes).skipped).toEqual([
      { name: 'Gate', errorCode: 'not_a_polygon' },
      { name: 'No geometry', errorCode: 'missing_geometry' },
      { name: 'Self-intersecting', errorCode: 'self_intersection' },
    ]);
  },
);

it.each([
  ['a byte order mark and CRLF', `\ufeff${KML.replaceAll('\n', '\r\n')}`],
  ['blank lines before the declaration', `\n\n${KML}`],
  ['spaces after commas', KML.replaceAll(',41', ', 41')],
  ['a namespace prefix', KML.replace(/<(\/?)(?=\w)/g, '<$1kml:').replace('xmlns', 'xmlns:kml')],
])('reads KML with %s', (_variant, text) => {
  expect(parseBoundaryFile(encodeText(text))).toEqual(parseBoundaryFile(encodeText(KML)));
});

it('ignores images and macOS metadata in a KMZ', () => {
  const binary = Uint8Array.of(0xff, 0);
  const bytes = zipSync({
    '__MACOSX/._doc.kml': binary,
    'icon.png': binary,
    'files/DOC.KML': encodeText(KML),
  });

  expect(measureAreas(bytes)).toEqual([9_250]);
});

it.each(['29.002,x', '29,002,41,001'])('skips a placemark with the invalid tuple %s', (tuple) => {
  const bytes = encodeText(KML.replace('29.002,41.001', tuple));

  expect(parseBoundaryFile(bytes)).toMatchObject({
    boundaries: [],
    skipped: [{ errorCode: 'invalid_coordinates' }],
  });
});

it('returns one boundary per polygon of a MultiPolygon', () => {
  const coordinates = [buildRectangle(), buildRectangle({ eastM: 200, widthM: 40 })].map(
    (part) => part.coordinates,
  );

  expect(
    measureAreas(encodeGeoJson([{ geometry: { type: 'MultiPolygon', coordinates } }])),
  ).toEqual([10_000, 4_000]);
});

it('reads coordinates that are strings', () => {
  const geometry = buildPolygon(
    ...buildRectangle().coordinates[0].map((vertex) => vertex.map(String)),
  );

  expect(measureAreas(encodeGeoJson([{ geometry }]))).toEqual([10_000]);
});

it('reads a bare geometry', () => {
  expect(measureAreas(encodeText(JSON.stringify(buildRectangle())))).toEqual([10_000]);
});

it.each([
  ['an empty file', 'no_boundaries', () => new Uint8Array()],
  ['CSV', 'unsupported_format', () => encodeText('name;area')],
  ['GPX', 'unsupported_format', () => encodeText('<gpx/>')],
  ['a zipped shapefile', 'unsupported_format', () => zipSync({ 'fields.shp': new Uint8Array(8) })],
  ['truncated KML', 'malformed_file', () => encodeText(KML.slice(0, -40))],
  [
    'a truncated KMZ',
    'malformed_file',
    () => readBoundaryFixture('mixed-placemarks.kmz').slice(0, 200),
  ],
  ['UTF-16', 'unsupported_encoding', () => Buffer.from(`\ufeff${KML}`, 'utf16le')],
  ['21 MB', 'file_too_large', () => new Uint8Array(21 * MEGABYTE)],
  [
    '22 MB after decompression',
    'file_too_large',
    () =>
      zipSync({ 'a.kml': new Uint8Array(11 * MEGABYTE), 'b.kml': new Uint8Array(11 * MEGABYTE) }),
  ],
  [
    '5,001 boundaries',
    'too_many_boundaries',
    () => encodeGeoJson(Array(5_001).fill({ geometry: buildRectangle() })),
  ],
  [
    'coordinates in metres',
    'projected_coordinates',
    () => encodeGeoJson([{ geometry: buildPolygon([5e5, 4e6], [500_100, 4e6], [5e5, 4_000_100]) }]),
  ],
])('rejects %s with %s', (_input, code, buildBytes) => {
  expect(() => parseBoundaryFile(buildBytes())).toThrow(expect.objectContaining({ code }));
});

describe.each([
  ['serializeKml', serializeKml],
  ['serializeGeoJson', serializeGeoJson],
])('%s', (_name, serializeParcels) => {
  it('imports back with the same area, name and registry reference', () => {
    const hole = buildRectangle({ widthM: 10, heightM: 10, eastM: 20, northM: 20 });
    const fields = { name: 'Çağrı <"Işık"> & Oğulları', registryRef: { ...BLOCK, parcelNo: '7' } };
    const geometry = {
      type: 'Polygon',
      coordinates: [...buildRectangle().coordinates, ...hole.coordinates],
    };

    const bytes = encodeText(
      serializeParcels([{ ...fields, geometry, areaM2: 9_900, farmerName: 'A & B' }]),
    );

    expect(measureAreas(bytes)).toEqual([9_900]);
    expect(parseBoundaryFile(bytes).boundaries).toMatchObject([fields]);
  });
});
