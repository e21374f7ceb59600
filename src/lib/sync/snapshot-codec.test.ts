import fc from 'fast-check';
import { buildTestDog, TODAY } from '@test/builders';
import { buildRecordSet, buildWalkRecord, recordSetArbitrary } from '@test/sync/record-sets';
import type { RecordSet } from './record-set';
import { decodeSnapshot, encodeSnapshot } from './snapshot-codec';
import { createTimerScope } from './timer-scope';

const timers = createTimerScope();
const dog = buildTestDog();
const walk = buildWalkRecord();
const theme = { key: 'theme', value: 'dark', createdAt: 1, updatedAt: 1 };

async function decodeState(overrides: object): Promise<string> {
  const text = await encodeSnapshot(buildRecordSet(overrides as Partial<RecordSet>), timers);
  return (await decodeSnapshot(text, timers)).state;
}

test('decoding reverses encoding', async () => {
  await fc.assert(
    fc.asyncProperty(recordSetArbitrary, async (records) => {
      const snapshot = await decodeSnapshot(await encodeSnapshot(records, timers), timers);
      expect(snapshot).toEqual({ state: 'changed', records });
    }),
  );
});

test('a snapshot that is truncated at any character is invalid', async () => {
  const text = (await encodeSnapshot(buildRecordSet({ walks: [walk] }), timers)).trimEnd();
  for (let length = 0; length < text.length; length += 1) {
    expect(await decodeSnapshot(text.slice(0, length), timers)).toEqual({ state: 'invalid' });
  }
});

test('a newer format is recognised whatever else it holds', async () => {
  expect(await decodeSnapshot('{"format":2}\n???', timers)).toEqual({ state: 'newerFormat' });
});

test('the limits of names and notes count code points', async () => {
  const dogs = [{ ...dog, name: '🐕'.repeat(40) }];
  expect(await decodeState({ dogs, walks: [{ ...walk, note: '🐕'.repeat(500) }] })).toBe('changed');
});

test.each([
  { id: '' },
  { name: '' },
  { name: '\0Rex' },
  { name: 'x'.repeat(41) },
  { color: 'red' },
  { regularRate: -1 },
  { secondRate: 1.5 },
  { schedule: { mon: 1 } },
  { schedule: { ...dog.schedule, mon: 3 } },
  { countFrom: '2027-02-29' },
  { lastGeneratedDate: '0300-03-01' },
  { createdAt: 1e300 },
  { updatedAt: null },
])('a dog with %j is invalid', async (fields) => {
  expect(await decodeState({ dogs: [{ ...dog, ...fields }] })).toBe('invalid');
});

test.each([
  { dogId: 'missing' },
  { date: '2027-04-31' },
  { slot: 3 },
  { origin: 'imported' },
  { price: -1 },
  { priceOverridden: 2 },
  { status: 'done' },
  { status: 'confirmed', confirmedAt: null },
  { status: 'pending', confirmedAt: 1 },
  { note: 'x'.repeat(501) },
  { createdAt: null },
])('a walk with %j is invalid', async (fields) => {
  expect(await decodeState({ walks: [{ ...walk, ...fields }] })).toBe('invalid');
});

test.each([
  ['a repeated dog', { dogs: [dog, dog] }],
  ['a repeated slot', { walks: [walk, walk] }],
  ['a repeated setting', { settings: [theme, theme] }],
  ['an unknown setting', { settings: [{ ...theme, key: 'language' }] }],
  ['a start day of 32', { settings: [{ ...theme, key: 'periodStartDay', value: 32 }] }],
  ['a rewind without its dog', { rewinds: [{ dogId: 'missing', date: TODAY, generatedSince: 1 }] }],
])('a snapshot with %s is invalid', async (_, overrides) => {
  expect(await decodeState(overrides)).toBe('invalid');
});
