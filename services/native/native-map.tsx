import type { Bounds, LatLng, Vertex } from '@windrow/domain';
import {
  memo,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, {
  Marker,
  Polygon,
  Polyline,
  UrlTile,
  type LatLng as NativeLatLng,
  type MapMarker as NativeMarkerHandle,
  type MapPressEvent,
  type Region,
} from 'react-native-maps';

import type { MapComponent, MapMarker, MapPolygon, MapProps } from '../map/map-component';
import { MAX_TILE_ZOOM } from '../map/tiles';

interface TileLayer {
  urlTemplate: string;
  /** A `file://` URL without a trailing slash. */
  tileCachePath: string;
}

/** iOS reports a marker tap to the map as well, after its double-tap delay. */
const MARKER_PRESS_SUPPRESSION_MS = 600;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function convertVertex([longitude, latitude]: Vertex): NativeLatLng {
  return { latitude, longitude };
}

function convertPoint({ lat, lng }: LatLng): NativeLatLng {
  return { latitude: lat, longitude: lng };
}

function convertBoundsToRegion({ west, south, east, north }: Bounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

function convertRegionToBounds({
  latitude,
  longitude,
  latitudeDelta,
  longitudeDelta,
}: Region): Bounds {
  return {
    west: longitude - longitudeDelta / 2,
    south: latitude - latitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
  };
}

// A polygon has no press handler, because the platforms report polygon taps differently. `holes` is
// always an array, because Android ignores null.
const NativePolygon = memo(function NativePolygon({
  geometry,
  fillColor,
  strokeColor,
  strokeWidth,
}: MapPolygon): ReactElement {
  const [shell, ...holes] = geometry.coordinates.map((ring) => ring.map(convertVertex));
  return (
    <Polygon
      coordinates={shell}
      holes={holes}
      fillColor={fillColor}
      strokeColor={strokeColor}
      strokeWidth={strokeWidth}
    />
  );
});

const NativeMarker = memo(function NativeMarker({
  marker,
  onPress,
}: {
  marker: MapMarker;
  onPress(marker: MapMarker): void;
}): ReactElement {
  const { coordinate, width, height, content, contentKey, zIndex, accessibilityLabel } = marker;
  const handle = useRef<NativeMarkerHandle>(null);
  useEffect(() => {
    if (Platform.OS === 'android') handle.current?.redraw();
  }, [contentKey]);
  return (
    <Marker
      ref={handle}
      coordinate={convertPoint(coordinate)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      accessibilityLabel={accessibilityLabel}
      stopPropagation
      onPress={() => onPress(marker)}
    >
      <View collapsable={false} style={{ width, height }}>
        {content}
      </View>
    </Marker>
  );
});

export function NativeMap({
  ref,
  initialBounds,
  polygons,
  lines = [],
  markers = [],
  isInteractive = true,
  onPress,
  onViewportChange,
  tileLayer,
}: MapProps & { tileLayer?: TileLayer | null }): ReactElement {
  const map = useRef<MapView>(null);
  const markerPressedAtMs = useRef(0);
  useImperativeHandle(ref, () => ({
    showBounds: (bounds) => map.current?.animateToRegion(convertBoundsToRegion(bounds)),
  }));

  function handleMapPress({ nativeEvent: { action, coordinate } }: MapPressEvent): void {
    const followsMarkerPress = Date.now() - markerPressedAtMs.current < MARKER_PRESS_SUPPRESSION_MS;
    if (followsMarkerPress || (action && action !== 'press')) return;
    onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  const handleMarkerPress = useCallback((marker: MapMarker) => {
    markerPressedAtMs.current = Date.now();
    marker.onPress?.();
  }, []);

  return (
    <MapView
      ref={map}
      style={[StyleSheet.absoluteFill, { pointerEvents: isInteractive ? 'auto' : 'none' }]}
      mapType="hybrid"
      initialRegion={convertBoundsToRegion(initialBounds)}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      showsCompass={false}
      showsPointsOfInterests={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={handleMapPress}
      onRegionChangeComplete={(region) => onViewportChange?.(convertRegionToBounds(region))}
    >
      {/* It is first so that parcels lie above it, and only reads the tiles that the app saved. */}
      {tileLayer && (
        <UrlTile {...tileLayer} offlineMode maximumNativeZ={MAX_TILE_ZOOM} zIndex={-1} />
      )}
      {polygons.map((polygon) => (
        <NativePolygon key={polygon.id} {...polygon} />
      ))}
      {lines.map(({ id, points, color }) => (
        <Polyline
          key={id}
          coordinates={points.map(convertPoint)}
          strokeColor={color}
          strokeWidth={2}
        />
      ))}
      {markers.map((marker) => (
        <NativeMarker key={marker.id} marker={marker} onPress={handleMarkerPress} />
      ))}
    </MapView>
  );
}

/** Binds `tileLayer`, because Android cannot change the cache path of a mounted map. */
export function createNativeMap(tileLayer: TileLayer | null): MapComponent {
  return function ConfiguredNativeMap(props) {
    return <NativeMap {...props} tileLayer={tileLayer} />;
  };
}
