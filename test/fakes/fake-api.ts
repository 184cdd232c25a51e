import { DomainError, HTTP_STATUS_BY_ERROR_CODE, parseInput } from '@windrow/domain';
import { Mutex } from 'async-mutex';
import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import {
  createAccountDeletionRoute,
  createAuthRoutes,
  createMembershipRoutes,
} from './fake-account-routes';
import { FakeAuthService } from './fake-auth-service';
import type { FakeGroupDatabase } from './fake-group-database';
import { POSITION_ROUTES } from './fake-position-routes';
import { RECORD_ROUTES } from './fake-record-routes';
import type { FakeCaller } from './fake-route';
import { SYNC_ROUTE } from './fake-sync-route';

function requireMembership({ member }: FakeCaller, groupId = member?.groupId) {
  if (!member || groupId.toLowerCase() !== member.groupId) {
    throw new DomainError('not_a_member', `caller is not an active member of group ${groupId}`);
  }
}

class FakeApi {
  private readonly auth = new FakeAuthService();
  private readonly databases: FakeGroupDatabase[] = [];
  private readonly routes = [
    ...createAuthRoutes(this.auth),
    ...createMembershipRoutes(this.databases),
    createAccountDeletionRoute(this.auth, this.databases),
    ...POSITION_ROUTES,
    ...RECORD_ROUTES,
    SYNC_ROUTE,
  ];

  async handleRequest(config: InternalAxiosRequestConfig) {
    try {
      const url = new URL(axios.getUri(config));
      const { route, params } = this.matchRoute(`${config.method.toUpperCase()} ${url.pathname}`);
      const caller = route.access === 'public' ? {} : await this.authenticateCaller(config);
      if (route.access === 'member') requireMembership(caller, params.groupId);

      const input = config.data && JSON.parse(config.data);
      const body = route.bodySchema ? parseInput(route.bodySchema, input) : input;
      const query = Object.fromEntries(url.searchParams);
      return {
        status: route.status ?? 200,
        body: await route.handleRequest({ ...caller, params, query, body }),
      };
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      return { status: HTTP_STATUS_BY_ERROR_CODE[error.code], body: error.toErrorBody() };
    }
  }

  private matchRoute(requestLine: string) {
    for (const route of this.routes) {
      const match = requestLine.match(`^${route.pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
      if (match) return { route, params: match.groups ?? {} };
    }
    throw new DomainError('not_found', `route ${requestLine} does not exist`);
  }

  private async authenticateCaller({ headers }: InternalAxiosRequestConfig): Promise<FakeCaller> {
    const user = this.auth.authenticateUser(headers.get('Authorization')?.toString());
    for (const database of this.databases) {
      const [member] = await database.store.findRecords('members', {
        userId: user.id,
        status: 'active',
      });
      if (member) return { user, member, database };
    }
    return { user };
  }
}

/** Returns an axios instance that an empty in-memory API serves, one request at a time. */
export function createFakeApiClient() {
  const api = new FakeApi();
  const mutex = new Mutex();
  return axios.create({
    baseURL: 'https://api.invalid',
    async adapter(config) {
      const { status, body } = await mutex.runExclusive(() => api.handleRequest(config));
      const response = {
        status,
        statusText: '',
        headers: {},
        config,
        data: JSON.stringify(body) ?? '',
      };
      if (!config.validateStatus || config.validateStatus(status)) return response;
      throw new AxiosError(
        `Request failed with status code ${status}`,
        AxiosError.ERR_BAD_REQUEST,
        config,
        null,
        response,
      );
    },
  });
}
