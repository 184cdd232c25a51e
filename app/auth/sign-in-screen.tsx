import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AuthLayout } from '@/components/auth/auth-layout';
import { CredentialsForm } from '@/components/auth/credentials-form';
import { Notice } from '@/components/design-system';
import { useRuntime } from '@/contexts/services-context';
import { useLinks, type ScreenProps } from '@/hooks/use-app-navigation';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const getLink = useLinks();
  const isExpired = useStore(
    useRuntime().account.store,
    (state) => state.status === 'signed_out' && state.reason === 'expired',
  );
  return (
    <AuthLayout
      title={t('auth.signin.title')}
      subtitle={t('auth.signin.subtitle')}
      footerAction={{ label: t('auth.signin.footer'), onPress: getLink('SignUp') }}
    >
      {isExpired && <Notice tone="warning" text={t('auth.sessionExpired')} />}
      <CredentialsForm
        mode="signin"
        onForgotPassword={(email) => navigation.navigate('PasswordReset', { email })}
      />
    </AuthLayout>
  );
}
