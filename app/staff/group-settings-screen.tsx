import { AREA_UNITS, groupFieldsSchema } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BusinessNameField, CurrencyField, TimeZoneField } from '@/components/auth/group-fields';
import { Notice, RefreshableScreen, RowGroup, ValueRow } from '@/components/design-system';
import { ChoiceField, FormScreen, TextField } from '@/components/forms';
import { ConnectionNotice } from '@/components/profile/connection-notice';
import { useMembership } from '@/contexts/session-context';
import { useMutationQueue } from '@/hooks/use-mutations';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useSyncStatus } from '@/hooks/use-sync';
import { listTimeZoneOptions } from '@/lib/time-zones';
import { ConnectionError } from '@/services/api/api-errors';
import { selectIsOffline } from '@/stores/sync-status-store';

function GroupSettingsForm(): ReactElement {
  const { t } = useTranslation();
  const queue = useMutationQueue();
  const isOffline = useSyncStatus(selectIsOffline);
  const { name, currency, timeZone, areaUnit, emergencyNumber } = useMembership().group;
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
      <BusinessNameField control={control} name="name" />
      <CurrencyField control={control} name="currency" />
      <TimeZoneField control={control} name="timeZone" initialTimeZone={timeZone} />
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

function GroupSettingsSummary(): ReactElement {
  const { t } = useTranslation();
  const { name, currency, timeZone, areaUnit, emergencyNumber } = useMembership().group;
  const [timeZoneOption] = listTimeZoneOptions(timeZone);
  return (
    <RefreshableScreen>
      <RowGroup>
        <ValueRow label={t('auth.group.name')} value={name} />
        <ValueRow label={t('fields.currency')} value={currency} />
        <ValueRow label={t('profile.groupSettings.timeZone')} value={timeZoneOption.label} />
        <ValueRow
          label={t('profile.groupSettings.areaUnit')}
          value={t(`profile.groupSettings.areaUnits.${areaUnit}`)}
        />
        <ValueRow label={t('profile.groupSettings.emergencyNumber')} value={emergencyNumber} />
      </RowGroup>
      <Notice tone="brand" text={t('profile.groupSettings.readOnly')} />
    </RefreshableScreen>
  );
}

export function GroupSettingsScreen(): ReactElement {
  return useMembership().member.role === 'owner' ? <GroupSettingsForm /> : <GroupSettingsSummary />;
}
