import type { Dog } from '../billing/dog';
import type { LocalDate } from '../billing/local-date';
import type { Walk } from '../billing/walk';
import { listScheduledWalks, type ScheduledWalk } from '../billing/walk-generation';
import { listDogs } from '../database/dog-repository';
import { listWalks } from '../database/walk-repository';
import type { QueryContext } from './query';

export interface DayOverview {
  dogs: Dog[];
  /** Empty for a future day. */
  walks: Walk[];
  /** What the schedules will create on a future day. Null for today and earlier. */
  futureWalks: (ScheduledWalk & { dog: Dog })[] | null;
}

export async function getDayOverview(
  { driver, today, settings }: QueryContext,
  date: LocalDate,
): Promise<DayOverview> {
  const range = { start: date, end: date };
  const dogs = await listDogs(driver);
  if (date <= today) return { dogs, walks: await listWalks(driver, range), futureWalks: null };

  const futureWalks = dogs.flatMap((dog) =>
    listScheduledWalks(dog, range, settings.weekendMode).map((walk) => ({ ...walk, dog })),
  );
  return { dogs, walks: [], futureWalks };
}
