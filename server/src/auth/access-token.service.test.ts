import { JwtService } from '@nestjs/jwt';
import { expect, it } from 'vitest';

import { connectPostgresOrm } from '@/test/contracts/postgres-orm';
import { createTestUser } from '@/test/support/test-group';

import { AccessTokenService } from './access-token.service';

it('resolves each token of one batch to its own session', async () => {
  const users = [await createTestUser(), await createTestUser(), await createTestUser()];
  const { refreshToken } = users[1].tokens;
  await users[1].requestBody('POST', '/auth/signout', { refreshToken });
  const service = new AccessTokenService(new JwtService({ secret: process.env.TEST_JWT_SECRET }), {
    orm: connectPostgresOrm(),
  });

  const results = await Promise.allSettled(
    users.map(({ tokens }) => service.authenticateCaller(tokens.accessToken)),
  );

  expect(results).toMatchObject([
    { value: { user: { email: users[0].credentials.email } } },
    { reason: { code: 'invalid_token' } },
    { value: { user: { email: users[2].credentials.email } } },
  ]);
});
