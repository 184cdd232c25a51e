import { useState, type ReactElement } from 'react';

import { DEFAULT_DIRECTORY_FILTER, DirectoryView } from '@/components/records/directory-view';
import { ProductCard } from '@/components/seasons/product-card';
import { ProductPresets } from '@/components/seasons/product-presets';
import { useLinks } from '@/hooks/use-app-navigation';
import { useProductList } from '@/hooks/use-seasons';

export function SeasonsScreen(): ReactElement {
  const getLink = useLinks();
  const [filter, setFilter] = useState(DEFAULT_DIRECTORY_FILTER);
  const addProduct = getLink('ProductForm');
  return (
    <DirectoryView
      collection="products"
      icon="barley"
      list={useProductList(filter)}
      filter={filter}
      onFilterChange={setFilter}
      header={addProduct && <ProductPresets />}
      renderItem={(product) => <ProductCard product={product} />}
      onAdd={addProduct}
    />
  );
}
