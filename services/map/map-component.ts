import type { Bounds, LatLng, Polygon } from '@windrow/domain';
import type { ComponentType, ReactNode, Ref } from 'react';

export interface MapPolygon {
  id: string;
  geometry: Polygon;
  fillColor: string;
  strokeColor: string;
  strokeWidth: number;
}

export interface MapLine {
  id: string;
  points: LatLng[];
  color: string;
}

/** A fixed-size view that is centred on `coordinate`. */
export interface MapMarker {
  id: string;
  coordinate: LatLng;
  width: number;
  height: number;
  content: ReactNode;
  /** Must change whenever `content` does, because Android draws the marker into a bitmap. */
  contentKey: string;
  /** Must stay constant for an `id`, because Android mishandles reordered children. */
  zIndex?: number;
  accessibilityLabel?: string;
  onPress?: () => void;
}

export interface MapController {
  showBounds(bounds: Bounds): void;
}

export interface MapProps {
  ref?: Ref<MapController>;
  initialBounds: Bounds;
  polygons: MapPolygon[];
  lines?: MapLine[];
  markers?: MapMarker[];
  /** False shows a preview that ignores gestures. */
  isInteractive?: boolean;
  onPress?: (coordinate: LatLng) => void;
  /** Called when the camera stops moving. */
  onViewportChange?: (bounds: Bounds) => void;
}

export type MapComponent = ComponentType<MapProps>;
