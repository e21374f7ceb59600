import type { Dog } from '../billing/dog';
import type { Rewind } from '../billing/rewind';
import type { SettingRecord } from '../billing/settings';
import type { Walk, WalkKey } from '../billing/walk';

/** A walk's id is a hash of its key. Sync omits it, and hashes only the walks that it stores. */
export type WalkRecord = Omit<Walk, 'id'>;

/** Every record of one installation, tombstones included. */
export interface RecordSet {
  dogs: Dog[];
  walks: WalkRecord[];
  settings: SettingRecord[];
  rewinds: Rewind[];
}

/** The number of walks that sync processes between two calls of `yieldToEventLoop`. */
export const WALK_PAGE_SIZE = 500;

export function formatWalkKey({ dogId, date, slot }: WalkKey): string {
  return `${dogId}/${date}/${slot}`;
}

export function formatRewindKey({ dogId, date, generatedSince }: Rewind): string {
  return `${dogId}/${date}/${generatedSince}`;
}

export function splitIntoPages<Item>(walks: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(walks.length / WALK_PAGE_SIZE) }, (_, pageIndex) =>
    walks.slice(pageIndex * WALK_PAGE_SIZE, (pageIndex + 1) * WALK_PAGE_SIZE),
  );
}
