import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  createCustomer,
  createDeliveredShipment,
  createShipment,
  createStack,
  createStartedJob,
  logProduction,
} from '@/test/support/builders';
import { renderApp } from '@/test/support/render-app';
import { chooseOption, pressControl, pressControls, typeText } from '@/test/support/screen-actions';
import { expectTexts, openShipment } from '@/test/support/stock-actions';
import { createTestGroup } from '@/test/support/test-group';

let owner, addMember, job;
beforeEach(async () => {
  ({ owner, addMember } = await createTestGroup());
  job = await createStartedJob(owner);
});

function expectPrice(text) {
  return waitFor(() => expect(screen.getByLabelText('Price per bale')).toHaveDisplayValue(text));
}

describe('ShipmentForm', () => {
  it('ships from a job to a stack and tidies the plate', async () => {
    const stack = await createStack(owner, { productId: job.productId });
    const app = await renderApp({ user: owner });

    await pressControls('Shipments', 'New shipment', 'Into stock');
    await chooseOption('From', 'North field');
    await chooseOption('To', 'North stack');
    await typeText('Quantity', '40');
    await typeText('Plate', '42abc123');
    await pressControls('Save', 'Start trip', 'Mark delivered', 'Yes, delivered');

    await expectTexts('42 ABC 123', '+40 bales');
    await app.runSync();
    expect(await owner.getRecord('stacks', stack.id)).toMatchObject({ qty: 40 });
  });

  it('prefills the last plate and driver, and the last price of the chosen customer only', async () => {
    const driver = await addMember('operator');
    await createShipment(owner, { source: job, driverId: driver.member.id, unitPrice: '22.5' });
    await createCustomer(owner, { name: 'Hill Farm' });
    await renderApp({ user: owner });

    await pressControls('Jobs', 'North field', 'New shipment');
    await chooseOption('To', 'Valley Dairy');

    await expectPrice('22.50');
    expect(screen.getByLabelText('Plate')).toHaveDisplayValue('42 ABC 123');
    await typeText('Quantity', '10');
    await expectTexts('42 ABC 123 · Okan Operator · ₺225.00');
    await chooseOption('To', 'Hill Farm');
    await expectPrice('');
  });

  it('keeps a typed price when the customer has a last price', async () => {
    await createShipment(owner, { source: job });
    await renderApp({ user: owner });

    await pressControls('Jobs', 'North field', 'New shipment');
    await typeText('Price per bale', '25');
    await chooseOption('To', 'Valley Dairy');

    await expectTexts('Last price for this customer: ₺20.00 per bale');
    await expectPrice('25');
  });
});

describe('RepeatShipment', () => {
  it('repeats a load offline in three taps for a driver who sees no price', async () => {
    const driver = await addMember('operator', {
      permissions: ['drive_shipments', 'repeat_shipments'],
    });
    const { destId } = await createDeliveredShipment(owner, {
      source: job,
      driverId: driver.member.id,
    });
    const app = await renderApp({ user: driver });
    await app.setConnected(false);

    for (const [control, nextText] of [
      ['My Loads', 'Repeat load'],
      ['Repeat load', 'Load 100 bales'],
      ['Load 100 bales', 'Start trip'],
    ]) {
      await pressControl(control);
      await screen.findByText(nextText);
      expect(screen.queryByText(/₺/)).toBeNull();
    }

    await app.setConnected(true);
    await app.runSync();
    expect(await owner.listRecords('shipments')).toContainEqual(
      expect.objectContaining({ state: 'loaded', destId, qty: 100, unitPrice: '20.00' }),
    );
  });

  it('offers a driver without repeat_shipments no action on a delivered load', async () => {
    const driver = await addMember('operator');
    await createDeliveredShipment(owner, { source: job, driverId: driver.member.id });
    await renderApp({ user: driver });

    await openShipment('42 ABC 123', 'My Loads');

    expect(screen.queryByText(/^(Repeat|Weigh|Correct|Reverse) load$/)).toBeNull();
  });
});

describe('ShipmentListScreen', () => {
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
    ['plate', () => typeText('Search plate, place or customer', '06xy99')],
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
    await pressControls('Shipments', 'Filter by customer or date');
    await screen.findByText('42 ABC 123');

    await applyFilter();

    await waitFor(() => expect(screen.queryByText('42 ABC 123')).not.toBeOnTheScreen());
    await expectTexts('06 XY 999');
  });
});

describe('JobDetail', () => {
  it('shows what is loaded and left in the field, without cancelled loads', async () => {
    await logProduction(owner, job.id, 100);
    await createShipment(owner, { source: job, qty: 30 });
    const { id } = await createShipment(owner, { source: job, qty: 90 });
    await owner.submitMutation('cancelShipment', { id });
    await renderApp({ user: owner });

    await pressControls('Jobs', 'North field');

    await expectTexts('30 bales', '70 bales');
    expect(screen.queryByText(/^Loads exceed/)).toBeNull();
  });

  it('warns when loads exceed production', async () => {
    await logProduction(owner, job.id, 80);
    await createShipment(owner, { source: job, qty: 100 });
    await renderApp({ user: owner });

    await pressControls('Jobs', 'North field');

    await expectTexts(/^Loads exceed production by 20 bales/);
  });
});
