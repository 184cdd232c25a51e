import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { RADII } from '@/constants/design-tokens';
import { FARM_ICON_PATHS } from '@/constants/farm-icon-paths';
import type { Tone } from '@/constants/palettes';
import { useTheme } from '@/contexts/theme-context';

type FarmIconName = keyof typeof FARM_ICON_PATHS;
export type IconName = keyof typeof Ionicons.glyphMap | FarmIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

function isFarmIconName(name: IconName): name is FarmIconName {
  return name in FARM_ICON_PATHS;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, size = 20, color }: IconProps): ReactElement {
  const { colors } = useTheme();
  const fill = color ?? colors.softText;
  if (!isFarmIconName(name)) return <Ionicons aria-hidden name={name} size={size} color={fill} />;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={FARM_ICON_PATHS[name]} fill={fill} />
      </Svg>
    </View>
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
