import { statSync } from 'node:fs';
import type { Dog } from '@/lib/billing/dog';
import { addDays } from '@/lib/billing/local-date';
import { addDog } from '@/lib/commands/add-dog';
import { deleteDog } from '@/lib/commands/delete-dog';
import { updateSetting } from '@/lib/commands/update-setting';
import { WALK_PAGE_SIZE } from '@/lib/sync/record-set';
import { buildNewDog, TODAY, TWICE_DAILY_SCHEDULE } from '../builders';
import { recordCalls, setFirstWalkStatus } from './sync-helpers';
import {
  createTestPhone,
  launchTestPhone,
  setUpTestPhones,
  waitForSync,
  type TestPhone,
} from './test-phone';

setUpTestPhones();

const TEN_YEAR_DAY_COUNT = 3_650;

/** Returns a phone with five dogs and ten saved walks on each of `dayCount` days. */
async function createHistory(dayCount: number): Promise<TestPhone> {
  const countFrom = addDays(TODAY, 1 - dayCount);
  const phone = await launchTestPhone({}, countFrom);
  await phone.runCommand(updateSetting, { key: 'autoConfirm', value: true });
  for (const name of ['A', 'B', 'C', 'D', 'E']) {
    await phone.runCommand(
      addDog,
      buildNewDog({ name, countFrom, schedule: TWICE_DAILY_SCHEDULE }),
    );
  }
  phone.clock.setTime(TODAY);
  await phone.sync();
  return phone;
}

function recordStatements(phone: TestPhone): string[] {
  const statements: string[] = [];
  phone.beforeStatement = (sql) => void statements.push(sql);
  return statements;
}

/** Calls `callback` when the phone starts to read that page of walks, counted from 1. */
function runAtPage(phone: TestPhone, pageNumber: number, callback: () => void): void {
  let pageCount = 0;
  phone.beforeStatement = (sql) => {
    if (sql.includes('LIMIT') && ++pageCount === pageNumber) callback();
  };
}

test('36,500 walks are restored in one transaction of bulk inserts', async () => {
  const phone = await createHistory(TEN_YEAR_DAY_COUNT);
  const newPhone = createTestPhone(phone.cloud.account);
  const statements = recordStatements(newPhone);
  await newPhone.launch();
  await waitForSync();

  const firstIndex = statements.findIndex((sql) => sql.startsWith('INSERT INTO dogs'));
  const transaction = statements.slice(firstIndex, statements.indexOf('COMMIT', firstIndex));
  expect(transaction.filter((sql) => sql.startsWith('INSERT INTO walks'))).toHaveLength(73);
  const { walks } = await newPhone.readRecords();
  expect(walks).toHaveLength(36_500);
  expect(JSON.stringify(walks) === JSON.stringify((await phone.readRecords()).walks)).toBe(true);
});

test("36,500 walks fit in Android's backup quota of 25 MB", async () => {
  const phone = await createHistory(TEN_YEAR_DAY_COUNT);

  expect(statSync(phone.databasePath).size).toBeLessThan(25_000_000);
});

test('a launch and a foreground with nothing changed touch no snapshot and no walk', async () => {
  const phone = await createHistory(TEN_YEAR_DAY_COUNT);
  const calls = recordCalls(phone.cloud);
  const statements = recordStatements(phone);
  await phone.launch();
  await phone.sync();

  expect(new Set(calls)).toEqual(new Set(['list', 'stat']));
  expect(statements.filter((sql) => sql.includes('walks'))).toEqual([]);
});

test('a command during a push runs before the next page is read', async () => {
  const phone = await createHistory(365);
  const [dog] = (await phone.readRecords()).dogs as [Dog];
  await setFirstWalkStatus(phone, dog, 'skipped');
  let statements: string[] = [];
  runAtPage(phone, 2, () => {
    statements = recordStatements(phone);
    void setFirstWalkStatus(phone, dog, 'pending');
  });
  await waitForSync();

  expect(statements[0]).toBe('BEGIN');
});

test('a command between two pages never produces a mixed snapshot', async () => {
  const phone = await createHistory(365);
  const [dog] = (await phone.readRecords()).dogs as [Dog];
  await setFirstWalkStatus(phone, dog, 'skipped');
  const writeFile = jest.spyOn(phone.cloud, 'writeFile');
  runAtPage(phone, 2, () => void phone.runCommand(deleteDog, dog.id));
  await waitForSync();

  const [headerLine = ''] = writeFile.mock.calls[0]?.[1].split('\n') ?? [];
  expect(JSON.parse(headerLine)).toMatchObject({
    walkCount: 4 * 730,
    dogs: expect.arrayContaining([expect.objectContaining({ deletedAt: expect.any(Number) })]),
  });
});

test('a command that commits while a merge is planned is not overwritten', async () => {
  const { cloud, readRecords } = await createHistory(365);
  const [dog] = (await readRecords()).dogs as [Dog];
  const phone = await launchTestPhone(cloud.account);
  phone.setForeground(false);
  await setFirstWalkStatus(await launchTestPhone(cloud.account), dog, 'pending');
  await waitForSync();
  phone.clock.setTime(`${TODAY}T10:00Z`);
  const lastPageNumber = Math.ceil(3_650 / WALK_PAGE_SIZE);
  runAtPage(phone, lastPageNumber, () => void setFirstWalkStatus(phone, dog, 'skipped'));
  await phone.sync();

  const { walks } = await phone.readRecords();
  expect(walks.filter(({ status }) => status !== 'confirmed')).toMatchObject([
    { status: 'skipped' },
  ]);
});
