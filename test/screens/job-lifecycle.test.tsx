import { screen, waitFor } from '@testing-library/react-native';

import {
  createJob,
  createMachine,
  createParcel,
  createProduct,
  createStartedJob,
  logProduction,
} from '../support/builders';
import { renderApp } from '../support/render-app';
import { chooseOption, pressControl, pressControls, typeText } from '../support/screen-actions';
import { createTestGroup } from '../support/test-group';

async function openJob(owner) {
  const app = await renderApp({ user: owner });
  await pressControls('Jobs', /North field/);
  return app;
}

it('assigns an operator and a machine', async () => {
  const { owner, addMember } = await createTestGroup();
  const operator = await addMember('operator');
  const machine = await createMachine(owner);
  const job = await createJob(owner);
  const app = await openJob(owner);

  await pressControls('Assign', 'Operators', /^Okan Operator/, 'Done');
  await pressControls('Machines', /^Baler 1/, 'Done', 'Save');
  await screen.findByText('Start job');
  await app.runSync();

  expect(await owner.getRecord('jobs', job.id)).toMatchObject({
    operatorIds: [operator.member.id],
    machineIds: [machine.id],
  });
});

it('starts a job and sums two logs', async () => {
  const { owner } = await createTestGroup();
  await createJob(owner);
  await openJob(owner);

  await pressControl('Start job');
  await typeText('Bales to add', '40');
  await pressControl('Log 40 bales');
  await screen.findByLabelText('Produced 40 bales');
  await pressControls('+10', 'One more', 'Log 11 bales');

  expect(await screen.findByLabelText('Produced 51 bales')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bales to add')).toHaveDisplayValue('');
});

it('subtracts an undone log', async () => {
  const { owner } = await createTestGroup();
  const job = await createStartedJob(owner);
  await logProduction(owner, job.id, 400);
  await logProduction(owner, job.id, 40);
  await openJob(owner);

  await pressControls('Undo 400 bales', 'Yes, undo');

  expect(await screen.findByLabelText('Produced 40 bales')).toBeOnTheScreen();
});

it.each([
  ['done', 'Finish job', 'Yes, finish'],
  ['cancelled', 'Cancel job', 'Yes, cancel the job'],
])('moves a started job to %s and removes the logger', async (state, ...controlNames) => {
  const { owner } = await createTestGroup();
  const job = await createStartedJob(owner);
  const app = await openJob(owner);

  await pressControls(...controlNames);
  await waitFor(() => expect(screen.queryAllByLabelText('Bales to add').length).toBe(0));
  await app.runSync();

  expect(await owner.getRecord('jobs', job.id)).toMatchObject({ state });
});

it('blocks Finish job while an entered qty is not logged', async () => {
  const { owner } = await createTestGroup();
  await createStartedJob(owner);
  await openJob(owner);

  await pressControls('+10', 'Finish job');

  expect(await screen.findByText(/You have not logged 10 bales yet/)).toBeOnTheScreen();
  expect(screen.queryByText('Yes, finish')).toBeNull();
});

it('logs on the machine that was assigned while Job Detail was open', async () => {
  const { owner } = await createTestGroup();
  const job = await createStartedJob(owner);
  const app = await openJob(owner);
  await pressControl('+10');
  const machine = await createMachine(owner);
  await owner.submitMutation('updateJob', { id: job.id, machineIds: [machine.id] });
  await app.runSync();
  await screen.findByText('Baler 1');

  await pressControl('Log 10 bales');
  await screen.findByLabelText('Produced 10 bales');
  await app.runSync();

  expect(await owner.listRecords('productionLogs')).toMatchObject([{ machineId: machine.id }]);
});

it('does not log on a chosen machine that was unassigned while Job Detail was open', async () => {
  const { owner } = await createTestGroup();
  const machineIds = [];
  for (const name of ['Krone', 'Claas', 'Kuhn']) {
    machineIds.push((await createMachine(owner, { name })).id);
  }
  const job = await createStartedJob(owner, { machineIds });
  const app = await openJob(owner);
  await pressControls('Krone', '+10');
  await owner.submitMutation('updateJob', { id: job.id, machineIds: machineIds.slice(1) });
  await app.runSync();
  await waitFor(() => expect(screen.queryAllByText(/Krone/).length).toBe(0));

  await pressControl('Log 10 bales');
  await screen.findByLabelText('Produced 10 bales');
  await app.runSync();

  expect(await owner.listRecords('productionLogs')).toMatchObject([{ machineId: null }]);
});

it('creates a missing season from the job form and keeps the chosen parcel', async () => {
  const { owner } = await createTestGroup();
  const parcel = await createParcel(owner);
  await createProduct(owner);
  const app = await renderApp({ user: owner });
  await pressControls('Jobs', 'Create job');
  await chooseOption('Parcel', 'North field');

  await chooseOption('Product and season', 'Add season');
  await chooseOption('Product', 'Round bale');
  await typeText('Name', 'Autumn');
  await pressControl('Save');
  await screen.findByText('Round bale · Autumn');
  await pressControl('Save');
  await screen.findByText('Start job');
  await app.runSync();

  const [season] = await owner.listRecords('seasons');
  expect(await owner.listRecords('jobs')).toMatchObject([
    { parcelId: parcel.id, seasonId: season.id },
  ]);
});

it('tells a manager who can add a missing season', async () => {
  const { addMember } = await createTestGroup();
  await renderApp({ user: await addMember('manager') });

  await pressControls('Jobs', 'Create job');

  expect(await screen.findByText('No seasons yet – ask the owner to add one')).toBeOnTheScreen();
});
