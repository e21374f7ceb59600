import type { MergedSnapshot } from '../database/sync-repository';
import type { RecordSet } from './record-set';
import type { TimerScope } from './timer-scope';

/** One installation's snapshot. `version` changes whenever the snapshot is written. */
export type PulledSnapshot = { installationId: string } & (
  | { state: 'changed'; version: string; records: RecordSet }
  | { state: 'unchanged' | 'invalid' | 'newerFormat' | 'tooLarge'; version: string }
  | { state: 'downloading' | 'readFailed'; version: string | null }
);

export type ChangedSnapshot = Extract<PulledSnapshot, { state: 'changed' }>;

/** A cloud that holds one snapshot per installation. Each of its calls has a timeout. */
export interface SnapshotStore {
  kind: 'snapshots';
  /**
   * Lists the snapshots, and reads those that are not in `mergedSnapshots`. An empty result does
   * not prove that the cloud is empty.
   */
  pull(mergedSnapshots: MergedSnapshot[], timers: TimerScope): Promise<PulledSnapshot[]>;
  /** Replaces the snapshot of `installationId`, and returns its new version. */
  push(records: RecordSet, installationId: string, timers: TimerScope): Promise<string>;
  /** Calls `listener` when the account may have changed. Returns the unsubscriber. */
  subscribeToAccount(listener: () => void): () => void;
}

/** The operating system backs up and restores the database file, so the app moves no records. */
interface SystemBackupStore {
  kind: 'systemBackup';
}

export type CloudStore = SnapshotStore | SystemBackupStore;

export class SignedOutError extends Error {
  constructor() {
    super('No cloud account is available to the app');
    this.name = 'SignedOutError';
  }
}
