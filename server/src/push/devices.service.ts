import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';

import { DatabaseService } from '../database/database.service';
import { sessions } from '../database/schema';
import { PushGateway } from './push-gateway';

@Injectable()
export class DevicesService {
  constructor(
    private readonly database: DatabaseService,
    private readonly push: PushGateway,
  ) {}

  /** A token belongs to the last session that registered it, and is deleted with that session. */
  async registerDevice(sessionId: string, deviceToken: string): Promise<void> {
    await this.database.orm.transaction(async (transaction) => {
      await transaction
        .update(sessions)
        .set({ deviceToken: null })
        .where(eq(sessions.deviceToken, deviceToken));
      await transaction.update(sessions).set({ deviceToken }).where(eq(sessions.id, sessionId));
    });
    await this.push.register(deviceToken);
  }
}
