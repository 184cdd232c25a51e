import type { Member } from '@windrow/domain';
import { useTranslation } from 'react-i18next';

import { useAllRecords } from './use-records';

/** Returns the group's members, removed ones included, by name. */
export function useMembers(): Member[] {
  const { data: members = [] } = useAllRecords('members');
  return [...members].sort((first, second) =>
    (first.displayName ?? '').localeCompare(second.displayName ?? '', 'tr'),
  );
}

export function useMemberNames(): (memberId: string) => string {
  const { t } = useTranslation();
  const { data: members } = useAllRecords('members');
  return (memberId) => {
    if (!members) return '';
    return members.find(({ id }) => id === memberId)?.displayName ?? t('common.formerMember');
  };
}
