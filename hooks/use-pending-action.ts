import { useState } from 'react';

import { useAction, type RunAction } from './use-action';

/** Like `useAction`, for an action that waits for the network and needs a busy indicator. */
export function usePendingAction(): { isPending: boolean; runAction: RunAction } {
  const runAction = useAction();
  const [isPending, setIsPending] = useState(false);
  return {
    isPending,
    runAction: (performAction, options) =>
      runAction(() => {
        setIsPending(true);
        return performAction().finally(() => setIsPending(false));
      }, options),
  };
}
