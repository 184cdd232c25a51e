import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import MapView, { Marker, Polygon, UrlTile } from 'react-native-maps';

import { buildPolygon } from '@/test/support/builders';
import { findMap } from '@/test/support/screen-actions';

import { createNativeMap, NativeMap } from './native-map';

const BOUNDS = { west: 28, south: 40, east: 32, north: 42 };
const REGION = { latitude: 41, longitude: 30, latitudeDelta: 2, longitudeDelta: 4 };

async function renderMap(props = {}) {
  render(<NativeMap initialBounds={BOUNDS} polygons={[]} {...props} />);
  await findMap();
  return screen.UNSAFE_getByType(MapView);
}

it('shows initialBounds on the hybrid layer of the default provider', async () => {
  const { props } = await renderMap();

  expect(props).toMatchObject({ mapType: 'hybrid', initialRegion: REGION });
  expect(props.provider).toBeUndefined();
});

it('passes a polygon with an array of holes and no press handler', async () => {
  const geometry = buildPolygon([29, 41], [29.001, 41], [29.001, 41.001]);
  await renderMap({ polygons: [{ id: 'parcel', geometry }] });

  const { props } = screen.UNSAFE_getByType(Polygon);

  expect(props.coordinates[1]).toEqual({ latitude: 41, longitude: 29.001 });
  expect(props.holes).toEqual([]);
  expect(props.onPress).toBeUndefined();
});

it.each([
  [undefined, [[{ lat: 41, lng: 29 }]]],
  ['press', [[{ lat: 41, lng: 29 }]]],
  ['polygon-press', []],
  ['marker-press', []],
])('maps a press with action %s to the calls %j', async (action, expectedCalls) => {
  const onPress = jest.fn();
  const map = await renderMap({ onPress });

  fireEvent(map, 'press', { nativeEvent: { action, coordinate: { latitude: 41, longitude: 29 } } });

  expect(onPress.mock.calls).toEqual(expectedCalls);
});

it('ignores the map press that follows a marker press', async () => {
  const onPress = jest.fn();
  const marker = {
    id: 'marker',
    coordinate: { lat: 41, lng: 29 },
    width: 40,
    height: 40,
    onPress: jest.fn(),
  };
  const map = await renderMap({ onPress, markers: [marker] });
  const event = { nativeEvent: { coordinate: REGION }, stopPropagation: jest.fn() };

  fireEvent(screen.UNSAFE_getByType(Marker), 'press', event);
  fireEvent(map, 'press', event);

  expect(marker.onPress).toHaveBeenCalledTimes(1);
  expect(onPress).not.toHaveBeenCalled();
});

it('reports the region as bounds when the camera stops', async () => {
  const onViewportChange = jest.fn();

  fireEvent(await renderMap({ onViewportChange }), 'regionChangeComplete', REGION);

  expect(onViewportChange).toHaveBeenCalledWith(BOUNDS);
});

it('animates to the region of showBounds', async () => {
  const ref = createRef();
  const { instance } = await renderMap({ ref });
  const animateToRegion = jest.spyOn(instance, 'animateToRegion').mockReturnValue(undefined);

  ref.current.showBounds(BOUNDS);

  expect(animateToRegion).toHaveBeenCalledWith(REGION);
});

it('mounts no tile layer without a source', async () => {
  await renderMap();

  expect(screen.UNSAFE_queryByType(UrlTile)).toBeNull();
});

it('mounts a read-only tile layer as the first child', () => {
  const tileLayer = {
    urlTemplate: 'https://tiles.test/{z}/{x}/{y}',
    tileCachePath: 'file:///tiles',
  };
  const ConfiguredMap = createNativeMap(tileLayer);

  render(<ConfiguredMap initialBounds={BOUNDS} polygons={[]} />);

  const [firstChild] = screen.UNSAFE_getByType(MapView).props.children;
  expect(firstChild.type).toBe(UrlTile);
  expect(firstChild.props).toEqual({
    ...tileLayer,
    offlineMode: true,
    maximumNativeZ: 17,
    zIndex: -1,
  });
});
