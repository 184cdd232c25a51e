import { screen } from '@testing-library/react-native';

import { createProduct, createSeason } from '../support/builders';
import { renderApp } from '../support/render-app';
import { pressControl, pressControls, typeText } from '../support/screen-actions';
import { createTestGroup } from '../support/test-group';

async function openSeasons(user) {
  const app = await renderApp({ user });
  await pressControls('More', 'Seasons & Products');
  return app;
}

it('adds a preset with an active season and disables its button', async () => {
  const { owner } = await createTestGroup();
  const app = await openSeasons(owner);
  await screen.findByText('No products yet – add one');

  await pressControl('Silage');
  await screen.findByRole('button', { name: 'Silage', disabled: true });
  await app.runSync();

  expect(await owner.listRecords('products')).toMatchObject([{ name: 'Silage', unit: 'tonne' }]);
  expect(await owner.listRecords('seasons')).toMatchObject([{ active: true }]);
});

it('hides the presets from a group with a custom product', async () => {
  const { owner } = await createTestGroup();
  await createProduct(owner, { name: 'Haylage' });

  await openSeasons(owner);

  await screen.findByText('Haylage');
  expect(screen.queryByText('What do you make?')).toBeNull();
});

it('adds a product from the form', async () => {
  const { owner } = await createTestGroup();
  const app = await openSeasons(owner);

  await pressControl('Add product');
  await typeText('Name', 'Haylage');
  await pressControls('Weighed in tonnes', 'Save');
  await screen.findByText('Haylage');
  await app.runSync();

  expect(await owner.listRecords('products')).toMatchObject([{ name: 'Haylage', unit: 'tonne' }]);
});

it('adds a second season and makes it the only active one', async () => {
  const { owner } = await createTestGroup();
  await createSeason(owner);
  const app = await openSeasons(owner);

  await pressControl('Add season');
  await typeText('Name', 'Autumn');
  await pressControls('Save', /^Autumn/, 'Make this the active season');
  await screen.findByText('This is the product’s active season.');
  await app.runSync();

  const seasons = await owner.listRecords('seasons');
  expect(seasons.filter(({ active }) => active)).toMatchObject([{ name: 'Autumn' }]);
});

it('activates a new season from its creation form', async () => {
  const { owner } = await createTestGroup();
  await createSeason(owner);
  const app = await openSeasons(owner);

  await pressControl('Add season');
  await typeText('Name', 'Autumn');
  await pressControls('Make this the active season', 'Save');
  await screen.findByText('Autumn');
  await app.runSync();

  const seasons = await owner.listRecords('seasons');
  expect(seasons.filter(({ active }) => active)).toMatchObject([{ name: 'Autumn' }]);
});

it('rejects a season that ends before it starts', async () => {
  const { owner } = await createTestGroup();
  await createSeason(owner, { start: '2026-05-20', end: '2026-05-25' });
  await openSeasons(owner);

  await pressControls(/^Summer/, 'End date', /15 May 2026/, 'Save');

  expect(await screen.findByText('The season cannot end before it starts.')).toBeOnTheScreen();
});

it('is read-only for a manager', async () => {
  const { owner, addMember } = await createTestGroup();
  await createSeason(owner);

  await openSeasons(await addMember('manager'));

  expect(await screen.findByText('Summer')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Add product|Add season|Silage)$/)).toBeNull();
});
