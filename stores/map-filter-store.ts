import { createStore, type StoreApi } from 'zustand/vanilla';

/** Selects the jobs that give parcels their state on the map. A missing id matches every job. */
export interface MapFilter {
  productId?: string;
  seasonId?: string;
}

export function createMapFilterStore(): StoreApi<MapFilter> {
  return createStore<MapFilter>(() => ({}));
}
