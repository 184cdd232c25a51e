import type { Shipment } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusBadge } from '@/components/design-system';
import { SHIPMENT_STATE_TONES } from '@/constants/state-tones';

export function ShipmentStateBadge({ shipment }: { shipment: Shipment }): ReactElement {
  const { t } = useTranslation();
  const state = shipment.reversedAt ? 'reversed' : shipment.state;
  return <StatusBadge tone={SHIPMENT_STATE_TONES[state]} label={t(`shipments.states.${state}`)} />;
}
