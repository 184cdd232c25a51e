import { calculateShipmentCharge } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  DetailHeading,
  QueryView,
  RowGroup,
  ScrollScreen,
  ValueRow,
} from '@/components/design-system';
import {
  AdvanceShipmentButton,
  getNextMutationName,
  ShipmentStateBadge,
} from '@/components/shipments/shipment-state';
import { ShipmentTimeline } from '@/components/shipments/shipment-timeline';
import { useFormatter, useMembership } from '@/contexts/session-context';
import { useLinks, type ScreenProps } from '@/hooks/use-app-navigation';
import { useMemberNames } from '@/hooks/use-members';
import { useShipmentDetail } from '@/hooks/use-shipments';
import type { ShipmentItem } from '@/services/database/queries/shipment-queries';

function ShipmentDetail({ shipment }: { shipment: ShipmentItem }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getLink = useLinks();
  const getMemberName = useMemberNames();
  const { member } = useMembership();
  const { product, driverId, unitPrice } = shipment;
  const charge = calculateShipmentCharge(shipment, product.unit);
  return (
    <ScrollScreen
      footer={
        getNextMutationName(member, shipment) && <AdvanceShipmentButton shipment={shipment} />
      }
    >
      <DetailHeading
        title={formatter.formatQuantity(shipment.qty, product.unit)}
        subtitle={product.name}
        badge={<ShipmentStateBadge shipment={shipment} />}
      />
      <ShipmentTimeline shipment={shipment} />
      <RowGroup>
        <ValueRow
          label={t('fields.sourceId')}
          value={shipment.sourceName}
          onPress={
            shipment.sourceType === 'job'
              ? getLink('JobDetail', { id: shipment.sourceId })
              : undefined
          }
        />
        <ValueRow
          label={t('fields.destId')}
          value={shipment.destName}
          onPress={
            shipment.destType === 'customer'
              ? getLink('CustomerDetail', { id: shipment.destId })
              : undefined
          }
        />
        <ValueRow label={t('fields.plate')} value={shipment.plate} />
        {driverId && <ValueRow label={t('shipments.driver')} value={getMemberName(driverId)} />}
      </RowGroup>
      <RowGroup>
        {unitPrice && (
          <ValueRow
            label={t(`shipments.pricePer.${shipment.priceUnit}`)}
            value={formatter.formatMoney(unitPrice)}
          />
        )}
        {charge && <ValueRow label={t('shipments.total')} value={formatter.formatMoney(charge)} />}
      </RowGroup>
    </ScrollScreen>
  );
}

export function ShipmentDetailScreen({ route }: ScreenProps<'ShipmentDetail'>): ReactElement {
  return (
    <QueryView result={useShipmentDetail(route.params.id)}>
      {(shipment) => <ShipmentDetail shipment={shipment} />}
    </QueryView>
  );
}
