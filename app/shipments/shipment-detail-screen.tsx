import { isShipmentVoid } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  DetailHeading,
  Notice,
  QueryView,
  RowGroup,
  RefreshableScreen,
  ValueRow,
} from '@/components/design-system';
import { PanicActionRow } from '@/components/panic/panic-action-row';
import { DeliverySlipButton } from '@/components/reports/export-actions';
import { getNextAction, NextShipmentAction } from '@/components/shipments/next-shipment-action';
import { ShipmentActions } from '@/components/shipments/shipment-actions';
import { ShipmentHistory } from '@/components/shipments/shipment-history';
import { ShipmentStateBadge } from '@/components/shipments/shipment-state-badge';
import { ShipmentTimeline } from '@/components/shipments/shipment-timeline';
import { useFormatter, useMembership } from '@/contexts/session-context';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useMemberNames } from '@/hooks/use-members';
import { useRecordLinks } from '@/hooks/use-record-links';
import { useShipmentDetail } from '@/hooks/use-shipments';
import { calculateCustomerCharge, calculateNetKg } from '@/lib/shipment-figures';
import type { ShipmentItem } from '@/services/database/queries/shipment-queries';

function ShipmentDetail({ shipment }: { shipment: ShipmentItem }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getRecordLink = useRecordLinks();
  const getMemberName = useMemberNames();
  const { member } = useMembership();
  const { product, driverId, unitPrice, grossKg, tareKg, ticketNo } = shipment;
  const nextAction = getNextAction(member, shipment);
  const charge = !isShipmentVoid(shipment) && calculateCustomerCharge(shipment, product.unit);
  const slipButton = <DeliverySlipButton shipment={shipment} />;
  return (
    <RefreshableScreen
      footer={
        <PanicActionRow>
          {nextAction ? <NextShipmentAction shipment={shipment} /> : slipButton}
        </PanicActionRow>
      }
    >
      <DetailHeading
        title={formatter.formatQuantity(shipment.qty, product.unit)}
        subtitle={product.name}
        badge={<ShipmentStateBadge shipment={shipment} />}
      />
      {nextAction === 'weigh' && <Notice tone="warning" text={t('shipments.weighing.required')} />}
      <ShipmentTimeline shipment={shipment} />
      <RowGroup>
        <ValueRow
          label={t('fields.sourceId')}
          value={shipment.sourceName}
          onPress={getRecordLink({ recordType: shipment.sourceType, id: shipment.sourceId })}
        />
        <ValueRow
          label={t('fields.destId')}
          value={shipment.destName}
          onPress={getRecordLink({ recordType: shipment.destType, id: shipment.destId })}
        />
        <ValueRow label={t('fields.plate')} value={shipment.plate} />
        {driverId && <ValueRow label={t('shipments.driver')} value={getMemberName(driverId)} />}
      </RowGroup>
      {grossKg !== null && tareKg !== null && (
        <RowGroup>
          <ValueRow label={t('fields.grossKg')} value={formatter.formatNumber(grossKg)} />
          <ValueRow label={t('fields.tareKg')} value={formatter.formatNumber(tareKg)} />
          <ValueRow
            label={t('shipments.weighing.netKg')}
            value={formatter.formatNumber(calculateNetKg(grossKg, tareKg))}
          />
          {ticketNo && <ValueRow label={t('fields.ticketNo')} value={ticketNo} />}
        </RowGroup>
      )}
      {shipment.destType === 'customer' && unitPrice && (
        <RowGroup>
          <ValueRow
            label={t(`shipments.pricePer.${shipment.priceUnit}`)}
            value={formatter.formatMoney(unitPrice)}
          />
          {charge && (
            <ValueRow label={t('shipments.total')} value={formatter.formatMoney(charge)} />
          )}
        </RowGroup>
      )}
      {nextAction && slipButton}
      <ShipmentActions shipment={shipment} />
      <ShipmentHistory shipment={shipment} />
    </RefreshableScreen>
  );
}

export function ShipmentDetailScreen({ route }: ScreenProps<'ShipmentDetail'>): ReactElement {
  return (
    <QueryView result={useShipmentDetail(route.params.id)}>
      {(shipment) => <ShipmentDetail shipment={shipment} />}
    </QueryView>
  );
}
