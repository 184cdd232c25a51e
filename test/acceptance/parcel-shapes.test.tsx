import { fireEvent, screen } from '@testing-library/react-native';

import { buildPolygon, buildRectangle, createFarmer, createParcel } from '../support/builders';
import { renderApp } from '../support/render-app';
import {
  chooseOption,
  findMap,
  pressControl,
  pressControls,
  tapMap,
  typeText,
} from '../support/screen-actions';
import { createTestGroup } from '../support/test-group';

const A = [29, 41];
const B = [29.001, 41];
const C = [29.001, 41.001];
const D = [29, 41.001];
const NORTHERN_BOX = [
  [25, 60],
  [25.002, 60],
  [25.002, 60.001],
  [25, 60.001],
];

async function drawParcel(vertices, createRecords = createFarmer) {
  const { owner } = await createTestGroup();
  await createRecords(owner);
  const app = await renderApp({ user: owner });
  await pressControl('Add parcel');
  await screen.findByText('Add corner');
  await tapMap(...vertices);
  return { owner, app };
}

it.each([
  ['ABCD', 9_343, [A, B, C, D], [A, B, C, D]],
  ['ABBCD', 9_343, [A, B, B, C, D], [A, B, C, D]],
  ['a box at 60° N', 12_433, NORTHERN_BOX, NORTHERN_BOX],
])(
  'measures %s as %d m² while drawing, after saving and after sync',
  async (_name, areaM2, taps, expectedVertices) => {
    const areaText = new RegExp(`^${areaM2.toLocaleString('en-GB')} m²`);
    const { owner, app } = await drawParcel(taps);
    expect(screen.getByText(areaText)).toBeOnTheScreen();

    await pressControl('Next');
    await chooseOption('Farmer', 'Ali Farmer');
    await typeText('Parcel name', 'Box');
    await pressControl('Save');

    await screen.findByRole('heading', { name: 'Box' });
    expect(screen.getByText(areaText)).toBeOnTheScreen();
    await app.runSync();
    expect(await owner.listRecords('parcels')).toMatchObject([
      { areaM2, geometry: buildPolygon(...expectedVertices) },
    ]);
  },
);

it.each([
  ['A parcel needs at least 3 different corners.', [A, B, A]],
  ['The corners enclose no area.', [A, B, [29.002, 41]]],
  ['The boundary crosses itself.', [A, C, B, D]],
])('rejects a drawing with "%s"', async (reason, taps) => {
  await drawParcel(taps);

  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

it('names the parcel that a drawing overlaps', async () => {
  await drawParcel(buildRectangle({ eastM: 50 }).coordinates[0].slice(0, 4), createParcel);

  expect(screen.getByText(/^Overlaps North field/)).toBeOnTheScreen();
});

it('snaps to the corners of a neighbour and reports no overlap for the shared edge', async () => {
  await drawParcel(
    buildRectangle({ eastM: 97, widthM: 53 }).coordinates[0].slice(0, 4),
    createParcel,
  );

  expect(screen.getByText(/^5,000 m²/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Overlaps/)).toBeNull();
});

it('restores a draft after a restart', async () => {
  const { app } = await drawParcel([A, B, C, D]);
  await app.quitApp();

  await renderApp({ device: app.device });
  await pressControl('Add parcel');

  expect(await screen.findByText(/^9,343 m²/)).toBeOnTheScreen();
  expect(screen.getByText('This is your unsaved drawing from last time.')).toBeOnTheScreen();
});

it('starts with no vertices after the previous drawing was saved', async () => {
  const { app } = await drawParcel([A, B, C]);
  await pressControl('Next');
  await chooseOption('Farmer', 'Ali Farmer');
  await typeText('Parcel name', 'First');
  await pressControl('Save');
  await screen.findByRole('heading', { name: 'First' });
  await app.quitApp();

  await renderApp({ device: app.device });
  await pressControl('Add parcel');

  expect(await screen.findByText(/^Zoom in and tap each corner/)).toBeOnTheScreen();
});

it('deletes a vertex in Edit shape and keeps the hole', async () => {
  const { owner } = await createTestGroup();
  const [hole] = buildRectangle({ eastM: 70, northM: 10, widthM: 10, heightM: 10 }).coordinates;
  const { id } = await createParcel(owner, {
    geometry: { type: 'Polygon', coordinates: [...buildRectangle().coordinates, hole] },
  });
  const app = await renderApp({ user: owner });
  await pressControls('More', 'Parcels', 'North field', 'Edit shape');
  await screen.findByText('Add corner');
  await findMap();

  fireEvent.press(await screen.findByLabelText('Corner 4'), {
    nativeEvent: {},
    stopPropagation: jest.fn(),
  });
  await pressControls('Delete corner', 'Save');

  await screen.findByRole('heading', { name: 'North field' });
  expect(await screen.findByText(/^4,900 m²/)).toBeOnTheScreen();
  await app.runSync();
  expect((await owner.getRecord('parcels', id)).geometry.coordinates[1]).toEqual(hole);
});
