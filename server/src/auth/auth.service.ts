import { Injectable } from '@nestjs/common';
import { DomainError, type Credentials, type TokenPair } from '@windrow/domain';
import { eq } from 'drizzle-orm';

import { DatabaseService } from '../database/database.service';
import { users } from '../database/schema';
import { AttemptLimitService } from './attempt-limit.service';
import { hashPassword, verifyPassword } from './passwords';
import { SessionService } from './session.service';

export function getPasswordAttemptKey(email: string): string {
  return `password:${email}`;
}

@Injectable()
export class AuthService {
  constructor(
    private readonly database: DatabaseService,
    private readonly sessions: SessionService,
    private readonly attemptLimit: AttemptLimitService,
  ) {}

  async signUp({ email, password }: Credentials): Promise<TokenPair> {
    const [user] = await this.database.orm
      .insert(users)
      .values({ email, passwordHash: await hashPassword(password) })
      .onConflictDoNothing()
      .returning({ id: users.id });
    if (!user) {
      throw new DomainError('already_exists', 'email is already registered', {
        email: 'already_exists',
      });
    }
    return this.sessions.createSession(user.id);
  }

  async signIn(credentials: Credentials): Promise<TokenPair> {
    return this.sessions.createSession(await this.verifyCredentials(credentials));
  }

  /** Returns the user id, or throws `invalid_credentials`. Failures count towards the guess limit. */
  async verifyCredentials({ email, password }: Credentials): Promise<string> {
    const userId = await this.attemptLimit.runAttempt(getPasswordAttemptKey(email), async () => {
      const [user] = await this.database.orm.select().from(users).where(eq(users.email, email));
      return (await verifyPassword(password, user?.passwordHash)) ? user.id : null;
    });
    if (!userId) throw new DomainError('invalid_credentials', 'email or password is incorrect');
    return userId;
  }
}
