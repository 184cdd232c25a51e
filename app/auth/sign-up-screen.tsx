import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/auth-layout';
import { CredentialsForm } from '@/components/auth/credentials-form';
import type { ScreenProps } from '@/hooks/use-app-navigation';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation();
  return (
    <AuthLayout
      title={t('auth.signup.title')}
      subtitle={t('auth.signup.subtitle')}
      footerAction={{ label: t('auth.signup.footer'), onPress: navigation.goBack }}
    >
      <CredentialsForm mode="signup" />
    </AuthLayout>
  );
}
