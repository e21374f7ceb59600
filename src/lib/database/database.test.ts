import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildNewDog, buildTestDog, buildTestWalk, TODAY } from '@test/builders';
import { openNodeSqlDriver } from '@test/fakes/node-sql-driver';
import { openTestDatabase } from '@test/test-database';
import { addDog } from '../commands/add-dog';
import { openDatabase, UnsupportedSchemaError } from './database';
import { listDogs, upsertDogs } from './dog-repository';
import { upsertWalks } from './walk-repository';

describe('a file that cannot be opened', () => {
  let directory: string;
  let databasePath: string;

  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), 'walktab-'));
    databasePath = join(directory, 'walktab.db');
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  test('is left untouched when a newer release wrote it', async () => {
    const driver = openNodeSqlDriver(databasePath);
    await driver.execAsync('CREATE TABLE later (id); PRAGMA user_version = 999');
    await driver.closeAsync();
    const expectedBytes = readFileSync(databasePath);

    await expect(openDatabase(openNodeSqlDriver(databasePath))).rejects.toThrow(
      UnsupportedSchemaError,
    );

    expect(readFileSync(databasePath)).toEqual(expectedBytes);
  });

  test('is left untouched when it is corrupt', async () => {
    const corruptText = 'not a database '.repeat(100);
    writeFileSync(databasePath, corruptText);

    await expect(openDatabase(openNodeSqlDriver(databasePath))).rejects.toThrow('not a database');

    expect(readFileSync(databasePath, 'utf8')).toBe(corruptText);
  });
});

test('a failed transaction does not affect one that overlaps it', async () => {
  const database = await openDatabase(openNodeSqlDriver());

  await Promise.allSettled([
    database.transact(async (driver) => {
      await upsertDogs(driver, [buildTestDog({ id: 'first' })]);
      throw new Error('Injected failure');
    }),
    database.transact((driver) => upsertDogs(driver, [buildTestDog({ id: 'second' })])),
  ]);

  expect(await database.read(listDogs)).toMatchObject([{ id: 'second' }]);
});

test.each(['INSERT INTO walks', 'INSERT INTO settings', 'COMMIT'])(
  'a command that fails at %s stores nothing',
  async (failingSql) => {
    let isFailing = false;
    const driver = openNodeSqlDriver(':memory:', (sql) => {
      if (isFailing && sql.startsWith(failingSql)) throw new Error('Injected failure');
    });
    const app = await openTestDatabase(TODAY, driver);
    isFailing = true;

    await expect(app.runCommand(addDog, buildNewDog())).rejects.toThrow('Injected failure');

    expect(await app.database.read(listDogs)).toEqual([]);
  },
);

test.each([
  ['an unknown dog', { dogId: 'unknown' }],
  ['an impossible date', { date: '2027-02-30' }],
  ['a negative price', { price: -1 }],
  ['a fractional price', { price: 1.5 }],
  ['a confirmedAt while pending', { confirmedAt: 1 }],
])('the schema rejects a walk with %s', async (_, overrides) => {
  const database = await openDatabase(openNodeSqlDriver());
  await database.transact((driver) => upsertDogs(driver, [buildTestDog()]));

  const writing = database.transact((driver) => upsertWalks(driver, [buildTestWalk(overrides)]));

  await expect(writing).rejects.toThrow(/constraint failed|cannot store/);
});
