import { screen, waitFor } from '@testing-library/react-native';

import { encodeText, readBoundaryFixture } from '../support/boundary-fixtures';
import { buildRectangle, createFarmer, createParcel } from '../support/builders';
import { renderApp } from '../support/render-app';
import { chooseOption, pressControl, pressControls } from '../support/screen-actions';
import { createTestGroup } from '../support/test-group';

async function importFiles(...files) {
  const { owner } = await createTestGroup();
  const farmers = [await createFarmer(owner), await createFarmer(owner, { name: 'Veli' })];
  const app = await renderApp({ user: owner });
  app.device.files.filesToPick = files;
  await pressControls('More', 'Parcels', 'Import', 'Choose files');
  return { owner, farmers, app };
}

function readFixture(name) {
  return { name, bytes: readBoundaryFixture(name) };
}

const PARCEL_7 = readFixture('registry-download.json');
const PARCEL_8 = readFixture('registry-download.kml');

it('imports two files with a farmer for all and another for one boundary', async () => {
  const { owner, farmers, app } = await importFiles(PARCEL_7, PARCEL_8);

  await chooseOption('Farmer for all', 'Ali Farmer');
  await chooseOption('Farmer', 'Veli');
  await pressControls('Import 2 parcels', 'Örnekköy 101/7');

  expect(await screen.findByText('Konya / Çumra / Örnekköy / 101 / 7')).toBeOnTheScreen();
  await app.runSync();
  const parcels = await owner.listRecords('parcels');
  expect(parcels.sort((first, second) => second.areaM2 - first.areaM2)).toMatchObject([
    { areaM2: 9_343, farmerId: farmers[0].id, source: 'imported' },
    { areaM2: 9_250, farmerId: farmers[1].id, source: 'imported' },
  ]);
});

it('previews 18,687 m² for the merge of the two registry downloads', async () => {
  await importFiles(PARCEL_7, PARCEL_8);
  await chooseOption('Farmer for all', 'Ali Farmer');

  await pressControls('Import 2 parcels', 'Örnekköy 101/7', 'Merge', /8-parsel/);

  expect(screen.getByText(/^18,687 m²/)).toBeOnTheScreen();
});

it('lists skipped placemarks, duplicates and unusable files with their reasons', async () => {
  await importFiles(PARCEL_7, readFixture('mixed-placemarks.kmz'), {
    name: 'cut.kml',
    bytes: PARCEL_8.bytes.slice(0, -40),
  });

  await pressControl('Skipped (5)');

  for (const reason of [
    'The boundary crosses itself.',
    'It is a point or a line, not an area.',
    'It has no boundary.',
    'Already in this import: Örnekköy 101/7',
    /^The file is damaged or incomplete/,
  ]) {
    expect(await screen.findByText(reason)).toBeOnTheScreen();
  }
});

it('names the existing parcel that a boundary partly overlaps', async () => {
  const { owner } = await createTestGroup();
  await createParcel(owner);
  const { files } = (await renderApp({ user: owner })).device;
  const boundary = JSON.stringify(buildRectangle({ eastM: 50 }));
  files.filesToPick = [{ name: 'east.geojson', bytes: encodeText(boundary) }];

  await pressControls('More', 'Parcels', 'Import', 'Choose files');

  expect(await screen.findByText(/^Overlaps North field/)).toBeOnTheScreen();
});

it('saves nothing while a boundary has no farmer', async () => {
  const { owner, app } = await importFiles(PARCEL_7, PARCEL_8);
  await chooseOption('Farmer', 'Veli');

  await pressControl('Import 2 parcels');

  expect(await screen.findByText('This is needed.')).toBeOnTheScreen();
  await app.runSync();
  expect(await owner.listRecords('parcels')).toEqual([]);
});

it.each(['KML', 'GeoJSON'])('recognises its own %s export as a duplicate', async (format) => {
  const { owner } = await createTestGroup();
  await createParcel(owner);
  const { files } = (await renderApp({ user: owner })).device;
  await pressControls('More', 'Parcels', 'Export', format);
  await waitFor(() => expect(files.sharedFiles).toHaveLength(1));
  files.filesToPick = files.sharedFiles.map(({ fileName, content }) => ({
    name: fileName,
    bytes: encodeText(content),
  }));

  await pressControls('Import', 'Choose files');

  expect(await screen.findByText('Already in your parcels: North field')).toBeOnTheScreen();
});
