import { useMemo, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PickerField, TextField, type FieldBinding } from '@/components/forms';
import { listTimeZoneOptions } from '@/lib/time-zones';

export function BusinessNameField<Values extends FieldValues, Output>(
  props: FieldBinding<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return <TextField {...props} label={t('auth.group.name')} preset="name" isRequired />;
}

export function CurrencyField<Values extends FieldValues, Output>(
  props: FieldBinding<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t('fields.currency')}
      hint={t('auth.group.currencyHint')}
      preset="code"
      isRequired
    />
  );
}

export function TimeZoneField<Values extends FieldValues, Output>({
  initialTimeZone,
  ...props
}: FieldBinding<Values, Output> & { initialTimeZone: string }): ReactElement {
  const { t } = useTranslation();
  const options = useMemo(() => listTimeZoneOptions(initialTimeZone), [initialTimeZone]);
  return (
    <PickerField
      {...props}
      label={t('profile.groupSettings.timeZone')}
      hint={t('profile.groupSettings.timeZoneHint')}
      options={options}
      isRequired
    />
  );
}
