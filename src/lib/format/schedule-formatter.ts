import type { TFunction } from 'i18next';
import type { Schedule } from '../billing/dog';
import { WEEKDAYS } from '../billing/local-date';
import type { WeekendMode } from '../billing/settings';
import { getDailyWalkCount } from '../billing/walk-generation';

const MIN_RANGE_LENGTH = 4;

/** Describes the walks that `schedule` generates, such as `Mon–Fri · 6 walks a week`. */
export function formatSchedule(schedule: Schedule, weekendMode: WeekendMode, t: TFunction): string {
  const weekdays = WEEKDAYS.filter(
    (weekday) => getDailyWalkCount(schedule, weekday, weekendMode) > 0,
  );
  if (weekdays.length === 0) return t('dogs.noSchedule');

  const names = weekdays.map((weekday) => t(`weekdays.short.${weekday}`));
  const isRange = names.length >= MIN_RANGE_LENGTH && WEEKDAYS.join().includes(weekdays.join());
  const days = isRange ? `${names[0]}–${names.at(-1)}` : names.join(', ');
  const count = weekdays.reduce((sum, weekday) => sum + schedule[weekday], 0);
  return count === weekdays.length ? days : t('dogs.daysAndWalkCount', { days, count });
}
