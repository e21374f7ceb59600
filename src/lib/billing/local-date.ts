import moment from 'moment';

/** A calendar date with no time zone, as `YYYY-MM-DD`. String order equals date order. */
export type LocalDate = string;

/** Both ends are inclusive. The range is empty when `start` is after `end`. */
export interface DateRange {
  start: LocalDate;
  end: LocalDate;
}

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';
const MILLISECONDS_PER_DAY = 86_400_000;

/**
 * Returns the date at `timestamp` in `timeZone`, or in the device's zone when that is omitted.
 * The formatter is not cached: on Hermes, only a new one observes a change of time zone.
 */
export function getLocalDate(timestamp: number, timeZone?: string): LocalDate {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  return moment.utc(formatter.format(timestamp), 'MM/DD/YYYY').format(LOCAL_DATE_FORMAT);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return moment.utc(date).add(dayCount, 'days').format(LOCAL_DATE_FORMAT);
}

export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return moment.utc(end).diff(moment.utc(start), 'days');
}

/** Returns the calendar month that is `monthOffset` months after the month of `date`. */
export function getMonthRange(date: LocalDate, monthOffset = 0): DateRange {
  const month = moment.utc(date).startOf('month').add(monthOffset, 'months');
  return {
    start: month.format(LOCAL_DATE_FORMAT),
    end: month.endOf('month').format(LOCAL_DATE_FORMAT),
  };
}

export function getEarlierDate(first: LocalDate, second: LocalDate): LocalDate {
  return first < second ? first : second;
}

export function getLaterDate(first: LocalDate, second: LocalDate): LocalDate {
  return first > second ? first : second;
}

// The functions below run once per walk, so they use UTC arithmetic in place of moment's parser.

export function listDates({ start, end }: DateRange): LocalDate[] {
  const dates: LocalDate[] = [];
  const endTimestamp = Date.parse(end);
  for (let time = Date.parse(start); time <= endTimestamp; time += MILLISECONDS_PER_DAY) {
    dates.push(new Date(time).toISOString().slice(0, LOCAL_DATE_FORMAT.length));
  }
  return dates;
}

export function getWeekday(date: LocalDate): Weekday {
  const mondayBasedIndex = (new Date(date).getUTCDay() + 6) % 7;
  return WEEKDAYS[mondayBasedIndex] as Weekday;
}

export function isWeekend(weekday: Weekday): boolean {
  return weekday === 'sat' || weekday === 'sun';
}
