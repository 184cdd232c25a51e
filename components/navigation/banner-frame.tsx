import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/components/design-system';
import { SPACING } from '@/constants/design-tokens';
import { WHITE, type Tone } from '@/constants/palettes';
import { useTheme } from '@/contexts/theme-context';

/** Gives `children` a zero inset on `edge`, because a bar outside of them already covers it. */
export function ConsumedInset({
  edge,
  children,
}: {
  edge: 'top' | 'bottom' | null;
  children: ReactNode;
}): ReactElement {
  const insets = useSafeAreaInsets();
  const remainingInsets = useMemo(() => (edge ? { ...insets, [edge]: 0 } : insets), [insets, edge]);
  return <SafeAreaInsetsContext value={remainingInsets}>{children}</SafeAreaInsetsContext>;
}

/** Shows `banner`, if any, in a strip that fills the status bar area and pushes `children` down. */
export function BannerFrame({
  tone,
  banner,
  children,
}: {
  tone: Tone;
  banner: ReactNode;
  children: ReactNode;
}): ReactElement {
  const { solid: backgroundColor, onSolid } = useTheme().tones[tone];
  const { top } = useSafeAreaInsets();
  return (
    <Column isFlexible>
      {banner ? (
        <View style={{ backgroundColor, padding: SPACING.xs, paddingTop: top + SPACING.xs }}>
          {/* `top` is 0 for a banner below another one. */}
          {top > 0 && <StatusBar style={onSolid === WHITE ? 'light' : 'dark'} />}
          {banner}
        </View>
      ) : null}
      <ConsumedInset edge={banner ? 'top' : null}>{children}</ConsumedInset>
    </Column>
  );
}
