import { Directory, File, Paths } from 'expo-file-system';

import type { TileStorage } from '../map/offline-map';
import type { Tile } from '../map/tiles';

/** Tiles must not take the space that the database needs for unsent entries. */
const MIN_FREE_DISK_BYTES = 200_000_000;
/** expo-file-system reports the HTTP status only in its error message. */
const NOT_FOUND_MESSAGE = /status:? 404/;

/** The system may empty the cache directory. The name is ASCII, because Android does not decode it. */
export function getTileDirectory(): Directory {
  return new Directory(Paths.document, 'map-tiles');
}

/** The path at which `UrlTile` reads a tile on both platforms. */
function getTileFile({ z, x, y }: Tile): File {
  return new File(getTileDirectory(), String(z), String(x), String(y));
}

export const nativeTileStorage: TileStorage = {
  hasTile: (tile) => getTileFile(tile).exists,

  async downloadTile(tile, url, signal) {
    const freeBytes = Paths.availableDiskSpace;
    if (freeBytes < MIN_FREE_DISK_BYTES) {
      throw new Error(`availableDiskSpace ${freeBytes} is below ${MIN_FREE_DISK_BYTES}`);
    }
    const file = getTileFile(tile);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    // Android leaves a partial file after a failed download.
    const temporaryFile = new File(`${file.uri}.part`);
    try {
      await File.downloadFileAsync(url, temporaryFile, { idempotent: true, signal });
      await temporaryFile.move(file, { overwrite: true });
      return file.size;
    } catch (error) {
      if (temporaryFile.exists) temporaryFile.delete();
      if (NOT_FOUND_MESSAGE.test(String(error))) return null;
      throw error;
    }
  },

  getSizeBytes() {
    const directory = getTileDirectory();
    return directory.exists ? (directory.size ?? 0) : 0;
  },

  deleteTiles() {
    const directory = getTileDirectory();
    if (directory.exists) directory.delete();
  },
};
