import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Column,
  Icon,
  Row,
  StatusBadge,
  Touchable,
  Typography,
} from '@/components/design-system';
import { useFormatter } from '@/contexts/session-context';
import { useRateText } from '@/hooks/use-agreements';
import { useLinks } from '@/hooks/use-app-navigation';
import { joinDetails } from '@/lib/formatter';
import type { AgreementItem } from '@/services/database/queries/agreement-queries';

import { VarianceSummary } from './variance-summary';

export function AgreementCard({ agreement }: { agreement: AgreementItem }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { amount, parcelIds, pricePerM2, variance } = agreement;
  const rate = useRateText(pricePerM2);
  const openDetail = useLinks()('AgreementDetail', { id: agreement.id });
  const card = (
    <Card>
      <Column gap="xs">
        <Row isSpread>
          <Typography variant="bodyStrong">
            {joinDetails(agreement.productName, agreement.seasonName)}
          </Typography>
          {openDetail && <Icon name="chevron-forward" size={16} />}
        </Row>
        <Typography variant="small" tone="muted">
          {joinDetails(t(`agreements.directions.${agreement.paymentDirection}`), rate)}
        </Typography>
        <Row isSpread>
          <Typography variant="small" tone="muted">
            {t('agreements.parcelCount', { count: parcelIds.length })}
          </Typography>
          {agreement.cancelledAt && <StatusBadge tone="danger" label={t('agreements.cancelled')} />}
          {!agreement.cancelledAt && amount && (
            <Typography variant="bodyStrong">{formatter.formatMoney(amount)}</Typography>
          )}
        </Row>
      </Column>
      {variance && <VarianceSummary variance={variance} />}
      {agreement.notes ? (
        <Typography variant="small" tone="muted">
          {agreement.notes}
        </Typography>
      ) : null}
    </Card>
  );
  return openDetail ? <Touchable onPress={openDetail}>{card}</Touchable> : card;
}
