import { act, screen } from '@testing-library/react-native';
import { containsPoint } from '@windrow/domain';

import { buildPolygon, createParcel } from '@/test/support/builders';
import { renderApp } from '@/test/support/render-app';
import { pressControl, pressControls, tapMap } from '@/test/support/screen-actions';
import { createTestGroup } from '@/test/support/test-group';

async function addThirdVertexAtFix(fixFields) {
  const { owner } = await createTestGroup();
  const { device } = await renderApp({ user: owner });
  device.location.access = 'precise';
  await pressControl('Add parcel');
  await screen.findByText('Add corner');
  await tapMap([29, 41], [29.001, 41]);
  await act(() => device.location.emitFix({ lat: 41.001, lng: 29.001, ...fixFields }));
  await pressControl('Corner at my position');
}

it('adds a vertex at a recent, accurate fix', async () => {
  await addThirdVertexAtFix({ accuracyM: 4 });

  expect(await screen.findByText(/^4,672 m²/)).toBeOnTheScreen();
});

it.each([
  ['a stale', () => ({ at: new Date(Date.now() - 60_000).toISOString() }), /out of date/],
  ['an inaccurate', () => ({ accuracyM: 35 }), /off by more than 10 m/],
])('adds no vertex at %s fix', async (_name, getFixFields, expectedText) => {
  await addThirdVertexAtFix(getFixFields());

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

it('opens directions to a point inside an L-shaped parcel', async () => {
  const { owner } = await createTestGroup();
  const geometry = buildPolygon(
    [29, 41],
    [29.004, 41],
    [29.004, 41.001],
    [29.001, 41.001],
    [29.001, 41.004],
    [29, 41.004],
  );
  await createParcel(owner, { geometry });
  const { device } = await renderApp({ user: owner });

  await pressControls('More', 'Parcels', /^North field/, 'Directions');

  const [lat, lng] = device.openedUrls[0].match(/\d+\.\d+/g).map(Number);
  expect(containsPoint(geometry, { lat, lng })).toBe(true);
});
