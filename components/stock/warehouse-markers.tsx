import type { Warehouse } from '@windrow/domain';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/design-system';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/design-tokens';
import { MAP_COLORS } from '@/constants/map-tokens';
import { useLinks } from '@/hooks/use-app-navigation';
import { useAllRecords } from '@/hooks/use-records';
import type { MapMarker } from '@/services/map/map-component';

export function buildWarehouseMarker({
  id,
  name,
  location,
}: Pick<Warehouse, 'id' | 'name' | 'location'>): MapMarker {
  return {
    id,
    coordinate: location,
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    content: (
      <View style={styles.marker}>
        <Icon name="warehouse" size={22} color={MAP_COLORS.label} />
      </View>
    ),
    contentKey: 'warehouse',
    accessibilityLabel: name,
  };
}

/** Returns a marker for each active warehouse. It opens Warehouse Detail if the member may. */
export function useWarehouseMarkers(): MapMarker[] {
  const getLink = useLinks();
  const { data: warehouses = [] } = useAllRecords('warehouses');
  return warehouses
    .filter(({ status }) => status === 'active')
    .map((warehouse) => ({
      ...buildWarehouseMarker(warehouse),
      onPress: getLink('WarehouseDetail', { id: warehouse.id }),
    }));
}

const styles = StyleSheet.create({
  marker: {
    width: TOUCH_TARGET_SIZE - 2 * SPACING.xs,
    height: TOUCH_TARGET_SIZE - 2 * SPACING.xs,
    margin: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: MAP_COLORS.label,
    backgroundColor: MAP_COLORS.vertex,
  },
});
