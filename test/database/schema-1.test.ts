import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { listDogRecords } from '@/lib/database/dog-repository';
import { listSettingRecords } from '@/lib/database/setting-repository';
import { TODAY, WEEKDAY_SCHEDULE } from '../builders';
import { openNodeSqlDriver } from '../fakes/node-sql-driver';
import { openTestDatabase, type TestDatabase } from '../test-database';

let testDatabase: TestDatabase;

// Owners' phones and backups hold databases of this version, so the fixture must never change.
beforeEach(async () => {
  const driver = openNodeSqlDriver();
  await driver.execAsync(readFileSync(join(__dirname, 'fixtures/schema-1.sql'), 'utf8'));
  testDatabase = await openTestDatabase(TODAY, driver);
});

test('a version 1 database keeps its dogs', async () => {
  expect(await testDatabase.database.read(listDogRecords)).toMatchObject([
    { name: 'Juno', deletedAt: expect.any(Number) },
    {
      name: 'Zoë',
      regularRate: 1500,
      secondRate: 1000,
      schedule: WEEKDAY_SCHEDULE,
      countFrom: '2027-01-18',
      lastGeneratedDate: TODAY,
      deletedAt: null,
    },
  ]);
});

test('a version 1 database keeps its walks', async () => {
  expect(await testDatabase.listAllWalks()).toMatchObject([
    {
      date: '2027-01-18',
      origin: 'backfill',
      status: 'confirmed',
      price: 750,
      priceOverridden: true,
      note: 'late, "muddy"\n£5 🐕',
    },
    { date: '2027-01-18', slot: 2, origin: 'manual', status: 'confirmed', price: 1000 },
    { date: '2027-01-19', slot: 1, status: 'skipped' },
    { date: TODAY, origin: 'scheduled', status: 'pending', updatedAt: null },
  ]);
});

test('a version 1 database keeps its settings', async () => {
  expect(await testDatabase.database.read(listSettingRecords)).toMatchObject([
    { key: 'currency', value: 'GBP', updatedAt: null },
    { key: 'periodStartDay', value: 5, updatedAt: expect.any(Number) },
  ]);
});
