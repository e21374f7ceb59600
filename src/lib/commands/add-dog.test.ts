import fc from 'fast-check';
import { newDogArbitrary, weekendModeArbitrary } from '@test/arbitraries';
import { buildNewDog, TODAY, TWICE_DAILY_SCHEDULE } from '@test/builders';
import { openTestDatabase } from '@test/test-database';
import { planInitialWalks } from '../billing/walk-generation';
import { listSettingRecords } from '../database/setting-repository';
import { addDog } from './add-dog';
import { updateSetting } from './update-setting';

test('walks before today are back-filled and the walk of today is scheduled', async () => {
  const testDatabase = await openTestDatabase();
  await testDatabase.runCommand(addDog, buildNewDog({ countFrom: '2027-01-05' }));

  const origins = (await testDatabase.listAllWalks()).map((walk) => walk.origin);
  expect(origins).toEqual([...Array(11).fill('backfill'), 'scheduled']);
});

test('a weekday dog added on a Saturday gets no walk that day', async () => {
  const testDatabase = await openTestDatabase('2027-02-20');
  await testDatabase.runCommand(addDog, buildNewDog({ countFrom: '2027-02-05' }));

  expect(await testDatabase.listAllWalks()).toHaveLength(11);
});

test('a countFrom 120 days back with two walks daily creates 242 walks', async () => {
  const testDatabase = await openTestDatabase();
  const dog = buildNewDog({ countFrom: '2026-09-22', schedule: TWICE_DAILY_SCHEDULE });
  await testDatabase.runCommand(addDog, dog);

  expect(await testDatabase.listAllWalks()).toHaveLength(242);
});

test.each([
  ['2026-09-21', 'countFromTooEarly'],
  ['2027-01-21', 'countFromInFuture'],
])('a countFrom of %s is refused as %s', async (countFrom, code) => {
  const testDatabase = await openTestDatabase();

  await expect(testDatabase.runCommand(addDog, buildNewDog({ countFrom }))).rejects.toMatchObject({
    code,
  });
});

test('auto-confirm confirms only the walk of today', async () => {
  const testDatabase = await openTestDatabase();
  await testDatabase.runCommand(updateSetting, { key: 'autoConfirm', value: true });
  await testDatabase.runCommand(addDog, buildNewDog({ countFrom: '2027-01-19' }));

  const statuses = (await testDatabase.listAllWalks()).map((walk) => walk.status);
  expect(statuses).toEqual(['pending', 'confirmed']);
});

test('the first dog stores the default currency as unedited, and no other setting', async () => {
  const testDatabase = await openTestDatabase();
  await testDatabase.runCommand(addDog, buildNewDog());

  expect(await testDatabase.database.read(listSettingRecords)).toMatchObject([
    { key: 'currency', value: 'GBP', updatedAt: null },
  ]);
});

test('a currency that the owner chose is kept when a dog is added', async () => {
  const testDatabase = await openTestDatabase();
  await testDatabase.runCommand(updateSetting, { key: 'currency', value: 'EUR' });
  await testDatabase.runCommand(addDog, buildNewDog());

  expect(await testDatabase.database.read(listSettingRecords)).toMatchObject([
    { value: 'EUR', updatedAt: testDatabase.clock.getTimestamp() },
  ]);
});

test('the preview equals the walks that are stored', async () => {
  await fc.assert(
    fc.asyncProperty(
      newDogArbitrary,
      weekendModeArbitrary,
      fc.boolean(),
      async (dog, weekendMode, autoConfirm) => {
        const testDatabase = await openTestDatabase();
        await testDatabase.runCommand(updateSetting, { key: 'weekendMode', value: weekendMode });
        await testDatabase.runCommand(updateSetting, { key: 'autoConfirm', value: autoConfirm });
        await testDatabase.runCommand(addDog, dog);

        const settings = { ...testDatabase.defaultSettings, weekendMode, autoConfirm };
        expect(await testDatabase.listAllWalks()).toMatchObject(
          planInitialWalks(dog, TODAY, settings),
        );
      },
    ),
    { numRuns: 40 },
  );
});
