import { screen, userEvent } from '@testing-library/react-native';

import { createExpense, createMachine, createSeason } from '@/test/support/builders';
import { renderApp } from '@/test/support/render-app';
import { chooseOption, pressControl, pressControls, typeText } from '@/test/support/screen-actions';
import { createTestGroup } from '@/test/support/test-group';

let owner, addMember;
beforeEach(async () => {
  ({ owner, addMember } = await createTestGroup());
});

async function openExpenses(user = owner) {
  const app = await renderApp({ user });
  await pressControls('Accounts', 'Expenses');
  return app;
}

it('records an expense offline for the active season and a machine', async () => {
  const season = await createSeason(owner);
  const machine = await createMachine(owner);
  const app = await openExpenses();
  await app.setConnected(false);

  await pressControls('Add expense', 'Repairs');
  await typeText('Amount', '1,250.5');
  await chooseOption('Machine', 'Baler 1');
  await pressControl('Save');

  expect(await screen.findByLabelText('Total expenses ₺1,250.50')).toBeOnTheScreen();
  await app.setConnected(true);
  await app.runSync();
  expect(await owner.listRecords('expenses')).toMatchObject([
    { category: 'repairs', amount: '1250.50', seasonId: season.id, machineId: machine.id },
  ]);
});

it('totals the expenses that match both the season and the machine', async () => {
  const { id: seasonId } = await createSeason(owner);
  const { id: machineId } = await createMachine(owner);
  await createExpense(owner, { amount: '100', seasonId, machineId });
  await createExpense(owner, { amount: '20', seasonId });
  await createExpense(owner, { amount: '3', machineId });
  await openExpenses();

  await userEvent.press(await screen.findByRole('radio', { name: 'Round bale · Summer' }));
  await screen.findByLabelText('Total expenses ₺120.00');
  await userEvent.press(await screen.findByRole('radio', { name: 'Baler 1' }));

  expect(await screen.findByLabelText('Total expenses ₺100.00')).toBeOnTheScreen();
});

describe('an edited amount', () => {
  beforeEach(async () => {
    await createExpense(owner, { note: 'Diesel' });
    await createExpense(owner, { amount: '100' });
    await openExpenses();
    await pressControl('Diesel');
    await typeText('Amount', '800');
  });

  it('replaces the saved amount in the previewed total', async () => {
    expect(await screen.findByText('₺900.00')).toBeOnTheScreen();
  });

  it('changes the total once saved', async () => {
    await pressControl('Save');

    expect(await screen.findByLabelText('Total expenses ₺900.00')).toBeOnTheScreen();
  });
});

it('deletes an expense with unsaved edits and shows no discard warning', async () => {
  await createExpense(owner);
  await openExpenses();

  await pressControl('Fuel');
  await typeText('Amount', '800');
  await pressControls('Delete', 'Yes, delete');

  expect(await screen.findByText('No expenses yet – add one')).toBeOnTheScreen();
});

it('lists expenses read-only with view_finance alone', async () => {
  await createExpense(owner);

  await openExpenses(await addMember('operator', { permissions: ['view_finance'] }));

  expect(await screen.findByText('Fuel')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Fuel|Add expense/ })).toBeNull();
});
