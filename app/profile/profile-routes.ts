import type { RouteDefinition } from '../navigation/route-definition';
import { ProfileScreen } from './profile-screen';

export interface ProfileRouteParams {
  Profile: undefined;
}

export const profileRoutes: RouteDefinition[] = [
  { name: 'Profile', component: ProfileScreen, titleKey: 'profile.title' },
];
