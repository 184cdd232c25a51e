import { Body, Controller, Get, HttpCode, HttpStatus, Post, Req, UseFilters } from '@nestjs/common';
import { ApiConsumes, ApiProduces } from '@nestjs/swagger';
import { signInSchema, type Credentials } from '@windrow/domain';
import type { Request } from 'express';

import { AccountDeletionService } from '../account/account-deletion.service';
import { AuthService } from '../auth/auth.service';
import { Access, AuthRateLimit } from '../common/decorators/access.decorators';
import { getRequestLanguage } from '../common/request-language';
import { DeletionFormExceptionFilter } from './deletion-form-exception.filter';
import {
  DELETION_PAGE_PATH,
  PRIVACY_PAGE_PATH,
  renderAccountDeletedPage,
  renderDeletionPage,
  renderPrivacyPage,
} from './render-pages';

/** The public web pages that the app stores require. */
@Controller()
@ApiProduces('text/html')
export class PagesController {
  constructor(
    private readonly auth: AuthService,
    private readonly accountDeletion: AccountDeletionService,
  ) {}

  @Get(PRIVACY_PAGE_PATH)
  @Access('public')
  getPrivacyPage(@Req() request: Request): string {
    return renderPrivacyPage(getRequestLanguage(request));
  }

  @Get(DELETION_PAGE_PATH)
  @Access('public')
  getDeletionPage(@Req() request: Request): string {
    return renderDeletionPage(getRequestLanguage(request));
  }

  @Post(DELETION_PAGE_PATH)
  @Access('public')
  @AuthRateLimit()
  @ApiConsumes('application/x-www-form-urlencoded')
  @UseFilters(DeletionFormExceptionFilter)
  @HttpCode(HttpStatus.OK)
  async submitDeletionForm(
    @Req() request: Request,
    @Body({ schema: signInSchema }) credentials: Credentials,
  ): Promise<string> {
    await this.accountDeletion.deleteAccount(await this.auth.verifyCredentials(credentials));
    return renderAccountDeletedPage(getRequestLanguage(request));
  }
}
