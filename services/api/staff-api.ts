import type { Group, Member, MemberAccessInput, Membership } from '@windrow/domain';

import type { ApiClient } from './api-client';

function getMemberPath({ groupId, id }: Member): string {
  return `/groups/${groupId}/members/${id}`;
}

export function fetchMember(api: ApiClient, member: Member): Promise<Member> {
  return api.sendRequest({ url: getMemberPath(member) });
}

export function updateMemberAccess(
  api: ApiClient,
  member: Member,
  input: MemberAccessInput,
): Promise<Member> {
  return api.sendRequest({ method: 'PATCH', url: getMemberPath(member), data: input });
}

export function removeMember(api: ApiClient, member: Member): Promise<Member> {
  return api.sendRequest({ method: 'DELETE', url: getMemberPath(member) });
}

export function transferOwnership(api: ApiClient, { groupId, id }: Member): Promise<Membership> {
  return api.sendRequest({
    method: 'POST',
    url: `/groups/${groupId}/owner`,
    data: { memberId: id },
  });
}

export function renewInviteCode(api: ApiClient, groupId: string): Promise<Group> {
  return api.sendRequest({ method: 'POST', url: `/groups/${groupId}/invite-code` });
}

export function deleteGroup(api: ApiClient, groupId: string): Promise<void> {
  return api.sendRequest({ method: 'DELETE', url: `/groups/${groupId}` });
}
