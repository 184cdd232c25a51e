import { sumQuantities } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, QueryView, RowGroup, ValueRow } from '@/components/design-system';
import { useFormatter } from '@/contexts/session-context';
import { useLoadedQty } from '@/hooks/use-shipments';
import type { JobItem } from '@/services/database/queries/job-queries';

/** Warns when the loads of `job`, with an unsaved load of `addedQty`, exceed its production. */
export function ExcessLoadNotice({
  job,
  addedQty = 0,
}: {
  job: JobItem;
  addedQty?: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { data: loadedQty = 0 } = useLoadedQty(job.id);
  const excessQty = sumQuantities([loadedQty, addedQty, -job.producedQty]);
  if (excessQty <= 0) return null;
  const qty = formatter.formatQuantity(excessQty, job.product.unit);
  return <Notice tone="warning" text={t('shipments.field.exceeded', { qty })} />;
}

export function JobLoadSummary({ job }: { job: JobItem }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const formatQty = (qty: number): string => formatter.formatQuantity(qty, job.product.unit);
  return (
    <QueryView result={useLoadedQty(job.id)}>
      {(loadedQty) => (
        <>
          <RowGroup>
            <ValueRow label={t('shipments.field.loaded')} value={formatQty(loadedQty)} />
            <ValueRow
              label={t('shipments.field.remaining')}
              value={formatQty(Math.max(0, sumQuantities([job.producedQty, -loadedQty])))}
            />
          </RowGroup>
          <ExcessLoadNotice job={job} />
        </>
      )}
    </QueryView>
  );
}
