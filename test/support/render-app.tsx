import type { Credentials } from '@windrow/domain';
import { act, render, screen } from '@testing-library/react-native';

import { App } from '@/app/app';
import { getAppRuntime } from '@/services/app-runtime';
import type { AppServices } from '@/services/app-services';
import { NativeMap } from '@/services/native/native-map';

import { registerCleanup } from './cleanup';
import { TestDevice } from './test-device';

interface RenderOptions {
  /** Signs this user in and syncs before the first render. */
  user?: { credentials: Credentials };
  device?: TestDevice;
  language?: 'en' | 'tr';
  serviceOverrides?: Partial<AppServices>;
}

/** Starts the whole app on `device`, against the real server. */
export async function renderApp({
  user,
  device = new TestDevice(),
  language = 'en',
  serviceOverrides,
}: RenderOptions = {}) {
  const deviceLocale = { ...device.services.deviceLocale, languageCode: language };
  const services = {
    ...device.services,
    MapComponent: NativeMap,
    deviceLocale,
    ...serviceOverrides,
  };
  const runtime = getAppRuntime(services);
  device.location.runLocationTask = (fixes) => runtime.backgroundTasks.runLocationTask(fixes);
  const getSession = () => runtime.account.store.getState().session;
  if (user) {
    await runtime.account.authenticateUser('signin', user.credentials);
    await getSession()?.syncEngine.runSync();
  }

  const { unmount } = render(<App services={services} />);
  async function quitApp() {
    unmount();
    await getSession()?.close();
  }
  registerCleanup(quitApp);
  await screen.findAllByRole('button');

  return {
    device,
    runtime,
    quitApp,
    setConnected: (isConnected: boolean) =>
      act(async () => device.network.setConnected(isConnected)),
    /** Resolves once the app and the server agree. */
    runSync: () => act(() => getSession().syncEngine.runSync()),
  };
}
