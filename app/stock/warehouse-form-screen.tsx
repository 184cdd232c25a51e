import { getBoundsCenter, nameSchema, warehouseFieldsSchema, type Parcel } from '@windrow/domain';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice, QueryView } from '@/components/design-system';
import { FormScreen, TextField } from '@/components/forms';
import { FormRecordLoader, type RecordFormProps } from '@/components/records/form-record-loader';
import { RemoveRecordButton } from '@/components/records/remove-record-button';
import { LocationMap } from '@/components/stock/location-map';
import { useServices } from '@/contexts/services-context';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useActiveParcels } from '@/hooks/use-parcels';
import { useSaveRecord } from '@/hooks/use-save-record';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { formatCoordinates, parseCoordinates } from '@/lib/coordinates';
import { getViewportForPolygons } from '@/lib/map-bounds';

const warehouseFormSchema = warehouseFieldsSchema.extend({
  location: nameSchema
    .refine(parseCoordinates, 'invalid_value')
    .transform(parseCoordinates)
    .pipe(warehouseFieldsSchema.shape.location),
});

interface WarehouseFormProps extends RecordFormProps<'warehouses'> {
  parcels: Parcel[];
  onSaved?: () => void;
}

function WarehouseForm({ id, record, parcels, onSaved }: WarehouseFormProps): ReactElement {
  const { t } = useTranslation();
  const hasMap = useServices().MapComponent !== null;
  const [defaultLocation] = useState(() => {
    if (record) return formatCoordinates(record.location);
    if (hasMap || parcels.length === 0) return '';
    // Without a map to tap, the centre of the group's parcels is the suggestion.
    return formatCoordinates(
      getBoundsCenter(getViewportForPolygons(parcels.map(({ geometry }) => geometry))),
    );
  });
  const { control, setValue, submission } = useSchemaForm({
    schema: warehouseFormSchema,
    defaultValues: { name: record?.name ?? '', location: defaultLocation },
    onSubmit: useSaveRecord('Warehouse', id, record),
  });
  return (
    <FormScreen submission={submission} onSaved={onSaved}>
      <TextField control={control} name="name" label={t('fields.name')} isRequired />
      <Notice tone="brand" text={t(hasMap ? 'stock.mapHint' : 'stock.noMapHint')} />
      <LocationMap
        location={parseCoordinates(useWatch({ control, name: 'location' }))}
        parcels={parcels}
        onPress={(location) =>
          setValue('location', formatCoordinates(location), {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      />
      <TextField
        control={control}
        name="location"
        label={t('stock.location')}
        preset="code"
        isRequired
      />
      {record && <RemoveRecordButton collection="warehouses" record={record} />}
    </FormScreen>
  );
}

export function WarehouseFormScreen({
  route: { params },
  navigation,
}: ScreenProps<'WarehouseForm'>): ReactElement {
  return (
    <QueryView result={useActiveParcels()}>
      {(parcels) => (
        <FormRecordLoader collection="warehouses" params={params}>
          {(props) => (
            <WarehouseForm
              {...props}
              parcels={parcels}
              onSaved={
                params ? undefined : () => navigation.replace('WarehouseDetail', { id: props.id })
              }
            />
          )}
        </FormRecordLoader>
      )}
    </QueryView>
  );
}
