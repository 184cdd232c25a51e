import type { TestDevice } from '../support/test-device';

/** Delays every request of `device` until the returned function is called. */
export function suspendRequests({ network }: TestDevice) {
  let resumeRequests;
  const resumption = new Promise((resolve) => (resumeRequests = resolve));
  network.interceptRequest = (_config, sendRequest) => resumption.then(sendRequest);
  return resumeRequests;
}
