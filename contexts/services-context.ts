import type { AppRuntime } from '@/services/app-runtime';
import type { AppServices } from '@/services/app-services';

import { createRequiredContext } from './required-context';

export const [RuntimeContext, useRuntime] = createRequiredContext<AppRuntime>('RuntimeContext');

export function useServices(): AppServices {
  return useRuntime().services;
}
