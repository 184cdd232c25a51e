import {
  CORNER_CONTACT_OFFSET_M,
  createGeometryError,
  createNotTouchingError,
  MERGE_INSET_M,
  MERGE_OFFSET_M,
  MIN_PARCEL_AREA_M2,
  MITRE_LIMIT,
  normalizePolygon,
  type GeometryEngine,
  type Polygon,
} from '@windrow/domain';
import { sql, type SQL } from 'drizzle-orm';

import type { QueryExecutor } from '../database/database.service';
import { GEOJSON_DECIMAL_DIGITS } from './record-tables';

function buildOffset(geography: SQL, distanceM: number): SQL {
  return sql`ST_Buffer(${geography}, ${distanceM}::float8, ${`join=mitre mitre_limit=${MITRE_LIMIT}`}::text)`;
}

export class PostgisGeometryEngine implements GeometryEngine {
  constructor(private readonly executor: QueryExecutor) {}

  async measureArea(polygon: Polygon): Promise<number> {
    const { rows } = await this.executor.execute<{ area: number }>(
      sql`SELECT ST_Area(ST_GeomFromGeoJSON(${JSON.stringify(polygon)})::geography) AS area`,
    );
    return Math.round(rows[0].area);
  }

  async validatePolygon(input: Polygon): Promise<Polygon> {
    const polygon = normalizePolygon(input);
    // The flags argument of ST_IsValid suppresses a notice that contains coordinates.
    // ST_IsValid accepts rings that touch at a point, which the phone's engine refuses.
    const { rows } = await this.executor.execute<{ area: number | null }>(sql`
      SELECT CASE WHEN ST_IsValid(shape, 0) AND ST_IsSimple(ST_Boundary(shape))
        THEN ST_Area(shape::geography) END AS area
      FROM ST_GeomFromGeoJSON(${JSON.stringify(polygon)}) AS shape`);
    const [{ area }] = rows;
    if (area === null) throw createGeometryError('self_intersection');
    if (area < MIN_PARCEL_AREA_M2) throw createGeometryError('area_too_small');
    return polygon;
  }

  async mergePolygons(polygons: Polygon[]): Promise<Polygon> {
    const collection = JSON.stringify({ type: 'GeometryCollection', geometries: polygons });
    const sources = sql`ST_GeomFromGeoJSON(${collection})`;
    const union = sql`ST_UnaryUnion(${sources})::geography`;
    // A negative ST_Buffer can drop a whole part, so the result must also cover a point of each source.
    const { rows } = await this.executor.execute<{ polygon: Polygon }>(sql`
      SELECT ST_AsGeoJSON(ST_GeometryN(merged::geometry, 1), ${GEOJSON_DECIMAL_DIGITS})::json AS polygon
      FROM ${buildOffset(buildOffset(union, MERGE_OFFSET_M), -MERGE_INSET_M)} AS merged
      WHERE ST_NumGeometries(merged::geometry) = 1
        AND ST_NumGeometries(${buildOffset(sql`merged`, -CORNER_CONTACT_OFFSET_M)}::geometry) = 1
        AND (SELECT bool_and(ST_Intersects(merged::geometry, ST_PointOnSurface(geom)))
             FROM ST_Dump(${sources}))`);
    if (rows.length === 0) throw createNotTouchingError();
    return rows[0].polygon;
  }
}
