import type { ReactElement } from 'react';

import { FilterStrip } from '@/components/design-system';
import { useRecordOptions } from '@/hooks/use-records';

interface RecordFilterStripProps {
  collection: 'seasons' | 'machines';
  allLabel: string;
  value: string | undefined;
  onChange(id: string | undefined): void;
}

export function RecordFilterStrip({
  collection,
  allLabel,
  ...props
}: RecordFilterStripProps): ReactElement | null {
  const { data: options = [] } = useRecordOptions(collection, {});
  if (options.length === 0) return null;
  const choices = options.map(({ id, label }) => ({ value: id, label }));
  return <FilterStrip {...props} choices={[{ value: undefined, label: allLabel }, ...choices]} />;
}
