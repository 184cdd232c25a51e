import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusBadge } from '@/components/design-system';
import type { Tone } from '@/constants/palettes';
import type { AmendmentStatus } from '@/services/database/queries/ledger-queries';

const STATUS_TONES: Record<AmendmentStatus, Tone> = {
  correction: 'info',
  corrected: 'neutral',
  reversal: 'danger',
  reversed: 'neutral',
};

export function AmendmentBadge({
  status,
}: {
  status: AmendmentStatus | null;
}): ReactElement | null {
  const { t } = useTranslation();
  return (
    status && (
      <StatusBadge tone={STATUS_TONES[status]} label={t(`ledger.amendmentStatuses.${status}`)} />
    )
  );
}
