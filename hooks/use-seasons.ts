import type { DirectoryFilter } from '@/services/database/queries/record-queries';
import { productListQuery, type ProductItem } from '@/services/database/queries/season-queries';

import { useLocalList, type LocalList } from './use-local-query';

export function useProductList(filter: DirectoryFilter): LocalList<ProductItem> {
  return useLocalList(productListQuery, filter);
}
