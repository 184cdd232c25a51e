import 'leaflet/dist/leaflet.css';

import type { Bounds } from '@windrow/domain';
import * as Leaflet from 'leaflet';
import { useCallback, useEffect, useImperativeHandle, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';

import { MAP_COLORS } from '@/constants/map-tokens';
import type { MapMarker, MapProps } from '@/services/map/map-component';
import { MAX_TILE_ZOOM } from '@/services/map/tiles';

function convertBounds({ west, south, east, north }: Bounds): Leaflet.LatLngBounds {
  return Leaflet.latLngBounds([south, west], [north, east]);
}

function LeafletMarker({ map, marker }: { map: Leaflet.Map; marker: MapMarker }): ReactElement {
  const {
    coordinate: { lat, lng },
    width,
    height,
    content,
    zIndex = 0,
    accessibilityLabel,
    onPress,
  } = marker;
  const [container] = useState(() => document.createElement('div'));
  useEffect(() => {
    const icon = Leaflet.divIcon({ html: container, className: '', iconSize: [width, height] });
    // A layer with a click listener keeps its clicks from the map.
    const layer = Leaflet.marker([lat, lng], {
      icon,
      keyboard: false,
      zIndexOffset: zIndex * 1_000,
    })
      .on('click', () => undefined)
      .addTo(map);
    return () => void layer.remove();
  }, [map, container, lat, lng, width, height, zIndex]);
  return createPortal(
    <div
      role={onPress && 'button'}
      aria-label={accessibilityLabel}
      style={{ width, height, display: 'flex', flexDirection: 'column' }}
      onClick={onPress}
    >
      {content}
    </div>,
    container,
  );
}

export function LeafletMap({
  ref,
  polygons,
  lines,
  markers = [],
  isInteractive = true,
  onPress,
  onViewportChange,
  ...props
}: MapProps): ReactElement {
  const [initialBounds] = useState(props.initialBounds);
  const [map, setMap] = useState<Leaflet.Map>();
  const [requestedBounds, setRequestedBounds] = useState(initialBounds);
  useImperativeHandle(ref, () => ({ showBounds: (bounds) => setRequestedBounds({ ...bounds }) }));

  const attachMap = useCallback(
    (element: HTMLDivElement) => {
      const instance = Leaflet.map(element, {
        zoomControl: false,
        attributionControl: false,
        doubleClickZoom: false,
        zoomSnap: 0,
        maxZoom: 20,
      });
      if (process.env.EXPO_PUBLIC_TILE_URL) {
        Leaflet.tileLayer(process.env.EXPO_PUBLIC_TILE_URL, {
          maxNativeZoom: MAX_TILE_ZOOM,
          maxZoom: instance.getMaxZoom(),
        }).addTo(instance);
      }
      setMap(instance.fitBounds(convertBounds(initialBounds)));
      return () => void instance.remove();
    },
    [initialBounds],
  );

  // A covered screen has no size, so the requested bounds wait until the map is visible.
  useEffect(() => {
    if (!map) return;
    let isFitted = false;
    const observer = new ResizeObserver(([{ contentRect }]) => {
      if (contentRect.height === 0) return;
      map.invalidateSize();
      if (!isFitted) map.fitBounds(convertBounds(requestedBounds), { animate: false });
      isFitted = true;
    });
    observer.observe(map.getContainer());
    return () => observer.disconnect();
  }, [map, requestedBounds]);

  useEffect(() => {
    if (!map) return;
    const listeners: Leaflet.LeafletEventHandlerFnMap = {
      click: ({ latlng: { lat, lng } }) => onPress?.({ lat, lng }),
      moveend: () => {
        const bounds = map.getBounds();
        onViewportChange?.({
          west: bounds.getWest(),
          south: bounds.getSouth(),
          east: bounds.getEast(),
          north: bounds.getNorth(),
        });
      },
    };
    map.on(listeners);
    return () => void map.off(listeners);
  }, [map, onPress, onViewportChange]);

  useEffect(() => {
    if (!map) return;
    const shapes = Leaflet.layerGroup([
      ...polygons.map(({ geometry, fillColor, strokeColor, strokeWidth }) =>
        Leaflet.geoJSON(geometry, {
          interactive: false,
          style: { fillColor, fillOpacity: 1, color: strokeColor, weight: strokeWidth },
        }),
      ),
      ...(lines ?? []).map(({ points, color }) =>
        Leaflet.polyline(points, { color, interactive: false }),
      ),
    ]).addTo(map);
    return () => void shapes.remove();
  }, [map, polygons, lines]);

  return (
    <div
      ref={attachMap}
      data-testid="map"
      style={{
        position: 'absolute',
        inset: 0,
        zIndex: 0,
        background: MAP_COLORS.backdrop,
        pointerEvents: isInteractive ? 'auto' : 'none',
      }}
    >
      {map && markers.map((marker) => <LeafletMarker key={marker.id} map={map} marker={marker} />)}
    </div>
  );
}
