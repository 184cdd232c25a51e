import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/services-context';
import { useMembership } from '@/contexts/session-context';
import type { LocationAccess } from '@/services/location/location-provider';

import { useAction } from './use-action';
import { useMutationQueue } from './use-mutations';
import { useLocationAccess, useLocationAccessRequest } from './use-own-position';

export function useLocationSharing(): { isOn: boolean; setSharing(isOn: boolean): void } {
  const { notifications } = useRuntime();
  const { member } = useMembership();
  const queue = useMutationQueue();
  const runAction = useAction();
  const requestAccess = useLocationAccessRequest();

  async function changeSharing(sharingLocation: boolean): Promise<void> {
    if (sharingLocation) {
      if (!(await requestAccess('sharing'))) return;
      // Android hides the notice of the tracking service without this permission.
      await notifications.requestPermission();
    }
    await queue.submitMutation('updateProfile', { sharingLocation });
  }

  return {
    isOn: member.sharingLocation,
    setSharing: (isOn) => void runAction(() => changeSharing(isOn)),
  };
}

/** Returns why the crew cannot see this member, or cannot see them accurately. */
export function useSharingProblem(): Exclude<LocationAccess, 'precise'> | 'failed' | null {
  const { member } = useMembership();
  const access = useLocationAccess();
  const hasFailed = useStore(useRuntime().locationSharing.store, (state) => state.hasFailed);
  // A denial switches sharing off, so it is explained while sharing is off too.
  if (!member.sharingLocation && access !== 'denied') return null;
  if (access !== 'precise') return access;
  return hasFailed ? 'failed' : null;
}
