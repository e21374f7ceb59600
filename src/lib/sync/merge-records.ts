import type { Dog } from '../billing/dog';
import { getEarlierDate, getLaterDate, WEEKDAYS } from '../billing/local-date';
import type { Rewind } from '../billing/rewind';
import type { SettingRecord } from '../billing/settings';
import { formatRewindKey, formatWalkKey, type RecordSet, type WalkRecord } from './record-set';

interface Timestamps {
  createdAt: number;
  updatedAt: number | null;
}

type Content = (string | number | boolean | null)[];

// Each comparison is positive when `first` wins, negative when `second` wins, and 0 for a tie.

function compareTimestamps(first: Timestamps, second: Timestamps): number {
  if (first.updatedAt === null) {
    return second.updatedAt === null ? second.createdAt - first.createdAt : -1;
  }
  return second.updatedAt === null ? 1 : first.updatedAt - second.updatedAt;
}

function compareContent(first: Content, second: Content): number {
  const index = first.findIndex((value, fieldIndex) => value !== second[fieldIndex]);
  if (index === -1) return 0;
  return JSON.stringify(first[index]) > JSON.stringify(second[index]) ? 1 : -1;
}

function selectWinner<Item extends Timestamps>(
  first: Item,
  second: Item,
  listContent: (item: Item) => Content,
): Item {
  const order =
    compareTimestamps(first, second) || compareContent(listContent(first), listContent(second));
  return order >= 0 ? first : second;
}

/** Omits `lastGeneratedDate`, which merges independently of the other fields. */
function listDogContent(dog: Dog): Content {
  const { name, color, regularRate, secondRate, countFrom, createdAt, deletedAt } = dog;
  const walkCounts = WEEKDAYS.map((weekday) => dog.schedule[weekday]);
  return [name, color, regularRate, secondRate, countFrom, createdAt, deletedAt, ...walkCounts];
}

function listWalkContent(walk: WalkRecord): Content {
  const { origin, price, priceOverridden, status, note, confirmedAt, createdAt, deletedAt } = walk;
  return [deletedAt, origin, price, priceOverridden, status, note, confirmedAt, createdAt];
}

function selectWinningDog(first: Dog, second: Dog): Dog {
  if ((first.deletedAt === null) === (second.deletedAt === null)) {
    return selectWinner(first, second, listDogContent);
  }
  return first.deletedAt === null ? second : first;
}

function mergeDogs(first: Dog, second: Dog): Dog {
  const dog = selectWinningDog(first, second);
  const lastGeneratedDate = getLaterDate(first.lastGeneratedDate, second.lastGeneratedDate);
  return lastGeneratedDate === dog.lastGeneratedDate ? dog : { ...dog, lastGeneratedDate };
}

function mergeWalks(first: WalkRecord, second: WalkRecord): WalkRecord {
  return selectWinner(first, second, listWalkContent);
}

function mergeSettings(first: SettingRecord, second: SettingRecord): SettingRecord {
  return selectWinner(first, second, ({ value, createdAt }) => [value, createdAt]);
}

function mergeByKey<Item>(
  items: Item[],
  getKey: (item: Item) => string,
  mergeItems: (first: Item, second: Item) => Item,
): Item[] {
  const itemsByKey = new Map<string, Item>();
  for (const item of items) {
    const key = getKey(item);
    const previous = itemsByKey.get(key);
    itemsByKey.set(key, previous ? mergeItems(previous, item) : item);
  }
  return Array.from(itemsByKey.values());
}

function applyRewind(records: RecordSet, { dogId, date, generatedSince }: Rewind): RecordSet {
  const isDiscarded = (walk: WalkRecord): boolean =>
    walk.dogId === dogId &&
    walk.updatedAt === null &&
    walk.date > date &&
    walk.createdAt >= generatedSince;
  return {
    ...records,
    dogs: records.dogs.map((dog) =>
      dog.id === dogId
        ? { ...dog, lastGeneratedDate: getEarlierDate(dog.lastGeneratedDate, date) }
        : dog,
    ),
    walks: records.walks.filter((walk) => !isDiscarded(walk)),
  };
}

/** A set that lists a rewind has applied it, and what it generated afterwards is valid. */
function applyMissingRewinds(records: RecordSet, rewinds: Rewind[]): RecordSet {
  const appliedKeys = new Set(records.rewinds.map(formatRewindKey));
  return rewinds
    .filter((rewind) => !appliedKeys.has(formatRewindKey(rewind)))
    .reduce(applyRewind, records);
}

/**
 * Merges two record sets. Apart from the order of the records, the operation is commutative,
 * associative and idempotent. When `second` adds nothing to a record of `first` and brings no
 * rewind for its dog, the result holds that same object.
 */
export function mergeRecords(first: RecordSet, second: RecordSet): RecordSet {
  const sets = [
    applyMissingRewinds(first, second.rewinds),
    applyMissingRewinds(second, first.rewinds),
  ];
  const allDogs = sets.flatMap((set) => set.dogs);
  const allWalks = sets.flatMap((set) => set.walks);
  const allSettings = sets.flatMap((set) => set.settings);
  const allRewinds = sets.flatMap((set) => set.rewinds);

  const dogs = mergeByKey(allDogs, (dog) => dog.id, mergeDogs);
  const liveDogIds = new Set(dogs.filter((dog) => dog.deletedAt === null).map((dog) => dog.id));
  const liveDogWalks = allWalks.filter((walk) => liveDogIds.has(walk.dogId));
  return {
    dogs,
    walks: mergeByKey(liveDogWalks, formatWalkKey, mergeWalks),
    settings: mergeByKey(allSettings, (setting) => setting.key, mergeSettings),
    rewinds: mergeByKey(allRewinds, formatRewindKey, (rewind) => rewind),
  };
}
