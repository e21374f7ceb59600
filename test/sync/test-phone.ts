import { randomUUID } from 'node:crypto';
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Walk } from '@/lib/billing/walk';
import { listDogRecords } from '@/lib/database/dog-repository';
import { listRewinds } from '@/lib/database/rewind-repository';
import { listSettingRecords } from '@/lib/database/setting-repository';
import { listWalkRecordPage } from '@/lib/database/walk-repository';
import type { QueryContext } from '@/lib/queries/query';
import type { Services } from '@/lib/services';
import { createFileCloudStore } from '@/lib/sync/file-cloud-store';
import type { RecordSet } from '@/lib/sync/record-set';
import { PUSH_DEBOUNCE_MS } from '@/lib/sync/sync-scheduler';
import { openAppSession, type AppSession, type AppState } from '@/stores/app-session';
import { TODAY, UK_REGION } from '../builders';
import { createFakeClock, type FakeClock } from '../fakes/fake-clock';
import { createFakeCloud, type FakeCloud, type FakeCloudAccount } from '../fakes/fake-cloud';
import { createFakeFileExporter, type FakeFileExporter } from '../fakes/fake-file-exporter';
import { createFakeFlagStore } from '../fakes/fake-flag-store';
import { createFakeForeground } from '../fakes/fake-foreground';
import { openNodeSqlDriver } from '../fakes/node-sql-driver';

export interface StoredRecords extends RecordSet {
  walks: Walk[];
}

/** One installation of the app, without its user interface, on a real SQLite file. */
export interface TestPhone {
  clock: FakeClock;
  cloud: FakeCloud;
  fileExporter: FakeFileExporter;
  /** Each launch reads these, so a test can replace one beforehand. */
  services: Services;
  session: AppSession;
  databasePath: string;
  /** Runs before each SQL statement, and can throw. */
  beforeStatement(sql: string): void;
  /** Closes the running session, if any, and opens a new one. Does not wait for sync. */
  launch(): Promise<void>;
  close(): Promise<void>;
  setForeground(isForeground: boolean): void;
  /** Brings the app to the foreground and waits for sync. */
  sync(): Promise<void>;
  runCommand: AppSession['runCommand'];
  getState(): AppState;
  readRecords(): Promise<StoredRecords>;
  /** Copies the database file, as a system backup does, and returns the path of the copy. */
  backUpDatabase(): string;
}

const openSessions = new Set<AppSession>();
let databaseDirectory: string;

/** Registers the hooks that every suite with a `TestPhone` needs. Timers are fake. */
export function setUpTestPhones(): void {
  beforeEach(() => {
    jest.useFakeTimers();
    databaseDirectory = mkdtempSync(join(tmpdir(), 'walktab-'));
  });
  afterEach(async () => {
    for (const session of openSessions) await session.close();
    openSessions.clear();
    jest.useRealTimers();
    rmSync(databaseDirectory, { recursive: true });
  });
}

/** Advances the timers past the push debounce. The phones' clocks stay as they are. */
export function waitForSync(): Promise<void> {
  return jest.advanceTimersByTimeAsync(PUSH_DEBOUNCE_MS + 1_000);
}

/** Advances the timers until `promise` settles. */
async function advanceUntilSettled<Result>(promise: Promise<Result>): Promise<Result> {
  let isSettled = false;
  const trackedPromise = promise.finally(() => (isSettled = true));
  await jest.advanceTimersByTimeAsync(0);
  while (!isSettled) await jest.advanceTimersByTimeAsync(100);
  return trackedPromise;
}

async function readStoredRecords({ driver }: QueryContext): Promise<StoredRecords> {
  return {
    dogs: await listDogRecords(driver),
    walks: await listWalkRecordPage(driver, undefined, -1),
    settings: await listSettingRecords(driver),
    rewinds: await listRewinds(driver),
  };
}

function createDatabasePath(): string {
  return join(databaseDirectory, `${randomUUID()}.db`);
}

/** Returns a phone on which the app has not been launched. */
export function createTestPhone(account: FakeCloudAccount, time = TODAY): TestPhone {
  const clock = createFakeClock(time);
  const cloud = createFakeCloud(account);
  const foreground = createFakeForeground();
  const fileExporter = createFakeFileExporter();
  let session: AppSession | undefined;

  const phone: TestPhone = {
    clock,
    cloud,
    fileExporter,
    databasePath: createDatabasePath(),
    services: {
      async openSqlDriver() {
        const driver = openNodeSqlDriver(phone.databasePath, (sql) => phone.beforeStatement(sql));
        await driver.execAsync('PRAGMA synchronous = OFF');
        return driver;
      },
      cloudStore: createFileCloudStore(cloud),
      flagStore: createFakeFlagStore(),
      clock,
      region: UK_REGION,
      generateId: randomUUID,
      playHaptic: () => undefined,
      fileExporter,
      setNativeTheme: jest.fn(),
      subscribeToForeground: foreground.subscribe,
    },
    get session() {
      if (!session) throw new Error('The app has not been launched on this phone');
      return session;
    },
    beforeStatement: () => undefined,
    async launch() {
      await phone.close();
      session = await advanceUntilSettled(openAppSession(phone.services));
      openSessions.add(session);
    },
    async close() {
      if (session && openSessions.delete(session)) await session.close();
    },
    setForeground: foreground.setForeground,
    sync() {
      phone.setForeground(true);
      return waitForSync();
    },
    runCommand: (command, input) => phone.session.runCommand(command, input),
    getState: () => phone.session.store.getState(),
    readRecords: () => phone.session.runQuery(readStoredRecords, undefined),
    backUpDatabase() {
      const backupPath = createDatabasePath();
      copyFileSync(phone.databasePath, backupPath);
      return backupPath;
    },
  };
  return phone;
}

/** Installs and launches the app, and waits for its first sync. */
export async function launchTestPhone(account: FakeCloudAccount, time = TODAY): Promise<TestPhone> {
  const phone = createTestPhone(account, time);
  await phone.launch();
  await waitForSync();
  return phone;
}
