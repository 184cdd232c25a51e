// Reads the mail and push stand-ins of the shared server, under Vitest, Jest and Playwright alike.
import { setTimeout } from 'node:timers/promises';

import { createTestHttpClient } from './http-client';

const MAIL_POLL_INTERVAL_MS = 50;
const MAX_MAIL_POLL_COUNT = 400;

async function readStandIn(path: string) {
  return (await createTestHttpClient().get(`/test/${path}`)).data;
}

export function listMail(email: string) {
  return readStandIn(`mail/${encodeURIComponent(email)}`);
}

/** Waits for the mail to `email` at `mailIndex`, which is sent after the reply, and returns its code. */
export async function waitForResetCode(email: string, mailIndex = 0): Promise<string> {
  for (let pollCount = 0; pollCount < MAX_MAIL_POLL_COUNT; pollCount++) {
    const message = (await listMail(email))[mailIndex];
    if (message) return message.text.match(/^\d+$/m)[0];
    await setTimeout(MAIL_POLL_INTERVAL_MS);
  }
  throw new Error(`no mail at index ${mailIndex} for ${email}`);
}

export function listDeviceTokens() {
  return readStandIn('device-tokens');
}

/** Returns the notifications that were pushed to the member. */
export function listPushes({ member }) {
  return readStandIn(`pushes/${member.id}`);
}

export async function replayPushes({ member }) {
  await createTestHttpClient().post(`/test/pushes/${member.id}/replay`);
}
