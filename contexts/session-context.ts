import type { Membership } from '@windrow/domain';

import type { Formatter } from '@/lib/formatter';
import type { MemberSession } from '@/services/account/member-session';

import { createRequiredContext } from './required-context';

export const [SessionContext, useSession] = createRequiredContext<MemberSession>('SessionContext');

/** The current member and group, as the phone's database has them now. */
export const [MembershipContext, useMembership] =
  createRequiredContext<Membership>('MembershipContext');

export const [FormatterContext, useFormatter] =
  createRequiredContext<Formatter>('FormatterContext');
