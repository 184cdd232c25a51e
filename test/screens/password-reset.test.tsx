import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '../support/render-app';
import { pressControl, pressControls, typeText } from '../support/screen-actions';
import { waitForResetCode } from '../support/server-gateways';
import { createTestUser } from '../support/test-group';

async function requestResetCode(email) {
  await userEvent.paste(await screen.findByLabelText('E-mail'), email);
  await pressControls('Forgot your password?', 'Send code');
}

async function submitResetCode(code) {
  await typeText('Code from the e-mail', code);
  await typeText('New password', 'new-secret');
  await pressControl('Set new password');
}

describe('password reset', () => {
  it('sets a password that signs in', async () => {
    const { email } = (await createTestUser()).credentials;
    await renderApp();

    await requestResetCode(email);
    await submitResetCode(await waitForResetCode(email));
    await typeText('Password', 'new-secret');
    await pressControl('Sign in');

    expect(await screen.findByText('Your work group')).toBeOnTheScreen();
  });

  it('rejects a code that a newer one replaced', async () => {
    const { email } = (await createTestUser()).credentials;
    await renderApp();
    await requestResetCode(email);
    const firstCode = await waitForResetCode(email);
    await pressControl('Send a new code');
    await waitForResetCode(email, 1);

    await submitResetCode(firstCode);

    expect(await screen.findByText(/^This code is wrong or has expired/)).toBeOnTheScreen();
  });

  it('reports that reset is unavailable on invalid_state', async () => {
    const { device } = await renderApp();
    device.network.interceptRequest = () => ({
      status: 422,
      data: { code: 'invalid_state', message: 'SMTP_URL is unset' },
      headers: {},
    });

    await requestResetCode('hasan@example.test');

    expect(await screen.findByText(/^Password reset is unavailable/)).toBeOnTheScreen();
  });
});
