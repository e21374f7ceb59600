import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlDriver } from '@/lib/database/sql-driver';

export const DATABASE_NAME = 'walktab.db';

export function openSqlDriver(): Promise<SqlDriver> {
  return openDatabaseAsync(DATABASE_NAME);
}
