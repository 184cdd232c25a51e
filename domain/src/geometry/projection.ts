import type { Vertex } from '../records/record-types';

const WGS84_SEMI_MAJOR_AXIS_M = 6_378_137;
const WGS84_ECCENTRICITY_SQUARED = 0.00669437999014;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Metres east and north of a projection's origin. */
export interface PlanarPoint {
  x: number;
  y: number;
}

export interface LocalProjection {
  projectVertex(vertex: Vertex): PlanarPoint;
  unprojectPoint(point: PlanarPoint): Vertex;
}

/** Returns the WGS84 radii of curvature in metres at `latitude` degrees. */
export function getCurvatureRadii(latitude: number): { meridional: number; primeVertical: number } {
  const divisor = 1 - WGS84_ECCENTRICITY_SQUARED * Math.sin(latitude * RADIANS_PER_DEGREE) ** 2;
  const primeVertical = WGS84_SEMI_MAJOR_AXIS_M / Math.sqrt(divisor);
  return {
    primeVertical,
    meridional: (primeVertical * (1 - WGS84_ECCENTRICITY_SQUARED)) / divisor,
  };
}

/** Creates an equirectangular projection that is accurate within a few kilometres of the origin. */
export function createLocalProjection([originLng, originLat]: Vertex): LocalProjection {
  const { meridional, primeVertical } = getCurvatureRadii(originLat);
  const xScale = primeVertical * Math.cos(originLat * RADIANS_PER_DEGREE) * RADIANS_PER_DEGREE;
  const yScale = meridional * RADIANS_PER_DEGREE;
  return {
    projectVertex: ([lng, lat]) => ({
      x: (lng - originLng) * xScale,
      y: (lat - originLat) * yScale,
    }),
    unprojectPoint: ({ x, y }) => [originLng + x / xScale, originLat + y / yScale],
  };
}
