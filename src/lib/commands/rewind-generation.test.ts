import { buildNewDog, DAILY_SCHEDULE, TODAY } from '@test/builders';
import { openTestDatabase, type TestDatabase } from '@test/test-database';
import { getAllWalks } from '../queries/all-walks';
import { getTodayOverview } from '../queries/today-overview';
import { addDog } from './add-dog';
import { rewindGeneration } from './rewind-generation';
import { saveDay } from './save-day';
import { updateDog } from './update-dog';
import { updateSetting } from './update-setting';

let testDatabase: TestDatabase;
let dogId: string;

beforeEach(async () => {
  testDatabase = await openTestDatabase();
  dogId = (await testDatabase.runCommand(addDog, buildNewDog({ schedule: DAILY_SCHEDULE }))).id;
});

test('a clock set back 40 days and corrected changes no walk', async () => {
  await testDatabase.generateAt('2027-03-20');
  const expectedWalks = await testDatabase.listAllWalks();

  await testDatabase.generateAt('2027-02-08');
  await testDatabase.runCommand(updateSetting, { key: 'theme', value: 'dark' });
  await testDatabase.generateAt('2027-03-20');

  expect(await testDatabase.listAllWalks()).toEqual(expectedWalks);
});

test('walks after today are hidden from lists, totals and exports', async () => {
  await testDatabase.generateAt('2027-01-30');
  await testDatabase.generateAt(TODAY);

  const { pendingWalks, report } = await testDatabase.runQuery(getTodayOverview, undefined);
  expect(pendingWalks).toHaveLength(1);
  expect(report.grandTotals.pending.count).toBe(1);
  expect(await testDatabase.runQuery(getAllWalks, undefined)).toHaveLength(1);
});

test.each([
  ['2027-01-21', null],
  ['2027-01-22', '2027-01-22'],
])('generation through %s reports a futureGeneratedDate of %s', async (date, expectedDate) => {
  await testDatabase.generateAt(date);
  await testDatabase.generateAt(TODAY);

  expect((await testDatabase.runQuery(getTodayOverview, undefined)).futureGeneratedDate).toBe(
    expectedDate,
  );
});

test('after a rewind, later days are generated at the current rate', async () => {
  await testDatabase.generateAt('2028-01-20');
  await testDatabase.generateAt(TODAY);

  await testDatabase.runCommand(rewindGeneration, undefined);
  await testDatabase.runCommand(updateDog, { dogId, changes: { regularRate: 1700 } });
  await testDatabase.generateAt('2027-01-21');

  expect((await testDatabase.listAllWalks()).map((walk) => walk.price)).toEqual([1500, 1700]);
});

test('a rewind keeps a later walk that the owner edited', async () => {
  await testDatabase.generateAt('2027-02-20');
  await testDatabase.runCommand(saveDay, {
    date: '2027-02-10',
    changes: [{ type: 'update', dogId, slot: 1, patch: { note: 'Muddy' } }],
  });
  await testDatabase.generateAt(TODAY);

  await testDatabase.runCommand(rewindGeneration, undefined);

  expect((await testDatabase.listAllWalks()).map((walk) => walk.date)).toEqual([
    TODAY,
    '2027-02-10',
  ]);
});

test('a dog that was added while the clock was ahead gets walks after a rewind', async () => {
  testDatabase.clock.setTime('2028-01-20');
  const { id } = await testDatabase.runCommand(
    addDog,
    buildNewDog({ name: 'Rex', countFrom: '2028-01-20' }),
  );
  await testDatabase.generateAt(TODAY);

  await testDatabase.runCommand(rewindGeneration, undefined);
  await testDatabase.generateAt('2027-01-21');

  const walks = (await testDatabase.listAllWalks()).filter((walk) => walk.dogId === id);
  expect(walks.map((walk) => walk.date)).toEqual(['2027-01-21']);
});
