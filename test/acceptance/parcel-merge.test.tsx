import { screen } from '@testing-library/react-native';

import {
  buildRectangle,
  createAgreement,
  createParcel,
  createSeason,
  submitWithId,
} from '../support/builders';
import { renderApp } from '../support/render-app';
import { findMap, pressControls, tapMap } from '../support/screen-actions';
import { createTestGroup } from '../support/test-group';

/** Creates West of 4,000 m² and, by default, a touching East of 6,000 m² of the same farmer. */
async function createNeighbours(eastOverrides = {}) {
  const { owner } = await createTestGroup();
  const west = await createParcel(owner, {
    name: 'West',
    geometry: buildRectangle({ widthM: 40 }),
  });
  const { farmerId } = west;
  const east = await createParcel(owner, {
    farmerId,
    name: 'East',
    geometry: buildRectangle({ widthM: 60, eastM: 40 }),
    ...eastOverrides,
  });
  return { owner, farmerId, west, east };
}

it('check 5: merges 4,000 and 6,000 m² offline into 10,000 m² and archives both sources', async () => {
  const { owner } = await createNeighbours();
  const app = await renderApp({ user: owner });
  await app.setConnected(false);

  await pressControls('More', 'Parcels', 'West', 'Merge', 'On the map');
  await tapMap([29.0009, 41.0005]);
  await pressControls('Next', 'Merge parcels');

  expect(await screen.findByText('Merged from')).toBeOnTheScreen();
  expect(screen.getByText('10,000 m² (10 da)')).toBeOnTheScreen();
  await app.setConnected(true);
  await app.runSync();
  const parcels = await owner.listRecords('parcels');
  expect(parcels.sort((first, second) => first.areaM2 - second.areaM2)).toMatchObject([
    { areaM2: 4_000, status: 'archived' },
    { areaM2: 6_000, status: 'archived' },
    { areaM2: 10_000, status: 'active' },
  ]);
});

it.each([
  ['one agreement', 1, ['0.0%', '+150.0%']],
  ['two exact agreements', 2, ['0.0%', '0.0%', '0.0%', '0.0%']],
])(
  'previews the variance of %s before and after',
  async (_name, agreementCount, expectedPercents) => {
    const { owner, farmerId, west, east } = await createNeighbours();
    const { id: seasonId } = await createSeason(owner);
    const terms = [
      { parcelIds: [west.id], contractedM2: 4_000 },
      { parcelIds: [east.id], contractedM2: 6_000 },
    ];
    for (const term of terms.slice(0, agreementCount)) {
      await createAgreement(owner, { farmerId, seasonId, ...term });
    }
    await renderApp({ user: owner });

    await pressControls(
      'Accounts',
      'Farmers',
      'Ali Farmer',
      'Merge parcels',
      /^West/,
      /^East/,
      'Next',
    );

    const badges = await screen.findAllByText(/%$/);
    expect(badges.map(({ props }) => props.children)).toEqual(expectedPercents);
  },
);

it('opens the map on the selected parcel when the farmer has a distant one', async () => {
  const { owner } = await createNeighbours({ geometry: buildRectangle({ eastM: 20_000 }) });
  await renderApp({ user: owner });

  await pressControls('More', 'Parcels', 'West', 'Merge', 'On the map');

  expect((await findMap()).props.initialRegion.longitude).toBeCloseTo(29, 2);
});

it('rejects parcels that share only a corner', async () => {
  const { owner } = await createNeighbours({
    geometry: buildRectangle({ eastM: 40, northM: 100 }),
  });
  await renderApp({ user: owner });

  await pressControls('More', 'Parcels', 'West', 'Merge', /^East/);

  expect(screen.getByText('These parcels do not share an edge.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

it('rejects parcels of different farmers', async () => {
  const { owner } = await createTestGroup();
  await createParcel(owner, { name: 'West' });
  await createParcel(owner, { geometry: buildRectangle({ eastM: 100 }) });
  await renderApp({ user: owner });

  await pressControls('More', 'Parcels', 'West', 'Merge', 'On the map');
  await tapMap([29.002, 41.0005]);

  expect(screen.getByText('The parcels must belong to the same farmer.')).toBeOnTheScreen();
});

describe('Parcel Detail of a merged source', () => {
  beforeEach(async () => {
    const { owner, west, east } = await createNeighbours();
    await submitWithId(owner, 'mergeParcels', { name: 'Whole', parcelIds: [west.id, east.id] });
    await renderApp({ user: owner });
    await pressControls('More', 'Parcels', 'Archived', 'West');
    await screen.findByText('Merged into');
  });

  it('links to the successor', () => {
    expect(screen.getByRole('button', { name: 'Whole' })).toBeOnTheScreen();
  });

  it('does not offer to restore the source', () => {
    expect(screen.queryByText('Take out of the archive')).toBeNull();
  });
});
