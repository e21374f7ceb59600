import { SignedOutError } from '@/lib/sync/cloud-store';
import { createFakeCloud, type FakeCloud } from './fake-cloud';

type AvailabilityListener = (event: { available: boolean }) => void;

/** The calls of react-native-cloud-storage's iOS module that the app reaches. */
export interface FakeICloudModule {
  /** Holds the files, and controls their faults. */
  cloud: FakeCloud;
  listFiles(path: string, scope: string): Promise<string[]>;
  statFile(path: string, scope: string): Promise<{ size: number; mtimeMs: number }>;
  readFile(path: string, scope: string): Promise<string>;
  createFile(path: string, text: string, scope: string, overwrite: boolean): Promise<void>;
  triggerSync(path: string, scope: string): Promise<void>;
  isCloudAvailable(): Promise<boolean>;
  onCloudAvailabilityChanged(listener: AvailabilityListener): { remove(): void };
}

class NativeError extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** Rejects with the error codes of the library's Swift source. */
async function callNative<Result>(
  scope: string,
  failureCode: string,
  call: () => Promise<Result>,
): Promise<Result> {
  if (scope !== 'app_data') throw new NativeError('ERR_INVALID_SCOPE', `Invalid scope ${scope}`);
  try {
    return await call();
  } catch (error) {
    const code = error instanceof SignedOutError ? 'ERR_DIRECTORY_NOT_FOUND' : failureCode;
    throw new NativeError(code, String(error));
  }
}

export function createFakeICloudModule(): FakeICloudModule {
  const nativeModule: FakeICloudModule = {
    cloud: createFakeCloud(),
    async listFiles(_, scope) {
      const { cloud } = nativeModule;
      const names = await callNative(scope, 'ERR_READ_ERROR', cloud.listFiles);
      return names.map((name) => (cloud.downloadingNames.has(name) ? `.${name}.icloud` : name));
    },
    async statFile(path, scope) {
      const { cloud } = nativeModule;
      const stat = await callNative(scope, 'ERR_STAT_ERROR', () => cloud.statFile(path));
      if (!stat) throw new NativeError('ERR_FILE_NOT_FOUND', `File not found at path ${path}`);
      return { size: stat.size, mtimeMs: stat.modifiedAt };
    },
    readFile: (path, scope) =>
      callNative(scope, 'ERR_READ_ERROR', () => nativeModule.cloud.readFile(path)),
    createFile: (path, text, scope) =>
      callNative(scope, 'ERR_WRITE_ERROR', () => nativeModule.cloud.writeFile(path, text)),
    async triggerSync(path) {
      // A file that was just written is not yet an iCloud item.
      if (nativeModule.cloud.downloadingNames.has(path)) return;
      throw new NativeError('ERR_FILE_NOT_DOWNLOADABLE', `File not downloadable at path ${path}`);
    },
    isCloudAvailable: async () => true,
    onCloudAvailabilityChanged: (listener) => ({
      remove: nativeModule.cloud.subscribeToAccount(() => listener({ available: true })),
    }),
  };
  return nativeModule;
}
