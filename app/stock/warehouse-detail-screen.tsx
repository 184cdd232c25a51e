import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DetailHeading,
  MenuRow,
  QueryView,
  RecordRow,
  RowGroup,
  RefreshableScreen,
  Section,
  Typography,
  ValueRow,
} from '@/components/design-system';
import { HeaderAction } from '@/components/navigation/header-action';
import { ArchivedBadge } from '@/components/records/archived-badge';
import { LocationMap } from '@/components/stock/location-map';
import { useFormatter } from '@/contexts/session-context';
import { useLinks, type ScreenProps } from '@/hooks/use-app-navigation';
import { useCloseOnDeletion } from '@/hooks/use-close-on-deletion';
import { useExternalApps } from '@/hooks/use-external-apps';
import { usePermission } from '@/hooks/use-permission';
import { useWarehouseDetail } from '@/hooks/use-stock';
import { formatCoordinates } from '@/lib/coordinates';
import type { WarehouseItem } from '@/services/database/queries/stock-queries';

function WarehouseDetail({ warehouse }: { warehouse: WarehouseItem }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getLink = useLinks();
  const canManage = usePermission('manage_stock');
  const { openDirections } = useExternalApps();
  const { id, name, location, stacks, totals } = warehouse;
  return (
    <RefreshableScreen
      footer={
        canManage && (
          <Button
            size="large"
            icon="add"
            label={t('records.add.stacks')}
            onPress={getLink('StackForm', { warehouseId: id })}
          />
        )
      }
    >
      <HeaderAction label={t('common.edit')} onPress={getLink('WarehouseForm', { id })} />
      <DetailHeading title={name} badge={<ArchivedBadge record={warehouse} />} />
      <RowGroup>
        {totals.map(({ product, qty }) => (
          <ValueRow
            key={product.id}
            label={product.name}
            value={formatter.formatQuantity(qty, product.unit)}
          />
        ))}
      </RowGroup>
      <Section
        title={t('stock.stacks')}
        emptyText={t(canManage ? 'records.empty.stacks' : 'records.emptyReadOnly')}
      >
        {stacks.map((stack) => (
          <RecordRow
            key={stack.id}
            icon="layers-outline"
            title={stack.name}
            details={[stack.product.name]}
            trailing={
              <>
                <Typography variant="bodyStrong">
                  {formatter.formatQuantity(stack.qty, stack.product.unit)}
                </Typography>
                <ArchivedBadge record={stack} />
              </>
            }
            onPress={getLink('StackDetail', { id: stack.id })}
          />
        ))}
      </Section>
      <Section title={t('stock.location')}>
        <LocationMap key={formatCoordinates(location)} location={location} />
        <RowGroup>
          <MenuRow
            icon="navigate-outline"
            title={t('stock.directions')}
            details={[formatCoordinates(location)]}
            onPress={() => openDirections(location)}
          />
        </RowGroup>
      </Section>
    </RefreshableScreen>
  );
}

export function WarehouseDetailScreen({
  route,
}: ScreenProps<'WarehouseDetail'>): ReactElement | null {
  const result = useWarehouseDetail(route.params.id);
  const { isDeleted } = useCloseOnDeletion(result);
  if (isDeleted) return null;
  return (
    <QueryView result={result}>
      {(warehouse) => <WarehouseDetail warehouse={warehouse} />}
    </QueryView>
  );
}
