import { Body, Controller, HttpCode, HttpStatus, Post, Put, Req } from '@nestjs/common';
import {
  changePasswordSchema,
  confirmPasswordResetSchema,
  requestPasswordResetSchema,
  type ChangePasswordInput,
  type ConfirmPasswordResetInput,
  type RequestPasswordResetInput,
} from '@windrow/domain';
import type { Request } from 'express';

import type { Caller } from '../common/caller';
import { Access, AuthRateLimit } from '../common/decorators/access.decorators';
import { CurrentCaller } from '../common/decorators/caller.decorators';
import { getRequestLanguage } from '../common/request-language';
import { PasswordResetService } from './password-reset.service';
import { PasswordService } from './password.service';

@Controller()
export class PasswordController {
  constructor(
    private readonly passwords: PasswordService,
    private readonly resets: PasswordResetService,
  ) {}

  @Put('me/password')
  @Access('user')
  @HttpCode(HttpStatus.NO_CONTENT)
  changePassword(
    @CurrentCaller() caller: Caller,
    @Body({ schema: changePasswordSchema }) input: ChangePasswordInput,
  ): Promise<void> {
    return this.passwords.changePassword(caller, input);
  }

  @Post('auth/password-reset')
  @Access('public')
  @AuthRateLimit()
  @HttpCode(HttpStatus.NO_CONTENT)
  requestReset(
    @Req() request: Request,
    @Body({ schema: requestPasswordResetSchema }) input: RequestPasswordResetInput,
  ): Promise<void> {
    return this.resets.requestReset(input.email, input.language ?? getRequestLanguage(request));
  }

  @Post('auth/password-reset/confirm')
  @Access('public')
  @AuthRateLimit()
  @HttpCode(HttpStatus.NO_CONTENT)
  confirmReset(
    @Body({ schema: confirmPasswordResetSchema }) input: ConfirmPasswordResetInput,
  ): Promise<void> {
    return this.resets.confirmReset(input);
  }
}
