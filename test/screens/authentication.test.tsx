import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/render-app';
import {
  pressControl,
  pressControls,
  submitCredentials,
  typeText,
} from '../support/screen-actions';
import { throwTimeout } from '../support/sync-interception';
import { TestDevice } from '../support/test-device';
import { buildCredentials, createTestGroup, createTestUser } from '../support/test-group';

describe('sign-in', () => {
  it('marks an incomplete e-mail and a missing password', async () => {
    await renderApp();

    await typeText('E-mail', 'hasan@');
    await pressControl('Sign in');

    expect(await screen.findByText('Enter a full e-mail address.')).toBeOnTheScreen();
    expect(screen.getByText('This is needed.')).toBeOnTheScreen();
  });

  it('reports a wrong password and keeps the e-mail', async () => {
    const { email } = (await createTestUser()).credentials;
    await renderApp();

    await submitCredentials({ email, password: 'incorrect' });

    expect(await screen.findByText('The e-mail or password is wrong.')).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(email);
  });

  it('reports a missing connection', async () => {
    const app = await renderApp();
    await app.setConnected(false);

    await submitCredentials(buildCredentials());

    expect(await screen.findByText(/^No connection\./)).toBeOnTheScreen();
  });

  it('explains a failed first sync and opens the tabs after it succeeds', async () => {
    const { owner } = await createTestGroup();
    const device = new TestDevice();
    device.network.interceptRequest = ({ url }, sendRequest) =>
      url === '/sync' ? throwTimeout() : sendRequest();
    const app = await renderApp({ device });

    await submitCredentials(owner.credentials);
    expect(await screen.findByText(/^The server cannot be reached/)).toBeOnTheScreen();

    device.network.interceptRequest = (_config, sendRequest) => sendRequest();
    await app.setConnected(true);
    expect(await screen.findByLabelText('Jobs')).toBeOnTheScreen();
  });
});

describe('sign-up', () => {
  it('rejects an e-mail that has an account', async () => {
    const { credentials } = await createTestUser();
    await renderApp();

    await pressControl('New here? Create an account');
    await submitCredentials(credentials, 'Create account');

    expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
  });
});

describe('creating a group', () => {
  it("asks for a time zone when the phone's own is invalid", async () => {
    const user = await createTestUser();
    const deviceLocale = { languageCode: 'en', currencyCode: 'TRY', timeZone: 'GMT+03:00' };
    await renderApp({ user, serviceOverrides: { deviceLocale } });
    await typeText('Your name', 'Olivia');
    await typeText('Business name', 'Ova');

    await pressControls('Create group', 'Time zone');
    await typeText('Search', 'istan');
    await pressControls('İstanbul, Europe', 'Create group');

    await screen.findByLabelText('Jobs');
    expect((await user.requestBody('GET', '/me')).group.timeZone).toBe('Europe/Istanbul');
  });
});

describe('joining a group', () => {
  async function submitInviteCode(inviteCode) {
    await renderApp({ user: await createTestUser() });
    await pressControl('Join with a code');
    await typeText('Your name', 'Okan');
    await typeText('Invite code', inviteCode);
    await pressControl('Join group');
  }

  it('accepts a lowercase code with a space and shows the operator tabs', async () => {
    const { group } = await createTestGroup();

    await submitInviteCode(`${group.inviteCode.toLowerCase()} `);

    expect(await screen.findByLabelText('My Jobs')).toBeOnTheScreen();
    expect(screen.getByLabelText('My Loads')).toBeOnTheScreen();
    expect(screen.getByLabelText('Profile')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^(Accounts|More)$/)).toBeNull();
  });

  it.each([
    ['000000', 'No group has this code. Check it with the owner.'],
    ['ABC', 'The code has 6 letters and digits.'],
  ])('rejects the code %s', async (inviteCode, expectedText) => {
    await submitInviteCode(inviteCode);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('keeps the name typed on the other tab', async () => {
    await renderApp({ user: await createTestUser() });

    await typeText('Your name', 'Okan');
    await pressControl('Join with a code');

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Okan');
  });
});
