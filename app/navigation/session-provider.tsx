import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { QueryView } from '@/components/design-system';
import {
  FormatterContext,
  MembershipContext,
  SessionContext,
  useSession,
} from '@/contexts/session-context';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useSetting } from '@/hooks/use-settings';
import { Formatter } from '@/lib/formatter';
import type { MemberSession } from '@/services/account/member-session';
import { membershipQuery } from '@/services/database/queries/record-queries';

import { FirstSyncScreen } from '../sync/first-sync-screen';
import { MembershipEndedNotice } from '../sync/membership-ended-screen';

interface SessionProviderProps {
  session: MemberSession;
  isMembershipEnded: boolean;
  children: ReactNode;
}

/** Renders `fallback` until the first sync has stored the member and the group. */
function MembershipProvider({
  fallback,
  children,
}: {
  fallback: ReactElement;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const [language] = useSetting('language');
  const result = useLocalQuery(membershipQuery, useSession().memberId);
  const group = result.data?.group;
  const formatter = useMemo(
    () => (group ? new Formatter(language, group, t) : null),
    [language, group, t],
  );

  if (result.data === null) return fallback;
  return (
    <QueryView result={result}>
      {(membership) => (
        <MembershipContext value={membership}>
          <FormatterContext value={formatter}>{children}</FormatterContext>
        </MembershipContext>
      )}
    </QueryView>
  );
}

export function SessionProvider({
  session,
  isMembershipEnded,
  children,
}: SessionProviderProps): ReactElement {
  useEffect(() => {
    if (isMembershipEnded) return;
    session.startAutoSync();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') session.requestSync();
    });
    return () => subscription.remove();
  }, [session, isMembershipEnded]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        <MembershipProvider
          fallback={isMembershipEnded ? <MembershipEndedNotice /> : <FirstSyncScreen />}
        >
          {children}
        </MembershipProvider>
      </QueryClientProvider>
    </SessionContext>
  );
}
