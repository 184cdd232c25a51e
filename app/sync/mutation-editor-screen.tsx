import { MUTATIONS, type ArchivableCollection } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { DetailHeading } from '@/components/design-system';
import {
  DateField,
  FormScreen,
  NumberField,
  RecordPickerField,
  TextField,
} from '@/components/forms';
import { listInputFields, type InputField } from '@/components/sync/input-fields';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useMutationQueue } from '@/hooks/use-mutations';
import { useSchemaForm } from '@/hooks/use-schema-form';
import type { OutboxEntry } from '@/services/database/schema';

type Input = OutboxEntry['input'];
type ReferenceName =
  | 'farmerId'
  | 'parcelId'
  | 'seasonId'
  | 'machineId'
  | 'warehouseId'
  | 'stackId'
  | 'sourceId'
  | 'destId'
  | 'partyId';

function listReferenceFields(input: Input): [ReferenceName, ArchivableCollection][] {
  const references: [ReferenceName, ArchivableCollection][] = [
    ['farmerId', 'farmers'],
    ['parcelId', 'parcels'],
    ['seasonId', 'seasons'],
    ['machineId', 'machines'],
    ['warehouseId', 'warehouses'],
    ['stackId', 'stacks'],
    ['destId', input.destType === 'stack' ? 'stacks' : 'customers'],
    ['partyId', input.partyType === 'farmer' ? 'farmers' : 'customers'],
  ];
  if (input.sourceType === 'stack') references.unshift(['sourceId', 'stacks']);
  return references.filter(([name]) => name in input);
}

/** Edits the input of a rejected mutation of any kind, and retries it. */
export function MutationEditorScreen({
  route: { params },
}: ScreenProps<'MutationEditor'>): ReactElement {
  const { t } = useTranslation();
  const queue = useMutationQueue();
  const { control, submission } = useSchemaForm({
    schema: MUTATIONS[params.name].inputSchema as z.ZodType<Input, Input>,
    defaultValues: params.input as object,
    onSubmit: (input) => queue.retryMutation(params.id, input),
  });

  function renderField({ name, kind }: InputField): ReactElement {
    const props = { control, name, label: t(`fields.${name}`) };
    if (kind === 'text') return <TextField key={name} {...props} />;
    return kind === 'date' ? (
      <DateField key={name} {...props} />
    ) : (
      <NumberField key={name} kind={kind} {...props} />
    );
  }

  return (
    <FormScreen submission={submission} submitLabel={t('sync.saveAndRetry')}>
      <DetailHeading title={t(`mutations.${params.name}`)} />
      {listReferenceFields(params.input).map(([name, collection]) => (
        <RecordPickerField
          key={name}
          control={control}
          name={name}
          collection={collection}
          label={t(`fields.${name}`)}
        />
      ))}
      {listInputFields(params.input).map(renderField)}
    </FormScreen>
  );
}
