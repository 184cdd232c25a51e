import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  Notice,
  RecordList,
  RecordRow,
  ScreenFooter,
} from '@/components/design-system';
import { MutationCard } from '@/components/sync/mutation-card';
import { useSyncOverview } from '@/components/sync/use-sync-overview';
import { useFormatter } from '@/contexts/session-context';
import { useLinks } from '@/hooks/use-app-navigation';
import { useManualSync, useOutboxList, useSyncStatus, useSyncSummary } from '@/hooks/use-sync';

export function SyncStatusScreen(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getLink = useLinks();
  const { icon, tone, title } = useSyncOverview();
  const { lastSyncedAt, rejectedMutationCount = 0 } = useSyncSummary() ?? {};
  const failure = useSyncStatus((status) => status.failure);
  const { isSyncing, runSync } = useManualSync();
  return (
    <Column isFlexible>
      <RecordList
        list={useOutboxList('pending')}
        renderItem={(item) => <MutationCard item={item} />}
        emptyState={{
          icon: 'cloud-upload-outline',
          title: t(rejectedMutationCount > 0 ? 'sync.nothingElseWaiting' : 'sync.nothingWaiting'),
          message: t('sync.explanation'),
        }}
        header={
          <>
            <RecordRow
              icon={icon}
              tone={tone}
              title={title}
              details={[
                lastSyncedAt &&
                  t('sync.lastSynced', { time: formatter.formatDateTime(lastSyncedAt) }),
              ]}
            />
            <Notice tone="warning" text={failure && t(`sync.failures.${failure}.message`)} />
            {rejectedMutationCount > 0 && (
              <Button
                kind="dangerTinted"
                icon="alert-circle-outline"
                label={t('sync.needsAttention')}
                onPress={getLink('RejectedMutations')}
              />
            )}
          </>
        }
      />
      <ScreenFooter>
        <Button
          size="large"
          icon="sync"
          label={t('sync.syncNow')}
          isBusy={isSyncing}
          onPress={runSync}
        />
      </ScreenFooter>
    </Column>
  );
}
