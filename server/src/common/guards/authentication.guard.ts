import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';

import { AccessTokenService } from '../../auth/access-token.service';
import type { ApiRequest } from '../caller';
import { ROUTE_ACCESS_KEY } from '../decorators/access.decorators';

@Injectable()
export class AuthenticationGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly accessTokens: AccessTokenService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (this.reflector.get(ROUTE_ACCESS_KEY, context.getHandler()) === 'public') return true;
    const request = context.switchToHttp().getRequest<ApiRequest>();
    const accessToken = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
    request.caller = await this.accessTokens.authenticateCaller(accessToken);
    return true;
  }
}
