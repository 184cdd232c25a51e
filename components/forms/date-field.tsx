import type { CalendarDate, Language } from '@windrow/domain';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Calendar, LocaleConfig } from 'react-native-calendars';

import { BottomSheet, Button, Icon, Row, SelectBox } from '@/components/design-system';
import { FONT_FAMILIES } from '@/constants/design-tokens';
import { useFormatter } from '@/contexts/session-context';
import { useTheme } from '@/contexts/theme-context';
import { useToday } from '@/hooks/use-today';
import { LOCALE_TAGS } from '@/lib/formatter';

import { FieldFrame, type FieldProps } from './field-frame';

const MONDAY = 1;

function setCalendarLanguage(language: Language): void {
  const months = Array.from({ length: 12 }, (_, index) => new Date(2023, index, 15));
  // The library expects Sunday first, and 1 January 2023 is a Sunday.
  const days = Array.from({ length: 7 }, (_, index) => new Date(2023, 0, index + 1, 12));
  const formatDates = (dates: Date[], options: Intl.DateTimeFormatOptions): string[] =>
    dates.map((date) => date.toLocaleDateString(LOCALE_TAGS[language], options));
  LocaleConfig.locales[language] ??= {
    monthNames: formatDates(months, { month: 'long' }),
    monthNamesShort: formatDates(months, { month: 'short' }),
    dayNames: formatDates(days, { weekday: 'long' }),
    dayNamesShort: formatDates(days, { weekday: 'short' }),
  };
  LocaleConfig.defaultLocale = language;
}

export function DateField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const formatter = useFormatter();
  const today = useToday();
  const { field, fieldState } = useController({ control: props.control, name: props.name });
  const date: CalendarDate | null = field.value ?? null;
  const [isOpen, setIsOpen] = useState(false);

  function openCalendar(): void {
    setCalendarLanguage(formatter.language);
    setIsOpen(true);
  }

  function selectDate(nextDate: CalendarDate | null): void {
    field.onChange(nextDate);
    setIsOpen(false);
  }

  return (
    <FieldFrame field={props} error={fieldState.error}>
      <SelectBox
        label={props.label}
        icon="calendar-outline"
        valueText={date ? formatter.formatDate(date) : ''}
        isInvalid={fieldState.invalid}
        onPress={openCalendar}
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
          <Calendar
            initialDate={date ?? today}
            firstDay={MONDAY}
            showSixWeeks
            markedDates={date ? { [date]: { selected: true } } : {}}
            renderArrow={(direction) => (
              <Icon name={direction === 'left' ? 'chevron-back' : 'chevron-forward'} size={28} />
            )}
            onDayPress={({ dateString }) => selectDate(dateString)}
            theme={{
              calendarBackground: colors.surface,
              monthTextColor: colors.text,
              dayTextColor: colors.text,
              textSectionTitleColor: colors.mutedText,
              textDisabledColor: colors.softText,
              todayTextColor: tones.accent.text,
              selectedDayBackgroundColor: tones.brand.solid,
              selectedDayTextColor: tones.brand.onSolid,
              textMonthFontFamily: FONT_FAMILIES.semibold,
              textDayHeaderFontFamily: FONT_FAMILIES.semibold,
              textDayFontFamily: FONT_FAMILIES.regular,
            }}
          />
        </BottomSheet>
      )}
    </FieldFrame>
  );
}
