import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureScreen } from '@/components/navigation/failure-screen';
import { redactError, type CrashReporter } from '@/services/crash/crash-reporter';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  /** Replaces `children` after an error. Defaults to a screen that offers to remount them. */
  fallback?: ReactNode;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

function CrashScreen({ onReset }: { onReset(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <FailureScreen
      title={t('errors.crash.title')}
      message={t('errors.crash.message')}
      action={{ label: t('errors.crash.action'), onPress: onReset }}
    />
  );
}

/** Reports a rendering error in `children`, and unmounts them. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.crashReporter.recordError(redactError(error));
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      this.props.fallback ?? <CrashScreen onReset={() => this.setState({ hasError: false })} />
    );
  }
}
