import { addDog } from '@/lib/commands/add-dog';
import { CLOUD_CALL_TIMEOUT_MS } from '@/lib/sync/file-cloud-store';
import { SEARCH_DURATION_MS, SEARCH_POLL_INTERVAL_MS } from '@/lib/sync/sync-scheduler';
import { buildNewDog, TODAY } from '../builders';
import { blockNextCall, createSavedHousehold, failCalls, setFirstWalkStatus } from './sync-helpers';
import { createTestPhone, launchTestPhone, setUpTestPhones, waitForSync } from './test-phone';

setUpTestPhones();

const savedAt = Date.parse(`${TODAY}T09:00Z`);

describe('syncStatus', () => {
  test('an empty database has nothing to save and writes no file', async () => {
    const phone = await launchTestPhone({});

    expect(phone.getState().syncStatus).toEqual({ type: 'nothingToSave' });
    expect(phone.cloud.account).toEqual({});
  });

  test('is saved, with the time of the push, also after a restart', async () => {
    const { phone } = await createSavedHousehold();
    phone.clock.setTime(`${TODAY}T18:00Z`);
    await phone.launch();
    await waitForSync();

    expect(phone.getState().syncStatus).toEqual({ type: 'saved', savedAt });
  });

  test('is saving as soon as a command commits', async () => {
    const { phone, dog } = await createSavedHousehold();
    await setFirstWalkStatus(phone, dog, 'skipped');

    expect(phone.getState().syncStatus).toEqual({ type: 'saving' });
  });

  test('stays saving when a push ends that lacks the latest edit', async () => {
    const { phone, dog } = await createSavedHousehold();
    const resumeWrite = blockNextCall(phone.cloud, 'write');
    await setFirstWalkStatus(phone, dog, 'skipped');
    await waitForSync();
    await setFirstWalkStatus(phone, dog, 'confirmed');
    resumeWrite();
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.getState().syncStatus).toEqual({ type: 'saving' });
  });

  test.each([
    ['signed-out', 'signedOut'],
    ['slow', 'timeout'],
    ['failing', 'failed'],
  ] as const)('a %s cloud gives the cause %s and the last success', async (cloudState, cause) => {
    const { phone } = await createSavedHousehold();
    phone.cloud.setState(cloudState);
    phone.setForeground(true);
    await jest.advanceTimersByTimeAsync(CLOUD_CALL_TIMEOUT_MS);

    expect(phone.getState().syncStatus).toEqual({ type: 'phoneOnly', cause, savedAt });
  });

  test('has no last success when the snapshot has vanished and cannot be rewritten', async () => {
    const { account, phone, fileName } = await createSavedHousehold();
    delete account[fileName];
    failCalls(phone.cloud, 'write');
    await phone.sync();

    expect(phone.getState().syncStatus).toMatchObject({ type: 'phoneOnly', savedAt: null });
  });

  test('stays saved when iOS evicts the unchanged snapshot from the phone', async () => {
    const { phone, fileName } = await createSavedHousehold();
    phone.cloud.downloadingNames.add(fileName);
    await phone.sync();

    expect(phone.getState().syncStatus).toEqual({ type: 'saved', savedAt });
  });

  test('is phone only when an edit waits for the evicted snapshot', async () => {
    const { phone, dog, fileName } = await createSavedHousehold();
    phone.cloud.downloadingNames.add(fileName);
    await setFirstWalkStatus(phone, dog, 'skipped');
    await waitForSync();

    expect(phone.getState().syncStatus).toEqual({ type: 'phoneOnly', cause: 'timeout', savedAt });
  });

  test('a retry goes from phone only through saving to saved', async () => {
    const { phone } = await createSavedHousehold();
    phone.cloud.setState('failing');
    await phone.sync();
    phone.cloud.setState('available');

    phone.session.retrySync();
    expect(phone.getState().syncStatus.type).toBe('saving');
    await jest.advanceTimersByTimeAsync(0);
    expect(phone.getState().syncStatus.type).toBe('saved');
  });

  test.each([
    ['{"format":1,"walk', 'unreadableCopy'],
    ['{"format":2}', 'newerCopy'],
  ])('the file %s is reported as %s, and the others still merge', async (text, type) => {
    const { account } = await createSavedHousehold();
    account['walktab-other.jsonl'] = { text, modifiedAt: 1 };
    const newPhone = await launchTestPhone(account);

    expect(newPhone.getState().syncStatus).toEqual({ type, savedAt });
    expect((await newPhone.readRecords()).dogs).toHaveLength(1);
  });

  test('a system backup claims no upload and no search', async () => {
    const phone = createTestPhone({});
    phone.services.cloudStore = { kind: 'systemBackup' };
    await phone.launch();
    await phone.runCommand(addDog, buildNewDog());

    expect(phone.getState()).toMatchObject({
      syncStatus: { type: 'systemBackup' },
      isSearchingForRecords: false,
    });
  });
});

describe('isSearchingForRecords', () => {
  test('lasts for the first minutes of a launch with an empty database', async () => {
    const phone = await launchTestPhone({});
    expect(phone.getState().isSearchingForRecords).toBe(true);

    await jest.advanceTimersByTimeAsync(SEARCH_DURATION_MS);
    expect(phone.getState().isSearchingForRecords).toBe(false);
  });

  test('ends when a file that is listed late arrives', async () => {
    const newPhone = createTestPhone((await createSavedHousehold()).account);
    newPhone.cloud.isListingLate = true;
    await newPhone.launch();
    await waitForSync();
    newPhone.cloud.isListingLate = false;
    await jest.advanceTimersByTimeAsync(SEARCH_POLL_INTERVAL_MS);

    expect(newPhone.getState().isSearchingForRecords).toBe(false);
  });

  test('continues while a file is downloading', async () => {
    const { account, fileName } = await createSavedHousehold();
    const newPhone = createTestPhone(account);
    newPhone.cloud.downloadingNames.add(fileName);
    await newPhone.launch();
    await jest.advanceTimersByTimeAsync(SEARCH_DURATION_MS + SEARCH_POLL_INTERVAL_MS);

    expect(newPhone.getState().isSearchingForRecords).toBe(true);
  });

  test('is false when signed out', async () => {
    const phone = createTestPhone({});
    phone.cloud.setState('signed-out');
    await phone.launch();
    await waitForSync();

    expect(phone.getState().isSearchingForRecords).toBe(false);
  });

  test('is false at a launch with records', async () => {
    const { phone } = await createSavedHousehold();
    await phone.launch();

    expect(phone.getState().isSearchingForRecords).toBe(false);
  });
});

describe('lastArrival', () => {
  test('counts the restored dogs and walks', async () => {
    const { account } = await createSavedHousehold({ countFrom: '2027-01-18' });
    const { lastArrival } = (await launchTestPhone(account)).getState();

    expect(lastArrival).toEqual({ addedDogCount: 1, addedWalkCount: 3, updatedRecordCount: 0 });
  });

  test('counts an edit made on another phone', async () => {
    const { account, phone, dog } = await createSavedHousehold();
    await setFirstWalkStatus(await launchTestPhone(account), dog, 'skipped');
    await waitForSync();
    await phone.sync();

    const { lastArrival } = phone.getState();
    expect(lastArrival).toEqual({ addedDogCount: 0, addedWalkCount: 0, updatedRecordCount: 1 });
  });

  test('stays null when another phone has only generated the same walk', async () => {
    const { account, phone } = await createSavedHousehold();
    phone.cloud.setStale(true);
    await launchTestPhone(account, '2027-01-21T08:00Z');
    phone.clock.setTime('2027-01-21T10:00Z');
    await phone.sync();
    phone.cloud.setStale(false);
    await phone.sync();

    expect(phone.getState().lastArrival).toBeNull();
  });
});
