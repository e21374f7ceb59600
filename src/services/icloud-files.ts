import {
  CloudStorage,
  CloudStorageError,
  CloudStorageErrorCode,
  CloudStorageScope,
} from 'react-native-cloud-storage';
import { SignedOutError } from '@/lib/sync/cloud-store';
import type { CloudFiles } from '@/lib/sync/file-cloud-store';

// The root of the app's container, which the Files app does not show.
const SCOPE = CloudStorageScope.AppData;
const PLACEHOLDER_PATTERN = /^\.(.+)\.icloud$/;

function hasErrorCode(error: unknown, code: CloudStorageErrorCode): boolean {
  return error instanceof CloudStorageError && error.code === code;
}

/** Also turns the synchronous throw of a build without the native module into a rejection. */
async function callICloud<Result>(call: () => Promise<Result>): Promise<Result> {
  try {
    return await call();
  } catch (error) {
    const isSignedOut = hasErrorCode(error, CloudStorageErrorCode.DIRECTORY_NOT_FOUND);
    throw isSignedOut ? new SignedOutError() : error;
  }
}

export const iCloudFiles: CloudFiles = {
  async listFiles() {
    const entries = await callICloud(() => CloudStorage.readdir('/', SCOPE));
    return [...new Set(entries.map((entry) => entry.replace(PLACEHOLDER_PATTERN, '$1')))];
  },

  async statFile(name) {
    // iOS downloads a file, or a newer version of it, on request. The request is refused for a
    // file that iCloud does not track yet, which stat can still describe.
    await callICloud(() => CloudStorage.triggerSync(name, SCOPE)).catch(() => undefined);
    try {
      const { size, mtimeMs } = await callICloud(() => CloudStorage.stat(name, SCOPE));
      return { size, modifiedAt: mtimeMs };
    } catch (error) {
      if (hasErrorCode(error, CloudStorageErrorCode.FILE_NOT_FOUND)) return null;
      throw error;
    }
  },

  readFile: (name) => callICloud(() => CloudStorage.readFile(name, SCOPE)),

  writeFile: (name, text) => callICloud(() => CloudStorage.writeFile(name, text, SCOPE)),

  subscribeToAccount(listener) {
    try {
      const storage = CloudStorage.getDefaultInstance();
      storage.subscribeToCloudAvailability(listener);
      return () => storage.unsubscribeFromCloudAvailability(listener);
    } catch {
      // Without the native module the app still opens, and each sync reports the failure.
      return () => undefined;
    }
  },
};
