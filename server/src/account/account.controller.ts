import { Controller, Get } from '@nestjs/common';
import type { Account } from '@windrow/domain';

import type { Caller } from '../common/caller';
import { Access } from '../common/decorators/access.decorators';
import { CurrentCaller } from '../common/decorators/caller.decorators';
import { AccountService } from './account.service';

@Controller('me')
export class AccountController {
  constructor(private readonly accounts: AccountService) {}

  @Get()
  @Access('user')
  getAccount(@CurrentCaller() caller: Caller): Promise<Account> {
    return this.accounts.getAccount(caller);
  }
}
