import type { ProductUnit } from '@windrow/domain';
import type { ReactElement } from 'react';

import { Typography } from '@/components/design-system';
import { useFormatter } from '@/contexts/session-context';

export function QuantityChange({
  qtyDelta,
  unit,
}: {
  qtyDelta: number;
  unit: ProductUnit;
}): ReactElement {
  const text = useFormatter().formatQuantity(qtyDelta, unit);
  return (
    <Typography variant="bodyStrong" tone={qtyDelta > 0 ? 'success' : 'accent'}>
      {qtyDelta > 0 ? `+${text}` : text}
    </Typography>
  );
}
