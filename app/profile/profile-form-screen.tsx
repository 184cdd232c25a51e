import { profileFieldsSchema } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, RecordPickerField, TextField } from '@/components/forms';
import { useMembership } from '@/contexts/session-context';
import { useMutationQueue } from '@/hooks/use-mutations';
import { useSchemaForm } from '@/hooks/use-schema-form';

export function ProfileFormScreen(): ReactElement {
  const { t } = useTranslation();
  const queue = useMutationQueue();
  const { displayName, phone, machineId } = useMembership().member;
  const { control, submission } = useSchemaForm({
    schema: profileFieldsSchema,
    defaultValues: { displayName: displayName ?? '', phone, machineId },
    async onSubmit(_values, changes) {
      if (Object.keys(changes).length > 0) await queue.submitMutation('updateProfile', changes);
    },
  });
  return (
    <FormScreen submission={submission}>
      <TextField
        control={control}
        name="displayName"
        label={t('fields.displayName')}
        preset="ownName"
        isRequired
      />
      <TextField
        control={control}
        name="phone"
        label={t('fields.phone')}
        hint={t('profile.phoneHint')}
        preset="ownPhone"
      />
      <RecordPickerField
        control={control}
        name="machineId"
        collection="machines"
        label={t('profile.currentMachine')}
        hint={t('profile.machineHint')}
      />
    </FormScreen>
  );
}
