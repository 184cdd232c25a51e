import type { ArchivableRecord } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusBadge } from '@/components/design-system';

export function ArchivedBadge({ record }: { record: ArchivableRecord }): ReactElement | null {
  const { t } = useTranslation();
  return record.status === 'archived' ? (
    <StatusBadge tone="neutral" label={t('records.statuses.archived')} />
  ) : null;
}
