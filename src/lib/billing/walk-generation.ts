import type { Dog, NewDog, Schedule } from './dog';
import {
  addDays,
  getLaterDate,
  getWeekday,
  isWeekend,
  listDates,
  type DateRange,
  type LocalDate,
  type Weekday,
} from './local-date';
import type { Amount } from './money';
import type { Settings, WeekendMode } from './settings';
import { buildWalk, getRate, SLOTS, type Slot, type Walk } from './walk';

type ScheduledDog = Omit<NewDog, 'name' | 'color'>;

export interface ScheduledWalk {
  date: LocalDate;
  slot: Slot;
  price: Amount;
}

export function getDailyWalkCount(
  schedule: Schedule,
  weekday: Weekday,
  weekendMode: WeekendMode,
): number {
  return isWeekend(weekday) && weekendMode !== 'include' ? 0 : schedule[weekday];
}

/** The single source of the schedule rules for generation, the back-fill preview and projection. */
export function listScheduledWalks(
  dog: ScheduledDog,
  range: DateRange,
  weekendMode: WeekendMode,
): ScheduledWalk[] {
  const dates = listDates({ start: getLaterDate(range.start, dog.countFrom), end: range.end });
  return dates.flatMap((date) => {
    const walkCount = getDailyWalkCount(dog.schedule, getWeekday(date), weekendMode);
    return SLOTS.slice(0, walkCount).map((slot) => ({ date, slot, price: getRate(dog, slot) }));
  });
}

interface GenerationContext {
  now: number;
  today: LocalDate;
  settings: Settings;
}

type PlannedWalk = ScheduledWalk & Pick<Walk, 'origin' | 'status'>;

function planRegularWalk(walk: ScheduledWalk, settings: Settings): PlannedWalk {
  return { ...walk, origin: 'scheduled', status: settings.autoConfirm ? 'confirmed' : 'pending' };
}

/** Lists the walks that adding `dog` creates: back-filled ones, then those of `today`. */
export function planInitialWalks(
  dog: ScheduledDog,
  today: LocalDate,
  settings: Settings,
): PlannedWalk[] {
  const range = { start: dog.countFrom, end: today };
  return listScheduledWalks(dog, range, settings.weekendMode).map((walk) =>
    walk.date < today
      ? { ...walk, origin: 'backfill', status: 'pending' }
      : planRegularWalk(walk, settings),
  );
}

export function buildInitialWalks(dog: Dog, { now, today, settings }: GenerationContext): Walk[] {
  return planInitialWalks(dog, today, settings).map((walk) =>
    buildWalk({ dogId: dog.id, ...walk }, now),
  );
}

/** Builds the walks of every date after `dog.lastGeneratedDate`, through `today`. */
export function buildDueWalks(dog: Dog, { now, today, settings }: GenerationContext): Walk[] {
  const range = { start: addDays(dog.lastGeneratedDate, 1), end: today };
  return listScheduledWalks(dog, range, settings.weekendMode).map((walk) =>
    buildWalk({ dogId: dog.id, ...planRegularWalk(walk, settings) }, now),
  );
}
