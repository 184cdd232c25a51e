import { screen, waitFor } from '@testing-library/react-native';

import {
  createDeliveredShipment,
  createExpense,
  createFarmer,
  createSeason,
  createStartedJob,
  logProduction,
} from '@/test/support/builders';
import { renderApp } from '@/test/support/render-app';
import { pressBackButton, pressControls } from '@/test/support/screen-actions';
import { createTestGroup } from '@/test/support/test-group';

async function findSharedFile(sharedFiles) {
  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  return sharedFiles[0];
}

it('shares a report offline', async () => {
  const { owner } = await createTestGroup();
  await createDeliveredShipment(owner);
  const { device, setConnected } = await renderApp({ user: owner });
  await setConnected(false);

  await pressControls('Accounts', 'Reports', 'Shipments by customer', 'Share CSV');

  const { content } = await findSharedFile(device.files.sharedFiles);
  expect(content).toContain('Valley Dairy,Round bale,bales,100.00,1,2000.00');
});

describe('a row', () => {
  beforeEach(async () => {
    const { owner } = await createTestGroup();
    const job = await createStartedJob(owner);
    await logProduction(owner, job.id, 100);
    await createDeliveredShipment(owner, { source: job });
    await createExpense(owner, { amount: '700', seasonId: job.seasonId });
    await createExpense(owner, { amount: '90' });
    await renderApp({ user: owner });
    await pressControls('Accounts', 'Reports');
  });

  it('of Shipments by customer opens the customer', async () => {
    await pressControls('Shipments by customer', 'Valley Dairy');

    expect(await screen.findByLabelText('Owes you ₺2,000.00')).toBeOnTheScreen();
  });

  it('of Output by operator opens the member', async () => {
    await pressControls('Output by operator', 'Olivia Owner');

    expect(await screen.findByRole('heading', { name: 'Olivia Owner' })).toBeOnTheScreen();
  });

  it('of Season summary opens the expenses of the season', async () => {
    await pressControls('Season summary', 'Expenses');

    expect(await screen.findByLabelText('Total expenses ₺700.00')).toBeOnTheScreen();
  });

  it('of Season summary opens the sales as a separate screen', async () => {
    await pressControls('Season summary', 'Sales');
    await screen.findByText('Valley Dairy');

    pressBackButton();

    expect(await screen.findByText('Month by month')).toBeOnTheScreen();
  });
});

it.each([
  ['Stock', 'Always covers all seasons'],
  ['Receivables and payables', 'Always covers all seasons'],
  ['Season summary', 'Always covers all dates'],
])('names the selected filter that %s ignores', async (name, expectedText) => {
  const { owner } = await createTestGroup();
  await createSeason(owner);
  await renderApp({ user: owner });

  await pressControls('Accounts', 'Reports', 'Start date', 'Today');

  expect(screen.getByRole('button', { name })).toHaveTextContent(expectedText, { exact: false });
});

it('shares the statement of a customer as a PDF', async () => {
  const { owner } = await createTestGroup();
  await createDeliveredShipment(owner);
  const { device } = await renderApp({ user: owner });

  await pressControls('Accounts', 'Customers', 'Valley Dairy', 'Statement', 'Share PDF');

  expect(await findSharedFile(device.files.sharedPdfs)).toMatchObject({
    fileName: expect.stringMatching(/^account-statement-valley-dairy-[\d-]+\.pdf$/),
    html: expect.stringContaining('2,000.00 (Dr)'),
  });
});

it.each([
  ['Reports', ['Accounts', 'Reports']],
  ['group deletion', ['More', 'Staff', 'Delete the group']],
])('shares all data as a zip from the %s screen', async (_, controlNames) => {
  const { owner } = await createTestGroup();
  const { device } = await renderApp({ user: owner });

  await pressControls(...controlNames, 'Export all data');

  expect((await findSharedFile(device.files.sharedFiles)).fileName).toMatch(
    /^test-baling-all-data-.*\.zip$/,
  );
});

it('hides Export all data from a manager', async () => {
  const { addMember } = await createTestGroup();
  await renderApp({ user: await addMember('manager') });

  await pressControls('Accounts', 'Reports');

  expect(await screen.findByText('Season summary')).toBeOnTheScreen();
  expect(screen.queryByText('Export all data')).toBeNull();
});

it('hides the statement of a farmer without view_finance', async () => {
  const { owner, addMember } = await createTestGroup();
  await createFarmer(owner);
  await renderApp({ user: await addMember('operator', { permissions: ['manage_parcels'] }) });

  await pressControls('More', 'Farmers', 'Ali Farmer');

  expect(await screen.findByRole('heading', { name: 'Ali Farmer' })).toBeOnTheScreen();
  expect(screen.queryByText('Statement')).toBeNull();
});
