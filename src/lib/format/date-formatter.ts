import moment from 'moment';
import type { DateRange, LocalDate } from '../billing/local-date';
import type { Region } from '../services';

const DATE_STYLES = {
  /** Wednesday 20 January */
  weekdayLong: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Wed 20 Jan */
  weekdayShort: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 20 January */
  long: { day: 'numeric', month: 'long' },
  /** 20 Jan */
  short: { day: 'numeric', month: 'short' },
  /** January */
  month: { month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

/** `auto` shows the year only when it differs from today's. */
type YearDisplay = 'auto' | 'always' | 'never';

export interface DateFormatter {
  formatDate(date: LocalDate, style: DateStyle, yearDisplay?: YearDisplay): string;
  /** Returns text such as `5 Jan – 4 Feb 2027` or `1 – 31 Jan`. */
  formatDateRange(range: DateRange, style: 'long' | 'short', yearDisplay?: YearDisplay): string;
  /** Returns the time of day at `timestamp`, in `timeZone` or else the device's zone. */
  formatTime(timestamp: number, timeZone?: string): string;
}

/** Returns `5th` for 5. */
export function formatOrdinal(value: number): string {
  return moment.localeData('en').ordinal(value);
}

function getYear(date: LocalDate): string {
  return date.slice(0, 4);
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

/** Dates use the app's language, English, in the order of `region`. */
export function createDateFormatter(region: Region, today: LocalDate): DateFormatter {
  // Without the second entry, Hermes on Android uses the phone's language for an unknown locale.
  const locales = [`en-${region.regionCode}`, 'en'];
  const formatCache = new Map<string, Intl.DateTimeFormat>();

  function formatDate(date: LocalDate, style: DateStyle, yearDisplay = 'auto'): string {
    const hasYear =
      yearDisplay === 'always' || (yearDisplay === 'auto' && getYear(date) !== getYear(today));
    const cacheKey = `${style}/${hasYear}`;
    const format =
      formatCache.get(cacheKey) ??
      new Intl.DateTimeFormat(locales, {
        ...DATE_STYLES[style],
        year: hasYear ? 'numeric' : undefined,
        timeZone: 'UTC',
      });
    formatCache.set(cacheKey, format);
    return format.format(Date.parse(date));
  }

  return {
    formatDate,
    formatDateRange({ start, end }, style, yearDisplay = 'auto') {
      const spansYears = getYear(start) !== getYear(end);
      const hasBothYears = spansYears && yearDisplay !== 'never';
      const startText = formatDate(start, style, hasBothYears ? 'always' : 'never');
      const endText = formatDate(end, style, hasBothYears ? 'always' : yearDisplay);
      const isSameMonth = start.slice(0, 7) === end.slice(0, 7);
      const isDayFirst = /^\d/.test(startText);
      return `${isSameMonth && isDayFirst ? getDayOfMonth(start) : startText} – ${endText}`;
    },
    formatTime(timestamp, timeZone) {
      const { hourCycle } = region;
      const options = { hour: 'numeric', minute: '2-digit', hourCycle, timeZone } as const;
      return new Intl.DateTimeFormat(locales, options).format(timestamp);
    },
  };
}
