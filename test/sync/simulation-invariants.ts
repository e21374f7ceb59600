import { formatWalkKey } from '@/lib/sync/record-set';
import type { StoredRecords } from './test-phone';

/** One version of a record that the owner wrote. */
interface OwnerEdit {
  key: string;
  /** Null for a setting, which no dog's deletion removes. */
  dogId: string | null;
  updatedAt: number;
  content: string;
}

export function listOwnerEdits({ dogs, walks, settings }: StoredRecords): OwnerEdit[] {
  const versions = [
    // Generation advances lastGeneratedDate without an edit.
    ...dogs.map((dog) => ({ ...dog, key: dog.id, dogId: dog.id, lastGeneratedDate: null })),
    ...walks.map((walk) => ({ ...walk, key: walk.id })),
    ...settings.map((setting) => ({ ...setting, dogId: null })),
  ];
  return versions.flatMap((version) => {
    const { key, dogId, updatedAt } = version;
    return updatedAt === null ? [] : [{ key, dogId, updatedAt, content: JSON.stringify(version) }];
  });
}

function listDeletedDogIds({ dogs }: StoredRecords): string[] {
  return dogs.filter((dog) => dog.deletedAt !== null).map((dog) => dog.id);
}

/**
 * Lists what `records` has lost of the earlier state `expected`: a dog's deletion, or an edit that
 * was not replaced by an edit at least as late. Deleting a walk is an edit, so this also finds a
 * walk that returned, and an edit that a generated or default value overwrote.
 */
export function listLosses(records: StoredRecords, expected: StoredRecords): string[] {
  const deletedDogIds = new Set<string | null>(listDeletedDogIds(records));
  const updateTimes = new Map(listOwnerEdits(records).map((edit) => [edit.key, edit.updatedAt]));
  const returnedDogIds = listDeletedDogIds(expected).filter((id) => !deletedDogIds.has(id));
  const lostEdits = listOwnerEdits(expected).filter(
    ({ key, dogId, updatedAt }) =>
      !deletedDogIds.has(dogId) && (updateTimes.get(key) ?? -Infinity) < updatedAt,
  );
  return [
    ...returnedDogIds.map((id) => `Deleted dog ${id} returned`),
    ...lostEdits.map(({ content }) => `Lost edit ${content}`),
  ];
}

/** Lists the slots that hold two walks, and the walks of deleted dogs. */
export function listInvalidWalks(records: StoredRecords): string[] {
  const deletedDogIds = listDeletedDogIds(records);
  const keys = records.walks.map(formatWalkKey);
  return keys.filter(
    (key, index) => keys.indexOf(key) !== index || deletedDogIds.some((id) => key.startsWith(id)),
  );
}
