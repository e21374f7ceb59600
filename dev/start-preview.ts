import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteDatabaseAsync } from 'expo-sqlite';
import { v4 as createUuid } from 'uuid';
import type { Services } from '@/lib/services';
import { createFileCloudStore } from '@/lib/sync/file-cloud-store';
import { flagStore } from '@/services/flag-store';
import { subscribeToForeground } from '@/services/foreground';
import { DATABASE_NAME, openSqlDriver } from '@/services/sql-driver';
import type { FakeCloud } from '@test/fakes/fake-cloud';
import { createFakeForeground, type FakeForeground } from '@test/fakes/fake-foreground';
import { consumeParameters, type PreviewParameters } from './parameters';
import { getScenarioTime, seedScenario } from './scenarios';
import { previewClock, setPreviewTime } from './stand-ins/clock';
import { erasePreviewCloud, openPreviewCloud } from './stand-ins/cloud';
import { openFaultySqlDriver } from './stand-ins/faulty-sql-driver';
import { createPreviewExporter } from './stand-ins/file-exporter';
import { REGIONS } from './stand-ins/regions';

export interface Preview {
  parameters: PreviewParameters;
  services: Services;
  cloud: FakeCloud;
  foreground: FakeForeground;
}

// Long enough for the page that a reload replaces to release the lock.
const TAB_LOCK_TIMEOUT_MS = 3000;

/** Holds a lock for the life of the page, because only one tab can open the browser's SQLite. */
function acquireTabLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('preview.database', { signal: AbortSignal.timeout(TAB_LOCK_TIMEOUT_MS) }, () => {
        resolve();
        return new Promise(() => undefined);
      })
      .catch(() =>
        reject(new Error('The preview is open in another tab. Close that tab and reload.')),
      );
  });
}

/** Erases what an uninstall would, and keeps the clock and the cloud. */
async function erasePhone(): Promise<void> {
  const time = new Date(previewClock.getTimestamp());
  await deleteDatabaseAsync(DATABASE_NAME);
  await AsyncStorage.clear();
  setPreviewTime(time);
}

/** Applies the URL's parameters, and returns the services to run the app with. */
export async function startPreview(): Promise<Preview> {
  await acquireTabLock();
  const parameters = consumeParameters();
  const { scenario, now, database: databaseFault } = parameters;
  const region = REGIONS[parameters.region];
  const generateId = (): string => createUuid();

  if (scenario || parameters.phone) await erasePhone();
  if (scenario) {
    await erasePreviewCloud();
    await seedScenario(scenario, { openSqlDriver, region, generateId });
    setPreviewTime(getScenarioTime(scenario));
  }
  if (now) setPreviewTime(new Date(now));

  const cloud = await openPreviewCloud();
  if (parameters.cloud !== 'android') cloud.setState(parameters.cloud);
  const foreground = createFakeForeground();
  subscribeToForeground(foreground.setForeground);

  const services: Services = {
    openSqlDriver: databaseFault ? () => openFaultySqlDriver(databaseFault) : openSqlDriver,
    cloudStore:
      parameters.cloud === 'android' ? { kind: 'systemBackup' } : createFileCloudStore(cloud),
    flagStore,
    fileExporter: createPreviewExporter(parameters.export === 'failing'),
    clock: previewClock,
    region,
    generateId,
    playHaptic: () => undefined,
    setNativeTheme: () => undefined,
    subscribeToForeground: foreground.subscribe,
  };
  return { parameters, services, cloud, foreground };
}
