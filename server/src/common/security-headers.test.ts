import { describe, expect, it } from 'vitest';

import { createTestUser } from '@/test/support/test-group';

describe('setSecurityHeaders', () => {
  it('sets a content security policy on a page', async () => {
    const { headers } = await (await createTestUser()).sendRequest('GET', '/privacy');

    expect(headers['content-security-policy']).toContain("default-src 'self'");
  });

  it('sets only the transport policy on the reply to a JSON request', async () => {
    const { headers } = await (await createTestUser()).sendRequest('POST', '/sync', {});

    expect(headers).toHaveProperty('strict-transport-security');
    expect(headers).not.toHaveProperty('content-security-policy');
    expect(headers).not.toHaveProperty('x-powered-by');
  });
});
