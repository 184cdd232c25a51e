import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup, Column } from '@/components/design-system';
import { MemberPickerField, TextField } from '@/components/forms';
import { useRecentVehicles } from '@/hooks/use-shipments';
import { getPlateKey } from '@/lib/plates';

import type { ShipmentForm } from './shipment-form-values';

/** The plate and driver. One tap on a recent plate fills in both. */
export function VehicleFields({
  form: { control, setValue },
}: {
  form: ShipmentForm;
}): ReactElement {
  const { t } = useTranslation();
  const { data: vehicles = [] } = useRecentVehicles();
  const plateKey = getPlateKey(useWatch({ control, name: 'plate' }));

  function selectVehicle(index: number): void {
    setValue('plate', vehicles[index].plate, { shouldDirty: true, shouldValidate: true });
    setValue('driverId', vehicles[index].driverId, { shouldDirty: true });
  }

  return (
    <>
      <Column gap="xs">
        <TextField
          control={control}
          name="plate"
          label={t('fields.plate')}
          preset="code"
          isRequired
        />
        {vehicles.length > 0 && (
          <ChipGroup
            choices={vehicles.map(({ plate }, index) => ({ value: index, label: plate }))}
            value={vehicles.findIndex(({ plate }) => getPlateKey(plate) === plateKey)}
            onChange={selectVehicle}
          />
        )}
      </Column>
      <MemberPickerField control={control} name="driverId" label={t('shipments.driver')} />
    </>
  );
}
