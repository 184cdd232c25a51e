import type { UseQueryResult } from '@tanstack/react-query';
import type { ArchivableCollection, Collection, RecordOf } from '@windrow/domain';

import {
  createCollectionQuery,
  createDirectoryQuery,
  createOptionsQuery,
  createRecordQuery,
  type DirectoryFilter,
  type RecordOption,
} from '@/services/database/queries/record-queries';

import { useLocalList, useLocalQuery, type LocalList } from './use-local-query';

export function useRecord<C extends Collection>(
  collection: C,
  id: string | null | undefined,
): UseQueryResult<RecordOf<C> | null> {
  return useLocalQuery(createRecordQuery(collection), id ?? null);
}

/** Reads a whole collection, which must be a small one. */
export function useAllRecords<C extends Collection>(collection: C): UseQueryResult<RecordOf<C>[]> {
  return useLocalQuery(createCollectionQuery(collection), null);
}

export function useDirectory<C extends ArchivableCollection>(
  collection: C,
  filter: DirectoryFilter,
): LocalList<RecordOf<C>> {
  return useLocalList(createDirectoryQuery(collection), filter);
}

export function useRecordOptions(
  collection: ArchivableCollection,
  filter: Record<string, string | undefined>,
): UseQueryResult<RecordOption[]> {
  return useLocalQuery(createOptionsQuery(collection), filter);
}
