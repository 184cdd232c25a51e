import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TextBoxProps } from '@/components/design-system';
import { TextField, type FieldBinding } from '@/components/forms';

export function EmailField<Values extends FieldValues, Output>({
  inputProps,
  ...props
}: FieldBinding<Values, Output> & { inputProps: TextBoxProps }): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t('auth.email')}
      preset="email"
      inputProps={{ kind: 'tinted', icon: 'mail-outline', ...inputProps }}
    />
  );
}
