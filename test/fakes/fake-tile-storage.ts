import { OfflineMap, type TileStorage } from '@/services/map/offline-map';
import type { Tile } from '@/services/map/tiles';

class FakeTileStorage implements TileStorage {
  readonly requestedUrls: string[] = [];
  /** Stands in for the tile server. It resolves with a size in bytes, or with null for HTTP 404. */
  fetchTile = async (_signal: AbortSignal): Promise<number | null> => 20_000;
  private readonly sizeByTile = new Map<string, number>();

  hasTile(tile: Tile) {
    return this.sizeByTile.has(JSON.stringify(tile));
  }

  async downloadTile(tile: Tile, url: string, signal: AbortSignal) {
    this.requestedUrls.push(url);
    const sizeBytes = await this.fetchTile(signal);
    if (sizeBytes !== null) this.sizeByTile.set(JSON.stringify(tile), sizeBytes);
    return sizeBytes;
  }

  getSizeBytes() {
    return [...this.sizeByTile.values()].reduce((total, size) => total + size, 0);
  }

  deleteTiles() {
    this.sizeByTile.clear();
  }
}

export function createTestOfflineMap() {
  const storage = new FakeTileStorage();
  const source = { urlTemplate: 'https://tiles.test/{z}/{x}/{y}', attribution: '© Test Imagery' };
  return { storage, offlineMap: new OfflineMap(source, storage) };
}
