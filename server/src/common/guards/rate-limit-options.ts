import type { ExecutionContext } from '@nestjs/common';
import { normalizeIp, type ThrottlerModuleOptions } from '@nestjs/throttler';

import type { ApiRequest } from '../caller';
import { AUTH_RATE_LIMIT_KEY } from '../decorators/access.decorators';

const REQUEST_LIMIT_PER_MINUTE = 1_200;

function isAuthRoute(context: ExecutionContext): boolean {
  return Reflect.hasMetadata(AUTH_RATE_LIMIT_KEY, context.getHandler());
}

/** Counts per user, or per address on public routes. The auth routes share a separate counter. */
export function createRateLimitOptions(authLimitPerMinute: number): ThrottlerModuleOptions {
  return {
    throttlers: [
      {
        ttl: 60_000,
        limit: (context) => (isAuthRoute(context) ? authLimitPerMinute : REQUEST_LIMIT_PER_MINUTE),
      },
    ],
    getTracker: (request) => (request as ApiRequest).caller?.user.id ?? normalizeIp(request.ip),
    generateKey: (context, tracker) => `${isAuthRoute(context) ? 'auth' : 'api'}:${tracker}`,
  };
}
