import { TimeoutError } from 'p-timeout';
import { readSyncState } from '../database/sync-repository';
import { SignedOutError } from './cloud-store';
import type { MergeOutcome } from './merge-snapshots';
import { pullSnapshots, type PullResult } from './pull-snapshots';
import { pushSnapshot } from './push-snapshot';
import type { SyncEnvironment } from './sync-environment';
import type { PhoneOnlyCause, SyncStatus } from './sync-status';

interface SyncCallbacks {
  onMerge(outcome: MergeOutcome): void;
  /** Called once the pull and its merge have succeeded or failed. */
  onPullEnd(): void;
  onWriteStart(): void;
}

export interface SyncResult {
  status: SyncStatus;
  isMergeDeferred: boolean;
}

function getPhoneOnlyCause(error: unknown): PhoneOnlyCause {
  if (error instanceof SignedOutError) return 'signedOut';
  return error instanceof TimeoutError ? 'timeout' : 'failed';
}

/** Returns `status`, or a report of another installation's snapshot that could not be merged. */
function reportUnmergedSnapshots(
  status: SyncStatus,
  { snapshots, isMergeDeferred }: PullResult,
  ownInstallationId: string | null,
): SyncStatus {
  if (status.type === 'phoneOnly') return status;
  const savedAt = status.type === 'saved' ? status.savedAt : null;
  const states = snapshots
    .filter((snapshot) => snapshot.installationId !== ownInstallationId)
    .map((snapshot) => snapshot.state)
    .filter((state) => state !== 'changed' && state !== 'unchanged')
    .filter((state) => state !== 'downloading' || !isMergeDeferred);
  if (states.includes('newerFormat')) return { type: 'newerCopy', savedAt };
  return states.length > 0 ? { type: 'unreadableCopy', savedAt } : status;
}

/** Pulls, merges and pushes. Never rejects: a failure becomes the status. */
export async function runSync(
  environment: SyncEnvironment,
  { onMerge, onPullEnd, onWriteStart }: SyncCallbacks,
): Promise<SyncResult> {
  let isMergeDeferred = false;
  try {
    const pull = await pullSnapshots(environment, onMerge).finally(onPullEnd);
    isMergeDeferred = pull.isMergeDeferred;
    const status = await pushSnapshot(environment, pull, onWriteStart);
    const { installationId } = await environment.database.read(readSyncState);
    return { status: reportUnmergedSnapshots(status, pull, installationId), isMergeDeferred };
  } catch (error) {
    const savedAt = await environment.database.read(readSyncState).then(
      (state) => state.pushedAt,
      () => null,
    );
    const cause = getPhoneOnlyCause(error);
    return { status: { type: 'phoneOnly', cause, savedAt }, isMergeDeferred };
  }
}
