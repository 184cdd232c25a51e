import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RoundButton } from '@/components/design-system';

import { TextField, type TextFieldProps } from './text-field';

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  inputProps,
  ...props
}: TextFieldProps<Values, Output> & { isNew?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      hint={isNew ? t('common.passwordHint') : undefined}
      {...props}
      inputProps={{
        secureTextEntry: !isVisible,
        autoCapitalize: 'none',
        autoCorrect: false,
        autoComplete: isNew ? 'new-password' : 'current-password',
        trailing: (
          <RoundButton
            icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
            label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsVisible(!isVisible)}
          />
        ),
        ...inputProps,
      }}
    />
  );
}
