import type { Dog } from '../billing/dog';

/**
 * Lists, once each, the names that several of `dogs` share, ignoring case. A restore causes this
 * when the owner added a dog again before its records arrived.
 */
export function listDuplicateDogNames(dogs: Pick<Dog, 'name'>[]): string[] {
  const keys = dogs.map(({ name }) => name.normalize().toLowerCase());
  return dogs
    .map(({ name }) => name)
    .filter((_, index) => {
      const key = keys[index] as string;
      return keys.indexOf(key) === index && keys.lastIndexOf(key) !== index;
    });
}
