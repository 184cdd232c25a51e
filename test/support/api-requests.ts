import { randomUUID } from 'node:crypto';

import { createTestHttpClient } from './http-client';

/** Sends a request without a token and returns the response whatever its status. */
export function sendPublicRequest(method: string, url: string, data?: unknown, config = {}) {
  return createTestHttpClient().request({ method, url, data, validateStatus: null, ...config });
}

export function buildErrorResponse(status: number, code: string) {
  return { status, data: { code } };
}

/** Sends `requestCount` requests at once and returns their statuses in ascending order. */
export async function collectConcurrentStatuses(requestCount: number, sendRequest) {
  const responses = await Promise.all(Array.from({ length: requestCount }, () => sendRequest()));
  return responses.map(({ status }) => status).sort();
}

/** Removes the member `user`. Without `caller`, the user leaves the group. */
export function removeMember(user, caller = user) {
  return caller.requestBody('DELETE', `${caller.groupPath}/members/${user.member.id}`);
}

/** Sets the `role` or `permissions` of the member `user`, and returns the member record. */
export function updateMemberAccess(owner, user, access) {
  return owner.requestBody('PATCH', `${owner.groupPath}/members/${user.member.id}`, access);
}

export function buildPositionReport(overrides = {}) {
  const now = new Date().toISOString();
  return { lat: 41, lng: 29, at: now, sentAt: now, ...overrides };
}

export function reportPosition(user, overrides = {}) {
  return user.requestBody('POST', '/positions', buildPositionReport(overrides));
}

/** Turns on location sharing and reports one fix. */
export async function sharePosition(user, overrides = {}) {
  await user.submitMutation('updateProfile', { sharingLocation: true });
  return reportPosition(user, overrides);
}

export async function listPositions(user) {
  return (await user.requestBody('GET', `${user.groupPath}/positions`)).items;
}

export function buildMutation(name: string, input: unknown) {
  return { id: randomUUID(), name, input, createdAt: new Date().toISOString(), baseVersion: 0 };
}

/** Sends `POST /sync` and returns the reply. By default it is a first pull without mutations. */
export function requestSync(user, overrides = {}) {
  return user.requestBody('POST', '/sync', {
    cursor: null,
    sentAt: new Date().toISOString(),
    mutations: [],
    ...overrides,
  });
}

/** Sends one mutation through `POST /sync` and returns its result. */
export async function syncMutation(user, name: string, input: unknown, id = randomUUID()) {
  const mutations = [{ ...buildMutation(name, input), id }];
  return (await requestSync(user, { pageSize: 1, mutations })).results[0];
}

export async function getSignInStatus(credentials) {
  return (await sendPublicRequest('POST', '/auth/signin', credentials)).status;
}
