import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { hasAccess, hasPermission } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/design-system';
import { ConsumedInset } from '@/components/navigation/banner-frame';
import { StatusBarScrim } from '@/components/navigation/status-bar-scrim';
import { TYPOGRAPHY } from '@/constants/design-tokens';
import { useServices } from '@/contexts/services-context';
import { useMembership } from '@/contexts/session-context';
import { useTheme } from '@/contexts/theme-context';

import { AccountsScreen } from '../accounts/accounts-screen';
import { JobListScreen } from '../jobs/job-list-screen';
import { MapScreen } from '../map/map-screen';
import { MORE_TAB_ACCESS, MoreScreen } from '../more/more-screen';
import { ProfileTabScreen } from '../profile/profile-screen';
import { ShipmentListScreen } from '../shipments/shipment-list-screen';

export type TabParams = Record<
  'Map' | 'Jobs' | 'Shipments' | 'Accounts' | 'More' | 'ProfileTab',
  undefined
>;

const TAB_BAR_HEIGHT = 60;

const Tab = createBottomTabNavigator<TabParams>();

function buildTabOptions(
  title: string,
  idleIcon: IconName,
  activeIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? activeIcon : idleIcon} size={24} color={String(color)} />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { triggerHaptic } = useServices();
  const { member } = useMembership();
  const { bottom } = useSafeAreaInsets();
  const jobsTitle = t(hasPermission(member, 'manage_jobs') ? 'jobs.title' : 'jobs.ownTitle');
  const shipmentsTitle = t(
    hasPermission(member, 'manage_shipments') ? 'shipments.title' : 'shipments.ownTitle',
  );

  return (
    <Tab.Navigator
      screenLayout={({ route, children }) => (
        <ConsumedInset edge="bottom">
          {route.name === 'Map' ? <StatusBarScrim>{children}</StatusBarScrim> : children}
        </ConsumedInset>
      )}
      screenListeners={{ tabPress: () => triggerHaptic('selection') }}
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.softText,
        tabBarLabelStyle: {
          ...TYPOGRAPHY.captionStrong,
          fontWeight: 'normal',
          marginHorizontal: -4,
          maxWidth: '120%',
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, paddingTop: 2, elevation: 0 },
      }}
    >
      <Tab.Screen
        name="Map"
        component={MapScreen}
        options={buildTabOptions(t('map.title'), 'map-outline', 'map')}
      />
      <Tab.Screen
        name="Jobs"
        component={JobListScreen}
        options={buildTabOptions(jobsTitle, 'clipboard-outline', 'clipboard')}
      />
      <Tab.Screen
        name="Shipments"
        component={ShipmentListScreen}
        options={buildTabOptions(shipmentsTitle, 'truck-outline', 'truck')}
      />
      {hasPermission(member, 'view_finance') && (
        <Tab.Screen
          name="Accounts"
          component={AccountsScreen}
          options={buildTabOptions(t('ledger.accounts'), 'wallet-outline', 'wallet')}
        />
      )}
      {hasAccess(member, MORE_TAB_ACCESS) ? (
        <Tab.Screen
          name="More"
          component={MoreScreen}
          options={buildTabOptions(t('common.more'), 'grid-outline', 'grid')}
        />
      ) : (
        <Tab.Screen
          name="ProfileTab"
          component={ProfileTabScreen}
          options={buildTabOptions(t('profile.title'), 'person-outline', 'person')}
        />
      )}
    </Tab.Navigator>
  );
}
