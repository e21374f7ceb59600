import { createStore, type StoreApi } from 'zustand';
import type { LocalDate } from '@/lib/billing/local-date';
import type { Settings } from '@/lib/billing/settings';
import type { CommandOutcome } from '@/lib/commands/run-command';
import type { RecordArrival } from '@/lib/sync/plan-merge';
import type { SyncProgress } from '@/lib/sync/sync-scheduler';

export interface AppState extends SyncProgress {
  /** Advances only together with generation, so no screen shows a day without its walks. */
  today: LocalDate;
  settings: Settings;
  /** Increments after each commit. Screens query again when it changes. */
  dataRevision: number;
  /** True while the walks of a new day could not be stored. Generation is retried each minute. */
  hasGenerationFailed: boolean;
  /** A new object each time records arrive from the cloud, which can be before the first render. */
  lastArrival: RecordArrival | null;
}

export function createAppStore(today: LocalDate, settings: Settings): StoreApi<AppState> {
  return createStore<AppState>(() => ({
    today,
    settings,
    dataRevision: 0,
    hasGenerationFailed: false,
    syncStatus: { type: 'saving' },
    isSearchingForRecords: false,
    lastArrival: null,
  }));
}

export function publishOutcome(
  store: StoreApi<AppState>,
  { today, settings }: CommandOutcome<unknown>,
): void {
  store.setState(({ dataRevision }) => ({
    today,
    settings,
    dataRevision: dataRevision + 1,
    hasGenerationFailed: false,
  }));
}
