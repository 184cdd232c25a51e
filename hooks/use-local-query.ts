import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useSession } from '@/contexts/session-context';
import type { LocalListQuery, LocalQuery } from '@/services/database/local-query';

const FIRST_PAGE_SIZE = 30;

export interface LocalList<Item> {
  result: UseQueryResult<Item[]>;
  loadMore(): void;
}

/** `keepsPreviousResult` shows the previous result while one for new `params` loads. */
export function useLocalQuery<Params, Result>(
  query: LocalQuery<Params, Result>,
  params: Params,
  { keepsPreviousResult = false } = {},
): UseQueryResult<Result> {
  const { database } = useSession();
  return useQuery({
    queryKey: [query.name, params],
    queryFn: () => database.runRead((orm) => query.readResult(orm, params)),
    meta: { tables: query.tables },
    placeholderData: keepsPreviousResult ? keepPreviousData : undefined,
  });
}

/** Reads the first page of a list, and doubles the number of items on each `loadMore`. */
export function useLocalList<Filter, Item>(
  query: LocalListQuery<Filter, Item>,
  filter: Filter,
): LocalList<Item> {
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
  const result = useLocalQuery(query, { ...filter, limit }, { keepsPreviousResult: true });
  return {
    result,
    loadMore() {
      if (result.data?.length === limit) setLimit(limit * 2);
    },
  };
}
