import { normalizeSearchText, type ProductUnit } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, Row, Typography } from '@/components/design-system';
import { useServices } from '@/contexts/services-context';
import { useAction } from '@/hooks/use-action';
import { useMutationQueue } from '@/hooks/use-mutations';
import { useAllRecords } from '@/hooks/use-records';
import { useToday } from '@/hooks/use-today';
import { getCalendarYearSeason } from '@/lib/seasons';

const PRESETS = [
  { key: 'roundBale', unit: 'bale' },
  { key: 'squareBale', unit: 'bale' },
  { key: 'silage', unit: 'tonne' },
] as const;

/** Adds a common product and its season for this year in one tap. */
export function ProductPresets(): ReactElement | null {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const queue = useMutationQueue();
  const runAction = useAction();
  const today = useToday();
  const productKeys = useAllRecords('products').data?.map(({ name }) => normalizeSearchText(name));
  const presets = PRESETS.map(({ key, unit }) => ({ name: t(`seasons.presets.${key}`), unit }));
  if (!productKeys) return null;
  const isAdded = ({ name }: { name: string }): boolean =>
    productKeys.includes(normalizeSearchText(name));
  const addedCount = presets.filter(isAdded).length;
  const hasCustomProduct = productKeys.length > addedCount;
  if (hasCustomProduct || addedCount === presets.length) return null;

  function addProduct(product: { name: string; unit: ProductUnit }): Promise<void> {
    const productId = generateId();
    return queue.submitMutations([
      { name: 'createProduct', input: { id: productId, ...product } },
      {
        name: 'createSeason',
        input: { id: generateId(), productId, ...getCalendarYearSeason(today) },
      },
    ]);
  }

  return (
    <Card>
      <Column>
        <Typography variant="subheading">{t('seasons.presetsTitle')}</Typography>
        <Typography variant="small" tone="muted">
          {t('seasons.presetsHint')}
        </Typography>
      </Column>
      <Row isWrapping>
        {/* An added preset keeps its position, or a double tap would add its neighbour. */}
        {presets.map((preset) => (
          <Button
            key={preset.name}
            kind="tinted"
            size="small"
            icon={isAdded(preset) ? 'checkmark' : 'add'}
            isDisabled={isAdded(preset)}
            label={preset.name}
            onPress={() => runAction(() => addProduct(preset))}
          />
        ))}
      </Row>
    </Card>
  );
}
