import { DAILY_SCHEDULE, WEEKDAY_SCHEDULE } from '@test/builders';
import { TEXT_CONTEXT } from '@test/text-context';
import { EMPTY_SCHEDULE, type Schedule } from '../billing/dog';
import type { WeekendMode } from '../billing/settings';
import { formatSchedule } from './schedule-formatter';

test.each<[string, Schedule, WeekendMode]>([
  ['Mon–Fri · 6 walks a week', { ...WEEKDAY_SCHEDULE, wed: 2 }, 'include'],
  ['Mon, Tue, Thu, Fri', { ...WEEKDAY_SCHEDULE, wed: 0 }, 'include'],
  ['Mon–Sun', DAILY_SCHEDULE, 'include'],
  ['Mon–Fri', DAILY_SCHEDULE, 'hide'],
  ['No scheduled walks', EMPTY_SCHEDULE, 'include'],
])('a schedule is described as %s', (expectedText, schedule, weekendMode) => {
  expect(formatSchedule(schedule, weekendMode, TEXT_CONTEXT.t)).toBe(expectedText);
});
