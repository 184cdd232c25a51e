import { screen, waitFor } from '@testing-library/react-native';

import {
  createCustomer,
  createDeliveredShipment,
  createProduct,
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
  it('names no unit before a source is selected', async () => {
    await renderApp({ user: owner });

    await pressControls('Shipments', 'New shipment');

    expect(await screen.findByLabelText('Unit price')).toBeOnTheScreen();
    expect(screen.queryByText(/bale/i)).toBeNull();
  });

  it('shows the product and unit of the selected source', async () => {
    const product = await createProduct(owner, { name: 'Silage', unit: 'tonne' });
    await createStack(owner, { productId: product.id });
    await renderApp({ user: owner });
    await pressControls('Shipments', 'New shipment');

    await chooseOption('From', 'North stack');

    await expectTexts('Silage · tonnes', /^Price per tonne/);
  });

  it('saves the plate in normal form', async () => {
    await createStack(owner, { productId: job.productId });
    const app = await renderApp({ user: owner });
    await pressControls('Jobs', 'North field', 'New shipment', 'Into stock');
    await chooseOption('To', 'North stack');
    await typeText('Quantity', '40');

    await typeText('Plate', '42abc123');
    await pressControl('Save');

    await screen.findByText('Start trip');
    await app.runSync();
    expect(await owner.listRecords('shipments')).toMatchObject([{ plate: '42 ABC 123' }]);
  });

  it('ships from a job to a stack', async () => {
    const stack = await createStack(owner, { productId: job.productId });
    const app = await renderApp({ user: owner });

    await pressControls('Shipments', 'New shipment', 'Into stock');
    await chooseOption('From', 'North field');
    await chooseOption('To', 'North stack');
    await typeText('Quantity', '40');
    await typeText('Plate', '42 ABC 123');
    await pressControls('Save', 'Start trip', 'Mark delivered', 'Yes, delivered');

    await expectTexts('+40 bales');
    await app.runSync();
    expect(await owner.getRecord('stacks', stack.id)).toMatchObject({ qty: 40 });
  });

  it('prefills the last plate and driver', async () => {
    const driver = await addMember('operator');
    await createShipment(owner, { source: job, driverId: driver.member.id });
    await renderApp({ user: owner });

    await pressControls('Jobs', 'North field', 'New shipment');
    await typeText('Quantity', '10');
    await typeText('Price per bale', '22.5');

    await expectTexts('42 ABC 123 · Okan Operator · ₺225.00');
  });

  it('prefills the last price of the selected customer only', async () => {
    await createShipment(owner, { source: job, unitPrice: '22.5' });
    await createCustomer(owner, { name: 'Hill Farm' });
    await renderApp({ user: owner });
    await pressControls('Jobs', 'North field', 'New shipment');

    await chooseOption('To', 'Valley Dairy');
    await expectPrice('22.50');

    await chooseOption('To', 'Hill Farm');
    await expectPrice('');
  });

  it('prefills the customer when opened from CustomerDetail', async () => {
    await createShipment(owner, { source: job, unitPrice: '22.5' });
    await renderApp({ user: owner });
    await pressControls('Accounts', 'Customers', 'Valley Dairy', 'New shipment');

    await chooseOption('From', 'North field');

    await expectPrice('22.50');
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

describe('ShipmentDetail', () => {
  it('opens Panic in one tap for an offline driver', async () => {
    const driver = await addMember('operator');
    await createShipment(owner, { source: job, driverId: driver.member.id });
    const app = await renderApp({ user: driver });
    await app.setConnected(false);
    await openShipment('42 ABC 123', 'My Loads');

    await pressControl('Panic button');

    await expectTexts('Hold SOS for 3 seconds');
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

  it('warns that a later sale to the customer had another price', async () => {
    const { destId } = await createDeliveredShipment(owner, { source: job });
    await createShipment(owner, { source: job, destId, plate: '06 NEW 1', unitPrice: '25' });
    await renderApp({ user: owner });

    await openShipment('42 ABC 123');
    await pressControl('Repeat load');

    await expectTexts('Last price for this customer: ₺25.00 per bale');
  });

  it('offers a driver without repeat_shipments no action on a delivered load', async () => {
    const driver = await addMember('operator');
    await createDeliveredShipment(owner, { source: job, driverId: driver.member.id });
    await renderApp({ user: driver });

    await openShipment('42 ABC 123', 'My Loads');

    expect(screen.queryByText(/^(Repeat|Weigh|Correct|Reverse) load$/)).toBeNull();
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
