import {
  getCollectionPath,
  type Collection,
  type Credentials,
  type Member,
  type Membership,
  type MutationInput,
  type MutationName,
  type RecordOf,
  type TokenPair,
} from '@windrow/domain';
import type { AxiosInstance, AxiosResponse, Method } from 'axios';

/** A signed-in user of the HTTP API, for demo data and tests. */
export class ApiUser {
  /** Set by `enterGroup`. */
  member!: Member;

  private constructor(
    private readonly httpClient: AxiosInstance,
    readonly credentials: Credentials,
    public tokens: TokenPair,
  ) {}

  static async signUp(httpClient: AxiosInstance, credentials: Credentials): Promise<ApiUser> {
    const { data: tokens } = await httpClient.post<TokenPair>('/auth/signup', credentials);
    return new ApiUser(httpClient, credentials, tokens);
  }

  /** Also sets `member`, if the user is in a group. */
  static async signIn(httpClient: AxiosInstance, credentials: Credentials): Promise<ApiUser> {
    const { data: tokens } = await httpClient.post<TokenPair>('/auth/signin', credentials);
    const user = new ApiUser(httpClient, credentials, tokens);
    user.member = (await user.requestBody<Membership>('GET', '/me')).member;
    return user;
  }

  get groupPath(): string {
    return `/groups/${this.member.groupId}`;
  }

  /** Returns the response whatever its status. */
  sendRequest(method: Method, url: string, data?: unknown): Promise<AxiosResponse> {
    const headers = { Authorization: `Bearer ${this.tokens.accessToken}` };
    return this.httpClient.request({ method, url, data, headers, validateStatus: () => true });
  }

  /** Returns the response body, or throws an error that has the API's `code` and `fieldErrors`. */
  async requestBody<Body>(method: Method, url: string, data?: unknown): Promise<Body> {
    const response = await this.sendRequest(method, url, data);
    if (response.status < 300) return response.data;
    throw Object.assign(new Error(), response.data, {
      message: `${method} ${url}: ${JSON.stringify(response.data)}`,
    });
  }

  async enterGroup(url: '/groups' | '/groups/join', input: object): Promise<Membership> {
    const membership = await this.requestBody<Membership>('POST', url, input);
    this.member = membership.member;
    return membership;
  }

  async submitMutation<Name extends MutationName>(
    name: Name,
    input: MutationInput<Name>,
  ): Promise<void> {
    await this.requestBody('POST', `${this.groupPath}/mutations/${name}`, input);
  }

  getRecord<C extends Collection>(collection: C, id: string): Promise<RecordOf<C>> {
    return this.requestBody('GET', `${this.groupPath}/${getCollectionPath(collection)}/${id}`);
  }

  async listRecords<C extends Collection>(collection: C, cursor?: string): Promise<RecordOf<C>[]> {
    const url = `${this.groupPath}/${getCollectionPath(collection)}${cursor ? `?cursor=${cursor}` : ''}`;
    const { items, nextCursor } = await this.requestBody<{
      items: RecordOf<C>[];
      nextCursor: string | null;
    }>('GET', url);
    return nextCursor ? [...items, ...(await this.listRecords(collection, nextCursor))] : items;
  }
}
