import {
  BoundaryFileError,
  getShapeKey,
  LIMITS,
  measurePolygonArea,
  parseBoundaryFile,
  sanitizeName,
  type Boundary,
  type BoundaryFile,
  type BoundaryFileErrorCode,
  type Parcel,
  type SkippedBoundary,
} from '@windrow/domain';

import { getRegistryKey, getRegistryParcelName } from '@/lib/registry-refs';

import type { PickedFile } from './file-service';

type FileErrorCode = BoundaryFileErrorCode | 'unreadable_file';

export type ImportCandidate = Pick<Parcel, 'id' | 'name' | 'geometry' | 'registryRef' | 'areaM2'>;

/** A file, or an item in one, that is not imported. */
export interface SkippedItem {
  id: string;
  fileName: string;
  name: string | null;
  errorCode:
    | FileErrorCode
    | SkippedBoundary['errorCode']
    | 'duplicate_parcel'
    | 'duplicate_archived_parcel'
    | 'duplicate_boundary';
  /** The parcel or boundary that a duplicate repeats. */
  originalName?: string;
}

export interface ImportPlan {
  candidates: ImportCandidate[];
  skipped: SkippedItem[];
}

type Duplicate = Pick<SkippedItem, 'errorCode' | 'originalName'>;

async function readPickedFile(
  file: PickedFile,
  maxBoundaryCount: number,
): Promise<BoundaryFile | FileErrorCode> {
  if ((file.sizeBytes ?? 0) > LIMITS.importedFileBytes) return 'file_too_large';
  try {
    const content = parseBoundaryFile(await file.readBytes());
    return content.boundaries.length > maxBoundaryCount ? 'too_many_boundaries' : content;
  } catch (error) {
    return error instanceof BoundaryFileError ? error.code : 'unreadable_file';
  }
}

/** Returns a name for each of `boundaries`. Names that repeat in the file are numbered. */
function buildNames(boundaries: Boundary[], fileName: string): string[] {
  const countByName = new Map<string, number>();
  return boundaries.map(({ name, registryRef }) => {
    const baseName =
      name ??
      (registryRef ? getRegistryParcelName(registryRef) : fileName.replace(/(\S)\.\w+$/, '$1'));
    const count = (countByName.get(baseName) ?? 0) + 1;
    countByName.set(baseName, count);
    return sanitizeName(baseName, count > 1 ? ` (${count})` : '');
  });
}

function indexParcels(parcels: Parcel[]): Map<string | null, Duplicate> {
  const duplicateByKey = new Map<string | null, Duplicate>();
  for (const parcel of parcels) {
    const errorCode = parcel.status === 'active' ? 'duplicate_parcel' : 'duplicate_archived_parcel';
    const registryKey = parcel.registryRef && getRegistryKey(parcel.registryRef);
    for (const key of [getShapeKey(parcel.geometry), registryKey]) {
      if (key) duplicateByKey.set(key, { errorCode, originalName: parcel.name });
    }
  }
  return duplicateByKey;
}

/** Reads `files` and skips each boundary whose shape or registry reference is already known. */
export async function buildImportPlan(
  files: PickedFile[],
  parcels: Parcel[],
  generateId: () => string,
): Promise<ImportPlan> {
  const plan: ImportPlan = { candidates: [], skipped: [] };
  const duplicateByKey = indexParcels(parcels);

  for (const file of files) {
    const skipItem = (item: Omit<SkippedItem, 'id' | 'fileName'>): void => {
      plan.skipped.push({ ...item, id: generateId(), fileName: file.name });
    };
    const content = await readPickedFile(file, LIMITS.boundariesPerImport - plan.candidates.length);
    if (typeof content === 'string') {
      skipItem({ name: null, errorCode: content });
      continue;
    }
    content.skipped.forEach(skipItem);

    const names = buildNames(content.boundaries, file.name);
    // The parts of a multi-part parcel share a registry reference, so it counts from the next file.
    const duplicateByRegistryKey = new Map<string, Duplicate>();
    for (const [index, boundary] of content.boundaries.entries()) {
      const name = names[index];
      const shapeKey = getShapeKey(boundary.geometry);
      const registryKey = boundary.registryRef && getRegistryKey(boundary.registryRef);
      const duplicate = duplicateByKey.get(shapeKey) ?? duplicateByKey.get(registryKey);
      if (duplicate) {
        skipItem({ name, ...duplicate });
        continue;
      }
      const original: Duplicate = { errorCode: 'duplicate_boundary', originalName: name };
      duplicateByKey.set(shapeKey, original);
      if (registryKey) duplicateByRegistryKey.set(registryKey, original);
      plan.candidates.push({
        ...boundary,
        id: generateId(),
        name,
        areaM2: measurePolygonArea(boundary.geometry),
      });
    }
    duplicateByRegistryKey.forEach((duplicate, key) => duplicateByKey.set(key, duplicate));
  }
  return plan;
}
