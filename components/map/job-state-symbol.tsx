import type { ParcelJobState } from '@windrow/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/design-system';
import { RADII } from '@/constants/design-tokens';
import { MAP_COLORS, PARCEL_COLORS } from '@/constants/map-tokens';

export const SYMBOL_SIZE = 20;

const STATE_ICONS: Record<ParcelJobState, IconName> = {
  none: 'remove',
  planned: 'hourglass',
  in_progress: 'play',
  done: 'checkmark-sharp',
};

export function JobStateSymbol({ state }: { state: ParcelJobState }): ReactElement {
  return (
    <View style={[styles.symbol, { backgroundColor: PARCEL_COLORS[state] }]}>
      <Icon name={STATE_ICONS[state]} size={12} color={MAP_COLORS.label} />
    </View>
  );
}

const styles = StyleSheet.create({
  symbol: {
    width: SYMBOL_SIZE,
    height: SYMBOL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: MAP_COLORS.label,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
});
