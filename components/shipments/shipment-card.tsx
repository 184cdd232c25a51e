import { isShipmentVoid } from '@windrow/domain';
import type { ReactElement } from 'react';

import { Card, Column, Icon, Row, Touchable, Typography } from '@/components/design-system';
import { useFormatter } from '@/contexts/session-context';
import { useLinks } from '@/hooks/use-app-navigation';
import { joinDetails } from '@/lib/formatter';
import { calculateCustomerCharge } from '@/lib/shipment-figures';
import type { ShipmentItem } from '@/services/database/queries/shipment-queries';

import { NextShipmentAction } from './next-shipment-action';
import { ShipmentStateBadge } from './shipment-state-badge';

export function ShipmentCard({ shipment }: { shipment: ShipmentItem }): ReactElement {
  const formatter = useFormatter();
  const getLink = useLinks();
  const { product } = shipment;
  const charge = !isShipmentVoid(shipment) && calculateCustomerCharge(shipment, product.unit);
  return (
    <Card>
      <Touchable onPress={getLink('ShipmentDetail', { id: shipment.id })}>
        <Column gap="xs">
          <Row isSpread>
            <Row isFlexible>
              <Icon name="truck-outline" />
              <Typography variant="smallStrong" tone="muted">
                {shipment.plate}
              </Typography>
            </Row>
            <ShipmentStateBadge shipment={shipment} />
          </Row>
          <Typography variant="subheading">
            {joinDetails(formatter.formatQuantity(shipment.qty, product.unit), product.name)}
          </Typography>
          <Row>
            <Typography variant="small" numberOfLines={2}>
              {shipment.sourceName}
            </Typography>
            <Icon name="arrow-forward" size={14} />
            <Typography variant="small" numberOfLines={2}>
              {shipment.destName}
            </Typography>
          </Row>
          <Typography variant="small" tone="muted">
            {joinDetails(
              formatter.formatDateTime(shipment.deliveredAt ?? shipment.loadedAt),
              charge && formatter.formatMoney(charge),
            )}
          </Typography>
        </Column>
      </Touchable>
      <NextShipmentAction shipment={shipment} isCompact />
    </Card>
  );
}
