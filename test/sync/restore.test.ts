import { addDog } from '@/lib/commands/add-dog';
import { deleteDog } from '@/lib/commands/delete-dog';
import { saveDay } from '@/lib/commands/save-day';
import { updateDog } from '@/lib/commands/update-dog';
import { updateSetting } from '@/lib/commands/update-setting';
import { DOWNLOAD_TIMEOUT_MS } from '@/lib/sync/pull-snapshots';
import { SEARCH_POLL_INTERVAL_MS } from '@/lib/sync/sync-scheduler';
import { EMPTY_SCHEDULE } from '@/lib/billing/dog';
import { buildNewDog, DAILY_SCHEDULE, TODAY } from '../builders';
import type { FakeCloudAccount } from '../fakes/fake-cloud';
import { createSavedHousehold, listDogNames, setFirstWalkStatus } from './sync-helpers';
import {
  createTestPhone,
  launchTestPhone,
  setUpTestPhones,
  waitForSync,
  type TestPhone,
} from './test-phone';

setUpTestPhones();

test('a new phone gets every dog, walk, note and setting', async () => {
  const { account, phone, dog } = await createSavedHousehold({ countFrom: '2027-01-05' });
  const patch = { note: 'late, "muddy"\n£5 🐕', price: 750 };
  await phone.runCommand(saveDay, {
    date: TODAY,
    changes: [{ type: 'add', dogId: dog.id, slot: 2, patch }],
  });
  await phone.runCommand(updateSetting, { key: 'theme', value: 'dark' });
  await waitForSync();

  const newPhone = await launchTestPhone(account);
  expect(await newPhone.readRecords()).toEqual(await phone.readRecords());
  expect(newPhone.getState().settings.theme).toBe('dark');
});

test('a walk skipped on one phone and generated later on another is one skipped walk', async () => {
  const { account, phone, dog } = await createSavedHousehold({}, '2027-01-19');
  const otherPhone = await launchTestPhone(account, '2027-01-19');
  otherPhone.cloud.setState('failing');
  phone.clock.setTime(`${TODAY}T09:00Z`);
  await setFirstWalkStatus(phone, dog, 'skipped');
  otherPhone.clock.setTime(`${TODAY}T10:00Z`);
  await otherPhone.sync();

  otherPhone.cloud.setState('available');
  await otherPhone.sync();
  const { walks } = await otherPhone.readRecords();
  expect(walks.filter(({ date }) => date === TODAY)).toMatchObject([{ status: 'skipped' }]);
});

test('saved settings survive a new installation whose first pull fails', async () => {
  const { account, phone } = await createSavedHousehold();
  await phone.runCommand(updateSetting, { key: 'periodStartDay', value: 25 });
  await phone.runCommand(updateSetting, { key: 'currency', value: 'EUR' });
  await waitForSync();
  const newPhone = createTestPhone(account, '2027-01-21');
  newPhone.cloud.setState('failing');
  await newPhone.launch();
  await newPhone.runCommand(addDog, buildNewDog({ name: 'Juno' }));
  await waitForSync();

  newPhone.cloud.setState('available');
  await newPhone.sync();
  expect(newPhone.getState().settings).toMatchObject({ periodStartDay: 25, currency: 'EUR' });
});

test("the ten days after the old phone's last use are generated", async () => {
  const { account } = await createSavedHousehold();
  const newPhone = await launchTestPhone(account, '2027-01-30');

  const { walks } = await newPhone.readRecords();
  expect(walks.filter(({ date }) => date > TODAY)).toHaveLength(10);
});

describe('with a three-year-old snapshot, and a current one that is still downloading', () => {
  let newPhone: TestPhone;

  beforeEach(async () => {
    const { account, phone, dog, fileName } = await createSavedHousehold({}, '2024-01-20');
    await phone.close();
    const secondPhone = await launchTestPhone(account, '2024-01-20');
    await secondPhone.runCommand(updateDog, {
      dogId: dog.id,
      changes: { schedule: EMPTY_SCHEDULE },
    });
    secondPhone.clock.setTime(TODAY);
    await secondPhone.sync();
    await secondPhone.close();

    newPhone = createTestPhone(account);
    newPhone.cloud.downloadingNames = new Set(Object.keys(account).filter((n) => n !== fileName));
    await newPhone.launch();
    await waitForSync();
  });

  test('no walk is generated from the old schedule', async () => {
    newPhone.cloud.downloadingNames.clear();
    await jest.advanceTimersByTimeAsync(SEARCH_POLL_INTERVAL_MS);

    expect((await newPhone.readRecords()).walks).toMatchObject([{ date: '2024-01-20' }]);
  });

  test('after ten minutes, also across a restart, the old snapshot merges alone', async () => {
    newPhone.clock.setTime(new Date(newPhone.clock.getTimestamp() + DOWNLOAD_TIMEOUT_MS).toJSON());
    await newPhone.launch();
    await waitForSync();

    expect(await listDogNames(newPhone)).toEqual(['Biscuit']);
    expect(newPhone.getState().syncStatus.type).toBe('unreadableCopy');
  });

  test('a dog added meanwhile is saved', async () => {
    await newPhone.runCommand(addDog, buildNewDog({ name: 'Juno' }));
    await waitForSync();

    expect(await listDogNames(await launchTestPhone(newPhone.cloud.account))).toContain('Juno');
  });
});

test('a start day changed back to 1 stays 1 when an old snapshot merges', async () => {
  const { account, phone, fileName } = await createSavedHousehold();
  await phone.runCommand(updateSetting, { key: 'periodStartDay', value: 25 });
  await waitForSync();
  const oldAccount: FakeCloudAccount = { ...account };
  await phone.runCommand(updateSetting, { key: 'periodStartDay', value: 1 });

  Object.assign(account, { 'walktab-old.jsonl': oldAccount[fileName] });
  await phone.sync();
  expect(phone.getState().settings.periodStartDay).toBe(1);
});

test('a deleted dog stays deleted when a snapshot edits it later', async () => {
  const { account, phone, dog } = await createSavedHousehold();
  const otherPhone = await launchTestPhone(account, '2027-01-21');
  otherPhone.cloud.setStale(true);
  await phone.runCommand(deleteDog, dog.id);
  await otherPhone.runCommand(updateDog, { dogId: dog.id, changes: { name: 'Rex' } });
  await waitForSync();

  await phone.sync();
  expect(await listDogNames(phone)).toEqual([]);
  expect((await phone.readRecords()).walks).toEqual([]);
});

test('a change made with the clock 40 days back alters no walk on another phone', async () => {
  const { account, phone } = await createSavedHousehold({ countFrom: '2027-01-05' });
  const expectedWalks = (await phone.readRecords()).walks;
  phone.clock.setTime('2026-12-11');
  await phone.runCommand(updateSetting, { key: 'theme', value: 'dark' });
  await waitForSync();

  expect((await (await launchTestPhone(account)).readRecords()).walks).toEqual(expectedWalks);
});

test.each(['launch', 'sync'] as const)(
  'days that are due at a %s use a rate that another phone has changed',
  async (resumeMethod) => {
    const { account, phone, dog } = await createSavedHousehold();
    phone.setForeground(false);
    const otherPhone = await launchTestPhone(account);
    await otherPhone.runCommand(updateDog, { dogId: dog.id, changes: { regularRate: 1700 } });
    await waitForSync();

    phone.clock.setTime('2027-01-21');
    phone.cloud.beforeCall = () => new Promise((resolve) => setTimeout(resolve, 100));
    await phone[resumeMethod]();
    expect((await phone.readRecords()).walks.map(({ price }) => price)).toEqual([1500, 1700]);
  },
);

test('on Android, a days-old copy of the database opens whole and catches up', async () => {
  const phone = createTestPhone({});
  phone.services.cloudStore = { kind: 'systemBackup' };
  await phone.launch();
  const dog = await phone.runCommand(addDog, buildNewDog({ schedule: DAILY_SCHEDULE }));
  await setFirstWalkStatus(phone, dog, 'skipped');

  const newPhone = createTestPhone({}, '2027-01-23');
  newPhone.services.cloudStore = { kind: 'systemBackup' };
  newPhone.databasePath = phone.backUpDatabase();
  await newPhone.launch();
  const statuses = (await newPhone.readRecords()).walks.map(({ status }) => status);
  expect(statuses).toEqual(['skipped', 'pending', 'pending', 'pending']);
});
