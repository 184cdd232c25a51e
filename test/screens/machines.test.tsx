import { act, fireEvent, screen } from '@testing-library/react-native';

import { createJob, createMachine } from '../support/builders';
import { renderApp } from '../support/render-app';
import { pressBackButton, pressControl, pressControls, typeText } from '../support/screen-actions';
import { createTestGroup } from '../support/test-group';

async function openMachineForm(user, controlName: string | RegExp = 'Add machine') {
  const app = await renderApp({ user });
  await pressControls('More', 'Machines', controlName);
  return app;
}

it('adds a machine', async () => {
  const { owner } = await createTestGroup();
  await openMachineForm(owner);

  await typeText('Name', 'Ford');
  await typeText('Plate', '42 AB 1');
  await pressControls('Truck', 'Save');

  expect(await screen.findByText('Truck · 42 AB 1')).toBeOnTheScreen();
});

it('queues one mutation for a double tap on Save', async () => {
  const { owner } = await createTestGroup();
  await createMachine(owner);
  const app = await openMachineForm(owner, /^Baler 1/);
  await app.setConnected(false);
  await typeText('Name', 'Krone');
  const saveButton = screen.getByLabelText('Save');

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  await screen.findByText('Krone');
  pressBackButton();

  expect(await screen.findByLabelText('Sync status: 1 change waiting')).toBeOnTheScreen();
});

describe('leaving an edited form', () => {
  beforeEach(async () => {
    await openMachineForm((await createTestGroup()).owner);
    await typeText('Name', 'Krone');
    pressBackButton();
  });

  it('keeps the input when the user declines', async () => {
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Krone');
  });

  it('saves nothing when the user confirms', async () => {
    await pressControl('Leave without saving');

    expect(await screen.findByText('No machines yet – add one')).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  it('removes an unused machine', async () => {
    const { owner } = await createTestGroup();
    await createMachine(owner);
    await openMachineForm(owner, /^Baler 1/);

    await pressControls('Delete', 'Yes, delete');

    expect(await screen.findByText('No machines yet – add one')).toBeOnTheScreen();
  });

  it('skips the discard warning of an edited form', async () => {
    const { owner } = await createTestGroup();
    await createMachine(owner);
    await openMachineForm(owner, /^Baler 1/);
    await typeText('Name', 'Krone');

    await pressControls('Delete', 'Yes, delete');

    expect(await screen.findByText('No machines yet – add one')).toBeOnTheScreen();
    expect(screen.queryByText('Leave without saving?')).toBeNull();
  });

  it('offers archiving when a job uses the machine', async () => {
    const { owner } = await createTestGroup();
    const machine = await createMachine(owner);
    await createJob(owner, { machineIds: [machine.id] });
    const app = await openMachineForm(owner, /^Baler 1/);

    await pressControls('Delete', 'Yes, delete', 'Archive');
    await screen.findByText('Take out of the archive');
    await app.runSync();

    expect(await owner.getRecord('machines', machine.id)).toMatchObject({ status: 'archived' });
  });
});
