import type { Machine, Member, Position } from '@windrow/domain';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useMembership, useSession } from '@/contexts/session-context';
import { isFixStale } from '@/services/location/position-rules';

import { useIsScreenVisible } from './use-app-state';
import { useCurrentTime } from './use-current-time';
import { useMembers } from './use-members';
import { useAllRecords } from './use-records';

export interface CrewMember extends Member {
  machine: Machine | undefined;
  position: Position | undefined;
  isStale: boolean;
}

/** Polls the group's positions while the calling screen is visible. Call it once per screen. */
export function usePositionPolling(): void {
  const { crewPositions } = useSession();
  const groupId = useMembership().group.id;
  const isVisible = useIsScreenVisible();
  useEffect(
    () => (isVisible ? crewPositions.startPolling(groupId) : undefined),
    [crewPositions, groupId, isVisible],
  );
}

export function useSharedPosition(memberId: string): Position | undefined {
  return useStore(useSession().crewPositions.store, (positions) => positions[memberId]);
}

/** Returns the other active members, by name. */
export function useCrew(): CrewMember[] {
  const { crewPositions, memberId } = useSession();
  const positions = useStore(crewPositions.store);
  const { data: machines } = useAllRecords('machines');
  const now = useCurrentTime();
  return useMembers()
    .filter(({ id, status }) => status === 'active' && id !== memberId)
    .map((member) => {
      const position = member.sharingLocation ? positions[member.id] : undefined;
      return {
        ...member,
        machine: machines?.find(({ id }) => id === member.machineId),
        position,
        isStale: position !== undefined && isFixStale(position, now),
      };
    });
}
