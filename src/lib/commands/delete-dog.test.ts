import { buildNewDog } from '@test/builders';
import { openTestDatabase } from '@test/test-database';
import { listDogRecords } from '../database/dog-repository';
import { addDog } from './add-dog';
import { deleteDog } from './delete-dog';

test('deleting a dog removes only its own walks', async () => {
  const testDatabase = await openTestDatabase();
  const biscuit = await testDatabase.runCommand(addDog, buildNewDog());
  const juno = await testDatabase.runCommand(addDog, buildNewDog({ name: 'Juno' }));

  await testDatabase.runCommand(deleteDog, biscuit.id);
  await testDatabase.generateAt('2027-01-21');

  expect((await testDatabase.listAllWalks()).map((walk) => walk.dogId)).toEqual([juno.id, juno.id]);
});

test('deleting a dog leaves a tombstone', async () => {
  const testDatabase = await openTestDatabase();
  const { id } = await testDatabase.runCommand(addDog, buildNewDog());

  await testDatabase.runCommand(deleteDog, id);

  expect(await testDatabase.database.read(listDogRecords)).toMatchObject([
    { id, deletedAt: expect.any(Number) },
  ]);
});
