import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII } from '@/constants/design-tokens';
import type { Tone } from '@/constants/palettes';
import { useTheme } from '@/contexts/theme-context';

/** Farm symbols that Ionicons lacks. */
const FARM_ICON_NAMES = [
  'tractor',
  'tractor-variant',
  'truck',
  'truck-outline',
  'barley',
  'paper-roll',
  'warehouse',
  'vector-polygon',
  'weight-kilogram',
] as const;

type FarmIconName = (typeof FARM_ICON_NAMES)[number];
export type IconName = keyof typeof Ionicons.glyphMap | FarmIconName;

function isFarmIconName(name: IconName): name is FarmIconName {
  return FARM_ICON_NAMES.some((farmName) => farmName === name);
}

/** A decorative icon, hidden from screen readers. */
export function Icon({
  name,
  size = 20,
  color,
}: {
  name: IconName;
  size?: number;
  color?: string;
}): ReactElement {
  const { colors } = useTheme();
  const props = { size, color: color ?? colors.softText, 'aria-hidden': true };
  return isFarmIconName(name) ? (
    <MaterialCommunityIcons name={name} {...props} />
  ) : (
    <Ionicons name={name} {...props} />
  );
}

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  name,
  tone = 'brand',
  size = 42,
  isRound,
}: IconTileProps): ReactElement {
  const { background, text } = useTheme().tones[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: isRound ? RADII.pill : RADII.input,
        backgroundColor: background,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} size={Math.round(size * 0.48)} color={text} />
    </View>
  );
}
