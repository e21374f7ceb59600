import type { CommandEnvironment } from '../commands/run-command';
import type { FlagStore } from '../services';
import type { SnapshotStore } from './cloud-store';
import type { TimerScope } from './timer-scope';

export interface SyncEnvironment extends CommandEnvironment {
  cloudStore: SnapshotStore;
  flagStore: FlagStore;
  timers: TimerScope;
}
