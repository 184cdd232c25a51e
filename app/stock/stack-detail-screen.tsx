import type { ShipmentDestType, StockAdjustmentReason } from '@windrow/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Column,
  DetailHeading,
  Notice,
  QueryView,
  RecordList,
  Row,
  ScreenFooter,
  Section,
  Typography,
} from '@/components/design-system';
import { HeaderAction } from '@/components/navigation/header-action';
import { ArchivedBadge } from '@/components/records/archived-badge';
import { AdjustmentSheet } from '@/components/stock/adjustment-sheet';
import { ADJUSTMENT_ICONS, MovementRow } from '@/components/stock/movement-row';
import { OpenShipmentsSection } from '@/components/stock/open-shipments-section';
import { useFormatter } from '@/contexts/session-context';
import { useLinks, type ScreenProps } from '@/hooks/use-app-navigation';
import { useCloseOnDeletion } from '@/hooks/use-close-on-deletion';
import { usePermission } from '@/hooks/use-permission';
import { useStackDetail, useStockMovements } from '@/hooks/use-stock';
import { joinDetails } from '@/lib/formatter';
import type { MovementItem, StackItem } from '@/services/database/queries/stock-queries';

function ShipButton({
  stackId,
  destType,
  isMain,
}: {
  stackId: string;
  destType: ShipmentDestType;
  isMain?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const getLink = useLinks();
  return (
    <Button
      kind={isMain ? 'primary' : 'tinted'}
      size={isMain ? 'large' : 'small'}
      icon="truck-outline"
      label={t(destType === 'customer' ? 'stock.sell' : 'stock.move')}
      onPress={getLink('ShipmentForm', { sourceType: 'stack', sourceId: stackId, destType })}
    />
  );
}

function StackOverview({ stack, isNew }: { stack: StackItem; isNew: boolean }): ReactElement {
  const { t } = useTranslation();
  const getLink = useLinks();
  const canManage = usePermission('manage_stock');
  const canShip = usePermission('manage_shipments') && stack.qty > 0;
  const canSell = usePermission('view_finance');
  const { id, name, warehouseName, product } = stack;
  const qtyText = useFormatter().formatQuantity(stack.qty, product.unit);
  const reasons: StockAdjustmentReason[] = isNew ? ['opening'] : ['recount', 'loss'];
  return (
    <>
      <HeaderAction label={t('common.edit')} onPress={getLink('StackForm', { id })} />
      <DetailHeading
        title={name}
        subtitle={joinDetails(warehouseName, product.name)}
        badge={<ArchivedBadge record={stack} />}
      />
      <Card>
        <Row isSpread isWrapping accessible aria-label={`${t('stock.inStock')} ${qtyText}`}>
          <Typography tone="muted">{t('stock.inStock')}</Typography>
          <Typography variant="figure">{qtyText}</Typography>
        </Row>
        {canManage && (
          <Row>
            {reasons.map((reason) => (
              <Button
                key={reason}
                isFlexible
                kind="outline"
                size="small"
                icon={ADJUSTMENT_ICONS[reason]}
                label={t(`stock.reasons.${reason}`)}
                onPress={getLink('StockAdjustment', { stackId: id, reason })}
              />
            ))}
          </Row>
        )}
        {canShip && canSell && <ShipButton stackId={id} destType="stack" />}
      </Card>
      {canShip && !canSell && <Notice tone="info" text={t('shipments.cannotSell')} />}
      <OpenShipmentsSection stackId={id} />
      <Section title={t('stock.movements')} />
    </>
  );
}

function StackDetail({ stack }: { stack: StackItem }): ReactElement {
  const { t } = useTranslation();
  const getLink = useLinks();
  const canShip = usePermission('manage_shipments');
  const canSell = usePermission('view_finance');
  const movements = useStockMovements(stack.id);
  const [openAdjustment, setOpenAdjustment] = useState<MovementItem>();
  const { unit } = stack.product;
  return (
    <Column isFlexible>
      <RecordList
        list={movements}
        header={<StackOverview stack={stack} isNew={movements.result.data?.length === 0} />}
        renderItem={(movement) => (
          <MovementRow
            movement={movement}
            unit={unit}
            onPress={
              movement.refType === 'shipment'
                ? getLink('ShipmentDetail', { id: movement.refId })
                : () => setOpenAdjustment(movement)
            }
          />
        )}
        emptyState={{
          icon: 'layers-outline',
          title: t('stock.noMovements'),
          message: t('stock.noMovementsHint'),
        }}
      />
      {canShip && stack.qty > 0 && (
        <ScreenFooter>
          <ShipButton stackId={stack.id} destType={canSell ? 'customer' : 'stack'} isMain />
        </ScreenFooter>
      )}
      {openAdjustment && (
        <AdjustmentSheet
          movement={openAdjustment}
          unit={unit}
          onClose={() => setOpenAdjustment(undefined)}
        />
      )}
    </Column>
  );
}

export function StackDetailScreen({ route }: ScreenProps<'StackDetail'>): ReactElement | null {
  const result = useStackDetail(route.params.id);
  const { isDeleted } = useCloseOnDeletion(result);
  if (isDeleted) return null;
  return <QueryView result={result}>{(stack) => <StackDetail stack={stack} />}</QueryView>;
}
