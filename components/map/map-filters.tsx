import type { Season } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, Column, Typography } from '@/components/design-system';
import type { MapFilterControl } from '@/hooks/use-map-filter';
import { joinDetails } from '@/lib/formatter';

export function MapFilters({
  filter: { productId, seasonId },
  products,
  seasons,
  setFilter,
}: MapFilterControl): ReactElement | null {
  const { t } = useTranslation();
  if (products.length === 0) return null;

  function getSeasonLabel(season: Season): string {
    if (productId || products.length === 1) return season.name;
    return joinDetails(products.find(({ id }) => id === season.productId)?.name, season.name);
  }

  return (
    <Column gap="md">
      <Typography role="heading" variant="smallStrong">
        {t('map.filters.title')}
      </Typography>
      <ChipGroup
        choices={[
          { value: undefined, label: t('map.filters.allProducts') },
          ...products.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={productId}
        onChange={(id) => setFilter({ productId: id })}
      />
      <ChipGroup
        choices={[
          { value: undefined, label: t('map.filters.allSeasons') },
          ...seasons.map((season) => ({ value: season.id, label: getSeasonLabel(season) })),
        ]}
        value={seasonId}
        onChange={(id) => setFilter({ productId, seasonId: id })}
      />
    </Column>
  );
}
