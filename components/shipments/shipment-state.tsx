import {
  canDriveShipment,
  isShipmentVoid,
  type Member,
  type Shipment,
  type ShipmentState,
} from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, StatusBadge } from '@/components/design-system';
import { SHIPMENT_STATE_TONES } from '@/constants/state-tones';
import { useFormatter, useMembership } from '@/contexts/session-context';
import { useMutationAction } from '@/hooks/use-mutations';
import { joinDetails } from '@/lib/formatter';
import type { ShipmentItem } from '@/services/database/queries/shipment-queries';

type AdvanceMutationName = 'startShipment' | 'deliverShipment';

const NEXT_MUTATIONS: Partial<Record<ShipmentState, AdvanceMutationName>> = {
  loaded: 'startShipment',
  in_transit: 'deliverShipment',
};

/** Returns the mutation with which `member` can advance `shipment`, if any. */
export function getNextMutationName(
  member: Member,
  shipment: Shipment,
): AdvanceMutationName | undefined {
  return canDriveShipment(member, shipment) && !isShipmentVoid(shipment)
    ? NEXT_MUTATIONS[shipment.state]
    : undefined;
}

export function ShipmentStateBadge({ shipment }: { shipment: Shipment }): ReactElement {
  const { t } = useTranslation();
  const state = shipment.reversedAt ? 'reversed' : shipment.state;
  return <StatusBadge tone={SHIPMENT_STATE_TONES[state]} label={t(`shipments.states.${state}`)} />;
}

export function AdvanceShipmentButton({
  shipment,
  isCompact,
}: {
  shipment: ShipmentItem;
  isCompact?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const runMutation = useMutationAction();
  const name = getNextMutationName(useMembership().member, shipment);
  if (!name) return null;

  const confirmation = {
    title: t('shipments.deliveryQuestion.title'),
    message: joinDetails(
      shipment.plate,
      formatter.formatQuantity(shipment.qty, shipment.product.unit),
      shipment.destName,
    ),
    confirmLabel: t('shipments.deliveryQuestion.confirm'),
  };
  return (
    <Button
      kind={isCompact ? 'outline' : 'primary'}
      size={isCompact ? 'small' : 'large'}
      label={t(`shipments.${name}`)}
      onPress={() =>
        runMutation(name, { id: shipment.id }, name === 'deliverShipment' ? { confirmation } : {})
      }
    />
  );
}
