import { Injectable } from '@nestjs/common';
import type { ChangePasswordInput } from '@windrow/domain';
import { and, eq, ne } from 'drizzle-orm';

import { AuthService } from '../auth/auth.service';
import { hashPassword } from '../auth/passwords';
import type { Caller } from '../common/caller';
import { DatabaseService } from '../database/database.service';
import { passwordResets, sessions, users } from '../database/schema';
import { RealtimeGateway } from '../realtime/realtime.gateway';

@Injectable()
export class PasswordService {
  constructor(
    private readonly database: DatabaseService,
    private readonly auth: AuthService,
    private readonly realtime: RealtimeGateway,
  ) {}

  async changePassword({ user, sessionId }: Caller, input: ChangePasswordInput): Promise<void> {
    await this.auth.verifyCredentials({ email: user.email, password: input.currentPassword });
    await this.replacePassword(user.id, input.password, sessionId);
  }

  /** Also revokes the user's reset code, and every session except `retainedSessionId`. */
  async replacePassword(
    userId: string,
    password: string,
    retainedSessionId?: string,
  ): Promise<void> {
    const passwordHash = await hashPassword(password);
    const isOtherSession = retainedSessionId ? ne(sessions.id, retainedSessionId) : undefined;
    const revokedSessions = await this.database.orm.transaction(async (transaction) => {
      await transaction.update(users).set({ passwordHash }).where(eq(users.id, userId));
      await transaction.delete(passwordResets).where(eq(passwordResets.userId, userId));
      return transaction
        .delete(sessions)
        .where(and(eq(sessions.userId, userId), isOtherSession))
        .returning({ id: sessions.id });
    });
    for (const { id } of revokedSessions) this.realtime.disconnectSockets('session', id);
  }
}
