import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, Section } from '@/components/design-system';
import { AmountRow } from '@/components/ledger/amount-row';
import { ShipmentStateBadge } from '@/components/shipments/shipment-state-badge';
import { useFormatter } from '@/contexts/session-context';
import { useLinks } from '@/hooks/use-app-navigation';
import { useOpenStackShipments } from '@/hooks/use-shipments';
import { joinDetails } from '@/lib/formatter';
import type { ShipmentItem } from '@/services/database/queries/shipment-queries';

/** The undelivered loads of a stack. It is not rendered when there are none. */
export function OpenShipmentsSection({ stackId }: { stackId: string }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getLink = useLinks();

  function renderShipment(shipment: ShipmentItem): ReactElement {
    const { id, destId, sourceName, destName, plate, qty, product } = shipment;
    const isIncoming = destId === stackId;
    return (
      <AmountRow
        key={id}
        icon="truck-outline"
        title={
          isIncoming ? t('stock.from', { name: sourceName }) : t('stock.to', { name: destName })
        }
        amountText={formatter.formatQuantity(qty, product.unit)}
        badge={<ShipmentStateBadge shipment={shipment} />}
        details={[t(isIncoming ? 'stock.incoming' : 'stock.outgoing')]}
        dateText={joinDetails(formatter.formatDateTime(shipment.loadedAt), plate)}
        onPress={getLink('ShipmentDetail', { id })}
      />
    );
  }

  return (
    <QueryView result={useOpenStackShipments(stackId)}>
      {(shipments) =>
        shipments.length > 0 && (
          <Section title={t('stock.undelivered')}>{shipments.map(renderShipment)}</Section>
        )
      }
    </QueryView>
  );
}
