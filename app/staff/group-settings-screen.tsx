import { AREA_UNITS, groupFieldsSchema } from '@windrow/domain';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField, FormScreen, PickerField, TextField } from '@/components/forms';
import { ConnectionNotice } from '@/components/profile/connection-notice';
import { useMembership } from '@/contexts/session-context';
import { useMutationQueue } from '@/hooks/use-mutations';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useSyncStatus } from '@/hooks/use-sync';
import { listTimeZoneOptions } from '@/lib/time-zones';
import { ConnectionError } from '@/services/api/api-errors';
import { selectIsOffline } from '@/stores/sync-status-store';

export function GroupSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const queue = useMutationQueue();
  const isOffline = useSyncStatus(selectIsOffline);
  const { name, currency, timeZone, areaUnit, emergencyNumber } = useMembership().group;
  const timeZoneOptions = useMemo(() => listTimeZoneOptions(timeZone), [timeZone]);
  const { control, submission } = useSchemaForm({
    schema: groupFieldsSchema,
    defaultValues: { name, currency, timeZone, areaUnit, emergencyNumber },
    async onSubmit(_values, changes) {
      if (Object.keys(changes).length === 0) return;
      // A currency or time zone that only this phone has would make its figures differ from the crew's.
      if (isOffline) throw new ConnectionError('updateGroup requires a connection');
      await queue.submitMutation('updateGroup', changes);
    },
  });
  return (
    <FormScreen submission={submission}>
      <ConnectionNotice />
      <TextField
        control={control}
        name="name"
        label={t('auth.group.name')}
        preset="name"
        isRequired
      />
      <TextField
        control={control}
        name="currency"
        label={t('fields.currency')}
        hint={t('auth.group.currencyHint')}
        preset="code"
        isRequired
      />
      <PickerField
        control={control}
        name="timeZone"
        label={t('profile.groupSettings.timeZone')}
        hint={t('profile.groupSettings.timeZoneHint')}
        options={timeZoneOptions}
        isRequired
      />
      <ChoiceField
        control={control}
        name="areaUnit"
        label={t('profile.groupSettings.areaUnit')}
        choices={AREA_UNITS.map((value) => ({
          value,
          label: t(`profile.groupSettings.areaUnits.${value}`),
        }))}
      />
      <TextField
        control={control}
        name="emergencyNumber"
        label={t('profile.groupSettings.emergencyNumber')}
        hint={t('profile.groupSettings.emergencyNumberHint')}
        preset="phone"
        isRequired
      />
    </FormScreen>
  );
}
