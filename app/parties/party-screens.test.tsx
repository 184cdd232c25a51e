import { screen } from '@testing-library/react-native';

import { createCustomer, createFarmer } from '@/test/support/builders';
import { renderApp } from '@/test/support/render-app';
import { pressControls, typeText } from '@/test/support/screen-actions';
import { createTestGroup } from '@/test/support/test-group';

it.each([
  ['Customers', createCustomer, 'No customers yet – add one'],
  ['Farmers', createFarmer, 'No farmers yet – add one'],
])('returns to the %s list after a deletion', async (listTitle, createParty, emptyText) => {
  const { owner } = await createTestGroup();
  const { name } = await createParty(owner);
  await renderApp({ user: owner });

  await pressControls('Accounts', listTitle, name, 'Edit', 'Delete', 'Yes, delete');

  expect(await screen.findByText(emptyText)).toBeOnTheScreen();
});

it('dials the phone number of a party', async () => {
  const { owner } = await createTestGroup();
  await createCustomer(owner, { phone: '+90 (501) 234 56 78' });
  const { device } = await renderApp({ user: owner });

  await pressControls('Accounts', 'Customers', 'Valley Dairy', 'Call');

  expect(device.openedUrls).toEqual(['tel:+905012345678']);
});

describe('a tax number with a wrong check digit', () => {
  beforeEach(async () => {
    const { owner } = await createTestGroup();
    await renderApp({ user: owner });
    await pressControls('Accounts', 'Customers', 'Add customer');
    await typeText('Name', 'Ova');
    await typeText('Tax number', '1234567891');
  });

  it('shows a warning', () => {
    expect(screen.getByText(/you can still save/)).toBeOnTheScreen();
  });

  it('is saved', async () => {
    await pressControls('Save', 'Ova');

    expect(await screen.findByText('1234567891')).toBeOnTheScreen();
  });
});
