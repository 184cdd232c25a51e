import { confirmPasswordResetSchema, RESET_CODE_LIFETIME_MINUTES } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/auth-layout';
import { Button } from '@/components/design-system';
import { PasswordField, SubmitButton, TextField } from '@/components/forms';
import { useToast } from '@/contexts/feedback-context';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { usePasswordActions } from '@/hooks/use-password';
import { usePendingAction } from '@/hooks/use-pending-action';
import { useSchemaForm } from '@/hooks/use-schema-form';

export function NewPasswordScreen({ navigation, route }: ScreenProps<'NewPassword'>): ReactElement {
  const { t } = useTranslation();
  const { email } = route.params;
  const showToast = useToast();
  const { requestResetCode, confirmReset } = usePasswordActions();
  const { isPending, runAction } = usePendingAction();
  const { control, submission } = useSchemaForm({
    schema: confirmPasswordResetSchema,
    defaultValues: { email, code: '', password: '' },
    async onSubmit(input) {
      await confirmReset(input);
      showToast(t('auth.reset.done'));
      navigation.popTo('SignIn');
    },
  });
  return (
    <AuthLayout
      title={t('auth.reset.codeTitle')}
      subtitle={t('auth.reset.codeSubtitle', { email, minutes: RESET_CODE_LIFETIME_MINUTES })}
      footerAction={{ label: t('auth.reset.footer'), onPress: () => navigation.popTo('SignIn') }}
    >
      <TextField
        control={control}
        name="code"
        label={t('auth.reset.code')}
        preset="digits"
        inputProps={{ kind: 'tinted', icon: 'keypad-outline', autoComplete: 'one-time-code' }}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.newPassword')}
        isNew
        inputProps={{ kind: 'tinted', icon: 'lock-closed-outline' }}
      />
      <SubmitButton submission={submission} label={t('auth.reset.submit')} />
      <Button
        kind="text"
        size="small"
        label={t('auth.reset.resendCode')}
        isBusy={isPending}
        onPress={() =>
          runAction(() => requestResetCode(email), { successMessage: t('auth.reset.codeResent') })
        }
      />
    </AuthLayout>
  );
}
