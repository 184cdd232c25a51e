import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/auth-layout';
import { CreateGroupForm, JoinGroupForm } from '@/components/auth/group-forms';
import { Button, Column, SegmentedTabs } from '@/components/design-system';
import { useDeleteAccount } from '@/hooks/use-account-removal';
import { usePrivacyPolicy } from '@/hooks/use-privacy-policy';
import { useSignOut } from '@/hooks/use-sign-out';

const MODES = ['create', 'join'] as const;
type Mode = (typeof MODES)[number];

export function GroupSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const openPrivacyPolicy = usePrivacyPolicy();
  const { isPending, deleteAccount } = useDeleteAccount();
  const [mode, setMode] = useState<Mode>('create');
  const [displayName, setDisplayName] = useState('');
  const GroupForm = mode === 'create' ? CreateGroupForm : JoinGroupForm;
  return (
    <AuthLayout
      title={t('auth.group.title')}
      subtitle={t('auth.group.subtitle')}
      footerAction={{ label: t('auth.signOut'), onPress: signOut }}
    >
      <SegmentedTabs<Mode>
        choices={MODES.map((value) => ({ value, label: t(`auth.group.tabs.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      <GroupForm displayName={displayName} onDisplayNameChange={setDisplayName} />
      <Column>
        <Button
          kind="text"
          size="small"
          label={t('profile.privacyPolicy')}
          onPress={openPrivacyPolicy}
        />
        <Button
          kind="text"
          size="small"
          label={t('profile.deletion.title')}
          isBusy={isPending}
          onPress={deleteAccount}
        />
      </Column>
    </AuthLayout>
  );
}
