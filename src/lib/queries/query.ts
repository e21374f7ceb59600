import type { LocalDate } from '../billing/local-date';
import type { Settings } from '../billing/settings';
import type { SqlDriver } from '../database/sql-driver';

export interface QueryContext {
  driver: SqlDriver;
  today: LocalDate;
  settings: Settings;
}

/** Reads everything that one screen shows in one queued task, so its parts agree with each other. */
export type Query<Input, Result> = (context: QueryContext, input: Input) => Promise<Result>;
