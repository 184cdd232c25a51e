import type { ComponentProps, ReactElement } from 'react';

import { NotificationPermissionRow } from '@/components/notifications/notification-permission-row';
import { usePositionPolling } from '@/hooks/use-crew';

import { CrewList } from './crew-list';
import { SharingProblemRow } from './sharing-problem-row';

/** Polls positions, and shows the crew with whatever keeps this member out of contact with it. */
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
