import { readFileSync } from 'node:fs';
import { addDog } from '@/lib/commands/add-dog';
import { deleteDog } from '@/lib/commands/delete-dog';
import { rewindGeneration } from '@/lib/commands/rewind-generation';
import { updateSetting } from '@/lib/commands/update-setting';
import { buildNewDog, DAILY_SCHEDULE, TODAY } from '../builders';
import { createSavedHousehold, listDogNames } from './sync-helpers';
import { launchTestPhone, setUpTestPhones, waitForSync, type TestPhone } from './test-phone';

setUpTestPhones();

/** Returns a phone whose next merge writes to every table, deletes walks and generates a day. */
async function prepareMerge(): Promise<TestPhone> {
  const { account, phone, dog } = await createSavedHousehold();
  phone.clock.setTime('2027-01-21');
  await phone.sync();
  phone.setForeground(false);

  const otherPhone = await launchTestPhone(account, '2027-01-25');
  await otherPhone.runCommand(deleteDog, dog.id);
  await otherPhone.runCommand(addDog, buildNewDog({ name: 'Juno', schedule: DAILY_SCHEDULE }));
  await otherPhone.runCommand(updateSetting, { key: 'theme', value: 'dark' });
  otherPhone.clock.setTime(TODAY);
  await otherPhone.runCommand(rewindGeneration, undefined);
  await waitForSync();
  await otherPhone.close();
  return phone;
}

test('a failure at each statement of a merge leaves the database file as it was', async () => {
  const phone = await prepareMerge();
  const expectedBytes = readFileSync(phone.databasePath);
  const failedStatements: string[] = [];

  while (failedStatements.at(-1) !== 'COMMIT') {
    let remainingCount = failedStatements.length;
    phone.beforeStatement = (sql) => {
      if (remainingCount-- !== 0) return;
      failedStatements.push(sql);
      throw new Error('Injected statement failure');
    };
    phone.session.retrySync();
    await waitForSync();

    expect(phone.getState().syncStatus.type).toBe('phoneOnly');
    expect(readFileSync(phone.databasePath).equals(expectedBytes)).toBe(true);
  }

  const tables = failedStatements.flatMap((sql) => /^INSERT INTO (\w+)/.exec(sql)?.[1] ?? []);
  expect(new Set(tables)).toEqual(
    new Set(['dogs', 'settings', 'rewinds', 'walks', 'merged_snapshots']),
  );
});

test('a merge that failed succeeds at the next sync', async () => {
  const phone = await prepareMerge();
  phone.beforeStatement = (sql) => {
    if (sql === 'COMMIT') throw new Error('Injected statement failure');
  };
  await phone.sync();
  phone.beforeStatement = () => undefined;
  await phone.sync();

  expect(await listDogNames(phone)).toEqual(['Juno']);
});
