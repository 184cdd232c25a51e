import { Controller, Delete, Get, HttpCode, HttpStatus } from '@nestjs/common';
import type { Account } from '@windrow/domain';

import type { Caller } from '../common/caller';
import { Access } from '../common/decorators/access.decorators';
import { CurrentCaller } from '../common/decorators/caller.decorators';
import { AccountDeletionService } from './account-deletion.service';
import { AccountService } from './account.service';

@Controller('me')
export class AccountController {
  constructor(
    private readonly accounts: AccountService,
    private readonly accountDeletion: AccountDeletionService,
  ) {}

  @Get()
  @Access('user')
  getAccount(@CurrentCaller() caller: Caller): Promise<Account> {
    return this.accounts.getAccount(caller);
  }

  @Delete()
  @Access('user')
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteAccount(@CurrentCaller() caller: Caller): Promise<void> {
    return this.accountDeletion.deleteAccount(caller.user.id);
  }
}
