import type { Member } from '@windrow/domain';
import { useStore } from 'zustand';

import { useToast } from '@/contexts/feedback-context';
import { useRuntime } from '@/contexts/services-context';
import { useSession } from '@/contexts/session-context';
import type { AccessChange } from '@/services/staff/access-changes';
import {
  getOptimisticMember,
  getStaffManager,
  type StaffManager,
} from '@/services/staff/staff-manager';

import { useErrorText } from './use-error-text';

interface MemberAccessEditor {
  member: Member;
  isSaving: boolean;
  changeAccess(change: AccessChange): void;
}

export function useStaffManager(): StaffManager {
  return getStaffManager(useRuntime().account.api, useSession());
}

/** `member` shows each change at once. A failed change is reverted and reported. */
export function useMemberAccess(storedMember: Member): MemberAccessEditor {
  const staff = useStaffManager();
  const state = useStore(staff.store);
  const showToast = useToast();
  const { getErrorText } = useErrorText();
  return {
    member: getOptimisticMember(state, storedMember),
    isSaving: state.pendingChanges.some(({ memberId }) => memberId === storedMember.id),
    changeAccess(change) {
      staff
        .changeAccess(storedMember, change)
        .catch((error: unknown) => showToast(getErrorText(error), 'danger'));
    },
  };
}
