import { useMemo, useState, type ReactElement } from 'react';

import type { MapProps } from '@/services/map/map-component';

import { FieldMap } from './field-map';
import { cullShapes } from './parcel-shapes';

/** A `FieldMap` that takes any number of polygons and draws those in view. */
export function CulledMap({
  polygons,
  ...props
}: Omit<MapProps, 'onViewportChange'>): ReactElement {
  const [viewport, setViewport] = useState(props.initialBounds);
  const visiblePolygons = useMemo(() => cullShapes(polygons, viewport), [polygons, viewport]);
  return <FieldMap {...props} polygons={visiblePolygons} onViewportChange={setViewport} />;
}
