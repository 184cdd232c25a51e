import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { DomainError } from '@windrow/domain';
import { and, eq, sql } from 'drizzle-orm';

import type { Caller } from '../common/caller';
import { DatabaseService } from '../database/database.service';
import { members, sessions, users } from '../database/schema';

interface AccessTokenClaims {
  sub: string;
  sid: string;
  exp: number;
}

@Injectable()
export class AccessTokenService {
  private readonly callerQuery;

  constructor(
    private readonly jwt: JwtService,
    database: DatabaseService,
  ) {
    this.callerQuery = database.orm
      .select({ user: { id: users.id, email: users.email }, member: members })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .leftJoin(members, and(eq(members.userId, users.id), eq(members.status, 'active')))
      .where(eq(sessions.id, sql.placeholder('sessionId')))
      .prepare('select_caller');
  }

  signAccessToken(userId: string, sessionId: string): string {
    return this.jwt.sign({ sub: userId, sid: sessionId });
  }

  /** Reloads the caller on every call, so a sign-out, removal or permission change applies at once. */
  async authenticateCaller(accessToken: string): Promise<Caller> {
    const { sid: sessionId, exp } = this.verifyAccessToken(accessToken);
    const [row] = await this.callerQuery.execute({ sessionId });
    if (!row) throw new DomainError('invalid_token', 'access token belongs to a revoked session');
    return { ...row, sessionId, tokenExpiresAtMs: exp * 1000 };
  }

  private verifyAccessToken(accessToken: string): AccessTokenClaims {
    try {
      return this.jwt.verify<AccessTokenClaims>(accessToken);
    } catch {
      throw new DomainError('invalid_token', 'access token is missing, invalid or expired');
    }
  }
}
