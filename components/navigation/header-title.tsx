import { useLayoutEffect } from 'react';

import { useAppNavigation } from '@/hooks/use-app-navigation';

/** Sets the title of a pushed screen whose title depends on its data. */
export function HeaderTitle({ title }: { title: string }): null {
  const navigation = useAppNavigation();
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
  return null;
}
