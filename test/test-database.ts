import { randomUUID } from 'node:crypto';
import { getLocalDate } from '@/lib/billing/local-date';
import { getDefaultSettings } from '@/lib/billing/settings';
import type { Walk } from '@/lib/billing/walk';
import type { Command } from '@/lib/commands/command';
import { runCommand, runGeneration, type CommandEnvironment } from '@/lib/commands/run-command';
import { openDatabase } from '@/lib/database/database';
import { readSettings } from '@/lib/database/setting-repository';
import type { SqlDriver } from '@/lib/database/sql-driver';
import { listWalks } from '@/lib/database/walk-repository';
import type { Query } from '@/lib/queries/query';
import { TODAY, UK_REGION } from './builders';
import { createFakeClock, type FakeClock } from './fakes/fake-clock';
import { openNodeSqlDriver } from './fakes/node-sql-driver';

/** The app's commands and queries on real SQLite, with no user interface. */
export interface TestDatabase extends CommandEnvironment {
  clock: FakeClock;
  runCommand<Input, Result>(command: Command<Input, Result>, input: Input): Promise<Result>;
  runQuery<Input, Result>(query: Query<Input, Result>, input: Input): Promise<Result>;
  /** Sets the clock and generates the walks that are due, as a launch does. */
  generateAt(time: string): Promise<void>;
  /** Lists the stored walks of every date, without tombstones. */
  listAllWalks(): Promise<Walk[]>;
}

export async function openTestDatabase(
  time = TODAY,
  driver: SqlDriver = openNodeSqlDriver(),
): Promise<TestDatabase> {
  const database = await openDatabase(driver);
  const clock = createFakeClock(time);
  const defaultSettings = getDefaultSettings(UK_REGION);
  const environment = { database, clock, defaultSettings, generateId: randomUUID };
  return {
    ...environment,
    runCommand: async (command, input) => (await runCommand(environment, command, input)).result,
    runQuery: (query, input) =>
      database.read(async () => {
        const today = getLocalDate(clock.getTimestamp(), clock.timeZone);
        const settings = await readSettings(driver, defaultSettings);
        return query({ driver, today, settings }, input);
      }),
    async generateAt(newTime) {
      clock.setTime(newTime);
      await runGeneration(environment);
    },
    listAllWalks: () =>
      database.read(() => listWalks(driver, { start: '0000-01-01', end: '9999-12-31' })),
  };
}
