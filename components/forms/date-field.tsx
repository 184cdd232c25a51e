import type { CalendarDate } from '@windrow/domain';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, Row, SelectBox } from '@/components/design-system';
import { useFormatter } from '@/contexts/session-context';
import { useToday } from '@/hooks/use-today';

import { FieldFrame, type FieldProps } from './field-frame';
import { MonthCalendar } from './month-calendar';

export function DateField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control: props.control, name: props.name });
  const date: CalendarDate | null = field.value ?? null;
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(nextDate: CalendarDate | null): void {
    field.onChange(nextDate);
    setIsOpen(false);
  }

  return (
    <FieldFrame ref={ref} field={props} error={fieldState.error}>
      <SelectBox
        label={props.label}
        icon="calendar-outline"
        valueText={date ? formatter.formatDate(date) : ''}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet
          title={props.label}
          onClose={() => setIsOpen(false)}
          footer={
            <Row>
              {!props.isRequired && (
                <Button
                  isFlexible
                  kind="outline"
                  label={t('common.clear')}
                  onPress={() => selectDate(null)}
                />
              )}
              <Button
                isFlexible
                kind="tinted"
                label={t('common.today')}
                onPress={() => selectDate(today)}
              />
            </Row>
          }
        >
          <MonthCalendar date={date} onSelect={selectDate} />
        </BottomSheet>
      )}
    </FieldFrame>
  );
}
