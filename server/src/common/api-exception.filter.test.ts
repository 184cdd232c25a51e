import { describe, expect, it } from 'vitest';

import { buildErrorResponse, sendPublicRequest } from '@/test/support/api-requests';

function sendRawBody(body) {
  return sendPublicRequest('POST', '/auth/signup', Buffer.from(body), {
    headers: { 'Content-Type': 'application/json' },
  });
}

describe('error replies', () => {
  it.each([
    ['malformed JSON', 400, 'malformed_request', '{"email":'],
    ['a body above 5 MB', 413, 'payload_too_large', `["${'x'.repeat(5 * 1024 * 1024)}"]`],
    ['an empty body', 422, 'validation_failed', ''],
    ['an array body', 422, 'validation_failed', '[]'],
  ])('answers %s with %i %s', async (_title, status, code, body) => {
    expect(await sendRawBody(body)).toMatchObject(buildErrorResponse(status, code));
  });

  it.each([
    ['/unknown', 404, 'not_found'],
    ['/groups/%E0%A4/farmers', 400, 'malformed_request'],
  ])('answers GET %j with an error body', async (url, status, code) => {
    const response = await sendPublicRequest('GET', url);

    expect(response.status).toBe(status);
    expect(response.data).toEqual({ code, message: expect.any(String) });
  });

  it('maps each invalid field to a code', async () => {
    const { data } = await sendRawBody('{"email":"ali"}');

    expect(data.fieldErrors).toEqual({ email: 'invalid_email', password: 'required' });
  });
});
