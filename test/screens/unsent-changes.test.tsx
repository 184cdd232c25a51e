import { screen } from '@testing-library/react-native';

import { runQuery } from '../../dev/database';
import { createPhoneWithUnsentLog } from '../support/phone-fixtures';
import { renderApp } from '../support/render-app';
import { pressControl, pressControls, submitCredentials } from '../support/screen-actions';

const DAY_MS = 86_400_000;
const OFFLINE_BANNER_TEXT = 'Offline – positions paused';

/** Reopens an operator's app offline a day later, with 40 unsent bales and an invalid access token. */
async function renderWithUnsentLog() {
  const { phone, ...fixture } = await createPhoneWithUnsentLog();
  const { device } = phone;
  await phone.session.close();
  device.network.setConnected(false);
  device.clockOffsetMs = DAY_MS;
  device.tokens = { ...device.tokens, accessToken: 'invalid' };
  return { ...fixture, app: await renderApp({ device }) };
}

describe('an offline restart', () => {
  it('stays signed in and shows the 40 bales', async () => {
    await renderWithUnsentLog();

    await pressControls('My Jobs', /North field/);

    expect(await screen.findByLabelText('Produced 40 bales')).toBeOnTheScreen();
    expect(screen.getByText(OFFLINE_BANNER_TEXT)).toBeOnTheScreen();
  });
});

describe('sync status', () => {
  it('lists the pending mutation with its parcel and quantity', async () => {
    await renderWithUnsentLog();

    await pressControl('Sync status: 1 change waiting');

    expect(await screen.findByText('Quantity: 40')).toBeOnTheScreen();
    expect(screen.getByText(/^North field · /)).toBeOnTheScreen();
  });

  it('clears the list and the offline banner on reconnect', async () => {
    const { app } = await renderWithUnsentLog();
    await pressControl('Sync status: 1 change waiting');

    await app.setConnected(true);

    expect(await screen.findByText('Everything is up to date')).toBeOnTheScreen();
    expect(await screen.findByText('Nothing is waiting to be sent')).toBeOnTheScreen();
    expect(screen.queryByText(OFFLINE_BANNER_TEXT)).toBeNull();
  });
});

describe('sign-out', () => {
  it('warns, and stays signed in when the user declines', async () => {
    const { app } = await renderWithUnsentLog();

    await pressControls('Profile', 'Sign out');
    expect(await screen.findByText('1 change is only on this phone')).toBeOnTheScreen();
    await pressControl('Go back');

    expect(app.runtime.account.store.getState().status).toBe('active');
  });

  it('hides the log from the next user and sends it when its author returns', async () => {
    const { app, owner, operator } = await renderWithUnsentLog();
    await pressControls('Profile', 'Sign out', 'Sign out anyway');
    await screen.findByText('Welcome back');
    await app.setConnected(true);

    await submitCredentials(owner.credentials);
    await pressControls('Jobs', /North field/);
    await app.runSync();
    expect(await screen.findByLabelText('Produced 0 bales')).toBeOnTheScreen();
    expect(await owner.listRecords('productionLogs')).toEqual([]);

    await app.runtime.account.signOut();
    await submitCredentials(operator.credentials);
    await screen.findByLabelText('Sync status: Everything is up to date');
    expect(await owner.listRecords('productionLogs')).toMatchObject([{ qty: 40 }]);
  });
});

describe('an ended membership', () => {
  async function renderRemovedMember() {
    const { app, operator } = await renderWithUnsentLog();
    await runQuery(
      process.env.TEST_DATABASE_URL,
      `UPDATE members SET status = 'removed' WHERE id = $1`,
      [operator.member.id],
    );
    await app.setConnected(true);
    await screen.findByText(/^1 entry never reached the group/);
    return app;
  }

  it('shares the unsent log as text', async () => {
    const { device } = await renderRemovedMember();

    await pressControl('Share as text');

    expect(device.sharedTexts).toEqual([
      expect.stringMatching(/^Production\nNorth field · .+\nQuantity: 40$/),
    ]);
  });

  it('opens the group setup screen after the user confirms the deletion', async () => {
    await renderRemovedMember();

    await pressControls('Continue', 'Delete and continue');

    expect(await screen.findByText('Your work group')).toBeOnTheScreen();
  });
});
