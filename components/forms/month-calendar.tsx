import type { CalendarDate } from '@windrow/domain';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RoundButton, Row, Touchable, Typography } from '@/components/design-system';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/design-tokens';
import { useFormatter } from '@/contexts/session-context';
import { createStyleHook } from '@/contexts/theme-context';
import { useToday } from '@/hooks/use-today';
import { LOCALE_TAGS } from '@/lib/formatter';

/** Every month fits, so the sheet keeps its height. */
const WEEK_COUNT = 6;

interface MonthCalendarProps {
  date: CalendarDate | null;
  onSelect(date: CalendarDate): void;
}

/** Returns weeks from Monday to Sunday, starting with the one that contains `monthStart`. */
function listWeeks(monthStart: Date): Date[][] {
  const firstDay = startOfISOWeek(monthStart);
  return Array.from({ length: WEEK_COUNT }, (_week, weekIndex) =>
    Array.from({ length: 7 }, (_day, dayIndex) => addDays(firstDay, weekIndex * 7 + dayIndex)),
  );
}

function createFormats(
  localeTag: string,
): Record<'month' | 'weekday' | 'day', Intl.DateTimeFormat> {
  return {
    month: new Intl.DateTimeFormat(localeTag, { month: 'long', year: 'numeric' }),
    weekday: new Intl.DateTimeFormat(localeTag, { weekday: 'short' }),
    day: new Intl.DateTimeFormat(localeTag, {
      weekday: 'long',
      day: 'numeric',
      month: 'long',
      year: 'numeric',
    }),
  };
}

export function MonthCalendar({ date, onSelect }: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const { language } = useFormatter();
  const formats = useMemo(() => createFormats(LOCALE_TAGS[language]), [language]);
  const [monthStart, setMonthStart] = useState(() => startOfMonth(parseISO(date ?? today)));
  const weeks = listWeeks(monthStart);

  function renderDay(day: Date): ReactElement {
    const dayDate = formatISO(day, { representation: 'date' });
    const isSelected = dayDate === date;
    const isInMonth = day.getMonth() === monthStart.getMonth();
    return (
      <Touchable
        key={dayDate}
        aria-label={formats.day.format(day)}
        aria-selected={isSelected}
        style={[styles.day, dayDate === today && styles.today, isSelected && styles.selectedDay]}
        onPress={() => onSelect(dayDate)}
      >
        <Typography
          variant={isInMonth ? 'bodyStrong' : 'body'}
          style={[!isInMonth && styles.otherMonthText, isSelected && styles.selectedText]}
        >
          {day.getDate()}
        </Typography>
      </Touchable>
    );
  }

  return (
    <View style={styles.calendar}>
      <Row isSpread>
        <RoundButton
          icon="chevron-back"
          label={t('common.previousMonth')}
          onPress={() => setMonthStart(addMonths(monthStart, -1))}
        />
        <Typography role="heading" variant="bodyStrong">
          {formats.month.format(monthStart)}
        </Typography>
        <RoundButton
          icon="chevron-forward"
          label={t('common.nextMonth')}
          onPress={() => setMonthStart(addMonths(monthStart, 1))}
        />
      </Row>
      <View aria-hidden style={styles.week}>
        {weeks[0].map((day) => (
          <Typography
            key={day.getDay()}
            variant="captionStrong"
            tone="muted"
            style={styles.weekday}
          >
            {formats.weekday.format(day)}
          </Typography>
        ))}
      </View>
      {weeks.map((days, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {days.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  // Seven touch targets need part of the sheet's padding on a 360-point screen.
  calendar: { marginHorizontal: -SPACING.sm },
  week: { flexDirection: 'row', justifyContent: 'space-between' },
  weekday: { width: TOUCH_TARGET_SIZE, textAlign: 'center' },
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
