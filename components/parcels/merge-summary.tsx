import { calculateMergedVariances, type MergePreview } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { VarianceBadge } from '@/components/agreements/variance-summary';
import { MenuRow, QueryView, RowGroup, Section, ValueRow } from '@/components/design-system';
import { useFormatter } from '@/contexts/session-context';
import { useFarmerLand } from '@/hooks/use-parcels';
import { joinDetails } from '@/lib/formatter';
import type { FarmerLand } from '@/services/database/queries/parcel-queries';

function AgreementChanges({
  preview,
  agreements,
  parcels,
}: FarmerLand & { preview: MergePreview }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const mergedVariances = calculateMergedVariances(preview, agreements, parcels);
  const repointedIds = agreements
    .filter(({ parcelIds }) => parcelIds.some((id) => preview.sourceIds.includes(id)))
    .map(({ id }) => id);
  return (
    <Section title={t('agreements.title')} emptyText={t('parcels.merge.noAgreements')}>
      {agreements.flatMap(({ id, productName, seasonName, contractedM2, variance }) => {
        const mergedVariance = mergedVariances.get(id);
        if (
          !variance ||
          !mergedVariance?.agreementIds.some((comparedId) => repointedIds.includes(comparedId))
        ) {
          return [];
        }
        const agreementCount = mergedVariance.agreementIds.length;
        return (
          <RowGroup key={id}>
            <MenuRow
              icon="document-text-outline"
              title={joinDetails(productName, seasonName)}
              details={[
                `${t('agreements.contractedM2')}: ${formatter.formatArea(contractedM2)}`,
                agreementCount > 1 && t('agreements.comparedTogether', { agreementCount }),
              ]}
            />
            <ValueRow
              label={t('parcels.merge.varianceBefore')}
              value={<VarianceBadge variance={variance} />}
            />
            <ValueRow
              label={t('parcels.merge.varianceAfter')}
              value={<VarianceBadge variance={mergedVariance} />}
            />
          </RowGroup>
        );
      })}
    </Section>
  );
}

/** The area, and the variance of each affected agreement, before and after a merge. */
export function MergeSummary({
  farmerId,
  preview,
}: {
  farmerId: string;
  preview: MergePreview;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <>
      <RowGroup>
        <ValueRow
          label={t('parcels.merge.areaBefore')}
          value={formatter.formatArea(preview.sourceAreaM2)}
        />
        <ValueRow
          label={t('parcels.merge.areaAfter')}
          value={formatter.formatArea(preview.areaM2)}
        />
      </RowGroup>
      <QueryView result={useFarmerLand(farmerId)}>
        {(land) => <AgreementChanges {...land} preview={preview} />}
      </QueryView>
    </>
  );
}
