import fc from 'fast-check';
import type { SettingRecord } from '@/lib/billing/settings';
import { SLOTS, WALK_ORIGINS, WALK_STATUSES, type Walk } from '@/lib/billing/walk';
import {
  formatRewindKey,
  formatWalkKey,
  type RecordSet,
  type WalkRecord,
} from '@/lib/sync/record-set';
import { buildTestDog, buildTestWalk, DAILY_SCHEDULE, WEEKDAY_SCHEDULE } from '../builders';

export function buildWalkRecord(overrides: Partial<Walk> = {}): WalkRecord {
  const { id, ...walk } = buildTestWalk(overrides);
  return walk;
}

export function buildRecordSet(overrides: Partial<RecordSet> = {}): RecordSet {
  return { dogs: [buildTestDog()], walks: [], settings: [], rewinds: [], ...overrides };
}

function sortByKey<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  return [...items].sort((first, second) => getKey(first).localeCompare(getKey(second)));
}

export function sortRecords({ dogs, walks, settings, rewinds }: RecordSet): RecordSet {
  return {
    dogs: sortByKey(dogs, (dog) => dog.id),
    walks: sortByKey(walks, formatWalkKey),
    settings: sortByKey(settings, (setting) => setting.key),
    rewinds: sortByKey(rewinds, formatRewindKey),
  };
}

// The domains are small, so that keys collide and timestamps tie in most runs.
const dogId = fc.constantFrom('first', 'second');
const date = fc.constantFrom('2027-01-30', '2027-01-31', '2027-02-01');
const timestamp = fc.integer({ min: 1, max: 3 });
const optionalTimestamp = fc.option(timestamp, { freq: 2 });
const amount = fc.constantFrom(900, 1500);

const dog = fc
  .record({
    id: dogId,
    name: fc.constantFrom('Biscuit', 'Zoë'),
    color: fc.constantFrom('#E0660F', '#3E74F0'),
    regularRate: amount,
    secondRate: amount,
    schedule: fc.constantFrom(DAILY_SCHEDULE, WEEKDAY_SCHEDULE),
    countFrom: date,
    lastGeneratedDate: date,
    createdAt: timestamp,
    updatedAt: timestamp,
    deletedAt: fc.constantFrom(null, null, null, null, null, 1, 2),
  })
  .map(buildTestDog);

const walk = fc
  .record({
    dogId,
    date,
    slot: fc.constantFrom(...SLOTS),
    origin: fc.constantFrom(...WALK_ORIGINS),
    price: amount,
    priceOverridden: fc.boolean(),
    status: fc.constantFrom(...WALK_STATUSES),
    note: fc.constantFrom(null, 'null', 'late\n🐕'),
    createdAt: timestamp,
    updatedAt: optionalTimestamp,
    deletedAt: optionalTimestamp,
  })
  .map(buildWalkRecord);

const setting: fc.Arbitrary<SettingRecord> = fc.record({
  key: fc.constant('currency' as const),
  value: fc.constantFrom('GBP', 'EUR'),
  createdAt: timestamp,
  updatedAt: optionalTimestamp,
});

/** A set that a database could hold: every walk has a live dog, and every rewind has a dog. */
export const recordSetArbitrary: fc.Arbitrary<RecordSet> = fc
  .record({
    dogs: fc.uniqueArray(dog, { selector: ({ id }) => id }),
    walks: fc.uniqueArray(walk, { selector: formatWalkKey }),
    settings: fc.array(setting, { maxLength: 1 }),
    rewinds: fc.uniqueArray(fc.record({ dogId, date, generatedSince: timestamp }), {
      selector: formatRewindKey,
      maxLength: 2,
    }),
  })
  .map(({ dogs, walks, settings, rewinds }) => ({
    dogs,
    walks: walks.filter((item) => dogs.some((d) => d.id === item.dogId && d.deletedAt === null)),
    settings,
    rewinds: rewinds.filter((item) => dogs.some(({ id }) => id === item.dogId)),
  }));
