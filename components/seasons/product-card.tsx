import type { Season } from '@windrow/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, MenuRow, RowGroup, StatusBadge } from '@/components/design-system';
import { ArchivedBadge } from '@/components/records/archived-badge';
import { useFormatter } from '@/contexts/session-context';
import { useLinks } from '@/hooks/use-app-navigation';
import type { ProductItem } from '@/services/database/queries/season-queries';

export function ProductCard({ product }: { product: ProductItem }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getLink = useLinks();
  const addSeason = getLink('SeasonForm', { productId: product.id });

  function renderBadge(season: Season): ReactNode {
    if (season.active) return <StatusBadge tone="success" label={t('seasons.active')} />;
    return season.status === 'archived' && <ArchivedBadge record={season} />;
  }

  return (
    <RowGroup>
      <MenuRow
        icon="barley"
        title={product.name}
        details={[t(`seasons.countedIn.${product.unit}`)]}
        onPress={getLink('ProductForm', { id: product.id })}
      />
      {product.seasons.map((season) => (
        <MenuRow
          key={season.id}
          icon="calendar-outline"
          tone="neutral"
          title={season.name}
          details={[`${formatter.formatDate(season.start)} – ${formatter.formatDate(season.end)}`]}
          trailing={renderBadge(season)}
          onPress={getLink('SeasonForm', { id: season.id })}
        />
      ))}
      {addSeason && (
        <Button
          kind="text"
          size="small"
          icon="add"
          label={t('records.add.seasons')}
          onPress={addSeason}
        />
      )}
    </RowGroup>
  );
}
