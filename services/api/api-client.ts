import { DomainError, type TokenPair } from '@windrow/domain';
import { Mutex } from 'async-mutex';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import { z } from 'zod';

import { ConnectionError, hasErrorCode, readResponseBody } from './api-errors';

export const REQUEST_TIMEOUT_MS = 10_000;

const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });

export interface TokenStorage {
  /** Rejects when the storage is unavailable, which does not mean that the user is signed out. */
  loadTokens(): Promise<TokenPair | null>;
  saveTokens(tokens: TokenPair): Promise<void>;
  clearTokens(): Promise<void>;
}

export type ApiRequest = Pick<AxiosRequestConfig, 'method' | 'url' | 'data' | 'params'>;

export class ApiClient {
  /** Serialises token changes, so that a slow refresh cannot overwrite a later sign-out. */
  private readonly tokenMutex = new Mutex();
  /** Increases with each sign-in and sign-out, but not with a refresh. */
  private sessionGeneration = 0;

  constructor(
    private readonly httpClient: AxiosInstance,
    private readonly tokenStorage: TokenStorage,
    private readonly onSessionRevoked: () => void,
  ) {}

  /** Throws `DomainError` for a refusal and `ConnectionError` when there is no answer. */
  async sendPublicRequest<Body>(request: ApiRequest, accessToken?: string): Promise<Body> {
    const response = await this.httpClient
      .request({
        ...request,
        headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
        timeout: REQUEST_TIMEOUT_MS,
        validateStatus: () => true,
      })
      .catch((error: Error) => {
        throw new ConnectionError(error.message);
      });
    return readResponseBody(response);
  }

  /** Sends `request` with the access token, and once more after refreshing a refused token. */
  async sendRequest<Body>(request: ApiRequest): Promise<Body> {
    const { sessionGeneration } = this;
    const { accessToken } = await this.requireTokens();
    try {
      return await this.sendPublicRequest<Body>(request, accessToken);
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_token')) throw error;
      return this.sendPublicRequest(
        request,
        await this.refreshAccessToken(accessToken, sessionGeneration),
      );
    }
  }

  loadTokens(): Promise<TokenPair | null> {
    return this.tokenStorage.loadTokens();
  }

  replaceTokens(tokens: TokenPair | null): Promise<void> {
    return this.tokenMutex.runExclusive(() => {
      this.sessionGeneration += 1;
      return tokens ? this.tokenStorage.saveTokens(tokens) : this.tokenStorage.clearTokens();
    });
  }

  private async requireTokens(): Promise<TokenPair> {
    const tokens = await this.loadTokens();
    if (tokens) return tokens;
    this.onSessionRevoked();
    throw new DomainError('invalid_token', 'no tokens are stored');
  }

  private refreshAccessToken(
    refusedAccessToken: string,
    sessionGeneration: number,
  ): Promise<string> {
    return this.tokenMutex.runExclusive(async () => {
      // The stored tokens may now belong to another user.
      if (sessionGeneration !== this.sessionGeneration) {
        throw new DomainError('invalid_token', 'session ended while the request was in flight');
      }
      const { accessToken, refreshToken } = await this.requireTokens();
      // Another request refreshed the token while this one waited for the mutex.
      if (accessToken !== refusedAccessToken) return accessToken;
      try {
        const { data: tokens } = tokenPairSchema.safeParse(
          await this.sendPublicRequest({
            method: 'POST',
            url: '/auth/refresh',
            data: { refreshToken },
          }),
        );
        if (!tokens) throw new ConnectionError('POST /auth/refresh returned an invalid reply');
        await this.tokenStorage.saveTokens(tokens);
        return tokens.accessToken;
      } catch (error) {
        if (hasErrorCode(error, 'invalid_token')) this.onSessionRevoked();
        throw error;
      }
    });
  }
}
