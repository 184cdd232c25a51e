import { getBoundsCenter, getPolygonBounds, type LatLng, type Polygon } from '@windrow/domain';

const interiorPointByPolygon = new WeakMap<Polygon, LatLng>();

function findInteriorPoint(polygon: Polygon): LatLng {
  const { lat } = getBoundsCenter(getPolygonBounds(polygon));
  const crossingLngs: number[] = [];
  for (const ring of polygon.coordinates) {
    for (let index = 1; index < ring.length; index += 1) {
      const isStartNorth = ring[index - 1][1] > lat;
      const isEndNorth = ring[index][1] > lat;
      if (isStartNorth === isEndNorth) continue;
      const [startLng, startLat] = ring[index - 1];
      const [endLng, endLat] = ring[index];
      crossingLngs.push(startLng + ((endLng - startLng) * (lat - startLat)) / (endLat - startLat));
    }
  }
  crossingLngs.sort((first, second) => first - second);

  let [west, east] = crossingLngs;
  for (let index = 2; index < crossingLngs.length; index += 2) {
    if (crossingLngs[index + 1] - crossingLngs[index] > east - west) {
      [west, east] = crossingLngs.slice(index, index + 2);
    }
  }
  return { lat, lng: (west + east) / 2 };
}

/**
 * Returns the midpoint of the widest span of `polygon` at its middle latitude. Unlike a centroid, it
 * is never in a hole or outside a concave shape. The result is cached.
 */
export function getInteriorPoint(polygon: Polygon): LatLng {
  const point = interiorPointByPolygon.get(polygon) ?? findInteriorPoint(polygon);
  interiorPointByPolygon.set(polygon, point);
  return point;
}
