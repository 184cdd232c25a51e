import type { CalendarDate, Language } from '@windrow/domain';
import type { ReactElement } from 'react';
import { Calendar, LocaleConfig, type DateData } from 'react-native-calendars';

import { Icon, Touchable, Typography } from '@/components/design-system';
import { FONT_FAMILIES, RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/design-tokens';
import { useFormatter } from '@/contexts/session-context';
import { createStyleHook, useTheme } from '@/contexts/theme-context';
import { useToday } from '@/hooks/use-today';
import { LOCALE_TAGS } from '@/lib/formatter';

const MONDAY = 1;

/** Sets the library's global locale. Call it before a `MonthCalendar` mounts. */
export function setCalendarLanguage(language: Language): void {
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

interface CalendarDayProps {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean; today?: boolean };
  onPress?(date: DateData): void;
}

/** Replaces the library's day, which is 32 points wide and has English screen reader text. */
function CalendarDay({ date, state, marking, onPress }: CalendarDayProps): ReactElement | null {
  const styles = useStyles();
  const { dayNames, monthNames } = LocaleConfig.locales[useFormatter().language];
  if (!date) return null;
  const dayName = dayNames[new Date(date.timestamp).getUTCDay()];
  const isSelected = Boolean(marking?.selected);
  return (
    <Touchable
      aria-label={`${dayName} ${date.day} ${monthNames[date.month - 1]} ${date.year}`}
      aria-selected={isSelected}
      style={[styles.day, marking?.today && styles.today, isSelected && styles.selectedDay]}
      onPress={() => onPress?.(date)}
    >
      <Typography
        variant={state === 'disabled' ? 'body' : 'bodyStrong'}
        style={[state === 'disabled' && styles.otherMonthText, isSelected && styles.selectedText]}
      >
        {date.day}
      </Typography>
    </Touchable>
  );
}

export function MonthCalendar({
  date,
  onSelect,
}: {
  date: CalendarDate | null;
  onSelect(date: CalendarDate): void;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const today = useToday();
  return (
    <Calendar
      initialDate={date ?? today}
      firstDay={MONDAY}
      showSixWeeks
      markedDates={{ [today]: { today: true }, ...(date && { [date]: { selected: true } }) }}
      dayComponent={CalendarDay}
      renderArrow={(direction) => (
        <Icon name={direction === 'left' ? 'chevron-back' : 'chevron-forward'} size={28} />
      )}
      onDayPress={({ dateString }) => onSelect(dateString)}
      style={styles.calendar}
      theme={{
        weekVerticalMargin: 0,
        calendarBackground: colors.surface,
        monthTextColor: colors.text,
        textSectionTitleColor: colors.mutedText,
        textMonthFontFamily: FONT_FAMILIES.semibold,
        textDayHeaderFontFamily: FONT_FAMILIES.semibold,
      }}
    />
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  // Seven touch targets need part of the sheet's padding on a 360-point screen.
  calendar: { marginHorizontal: -SPACING.md },
  day: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  today: { borderWidth: 1, borderColor: tones.brand.solid },
  selectedDay: { backgroundColor: tones.brand.solid },
  selectedText: { color: tones.brand.onSolid },
  otherMonthText: { color: colors.softText },
}));
