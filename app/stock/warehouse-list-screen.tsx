import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordRow } from '@/components/design-system';
import { DEFAULT_DIRECTORY_FILTER, DirectoryView } from '@/components/records/directory-view';
import { useFormatter } from '@/contexts/session-context';
import { useLinks } from '@/hooks/use-app-navigation';
import { useWarehouseList } from '@/hooks/use-stock';
import { joinDetails } from '@/lib/formatter';

export function WarehouseListScreen(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getLink = useLinks();
  const [filter, setFilter] = useState(DEFAULT_DIRECTORY_FILTER);
  return (
    <DirectoryView
      collection="warehouses"
      icon="warehouse"
      list={useWarehouseList(filter)}
      filter={filter}
      onFilterChange={setFilter}
      renderItem={({ id, name, totals }) => (
        <RecordRow
          icon="warehouse"
          title={name}
          details={
            totals.length > 0
              ? totals.map(({ product, qty }) =>
                  joinDetails(formatter.formatQuantity(qty, product.unit), product.name),
                )
              : [t('stock.noStock')]
          }
          onPress={getLink('WarehouseDetail', { id })}
        />
      )}
      onAdd={getLink('WarehouseForm')}
    />
  );
}
