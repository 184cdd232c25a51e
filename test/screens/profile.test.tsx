import { screen } from '@testing-library/react-native';

import { createMachine, createShipment, logProduction } from '../support/builders';
import { listStoredData } from '../support/device-files';
import { createOperatorPhone } from '../support/phone-fixtures';
import { renderApp } from '../support/render-app';
import { chooseOption, pressControl, pressControls, typeText } from '../support/screen-actions';
import { throwTimeout } from '../support/sync-interception';
import { createTestGroup, createTestUser } from '../support/test-group';

async function renderOperatorProfile() {
  const { phone, ...fixture } = await createOperatorPhone();
  await phone.session.close();
  const app = await renderApp({ device: phone.device });
  await pressControl('Profile');
  return { ...fixture, app };
}

async function getSignInStatus(user, overrides = {}) {
  return (await user.sendRequest('POST', '/auth/signin', { ...user.credentials, ...overrides }))
    .status;
}

describe('profile', () => {
  it('saves the name, phone and current machine', async () => {
    const { app, owner, operator } = await renderOperatorProfile();
    const machine = await createMachine(owner);
    await app.runSync();

    await pressControl('Edit');
    await typeText('Your name', 'Can');
    await typeText('Phone', '0501');
    await chooseOption('Current machine', 'Baler 1');
    await pressControl('Save');

    await screen.findByText('Can');
    await app.runSync();
    expect(await owner.getRecord('members', operator.member.id)).toMatchObject({
      displayName: 'Can',
      phone: '0501',
      machineId: machine.id,
    });
  });

  it('opens the privacy policy in the selected language', async () => {
    const { app } = await renderOperatorProfile();

    await pressControls('Türkçe', 'Gizlilik politikası');

    expect(app.device.openedUrls).toEqual([`${process.env.TEST_API_URL}/privacy?lang=tr`]);
  });

  async function changePassword(currentPassword) {
    await pressControl('Change password');
    await typeText('Current password', currentPassword);
    await typeText('New password', 'new-secret');
    await pressControl('Save');
  }

  it('stays signed in after a wrong current password', async () => {
    await renderOperatorProfile();

    await changePassword('wrong');

    expect(await screen.findByText('This is not your current password.')).toBeOnTheScreen();
  });

  it('changes the password', async () => {
    const { operator } = await renderOperatorProfile();

    await changePassword(operator.credentials.password);

    await screen.findByText('Your details');
    expect(await getSignInStatus(operator, { password: 'new-secret' })).toBe(200);
  });
});

describe('sign-out without unsent mutations', () => {
  it('needs no confirmation while online', async () => {
    await renderOperatorProfile();

    await pressControl('Sign out');

    expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
  });

  it('warns while offline that signing in needs a connection', async () => {
    const { app } = await renderOperatorProfile();
    await app.setConnected(false);

    await pressControl('Sign out');

    expect(await screen.findByText(/^You cannot sign in again/)).toBeOnTheScreen();
    expect(app.runtime.getActiveSession()).not.toBeNull();
  });
});

describe('leaving the group', () => {
  async function renderWithFailingSync() {
    const { app, owner, job } = await renderOperatorProfile();
    const { network } = app.device;
    network.interceptRequest = ({ url }, sendRequest) =>
      url === '/sync' ? throwTimeout() : sendRequest();
    await logProduction(app.runtime.account.store.getState().session.mutationQueue, job.id, 40);
    await screen.findByText(/^Offline/);
    return { network, owner };
  }

  it('sends the outbox first', async () => {
    const { network, owner } = await renderWithFailingSync();
    network.interceptRequest = (_config, sendRequest) => sendRequest();

    await pressControls('Leave the group', 'Leave');

    expect(await screen.findByText('Your work group')).toBeOnTheScreen();
    expect(await owner.listRecords('productionLogs')).toMatchObject([{ qty: 40 }]);
  });

  it('warns about a mutation that cannot be sent, then offers to share it', async () => {
    await renderWithFailingSync();

    await pressControl('Leave the group');
    await screen.findByText(/^1 change has not reached the group/);
    await pressControl('Leave anyway');

    expect(await screen.findByText('Share as text')).toBeOnTheScreen();
  });
});

describe('data deletion', () => {
  async function confirmDeletion() {
    await pressControl('Delete for good');
    await screen.findByText('Your account has been deleted');
  }

  it('deletes the account from the server and the phone', async () => {
    const { app, operator } = await renderOperatorProfile();

    await pressControls('Request data deletion', 'Delete my account');
    await confirmDeletion();

    expect(screen.getByText('Welcome back')).toBeOnTheScreen();
    expect(await getSignInStatus(operator)).toBe(401);
    expect(listStoredData(app.device)).toEqual([]);
  });

  it('deletes the account of a user without a group', async () => {
    const user = await createTestUser();
    await renderApp({ user });

    await pressControl('Request data deletion');
    await confirmDeletion();

    expect(await getSignInStatus(user)).toBe(401);
  });

  it('asks an owner with other members to transfer ownership first', async () => {
    const { owner, addMember } = await createTestGroup();
    const manager = await addMember('manager');
    await renderApp({ user: owner });

    await pressControls('More', 'Profile', 'Request data deletion');
    await pressControls('Choose a new owner', /Mert Manager/, 'Make owner', 'Delete my account');
    await confirmDeletion();

    expect(await manager.requestBody('GET', '/me')).toMatchObject({ member: { role: 'owner' } });
  });

  it('requires the group name from a sole owner', async () => {
    const { owner } = await createTestGroup({ name: 'Ova' });
    await renderApp({ user: owner });
    await pressControls('More', 'Profile', 'Request data deletion');
    expect(await screen.findByRole('button', { name: 'Delete my account' })).toBeDisabled();

    await typeText('Type “Ova” to confirm', 'Ova');
    await pressControl('Delete my account');
    await confirmDeletion();

    expect(await getSignInStatus(owner)).toBe(401);
  });

  it.each([
    ['Jobs', /North field/],
    ['Shipments', /42 ABC 123/],
  ])('shows "Former member" on a record in %s', async (tabName, recordName) => {
    const { owner, operator, job } = await createOperatorPhone();
    await logProduction(operator, job.id, 40);
    await createShipment(owner, { source: job, driverId: operator.member.id });
    await operator.requestBody('DELETE', '/me');
    await renderApp({ user: owner });

    await pressControls(tabName, recordName);

    expect((await screen.findAllByText('Former member'))[0]).toBeOnTheScreen();
    expect(screen.queryByText(/Okan/)).toBeNull();
  });
});
