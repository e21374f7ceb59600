import { isWeekend, WEEKDAYS, type Weekday } from './local-date';

export const WEEKEND_MODES = ['include', 'noWalks', 'hide'] as const;
export type WeekendMode = (typeof WEEKEND_MODES)[number];

export const WEEK_STARTS = ['mon', 'sun', 'sat'] as const;
export type WeekStart = (typeof WEEK_STARTS)[number];

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const MAX_PERIOD_START_DAY = 31;

export interface Settings {
  periodStartDay: number;
  weekendMode: WeekendMode;
  autoConfirm: boolean;
  currency: string;
  weekStart: WeekStart;
  theme: ThemePreference;
}

type SettingKey = keyof Settings;

/** A key together with a value of that key's type. */
export type SettingEntry = { [Key in SettingKey]: { key: Key; value: Settings[Key] } }[SettingKey];

/** One stored setting. `updatedAt` is null when the app, not the owner, stored the value. */
export type SettingRecord = SettingEntry & { createdAt: number; updatedAt: number | null };

export function getDefaultSettings(region: Pick<Settings, 'currency' | 'weekStart'>): Settings {
  return {
    periodStartDay: 1,
    weekendMode: 'include',
    autoConfirm: false,
    currency: region.currency,
    weekStart: region.weekStart,
    theme: 'system',
  };
}

/** Lists the weekdays that calendars and schedules show, in display order. */
export function listVisibleWeekdays({
  weekStart,
  weekendMode,
}: Pick<Settings, 'weekStart' | 'weekendMode'>): Weekday[] {
  const startIndex = WEEKDAYS.indexOf(weekStart);
  const weekdays = [...WEEKDAYS.slice(startIndex), ...WEEKDAYS.slice(0, startIndex)];
  return weekendMode === 'hide' ? weekdays.filter((weekday) => !isWeekend(weekday)) : weekdays;
}
