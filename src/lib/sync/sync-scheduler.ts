import type { MergeOutcome } from './merge-snapshots';
import { runSync, type SyncResult } from './run-sync';
import type { SyncEnvironment } from './sync-environment';
import type { SyncStatus } from './sync-status';

export const PUSH_DEBOUNCE_MS = 2_000;
export const SEARCH_DURATION_MS = 3 * 60_000;
// iCloud announces no finished download, so the app lists its files again while it is on screen.
export const POLL_INTERVAL_MS = 60_000;
export const SEARCH_POLL_INTERVAL_MS = 5_000;
const PULL_TIMEOUT_BEFORE_GENERATION_MS = 1_000;

export interface SyncProgress {
  syncStatus: SyncStatus;
  /** True while a launch with an empty database is still looking for saved records. */
  isSearchingForRecords: boolean;
}

interface SyncSchedulerOptions {
  isDatabaseEmpty: boolean;
  onProgress(progress: SyncProgress): void;
  onMerge(outcome: MergeOutcome): void;
}

export interface SyncScheduler {
  /** Starts a run now, or as soon as the current one ends. */
  requestSync(): void;
  /** As `requestSync`, but shows `saving` even after a failure. */
  retrySync(): void;
  /** Requests a run, and resolves when it has pulled and merged, or after one second. */
  waitForPull(): Promise<void>;
  /** Call it after each commit that changed a record. */
  notifyChange(): void;
  setForeground(isForeground: boolean): void;
  stop(): void;
}

/** Decides when sync runs, one run at a time, and keeps the status true between runs. */
export function startSyncScheduler(
  environment: SyncEnvironment,
  { isDatabaseEmpty, onProgress, onMerge }: SyncSchedulerOptions,
): SyncScheduler {
  const { timers, cloudStore } = environment;
  let current: SyncResult = { status: { type: 'saving' }, isMergeDeferred: false };
  let isRunning = false;
  let isRunRequested = false;
  let hasChangeSinceRunStart = false;
  let isForeground = true;
  let isStopped = false;
  let isSearchPeriod = isDatabaseEmpty;
  let isAwaitingRecords = isDatabaseEmpty;
  let cancelNextRun: (() => void) | undefined;
  const pullListeners: (() => void)[] = [];

  function publishStatus(status: SyncStatus): void {
    if (isStopped) return;
    current = { ...current, status };
    const isSignedOut = status.type === 'phoneOnly' && status.cause === 'signedOut';
    const isSearchActive = isSearchPeriod || current.isMergeDeferred;
    onProgress({
      syncStatus: status,
      isSearchingForRecords: isAwaitingRecords && isSearchActive && !isSignedOut,
    });
  }

  /** `phoneOnly` stays true until a push succeeds, so it does not flicker on every edit. */
  function publishUnsavedChange(): void {
    publishStatus(current.status.type === 'phoneOnly' ? current.status : { type: 'saving' });
  }

  function scheduleRun(delayMs: number): void {
    cancelNextRun?.();
    cancelNextRun = timers.startTimer(requestSync, delayMs);
  }

  function handleMerge(outcome: MergeOutcome): void {
    if (isStopped) return;
    onMerge(outcome);
    if (!outcome.result) return;
    isAwaitingRecords = false;
    publishUnsavedChange();
  }

  function handleRunEnd(result: SyncResult): void {
    isRunning = false;
    current = result;
    if (hasChangeSinceRunStart) publishUnsavedChange();
    else publishStatus(result.status);

    if (isRunRequested) requestSync();
    else if (hasChangeSinceRunStart) scheduleRun(PUSH_DEBOUNCE_MS);
    else if (isForeground) {
      const isFileExpected = isSearchPeriod || result.isMergeDeferred;
      scheduleRun(isFileExpected ? SEARCH_POLL_INTERVAL_MS : POLL_INTERVAL_MS);
    }
  }

  function requestSync(): void {
    if (isStopped) return;
    isRunRequested = isRunning;
    if (isRunning) return;
    isRunning = true;
    hasChangeSinceRunStart = false;
    cancelNextRun?.();
    const listeners = pullListeners.splice(0);
    void runSync(environment, {
      onMerge: handleMerge,
      onPullEnd: () => listeners.forEach((listener) => listener()),
      onWriteStart: publishUnsavedChange,
    }).then(handleRunEnd);
  }

  publishStatus(current.status);
  if (isSearchPeriod) {
    timers.startTimer(() => {
      isSearchPeriod = false;
      publishStatus(current.status);
    }, SEARCH_DURATION_MS);
  }
  const unsubscribe = cloudStore.subscribeToAccount(requestSync);

  return {
    requestSync,
    retrySync() {
      publishStatus({ type: 'saving' });
      requestSync();
    },
    waitForPull: () =>
      new Promise((resolve) => {
        pullListeners.push(resolve);
        timers.startTimer(resolve, PULL_TIMEOUT_BEFORE_GENERATION_MS);
        requestSync();
      }),
    notifyChange() {
      hasChangeSinceRunStart = true;
      publishUnsavedChange();
      if (!isRunning) scheduleRun(PUSH_DEBOUNCE_MS);
    },
    setForeground(newIsForeground) {
      isForeground = newIsForeground;
      requestSync();
    },
    stop() {
      isStopped = true;
      timers.dispose();
      unsubscribe();
    },
  };
}
