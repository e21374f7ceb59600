import { buildNewDog } from '@test/builders';
import { openTestDatabase } from '@test/test-database';
import { listDogRecords } from '../database/dog-repository';
import { addDog } from './add-dog';
import { deleteDog } from './delete-dog';

test('deleting a dog removes only its own walks', async () => {
  const app = await openTestDatabase();
  const biscuit = await app.runCommand(addDog, buildNewDog());
  const juno = await app.runCommand(addDog, buildNewDog({ name: 'Juno' }));

  await app.runCommand(deleteDog, biscuit.id);
  await app.generateAt('2027-01-21');

  expect((await app.listAllWalks()).map((walk) => walk.dogId)).toEqual([juno.id, juno.id]);
});

test('deleting a dog leaves a tombstone', async () => {
  const app = await openTestDatabase();
  const { id } = await app.runCommand(addDog, buildNewDog());

  await app.runCommand(deleteDog, id);

  expect(await app.database.read(listDogRecords)).toMatchObject([
    { id, deletedAt: expect.any(Number) },
  ]);
});
