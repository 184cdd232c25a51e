import {
  getBounds,
  getPolygonBounds,
  intersectsBounds,
  type Bounds,
  type Polygon,
} from '@windrow/domain';

import { getInteriorPoint } from '@/lib/interior-point';
import { cullToViewport, MAX_MAP_SHAPES } from '@/lib/map-bounds';
import { projectToWorld, type WorldPoint } from '@/lib/web-mercator';

import type { MapMarker } from './map-component';

/** A fixed share for people and warehouses, so that a position update changes no parcel shape. */
export const MAX_LIVE_MARKERS = 60;
export const MAX_PARCEL_SHAPES = MAX_MAP_SHAPES - MAX_LIVE_MARKERS;

// These sizes are in screen points.
export const MARKER_SPACING = 28;
const LABEL_WIDTHS = [112, 88, 64];
const LABEL_CLEARANCE = 48;

interface Shape {
  geometry: Polygon;
}

/** The parcels that one marker represents. It lies at the interior point of the first. */
export interface ParcelCluster<Parcel> {
  parcels: Parcel[];
  /** The free width for a name in screen points, or 0. */
  labelWidth: number;
}

export interface ShapeSelection<Parcel> {
  outlinedParcels: Parcel[];
  clusters: ParcelCluster<Parcel>[];
}

type ProjectedCluster<Parcel> = WorldPoint & { parcels: Parcel[] };

/** Adds each parcel to a cluster that is closer than `spacing` on both axes, or starts a new one. */
function clusterParcels<Parcel extends Shape>(
  parcels: Parcel[],
  spacing: number,
): ProjectedCluster<Parcel>[] {
  // A grid cell is `spacing` wide, so it holds at most one cluster.
  const clusterByCell = new Map<number, ProjectedCluster<Parcel>>();
  const columnCount = Math.ceil(1 / spacing) + 2;
  const neighbourOffsets = [0, -columnCount, columnCount].flatMap((row) => [row, row - 1, row + 1]);
  for (const parcel of parcels) {
    const { x, y } = projectToWorld(getInteriorPoint(parcel.geometry));
    const cell = Math.floor(y / spacing) * columnCount + Math.floor(x / spacing);
    const cluster =
      clusterByCell.get(cell) ??
      neighbourOffsets
        .map((offset) => clusterByCell.get(cell + offset))
        .find((other) => other && Math.max(Math.abs(other.x - x), Math.abs(other.y - y)) < spacing);
    if (cluster) cluster.parcels.push(parcel);
    else clusterByCell.set(cell, { x, y, parcels: [parcel] });
  }
  return [...clusterByCell.values()];
}

function getLabelWidth(point: WorldPoint, allPoints: WorldPoint[], worldWidth: number): number {
  let freeWidth = Infinity;
  for (const other of allPoints) {
    if (other !== point && Math.abs(other.y - point.y) * worldWidth < LABEL_CLEARANCE) {
      freeWidth = Math.min(freeWidth, Math.abs(other.x - point.x) * worldWidth);
    }
  }
  return LABEL_WIDTHS.find((width) => width <= freeWidth) ?? 0;
}

/**
 * Selects at most `MAX_PARCEL_SHAPES` outlines and markers for a map that is `mapWidth` screen points
 * wide. Every parcel in `viewport` is in one cluster, and either all or none of them are outlined.
 * Both lists keep the order of `parcels`, and panning does not regroup them.
 */
export function selectMapShapes<Parcel extends Shape>(
  parcels: Parcel[],
  viewport: Bounds,
  mapWidth: number,
): ShapeSelection<Parcel> {
  const isVisible = ({ geometry }: Parcel): boolean =>
    intersectsBounds(getPolygonBounds(geometry), viewport);
  const visibleParcels = parcels.filter(isVisible);
  const worldWidth = (mapWidth * 360) / (viewport.east - viewport.west);
  // A map without a size reports an empty viewport.
  if (!(worldWidth > 0 && worldWidth < Infinity)) return { outlinedParcels: [], clusters: [] };

  // A quarter of the shapes always remains for markers.
  const outlinedParcels = visibleParcels.length <= MAX_PARCEL_SHAPES * 0.75 ? visibleParcels : [];
  const minSpacing = outlinedParcels.length > 0 ? MARKER_SPACING : MARKER_SPACING * 1.5;
  // The spacing grows in steps of half a zoom level, until the markers fit.
  for (let step = Math.ceil(2 * Math.log2(minSpacing / worldWidth)); ; step += 1) {
    const clusters = clusterParcels(parcels, 2 ** (step / 2)).filter((cluster) =>
      cluster.parcels.some(isVisible),
    );
    if (outlinedParcels.length + clusters.length > MAX_PARCEL_SHAPES) continue;
    return {
      outlinedParcels,
      clusters: clusters.map((cluster) => ({
        parcels: cluster.parcels,
        labelWidth: getLabelWidth(cluster, clusters, worldWidth),
      })),
    };
  }
}

/**
 * Returns at most `MAX_LIVE_MARKERS` of `layers`. An earlier layer has priority and lies on top. A
 * layer is culled only when it does not fit, so a moving marker normally stays mounted.
 */
export function selectLiveMarkers(layers: MapMarker[][], viewport: Bounds): MapMarker[] {
  const selectedMarkers: MapMarker[] = [];
  for (const [index, layer] of layers.entries()) {
    const limit = MAX_LIVE_MARKERS - selectedMarkers.length;
    const markers =
      layer.length <= limit
        ? layer
        : cullToViewport(
            layer,
            ({ coordinate: { lat, lng } }) => getBounds([[lng, lat]]),
            viewport,
            limit,
          );
    selectedMarkers.push(
      ...markers.map((marker) => ({ ...marker, zIndex: layers.length - index })),
    );
  }
  return selectedMarkers;
}
