import type { StoreApi } from 'zustand';
import { getLocalDate, type LocalDate } from '@/lib/billing/local-date';
import { getDefaultSettings } from '@/lib/billing/settings';
import type { Command } from '@/lib/commands/command';
import { runCommand, runGeneration, type CommandEnvironment } from '@/lib/commands/run-command';
import { openDatabase } from '@/lib/database/database';
import { listDogs } from '@/lib/database/dog-repository';
import type { Query } from '@/lib/queries/query';
import type { Services } from '@/lib/services';
import type { SyncScheduler } from '@/lib/sync/sync-scheduler';
import { createAppStore, publishOutcome, type AppState } from './app-state';
import { startSessionSync } from './session-sync';

export type { AppState };

const MILLISECONDS_PER_MINUTE = 60_000;

/** The open database and the state derived from it, for one run of the app. */
export interface AppSession {
  services: Services;
  store: StoreApi<AppState>;
  runCommand<Input, Result>(command: Command<Input, Result>, input: Input): Promise<Result>;
  runQuery<Input, Result>(query: Query<Input, Result>, input: Input): Promise<Result>;
  /** Starts a sync now. Its progress appears in `syncStatus`. */
  retrySync(): void;
  close(): Promise<void>;
}

/** Opens the database, then generates the walks that are due and syncs, until `close`. */
export async function openAppSession(services: Services): Promise<AppSession> {
  const { clock, region, generateId } = services;
  const database = await openDatabase(await services.openSqlDriver());
  const defaultSettings = getDefaultSettings(region);
  const environment: CommandEnvironment = { database, clock, defaultSettings, generateId };
  const store = createAppStore(getToday(), defaultSettings);
  let sync: SyncScheduler | null = null;

  function getToday(): LocalDate {
    return getLocalDate(clock.getTimestamp(), clock.timeZone);
  }

  /** When days are due, the pull goes first, so that they are generated from current rates. */
  async function pullAndGenerate(): Promise<void> {
    const today = getToday();
    const dogs = await database.read(listDogs);
    if (dogs.some((dog) => dog.lastGeneratedDate < today)) await sync?.waitForPull();
    else sync?.requestSync();

    const outcome = await runGeneration(environment);
    publishOutcome(store, outcome);
    if (outcome.result) sync?.notifyChange();
  }

  try {
    sync = await startSessionSync(environment, services, store);
    await pullAndGenerate();
  } catch (error) {
    sync?.stop();
    await database.close();
    throw error;
  }

  function generateIfDateChanged(): void {
    if (getToday() === store.getState().today) return;
    pullAndGenerate().catch(() => store.setState({ hasGenerationFailed: true }));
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
    sync?.setForeground(isForeground);
    if (isForeground) generateIfDateChanged();
  });

  return {
    services,
    store,
    async runCommand(command, input) {
      const outcome = await runCommand(environment, command, input);
      publishOutcome(store, outcome);
      sync?.notifyChange();
      return outcome.result;
    },
    runQuery: (query, input) =>
      database.read((driver) => {
        const { today, settings } = store.getState();
        return query({ driver, today, settings }, input);
      }),
    retrySync: () => sync?.retrySync(),
    close() {
      clearTimeout(minuteTimer);
      unsubscribe();
      sync?.stop();
      return database.close();
    },
  };
}
