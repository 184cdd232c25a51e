import { useLayoutEffect } from 'react';

import { Button, type ButtonAction } from '@/components/design-system';
import { useAppNavigation } from '@/hooks/use-app-navigation';

/** Puts a button at the right of a pushed screen's header while it is mounted. */
export function HeaderAction({ label, icon, onPress }: ButtonAction): null {
  const navigation = useAppNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight:
        onPress &&
        (() => <Button kind="text" size="small" label={label} icon={icon} onPress={onPress} />),
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, label, icon, onPress]);
  return null;
}
