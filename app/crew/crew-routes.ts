import type { RouteDefinition } from '../navigation/route-definition';
import { NotificationsScreen } from './notifications-screen';
import { PanicDetailScreen } from './panic-detail-screen';
import { PanicScreen } from './panic-screen';

export interface CrewRouteParams {
  Notifications: undefined;
  Panic: undefined;
  PanicDetail: { id: string };
}

export const crewRoutes: RouteDefinition[] = [
  { name: 'Notifications', component: NotificationsScreen, titleKey: 'crew.notifications.title' },
  { name: 'Panic', component: PanicScreen, titleKey: 'crew.panic.title' },
  { name: 'PanicDetail', component: PanicDetailScreen, titleKey: 'crew.panic.detailTitle' },
];
