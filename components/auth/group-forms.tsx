import {
  createGroupSchema,
  DEFAULT_CURRENCY,
  DEFAULT_TIME_ZONE,
  joinGroupSchema,
} from '@windrow/domain';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SubmitButton, TextField, type FieldBinding } from '@/components/forms';
import { useRuntime } from '@/contexts/services-context';
import { useSchemaForm } from '@/hooks/use-schema-form';

import { BusinessNameField, CurrencyField, TimeZoneField } from './group-fields';

/** The parent holds `displayName`, so that it survives a switch between the two forms. */
interface GroupFormProps {
  displayName: string;
  onDisplayNameChange(displayName: string): void;
}

function DisplayNameField<Values extends FieldValues, Output>({
  onTextChange,
  ...props
}: FieldBinding<Values, Output> & {
  onTextChange(text: string): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t('fields.displayName')}
      preset="ownName"
      inputProps={{ onChange: ({ nativeEvent }) => onTextChange(nativeEvent.text) }}
      isRequired
    />
  );
}

export function CreateGroupForm({
  displayName,
  onDisplayNameChange,
}: GroupFormProps): ReactElement {
  const { t } = useTranslation();
  const { account, services } = useRuntime();
  const { currencyCode, timeZone } = services.deviceLocale;
  const initialTimeZone = timeZone ?? DEFAULT_TIME_ZONE;
  const { control, formState, submission } = useSchemaForm({
    schema: createGroupSchema,
    defaultValues: {
      name: '',
      displayName,
      currency: currencyCode ?? DEFAULT_CURRENCY,
      timeZone: initialTimeZone,
    },
    onSubmit: (input) => account.createGroup(input),
  });
  // The field appears only when the phone's time zone is rejected, as `GMT+03:00` is.
  const isTimeZoneVisible = Boolean(formState.errors.timeZone ?? formState.dirtyFields.timeZone);
  return (
    <>
      <DisplayNameField control={control} name="displayName" onTextChange={onDisplayNameChange} />
      <BusinessNameField control={control} name="name" />
      <CurrencyField control={control} name="currency" />
      {isTimeZoneVisible && (
        <TimeZoneField control={control} name="timeZone" initialTimeZone={initialTimeZone} />
      )}
      <SubmitButton submission={submission} label={t('auth.group.create')} />
    </>
  );
}

export function JoinGroupForm({ displayName, onDisplayNameChange }: GroupFormProps): ReactElement {
  const { t } = useTranslation();
  const { account } = useRuntime();
  const { control, submission } = useSchemaForm({
    schema: joinGroupSchema,
    defaultValues: { inviteCode: '', displayName },
    onSubmit: (input) => account.joinGroup(input),
  });
  return (
    <>
      <DisplayNameField control={control} name="displayName" onTextChange={onDisplayNameChange} />
      <TextField
        control={control}
        name="inviteCode"
        label={t('auth.group.inviteCode')}
        hint={t('auth.group.inviteCodeHint')}
        preset="code"
        isRequired
      />
      <SubmitButton submission={submission} label={t('auth.group.join')} />
    </>
  );
}
