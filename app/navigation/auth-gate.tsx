import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/services-context';

import { authRoutes } from '../auth/auth-routes';
import { GroupSetupScreen } from '../auth/group-setup-screen';
import { StorageUnavailableScreen } from '../auth/storage-unavailable-screen';
import { MembershipEndedScreen } from '../sync/membership-ended-screen';
import { MemberNavigator } from './member-navigator';
import { RouteStack } from './route-stack';
import { SessionProvider } from './session-provider';

/** Renders the screen or navigator for the current `AuthState`. */
export function AuthGate(): ReactElement | null {
  const state = useStore(useRuntime().account.store);
  switch (state.status) {
    case 'loading':
      return null;
    case 'unavailable':
      return <StorageUnavailableScreen />;
    case 'signed_out':
      return <RouteStack routes={authRoutes} />;
    case 'no_group':
      return <GroupSetupScreen />;
    case 'active':
    case 'removed':
      return (
        <SessionProvider
          key={state.session.memberId}
          session={state.session}
          isMembershipEnded={state.status === 'removed'}
        >
          {state.status === 'active' ? <MemberNavigator /> : <MembershipEndedScreen />}
        </SessionProvider>
      );
  }
}
