import { createContext, use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, type CalendarProps, type DateData } from 'react-native-calendars';
import { useSettings } from '@/hooks/use-session';
import type { DayMarker } from '@/lib/billing/day-markers';
import { getWeekday, isWeekend, type LocalDate } from '@/lib/billing/local-date';
import { listVisibleWeekdays, type WeekStart } from '@/lib/billing/settings';
import { COMPACT_FONT_SCALE, SPACING } from '@/theme/tokens';
import { AppText } from '../ui/AppText';
import { DayCell } from './DayCell';

interface MonthGridProps {
  /** The first day of the month. */
  month: LocalDate;
  highlightedDate: LocalDate;
  /** When omitted, the cells have no space for dots. */
  markersByDate?: Map<LocalDate, DayMarker[]>;
  onSelectDate(date: LocalDate): void;
  onStepMonth(offset: -1 | 1): void;
}

const FIRST_DAY_NUMBERS: Record<WeekStart, number> = { sun: 0, mon: 1, sat: 6 };

const CALENDAR_THEME: CalendarProps['theme'] = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

// The library memoizes its day component on its own props, so the grid's data travels by context.
const GridContext = createContext<MonthGridProps | null>(null);

function GridDay({ date }: { date?: DateData }): ReactElement | null {
  const grid = use(GridContext);
  const { weekendMode } = useSettings();
  if (!grid || !date) return null;

  const { dateString } = date;
  if (weekendMode === 'hide' && isWeekend(getWeekday(dateString))) return null;
  return (
    <DayCell
      date={dateString}
      isHighlighted={dateString === grid.highlightedDate}
      markers={grid.markersByDate && (grid.markersByDate.get(dateString) ?? [])}
      onPress={() => grid.onSelectDate(dateString)}
    />
  );
}

export function MonthGrid(props: MonthGridProps): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const areWeekendsHidden = settings.weekendMode === 'hide';
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.weekdays}>
        {listVisibleWeekdays(settings).map((weekday) => (
          <AppText
            key={weekday}
            variant="caption"
            weight="semibold"
            color="secondaryText"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.weekday}
          >
            {t(`weekdays.short.${weekday}`)}
          </AppText>
        ))}
      </View>
      <GridContext value={props}>
        <Calendar
          key={props.month}
          current={props.month}
          firstDay={FIRST_DAY_NUMBERS[areWeekendsHidden ? 'sat' : settings.weekStart]}
          dayComponent={GridDay}
          theme={CALENDAR_THEME}
          style={[styles.calendar, areWeekendsHidden && styles.withoutWeekends]}
          hideExtraDays
          // A swipe calls the header's arrow handlers, so the header stays mounted but is not shown.
          enableSwipeMonths
          headerStyle={styles.hidden}
          hideArrows
          hideDayNames
          renderHeader={() => null}
          onPressArrowLeft={() => props.onStepMonth(-1)}
          onPressArrowRight={() => props.onStepMonth(1)}
        />
      </GridContext>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs, overflow: 'hidden' },
  weekdays: { flexDirection: 'row', paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  weekday: { flex: 1 },
  calendar: { paddingLeft: 0, paddingRight: 0 },
  // The week then starts on Saturday, and its two empty weekend columns lie outside the grid.
  withoutWeekends: { width: '140%', marginLeft: '-40%' },
  hidden: { display: 'none' },
});
