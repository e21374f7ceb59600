import { parse as parseUuid, v5 as createUuidV5 } from 'uuid';
import type { Dog } from './dog';
import type { LocalDate } from './local-date';
import type { Amount } from './money';

export const SLOTS = [1, 2] as const;
export type Slot = (typeof SLOTS)[number];

export const WALK_STATUSES = ['pending', 'confirmed', 'skipped'] as const;
export type WalkStatus = (typeof WALK_STATUSES)[number];

export const WALK_ORIGINS = ['scheduled', 'backfill', 'manual'] as const;
type WalkOrigin = (typeof WALK_ORIGINS)[number];

/** The three fields that identify a walk on every phone. */
export interface WalkKey {
  dogId: string;
  date: LocalDate;
  slot: Slot;
}

/** Timestamps are milliseconds since the Unix epoch. A non-null `deletedAt` marks a tombstone. */
export interface Walk extends WalkKey {
  id: string;
  origin: WalkOrigin;
  price: Amount;
  priceOverridden: boolean;
  status: WalkStatus;
  note: string | null;
  confirmedAt: number | null;
  createdAt: number;
  /** Null until the owner edits the walk. */
  updatedAt: number | null;
  deletedAt: number | null;
}

export interface WalkWithDog extends Walk {
  dog: Dog;
}

// Stored walk ids derive from this value, so it must never change.
const WALK_ID_NAMESPACE = parseUuid('7c1f0b52-9d3e-4a68-b7a4-52e6d0c8f913');

export function getWalkId({ dogId, date, slot }: WalkKey): string {
  return createUuidV5(`${dogId}/${date}/${slot}`, WALK_ID_NAMESPACE);
}

export function getRate(dog: Pick<Dog, 'regularRate' | 'secondRate'>, slot: Slot): Amount {
  return slot === 1 ? dog.regularRate : dog.secondRate;
}

type NewWalk = WalkKey & Pick<Walk, 'origin' | 'price' | 'status'>;

/** Builds an unedited walk, created at the timestamp `now`. */
export function buildWalk(newWalk: NewWalk, now: number): Walk {
  return {
    id: getWalkId(newWalk),
    ...newWalk,
    priceOverridden: false,
    note: null,
    confirmedAt: newWalk.status === 'confirmed' ? now : null,
    createdAt: now,
    updatedAt: null,
    deletedAt: null,
  };
}

/** Pairs each walk with its dog, and omits a walk whose dog is not in `dogs`. */
export function attachDogs(walks: Walk[], dogs: Dog[]): WalkWithDog[] {
  const dogsById = new Map(dogs.map((dog) => [dog.id, dog]));
  return walks.flatMap((walk) => {
    const dog = dogsById.get(walk.dogId);
    return dog ? [{ ...walk, dog }] : [];
  });
}

/** Groups `items` by date, keeping the order of the dates and of the items within each. */
export function groupByDate<Item extends { date: LocalDate }>(
  items: Item[],
): Map<LocalDate, Item[]> {
  const itemsByDate = new Map<LocalDate, Item[]>();
  for (const item of items) {
    itemsByDate.set(item.date, [...(itemsByDate.get(item.date) ?? []), item]);
  }
  return itemsByDate;
}
