import type * as Crashlytics from '@react-native-firebase/crashlytics';

import { redactError, reportUnexpectedError, type CrashReporter } from '../crash/crash-reporter';

interface HermesRuntime {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
}

const DISABLED_REPORTER: CrashReporter = {
  setMemberId: () => undefined,
  recordError: () => undefined,
};

/** Call it at startup, because Crashlytics installs its error handlers on first use. */
export function createNativeCrashReporter(hasFirebase: boolean): CrashReporter {
  if (!hasFirebase) return DISABLED_REPORTER;

  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import throws when Firebase is not linked.
  const library: typeof Crashlytics = require('@react-native-firebase/crashlytics');
  const crashlytics = library.getCrashlytics();
  // Crashlytics uploads the message of an uncaught error unchanged.
  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    handleUncaughtError(
      crashlytics.isCrashlyticsCollectionEnabled ? redactError(error) : error,
      isFatal,
    ),
  );

  const reporter: CrashReporter = {
    setMemberId: (memberId) => void library.setUserId(crashlytics, memberId ?? ''),
    recordError: (error) => library.recordError(crashlytics, error),
  };
  // Crashlytics tracks only the promise polyfill, which Hermes does not use. A debug build collects
  // nothing, and keeps React Native's own tracker.
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    (
      globalThis as { HermesInternal?: HermesRuntime }
    ).HermesInternal?.enablePromiseRejectionTracker?.({
      allRejections: true,
      onUnhandled: (_id, error) => reportUnexpectedError(reporter, error),
    });
  }
  return reporter;
}
