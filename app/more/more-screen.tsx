import type { AccessRule } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, MenuRow, RowGroup, ScrollScreen } from '@/components/design-system';
import { TabHeader } from '@/components/navigation/tab-header';
import { useLinks } from '@/hooks/use-app-navigation';

export const MORE_TAB_ACCESS: AccessRule = [
  'manage_parcels',
  'manage_jobs',
  'manage_stock',
  'manage_seasons',
];

const MENU_GROUPS = [
  [
    { route: 'Parcels', icon: 'vector-polygon', titleKey: 'parcels.title' },
    { route: 'Farmers', icon: 'people-outline', titleKey: 'ledger.farmers' },
    { route: 'Warehouses', icon: 'warehouse', titleKey: 'stock.warehouses' },
    { route: 'Machines', icon: 'tractor', titleKey: 'machines.title' },
    { route: 'Seasons', icon: 'calendar-outline', titleKey: 'seasons.title' },
  ],
  [
    { route: 'Profile', icon: 'person-outline', titleKey: 'profile.title' },
    { route: 'Staff', icon: 'id-card-outline', titleKey: 'profile.staff.title' },
    { route: 'GroupSettings', icon: 'settings-outline', titleKey: 'profile.groupSettings.title' },
  ],
] as const;

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const getLink = useLinks();
  return (
    <Column isFlexible>
      <TabHeader icon="grid-outline" title={t('common.more')} />
      <ScrollScreen>
        {MENU_GROUPS.map((items, index) => (
          <RowGroup key={index}>
            {items.map(
              ({ route, icon, titleKey }) =>
                getLink(route) && (
                  <MenuRow key={route} icon={icon} title={t(titleKey)} onPress={getLink(route)} />
                ),
            )}
          </RowGroup>
        ))}
      </ScrollScreen>
    </Column>
  );
}
