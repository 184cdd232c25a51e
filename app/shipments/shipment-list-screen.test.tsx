import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  createCustomer,
  createDeliveredShipment,
  createShipment,
  createStartedJob,
} from '@/test/support/builders';
import { renderApp } from '@/test/support/render-app';
import { pressControl, pressControls, typeText } from '@/test/support/screen-actions';
import { expectTexts } from '@/test/support/stock-actions';
import { createTestGroup } from '@/test/support/test-group';

let owner, addMember, job;

beforeEach(async () => {
  ({ owner, addMember } = await createTestGroup());
  job = await createStartedJob(owner);
});

it.each([
  ['state', () => userEvent.press(screen.getByRole('radio', { name: 'Loaded' }))],
  [
    'customer',
    async () => {
      await pressControl('Customer');
      await waitFor(() => expect(screen.getAllByText('Hill Farm')).toHaveLength(2));
      // The picker's option precedes the shipment's card.
      await userEvent.press(screen.getAllByText('Hill Farm')[0]);
    },
  ],
  ['date', () => pressControls('Start date', 'Today', 'End date', 'Today')],
  ['plate', () => typeText('Plate, place or customer', '06xy99')],
])('filters by %s', async (_, applyFilter) => {
  const { id } = await createDeliveredShipment(owner, { source: job });
  await owner.submitMutation('updateShipment', {
    id,
    deliveredAt: '2020-07-04T10:00:00Z',
    reason: 'Late entry',
  });
  const customer = await createCustomer(owner, { name: 'Hill Farm' });
  await createShipment(owner, { source: job, destId: customer.id, plate: '06 XY 999' });
  await renderApp({ user: owner });
  await pressControls('Shipments', 'Show filters');
  await screen.findByText('42 ABC 123');

  await applyFilter();

  await waitFor(() => expect(screen.queryByText('42 ABC 123')).not.toBeOnTheScreen());
  await expectTexts('06 XY 999');
});

it('offers no customer filter without view_finance', async () => {
  await renderApp({ user: await addMember('operator') });

  await pressControls('My Loads', 'Show filters');

  expect(await screen.findByRole('button', { name: 'Start date' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Customer' })).toBeNull();
});

describe('a shipment reversed in transit', () => {
  beforeEach(async () => {
    const { id } = await createShipment(owner, { source: job });
    await owner.submitMutation('startShipment', { id });
    await owner.submitMutation('reverseShipment', { id, reason: 'Entered twice' });
    await renderApp({ user: owner });
    await pressControl('Shipments');
    await screen.findByText('42 ABC 123');
  });

  it('matches the Reversed filter instead of In transit', async () => {
    await pressControl('In transit');
    await waitFor(() => expect(screen.queryByText('42 ABC 123')).not.toBeOnTheScreen());

    await pressControl('Reversed');

    await expectTexts('42 ABC 123');
  });

  it('shows no charge', () => {
    expect(screen.queryByText(/₺/)).toBeNull();
  });
});
