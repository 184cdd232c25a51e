import { canDriveShipment, canRepeatShipment, hasPermission } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow, RowGroup } from '@/components/design-system';
import { useFormatter, useMembership } from '@/contexts/session-context';
import { useLinks } from '@/hooks/use-app-navigation';
import { useMutationAction } from '@/hooks/use-mutations';
import type { ShipmentItem } from '@/services/database/queries/shipment-queries';

import { getNextAction } from './next-shipment-action';

/** What the member may do with `shipment`, besides its main action. */
export function ShipmentActions({ shipment }: { shipment: ShipmentItem }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getLink = useLinks();
  const runMutation = useMutationAction();
  const { member } = useMembership();
  const { id, state, reversedAt, grossKg } = shipment;
  if (state === 'cancelled' || reversedAt) return null;

  const nextAction = getNextAction(member, shipment);
  const canManage = hasPermission(member, 'manage_shipments');
  const canWeigh = state === 'delivered' ? canManage : canDriveShipment(member, shipment);
  const confirmation = {
    title: t('shipments.cancel.title'),
    message: t('shipments.cancel.message', {
      qty: formatter.formatQuantity(shipment.qty, shipment.product.unit),
      source: shipment.sourceName,
    }),
    confirmLabel: t('shipments.cancel.confirm'),
    isDestructive: true,
  };
  return (
    <RowGroup>
      {canWeigh && nextAction !== 'weigh' && (
        <MenuRow
          icon="weight-kilogram"
          title={t(grossKg === null ? 'shipments.weighing.action' : 'shipments.weighing.correct')}
          onPress={getLink('WeighingForm', { id })}
        />
      )}
      {canRepeatShipment(member, shipment) && nextAction !== 'repeat' && (
        <MenuRow
          icon="repeat"
          title={t('shipments.repeat.action')}
          onPress={getLink('RepeatShipment', { id })}
        />
      )}
      {canManage && (
        <MenuRow
          icon="create-outline"
          title={t(`shipments.edit.${state}`)}
          onPress={getLink('EditShipment', { id })}
        />
      )}
      {canManage && state === 'loaded' && (
        <MenuRow
          icon="close-circle-outline"
          tone="danger"
          title={t('shipments.cancel.action')}
          onPress={() => runMutation('cancelShipment', { id }, { confirmation })}
        />
      )}
      {canManage && state !== 'loaded' && (
        <MenuRow
          icon="arrow-undo-outline"
          tone="danger"
          title={t('shipments.reverse.action')}
          onPress={getLink('ReverseShipment', { id })}
        />
      )}
    </RowGroup>
  );
}
