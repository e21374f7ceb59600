import { openDatabaseAsync } from 'expo-sqlite';
import { MIGRATIONS } from '@/lib/database/migrations';
import type { SqlDriver } from '@/lib/database/sql-driver';
import { openSqlDriver } from '@/services/sql-driver';
import type { PreviewParameters } from '../parameters';

/** Opens a database that shows `fault`, without altering the stored one. */
export async function openFaultySqlDriver(
  fault: NonNullable<PreviewParameters['database']>,
): Promise<SqlDriver> {
  if (fault === 'unreadable') throw new Error('Opening failed because database=unreadable is set');

  const driver = await (fault === 'newer' ? openDatabaseAsync(':memory:') : openSqlDriver());
  await driver.execAsync(
    fault === 'newer' ? `PRAGMA user_version = ${MIGRATIONS.length + 1}` : 'PRAGMA query_only = ON',
  );
  return driver;
}
