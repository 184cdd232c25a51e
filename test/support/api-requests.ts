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
