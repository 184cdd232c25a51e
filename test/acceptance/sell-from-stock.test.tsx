import { screen } from '@testing-library/react-native';

import { createCustomer, createStack } from '../support/builders';
import { renderApp } from '../support/render-app';
import { chooseOption, pressControl, typeText } from '../support/screen-actions';
import { expectTexts, openStack } from '../support/stock-actions';
import { createTestGroup } from '../support/test-group';

it('check 7: refuses a sale of 60 from a stack of 50, and leaves 20 after a sale of 30', async () => {
  const { owner } = await createTestGroup();
  const stack = await createStack(owner, { qty: 50 });
  await createCustomer(owner);
  const app = await renderApp({ user: owner });

  await openStack();
  await pressControl('Sell from stock');
  await chooseOption('To', 'Valley Dairy');
  await typeText('Quantity', '60');
  await typeText('Price per bale', '20');
  await typeText('Plate', '42 ABC 123');
  await pressControl('Save');

  await expectTexts('Only 50 bales are left in North stack.');
  // The error replaces the hint of the Quantity field.
  expect(screen.queryByText('50 bales in stock')).toBeNull();
  await app.runSync();
  expect(await owner.getRecord('stacks', stack.id)).toMatchObject({ qty: 50 });
  expect(await owner.listRecords('shipments')).toEqual([]);

  await typeText('Quantity', '30');
  await pressControl('Save');
  await screen.findByText('Start trip');
  await pressControl('North stack');

  expect(await screen.findByLabelText('In stock 20 bales')).toBeOnTheScreen();
  await app.runSync();
  expect(await owner.getRecord('stacks', stack.id)).toMatchObject({ qty: 20 });
});
