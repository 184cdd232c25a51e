import type { Product, Season } from '@windrow/domain';
import { inArray } from 'drizzle-orm';

import type { LocalListQuery } from '../local-query';
import { selectRecords } from '../record-rows';
import { seasons } from '../schema';
import { createDirectoryQuery, type DirectoryFilter } from './record-queries';

export interface ProductItem extends Product {
  /** Newest first. */
  seasons: Season[];
}

export const productListQuery: LocalListQuery<DirectoryFilter, ProductItem> = {
  name: 'productList',
  tables: ['products', 'seasons'],
  async readResult(orm, filter) {
    const products = await createDirectoryQuery('products').readResult(orm, filter);
    const allSeasons = await selectRecords(
      orm,
      'seasons',
      inArray(
        seasons.productId,
        products.map(({ id }) => id),
      ),
    );
    allSeasons.sort((first, second) => second.start.localeCompare(first.start));
    return products.map((product) => ({
      ...product,
      seasons: allSeasons.filter(({ productId }) => productId === product.id),
    }));
  },
};
