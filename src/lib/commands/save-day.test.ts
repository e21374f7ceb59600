import { buildNewDog, TODAY, TWICE_DAILY_SCHEDULE } from '@test/builders';
import { openTestDatabase, type TestDatabase } from '@test/test-database';
import type { Walk } from '../billing/walk';
import { addDog } from './add-dog';
import { deleteDog } from './delete-dog';
import { saveDay, type WalkChange } from './save-day';

const EMPTY_DATE = '2027-01-17';

let testDatabase: TestDatabase;
let dogId: string;

beforeEach(async () => {
  testDatabase = await openTestDatabase();
  dogId = (await testDatabase.runCommand(addDog, buildNewDog({ schedule: TWICE_DAILY_SCHEDULE })))
    .id;
});

/** Saves `changes` and returns the walks of `date`. */
async function saveChanges(date: string, ...changes: Omit<WalkChange, 'dogId'>[]): Promise<Walk[]> {
  await testDatabase.runCommand(saveDay, {
    date,
    changes: changes.map((change) => ({ ...change, dogId })),
  });
  return (await testDatabase.listAllWalks()).filter((walk) => walk.date === date);
}

test('only the changed walk is written', async () => {
  const [, secondWalk] = await testDatabase.listAllWalks();

  const walks = await saveChanges(TODAY, { type: 'update', slot: 1, patch: { price: 750 } });

  expect(walks).toMatchObject([{ price: 750, priceOverridden: true }, { ...secondWalk }]);
});

test('an unchanged price is not an override', async () => {
  const [walk] = await saveChanges(TODAY, { type: 'update', slot: 1, patch: { price: 1500 } });

  expect(walk).toMatchObject({ priceOverridden: false, updatedAt: null });
});

test('skipping the first walk keeps the slot and price of the second', async () => {
  const walks = await saveChanges(TODAY, { type: 'update', slot: 1, patch: { status: 'skipped' } });

  expect(walks).toMatchObject([
    { slot: 1, status: 'skipped' },
    { slot: 2, price: 1000 },
  ]);
});

test('a scheduled walk cannot be deleted', async () => {
  expect(await saveChanges(TODAY, { type: 'delete', slot: 1 })).toHaveLength(2);
});

test('a walk added in a deleted slot revives the record with new values', async () => {
  const [firstWalk] = await saveChanges(EMPTY_DATE, {
    type: 'add',
    slot: 1,
    patch: { price: 99, note: 'Old' },
  });
  await saveChanges(EMPTY_DATE, { type: 'delete', slot: 1 });

  const walks = await saveChanges(EMPTY_DATE, { type: 'add', slot: 1 });

  expect(walks).toMatchObject([
    {
      id: firstWalk?.id,
      price: 1500,
      priceOverridden: false,
      note: null,
      updatedAt: testDatabase.clock.getTimestamp() + 2,
    },
  ]);
});

test('a walk added in an occupied slot confirms the existing walk', async () => {
  const walks = await saveChanges(TODAY, { type: 'add', slot: 1 });

  expect(walks).toMatchObject([
    { origin: 'scheduled', status: 'confirmed' },
    { status: 'pending' },
  ]);
});

test('an update revives a walk that was deleted meanwhile', async () => {
  await saveChanges(
    EMPTY_DATE,
    { type: 'add', slot: 1, patch: { price: 99 } },
    { type: 'delete', slot: 1 },
  );

  const walks = await saveChanges(EMPTY_DATE, { type: 'update', slot: 1, patch: { note: 'Kept' } });

  expect(walks).toMatchObject([{ price: 99, note: 'Kept' }]);
});

test('a future date is refused', async () => {
  await expect(saveChanges('2027-01-21', { type: 'add', slot: 1 })).rejects.toMatchObject({
    code: 'dateInFuture',
  });
});

test('a walk of a deleted dog is refused', async () => {
  await testDatabase.runCommand(deleteDog, dogId);

  await expect(saveChanges(TODAY, { type: 'add', slot: 1 })).rejects.toMatchObject({
    code: 'dogDeleted',
  });
});

test('a change that fails rolls back the earlier changes', async () => {
  const expectedWalks = await testDatabase.listAllWalks();

  const saving = saveChanges(
    TODAY,
    { type: 'update', slot: 1, patch: { price: 750 } },
    { type: 'update', slot: 2, patch: { note: 'x'.repeat(501) } },
  );

  await expect(saving).rejects.toThrow('CHECK constraint failed');
  expect(await testDatabase.listAllWalks()).toEqual(expectedWalks);
});

test('a note with SQL, quotes, a line break and emoji is stored as typed', async () => {
  const note = `'); DROP TABLE walks; -- "muddy"\n£5 🐕`;

  expect(await saveChanges(TODAY, { type: 'update', slot: 1, patch: { note } })).toMatchObject([
    { note },
    {},
  ]);
});
