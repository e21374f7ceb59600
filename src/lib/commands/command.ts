import type { LocalDate } from '../billing/local-date';
import type { Settings } from '../billing/settings';
import type { SqlDriver } from '../database/sql-driver';

/** The state at the start of a command's transaction. */
export interface CommandContext {
  driver: SqlDriver;
  now: number;
  today: LocalDate;
  settings: Settings;
  generateId(): string;
}

export type Command<Input, Result> = (context: CommandContext, input: Input) => Promise<Result>;

export type CommandErrorCode =
  'countFromTooEarly' | 'countFromInFuture' | 'dogDeleted' | 'dateInFuture';

/** A command refused its input. `code` selects the message that the owner sees. */
export class CommandError extends Error {
  constructor(
    readonly code: CommandErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'CommandError';
  }
}
