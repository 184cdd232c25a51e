import { describe, expect, it } from 'vitest';

import { requireHttpsUrl } from './release-url';

describe('requireHttpsUrl', () => {
  it.each(['https://api.example.test', 'https://example.test:8443/api/'])('returns %s', (url) => {
    expect(requireHttpsUrl('API_URL', url)).toBe(url);
  });

  it.each([
    undefined,
    '',
    'api.example.test',
    'http://api.example.test',
    'http://example.test/https://',
    'https://',
    'https:///api',
  ])('rejects %j and names the variable', (url) => {
    expect(() => requireHttpsUrl('API_URL', url)).toThrow('API_URL must be an https:// URL');
  });
});
