import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAppNavigation } from './use-app-navigation';

/** Closes a detail screen once its record is deleted, so that deleting from the form returns to the list. */
export function useCloseOnDeletion({ data }: UseQueryResult): { isDeleted: boolean } {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isDeleted = data === null;
  useEffect(() => {
    if (isDeleted && isFocused) navigation.goBack();
  }, [isDeleted, isFocused, navigation]);
  return { isDeleted };
}
