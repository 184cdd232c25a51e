import { DomainError, type Credentials, type TokenPair, type User } from '@windrow/domain';
import { randomUUID } from 'node:crypto';

interface Session {
  user: User;
  isRevoked: boolean;
  lastUsedToken: string | null;
}

export class FakeAuthService {
  private readonly accountByEmail = new Map<string, { user: User; password: string }>();
  private readonly sessionByAccessToken = new Map<string, Session>();
  private readonly grantByRefreshToken = new Map<
    string,
    { session: Session; parentToken: string | null }
  >();

  signUp({ email, password }: Credentials) {
    if (this.accountByEmail.has(email)) {
      throw new DomainError('already_exists', `email ${email} is registered`, {
        email: 'already_exists',
      });
    }
    this.accountByEmail.set(email, { user: { id: randomUUID(), email }, password });
    return this.signIn({ email, password });
  }

  signIn({ email, password }: Credentials) {
    const account = this.accountByEmail.get(email);
    if (account?.password !== password) {
      throw new DomainError('invalid_credentials', 'email or password is incorrect');
    }
    return this.issueTokens({ user: account.user, isRevoked: false, lastUsedToken: null });
  }

  /** Accepts the last used token and its successors. Any other token revokes its session. */
  refreshSession(refreshToken: string) {
    const { session, parentToken } = this.grantByRefreshToken.get(refreshToken) ?? {};
    if (
      !session ||
      session.isRevoked ||
      ![refreshToken, parentToken].includes(session.lastUsedToken)
    ) {
      this.revokeSession(refreshToken);
      throw new DomainError('invalid_token', 'refreshToken is unknown or superseded');
    }
    session.lastUsedToken = refreshToken;
    return this.issueTokens(session);
  }

  revokeSession(refreshToken: string) {
    const grant = this.grantByRefreshToken.get(refreshToken);
    if (grant) grant.session.isRevoked = true;
  }

  deleteUser(user: User) {
    this.accountByEmail.delete(user.email);
    for (const session of this.sessionByAccessToken.values()) {
      if (session.user.id === user.id) session.isRevoked = true;
    }
  }

  authenticateUser(authorizationHeader = '') {
    const session = this.sessionByAccessToken.get(authorizationHeader.replace('Bearer ', ''));
    if (!session || session.isRevoked) {
      throw new DomainError('invalid_token', 'accessToken is unknown or revoked');
    }
    return session.user;
  }

  private issueTokens(session: Session): TokenPair {
    const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
    this.sessionByAccessToken.set(tokens.accessToken, session);
    this.grantByRefreshToken.set(tokens.refreshToken, {
      session,
      parentToken: session.lastUsedToken,
    });
    return tokens;
  }
}
