import { Inject, Injectable, Logger, type BeforeApplicationShutdown } from '@nestjs/common';
import {
  createFieldError,
  DomainError,
  RESET_CODE_LENGTH,
  RESET_CODE_LIFETIME_MINUTES,
  type ConfirmPasswordResetInput,
  type Language,
} from '@windrow/domain';
import { and, eq, gt, sql } from 'drizzle-orm';
import { randomInt } from 'node:crypto';

import { AttemptLimitService } from '../auth/attempt-limit.service';
import { getPasswordAttemptKey } from '../auth/auth.service';
import { KeyedHashService } from '../auth/keyed-hash.service';
import { describeError } from '../common/describe-error';
import { DatabaseService } from '../database/database.service';
import { passwordResets, users } from '../database/schema';
import { MAIL_GATEWAY, type MailGateway } from '../mail/mail-gateway';
import { PasswordService } from './password.service';
import { buildResetMail } from './reset-mail';

const RESET_CODE_EXPIRY = sql`now() + make_interval(mins => ${RESET_CODE_LIFETIME_MINUTES})`;

function generateResetCode(): string {
  return String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
}

@Injectable()
export class PasswordResetService implements BeforeApplicationShutdown {
  private readonly logger = new Logger(PasswordResetService.name);
  private readonly pendingDeliveries = new Set<Promise<void>>();

  constructor(
    private readonly database: DatabaseService,
    private readonly attemptLimit: AttemptLimitService,
    private readonly keyedHash: KeyedHashService,
    private readonly passwords: PasswordService,
    @Inject(MAIL_GATEWAY) private readonly mail: MailGateway | null,
  ) {}

  async beforeApplicationShutdown(): Promise<void> {
    await Promise.all(this.pendingDeliveries);
  }

  /** Resolves without waiting for the user lookup, so that timing does not reveal its result. */
  async requestReset(email: string, language: Language): Promise<void> {
    if (!this.mail) throw new DomainError('invalid_state', 'password reset requires SMTP_URL');
    await this.attemptLimit.countAttempt(`reset-mail:${email}`);

    const delivery: Promise<void> = this.deliverCode(this.mail, email, language)
      .catch((error: unknown) => this.logger.error(describeError(error)))
      .finally(() => this.pendingDeliveries.delete(delivery));
    this.pendingDeliveries.add(delivery);
  }

  async confirmReset({ email, code, password }: ConfirmPasswordResetInput): Promise<void> {
    const userId = await this.attemptLimit.runAttempt(`reset-code:${email}`, () =>
      this.consumeCode(email, code),
    );
    if (!userId) throw createFieldError('code', 'invalid_value');
    await this.passwords.replacePassword(userId, password);
    // Guesses of the forgotten password must not block the sign-in with the new one.
    await this.attemptLimit.clearAttempts(getPasswordAttemptKey(email));
  }

  private async deliverCode(mail: MailGateway, email: string, language: Language): Promise<void> {
    const { orm } = this.database;
    const [user] = await orm.select({ id: users.id }).from(users).where(eq(users.email, email));
    if (!user) return;

    const code = generateResetCode();
    const fields = { codeHash: this.hashCode(email, code), expiresAt: RESET_CODE_EXPIRY };
    await orm
      .insert(passwordResets)
      .values({ userId: user.id, ...fields })
      .onConflictDoUpdate({ target: passwordResets.userId, set: fields });
    await mail.sendMail(buildResetMail(email, code, language));
  }

  /** Deletes the matching unexpired code and returns its user id, or null. */
  private async consumeCode(email: string, code: string): Promise<string | null> {
    const [reset] = await this.database.orm
      .delete(passwordResets)
      .where(
        and(
          eq(passwordResets.codeHash, this.hashCode(email, code)),
          gt(passwordResets.expiresAt, sql`now()`),
        ),
      )
      .returning();
    return reset?.userId ?? null;
  }

  /** The hash includes `email`, so a code matches only the account that it was sent to. */
  private hashCode(email: string, code: string): string {
    return this.keyedHash.hashText(`reset:${email}:${code}`);
  }
}
