import type { ReactElement } from 'react';

import { Row } from '@/components/design-system';
import { NotificationsButton } from '@/components/notifications/notifications-button';
import { SyncButton } from '@/components/sync/sync-button';

/** The buttons that every tab shows. */
export function StatusButtons({ kind = 'plain' }: { kind?: 'plain' | 'floating' }): ReactElement {
  return (
    <Row gap="xs">
      <NotificationsButton kind={kind} />
      <SyncButton kind={kind} />
    </Row>
  );
}
