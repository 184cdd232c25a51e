import type * as Crashlytics from '@react-native-firebase/crashlytics';

import { redactError, type CrashReporter } from '../crash/crash-reporter';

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

  return {
    setMemberId: (memberId) => void library.setUserId(crashlytics, memberId ?? ''),
    recordError: (error) => library.recordError(crashlytics, error),
  };
}
