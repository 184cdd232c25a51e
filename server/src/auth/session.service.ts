import { Injectable } from '@nestjs/common';
import { DomainError, type TokenPair } from '@windrow/domain';
import { and, eq, gt, inArray, lt, sql, type SQL } from 'drizzle-orm';
import { createHash, randomBytes } from 'node:crypto';

import { DatabaseService, type QueryExecutor } from '../database/database.service';
import { refreshTokens, sessions } from '../database/schema';
import { RealtimeGateway } from '../realtime/realtime.gateway';
import { AccessTokenService } from './access-token.service';

/** Long enough for a phone that is unused between seasons. */
const REFRESH_TOKEN_EXPIRY = sql`now() + interval '365 days'`;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

@Injectable()
export class SessionService {
  constructor(
    private readonly database: DatabaseService,
    private readonly accessTokens: AccessTokenService,
    private readonly realtime: RealtimeGateway,
  ) {}

  createSession(userId: string): Promise<TokenPair> {
    return this.database.orm.transaction(async (transaction) => {
      const [session] = await transaction.insert(sessions).values({ userId }).returning();
      return this.issueTokens(transaction, session, null);
    });
  }

  /**
   * Accepts the last used token again, because its reply may have been lost, and any successor of
   * it. Any other token of the chain indicates theft and revokes the session.
   */
  async refreshSession(refreshToken: string): Promise<TokenPair> {
    const tokenHash = hashToken(refreshToken);
    const tokens = await this.database.orm.transaction(async (transaction) => {
      const [row] = await transaction
        .select({ session: sessions, parentTokenHash: refreshTokens.parentTokenHash })
        .from(refreshTokens)
        .innerJoin(sessions, eq(sessions.id, refreshTokens.sessionId))
        .where(and(eq(refreshTokens.tokenHash, tokenHash), gt(refreshTokens.expiresAt, sql`now()`)))
        .for('update', { of: sessions });
      if (!row || ![tokenHash, row.parentTokenHash].includes(row.session.lastUsedTokenHash)) {
        return null;
      }

      const sessionId = row.session.id;
      await transaction
        .update(sessions)
        .set({ lastUsedTokenHash: tokenHash })
        .where(eq(sessions.id, sessionId));
      await transaction
        .delete(refreshTokens)
        .where(
          and(eq(refreshTokens.sessionId, sessionId), lt(refreshTokens.expiresAt, sql`now()`)),
        );
      return this.issueTokens(transaction, row.session, tokenHash);
    });
    if (tokens) return tokens;

    await this.revokeSessionOfToken(refreshToken);
    throw new DomainError('invalid_token', 'refreshToken is unknown, expired or superseded');
  }

  async revokeSessionOfToken(refreshToken: string): Promise<void> {
    const sessionIds = this.database.orm
      .select({ id: refreshTokens.sessionId })
      .from(refreshTokens)
      .where(eq(refreshTokens.tokenHash, hashToken(refreshToken)));
    await this.revokeSessions(inArray(sessions.id, sessionIds));
  }

  /** Deletes the sessions that match `condition` and closes their sockets. */
  async revokeSessions(condition: SQL): Promise<void> {
    const revokedSessions = await this.database.orm.delete(sessions).where(condition).returning();
    for (const { id } of revokedSessions) this.realtime.disconnectSockets('session', id);
  }

  private async issueTokens(
    transaction: QueryExecutor,
    session: { id: string; userId: string },
    parentTokenHash: string | null,
  ): Promise<TokenPair> {
    const refreshToken = randomBytes(32).toString('base64url');
    await transaction.insert(refreshTokens).values({
      tokenHash: hashToken(refreshToken),
      sessionId: session.id,
      parentTokenHash,
      expiresAt: REFRESH_TOKEN_EXPIRY,
    });
    return {
      accessToken: this.accessTokens.signAccessToken(session.userId, session.id),
      refreshToken,
    };
  }
}
