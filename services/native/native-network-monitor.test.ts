import NetInfo from '@react-native-community/netinfo';

import { createNativeNetworkMonitor } from './native-network-monitor';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const API_URL = 'https://api.example.test';

it.each([API_URL, `${API_URL}/`])('probes the health route of %s', async (apiUrl) => {
  createNativeNetworkMonitor(apiUrl);

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(configuration).toMatchObject({
    reachabilityUrl: `${API_URL}/health`,
    reachabilityMethod: 'HEAD',
  });
  expect(await configuration.reachabilityTest({ status: 200 })).toBe(true);
  expect(await configuration.reachabilityTest({ status: 503 })).toBe(false);
});

it.each([
  [{ isConnected: false }, false],
  [{ isConnected: null }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
])('reports the state %j as %s', (state, expectedIsConnected) => {
  const listener = jest.fn();
  createNativeNetworkMonitor(API_URL).subscribe(listener);
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenCalledWith(expectedIsConnected);
});

it('returns the unsubscribe function of the library', () => {
  const unsubscribe = jest.fn();
  jest.mocked(NetInfo.addEventListener).mockReturnValueOnce(unsubscribe);

  expect(createNativeNetworkMonitor(API_URL).subscribe(jest.fn())).toBe(unsubscribe);
});
