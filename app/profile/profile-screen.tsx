import { SharingSwitchRow } from '@/components/crew/sharing-switch-row';
import { LANGUAGES } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ChipGroup,
  Column,
  DetailHeading,
  RowGroup,
  ScrollScreen,
  Section,
} from '@/components/design-system';
import { TabHeader } from '@/components/navigation/tab-header';
import {
  AccountSection,
  PersonalDetailsSection,
  WorkGroupSection,
} from '@/components/profile/profile-sections';
import { useMembership } from '@/contexts/session-context';
import { useSetting } from '@/hooks/use-settings';
import { useSignOut } from '@/hooks/use-sign-out';
import { joinDetails } from '@/lib/formatter';
import { APPEARANCES } from '@/stores/settings-store';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { member, group } = useMembership();
  const signOut = useSignOut();
  const [language, setLanguage] = useSetting('language');
  const [appearance, setAppearance] = useSetting('appearance');
  return (
    <ScrollScreen>
      <DetailHeading
        title={member.displayName ?? ''}
        subtitle={joinDetails(t(`common.roles.${member.role}`), group.name)}
      />
      <PersonalDetailsSection />
      <RowGroup>
        <SharingSwitchRow />
      </RowGroup>
      <Section title={t('profile.language')}>
        <ChipGroup
          choices={LANGUAGES.map((value) => ({ value, label: t(`common.languages.${value}`) }))}
          value={language}
          onChange={setLanguage}
        />
      </Section>
      <Section title={t('profile.appearance')}>
        <ChipGroup
          choices={APPEARANCES.map((value) => ({
            value,
            label: t(`profile.appearances.${value}`),
          }))}
          value={appearance}
          onChange={setAppearance}
        />
      </Section>
      <WorkGroupSection />
      <AccountSection />
      <Button
        kind="dangerTinted"
        icon="log-out-outline"
        label={t('auth.signOut')}
        onPress={signOut}
      />
    </ScrollScreen>
  );
}

export function ProfileTabScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column isFlexible>
      <TabHeader icon="person-outline" title={t('profile.title')} />
      <ProfileScreen />
    </Column>
  );
}
