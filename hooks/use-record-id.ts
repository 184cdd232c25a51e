import { useState } from 'react';

import { useServices } from '@/contexts/services-context';

/** Returns `givenId` or a new id. It is stable, so a repeated submit cannot create a second record. */
export function useRecordId(givenId?: string): string {
  const { generateId } = useServices();
  const [id] = useState(() => givenId ?? generateId());
  return id;
}
