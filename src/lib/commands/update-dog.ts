import type { DogProfile } from '../billing/dog';
import { getNextUpdatedAt } from '../billing/edit-timestamp';
import { upsertDogs } from '../database/dog-repository';
import type { CommandContext } from './command';
import { requireDog } from './require-dog';

interface ProfileUpdate {
  dogId: string;
  changes: Partial<DogProfile>;
}

/** Changes the dog's profile. Existing walks keep their dates and prices. */
export async function updateDog(
  { driver, now }: CommandContext,
  { dogId, changes }: ProfileUpdate,
): Promise<void> {
  const dog = await requireDog(driver, dogId);
  const updatedAt = getNextUpdatedAt(dog.updatedAt, now);
  await upsertDogs(driver, [{ ...dog, ...changes, updatedAt }]);
}
