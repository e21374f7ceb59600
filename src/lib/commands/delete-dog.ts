import { getNextUpdatedAt } from '../billing/edit-timestamp';
import { upsertDogs } from '../database/dog-repository';
import { deleteDogWalks } from '../database/walk-repository';
import type { CommandContext } from './command';
import { requireDog } from './require-dog';

/** Removes the dog's walks and leaves a tombstone, so that no snapshot can restore the dog. */
export async function deleteDog({ driver, now }: CommandContext, dogId: string): Promise<void> {
  const dog = await requireDog(driver, dogId);
  const updatedAt = getNextUpdatedAt(dog.updatedAt, now);
  await deleteDogWalks(driver, dogId);
  await upsertDogs(driver, [{ ...dog, updatedAt, deletedAt: updatedAt }]);
}
