import type {
  Account,
  ChangePasswordInput,
  ConfirmPasswordResetInput,
  CreateGroupInput,
  Credentials,
  JoinGroupInput,
  Membership,
  RequestPasswordResetInput,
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

export function deleteAccount(api: ApiClient): Promise<void> {
  return api.sendRequest({ method: 'DELETE', url: '/me' });
}

export function changePassword(api: ApiClient, input: ChangePasswordInput): Promise<void> {
  return api.sendRequest({ method: 'PUT', url: '/me/password', data: input });
}

export function requestPasswordReset(
  api: ApiClient,
  input: RequestPasswordResetInput,
): Promise<void> {
  return api.sendPublicRequest({ method: 'POST', url: '/auth/password-reset', data: input });
}

export function confirmPasswordReset(
  api: ApiClient,
  input: ConfirmPasswordResetInput,
): Promise<void> {
  return api.sendPublicRequest({
    method: 'POST',
    url: '/auth/password-reset/confirm',
    data: input,
  });
}

export function createGroup(api: ApiClient, input: CreateGroupInput): Promise<Membership> {
  return api.sendRequest({ method: 'POST', url: '/groups', data: input });
}

export function joinGroup(api: ApiClient, input: JoinGroupInput): Promise<Membership> {
  return api.sendRequest({ method: 'POST', url: '/groups/join', data: input });
}
