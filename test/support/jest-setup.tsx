import { timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { globalAgent } from 'node:http';

import { runCleanups } from './cleanup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({
  __esModule: true,
  default: {},
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout engine, so FlashList gets a viewport that fits 40 items.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 4_000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 4_000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// react-query cannot cancel a retry delay, so a failed sync would keep the worker process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});

// A long render can outlast the server's keep-alive timeout, and reusing that socket then fails.
globalAgent.keepAlive = false;

configure({ asyncUtilTimeout: 30_000 });

// Replies from the real server update the screen at any time, which React reports as a missing act().
const logError = console.error;
console.error = (message, ...values) => {
  if (!String(message).includes('not wrapped in act')) logError(message, ...values);
};

afterEach(() => act(runCleanups));
