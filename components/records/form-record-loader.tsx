import type { Collection, RecordOf } from '@windrow/domain';
import type { ReactNode } from 'react';

import { FreshQueryView } from '@/components/forms';
import type { RecordFormParams } from '@/hooks/use-app-navigation';
import { useRecordId } from '@/hooks/use-record-id';
import { useRecord } from '@/hooks/use-records';

/** `record` is absent when the form creates the record `id`. */
export interface RecordFormProps<C extends Collection> {
  id: string;
  record?: RecordOf<C>;
}

interface FormRecordLoaderProps<C extends Collection> {
  collection: C;
  params: RecordFormParams | undefined;
  children(props: RecordFormProps<C>): ReactNode;
}

/** Mounts a form once its default values are known. */
export function FormRecordLoader<C extends Collection>({
  collection,
  params,
  children,
}: FormRecordLoaderProps<C>): ReactNode {
  const id = useRecordId(params?.id ?? params?.newId);
  const result = useRecord(collection, params?.id);
  if (!params?.id) return children({ id });
  return <FreshQueryView result={result}>{(record) => children({ id, record })}</FreshQueryView>;
}
