import { screen, waitFor } from '@testing-library/react-native';

import { createDeliveredShipment } from '../support/builders';
import { readDatabaseFiles } from '../support/device-files';
import { renderApp } from '../support/render-app';
import { pressControl, pressControls, typeText } from '../support/screen-actions';
import { createTestGroup } from '../support/test-group';
import { suspendRequests } from './suspend-requests';

async function renderStaff() {
  const { group, owner, addMember } = await createTestGroup();
  const { member } = await addMember('operator');
  const app = await renderApp({ user: owner });
  await pressControls('More', 'Profile', /^Staff/);
  return {
    app,
    group,
    owner,
    fetchGroup: () => owner.getRecord('groups', group.id),
    fetchOperator: () => owner.getRecord('members', member.id),
  };
}

describe('staff', () => {
  it('shows the new invite code after a renewal', async () => {
    const { group, fetchGroup } = await renderStaff();

    await pressControls('New code', 'Replace code');

    await waitFor(() => expect(screen.queryAllByText(group.inviteCode).length).toBe(0));
    const { inviteCode } = await fetchGroup();
    expect(inviteCode).not.toBe(group.inviteCode);
    expect(await screen.findByText(inviteCode)).toBeOnTheScreen();
  });

  it('shares the current invite code', async () => {
    const { app, group, owner, fetchGroup } = await renderStaff();
    await owner.requestBody('POST', `/groups/${group.id}/invite-code`);
    const { inviteCode } = await fetchGroup();
    await screen.findByText(inviteCode);

    await pressControl('Share');

    expect(app.device.sharedTexts).toEqual([expect.stringContaining(inviteCode)]);
  });

  /** Changes the operator's role and two permissions while the requests are suspended. */
  async function changeAccessWithoutReply() {
    const { app, fetchOperator } = await renderStaff();
    await pressControl(/Okan Operator/);
    const resumeRequests = suspendRequests(app.device);
    await pressControls('Manager', 'See prices and accounts', 'Manage stock');
    return { fetchOperator, resumeRequests };
  }

  it('shows a role and toggles before the server replies', async () => {
    await changeAccessWithoutReply();

    expect(screen.getByRole('switch', { name: 'Plan jobs' })).toBeChecked();
    expect(screen.getByRole('switch', { name: 'Record money' })).not.toBeChecked();
  });

  it('saves every change that was made before the first reply', async () => {
    const { fetchOperator, resumeRequests } = await changeAccessWithoutReply();

    resumeRequests();

    await waitFor(() => expect(screen.queryAllByText('Saving…').length).toBe(0));
    expect(await fetchOperator()).toMatchObject({
      role: 'manager',
      permissions: [
        'manage_parcels',
        'manage_jobs',
        'log_production',
        'manage_shipments',
        'drive_shipments',
        'repeat_shipments',
        'view_contacts',
      ],
    });
  });

  it('disables the toggles and explains why while offline', async () => {
    const { app } = await renderStaff();
    await pressControl(/Okan Operator/);
    await screen.findByRole('switch', { name: 'Plan jobs' });

    await app.setConnected(false);

    expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Plan jobs' })).toBeDisabled();
  });

  it('removes a member and returns to the list', async () => {
    const { fetchOperator } = await renderStaff();

    await pressControls(/Okan Operator/, 'Remove from group', 'Remove');

    expect(await screen.findByText(/^No crew yet/)).toBeOnTheScreen();
    expect(await fetchOperator()).toMatchObject({ status: 'removed' });
  });

  it('transfers ownership and closes the owner screens', async () => {
    const { fetchOperator } = await renderStaff();

    await pressControls('Hand over the group', /Okan Operator/, 'Make owner');

    expect(await screen.findByText('Manager · Test Baling')).toBeOnTheScreen();
    expect(screen.queryByText('Staff')).toBeNull();
    expect(await fetchOperator()).toMatchObject({ role: 'owner' });
  });

  it('deletes the group only after its name is typed', async () => {
    const { app, owner } = await renderStaff();
    await pressControl('Delete the group');
    expect(
      await screen.findByRole('button', { name: 'Delete group and all records' }),
    ).toBeDisabled();

    await typeText('Type “Test Baling” to confirm', 'test baling ');
    await pressControl('Delete group and all records');

    await screen.findByText('Your work group');
    expect(await owner.requestBody('GET', '/me')).toMatchObject({ group: null });
    await waitFor(() => expect(readDatabaseFiles(app.device).length).toBe(0));
  });
});

describe('the group settings screen', () => {
  it('saves every field', async () => {
    const { app, fetchGroup } = await renderStaff();
    await pressControl('Group settings');

    await typeText('Business name', 'Ova');
    await typeText('Currency', 'eur');
    await typeText('Emergency number', '110');
    await pressControls('Hectares', 'Time zone');
    await typeText('Search', 'berl');
    await pressControls('Berlin, Europe', 'Save');

    await screen.findByText('Invite code');
    await app.runSync();
    expect(await fetchGroup()).toMatchObject({
      name: 'Ova',
      currency: 'EUR',
      timeZone: 'Europe/Berlin',
      areaUnit: 'hectare',
      emergencyNumber: '110',
    });
  });

  it('is read-only for a manager', async () => {
    const { addMember } = await createTestGroup();
    await renderApp({ user: await addMember('manager') });

    await pressControls('More', 'Group settings');

    expect(await screen.findByText('İstanbul')).toBeOnTheScreen();
    expect(screen.getByText('Only the owner can change these settings.')).toBeOnTheScreen();
    expect(screen.queryByText('Save')).toBeNull();
  });

  it('is hidden from an operator who has the More tab', async () => {
    const { addMember } = await createTestGroup();
    await renderApp({ user: await addMember('operator', { permissions: ['manage_stock'] }) });

    await pressControl('More');

    expect(await screen.findByText('Warehouses')).toBeOnTheScreen();
    expect(screen.queryByText('Group settings')).toBeNull();
  });

  it('rejects a currency change after the first ledger entry', async () => {
    const { app, owner } = await renderStaff();
    await createDeliveredShipment(owner);
    await app.runSync();

    await pressControl('Group settings');
    await typeText('Currency', 'EUR');
    await pressControl('Save');

    expect(await screen.findByText(/^The currency cannot change/)).toBeOnTheScreen();
  });
});

describe("a member's tabs", () => {
  it('follow role changes while the removed tab is open', async () => {
    const { owner, addMember } = await createTestGroup();
    const operator = await addMember('operator');
    const memberPath = `${owner.groupPath}/members/${operator.member.id}`;
    await renderApp({ user: operator });

    await owner.requestBody('PATCH', memberPath, { role: 'manager' });
    await pressControl('Accounts');
    await owner.requestBody('PATCH', memberPath, { role: 'operator' });

    expect(await screen.findByLabelText('My Jobs')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^(Accounts|More)$/)).toBeNull();
  });
});
