import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/auth-layout';
import { CreateGroupForm, JoinGroupForm } from '@/components/auth/group-forms';
import { SegmentedTabs } from '@/components/design-system';
import { useSignOut } from '@/hooks/use-sign-out';

const MODES = ['create', 'join'] as const;
type Mode = (typeof MODES)[number];

export function GroupSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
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
    </AuthLayout>
  );
}
