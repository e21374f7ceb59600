import { addDays, type DateRange, type LocalDate, type Weekday } from './local-date';
import type { Amount } from './money';

export type DailyWalkCount = 0 | 1 | 2;
export type Schedule = Record<Weekday, DailyWalkCount>;

/** The fields that the owner can edit after adding the dog. */
export interface DogProfile {
  name: string;
  color: string;
  regularRate: Amount;
  secondRate: Amount;
  schedule: Schedule;
}

export interface NewDog extends DogProfile {
  countFrom: LocalDate;
}

/** Timestamps are milliseconds since the Unix epoch. A non-null `deletedAt` marks a tombstone. */
export interface Dog extends NewDog {
  id: string;
  lastGeneratedDate: LocalDate;
  createdAt: number;
  updatedAt: number;
  deletedAt: number | null;
}

export const EMPTY_SCHEDULE: Schedule = { mon: 0, tue: 0, wed: 0, thu: 0, fri: 0, sat: 0, sun: 0 };

export const MAX_BACKFILL_DAYS = 120;

export function getCountFromRange(today: LocalDate): DateRange {
  return { start: addDays(today, -MAX_BACKFILL_DAYS), end: today };
}

export function getCountFromError(
  countFrom: LocalDate,
  today: LocalDate,
): 'countFromTooEarly' | 'countFromInFuture' | null {
  const { start, end } = getCountFromRange(today);
  if (countFrom < start) return 'countFromTooEarly';
  return countFrom > end ? 'countFromInFuture' : null;
}
