import type { Product, ShipmentSourceType } from '@windrow/domain';
import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '@/components/design-system';
import {
  NumberField,
  PickerField,
  SubmitButton,
  useFormNavigation,
  type PickerOption,
} from '@/components/forms';
import { FreshQueryView } from '@/components/forms/fresh-query-view';
import { ExcessLoadNotice } from '@/components/jobs/job-load-summary';
import { LoadSummary } from '@/components/shipments/load-summary';
import { PriceFields } from '@/components/shipments/price-fields';
import { buildStackOption, RouteFields } from '@/components/shipments/route-fields';
import {
  resolvePriceUnit,
  shipmentFormSchema,
  type ShipmentFormValues,
} from '@/components/shipments/shipment-form-values';
import { VehicleFields } from '@/components/shipments/vehicle-fields';
import { useFormatter } from '@/contexts/session-context';
import { useAppNavigation, type RouteParams, type ScreenProps } from '@/hooks/use-app-navigation';
import { useJobDetail, useSourceJobs } from '@/hooks/use-jobs';
import { useMutationQueue } from '@/hooks/use-mutations';
import { usePermission } from '@/hooks/use-permission';
import { useRecordId } from '@/hooks/use-record-id';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useRecentVehicles } from '@/hooks/use-shipments';
import { useAllStacks } from '@/hooks/use-stock';
import { joinDetails } from '@/lib/formatter';
import type { SourceJob } from '@/services/database/queries/job-queries';
import type { Vehicle } from '@/services/database/queries/shipment-prefill-queries';
import type { StackItem } from '@/services/database/queries/stock-queries';

interface NewShipmentFormProps {
  jobs: SourceJob[];
  stacks: StackItem[];
  lastVehicle: Vehicle | undefined;
  params: RouteParams['ShipmentForm'];
}

function buildJobOption({
  id,
  parcelName,
  farmerName,
  product,
  seasonName,
}: SourceJob): PickerOption {
  return { id, label: parcelName, detail: joinDetails(farmerName, product.name, seasonName) };
}

function NewShipmentForm({
  jobs,
  stacks,
  lastVehicle,
  params,
}: NewShipmentFormProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const queue = useMutationQueue();
  const canSell = usePermission('view_finance');
  const id = useRecordId();
  const findProduct = (sourceId?: string): Product | undefined =>
    [...jobs, ...stacks].find((source) => source.id === sourceId)?.product;
  const getSourceType = (sourceId: string): ShipmentSourceType =>
    stacks.some((stack) => stack.id === sourceId) ? 'stack' : 'job';

  function createShipment({ unitPrice, priceUnit, ...fields }: ShipmentFormValues): Promise<void> {
    const price = fields.destType === 'customer' && {
      unitPrice,
      priceUnit: resolvePriceUnit(priceUnit, findProduct(fields.sourceId)?.unit),
    };
    return queue.submitMutation('createShipment', { id, ...fields, ...price });
  }

  const form = useSchemaForm({
    schema: shipmentFormSchema,
    defaultValues: {
      sourceType: params?.sourceType ?? 'job',
      sourceId: params?.sourceId ?? '',
      productId: findProduct(params?.sourceId)?.id ?? '',
      destType: canSell ? (params?.destType ?? 'customer') : 'stack',
      destId: params?.destId ?? '',
      unitPrice: null,
      priceUnit: 'bale',
      plate: lastVehicle?.plate ?? '',
      driverId: lastVehicle?.driverId ?? null,
    },
    onSubmit: createShipment,
  });
  useFormNavigation(form.submission, () => navigation.replace('ShipmentDetail', { id }));
  const { control, getValues, setValue } = form;
  const [sourceId, qty] = useWatch({ control, name: ['sourceId', 'qty'] });
  const { data: sourceJob } = useJobDetail(sourceId);
  const sourceStack = stacks.find((stack) => stack.id === sourceId);
  const product = findProduct(sourceId);
  const sourceOptions = useMemo(
    () => [
      ...jobs.filter(({ state }) => state === 'in_progress').map(buildJobOption),
      ...stacks
        .filter((stack) => stack.status === 'active' || stack === sourceStack)
        .map((stack) => buildStackOption(stack, formatter)),
      ...jobs.filter(({ state }) => state !== 'in_progress').map(buildJobOption),
    ],
    [jobs, stacks, sourceStack, formatter],
  );

  function handleSourceChange([nextSourceId]: string[]): void {
    const productId = findProduct(nextSourceId)?.id ?? '';
    const destStack = stacks.find((stack) => stack.id === getValues('destId'));
    setValue('sourceType', getSourceType(nextSourceId));
    setValue('productId', productId);
    if (destStack && (destStack.id === nextSourceId || destStack.productId !== productId)) {
      setValue('destId', '');
    }
  }

  return (
    <ScrollScreen
      footer={
        <>
          {product && <LoadSummary form={form} unit={product.unit} />}
          <SubmitButton submission={form.submission} />
        </>
      }
    >
      <RouteFields
        form={form}
        product={product}
        sourceField={
          <PickerField
            control={control}
            name="sourceId"
            label={t('fields.sourceId')}
            hint={sourceOptions.length === 0 ? t('shipments.noSources') : undefined}
            isRequired
            options={sourceOptions}
            onSelectionChange={handleSourceChange}
          />
        }
      />
      <NumberField
        control={control}
        name="qty"
        kind="quantity"
        label={t('fields.qty')}
        unit={product && t(`common.units.${product.unit}`)}
        hint={
          sourceStack &&
          t('shipments.inStock', {
            qty: formatter.formatQuantity(sourceStack.qty, sourceStack.product.unit),
          })
        }
        isRequired
      />
      {sourceJob && qty > 0 && !form.submission.isSaved && (
        <ExcessLoadNotice job={sourceJob} addedQty={qty} />
      )}
      <PriceFields form={form} unit={product?.unit} />
      <VehicleFields form={form} />
    </ScrollScreen>
  );
}

export function ShipmentFormScreen({ route }: ScreenProps<'ShipmentForm'>): ReactElement {
  const stacksResult = useAllStacks();
  const vehiclesResult = useRecentVehicles();
  return (
    <FreshQueryView result={useSourceJobs()}>
      {(jobs) => (
        <FreshQueryView result={stacksResult}>
          {(stacks) => (
            <FreshQueryView result={vehiclesResult}>
              {(vehicles) => (
                <NewShipmentForm
                  jobs={jobs}
                  stacks={stacks}
                  lastVehicle={vehicles.at(0)}
                  params={route.params}
                />
              )}
            </FreshQueryView>
          )}
        </FreshQueryView>
      )}
    </FreshQueryView>
  );
}
