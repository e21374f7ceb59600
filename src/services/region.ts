import { getCalendars, getLocales, Weekday } from 'expo-localization';
import type { WeekStart } from '@/lib/billing/settings';
import type { Region } from '@/lib/services';

function getWeekStart(firstWeekday: Weekday | null): WeekStart {
  if (firstWeekday === Weekday.SUNDAY) return 'sun';
  return firstWeekday === Weekday.SATURDAY ? 'sat' : 'mon';
}

export function getDeviceRegion(): Region {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  // Android reports an unknown region as an empty string, and iOS as null.
  const regionCode = locale.regionCode || 'US';
  return {
    languageTag: `${locale.languageCode || 'en'}-${regionCode}`,
    regionCode,
    currency: locale.currencyCode || 'USD',
    weekStart: getWeekStart(calendar.firstWeekday),
    decimalSeparator: locale.decimalSeparator || '.',
    hourCycle: calendar.uses24hourClock ? 'h23' : 'h12',
  };
}
