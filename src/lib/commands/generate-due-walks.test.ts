import fc from 'fast-check';
import { newDogArbitrary, weekendModeArbitrary } from '@test/arbitraries';
import { buildNewDog, DAILY_SCHEDULE, TODAY } from '@test/builders';
import { openTestDatabase, type TestDatabase } from '@test/test-database';
import { EMPTY_SCHEDULE } from '../billing/dog';
import { addDays, listDates } from '../billing/local-date';
import { getAllWalks } from '../queries/all-walks';
import { getDogList } from '../queries/dog-list';
import { addDog } from './add-dog';
import { runGeneration } from './run-command';
import { updateDog } from './update-dog';
import { updateSetting } from './update-setting';

async function openWithDailyDog(time = TODAY): Promise<[TestDatabase, string]> {
  const testDatabase = await openTestDatabase(time);
  const newDog = buildNewDog({ schedule: DAILY_SCHEDULE, countFrom: time.slice(0, 10) });
  return [testDatabase, (await testDatabase.runCommand(addDog, newDog)).id];
}

async function listWalkDates(testDatabase: TestDatabase): Promise<string[]> {
  return (await testDatabase.listAllWalks()).map((walk) => walk.date);
}

test('a catch-up creates each missed walk on its own date', async () => {
  const testDatabase = await openTestDatabase('2027-03-05');
  await testDatabase.runCommand(addDog, buildNewDog({ countFrom: '2027-03-05' }));

  await testDatabase.generateAt('2027-03-22');

  const newDays = (await listWalkDates(testDatabase)).slice(1).map((date) => Number(date.slice(8)));
  expect(newDays).toEqual([8, 9, 10, 11, 12, 15, 16, 17, 18, 19, 22]);
});

test('two generations that start together create each walk once', async () => {
  const [testDatabase] = await openWithDailyDog();
  testDatabase.clock.setTime('2027-01-21');

  await Promise.all([runGeneration(testDatabase), runGeneration(testDatabase)]);

  expect(await listWalkDates(testDatabase)).toEqual([TODAY, '2027-01-21']);
});

test.each([false, true])('a generated walk is unedited when autoConfirm is %s', async (value) => {
  const [testDatabase] = await openWithDailyDog();
  await testDatabase.runCommand(updateSetting, { key: 'autoConfirm', value });

  await testDatabase.generateAt('2027-01-21');

  const now = testDatabase.clock.getTimestamp();
  expect((await testDatabase.listAllWalks()).at(-1)).toMatchObject({
    status: value ? 'confirmed' : 'pending',
    confirmedAt: value ? now : null,
    createdAt: now,
    updatedAt: null,
  });
});

test('advancing lastGeneratedDate leaves the updatedAt of the dog', async () => {
  const [testDatabase] = await openWithDailyDog();
  const updatedAt = testDatabase.clock.getTimestamp();

  await testDatabase.generateAt('2027-01-25');

  expect(await testDatabase.runQuery(getDogList, undefined)).toMatchObject([
    { lastGeneratedDate: '2027-01-25', updatedAt },
  ]);
});

test('a rate change after midnight does not reprice the day that has begun', async () => {
  const [testDatabase, dogId] = await openWithDailyDog();
  testDatabase.clock.setTime('2027-01-21T00:05Z');

  await testDatabase.runCommand(updateDog, { dogId, changes: { regularRate: 1700 } });
  await testDatabase.generateAt('2027-01-22');

  expect((await testDatabase.listAllWalks()).map((walk) => walk.price)).toEqual([1500, 1500, 1700]);
});

test('a schedule change affects only later days', async () => {
  const [testDatabase, dogId] = await openWithDailyDog();

  await testDatabase.runCommand(updateDog, { dogId, changes: { schedule: EMPTY_SCHEDULE } });
  await testDatabase.generateAt('2027-01-27');

  expect(await listWalkDates(testDatabase)).toEqual([TODAY]);
});

test.each(['noWalks', 'hide'] as const)(
  'switching from %s back to include fills in no weekend',
  async (value) => {
    const [testDatabase] = await openWithDailyDog('2027-01-22');
    await testDatabase.runCommand(updateSetting, { key: 'weekendMode', value });
    testDatabase.clock.setTime('2027-01-24');

    await testDatabase.runCommand(updateSetting, { key: 'weekendMode', value: 'include' });
    await testDatabase.generateAt('2027-01-25');

    expect(await listWalkDates(testDatabase)).toEqual(['2027-01-22', '2027-01-25']);
  },
);

test('the end of daylight saving time creates one walk a day', async () => {
  const [testDatabase] = await openWithDailyDog('2027-11-06T12:00-04:00');
  testDatabase.clock.timeZone = 'America/New_York';

  await testDatabase.generateAt('2027-11-08T23:30-05:00');

  expect(await listWalkDates(testDatabase)).toEqual(['2027-11-06', '2027-11-07', '2027-11-08']);
});

test('a move to another time zone keeps a walk on its date', async () => {
  const testDatabase = await openTestDatabase('2027-08-31T20:30-07:00');
  testDatabase.clock.timeZone = 'America/Los_Angeles';
  await testDatabase.runCommand(
    addDog,
    buildNewDog({ schedule: { ...EMPTY_SCHEDULE, tue: 1 }, countFrom: '2027-08-31' }),
  );

  testDatabase.clock.timeZone = 'Pacific/Auckland';
  await runGeneration(testDatabase);

  expect(await testDatabase.runQuery(getAllWalks, undefined)).toMatchObject([
    { date: '2027-08-31' },
  ]);
});

test('generating day by day equals generating in one catch-up', async () => {
  await fc.assert(
    fc.asyncProperty(
      newDogArbitrary,
      weekendModeArbitrary,
      fc.boolean(),
      fc.nat(45),
      async (dog, weekendMode, autoConfirm, dayCount) => {
        async function listWalksGeneratedOn(dates: string[]): Promise<unknown[]> {
          const testDatabase = await openTestDatabase();
          await testDatabase.runCommand(updateSetting, { key: 'weekendMode', value: weekendMode });
          await testDatabase.runCommand(updateSetting, { key: 'autoConfirm', value: autoConfirm });
          await testDatabase.runCommand(addDog, dog);
          for (const date of dates) await testDatabase.generateAt(date);
          const walks = await testDatabase.listAllWalks();
          return walks.map(({ date, slot, price, status, origin }) => [
            date,
            slot,
            price,
            status,
            origin,
          ]);
        }
        const end = addDays(TODAY, dayCount);

        expect(await listWalksGeneratedOn(listDates({ start: TODAY, end }))).toEqual(
          await listWalksGeneratedOn([end]),
        );
      },
    ),
    { numRuns: 25 },
  );
});
