import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { LoadingView, QueryView } from '@/components/design-system';

/** A `QueryView` for a form's default values. It waits while an outdated cached result is reread. */
export function FreshQueryView<Data>({
  result,
  children,
}: {
  result: UseQueryResult<Data | null>;
  children(data: Data): ReactNode;
}): ReactNode {
  const [isReady, setIsReady] = useState(false);
  if (!isReady && !result.isFetching) setIsReady(true);
  return isReady ? <QueryView result={result}>{children}</QueryView> : <LoadingView />;
}
