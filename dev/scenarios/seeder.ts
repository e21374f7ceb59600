import { EMPTY_SCHEDULE, type Schedule } from '@/lib/billing/dog';
import { WEEKDAYS, type LocalDate } from '@/lib/billing/local-date';
import type { Command } from '@/lib/commands/command';

/** Builds a scenario with the app's own commands, as an owner would have over time. */
export interface Seeder {
  /** Moves the clock to the morning of `date`. The next command generates the walks that are due. */
  setDate(date: LocalDate): void;
  runCommand<Input, Result>(command: Command<Input, Result>, input: Input): Promise<Result>;
}

export const SCENARIO_TODAY = '2027-01-20';
export const SCENARIO_TIME_OF_DAY = '09:41';

export const TWICE_DAILY: Schedule = {
  ...EMPTY_SCHEDULE,
  ...Object.fromEntries(WEEKDAYS.map((day) => [day, 2])),
};
