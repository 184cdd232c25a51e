import { useRef } from 'react';

import { useConfirmation, useToast, type ConfirmationRequest } from '@/contexts/feedback-context';
import { useServices } from '@/contexts/services-context';
import { reportUnexpectedError } from '@/services/crash/crash-reporter';

import { useErrorText } from './use-error-text';

export interface ActionOptions {
  confirmation?: ConfirmationRequest;
  successMessage?: string;
}

export type RunAction = (
  performAction: () => Promise<unknown>,
  options?: ActionOptions,
) => Promise<boolean>;

/**
 * Runs a button's action outside of a form. `runAction` shows a failure as a toast, ignores a second
 * press while the action runs, and resolves with whether the action succeeded.
 */
export function useAction(): RunAction {
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const { loadErrorText } = useErrorText();
  const { crashReporter } = useServices();
  const isRunning = useRef(false);

  return async (performAction, { confirmation, successMessage } = {}) => {
    if (isRunning.current) return false;
    isRunning.current = true;
    try {
      if (confirmation && !(await requestConfirmation(confirmation))) return false;
      await performAction();
      if (successMessage) showToast(successMessage);
      return true;
    } catch (error) {
      reportUnexpectedError(crashReporter, error);
      showToast(await loadErrorText(error), 'danger');
      return false;
    } finally {
      isRunning.current = false;
    }
  };
}
