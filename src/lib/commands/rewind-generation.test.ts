import { buildNewDog, DAILY_SCHEDULE, TODAY } from '@test/builders';
import { openTestDatabase, type TestDatabase } from '@test/test-database';
import { getAllWalks } from '../queries/all-walks';
import { getTodayOverview } from '../queries/today-overview';
import { addDog } from './add-dog';
import { rewindGeneration } from './rewind-generation';
import { saveDay } from './save-day';
import { updateDog } from './update-dog';
import { updateSetting } from './update-setting';

let app: TestDatabase;
let dogId: string;

beforeEach(async () => {
  app = await openTestDatabase();
  dogId = (await app.runCommand(addDog, buildNewDog({ schedule: DAILY_SCHEDULE }))).id;
});

test('a clock set back 40 days and corrected changes no walk', async () => {
  await app.generateAt('2027-03-20');
  const expectedWalks = await app.listAllWalks();

  await app.generateAt('2027-02-08');
  await app.runCommand(updateSetting, { key: 'theme', value: 'dark' });
  await app.generateAt('2027-03-20');

  expect(await app.listAllWalks()).toEqual(expectedWalks);
});

test('walks after today are hidden from lists, totals and exports', async () => {
  await app.generateAt('2027-01-30');
  await app.generateAt(TODAY);

  const { pendingWalks, report } = await app.runQuery(getTodayOverview, undefined);
  expect(pendingWalks).toHaveLength(1);
  expect(report.grandTotals.pending.count).toBe(1);
  expect(await app.runQuery(getAllWalks, undefined)).toHaveLength(1);
});

test.each([
  ['2027-01-21', null],
  ['2027-01-22', '2027-01-22'],
])('generation through %s reports a futureGeneratedDate of %s', async (date, expectedDate) => {
  await app.generateAt(date);
  await app.generateAt(TODAY);

  expect((await app.runQuery(getTodayOverview, undefined)).futureGeneratedDate).toBe(expectedDate);
});

test('after a rewind, later days are generated at the current rate', async () => {
  await app.generateAt('2028-01-20');
  await app.generateAt(TODAY);

  await app.runCommand(rewindGeneration, undefined);
  await app.runCommand(updateDog, { dogId, changes: { regularRate: 1700 } });
  await app.generateAt('2027-01-21');

  expect((await app.listAllWalks()).map((walk) => walk.price)).toEqual([1500, 1700]);
});

test('a rewind keeps a later walk that the owner edited', async () => {
  await app.generateAt('2027-02-20');
  await app.runCommand(saveDay, {
    date: '2027-02-10',
    changes: [{ type: 'update', dogId, slot: 1, patch: { note: 'Muddy' } }],
  });
  await app.generateAt(TODAY);

  await app.runCommand(rewindGeneration, undefined);

  expect((await app.listAllWalks()).map((walk) => walk.date)).toEqual([TODAY, '2027-02-10']);
});
