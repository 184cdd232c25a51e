import type { ComponentProps, ReactElement } from 'react';

import { NotificationPermissionRow } from '@/components/notifications/notification-permission-row';
import { usePositionPolling } from '@/hooks/use-crew';

import { CrewList } from './crew-list';
import { SharingProblemRow } from './sharing-problem-row';

/** Polls positions, and renders the crew list with this member's location and notification warnings. */
export function CrewSection(props: ComponentProps<typeof CrewList>): ReactElement {
  usePositionPolling();
  return (
    <>
      <CrewList {...props} />
      <SharingProblemRow />
      <NotificationPermissionRow isHiddenAfterDenial />
    </>
  );
}
