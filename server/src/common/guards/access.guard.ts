import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { DomainError, requireAccess } from '@windrow/domain';

import type { ApiRequest } from '../caller';
import { ROUTE_ACCESS_KEY, type RouteAccess } from '../decorators/access.decorators';

/** Enforces a route's `@Access` rule, and membership of the group in its `:groupId` parameter. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(private readonly reflector: Reflector) {}

  canActivate(context: ExecutionContext): boolean {
    const handler = context.getHandler();
    const access = this.reflector.get<RouteAccess | undefined>(ROUTE_ACCESS_KEY, handler);
    if (!access) throw new Error(`route handler ${handler.name} has no @Access decorator`);
    if (access === 'public' || access === 'user') return true;

    const { caller, params } = context.switchToHttp().getRequest<ApiRequest>();
    const member = caller?.member;
    if (!member || String(params.groupId ?? member.groupId).toLowerCase() !== member.groupId) {
      throw new DomainError('not_a_member', 'caller is not an active member of the group');
    }
    requireAccess(member, access);
    return true;
  }
}
