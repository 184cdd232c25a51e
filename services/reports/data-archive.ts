import {
  serializeCsv,
  serializeCsvRows,
  serializeGeoJson,
  type CsvColumnType,
  type CsvTable,
  type Farmer,
  type Language,
  type Parcel,
} from '@windrow/domain';
import { strToU8, Zip, ZipDeflate } from 'fflate';

import { buildFileName } from '@/lib/file-names';

import type { LocalDatabase } from '../database/local-database';
import { selectAllRecordJson } from '../database/queries/export-queries';
import type { SharedFile } from '../files/file-service';
import { mapChunks, type ProgressListener } from './chunks';
import { getRecordCells } from './record-cells';
import type { ReportContext } from './report-types';

type JsonRows = { json: string }[];

function addZipEntry(zip: Zip, fileName: string): ZipDeflate {
  // The lowest level is the fastest, and compression runs on the JavaScript thread.
  const entry = new ZipDeflate(fileName, { level: 1 });
  zip.add(entry);
  return entry;
}

/** Reads `rows` twice, because the header needs the fields of every record. */
async function writeCsv(
  entry: ZipDeflate,
  rows: JsonRows,
  language: Language,
  onProgress: ProgressListener,
): Promise<void> {
  const typeByTitle = new Map<string, CsvColumnType>([['id', 'text']]);
  function collectColumns(chunk: JsonRows): void {
    for (const { json } of chunk) {
      getRecordCells(JSON.parse(json)).forEach(({ type }, title) => typeByTitle.set(title, type));
    }
  }
  await mapChunks(rows, collectColumns, (fraction) => onProgress(fraction / 2));

  const columns: CsvTable['columns'] = [...typeByTitle].map(([title, type]) => ({ title, type }));
  function writeLines(chunk: JsonRows): void {
    const values = chunk
      .map(({ json }) => getRecordCells(JSON.parse(json)))
      .map((cells) => columns.map(({ title }) => cells.get(title)?.value ?? null));
    entry.push(strToU8(serializeCsvRows({ columns, rows: values }, language)));
  }
  entry.push(strToU8(serializeCsv({ columns, rows: [] }, language)));
  await mapChunks(rows, writeLines, (fraction) => onProgress((1 + fraction) / 2));
  entry.push(new Uint8Array(), true);
}

async function buildParcelGeoJson(
  parcelRows: JsonRows = [],
  farmerRows: JsonRows = [],
): Promise<string> {
  const farmers = farmerRows.map(({ json }): Farmer => JSON.parse(json));
  const farmerNames = Object.fromEntries(farmers.map(({ id, name }) => [id, name]));
  function serializeFeature({ json }: JsonRows[number]): string {
    const parcel: Parcel = JSON.parse(json);
    const geoJson = serializeGeoJson([{ ...parcel, farmerName: farmerNames[parcel.farmerId] }]);
    const [feature] = JSON.parse(geoJson).features;
    // `id` links the feature to parcels.csv, and `status` tells merge sources from current parcels.
    const properties = { ...feature.properties, status: parcel.status };
    return JSON.stringify({ ...feature, id: parcel.id, properties });
  }
  const features = await mapChunks(parcelRows, (chunk) => chunk.map(serializeFeature));
  return `{"type":"FeatureCollection","features":[${features.flat().join(',')}]}`;
}

function concatenateBytes(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, { length }) => byteCount + length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Builds a zip of one database snapshot: a CSV file for each collection, and the parcels as GeoJSON. */
export async function buildDataArchive(
  database: LocalDatabase,
  { t, formatter, groupName, today }: ReportContext,
  onProgress?: ProgressListener,
): Promise<SharedFile> {
  const rowsByCollection = await database.runRead(selectAllRecordJson);
  const recordCount = [...rowsByCollection.values()].reduce((sum, { length }) => sum + length, 0);
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });

  let writtenCount = 0;
  for (const [collection, rows] of rowsByCollection) {
    await writeCsv(addZipEntry(zip, `${collection}.csv`), rows, formatter.language, (fraction) =>
      onProgress?.((writtenCount + fraction * rows.length) / recordCount),
    );
    writtenCount += rows.length;
  }
  const geoJson = await buildParcelGeoJson(
    rowsByCollection.get('parcels'),
    rowsByCollection.get('farmers'),
  );
  addZipEntry(zip, 'parcels.geojson').push(strToU8(geoJson), true);
  zip.end();

  return {
    fileName: buildFileName([groupName, t('reports.archive.fileName'), today], 'zip'),
    mimeType: 'application/zip',
    content: concatenateBytes(chunks),
  };
}
