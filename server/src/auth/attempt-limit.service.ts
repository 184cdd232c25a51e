import { Injectable } from '@nestjs/common';
import { DomainError } from '@windrow/domain';
import { eq, lt, sql } from 'drizzle-orm';

import { DatabaseService } from '../database/database.service';
import { failedAttempts } from '../database/schema';
import { KeyedHashService } from './keyed-hash.service';

const MAX_FAILED_ATTEMPT_COUNT = 10;
const WINDOW_EXPIRY = sql`now() + interval '15 minutes'`;

/** Limits guesses of a password, reset code or invite code across all server processes. */
@Injectable()
export class AttemptLimitService {
  constructor(
    private readonly database: DatabaseService,
    private readonly keyedHash: KeyedHashService,
  ) {}

  /**
   * Runs `verifyGuess`, which returns null for a wrong guess. The attempt is counted beforehand and
   * refunded on success, so that parallel guesses cannot exceed the limit.
   */
  async runAttempt<Result>(
    key: string,
    verifyGuess: () => Promise<Result | null>,
  ): Promise<Result | null> {
    await this.countAttempt(key);
    const result = await verifyGuess();
    if (result !== null) {
      await this.database.orm
        .update(failedAttempts)
        .set({ attemptCount: sql`${failedAttempts.attemptCount} - 1` })
        .where(eq(failedAttempts.keyHash, this.keyedHash.hashText(key)));
    }
    return result;
  }

  /** Throws `too_many_requests` when `key` has no attempts left. */
  async countAttempt(key: string): Promise<void> {
    const { orm } = this.database;
    // The key can contain an e-mail address, so only its keyed hash is stored.
    const keyHash = this.keyedHash.hashText(key);

    await orm.delete(failedAttempts).where(lt(failedAttempts.expiresAt, sql`now()`));
    const countedRows = await orm
      .insert(failedAttempts)
      .values({ keyHash, attemptCount: 1, expiresAt: WINDOW_EXPIRY })
      .onConflictDoUpdate({
        target: failedAttempts.keyHash,
        set: { attemptCount: sql`${failedAttempts.attemptCount} + 1` },
        setWhere: lt(failedAttempts.attemptCount, MAX_FAILED_ATTEMPT_COUNT),
      })
      .returning();
    if (countedRows.length === 0) {
      throw new DomainError(
        'too_many_requests',
        `${MAX_FAILED_ATTEMPT_COUNT} attempts failed within 15 minutes`,
      );
    }
  }

  async clearAttempts(key: string): Promise<void> {
    await this.database.orm
      .delete(failedAttempts)
      .where(eq(failedAttempts.keyHash, this.keyedHash.hashText(key)));
  }
}
