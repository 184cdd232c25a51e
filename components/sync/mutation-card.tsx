import { DECIMAL_PLACES } from '@windrow/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, Typography } from '@/components/design-system';
import { useFormatter } from '@/contexts/session-context';
import { joinDetails, type Formatter } from '@/lib/formatter';
import type { OutboxItem } from '@/services/database/queries/sync-queries';

import { listInputFields, type InputField } from './input-fields';

function formatInputValue(formatter: Formatter, kind: InputField['kind'], value: string): string {
  if (kind === 'text') return value;
  if (kind === 'date') return formatter.formatDate(value);
  return kind === 'quantity'
    ? formatter.formatNumber(value)
    : formatter.formatMoney(value, DECIMAL_PLACES[kind]);
}

/** `describeMutation` returns a title, followed by lines that state what the user entered. */
export function useMutationDescription(): (item: OutboxItem) => string[] {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return ({ name, input, recordLabels, createdAt }) => [
    t(`mutations.${name}`),
    joinDetails(...recordLabels, formatter.formatDateTime(createdAt)),
    ...listInputFields(input)
      .filter((field) => input[field.name] !== null && input[field.name] !== '')
      .map(
        (field) =>
          `${t(`fields.${field.name}`)}: ${formatInputValue(formatter, field.kind, String(input[field.name]))}`,
      ),
  ];
}

export function MutationCard({
  item,
  children,
}: {
  item: OutboxItem;
  children?: ReactNode;
}): ReactElement {
  const describeMutation = useMutationDescription();
  const [title, ...lines] = describeMutation(item);
  return (
    <Card>
      <Column>
        <Typography variant="bodyStrong">{title}</Typography>
        {lines.map((line) => (
          <Typography key={line} variant="small" tone="muted">
            {line}
          </Typography>
        ))}
      </Column>
      {children}
    </Card>
  );
}
