import { createStore, type StoreApi } from 'zustand';
import { getLocalDate, type LocalDate } from '@/lib/billing/local-date';
import { getDefaultSettings, type Settings } from '@/lib/billing/settings';
import type { Command } from '@/lib/commands/command';
import {
  runCommand,
  runGeneration,
  type CommandEnvironment,
  type CommandOutcome,
} from '@/lib/commands/run-command';
import { openDatabase } from '@/lib/database/database';
import type { Query } from '@/lib/queries/query';
import type { Services } from '@/lib/services';

const MILLISECONDS_PER_MINUTE = 60_000;

export interface AppState {
  /** Advances only together with generation, so no screen shows a day without its walks. */
  today: LocalDate;
  settings: Settings;
  /** Increments after each commit. Screens query again when it changes. */
  dataRevision: number;
  /** True while the walks of a new day could not be stored. Generation is retried each minute. */
  hasGenerationFailed: boolean;
}

/** The open database and the state derived from it, for one run of the app. */
export interface AppSession {
  services: Services;
  store: StoreApi<AppState>;
  runCommand<Input, Result>(command: Command<Input, Result>, input: Input): Promise<Result>;
  runQuery<Input, Result>(query: Query<Input, Result>, input: Input): Promise<Result>;
  close(): Promise<void>;
}

/** Opens the database, generates the walks that are due, and keeps doing so until `close`. */
export async function openAppSession(services: Services): Promise<AppSession> {
  const { clock, region, generateId } = services;
  const database = await openDatabase(await services.openSqlDriver());
  const defaultSettings = getDefaultSettings(region);
  const environment: CommandEnvironment = { database, clock, defaultSettings, generateId };

  const { today, settings } = await runGeneration(environment).catch(async (error: unknown) => {
    await database.close();
    throw error;
  });
  const store = createStore<AppState>(() => ({
    today,
    settings,
    dataRevision: 0,
    hasGenerationFailed: false,
  }));

  function publishOutcome<Result>(outcome: CommandOutcome<Result>): Result {
    store.setState(({ dataRevision }) => ({
      today: outcome.today,
      settings: outcome.settings,
      dataRevision: dataRevision + 1,
      hasGenerationFailed: false,
    }));
    return outcome.result;
  }

  function generateIfDateChanged(): void {
    if (getLocalDate(clock.getTimestamp(), clock.timeZone) === store.getState().today) return;
    runGeneration(environment).then(publishOutcome, () =>
      store.setState({ hasGenerationFailed: true }),
    );
  }

  // Local midnight falls on a minute boundary in every zone. Checking each one also detects a
  // change of clock or zone while the app is open.
  let minuteTimer: ReturnType<typeof setTimeout>;
  function scheduleDateCheck(): void {
    const delayMs = MILLISECONDS_PER_MINUTE - (clock.getTimestamp() % MILLISECONDS_PER_MINUTE);
    minuteTimer = setTimeout(() => {
      generateIfDateChanged();
      scheduleDateCheck();
    }, delayMs);
  }
  scheduleDateCheck();

  const unsubscribe = services.subscribeToForeground((isForeground) => {
    if (isForeground) generateIfDateChanged();
  });

  return {
    services,
    store,
    runCommand: (command, input) => runCommand(environment, command, input).then(publishOutcome),
    runQuery: (query, input) =>
      database.read((driver) => {
        const { today, settings } = store.getState();
        return query({ driver, today, settings }, input);
      }),
    close() {
      clearTimeout(minuteTimer);
      unsubscribe();
      return database.close();
    },
  };
}
