import { TimeoutError } from 'p-timeout';
import { SignedOutError, type PulledSnapshot, type SnapshotStore } from '@/lib/sync/cloud-store';
import {
  CLOUD_CALL_TIMEOUT_MS,
  getSnapshotFileName,
  MAX_SNAPSHOT_BYTES,
} from '@/lib/sync/file-cloud-store';
import { encodeSnapshot } from '@/lib/sync/snapshot-codec';
import { createTimerScope, type TimerScope } from '@/lib/sync/timer-scope';
import { createFakeCloud, type FakeCloud } from '../fakes/fake-cloud';
import { buildRecordSet, buildWalkRecord } from './record-sets';
import { blockNextCall, failCalls, recordCalls } from './sync-helpers';

interface ContractSubject {
  store: SnapshotStore;
  /** Makes the underlying listing call throw before it returns a promise. */
  throwSynchronouslyOnListing(): void;
}

const RECORDS = buildRecordSet({ walks: [buildWalkRecord({ note: 'Zoë 🐕' })] });
const OTHER_FILE_NAME = getSnapshotFileName('other');

/** Defines the tests that every `SnapshotStore` must pass. `cloud` holds the subject's files. */
export function testCloudStoreContract(createSubject: (cloud: FakeCloud) => ContractSubject): void {
  let cloud: FakeCloud;
  let subject: ContractSubject;
  let timers: TimerScope;
  let validText: string;

  function storeOtherFile(text: string): void {
    cloud.account[OTHER_FILE_NAME] = { text, modifiedAt: 1 };
  }

  function pullSnapshots(): Promise<PulledSnapshot[]> {
    return subject.store.pull([], timers);
  }

  function pushOwnSnapshot(): Promise<string> {
    return subject.store.push(RECORDS, 'own', timers);
  }

  beforeEach(async () => {
    jest.useFakeTimers();
    cloud = createFakeCloud();
    subject = createSubject(cloud);
    timers = createTimerScope();
    validText = await encodeSnapshot(RECORDS, timers);
  });
  afterEach(() => {
    timers.dispose();
    jest.useRealTimers();
    jest.restoreAllMocks();
  });

  test('a pull returns what was pushed, with the version of the push', async () => {
    const version = await pushOwnSnapshot();

    expect(await pullSnapshots()).toEqual([
      { installationId: 'own', state: 'changed', version, records: RECORDS },
    ]);
  });

  test('each push has a new version', async () => {
    expect(await pushOwnSnapshot()).not.toBe(await pushOwnSnapshot());
  });

  test("a push leaves another installation's file alone", async () => {
    storeOtherFile('text');
    await pushOwnSnapshot();

    expect(cloud.account[OTHER_FILE_NAME]).toEqual({ text: 'text', modifiedAt: 1 });
  });

  test('a merged version is not read', async () => {
    const version = await pushOwnSnapshot();
    const calls = recordCalls(cloud);

    const snapshots = await subject.store.pull([{ installationId: 'own', version }], timers);
    expect(snapshots).toMatchObject([{ state: 'unchanged' }]);
    expect(calls).not.toContain('read');
  });

  test('a version that could not be merged is read once', async () => {
    storeOtherFile('text');
    await pullSnapshots();
    const calls = recordCalls(cloud);

    expect(await pullSnapshots()).toMatchObject([{ state: 'invalid' }]);
    expect(calls).not.toContain('read');
  });

  test('other entries of the directory are ignored', async () => {
    cloud.account.Documents = { text: '', modifiedAt: 1 };

    expect(await pullSnapshots()).toEqual([]);
  });

  test('a file is found after an empty first listing', async () => {
    storeOtherFile(validText);
    cloud.isListingLate = true;
    expect(await pullSnapshots()).toEqual([]);

    cloud.isListingLate = false;
    expect(await pullSnapshots()).toMatchObject([{ records: RECORDS }]);
  });

  test('a placeholder is reported as downloading until its file arrives', async () => {
    storeOtherFile(validText);
    cloud.downloadingNames.add(OTHER_FILE_NAME);
    expect(await pullSnapshots()).toMatchObject([
      { installationId: 'other', state: 'downloading' },
    ]);

    cloud.downloadingNames.clear();
    expect(await pullSnapshots()).toMatchObject([{ records: RECORDS }]);
  });

  test('a read that never returns times out, and the other files are read', async () => {
    storeOtherFile(validText);
    await pushOwnSnapshot();
    blockNextCall(cloud, 'read');

    const pull = pullSnapshots();
    await jest.advanceTimersByTimeAsync(CLOUD_CALL_TIMEOUT_MS);
    expect(await pull).toMatchObject([{ state: 'downloading' }, { state: 'changed' }]);
  });

  test('a truncated file is invalid, and the other files are read', async () => {
    storeOtherFile(validText.slice(0, -10));
    await pushOwnSnapshot();

    expect(await pullSnapshots()).toMatchObject([{ state: 'invalid' }, { state: 'changed' }]);
  });

  test('a read that failed is tried again', async () => {
    storeOtherFile(validText);
    failCalls(cloud, 'read');
    expect(await pullSnapshots()).toMatchObject([{ state: 'readFailed' }]);

    cloud.beforeCall = () => undefined;
    expect(await pullSnapshots()).toMatchObject([{ state: 'changed' }]);
  });

  test('a file over the size limit is not read', async () => {
    storeOtherFile(' '.repeat(MAX_SNAPSHOT_BYTES + 1));
    const calls = recordCalls(cloud);

    expect(await pullSnapshots()).toMatchObject([{ state: 'tooLarge' }]);
    expect(calls).not.toContain('read');
  });

  test('a synchronous throw becomes a rejection', async () => {
    subject.throwSynchronouslyOnListing();

    await expect(pullSnapshots()).rejects.toThrow('Synchronous failure');
  });

  describe.each([
    ['pull', pullSnapshots],
    ['push', pushOwnSnapshot],
  ])('a %s', (_, callStore) => {
    test('rejects with SignedOutError when signed out', async () => {
      cloud.setState('signed-out');

      await expect(callStore()).rejects.toBeInstanceOf(SignedOutError);
    });

    test('rejects when the cloud refuses it', async () => {
      cloud.setState('failing');

      await expect(callStore()).rejects.toThrow('refused');
    });

    test('times out when the cloud is slow', async () => {
      cloud.setState('slow');
      const outcome = callStore().catch((error: unknown) => error);
      await jest.advanceTimersByTimeAsync(CLOUD_CALL_TIMEOUT_MS);

      expect(await outcome).toBeInstanceOf(TimeoutError);
    });
  });

  test('a listener hears of account changes until it unsubscribes', () => {
    const listener = jest.fn();
    const unsubscribe = subject.store.subscribeToAccount(listener);
    cloud.setState('signed-out');
    unsubscribe();
    cloud.setState('available');

    expect(listener).toHaveBeenCalledTimes(1);
  });
}
