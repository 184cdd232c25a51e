import { screen } from '@testing-library/react-native';

import { buildPolygon, createAgreement, createFarmer, createParcel } from '../support/builders';
import { renderApp } from '../support/render-app';
import {
  chooseOption,
  pressBackButton,
  pressControl,
  pressControls,
  tapMap,
  typeText,
} from '../support/screen-actions';
import { createTestGroup } from '../support/test-group';

const NOT_FOUND_TEXT = 'Parcel not found – draw it instead';
const TRIANGLE = [
  [29, 41],
  [29.001, 41],
  [29.001, 41.001],
];
const REGISTRY_REF = {
  province: 'Konya',
  district: 'Çumra',
  neighbourhood: 'Okçu',
  block: '12',
  parcelNo: '7',
};

async function openRegistryTab(createRecords = createFarmer) {
  const { owner } = await createTestGroup();
  await createRecords(owner);
  const app = await renderApp({ user: owner });
  await pressControls('Add parcel', 'Registry');
  return { owner, app };
}

async function submitLookup(parcelNo) {
  await typeText('Province', 'Konya');
  await typeText('District', 'Çumra');
  await typeText('Neighbourhood or village', 'Okçu');
  await typeText('Block', '012');
  await typeText('Parcel number', parcelNo);
  await pressControl('Find parcel');
}

async function saveParcel(app, expectedName) {
  await chooseOption('Farmer', 'Ali Farmer');
  await pressControl('Save');
  await screen.findByRole('heading', { name: expectedName });
  await app.runSync();
}

it('check 4: shows the not-found message and opens Draw for an invalid parcel', async () => {
  await openRegistryTab();

  await submitLookup('999');

  expect(await screen.findByText(NOT_FOUND_TEXT)).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Draw' })).toBeSelected();
});

it.each([
  ['gets no reply', () => Promise.reject(new Error('timeout of 10000ms exceeded'))],
  ['is refused', async () => ({ status: 429, data: { code: 'too_many_requests' } })],
])('shows the not-found message when the lookup %s', async (_name, getResponse) => {
  const { app } = await openRegistryTab();
  app.device.network.interceptRequest = ({ url }, sendRequest) =>
    url === '/registry/parcel' ? getResponse() : sendRequest();

  await submitLookup('7');

  expect(await screen.findByText(NOT_FOUND_TEXT)).toBeOnTheScreen();
});

it('keeps the input of a failed lookup in the form', async () => {
  await openRegistryTab();
  await submitLookup('999');
  await screen.findByText(NOT_FOUND_TEXT);

  await pressControl('Registry');

  expect(screen.getByLabelText('Parcel number')).toHaveDisplayValue('999');
});

it('saves the reference of an offline lookup on the drawn parcel', async () => {
  const { owner, app } = await openRegistryTab();
  await app.setConnected(false);
  await submitLookup('7');
  await screen.findByText(NOT_FOUND_TEXT);

  await tapMap(...TRIANGLE);
  await pressControl('Next');
  await app.setConnected(true);
  await saveParcel(app, 'Okçu 12/7');

  expect(await owner.listRecords('parcels')).toMatchObject([
    { source: 'drawn', registryRef: REGISTRY_REF },
  ]);
});

it('shows the registry triangle as 4,672 m² in the list, the detail and the variance', async () => {
  const { owner, app } = await openRegistryTab();

  await submitLookup(' 07');
  await saveParcel(app, 'Okçu 12/7');

  const [parcel] = await owner.listRecords('parcels');
  expect(parcel).toMatchObject({ source: 'registry', registryRef: REGISTRY_REF, areaM2: 4672 });
  await createAgreement(owner, {
    farmerId: parcel.farmerId,
    parcelIds: [parcel.id],
    contractedM2: 4000,
  });
  await app.runSync();
  await screen.findByText('+16.8%');
  expect(screen.getAllByText(/^4,672 m²/)).toHaveLength(2);
  pressBackButton();
  await pressControls('More', 'Parcels');
  expect(await screen.findByText(/4,672 m²/)).toBeOnTheScreen();
});

it('saves an edited registry boundary with its reference', async () => {
  const { owner, app } = await openRegistryTab();
  await submitLookup('7');

  await pressControl('Edit shape');
  await tapMap([29, 41.001]);
  await pressControl('Next');
  await saveParcel(app, 'Okçu 12/7');

  expect(await owner.listRecords('parcels')).toMatchObject([
    { source: 'registry', registryRef: REGISTRY_REF, areaM2: 9343 },
  ]);
});

it('restores the registry reference of a draft after a restart', async () => {
  const { owner, app } = await openRegistryTab();
  await submitLookup('7');
  await pressControls('Edit shape', 'Next');
  await app.quitApp();

  const restartedApp = await renderApp({ device: app.device });
  await pressControls('Add parcel', 'Next');
  await saveParcel(restartedApp, 'Okçu 12/7');

  expect(await owner.listRecords('parcels')).toMatchObject([
    { source: 'registry', registryRef: REGISTRY_REF },
  ]);
});

it('removes the reference of a registry boundary on Start over', async () => {
  await openRegistryTab();
  await submitLookup('7');

  await pressControls('Edit shape', 'Start over');
  await tapMap(...TRIANGLE);
  await pressControl('Next');

  expect(await screen.findByLabelText('Parcel name')).toHaveDisplayValue('');
  expect(screen.queryByText('Land registry')).toBeNull();
});

it.each([
  ['reference', { registryRef: { ...REGISTRY_REF, district: 'CUMRA', parcelNo: '07' } }],
  ['shape', { geometry: buildPolygon(...TRIANGLE) }],
])('links to an existing parcel with the same %s', async (_name, fields) => {
  await openRegistryTab((owner) => createParcel(owner, fields));

  await submitLookup('7');
  await screen.findByText('You already have this parcel: North field');
  await pressControl('Open parcel');

  expect(await screen.findByRole('heading', { name: 'North field' })).toBeOnTheScreen();
});

it('restores the last tab and locality after a restart', async () => {
  const { app } = await openRegistryTab();
  await submitLookup('7');
  await screen.findByText('Edit shape');
  await app.quitApp();

  await renderApp({ device: app.device });
  await pressControl('Add parcel');

  expect(await screen.findByLabelText('Neighbourhood or village')).toHaveDisplayValue('Okçu');
  expect(screen.getByLabelText('Parcel number')).toHaveDisplayValue('');
});
