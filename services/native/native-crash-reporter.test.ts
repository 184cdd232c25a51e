import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

import { createNativeCrashReporter } from './native-crash-reporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

const crashlytics = { isCrashlyticsCollectionEnabled: true };
const uploadUncaughtError = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  getCrashlytics.mockImplementation(() => {
    ErrorUtils.setGlobalHandler(uploadUncaughtError);
    return crashlytics;
  });
});

it('does not call Crashlytics in a build without Firebase files', () => {
  createNativeCrashReporter(false).recordError(new Error('failed'));

  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});

it('passes a non-fatal error to recordError', () => {
  const error = new Error('failed');

  createNativeCrashReporter(true).recordError(error);

  expect(recordError).toHaveBeenCalledWith(crashlytics, error);
});

it.each([
  ['member-1', 'member-1'],
  [null, ''],
])('sets the user id of member %s to "%s"', (memberId, expectedUserId) => {
  createNativeCrashReporter(true).setMemberId(memberId);

  expect(setUserId).toHaveBeenCalledWith(crashlytics, expectedUserId);
});

it('redacts the message of an uncaught error', () => {
  createNativeCrashReporter(true);

  ErrorUtils.getGlobalHandler()(new RangeError('ring at 32.813, 37.601'), true);

  expect(uploadUncaughtError).toHaveBeenCalledWith(
    expect.objectContaining({ message: 'RangeError' }),
    true,
  );
});

it('records an unhandled promise rejection without its message', () => {
  const enablePromiseRejectionTracker = jest.fn();
  globalThis.HermesInternal = { enablePromiseRejectionTracker };
  createNativeCrashReporter(true);
  delete globalThis.HermesInternal;

  enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, new RangeError('ring at 32.813'));

  expect(recordError).toHaveBeenCalledWith(crashlytics, new Error('RangeError'));
});
