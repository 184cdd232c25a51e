import type { Product, Season } from '@windrow/domain';
import { useState } from 'react';
import { useStore } from 'zustand';

import { joinDetails } from '@/lib/formatter';
import { createMapFilterStore, type MapFilter } from '@/stores/map-filter-store';

import { useAllRecords } from './use-records';

export interface MapFilterControl {
  filter: MapFilter;
  /** Names the selected product and season. It is empty without a filter. */
  description: string;
  products: Product[];
  /** The seasons of the selected product, or of all products, newest first. */
  seasons: Season[];
  setFilter(filter: MapFilter): void;
}

/** The filter lasts as long as the calling screen. A deleted product or season no longer filters. */
export function useMapFilter(): MapFilterControl {
  const [store] = useState(createMapFilterStore);
  const { productId, seasonId } = useStore(store);
  const { data: products = [] } = useAllRecords('products');
  const { data: allSeasons = [] } = useAllRecords('seasons');
  const product = products.find(({ id }) => id === productId);
  const seasons = allSeasons
    .filter((season) => !product || season.productId === product.id)
    .sort((first, second) => second.start.localeCompare(first.start));
  const season = seasons.find(({ id }) => id === seasonId);
  const namedProduct = product ?? products.find(({ id }) => id === season?.productId);
  return {
    filter: { productId: product?.id, seasonId: season?.id },
    description: joinDetails(namedProduct?.name, season?.name),
    products,
    seasons,
    setFilter: (filter) => store.setState(filter, true),
  };
}
