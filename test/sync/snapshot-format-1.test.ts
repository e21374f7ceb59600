import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { launchTestPhone, setUpTestPhones, type TestPhone } from './test-phone';

setUpTestPhones();

let phone: TestPhone;

// Owners keep files of this format in their cloud for good, so the fixture must never change.
beforeEach(async () => {
  const text = readFileSync(join(__dirname, 'fixtures/snapshot-format-1.jsonl'), 'utf8');
  phone = await launchTestPhone({ 'walktab-fixture.jsonl': { text, modifiedAt: 1 } });
});

test('a format 1 snapshot restores its dogs', async () => {
  expect((await phone.readRecords()).dogs).toMatchObject([
    { name: 'Juno', deletedAt: 1800435603000 },
    {
      name: 'Zoë',
      color: '#E0660F',
      regularRate: 1500,
      secondRate: 1000,
      schedule: { mon: 1, tue: 1, wed: 2, thu: 1, fri: 1, sat: 0, sun: 0 },
      countFrom: '2027-01-19',
      deletedAt: null,
    },
  ]);
});

test('a format 1 snapshot restores its walks', async () => {
  expect((await phone.readRecords()).walks).toMatchObject([
    {
      id: '43587e71-245e-53bf-90e8-c95c53f784e5',
      dogId: '3f2b8c1e-5a47-4d09-9c63-1e7a0b4d8f25',
      date: '2027-01-19',
      slot: 1,
      origin: 'backfill',
      price: 750,
      priceOverridden: true,
      status: 'confirmed',
      note: 'late, "muddy"\n£5 🐕',
      confirmedAt: 1800435610000,
      createdAt: 1800435600000,
      updatedAt: 1800435611000,
      deletedAt: null,
    },
    { date: '2027-01-19', slot: 2, origin: 'manual', deletedAt: 1800435614000 },
    { date: '2027-01-20', slot: 1, status: 'pending', updatedAt: null },
  ]);
});

test('a format 1 snapshot restores its settings', () => {
  expect(phone.getState().settings).toEqual({
    periodStartDay: 25,
    weekendMode: 'hide',
    autoConfirm: true,
    currency: 'EUR',
    weekStart: 'sun',
    theme: 'dark',
  });
});

test('a format 1 snapshot restores its rewinds', async () => {
  const { rewinds } = await phone.readRecords();
  expect(rewinds).toMatchObject([{ date: '2027-01-20', generatedSince: 1831971600000 }]);
});
