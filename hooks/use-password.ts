import {
  createFieldError,
  type ChangePasswordInput,
  type ConfirmPasswordResetInput,
} from '@windrow/domain';

import { useRuntime } from '@/contexts/services-context';
import {
  changePassword,
  confirmPasswordReset,
  requestPasswordReset,
} from '@/services/api/account-api';
import { hasErrorCode } from '@/services/api/api-errors';

import { useSetting } from './use-settings';

interface PasswordActions {
  changePassword(input: ChangePasswordInput): Promise<void>;
  requestResetCode(email: string): Promise<void>;
  confirmReset(input: ConfirmPasswordResetInput): Promise<void>;
}

export function usePasswordActions(): PasswordActions {
  const { api } = useRuntime().account;
  const [language] = useSetting('language');
  return {
    changePassword: (input) =>
      changePassword(api, input).catch((error: unknown) => {
        if (!hasErrorCode(error, 'invalid_credentials')) throw error;
        throw createFieldError('currentPassword', 'invalid_value');
      }),
    requestResetCode: (email) => requestPasswordReset(api, { email, language }),
    confirmReset: (input) => confirmPasswordReset(api, input),
  };
}
