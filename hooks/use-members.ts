import type { UseQueryResult } from '@tanstack/react-query';
import type { Member } from '@windrow/domain';
import { useTranslation } from 'react-i18next';

import { activeMembersQuery, sortMembersByName } from '@/services/database/queries/member-queries';

import { useLocalQuery } from './use-local-query';
import { useAllRecords } from './use-records';

/** Returns the group's members, removed ones included, by name. */
export function useMembers(): Member[] {
  const { data: members = [] } = useAllRecords('members');
  return sortMembersByName(members);
}

export function useActiveMembers(): UseQueryResult<Member[]> {
  return useLocalQuery(activeMembersQuery, null);
}

export function useMemberNames(): (memberId: string) => string {
  const { t } = useTranslation();
  const { data: members } = useAllRecords('members');
  return (memberId) => {
    if (!members) return '';
    return members.find(({ id }) => id === memberId)?.displayName ?? t('common.formerMember');
  };
}
