import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  adjustStock,
  createJob,
  createParcel,
  createShipment,
  createStack,
  startAndDeliverShipment,
} from '../support/builders';
import { createOwnerPhone } from '../support/phone-fixtures';
import { renderApp } from '../support/render-app';
import { chooseOption, pressControl, pressControls, typeText } from '../support/screen-actions';

async function openRejectedMutations(phone) {
  await phone.runSync();
  await phone.session.close();
  const app = await renderApp({ device: phone.device });
  await pressControls(/^Sync status: .* attention$/, 'Needs attention');
  return app;
}

/** Two members each load 30 from a stack of 50. The rendered app is the second to sync. */
async function renderOversoldShipment({ isDelivered = false } = {}) {
  const { owner, phone } = await createOwnerPhone();
  const stack = await createStack(owner, { qty: 50 });
  await phone.runSync();
  await createShipment(owner, { source: stack, qty: 30 });
  const shipment = await createShipment(phone, { source: stack, qty: 30, plate: '06 XY 77' });
  if (isDelivered) await startAndDeliverShipment(phone, shipment.id);
  const app = await openRejectedMutations(phone);

  async function recountStack(qty) {
    await adjustStock(owner, stack.id, { reason: 'recount', expectedQty: 20, qtyDelta: qty - 20 });
    await app.runSync();
  }
  return { app, owner, shipment, recountStack };
}

async function syncEmptiedList(app) {
  await screen.findByText('Nothing needs attention');
  await app.runSync();
}

describe('the rejection reason', () => {
  it('names the stack and its remaining qty', async () => {
    await renderOversoldShipment();

    expect(await screen.findByText('Only 20 bales are left in North stack.')).toBeOnTheScreen();
    expect(screen.getByText('Quantity: 30')).toBeOnTheScreen();
  });

  it.each([
    [30, 'North stack did not have enough then. It now holds 30 bales.'],
    [0, 'Nothing is left in North stack.'],
  ])('follows a recount to %d', async (qty, expectedText) => {
    const { recountStack } = await renderOversoldShipment();

    await recountStack(qty);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('links the trip and the delivery to their rejected shipment', async () => {
    await renderOversoldShipment({ isDelivered: true });

    expect(await screen.findAllByText(/^This needs an entry above/)).toHaveLength(2);
    expect(screen.getAllByText(/^06 XY 77 · /)).toHaveLength(2);
  });
});

describe('retry', () => {
  it('names the stack in a toast when qty still exceeds the stock', async () => {
    await renderOversoldShipment();

    await pressControl('Retry');

    // The card has the same text as the toast.
    await waitFor(() =>
      expect(screen.getAllByText('Only 20 bales are left in North stack.')).toHaveLength(2),
    );
  });

  it('applies the shipment after a recount', async () => {
    const { app, owner, shipment, recountStack } = await renderOversoldShipment();
    await recountStack(30);

    await pressControl('Retry');
    await syncEmptiedList(app);

    expect(await owner.getRecord('shipments', shipment.id)).toMatchObject({ qty: 30 });
  });

  it('applies the shipment and its delivery in order', async () => {
    const { app, owner, recountStack } = await renderOversoldShipment({ isDelivered: true });
    await recountStack(30);

    await pressControl('Retry all in order');
    await syncEmptiedList(app);

    expect(await owner.listRecords('ledgerEntries')).toMatchObject([{ amount: '600.00' }]);
  });

  it('keeps the mutations that still fail', async () => {
    await renderOversoldShipment({ isDelivered: true });

    await pressControl('Retry all in order');

    expect(await screen.findByText('3 entries still cannot be saved')).toBeOnTheScreen();
    expect(screen.getAllByText('Retry')).toHaveLength(3);
  });
});

describe('the editor', () => {
  it('retries with a corrected qty', async () => {
    const { app, owner, shipment } = await renderOversoldShipment();

    await pressControl('Edit');
    await typeText('Quantity', '20');
    await pressControl('Save and retry');
    await syncEmptiedList(app);

    expect(await owner.getRecord('shipments', shipment.id)).toMatchObject({ qty: 20 });
  });

  it('states the error of a field that it does not display', async () => {
    const { app, owner } = await renderOversoldShipment();
    await createStack(owner, { name: 'Other product stack', qty: 50 });
    await app.runSync();

    await pressControl('Edit');
    await chooseOption('From', 'Other product stack');
    await pressControl('Save and retry');

    expect(await screen.findByText('The source has a different product.')).toBeOnTheScreen();
  });

  it('offers a keyboard with a minus sign for a change in stock', async () => {
    const { owner, phone } = await createOwnerPhone();
    const stack = await createStack(owner, { qty: 50 });
    await phone.runSync();
    await createShipment(owner, { source: stack, qty: 30 });
    await adjustStock(phone, stack.id, { reason: 'loss', qtyDelta: -30 });
    await openRejectedMutations(phone);

    await pressControl('Edit');

    const { inputMode, keyboardType } = (await screen.findByLabelText('Change in stock')).props;
    expect(inputMode).toBeUndefined();
    expect(keyboardType).toBe(Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric');
  });

  it('moves a job from a deleted parcel to another', async () => {
    const { owner, phone } = await createOwnerPhone();
    const deletedParcel = await createParcel(owner);
    const parcel = await createParcel(owner, { name: 'South field' });
    await phone.runSync();
    await createJob(phone, { parcelId: deletedParcel.id });
    await owner.submitMutation('deleteParcel', { id: deletedParcel.id });
    const app = await openRejectedMutations(phone);
    await screen.findByText('Your choice for “Parcel” was deleted. Choose another.');
    await screen.findByText(/^Round bale Summer · /);

    await pressControl('Edit');
    await chooseOption('Parcel', 'South field');
    await pressControl('Save and retry');
    await syncEmptiedList(app);

    expect(await owner.listRecords('jobs')).toMatchObject([{ parcelId: parcel.id }]);
  });
});

it('discards a mutation after a confirmation', async () => {
  const { app, owner } = await renderOversoldShipment();

  await pressControls('Discard', 'Yes, discard');
  await syncEmptiedList(app);

  expect(await owner.listRecords('shipments')).toHaveLength(1);
});
