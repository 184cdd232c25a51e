import type {
  Account,
  CreateGroupInput,
  Credentials,
  JoinGroupInput,
  Membership,
  TokenPair,
} from '@windrow/domain';

import type { ApiClient } from './api-client';

export type AuthenticationMode = 'signin' | 'signup';

export function requestTokens(
  api: ApiClient,
  mode: AuthenticationMode,
  credentials: Credentials,
): Promise<TokenPair> {
  return api.sendPublicRequest({ method: 'POST', url: `/auth/${mode}`, data: credentials });
}

export function revokeTokens(api: ApiClient, { refreshToken }: TokenPair): Promise<void> {
  return api.sendPublicRequest({ method: 'POST', url: '/auth/signout', data: { refreshToken } });
}

export function fetchAccount(api: ApiClient): Promise<Account> {
  return api.sendRequest({ url: '/me' });
}

export function createGroup(api: ApiClient, input: CreateGroupInput): Promise<Membership> {
  return api.sendRequest({ method: 'POST', url: '/groups', data: input });
}

export function joinGroup(api: ApiClient, input: JoinGroupInput): Promise<Membership> {
  return api.sendRequest({ method: 'POST', url: '/groups/join', data: input });
}
