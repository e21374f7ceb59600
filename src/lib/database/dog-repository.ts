import type { Dog, Schedule } from '../billing/dog';
import type { SqlDriver } from './sql-driver';
import { buildSelectList, insertRows, type Table } from './table';

type DogRow = Omit<Dog, 'schedule'> & { schedule: string };

const DOGS_TABLE: Table<DogRow> = {
  name: 'dogs',
  columns: {
    id: 'id',
    name: 'name',
    color: 'color',
    regularRate: 'regular_rate',
    secondRate: 'second_rate',
    schedule: 'schedule',
    countFrom: 'count_from',
    lastGeneratedDate: 'last_generated_date',
    createdAt: 'created_at',
    updatedAt: 'updated_at',
    deletedAt: 'deleted_at',
  },
};

/** The ORDER BY terms for every list of dogs. */
export const DOG_ORDER = 'dogs.name COLLATE NOCASE, dogs.created_at, dogs.id';

/** Lists every dog, tombstones included. */
export async function listDogRecords(driver: SqlDriver): Promise<Dog[]> {
  const rows = await driver.getAllAsync<DogRow>(
    `SELECT ${buildSelectList(DOGS_TABLE)} FROM dogs ORDER BY ${DOG_ORDER}`,
    [],
  );
  return rows.map((row) => ({ ...row, schedule: JSON.parse(row.schedule) as Schedule }));
}

export async function listDogs(driver: SqlDriver): Promise<Dog[]> {
  return (await listDogRecords(driver)).filter((dog) => dog.deletedAt === null);
}

export function upsertDogs(driver: SqlDriver, dogs: Dog[]): Promise<void> {
  const rows = dogs.map((dog) => ({ ...dog, schedule: JSON.stringify(dog.schedule) }));
  return insertRows(driver, DOGS_TABLE, rows, 'overwrite');
}
