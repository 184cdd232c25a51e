import { randomBytes } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { parseSettings } from './settings';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://localhost/windrow',
  JWT_SECRET: randomBytes(16).toString('hex'),
};

describe('parseSettings', () => {
  it('applies the defaults to unset and empty variables', () => {
    expect(parseSettings({ ...REQUIRED_SETTINGS, PORT: '', SMTP_URL: '' })).toMatchObject({
      HOST: '127.0.0.1',
      PORT: 3000,
      TRUST_PROXY: 0,
      AUTH_RATE_LIMIT_PER_MINUTE: 60,
    });
  });

  it('names every missing variable', () => {
    expect(() => parseSettings({})).toThrow(/DATABASE_URL: is required\n.*JWT_SECRET: is required/);
  });

  it('requires MAIL_FROM when SMTP_URL is set', () => {
    expect(() => parseSettings({ ...REQUIRED_SETTINGS, SMTP_URL: 'smtp://127.0.0.1' })).toThrow(
      'MAIL_FROM: is required',
    );
  });

  it.each([
    ['JWT_SECRET', REQUIRED_SETTINGS.JWT_SECRET.slice(1)],
    ['JWT_SECRET', 's'.repeat(32)],
    ['JWT_SECRET', `${'s'.repeat(32)}123`],
    ['JWT_SECRET', '0123456789'.repeat(4)],
    ['DATABASE_URL', 'mysql://user:password@localhost'],
    ['PORT', '65536'],
    ['TRUST_PROXY', 'true'],
    ['REGISTRY_URL', 'ftp://registry.example.test'],
    ['LOG_LEVEL', 'verbose'],
  ])('rejects an invalid %s without printing its value', (name, value) => {
    const parseInvalidSettings = () => parseSettings({ ...REQUIRED_SETTINGS, [name]: value });

    expect(parseInvalidSettings).toThrow(name);
    expect(parseInvalidSettings).not.toThrow(value);
  });
});
