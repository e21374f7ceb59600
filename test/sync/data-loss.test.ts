import { addDog } from '@/lib/commands/add-dog';
import { updateDog } from '@/lib/commands/update-dog';
import { CLOUD_CALL_TIMEOUT_MS } from '@/lib/sync/file-cloud-store';
import { POLL_INTERVAL_MS } from '@/lib/sync/sync-scheduler';
import { buildNewDog } from '../builders';
import {
  blockNextCall,
  createSavedHousehold,
  failCalls,
  listDogNames,
  recordCalls,
  setFirstWalkStatus,
} from './sync-helpers';
import { createTestPhone, launchTestPhone, setUpTestPhones, waitForSync } from './test-phone';

setUpTestPhones();

const JUNO = buildNewDog({ name: 'Juno' });

test('a new database with the old installation id leaves the old snapshot alone', async () => {
  const { account, phone, fileName } = await createSavedHousehold();
  const expectedFile = account[fileName];
  const newPhone = createTestPhone(account);
  newPhone.services.flagStore = phone.services.flagStore;
  await phone.close();
  newPhone.cloud.isListingLate = true;
  await newPhone.launch();

  await newPhone.runCommand(addDog, JUNO);
  await waitForSync();
  expect(account[fileName]).toBe(expectedFile);
  expect(Object.keys(account)).toHaveLength(2);
});

test("a database restored without its flags never writes the old phone's snapshot", async () => {
  const { account, phone, fileName } = await createSavedHousehold();
  const expectedFile = account[fileName];
  const newPhone = createTestPhone(account);
  newPhone.databasePath = phone.backUpDatabase();
  await newPhone.launch();

  await newPhone.runCommand(addDog, JUNO);
  await waitForSync();
  expect(account[fileName]).toBe(expectedFile);
  expect(Object.keys(account)).toHaveLength(2);
});

test.each([
  ['listed', false],
  ['not listed yet', true],
])('an old backup with its flags keeps newer records that are %s', async (_, isListingLate) => {
  const { account, phone } = await createSavedHousehold();
  const newPhone = createTestPhone(account);
  newPhone.databasePath = phone.backUpDatabase();
  newPhone.services.flagStore = phone.services.flagStore;
  await phone.runCommand(addDog, JUNO);
  await waitForSync();
  await phone.close();

  newPhone.cloud.isListingLate = isListingLate;
  await newPhone.launch();
  await newPhone.runCommand(addDog, buildNewDog({ name: 'Otis' }));
  await waitForSync();
  expect(await listDogNames(await launchTestPhone(account))).toEqual(['Biscuit', 'Juno', 'Otis']);
});

test('nothing is written while the listing fails', async () => {
  const { account, phone } = await createSavedHousehold();
  const expectedAccount = { ...account };
  failCalls(phone.cloud, 'list');
  await phone.runCommand(addDog, JUNO);
  await waitForSync();

  expect(account).toEqual(expectedAccount);
});

test('a write that times out and completes later does not undo a newer change', async () => {
  const { account, phone } = await createSavedHousehold();
  const resumeWrite = blockNextCall(phone.cloud, 'write');
  await phone.runCommand(addDog, JUNO);
  await waitForSync();
  await jest.advanceTimersByTimeAsync(CLOUD_CALL_TIMEOUT_MS);
  await phone.runCommand(addDog, buildNewDog({ name: 'Otis' }));
  await waitForSync();

  resumeWrite();
  await jest.advanceTimersByTimeAsync(0);
  await phone.close();
  expect(await listDogNames(await launchTestPhone(account))).toEqual(['Biscuit', 'Juno', 'Otis']);
});

test('another account gets a full copy', async () => {
  const { phone } = await createSavedHousehold();
  phone.cloud.setState('signed-out');
  await waitForSync();
  phone.cloud.account = {};
  phone.cloud.setState('available');
  await waitForSync();

  expect(await listDogNames(await launchTestPhone(phone.cloud.account))).toEqual(['Biscuit']);
});

test('a snapshot that has vanished is written again', async () => {
  const { account, phone, fileName } = await createSavedHousehold();
  delete account[fileName];
  await phone.sync();

  expect(await listDogNames(await launchTestPhone(account))).toEqual(['Biscuit']);
});

test("the phone's own snapshot is repaired when it is truncated", async () => {
  const { account, phone, fileName } = await createSavedHousehold();
  const expectedText = account[fileName]?.text;
  account[fileName] = { text: '{"format":1,', modifiedAt: 9 };
  await phone.sync();

  expect(account[fileName]?.text).toBe(expectedText);
  expect(phone.getState().syncStatus.type).toBe('saved');
});

test("the phone's own snapshot is left alone when it has a newer format", async () => {
  const { account, phone, fileName } = await createSavedHousehold();
  account[fileName] = { text: '{"format":2}', modifiedAt: 9 };
  await phone.sync();

  expect(account[fileName]?.text).toBe('{"format":2}');
  expect(Object.keys(account)).toHaveLength(2);
});

test('a change that was not pushed is pushed after a restart', async () => {
  const { account, phone } = await createSavedHousehold();
  await phone.runCommand(addDog, JUNO);
  await phone.launch();
  await waitForSync();

  expect(await listDogNames(await launchTestPhone(account))).toEqual(['Biscuit', 'Juno']);
});

test.each(['read', 'write'] as const)(
  'an edit made during a slow %s survives and is pushed',
  async (operation) => {
    const { account, phone, dog } = await createSavedHousehold();
    const otherPhone = await launchTestPhone(account);
    await otherPhone.runCommand(addDog, JUNO);
    await waitForSync();
    await otherPhone.close();
    const resumeCall = blockNextCall(phone.cloud, operation);
    await phone.sync();

    await phone.runCommand(updateDog, { dogId: dog.id, changes: { name: 'Rex' } });
    resumeCall();
    await waitForSync();
    expect(await listDogNames(phone)).toEqual(['Juno', 'Rex']);
    expect(await listDogNames(await launchTestPhone(account))).toEqual(['Juno', 'Rex']);
  },
);

test('two phones stop writing once they agree', async () => {
  const { account, phone, dog } = await createSavedHousehold();
  const otherPhone = await launchTestPhone(account);
  await setFirstWalkStatus(phone, dog, 'skipped');
  await otherPhone.runCommand(addDog, JUNO);
  await jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);

  const calls = [recordCalls(phone.cloud), recordCalls(otherPhone.cloud)];
  await jest.advanceTimersByTimeAsync(10 * POLL_INTERVAL_MS);
  expect(new Set(calls.flat())).toEqual(new Set(['list', 'stat']));
});
