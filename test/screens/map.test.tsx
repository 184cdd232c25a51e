import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { containsPoint } from '@windrow/domain';
import MapView, { Marker, Polygon } from 'react-native-maps';

import { activeParcelsQuery } from '@/services/database/queries/parcel-queries';

import { createTestOfflineMap } from '../fakes/fake-tile-storage';
import {
  buildRectangle,
  createFarmer,
  createJob,
  createParcel,
  createProduct,
  createSeason,
  createStartedJob,
  createWarehouse,
} from '../support/builders';
import { createCrew } from '../support/crew-fixtures';
import { renderApp } from '../support/render-app';
import { findMap, pressControl, pressControls, tapMap, typeText } from '../support/screen-actions';
import { TestDevice } from '../support/test-device';

const POINT_IN_PARCEL = { lat: 41.0004, lng: 29.0005 };

/** Creates a crew whose operator has a started job on North field. */
async function createWorkingCrew() {
  const crew = await createCrew();
  const job = await createStartedJob(crew.owner, { operatorIds: [crew.operator.member.id] });
  return { ...crew, job };
}

async function renderAppInParcel(user) {
  const device = new TestDevice();
  device.location.access = 'precise';
  const app = await renderApp({ user, device });
  await findMap();
  await act(() => device.location.emitFix(POINT_IN_PARCEL));
  return app;
}

function findMarker(accessibilityLabel) {
  return waitFor(() => {
    const markers = screen.UNSAFE_queryAllByType(Marker);
    const labels = markers.map(({ props }) => props.accessibilityLabel);
    expect(labels).toContain(accessibilityLabel);
    return markers[labels.indexOf(accessibilityLabel)];
  });
}

function getCameraCenter() {
  const { latitude, longitude } = jest.mocked(MapView.prototype.animateToRegion).mock.lastCall[0];
  return { lat: latitude, lng: longitude };
}

beforeEach(() => {
  jest.spyOn(MapView.prototype, 'animateToRegion').mockReturnValue();
});

it('logs bales in 3 taps from the current parcel and reads no geometry list again', async () => {
  const { owner, operator, job } = await createWorkingCrew();
  const app = await renderAppInParcel(operator);
  const readParcels = jest.spyOn(activeParcelsQuery, 'readResult');

  await pressControls(/You are in North field/, '+10', /^Log 10/);
  await screen.findByLabelText(/^Produced 10/);
  await app.runSync();

  expect(await owner.getRecord('jobs', job.id)).toMatchObject({ producedQty: 10 });
  expect(readParcels).not.toHaveBeenCalled();
});

it('logs bales on the earliest planned job in 4 taps, offline and without a fix', async () => {
  const { owner, operator } = await createCrew();
  const operatorIds = [operator.member.id];
  const job = await createJob(owner, { operatorIds, plannedDate: '2027-06-01' });
  const season = await owner.getRecord('seasons', job.seasonId);
  await createJob(owner, {
    operatorIds,
    season,
    parcelId: job.parcelId,
    plannedDate: '2027-06-09',
  });
  const app = await renderApp({ user: operator });
  await app.setConnected(false);

  await pressControls(/Your job: North field/, 'Start job', '+10', 'Log 10 bales');
  await screen.findByLabelText('Produced 10 bales');
  await app.setConnected(true);
  await app.runSync();

  expect(await owner.getRecord('jobs', job.id)).toMatchObject({ producedQty: 10 });
});

it('renders no parcel shape when the phone leaves the parcel', async () => {
  const { operator } = await createWorkingCrew();
  const { device } = await renderAppInParcel(operator);
  await screen.findByText('You are in North field');
  const polygonProps = screen.UNSAFE_getByType(Polygon).props;
  const markerProps = (await findMarker('North field · In progress')).props;

  await act(() => device.location.emitFix({ lat: 41.01 }));

  expect(screen.queryByText('You are in North field')).toBeNull();
  expect(screen.UNSAFE_getByType(Polygon).props).toBe(polygonProps);
  expect((await findMarker('North field · In progress')).props === markerProps).toBe(true);
});

it('opens directions to a point inside the tapped parcel while offline', async () => {
  const { operator } = await createWorkingCrew();
  const app = await renderApp({ user: operator });
  await app.setConnected(false);

  await tapMap([POINT_IN_PARCEL.lng, POINT_IN_PARCEL.lat]);
  await pressControl('Directions');

  const [lat, lng] = app.device.openedUrls[0].split('=')[1].split(',').map(Number);
  expect(containsPoint(buildRectangle(), { lat, lng })).toBe(true);
});

it('recentres on the own position', async () => {
  await renderAppInParcel((await createCrew()).operator);

  await pressControl('Show where I am');

  expect(getCameraCenter()).toEqual({
    lat: expect.closeTo(41.0004, 5),
    lng: expect.closeTo(29.0005, 5),
  });
});

it.each(['Silage', 'Silage · Autumn'])(
  'shows the state of the jobs that match filter %s',
  async (label) => {
    const { owner, job } = await createWorkingCrew();
    const product = await createProduct(owner, { name: 'Silage' });
    const season = await createSeason(owner, { productId: product.id, name: 'Autumn' });
    await createJob(owner, { parcelId: job.parcelId, season });
    await renderApp({ user: owner });
    await findMap();
    await findMarker('North field · In progress');

    await pressControls('Show filters and more', label);

    expect(await findMarker('North field · Planned')).toBeDefined();
  },
);

it.each(['dere', 'sahin', 'ornekkoy', '101/7'])(
  'centres on the parcel found by "%s"',
  async (text) => {
    const { owner } = await createWorkingCrew();
    const { geometry } = await createParcel(owner, {
      name: 'Dere tarla',
      farmerId: (await createFarmer(owner, { name: 'Şahin' })).id,
      geometry: buildRectangle({ eastM: 5_000 }),
      source: 'registry',
      registryRef: {
        province: 'Konya',
        district: 'Çumra',
        neighbourhood: 'Örnekköy',
        block: '101',
        parcelNo: '7',
      },
    });
    await renderApp({ user: owner });
    await pressControl('Find a parcel');

    await typeText('Search', text);
    await waitFor(() => expect(screen.queryAllByText('Ali Farmer').length).toBe(0));
    await pressControl(/Dere tarla/);

    expect(containsPoint(geometry, getCameraCenter())).toBe(true);
  },
);

it('keeps warehouses and removes parcels out of view once the camera stops', async () => {
  const { owner } = await createWorkingCrew();
  await createWarehouse(owner);
  await renderApp({ user: owner });
  await findMap();
  expect(screen.UNSAFE_queryAllByType(Polygon).length).toBe(1);
  const region = { latitude: 38, longitude: 33, latitudeDelta: 0.1, longitudeDelta: 0.1 };

  fireEvent(screen.UNSAFE_getByType(MapView), 'regionChangeComplete', region);

  await waitFor(() => expect(screen.UNSAFE_queryAllByType(Polygon).length).toBe(0));
  expect(await findMarker('Main yard')).toBeDefined();
});

it('mounts only the parcels in view on the warehouse form', async () => {
  const { owner } = await createWorkingCrew();
  await renderApp({ user: owner });
  await pressControls('More', 'Warehouses', 'Add warehouse');
  await screen.findByLabelText('Name');
  await findMap();
  const mapView = screen.UNSAFE_getAllByType(MapView).at(-1);
  expect(mapView.findAllByType(Polygon).length).toBe(1);
  const region = { latitude: 38, longitude: 33, latitudeDelta: 0.1, longitudeDelta: 0.1 };

  fireEvent(mapView, 'regionChangeComplete', region);

  expect(mapView.findAllByType(Polygon).length).toBe(0);
});

it('shows parcels, crew and panic without a MapComponent', async () => {
  const { operator } = await createWorkingCrew();

  await renderApp({ user: operator, serviceOverrides: { MapComponent: null } });

  for (const name of [/^North field/, /Olivia Owner/, /^Panic/]) {
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  }
});

it('hides the offline download without a tile source', async () => {
  await renderApp({ user: (await createWorkingCrew()).owner });

  await pressControl('Show filters and more');

  expect(screen.queryByText('Save map for offline')).toBeNull();
});

it('saves the offline map and deletes it after a confirmation', async () => {
  const { offlineMap, storage } = createTestOfflineMap();
  await renderApp({ user: (await createWorkingCrew()).operator, serviceOverrides: { offlineMap } });
  await screen.findByText('© Test Imagery');

  await pressControls('Show filters and more', /Save map for offline/, 'Download');
  await screen.findByText('The map is saved for all your parcels.');
  await pressControls('Delete saved map', 'Delete');

  expect(await screen.findByText('To download, about')).toBeOnTheScreen();
  expect(storage.getSizeBytes()).toBe(0);
});
