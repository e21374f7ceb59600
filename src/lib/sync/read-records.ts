import type { Database } from '../database/database';
import { listDogRecords } from '../database/dog-repository';
import { listRewinds } from '../database/rewind-repository';
import { listSettingRecords } from '../database/setting-repository';
import type { SqlDriver } from '../database/sql-driver';
import { readSyncState } from '../database/sync-repository';
import { listWalkRecordPage } from '../database/walk-repository';
import { WALK_PAGE_SIZE, type RecordSet } from './record-set';
import type { TimerScope } from './timer-scope';

interface LocalRecords {
  revision: number;
  records: RecordSet;
}

export async function isDatabaseEmpty(driver: SqlDriver): Promise<boolean> {
  const dogs = await listDogRecords(driver);
  return dogs.length === 0 && (await listSettingRecords(driver)).length === 0;
}

async function readRecordsWithoutWalks(driver: SqlDriver): Promise<LocalRecords> {
  return {
    revision: (await readSyncState(driver)).revision,
    records: {
      dogs: await listDogRecords(driver),
      walks: [],
      settings: await listSettingRecords(driver),
      rewinds: await listRewinds(driver),
    },
  };
}

/**
 * Reads every record as of one revision. Each page is its own database task, so a command waits for
 * one page at most. When a command commits between two pages, the read starts again.
 */
export async function readRecords(database: Database, timers: TimerScope): Promise<LocalRecords> {
  let local = await database.read(readRecordsWithoutWalks);
  while (true) {
    const { revision, records } = local;
    const page = await database.read(async (driver) =>
      (await readSyncState(driver)).revision === revision
        ? listWalkRecordPage(driver, records.walks.at(-1), WALK_PAGE_SIZE)
        : null,
    );
    if (page) {
      records.walks.push(...page);
      if (page.length < WALK_PAGE_SIZE) return local;
      await timers.yieldToEventLoop();
    } else {
      local = await database.read(readRecordsWithoutWalks);
    }
  }
}
