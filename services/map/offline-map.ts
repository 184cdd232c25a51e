import type { Bounds } from '@windrow/domain';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { buildTileUrl, listTilesAround, type Tile, type TileSource } from './tiles';

export const MAX_STORAGE_BYTES = 500_000_000;
const ESTIMATED_TILE_BYTES = 25_000;
const CONCURRENT_DOWNLOAD_COUNT = 4;
const MAX_CONSECUTIVE_FAILURES = 8;
const LOOKUP_BATCH_SIZE = 100;

export interface TileStorage {
  hasTile(tile: Tile): boolean;
  /** Saves the whole tile or nothing. Resolves with its size in bytes, or with null after HTTP 404. */
  downloadTile(tile: Tile, url: string, signal: AbortSignal): Promise<number | null>;
  getSizeBytes(): number;
  deleteTiles(): void;
}

export interface DownloadPlan {
  missingTiles: Tile[];
  estimatedBytes: number;
  savedBytes: number;
}

/** `partial` means that the source lacks some of the tiles. */
export type DownloadResult = 'complete' | 'partial' | 'cancelled' | 'limit_reached' | 'failed';

export interface OfflineMapState {
  /** Between 0 and 1 during a download, otherwise null. */
  progress: number | null;
  lastResult: DownloadResult | null;
}

/** Downloads the tiles that the map shows without a network. A download outlives its screen. */
export class OfflineMap {
  readonly store = createStore<OfflineMapState>(() => ({ progress: null, lastResult: null }));
  private readonly mutex = new Mutex();
  private abortController: AbortController | null = null;

  constructor(
    readonly source: TileSource,
    private readonly storage: TileStorage,
  ) {}

  async planDownload(areas: Bounds[]): Promise<DownloadPlan> {
    const missingTiles: Tile[] = [];
    for (const [index, tile] of listTilesAround(areas).entries()) {
      // `hasTile` is synchronous file access, so the loop yields to the event loop between batches.
      if (index % LOOKUP_BATCH_SIZE === 0) await new Promise((resolve) => setTimeout(resolve));
      if (!this.storage.hasTile(tile)) missingTiles.push(tile);
    }
    return {
      missingTiles,
      estimatedBytes: missingTiles.length * ESTIMATED_TILE_BYTES,
      savedBytes: this.storage.getSizeBytes(),
    };
  }

  /** Reports to `store`, and does nothing while another download runs. */
  async downloadTiles(tiles: Tile[]): Promise<void> {
    if (this.mutex.isLocked()) return;
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    await this.mutex.runExclusive(async () => {
      this.store.setState({ progress: 0, lastResult: null });
      let lastResult: DownloadResult = 'failed';
      try {
        lastResult = await this.runDownload(tiles, signal);
      } finally {
        this.store.setState({ progress: null, lastResult });
      }
    });
  }

  cancelDownload(): void {
    this.abortController?.abort();
  }

  /** Cancels a running download and waits for it, so that it writes no tile afterwards. */
  deleteTiles(): Promise<void> {
    this.cancelDownload();
    return this.mutex.runExclusive(() => {
      this.storage.deleteTiles();
      this.store.setState({ lastResult: null });
    });
  }

  private async runDownload(tiles: Tile[], signal: AbortSignal): Promise<DownloadResult> {
    let sizeBytes = this.storage.getSizeBytes();
    let result: DownloadResult = 'complete';
    let consecutiveFailureCount = 0;
    for (let index = 0; index < tiles.length; index += CONCURRENT_DOWNLOAD_COUNT) {
      if (sizeBytes >= MAX_STORAGE_BYTES) return 'limit_reached';
      const batch = tiles.slice(index, index + CONCURRENT_DOWNLOAD_COUNT);
      const downloads = await Promise.allSettled(
        batch.map((tile) =>
          this.storage.downloadTile(tile, buildTileUrl(this.source.urlTemplate, tile), signal),
        ),
      );
      if (signal.aborted) return 'cancelled';
      for (const download of downloads) {
        if (download.status === 'rejected') {
          result = 'failed';
          consecutiveFailureCount += 1;
          continue;
        }
        if (download.value === null && result === 'complete') result = 'partial';
        sizeBytes += download.value ?? 0;
        consecutiveFailureCount = 0;
      }
      if (consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURES) break;
      this.store.setState({ progress: (index + batch.length) / tiles.length });
    }
    return result;
  }
}
