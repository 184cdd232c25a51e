import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/components/design-system';
import { createStyleHook } from '@/contexts/theme-context';

/** Keeps the status bar readable over `children` that draw imagery under it. */
export function StatusBarScrim({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Column isFlexible>
      {children}
      <View style={[styles.scrim, { height: top }]} />
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scrim: {
    position: 'absolute',
    top: 0,
    width: '100%',
    opacity: 0.8,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
