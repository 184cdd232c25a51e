import type { MutationRequest } from '@windrow/domain';
import { useState } from 'react';

import { useMutationQueue } from './use-mutations';

/** Progress is rounded to this many steps, which bounds the number of renders. */
const PROGRESS_STEP_COUNT = 20;

interface MutationBatch {
  /** Between 0 and 1 while a batch is being saved, otherwise null. */
  progress: number | null;
  /** Saves all of `requests` or none. */
  submitBatch(requests: MutationRequest[]): Promise<void>;
}

export function useMutationBatch(): MutationBatch {
  const queue = useMutationQueue();
  const [progress, setProgress] = useState<number | null>(null);
  return {
    progress,
    async submitBatch(requests) {
      setProgress(0);
      try {
        await queue.submitMutations(requests, (count) =>
          setProgress(
            Math.floor((count / requests.length) * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT,
          ),
        );
      } finally {
        setProgress(null);
      }
    },
  };
}
