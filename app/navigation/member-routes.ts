import type { NavigatorScreenParams } from '@react-navigation/native';

import { accountRoutes, type AccountRouteParams } from '../accounts/account-routes';
import type { AuthRouteParams } from '../auth/auth-routes';
import { crewRoutes, type CrewRouteParams } from '../crew/crew-routes';
import { jobRoutes, type JobRouteParams } from '../jobs/job-routes';
import { machineRoutes, type MachineRouteParams } from '../machines/machine-routes';
import { parcelRoutes, type ParcelRouteParams } from '../parcels/parcel-routes';
import { partyRoutes, type PartyRouteParams } from '../parties/party-routes';
import { profileRoutes, type ProfileRouteParams } from '../profile/profile-routes';
import { seasonRoutes, type SeasonRouteParams } from '../seasons/season-routes';
import { shipmentRoutes, type ShipmentRouteParams } from '../shipments/shipment-routes';
import { stockRoutes, type StockRouteParams } from '../stock/stock-routes';
import { syncRoutes, type SyncRouteParams } from '../sync/sync-routes';
import type { RouteDefinition } from './route-definition';
import { TabNavigator, type TabParams } from './tab-navigator';

declare global {
  namespace ReactNavigation {
    interface RootParamList
      extends
        AccountRouteParams,
        AuthRouteParams,
        CrewRouteParams,
        JobRouteParams,
        MachineRouteParams,
        ParcelRouteParams,
        PartyRouteParams,
        ProfileRouteParams,
        SeasonRouteParams,
        ShipmentRouteParams,
        StockRouteParams,
        SyncRouteParams {
      Tabs: NavigatorScreenParams<TabParams> | undefined;
    }
  }
}

export const MEMBER_ROUTES: RouteDefinition[] = [
  { name: 'Tabs', component: TabNavigator },
  ...accountRoutes,
  ...crewRoutes,
  ...jobRoutes,
  ...machineRoutes,
  ...parcelRoutes,
  ...partyRoutes,
  ...profileRoutes,
  ...seasonRoutes,
  ...shipmentRoutes,
  ...stockRoutes,
  ...syncRoutes,
];
