import { getPolygonBounds, intersectsBounds } from '@windrow/domain';
import { describe, expect, it } from 'vitest';

import { buildRectangle } from '@/test/support/builders';

import { selectLiveMarkers, selectMapShapes } from './shape-selection';

/** Builds 2,000 parcels of 100 m by 100 m in a grid around (29, 41). */
function buildParcels(pitchM) {
  return Array.from({ length: 2_000 }, (_, id) => ({
    id,
    geometry: buildRectangle({
      eastM: ((id % 50) - 25) * pitchM,
      northM: (Math.floor(id / 50) - 20) * pitchM,
    }),
  }));
}

function buildViewport(spanDegrees, lng = 29) {
  const radius = spanDegrees / 2;
  return { west: lng - radius, east: lng + radius, south: 41 - radius, north: 41 + radius };
}

function buildMarkers(prefix, length) {
  return Array.from({ length }, (_, index) => ({
    id: prefix + index,
    coordinate: { lat: 41, lng: 29 },
  }));
}

const listIds = (items) => items.map(({ id }) => id);

describe.each([
  { pitchM: 100, mapWidth: 360 },
  { pitchM: 2_000, mapWidth: 390 },
  { pitchM: 300, mapWidth: 1_366 },
])('2,000 parcels with pitchM $pitchM and mapWidth $mapWidth', ({ pitchM, mapWidth }) => {
  const parcels = buildParcels(pitchM);
  const viewports = Array.from({ length: 40 }, (_, step) => buildViewport(360 / 2 ** (step / 2)));

  it('selects at most 300 shapes at every zoom, with 500 other markers', () => {
    for (const viewport of viewports) {
      const { outlinedParcels, clusters } = selectMapShapes(parcels, viewport, mapWidth);
      const markers = selectLiveMarkers([buildMarkers('member', 500)], viewport);

      expect(outlinedParcels.length + clusters.length + markers.length).toBeLessThanOrEqual(300);
    }
  });

  it('represents every parcel in view at every zoom', () => {
    for (const viewport of viewports) {
      const { clusters } = selectMapShapes(parcels, viewport, mapWidth);

      const represented = new Set(clusters.flatMap((cluster) => cluster.parcels));
      const missing = parcels.filter(
        (parcel) =>
          intersectsBounds(getPolygonBounds(parcel.geometry), viewport) && !represented.has(parcel),
      );
      expect(missing).toEqual([]);
    }
  });
});

it('outlines and names only the parcel in a close viewport', () => {
  const parcels = buildParcels(2_000);
  const centralParcel = parcels[20 * 50 + 25];

  const { outlinedParcels, clusters } = selectMapShapes(parcels, buildViewport(0.005), 390);

  expect(outlinedParcels).toEqual([centralParcel]);
  expect(clusters).toEqual([{ parcels: [centralParcel], labelWidth: 112 }]);
});

it('keeps the members and order of clusters after a pan', () => {
  const parcels = buildParcels(300);

  const [before, after] = [29, 29.02].map((lng) =>
    selectMapShapes(parcels, buildViewport(0.1, lng), 390).clusters.map((cluster) =>
      listIds(cluster.parcels),
    ),
  );

  const listShared = (clusters, others) =>
    clusters.filter(([id]) => others.some((ids) => ids.includes(id)));
  expect(listShared(before, after)).not.toEqual([]);
  expect(listShared(before, after)).toEqual(listShared(after, before));
});

it('selects nothing for an empty viewport', () => {
  expect(selectMapShapes(buildParcels(100), buildViewport(0), 390).clusters).toEqual([]);
});

it('keeps the first layer, on top, when live markers exceed their limit', () => {
  const layers = [buildMarkers('panic', 1), buildMarkers('member', 500)];

  const [panic, member] = selectLiveMarkers(layers, buildViewport(1));

  expect(panic.id).toBe('panic0');
  expect(panic.zIndex).toBeGreaterThan(member.zIndex);
});
