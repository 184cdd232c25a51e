import { act, screen, waitFor } from '@testing-library/react-native';
import MapView, { Marker, Polygon } from 'react-native-maps';

import { listPositions } from '../support/api-requests';
import { createParcel } from '../support/builders';
import { createCrew, createSharingCrew } from '../support/crew-fixtures';
import { renderApp } from '../support/render-app';
import { findMap, pressControl, pressControls } from '../support/screen-actions';
import { TestDevice } from '../support/test-device';

function waitForMarker(label: RegExp, latitude: number) {
  return waitFor(() => {
    const marker = screen
      .UNSAFE_queryAllByType(Marker)
      .find(({ props }) => label.test(props.accessibilityLabel));
    expect(marker?.props.coordinate.latitude).toBe(latitude);
  });
}

/** Renders the owner's map with one parcel and the operator's first fix. Both share their location. */
async function renderSharingCrew() {
  const { owner, phone } = await createSharingCrew();
  await createParcel(owner);
  const app = await renderApp({ user: owner });
  await pressControls('Share my location', 'Continue');
  await screen.findByText('Sharing location');
  await app.runSync();
  await findMap();
  await phone.emitNextFix({ lat: 41 });
  await waitForMarker(/^Okan Operator · \d\d:\d\d$/, 41);
  return { operatorPhone: phone };
}

it('check 9: moves the marker of a moving operator', async () => {
  const { operatorPhone } = await renderSharingCrew();

  await operatorPhone.emitNextFix({ lat: 41.001 });

  await waitForMarker(/^Okan Operator/, 41.001);
});

it('does not render a parcel again when a marker moves', async () => {
  const { operatorPhone } = await renderSharingCrew();
  const polygonProps = screen.UNSAFE_getByType(Polygon).props;

  await operatorPhone.emitNextFix({ lat: 41.001 });
  await waitForMarker(/^Okan Operator/, 41.001);

  expect(screen.UNSAFE_getByType(Polygon).props).toBe(polygonProps);
});

it('marks a fix as stale after 10 minutes', async () => {
  const { owner, phone } = await createSharingCrew();
  await phone.emitNextFix();
  const device = new TestDevice();
  device.clockOffsetMs = 660_000;

  await renderApp({ user: owner, device });

  expect(await screen.findByLabelText(/^Show on the map: Okan Operator · Stale/)).toBeOnTheScreen();
});

it('centres the map on the member who is pressed in the crew list', async () => {
  const { owner, phone } = await createSharingCrew();
  await phone.emitNextFix({ lat: 40, lng: 30 });
  const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion').mockReturnValue();
  await renderApp({ user: owner });

  await pressControl(/^Show on the map: Okan Operator · \d/);

  expect(animateToRegion.mock.lastCall[0]).toMatchObject({
    latitude: expect.closeTo(40),
    longitude: expect.closeTo(30),
  });
});

it('explains location sharing before the system prompt', async () => {
  const { device } = await renderApp({ user: (await createCrew()).operator });

  await pressControl('Share my location');

  await screen.findByText(/even when the app is not on screen/);
  expect(device.location.promptCount).toBe(0);
});

it('links to Settings after a denial of the location permission', async () => {
  const { device } = await renderApp({ user: (await createCrew()).operator });
  device.location.promptResult = 'denied';

  await pressControls('Share my location', 'Continue', 'Open Settings');

  expect(await screen.findByText('You are hidden from the crew')).toBeOnTheScreen();
  expect(device.settingsOpenCount).toBe(1);
  expect(device.location.isTracking).toBe(false);
});

it('shows the own position with sharing off and does not send it', async () => {
  const { owner } = await createCrew();
  const device = new TestDevice();
  device.location.access = 'precise';
  await renderApp({ user: owner, device });
  await findMap();

  await act(() => device.location.emitFix({ lat: 39 }));

  await waitForMarker(/^Your position$/, 39);
  expect(await listPositions(owner)).toEqual([]);
});
