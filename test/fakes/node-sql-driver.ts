import { Database } from 'node-sqlite3-wasm';
import type { SqlDriver, SqlValue } from '@/lib/database/sql-driver';

/** Opens real SQLite in Node. `beforeStatement` may throw to inject a failure. */
export function openNodeSqlDriver(
  databasePath = ':memory:',
  beforeStatement: (sql: string) => void = () => undefined,
): SqlDriver {
  const database = new Database(databasePath);
  return {
    async execAsync(sql) {
      beforeStatement(sql);
      database.exec(sql);
    },
    async runAsync(sql, parameters) {
      beforeStatement(sql);
      return database.run(sql, parameters);
    },
    async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
      beforeStatement(sql);
      return database.all(sql, parameters) as Row[];
    },
    async closeAsync() {
      database.close();
    },
  };
}
