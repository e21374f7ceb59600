import { buildNewDog, TODAY } from '@test/builders';
import { openNodeSqlDriver } from '@test/fakes/node-sql-driver';
import { openTestDatabase } from '@test/test-database';
import { EMPTY_SCHEDULE } from '../billing/dog';
import { addDog } from '../commands/add-dog';
import { updateSetting } from '../commands/update-setting';
import { getTodayOverview } from './today-overview';

test('earlierPending counts the pending walks before the current period', async () => {
  const testDatabase = await openTestDatabase();
  await testDatabase.runCommand(addDog, buildNewDog({ countFrom: '2026-12-30' }));

  expect((await testDatabase.runQuery(getTodayOverview, undefined)).earlierPending).toEqual({
    count: 2,
    amount: 3000,
  });
});

test.each([
  ['2027-02-07', 12000],
  ['2027-02-08', undefined],
])('on %s the amount of the previous period is %s', async (date, expectedAmount) => {
  const testDatabase = await openTestDatabase();
  await testDatabase.runCommand(updateSetting, { key: 'autoConfirm', value: true });
  await testDatabase.runCommand(addDog, buildNewDog());
  await testDatabase.generateAt(date);

  const { previousReport } = await testDatabase.runQuery(getTodayOverview, undefined);

  expect(previousReport?.grandTotals.confirmed.amount).toBe(expectedAmount);
});

test('the next walk of a weekly dog is seven days ahead', async () => {
  const testDatabase = await openTestDatabase();
  await testDatabase.runCommand(addDog, buildNewDog({ schedule: { ...EMPTY_SCHEDULE, wed: 1 } }));

  expect((await testDatabase.runQuery(getTodayOverview, undefined)).nextWalkDay?.date).toBe(
    '2027-01-27',
  );
});

test('each query of walks searches an index by date', async () => {
  const statements: string[] = [];
  const driver = openNodeSqlDriver(':memory:', (sql) => statements.push(sql));
  const testDatabase = await openTestDatabase(TODAY, driver);
  statements.length = 0;
  await testDatabase.runQuery(getTodayOverview, undefined);

  const firstSteps: unknown[] = [];
  for (const sql of statements.filter((statement) => statement.includes('FROM walks'))) {
    const [step] = await driver.getAllAsync<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, []);
    firstSteps.push(step?.detail);
  }

  expect(firstSteps).toEqual([
    'SEARCH walks USING INDEX walks_by_date (date>? AND date<?)',
    'SEARCH walks USING INDEX pending_walks_by_date (date<?)',
  ]);
});
