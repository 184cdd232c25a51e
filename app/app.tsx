import { useEffect, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmationProvider, ToastProvider } from '@/components/design-system';
import { RuntimeContext } from '@/contexts/services-context';
import { getAppRuntime } from '@/services/app-runtime';
import type { AppServices } from '@/services/app-services';

import { AppFrame } from './app-frame';
import { ErrorBoundary } from './error-boundary';
import { AuthGate } from './navigation/auth-gate';

export function App({ services }: { services: AppServices }): ReactElement {
  const runtime = getAppRuntime(services);
  useEffect(() => void runtime.restoreState(), [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <AppFrame>
              <ToastProvider>
                <ConfirmationProvider>
                  <ErrorBoundary crashReporter={services.crashReporter}>
                    <AuthGate />
                  </ErrorBoundary>
                </ConfirmationProvider>
              </ToastProvider>
            </AppFrame>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </RuntimeContext>
  );
}
