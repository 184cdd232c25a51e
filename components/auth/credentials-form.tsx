import { signInSchema, signUpSchema } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/design-system';
import { PasswordField, SubmitButton } from '@/components/forms';
import { useRuntime } from '@/contexts/services-context';
import { useSchemaForm } from '@/hooks/use-schema-form';
import type { AuthenticationMode } from '@/services/api/account-api';

import { EmailField } from './email-field';

interface CredentialsFormProps {
  mode: AuthenticationMode;
  onForgotPassword?(email: string): void;
}

export function CredentialsForm({ mode, onForgotPassword }: CredentialsFormProps): ReactElement {
  const { t } = useTranslation();
  const { account } = useRuntime();
  const { control, getValues, setFocus, submission } = useSchemaForm({
    schema: mode === 'signup' ? signUpSchema : signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: (credentials) => account.authenticateUser(mode, credentials),
  });
  return (
    <>
      <EmailField
        control={control}
        name="email"
        inputProps={{
          returnKeyType: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: () => setFocus('password'),
        }}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        isNew={mode === 'signup'}
        inputProps={{
          kind: 'tinted',
          icon: 'lock-closed-outline',
          returnKeyType: 'go',
          onSubmitEditing: submission.submitForm,
        }}
      />
      <SubmitButton submission={submission} label={t(`auth.${mode}.submit`)} />
      <Button
        kind="text"
        size="small"
        label={t('auth.reset.link')}
        onPress={onForgotPassword && (() => onForgotPassword(getValues('email')))}
      />
    </>
  );
}
