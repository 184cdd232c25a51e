import { applyDecorators, SetMetadata, type CustomDecorator } from '@nestjs/common';
import { ApiBearerAuth } from '@nestjs/swagger';
import type { AccessRule } from '@windrow/domain';

export const ROUTE_ACCESS_KEY = 'routeAccess';
export const AUTH_RATE_LIMIT_KEY = 'authRateLimit';

/** `public` needs no token, `user` needs no group, and any other rule needs an active membership. */
export type RouteAccess = 'public' | 'user' | AccessRule;

/** Every route declares its access. The guards refuse a route that does not. */
export function Access(access: RouteAccess): MethodDecorator {
  const accessDecorator = SetMetadata(ROUTE_ACCESS_KEY, access);
  return access === 'public' ? accessDecorator : applyDecorators(accessDecorator, ApiBearerAuth());
}

/** Counts the route against the per-address limit of sign-up, sign-in and reset requests. */
export function AuthRateLimit(): CustomDecorator {
  return SetMetadata(AUTH_RATE_LIMIT_KEY, true);
}
