import { screen } from '@testing-library/react-native';

import {
  adjustStock,
  createDeliveredShipment,
  createParcel,
  createProduct,
  createShipment,
  createStack,
  createStartedJob,
  createWarehouse,
} from '@/test/support/builders';
import { renderApp } from '@/test/support/render-app';
import {
  chooseOption,
  pressControl,
  pressControls,
  tapMap,
  typeText,
} from '@/test/support/screen-actions';
import { expectTexts, openStack } from '@/test/support/stock-actions';
import { createTestGroup } from '@/test/support/test-group';

let owner, addMember;
beforeEach(async () => {
  ({ owner, addMember } = await createTestGroup());
});

describe('WarehouseForm', () => {
  async function saveWarehouse(serviceOverrides, enterLocation) {
    const app = await renderApp({ user: owner, serviceOverrides });
    await pressControls('More', 'Warehouses', 'Add warehouse');
    await typeText('Name', 'Barn');
    await enterLocation?.();
    await pressControl('Save');
    await screen.findByText('No stacks yet – add one');
    await app.runSync();
    return (await owner.listRecords('warehouses'))[0];
  }

  it('saves the location tapped on the map', async () => {
    const warehouse = await saveWarehouse({}, () => tapMap([32.81, 37.6]));

    expect(warehouse).toMatchObject({ name: 'Barn', location: { lat: 37.6, lng: 32.81 } });
  });

  it('saves typed coordinates when MapComponent is null', async () => {
    const { location } = await saveWarehouse({ MapComponent: null }, () =>
      typeText('Location', '37,6 32,81'),
    );

    expect(location).toEqual({ lat: 37.6, lng: 32.81 });
  });

  it('defaults to the centre of the parcels when MapComponent is null', async () => {
    await createParcel(owner);

    const { location } = await saveWarehouse({ MapComponent: null });

    expect(location).toEqual({ lat: expect.closeTo(41), lng: expect.closeTo(29) });
  });
});

describe('deletion', () => {
  it('returns to the warehouse after its stack is deleted', async () => {
    await createStack(owner);
    await renderApp({ user: owner });
    await openStack();
    await screen.findByText('Opening stock');

    await pressControls('Edit', 'Delete', 'Yes, delete');

    await expectTexts('No stacks yet – add one');
  });

  it('returns to the list after a warehouse is deleted', async () => {
    await createWarehouse(owner);
    await renderApp({ user: owner });

    await pressControls('More', 'Warehouses', 'Main yard', 'Edit', 'Delete', 'Yes, delete');

    await expectTexts('No warehouses yet – add one');
  });
});

describe('StackDetail', () => {
  it('records the opening stock of a stack created offline', async () => {
    await createWarehouse(owner);
    await createProduct(owner);
    const app = await renderApp({ user: owner });
    await app.setConnected(false);

    await pressControls('More', 'Warehouses', 'Main yard', 'Add stack');
    await typeText('Name', 'East stack');
    await chooseOption('Product', 'Round bale');
    await pressControls('Save', 'East stack', 'Opening stock');
    await typeText('Quantity in the stack', '120');
    await pressControl('Save');

    expect(await screen.findByLabelText('In stock 120 bales')).toBeOnTheScreen();
    await app.setConnected(true);
    await app.runSync();
    expect(await owner.listRecords('stockMovements')).toMatchObject([
      { reason: 'opening', qtyDelta: 120, expectedQty: 0 },
    ]);
  });

  it.each([
    ['Recount', '90', 90, 'Quantity counted'],
    ['Recount', '0', 0, 'Quantity counted'],
    ['Recount', '100', 100, 'Quantity counted'],
    ['Write-off', '7', 93, 'Quantity lost'],
  ])('%s of %s leaves %d in a stack of 100', async (action, text, expectedQty, label) => {
    const stack = await createStack(owner, { qty: 100 });
    const app = await renderApp({ user: owner });

    await openStack();
    await pressControl(action);
    await typeText(label, text);
    await pressControl('Save');

    expect(await screen.findByLabelText(`In stock ${expectedQty} bales`)).toBeOnTheScreen();
    await app.runSync();
    expect(await owner.getRecord('stacks', stack.id)).toMatchObject({ qty: expectedQty });
  });

  describe('with a sale and a write-off', () => {
    beforeEach(async () => {
      const stack = await createStack(owner, { qty: 100 });
      await createDeliveredShipment(owner, { source: stack, qty: 30 });
      await adjustStock(owner, stack.id, { qtyDelta: -5, reason: 'loss', note: 'Rain damage' });
      await renderApp({ user: owner });
      await openStack();
    });

    it('lists movements with a running total', async () => {
      const totals = await screen.findAllByText(/^Stock \d+$/);

      expect(totals.map(({ props }) => props.children)).toEqual([
        'Stock 65',
        'Stock 70',
        'Stock 100',
      ]);
    });

    it.each([
      ['adjustment', 'Rain damage', 'Olivia Owner'],
      ['shipment', 'To Valley Dairy', 'Correct load'],
    ])('opens the %s that caused a movement', async (_, rowText, expectedText) => {
      await pressControl(rowText);

      await expectTexts(expectedText);
    });
  });

  it('labels the movement that undoes a cancelled shipment', async () => {
    const { id } = await createShipment(owner, {
      source: await createStack(owner, { qty: 100 }),
      qty: 30,
    });
    await owner.submitMutation('cancelShipment', { id });
    await renderApp({ user: owner });

    await openStack();

    expect(await screen.findByRole('button', { name: 'Put back in stock' })).toHaveTextContent(
      /\+30 bales/,
    );
  });

  it('lists an incoming load apart from the stock', async () => {
    const job = await createStartedJob(owner);
    const stack = await createStack(owner, { qty: 10, productId: job.productId });
    await createShipment(owner, { source: job, destType: 'stack', destId: stack.id, qty: 40 });
    await renderApp({ user: owner });

    await openStack();

    await expectTexts('Not delivered yet', 'Coming in, not yet in stock', '40 bales');
    expect(screen.getByLabelText('In stock 10 bales')).toBeOnTheScreen();
  });

  describe('for a manager without view_finance', () => {
    let app, source, dest;
    beforeEach(async () => {
      source = await createStack(owner, { qty: 50 });
      const { warehouseId, productId } = source;
      dest = await createStack(owner, { warehouseId, productId, name: 'South stack' });
      await createStack(owner, { warehouseId, name: 'Silage pit' });
      const manager = await addMember('manager', {
        permissions: ['manage_stock', 'manage_shipments'],
      });
      app = await renderApp({ user: manager });
      await openStack();
    });

    it('offers no sale', async () => {
      await expectTexts(/^You cannot sell/);
      expect(screen.queryByText('Sell from stock')).toBeNull();
    });

    it('offers only stacks of the same product as the destination', async () => {
      await pressControls('Move to another stack', 'To');

      await screen.findByText('South stack');
      expect(screen.queryByText('Silage pit')).toBeNull();
    });

    it('moves stock to another stack', async () => {
      await pressControl('Move to another stack');
      await chooseOption('To', 'South stack');
      await typeText('Quantity', '20');
      await typeText('Plate', 'tractor');
      await pressControls('Save', 'Start trip', 'Mark delivered', 'Yes, delivered');

      await expectTexts('+20 bales');
      await app.runSync();
      expect(await owner.getRecord('stacks', source.id)).toMatchObject({ qty: 30 });
      expect(await owner.getRecord('stacks', dest.id)).toMatchObject({ qty: 20 });
    });
  });
});
