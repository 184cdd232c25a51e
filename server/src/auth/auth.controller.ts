import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import {
  refreshTokenSchema,
  signInSchema,
  signUpSchema,
  type Credentials,
  type RefreshTokenInput,
  type TokenPair,
} from '@windrow/domain';

import { Access, AuthRateLimit } from '../common/decorators/access.decorators';
import { AuthService } from './auth.service';
import { SessionService } from './session.service';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly sessions: SessionService,
  ) {}

  @Post('signup')
  @Access('public')
  @AuthRateLimit()
  signUp(@Body({ schema: signUpSchema }) credentials: Credentials): Promise<TokenPair> {
    return this.auth.signUp(credentials);
  }

  @Post('signin')
  @Access('public')
  @AuthRateLimit()
  @HttpCode(HttpStatus.OK)
  signIn(@Body({ schema: signInSchema }) credentials: Credentials): Promise<TokenPair> {
    return this.auth.signIn(credentials);
  }

  @Post('refresh')
  @Access('public')
  @HttpCode(HttpStatus.OK)
  refreshSession(
    @Body({ schema: refreshTokenSchema }) body: RefreshTokenInput,
  ): Promise<TokenPair> {
    return this.sessions.refreshSession(body.refreshToken);
  }

  @Post('signout')
  @Access('public')
  @HttpCode(HttpStatus.NO_CONTENT)
  signOut(@Body({ schema: refreshTokenSchema }) body: RefreshTokenInput): Promise<void> {
    return this.sessions.revokeSessionOfToken(body.refreshToken);
  }
}
