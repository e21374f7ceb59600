import { SignedOutError } from '@/lib/sync/cloud-store';
import type { CloudFiles } from '@/lib/sync/file-cloud-store';

/** The files of one cloud account, by name. It survives `JSON.stringify`. */
export type FakeCloudAccount = Record<string, { text: string; modifiedAt: number }>;

/** In `slow`, calls stay pending until the state changes, and then run in the new state. */
export type FakeCloudState = 'available' | 'signed-out' | 'slow' | 'failing';

export type FakeCloudOperation = 'list' | 'stat' | 'read' | 'write';

/** One phone's connection to an account. Phones share an account by sharing its object. */
export interface FakeCloud extends CloudFiles {
  /** Assign another object to sign in to another account. */
  account: FakeCloudAccount;
  /** While true, a listing has only the files that this connection wrote. */
  isListingLate: boolean;
  /** These files are listed, but not downloaded. */
  downloadingNames: Set<string>;
  /** Runs before each call, and can delay it or throw. `name` is empty for a listing. */
  beforeCall(operation: FakeCloudOperation, name: string): void | Promise<void>;
  /** Signing in or out notifies the app. After any other change, the app's next sync finds out. */
  setState(state: FakeCloudState): void;
  /** While stale, the files of other phones stay as they were when it was set. */
  setStale(isStale: boolean): void;
}

/** `onWrite` runs after each write, so that a caller can persist `account`. */
export function createFakeCloud(
  account: FakeCloudAccount = {},
  onWrite: () => void = () => undefined,
): FakeCloud {
  let state: FakeCloudState = 'available';
  let staleFiles: FakeCloudAccount | null = null;
  const writtenNames = new Set<string>();
  const pendingCalls: (() => void)[] = [];
  const listeners = new Set<() => void>();

  async function startCall(operation: FakeCloudOperation, name = ''): Promise<void> {
    await cloud.beforeCall(operation, name);
    while (state === 'slow') await new Promise<void>((resolve) => pendingCalls.push(resolve));
    if (state === 'signed-out') throw new SignedOutError();
    if (state === 'failing') throw new Error(`Fake cloud refused the operation ${operation}`);
  }

  function findFile(name: string): FakeCloudAccount[string] | undefined {
    return staleFiles && !writtenNames.has(name) ? staleFiles[name] : cloud.account[name];
  }

  const cloud: FakeCloud = {
    account,
    isListingLate: false,
    downloadingNames: new Set(),
    beforeCall: () => undefined,
    setState(newState) {
      const hasAccountChanged = (state === 'signed-out') !== (newState === 'signed-out');
      state = newState;
      pendingCalls.splice(0).forEach((resume) => resume());
      if (hasAccountChanged) listeners.forEach((listener) => listener());
    },
    setStale(isStale) {
      staleFiles = isStale ? { ...cloud.account } : null;
    },

    async listFiles() {
      await startCall('list');
      return Object.keys(cloud.account).filter(
        (name) => findFile(name) && (!cloud.isListingLate || writtenNames.has(name)),
      );
    },
    async statFile(name) {
      await startCall('stat', name);
      const file = findFile(name);
      if (!file || cloud.downloadingNames.has(name)) return null;
      return { size: new TextEncoder().encode(file.text).length, modifiedAt: file.modifiedAt };
    },
    async readFile(name) {
      await startCall('read', name);
      const file = findFile(name);
      if (!file) throw new Error(`Fake cloud has no file ${name}`);
      return file.text;
    },
    async writeFile(name, text) {
      await startCall('write', name);
      cloud.account[name] = { text, modifiedAt: (cloud.account[name]?.modifiedAt ?? 0) + 1 };
      cloud.downloadingNames.delete(name);
      writtenNames.add(name);
      onWrite();
    },
    subscribeToAccount(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return cloud;
}
