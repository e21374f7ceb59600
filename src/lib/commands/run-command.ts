import { getLocalDate, type LocalDate } from '../billing/local-date';
import type { Settings } from '../billing/settings';
import type { Database } from '../database/database';
import { readSettings } from '../database/setting-repository';
import type { SqlDriver } from '../database/sql-driver';
import { incrementRevision } from '../database/sync-repository';
import type { Clock } from '../services';
import type { Command, CommandContext } from './command';
import { generateDueWalks } from './generate-due-walks';

export interface CommandEnvironment {
  database: Database;
  clock: Clock;
  defaultSettings: Settings;
  generateId(): string;
}

/** A committed transaction's result, with the date and the settings that now apply. */
export interface CommandOutcome<Result> {
  result: Result;
  today: LocalDate;
  settings: Settings;
}

async function readContext(
  { clock, defaultSettings, generateId }: CommandEnvironment,
  driver: SqlDriver,
): Promise<CommandContext> {
  const now = clock.getTimestamp();
  const settings = await readSettings(driver, defaultSettings);
  return { driver, now, today: getLocalDate(now, clock.timeZone), settings, generateId };
}

/** The step of `runGeneration`, for a caller that has already opened a transaction on `driver`. */
export async function generateInTransaction(
  environment: CommandEnvironment,
  driver: SqlDriver,
): Promise<CommandOutcome<boolean>> {
  const context = await readContext(environment, driver);
  const result = await generateDueWalks(context);
  if (result) await incrementRevision(driver);
  return { result, today: context.today, settings: context.settings };
}

/** Generates the walks that are due. The result is whether any dog had a day due. */
export function runGeneration(environment: CommandEnvironment): Promise<CommandOutcome<boolean>> {
  return environment.database.transact((driver) => generateInTransaction(environment, driver));
}

/**
 * Runs an owner's `command` in one transaction. Due walks are generated first, so that the command
 * cannot reprice a day that has already begun.
 */
export function runCommand<Input, Result>(
  environment: CommandEnvironment,
  command: Command<Input, Result>,
  input: Input,
): Promise<CommandOutcome<Result>> {
  return environment.database.transact(async (driver) => {
    const context = await readContext(environment, driver);
    await generateDueWalks(context);
    const result = await command(context, input);
    await incrementRevision(driver);
    const settings = await readSettings(driver, environment.defaultSettings);
    return { result, today: context.today, settings };
  });
}
