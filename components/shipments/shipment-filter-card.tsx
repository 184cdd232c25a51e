import type { CalendarDate } from '@windrow/domain';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, Column, Row } from '@/components/design-system';
import { DateField, PickerField } from '@/components/forms';
import { usePermission } from '@/hooks/use-permission';
import { useRecordOptions } from '@/hooks/use-records';

export interface ShipmentFilterValues {
  customerId: string | null;
  start: CalendarDate | null;
  end: CalendarDate | null;
}

export function ShipmentFilterCard({
  control,
}: {
  control: Control<ShipmentFilterValues>;
}): ReactElement {
  const { t } = useTranslation();
  const canViewCustomers = usePermission('view_finance');
  const { data: customers = [] } = useRecordOptions('customers', {});
  return (
    <Card>
      {canViewCustomers && (
        <PickerField
          control={control}
          name="customerId"
          label={t('fields.customerId')}
          options={customers}
        />
      )}
      <Row gap="md">
        {(['start', 'end'] as const).map((name) => (
          <Column key={name} isFlexible>
            <DateField control={control} name={name} label={t(`fields.${name}`)} />
          </Column>
        ))}
      </Row>
    </Card>
  );
}
