import { screen } from '@testing-library/react-native';

import {
  createCustomer,
  createDeliveredShipment,
  createProduct,
  createShipment,
  createStack,
} from '@/test/support/builders';
import { renderApp } from '@/test/support/render-app';
import { chooseOption, pressControl, pressControls, typeText } from '@/test/support/screen-actions';
import { expectTexts, openShipment, openStack } from '@/test/support/stock-actions';
import { createTestGroup } from '@/test/support/test-group';

let owner, addMember, stack;
beforeEach(async () => {
  ({ owner, addMember } = await createTestGroup());
  stack = await createStack(owner, { qty: 150 });
});

async function listLedgerAmounts() {
  return (await owner.listRecords('ledgerEntries')).map(({ amount }) => amount).sort();
}

describe('an undelivered shipment', () => {
  it('returns to its stack when cancelled', async () => {
    await createShipment(owner, { source: stack });
    const app = await renderApp({ user: owner });

    await openShipment();
    await pressControls('Cancel load', 'Yes, cancel the load');

    await expectTexts('Cancelled', '+100 bales');
    await app.runSync();
    expect(await owner.getRecord('stacks', stack.id)).toMatchObject({ qty: 150 });
  });

  it('shows the reason of a reversal that undid no posting', async () => {
    const { id } = await createShipment(owner);
    await owner.submitMutation('startShipment', { id });
    await owner.submitMutation('reverseShipment', { id, reason: 'Entered twice' });
    await renderApp({ user: owner });

    await openShipment();

    expect(await screen.findByText('Entered twice')).toBeOnTheScreen();
  });

  it('charges only the customer that it is redirected to', async () => {
    const { id } = await createShipment(owner, { source: stack });
    await owner.submitMutation('startShipment', { id });
    const customer = await createCustomer(owner, { name: 'Hill Farm' });
    const app = await renderApp({ user: owner });

    await openShipment();
    await pressControl('Redirect or edit');
    await screen.findByLabelText('Quantity');
    await chooseOption('To', 'Hill Farm');
    await pressControls('Save', 'Mark delivered', 'Yes, delivered');

    await expectTexts('Correct load');
    await app.runSync();
    expect(await owner.listRecords('ledgerEntries')).toMatchObject([
      { partyId: customer.id, amount: '2000.00' },
    ]);
  });
});

describe('weighing', () => {
  it('sets the qty of a product in tonnes from the gross and the last tare of the plate', async () => {
    const driver = await addMember('operator');
    const product = await createProduct(owner, { name: 'Silage', unit: 'tonne' });
    const source = await createStack(owner, { productId: product.id, qty: 100 });
    const earlier = await createShipment(owner, { source, qty: 20, plate: '42abc 123' });
    await owner.submitMutation('weighShipment', {
      id: earlier.id,
      grossKg: 30_000,
      tareKg: 12_000,
    });
    const { id } = await createShipment(owner, { source, qty: 20, driverId: driver.member.id });
    const app = await renderApp({ user: driver });

    await openShipment('42 ABC 123', 'My Loads');
    await pressControl('Weigh load');
    await typeText('Gross (kg)', '30440');
    await typeText('Ticket number', 'K-7');
    await expectTexts('18,440 kg');
    await pressControl('Save');

    await expectTexts('18.44 t');
    await app.runSync();
    expect(await owner.getRecord('shipments', id)).toMatchObject({
      qty: 18.44,
      tareKg: 12_000,
      ticketNo: 'K-7',
    });
  });

  describe('of bales priced per tonne', () => {
    let app;
    beforeEach(async () => {
      await createCustomer(owner);
      app = await renderApp({ user: owner });
      await openStack();
      await pressControls('Sell from stock', 'Per tonne');
      await chooseOption('To', 'Valley Dairy');
      await typeText('Quantity', '40');
      await typeText('Price per tonne', '3000');
      await typeText('Plate', '42A1234');
      await pressControls('Save', 'Start trip');
      await screen.findByText('Reverse load');
    });

    it('is required before delivery', async () => {
      await expectTexts('This load must be weighed before it is delivered.');
      expect(screen.queryByLabelText('Mark delivered')).toBeNull();
    });

    it('sets the charge from the net weight', async () => {
      await pressControl('Weigh load');
      await typeText('Gross (kg)', '20500');
      await typeText('Tare (kg)', '8000');
      await expectTexts('12.5 t × ₺3,000.00', 'Owes you ₺37,500.00');
      await pressControls('Save', 'Mark delivered', 'Yes, delivered');

      await expectTexts('Correct load');
      await app.runSync();
      expect(await listLedgerAmounts()).toEqual(['37500.00']);
    });
  });
});

describe('a delivered shipment', () => {
  describe('whose qty is edited offline', () => {
    let app;
    beforeEach(async () => {
      await createDeliveredShipment(owner);
      app = await renderApp({ user: await addMember('manager') });
      await app.setConnected(false);
      await openShipment();
      await pressControl('Correct load');
      await typeText('Quantity', '90');
    });

    it('previews the new charge and balance', async () => {
      await expectTexts('90 bales × ₺20.00', '₺1,800.00', 'Owes you ₺1,800.00');
    });

    it('requires a reason', async () => {
      await pressControl('Save');

      await expectTexts('This is needed.');
    });

    it('posts the difference with its author and reason', async () => {
      await typeText('Reason', 'Miscount');
      await pressControl('Save');

      await expectTexts('Reason: Miscount', 'Mert Manager', '-₺200.00');
      await app.setConnected(true);
      await app.runSync();
      expect(await listLedgerAmounts()).toEqual(['-200.00', '2000.00']);
    });
  });

  it('previews both balances when the customer changes', async () => {
    await createDeliveredShipment(owner, { source: stack });
    await createCustomer(owner, { name: 'Hill Farm' });
    await renderApp({ user: owner });

    await openShipment();
    await pressControl('Correct load');
    await screen.findByLabelText('Quantity');
    await chooseOption('To', 'Hill Farm');

    await expectTexts('Owes you ₺2,000.00', 'Nothing owed');
  });

  it('previews the balance after a reversal', async () => {
    await createDeliveredShipment(owner);
    await renderApp({ user: owner });
    await openShipment();

    await pressControl('Reverse load');

    await expectTexts('Valley Dairy after this change', '₺2,000.00', 'Nothing owed');
  });

  it('is reversed with an opposite entry and its stock returned', async () => {
    await createDeliveredShipment(owner, { source: stack });
    const app = await renderApp({ user: owner });

    await openShipment();
    await pressControl('Reverse load');
    await typeText('Reason', 'Entered twice');
    await pressControl('Reverse load');

    await expectTexts('Reversed', '-₺2,000.00');
    await app.runSync();
    expect(await listLedgerAmounts()).toEqual(['-2000.00', '2000.00']);
    expect(await owner.getRecord('stacks', stack.id)).toMatchObject({ qty: 150 });
  });
});
