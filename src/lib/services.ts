import type { ThemePreference, WeekStart } from './billing/settings';
import type { SqlDriver } from './database/sql-driver';
import type { FileExporter } from './export/file-exporter';
import type { CloudStore } from './sync/cloud-store';

export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  getTimestamp(): number;
  /** An IANA zone name. When omitted, dates follow the device's current zone. */
  timeZone?: string;
}

export interface Region {
  /** The BCP 47 tag that formats numbers, such as `de-DE`. */
  languageTag: string;
  /** An ISO 3166 region code, such as `GB`. */
  regionCode: string;
  currency: string;
  weekStart: WeekStart;
  decimalSeparator: string;
  /** When omitted, times follow the custom of `regionCode`. */
  hourCycle?: 'h12' | 'h23';
}

/** The subset of AsyncStorage that the app uses. An iPhone's own backup leaves it out. */
export interface FlagStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** Everything that touches the device. Each entry point builds one and passes it to `App`. */
export interface Services {
  openSqlDriver(): Promise<SqlDriver>;
  cloudStore: CloudStore;
  flagStore: FlagStore;
  fileExporter: FileExporter;
  clock: Clock;
  region: Region;
  generateId(): string;
  playHaptic(): void;
  /** Applies `theme` to what the system draws: the keyboard, pickers and the share sheet. */
  setNativeTheme(theme: ThemePreference): void;
  /** Calls `listener` when the app enters or leaves the foreground. Returns the unsubscriber. */
  subscribeToForeground(listener: (isForeground: boolean) => void): () => void;
}
