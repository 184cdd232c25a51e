import { OfflineMap } from '@/services/map/offline-map';
import { buildTileUrl, parseTileSource } from '@/services/map/tiles';

/** Fetches tiles into the browser's HTTP cache, and remembers their sizes until the page reloads. */
export function createPreviewOfflineMap(urlTemplate?: string): OfflineMap | undefined {
  const source = parseTileSource(urlTemplate, process.env.EXPO_PUBLIC_TILE_ATTRIBUTION);
  if (!source) return undefined;
  const sizeByUrl = new Map<string, number>();
  return new OfflineMap(source, {
    hasTile: (tile) => sizeByUrl.has(buildTileUrl(source.urlTemplate, tile)),
    async downloadTile(_tile, url, signal) {
      const response = await fetch(url, { signal });
      if (response.status === 404) return null;
      if (!response.ok) throw new Error(`tile response has status ${response.status}`);
      const { size } = await response.blob();
      sizeByUrl.set(url, size);
      return size;
    },
    getSizeBytes: () => [...sizeByUrl.values()].reduce((total, size) => total + size, 0),
    deleteTiles: () => sizeByUrl.clear(),
  });
}
