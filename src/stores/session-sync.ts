import type { StoreApi } from 'zustand';
import type { CommandEnvironment } from '@/lib/commands/run-command';
import type { Services } from '@/lib/services';
import { isDatabaseEmpty } from '@/lib/sync/read-records';
import { startSyncScheduler, type SyncScheduler } from '@/lib/sync/sync-scheduler';
import { createTimerScope } from '@/lib/sync/timer-scope';
import { publishOutcome, type AppState } from './app-state';

/** Starts sync and publishes it to `store`. Returns null when the system backs up the database. */
export async function startSessionSync(
  environment: CommandEnvironment,
  { cloudStore, flagStore }: Services,
  store: StoreApi<AppState>,
): Promise<SyncScheduler | null> {
  if (cloudStore.kind === 'systemBackup') {
    store.setState({ syncStatus: { type: 'systemBackup' } });
    return null;
  }
  return startSyncScheduler(
    { ...environment, cloudStore, flagStore, timers: createTimerScope() },
    {
      isDatabaseEmpty: await environment.database.read(isDatabaseEmpty),
      onProgress: (progress) => store.setState(progress),
      onMerge(outcome) {
        publishOutcome(store, outcome);
        if (outcome.result) store.setState({ lastArrival: outcome.result });
      },
    },
  );
}
