import { screen } from '@testing-library/react-native';

import { createJob, createMachine, createParcel, createSeason } from '../support/builders';
import { renderApp } from '../support/render-app';
import { pressControls } from '../support/screen-actions';
import { createTestGroup } from '../support/test-group';

it('creates a job with date, machine and operator for each selected parcel', async () => {
  const { owner } = await createTestGroup();
  await createSeason(owner);
  const machine = await createMachine(owner);
  const parcels = [
    await createParcel(owner, { name: 'West' }),
    await createParcel(owner, { name: 'East' }),
  ];
  await createParcel(owner, { name: 'Unselected' });
  const app = await renderApp({ user: owner });

  await pressControls('Jobs', 'Plan jobs', /^West/, /^East/, 'Next', 'Planned date', 'Today');
  await pressControls(
    'Operators',
    /^Olivia/,
    'Done',
    'Machines',
    'Baler 1',
    'Done',
    'Create 2 jobs',
  );

  await screen.findByText('Saved');
  await app.runSync();
  const jobs = await owner.listRecords('jobs');
  expect(jobs.map(({ parcelId }) => parcelId).sort()).toEqual(parcels.map(({ id }) => id).sort());
  expect(jobs).toMatchObject(
    Array(2).fill({
      machineIds: [machine.id],
      operatorIds: [owner.member.id],
      plannedDate: expect.any(String),
    }),
  );
});

it('warns when a selected parcel has an open job in the season', async () => {
  const { owner } = await createTestGroup();
  await createJob(owner);
  await renderApp({ user: owner });

  await pressControls('Jobs', 'Plan jobs', 'Select all', 'Next');

  expect(await screen.findByText(/^1 of these parcels already has an open job/)).toBeOnTheScreen();
});

it('lists the jobs to reassign by planned date', async () => {
  const { owner } = await createTestGroup();
  for (const plannedDate of ['2026-07-06', '2026-07-05', '2026-07-07']) {
    await createJob(owner, { plannedDate });
  }
  await renderApp({ user: owner });

  await pressControls('Jobs', 'Reassign');

  const rows = await screen.findAllByRole('checkbox');
  expect(rows).toHaveLength(3);
  for (const [index, day] of [5, 6, 7].entries()) {
    expect(rows[index]).toHaveTextContent(new RegExp(`${day} Jul`));
  }
});

it('reassigns the operators of open jobs and keeps their machines and dates', async () => {
  const { owner, addMember } = await createTestGroup();
  const operator = await addMember('operator');
  const assignment = {
    machineIds: [(await createMachine(owner)).id],
    operatorIds: [owner.member.id],
    plannedDate: '2026-07-05',
  };
  const openJobs = [await createJob(owner, assignment), await createJob(owner, assignment)];
  const cancelledJob = await createJob(owner, assignment);
  await owner.submitMutation('cancelJob', { id: cancelledJob.id });
  const app = await renderApp({ user: owner });

  await pressControls('Jobs', 'Reassign', 'Select all', 'Next');
  await pressControls('Operators', /^Okan/, 'Done', 'Reassign 2 jobs');

  await screen.findByText('Saved');
  await app.runSync();
  for (const { id } of openJobs) {
    expect(await owner.getRecord('jobs', id)).toMatchObject({
      ...assignment,
      operatorIds: [operator.member.id],
    });
  }
  expect(await owner.getRecord('jobs', cancelledJob.id)).toMatchObject(assignment);
});
