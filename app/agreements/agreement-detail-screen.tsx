import { getSettlementBlocker } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { VarianceSummary } from '@/components/agreements/variance-summary';
import {
  Button,
  Card,
  DetailHeading,
  MenuRow,
  Notice,
  QueryView,
  RowGroup,
  RefreshableScreen,
  Section,
  StatusBadge,
  ValueRow,
} from '@/components/design-system';
import { HeaderAction } from '@/components/navigation/header-action';
import { useFormatter } from '@/contexts/session-context';
import { useAgreementDetail, useRateText } from '@/hooks/use-agreements';
import { useLinks, type ScreenProps } from '@/hooks/use-app-navigation';
import { joinDetails } from '@/lib/formatter';
import type { AgreementDetail } from '@/services/database/queries/agreement-queries';

function AgreementDetailView({ agreement }: { agreement: AgreementDetail }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getLink = useLinks();
  const rate = useRateText(agreement.pricePerM2);
  const { id, farmerId, amount, variance, notes, cancelledAt } = agreement;
  const blocker = variance && getSettlementBlocker(variance);
  const openSettlement = variance && getLink('SettleAgreement', { id });
  return (
    <RefreshableScreen
      footer={
        openSettlement &&
        !blocker && (
          <Button size="large" label={t('agreements.settlement.title')} onPress={openSettlement} />
        )
      }
    >
      <HeaderAction
        label={t('common.edit')}
        onPress={cancelledAt ? undefined : getLink('AgreementForm', { id, farmerId })}
      />
      <DetailHeading
        title={joinDetails(agreement.productName, agreement.seasonName)}
        subtitle={t(`agreements.directions.${agreement.paymentDirection}`)}
        badge={cancelledAt && <StatusBadge tone="danger" label={t('agreements.cancelled')} />}
      />
      {variance && (
        <Card>
          <VarianceSummary variance={variance} />
        </Card>
      )}
      {openSettlement && blocker && (
        <Notice tone="info" text={t(`agreements.settlement.blockers.${blocker}`)} />
      )}
      <RowGroup>
        <ValueRow
          label={t('fields.farmerId')}
          value={agreement.farmer.name}
          onPress={getLink('FarmerDetail', { id: farmerId })}
        />
        {rate && <ValueRow label={t('agreements.rate')} value={rate} />}
        {amount && <ValueRow label={t('fields.amount')} value={formatter.formatMoney(amount)} />}
        <ValueRow
          label={t('fields.date')}
          value={formatter.formatInstantDate(agreement.createdAt)}
        />
        {notes && <ValueRow label={t('fields.notes')} value={notes} />}
      </RowGroup>
      <Section title={t('parcels.title')}>
        <RowGroup>
          {agreement.parcels.map((parcel) => (
            <MenuRow
              key={parcel.id}
              icon="vector-polygon"
              title={parcel.name}
              details={[formatter.formatArea(parcel.areaM2)]}
              onPress={getLink('ParcelDetail', { id: parcel.id })}
            />
          ))}
        </RowGroup>
      </Section>
      {!cancelledAt && (
        <Button
          kind="dangerTinted"
          icon="close-circle-outline"
          label={t('agreements.cancellation.title')}
          onPress={getLink('CancelAgreement', { id })}
        />
      )}
    </RefreshableScreen>
  );
}

export function AgreementDetailScreen({ route }: ScreenProps<'AgreementDetail'>): ReactElement {
  return (
    <QueryView result={useAgreementDetail(route.params.id)}>
      {(agreement) => <AgreementDetailView agreement={agreement} />}
    </QueryView>
  );
}
