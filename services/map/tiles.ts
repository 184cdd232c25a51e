import { createLocalProjection, type Bounds, type Vertex } from '@windrow/domain';

import { projectToWorld } from '@/lib/web-mercator';

export const MIN_TILE_ZOOM = 8;
export const MAX_TILE_ZOOM = 17;
const MARGIN_M = 150;
const PLACEHOLDER = /\{([zxy])\}/g;
const URL_WITHOUT_PLACEHOLDERS = /^https?:\/\/[\w.-]+(:\d+)?\/[\w\-.~:/?@!$&'()*+,;=%]*$/;

export interface Tile {
  z: number;
  x: number;
  y: number;
}

export interface TileSource {
  urlTemplate: string;
  attribution: string | null;
}

/** Returns null without a template. Throws for a malformed one, which would crash Android's map. */
export function parseTileSource(template?: string, attribution?: string): TileSource | null {
  const urlTemplate = template?.trim();
  if (!urlTemplate) return null;
  const isValid =
    ['{z}', '{x}', '{y}'].every((placeholder) => urlTemplate.includes(placeholder)) &&
    URL_WITHOUT_PLACEHOLDERS.test(urlTemplate.replace(PLACEHOLDER, '0'));
  if (!isValid) {
    throw new Error(
      `EXPO_PUBLIC_TILE_URL must be a URL with {z}, {x}, {y} and no other placeholder, received "${urlTemplate}"`,
    );
  }
  return { urlTemplate, attribution: attribution?.trim() || null };
}

export function buildTileUrl(urlTemplate: string, tile: Tile): string {
  return urlTemplate.replace(PLACEHOLDER, (_, axis: keyof Tile) => String(tile[axis]));
}

function getTileAt([lng, lat]: Vertex, z: number): Tile {
  const { x, y } = projectToWorld({ lat, lng });
  const getIndex = (fraction: number): number =>
    Math.max(0, Math.min(2 ** z - 1, Math.floor(fraction * 2 ** z)));
  return { z, x: getIndex(x), y: getIndex(y) };
}

/** Returns each tile within `MARGIN_M` of `areas` once, lowest zoom first. */
export function listTilesAround(areas: Bounds[]): Tile[] {
  const paddedCorners = areas.map(({ west, south, east, north }) => [
    createLocalProjection([west, north]).unprojectPoint({ x: -MARGIN_M, y: MARGIN_M }),
    createLocalProjection([east, south]).unprojectPoint({ x: MARGIN_M, y: -MARGIN_M }),
  ]);
  const tileByKey = new Map<string, Tile>();
  for (let z = MIN_TILE_ZOOM; z <= MAX_TILE_ZOOM; z += 1) {
    for (const corners of paddedCorners) {
      const [first, last] = corners.map((corner) => getTileAt(corner, z));
      for (let x = first.x; x <= last.x; x += 1) {
        for (let y = first.y; y <= last.y; y += 1) tileByKey.set(`${z}/${x}/${y}`, { z, x, y });
      }
    }
  }
  return [...tileByKey.values()];
}
