import type { MutationInput, MutationName } from '@windrow/domain';

import { useSession } from '@/contexts/session-context';
import type { MutationQueue } from '@/services/sync/mutation-queue';

import { useAction, type ActionOptions } from './use-action';

type RunMutation = <Name extends MutationName>(
  name: Name,
  input: MutationInput<Name>,
  options?: ActionOptions,
) => Promise<boolean>;

/** For forms, which show the errors that the queue throws. */
export function useMutationQueue(): MutationQueue {
  return useSession().mutationQueue;
}

/** For buttons: submits one mutation through `useAction`. */
export function useMutationAction(): RunMutation {
  const queue = useMutationQueue();
  const runAction = useAction();
  return (name, input, options) => runAction(() => queue.submitMutation(name, input), options);
}
