import { DECIMAL_PLACES } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, Row, StatusBadge, Typography } from '@/components/design-system';
import { useFormatter } from '@/contexts/session-context';
import { joinDetails } from '@/lib/formatter';
import type { AgreementItem } from '@/services/database/queries/agreement-queries';

import { VarianceSummary } from './variance-summary';

export function AgreementCard({ agreement }: { agreement: AgreementItem }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { amount, pricePerM2, variance } = agreement;
  const rate = pricePerM2 && `${formatter.formatMoney(pricePerM2, DECIMAL_PLACES.areaRate)}/m²`;
  return (
    <Card>
      <Row isSpread>
        <Column isFlexible>
          <Typography variant="bodyStrong">
            {joinDetails(agreement.productName, agreement.seasonName)}
          </Typography>
          <Typography variant="small" tone="muted">
            {joinDetails(t(`agreements.directions.${agreement.paymentDirection}`), rate)}
          </Typography>
        </Column>
        {agreement.cancelledAt && <StatusBadge tone="danger" label={t('agreements.cancelled')} />}
        {!agreement.cancelledAt && amount && (
          <Typography variant="subheading">{formatter.formatMoney(amount)}</Typography>
        )}
      </Row>
      {variance && <VarianceSummary variance={variance} />}
      {agreement.notes ? (
        <Typography variant="small" tone="muted">
          {agreement.notes}
        </Typography>
      ) : null}
    </Card>
  );
}
