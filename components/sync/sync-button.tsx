import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountButton } from '@/components/design-system';
import { useLinks } from '@/hooks/use-app-navigation';

import { useSyncOverview } from './use-sync-overview';

export function SyncButton({ kind }: { kind: 'plain' | 'floating' }): ReactElement {
  const { t } = useTranslation();
  const getLink = useLinks();
  const { icon, tone, title, count } = useSyncOverview();
  return (
    <CountButton
      kind={kind}
      icon={icon}
      tone={tone}
      count={count}
      label={`${t('sync.title')}: ${title}`}
      onPress={getLink('SyncStatus')}
    />
  );
}
