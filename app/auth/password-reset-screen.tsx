import { requestPasswordResetSchema } from '@windrow/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/auth-layout';
import { EmailField } from '@/components/auth/email-field';
import { Notice } from '@/components/design-system';
import { SubmitButton } from '@/components/forms';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { usePasswordActions } from '@/hooks/use-password';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { hasErrorCode } from '@/services/api/api-errors';

export function PasswordResetScreen({
  navigation,
  route,
}: ScreenProps<'PasswordReset'>): ReactElement {
  const { t } = useTranslation();
  const { requestResetCode } = usePasswordActions();
  const [isUnavailable, setIsUnavailable] = useState(false);
  const { control, submission } = useSchemaForm({
    schema: requestPasswordResetSchema,
    defaultValues: { email: route.params.email },
    async onSubmit({ email }) {
      setIsUnavailable(false);
      try {
        await requestResetCode(email);
        navigation.navigate('NewPassword', { email });
      } catch (error) {
        if (!hasErrorCode(error, 'invalid_state')) throw error;
        setIsUnavailable(true);
      }
    },
  });
  return (
    <AuthLayout
      title={t('auth.reset.title')}
      subtitle={t('auth.reset.subtitle')}
      footerAction={{ label: t('auth.reset.footer'), onPress: navigation.goBack }}
    >
      <EmailField
        control={control}
        name="email"
        inputProps={{ returnKeyType: 'send', onSubmitEditing: submission.submitForm }}
      />
      {isUnavailable && <Notice tone="warning" text={t('auth.reset.unavailable')} />}
      <SubmitButton isRepeatable submission={submission} label={t('auth.reset.sendCode')} />
    </AuthLayout>
  );
}
