import { Injectable } from '@nestjs/common';
import { redactRecord, type Account } from '@windrow/domain';

import type { Caller } from '../common/caller';
import { DatabaseService } from '../database/database.service';
import { selectRecords } from '../records/record-tables';

@Injectable()
export class AccountService {
  constructor(private readonly database: DatabaseService) {}

  async getAccount({ user, member }: Caller): Promise<Account> {
    const [group] = member
      ? await selectRecords(this.database.orm, member.groupId, 'groups', {})
      : [];
    if (!member || !group) return { user, member: null, group: null };
    return { user, member, group: redactRecord('groups', group, member) };
  }
}
