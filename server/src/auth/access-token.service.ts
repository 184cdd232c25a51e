import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { DomainError } from '@windrow/domain';
import { and, eq, sql } from 'drizzle-orm';

import type { Caller } from '../common/caller';
import { batchCalls } from '../database/batch-calls';
import { DatabaseService } from '../database/database.service';
import { buildIdCondition } from '../database/id-condition';
import { members, sessions, users } from '../database/schema';

interface AccessTokenClaims {
  sub: string;
  sid: string;
  exp: number;
}

@Injectable()
export class AccessTokenService {
  private readonly loadCaller;

  constructor(
    private readonly jwt: JwtService,
    database: DatabaseService,
  ) {
    const callersQuery = database.orm
      .select({
        sessionId: sessions.id,
        user: { id: users.id, email: users.email },
        member: members,
      })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .leftJoin(members, and(eq(members.userId, users.id), eq(members.status, 'active')))
      .where(buildIdCondition(sessions.id, sql.placeholder('sessionIds')))
      .prepare('select_callers');
    this.loadCaller = batchCalls(async (sessionIds: readonly string[]) => {
      const rows = await callersQuery.execute({ sessionIds });
      return sessionIds.map((id) => rows.find(({ sessionId }) => sessionId === id));
    });
  }

  signAccessToken(userId: string, sessionId: string): string {
    return this.jwt.sign({ sub: userId, sid: sessionId });
  }

  /** Reloads the caller on every call, so a sign-out, removal or permission change applies at once. */
  async authenticateCaller(accessToken: string): Promise<Caller> {
    const { sid, exp } = this.verifyAccessToken(accessToken);
    const row = await this.loadCaller(sid);
    if (!row) throw new DomainError('invalid_token', 'access token belongs to a revoked session');
    return { ...row, tokenExpiresAtMs: exp * 1000 };
  }

  private verifyAccessToken(accessToken: string): AccessTokenClaims {
    try {
      return this.jwt.verify<AccessTokenClaims>(accessToken);
    } catch {
      throw new DomainError('invalid_token', 'access token is missing, invalid or expired');
    }
  }
}
