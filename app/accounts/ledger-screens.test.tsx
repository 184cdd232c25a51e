import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createAgreement,
  createCustomer,
  createDeliveredShipment,
  createFarmer,
  recordPayment,
} from '@/test/support/builders';
import { renderApp } from '@/test/support/render-app';
import { pressControl, pressControls, typeText } from '@/test/support/screen-actions';
import { createTestGroup } from '@/test/support/test-group';

let owner, addMember, customer;
beforeEach(async () => {
  ({ owner, addMember } = await createTestGroup());
  customer = await createCustomer(owner);
});

async function openAccounts(...controlNames) {
  const app = await renderApp({ user: owner });
  await pressControls('Accounts', ...controlNames);
  return app;
}

function recordCheque(chequeNo, dueDate) {
  return recordPayment(owner, customer.id, { method: 'cheque', chequeNo, dueDate });
}

it('opens on the receivable, payable, due cheques and largest balances', async () => {
  await createDeliveredShipment(owner, { destId: customer.id });
  await createAgreement(owner, { paymentDirection: 'contractor_pays' });
  await recordCheque('A1', '2099-03-01');
  await recordCheque('A2', '2020-03-01');

  await openAccounts();

  expect(await screen.findByLabelText('Total receivable ₺1,000.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total payable ₺4,500.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cheques to collect ₺500.00 Next on 1 Mar 2099')).toBeOnTheScreen();
  expect(screen.getAllByText(/Ali Farmer|Valley Dairy/).map(({ props }) => props.children)).toEqual(
    ['Ali Farmer', 'Valley Dairy'],
  );
});

it('saves one payment on a double tap', async () => {
  const app = await openAccounts('Customers', 'Valley Dairy', 'Add payment');
  await typeText('Amount', '1,500');
  const button = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await screen.findByLabelText('You owe ₺1,500.00');
  await app.runSync();

  expect(await owner.listRecords('ledgerEntries')).toMatchObject([{ amount: '-1500.00' }]);
});

describe.each([
  [
    'an advance to a farmer',
    ['Farmers', 'Ali Farmer', 'Add payment', 'Payment made'],
    'Owes you ₺250.00',
  ],
  [
    'an opening balance that the group owes',
    ['Customers', 'Valley Dairy', 'Opening balance', 'We owe them'],
    'You owe ₺250.00',
  ],
])('%s', (_, controlNames, expectedBalance) => {
  beforeEach(async () => {
    await createFarmer(owner);
    await openAccounts(...controlNames);
    await typeText('Amount', '250');
  });

  it('previews the new balance', () => {
    expect(screen.getByText(expectedBalance)).toBeOnTheScreen();
  });

  it('changes the balance once saved', async () => {
    await pressControl('Save');

    expect(await screen.findByLabelText(expectedBalance)).toBeOnTheScreen();
  });
});

it('requires a reason for an adjustment', async () => {
  await recordPayment(owner, customer.id);
  await openAccounts('Valley Dairy', 'Adjust balance');

  await typeText('Amount', '20');
  await pressControl('Save');

  expect(await screen.findByText('This is needed.')).toBeOnTheScreen();
});

it('reverses a payment offline and keeps both lines with author, time and reason', async () => {
  await recordPayment(owner, customer.id);
  const app = await openAccounts('Valley Dairy');
  await app.setConnected(false);

  await pressControls('Payment received', 'Reverse entry');
  await typeText('Reason', 'Typo');
  await pressControls('Yes, reverse', 'Valley Dairy');

  expect(await screen.findByLabelText('Nothing owed')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Reversal' })).toHaveTextContent(
    /\+₺500\.00.*Typo.*Olivia Owner · .*\d\d:\d\d/,
  );
  expect(screen.getByRole('button', { name: 'Reversed' })).toHaveTextContent(/-₺500\.00/);
});

it('requires the number and due date of a cheque', async () => {
  await openAccounts('Customers', 'Valley Dairy', 'Add payment', 'Cheque');

  await typeText('Amount', '500');
  await pressControl('Save');

  expect(await screen.findAllByText('This is needed.')).toHaveLength(2);
});

it('shows the number and due date of a new cheque in the ledger', async () => {
  await openAccounts('Customers', 'Valley Dairy', 'Add payment', 'Cheque');

  await typeText('Amount', '500');
  await typeText('Cheque number', 'A1');
  await pressControls('Due date', 'Today', 'Save');

  expect(await screen.findByText(/^Cheque · No\. A1 · Due \d/)).toBeOnTheScreen();
});

it('lists cheques by due date', async () => {
  await recordCheque('A1', '2099-09-01');
  await recordCheque('A2', '2099-03-01');

  await openAccounts('Cheques');

  const numbers = await screen.findAllByText(/^No\. /);
  expect(numbers.map(({ props }) => props.children)).toEqual(['No. A2', 'No. A1']);
});

it('reverses a bounced cheque', async () => {
  const { id } = await recordCheque('A1', '2020-03-01');
  const app = await openAccounts('Cheques', 'Due date passed', 'No. A1');

  await pressControls('Cheque bounced', 'Yes, reverse');
  await screen.findByText('Reversed');
  await app.runSync();

  expect(await owner.listRecords('ledgerEntries')).toContainEqual(
    expect.objectContaining({ reversedEntryId: id, amount: '500.00', note: 'Cheque bounced' }),
  );
});

it('offers no write action with view_finance alone', async () => {
  await recordCheque('A1', '2099-03-01');
  await renderApp({ user: await addMember('operator', { permissions: ['view_finance'] }) });
  const writeAction = { name: /^(Edit|Add payment|Adjust balance|Reverse entry|Cheque bounced)$/ };

  await pressControls('Accounts', 'Valley Dairy');
  await screen.findByText('Payment received');
  expect(screen.queryByRole('button', writeAction)).toBeNull();

  await pressControl('Payment received');
  await screen.findByText('Entered by');
  expect(screen.queryByRole('button', writeAction)).toBeNull();
});
