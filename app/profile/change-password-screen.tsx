import { changePasswordSchema } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/design-system';
import { FormScreen, PasswordField } from '@/components/forms';
import { ConnectionNotice } from '@/components/profile/connection-notice';
import { usePasswordActions } from '@/hooks/use-password';
import { useSchemaForm } from '@/hooks/use-schema-form';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { control, submission } = useSchemaForm({
    schema: changePasswordSchema,
    defaultValues: { currentPassword: '', password: '' },
    onSubmit: usePasswordActions().changePassword,
  });
  return (
    <FormScreen submission={submission}>
      <ConnectionNotice />
      <PasswordField
        control={control}
        name="currentPassword"
        label={t('profile.currentPassword')}
        isRequired
      />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.newPassword')}
        isNew
        isRequired
      />
      <Notice tone="brand" text={t('profile.changePasswordNote')} />
    </FormScreen>
  );
}
