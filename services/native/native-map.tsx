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
  type LatLng as NativeLatLng,
  type MapMarker as NativeMarkerHandle,
  type MapPressEvent,
  type Region,
} from 'react-native-maps';

import type { MapMarker, MapPolygon, MapProps } from '../map/map-component';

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

function NativeMarker({
  coordinate,
  width,
  height,
  content,
  contentKey,
  zIndex,
  accessibilityLabel,
  onPress,
}: MapMarker): ReactElement {
  const marker = useRef<NativeMarkerHandle>(null);
  useEffect(() => {
    if (Platform.OS === 'android') marker.current?.redraw();
  }, [contentKey]);
  return (
    <Marker
      ref={marker}
      coordinate={convertPoint(coordinate)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      accessibilityLabel={accessibilityLabel}
      stopPropagation
      onPress={onPress}
    >
      <View collapsable={false} style={{ width, height }}>
        {content}
      </View>
    </Marker>
  );
}

export function NativeMap({
  ref,
  initialBounds,
  polygons,
  lines = [],
  markers = [],
  isInteractive = true,
  onPress,
  onViewportChange,
}: MapProps): ReactElement {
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
        <NativeMarker key={marker.id} {...marker} onPress={() => handleMarkerPress(marker)} />
      ))}
    </MapView>
  );
}
