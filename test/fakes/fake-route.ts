import type { Member, User } from '@windrow/domain';
import type { z } from 'zod';

import type { FakeGroupDatabase } from './fake-group-database';

/** `member` and `database` are set when the user has an active membership. */
export interface FakeCaller {
  user?: User;
  member?: Member;
  database?: FakeGroupDatabase;
}

export interface FakeRequest extends FakeCaller {
  params: Record<string, string>;
  query: Record<string, string>;
  body;
}

export interface FakeRoute {
  /** A method and a path with `:name` parameters. */
  pattern: string;
  access: 'public' | 'user' | 'member';
  /** The status of a successful reply, 200 by default. */
  status?: number;
  bodySchema?: z.ZodType;
  handleRequest(request: FakeRequest): unknown;
}
