import type { MutationInput, MutationName, MutationRequest } from '@windrow/domain';

import { useMutationQueue } from './use-mutations';

type EntityNameOf<Name> = Name extends `create${infer Entity}` ? Entity : never;
type EntityName = EntityNameOf<MutationName>;
type CreateFields<Entity extends EntityName> = Omit<MutationInput<`create${Entity}`>, 'id'>;

/** Returns a form's `onSubmit`. It updates the changed fields of `record`, or creates the record `id`. */
export function useSaveRecord<Entity extends EntityName>(
  entityName: Entity,
  id: string,
  record: object | undefined,
): (values: CreateFields<Entity>, changedValues: Partial<CreateFields<Entity>>) => Promise<void> {
  const queue = useMutationQueue();
  return async (values, changedValues) => {
    if (record && Object.keys(changedValues).length === 0) return;
    const request = record
      ? { name: `update${entityName}`, input: { id, ...changedValues } }
      : { name: `create${entityName}`, input: { id, ...values } };
    await queue.submitMutations([request as MutationRequest]);
  };
}
