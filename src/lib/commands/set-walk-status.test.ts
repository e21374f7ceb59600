import { buildNewDog } from '@test/builders';
import { openTestDatabase, type TestDatabase } from '@test/test-database';
import type { Walk, WalkStatus } from '../billing/walk';
import { addDog } from './add-dog';
import { setWalkStatus } from './set-walk-status';

let testDatabase: TestDatabase;

beforeEach(async () => {
  testDatabase = await openTestDatabase();
  await testDatabase.runCommand(addDog, buildNewDog());
});

async function changeStatus(fromStatus: WalkStatus, toStatus: WalkStatus): Promise<Walk[]> {
  const walks = await testDatabase.listAllWalks();
  return testDatabase.runCommand(setWalkStatus, { walks, fromStatus, toStatus });
}

test('confirming sets confirmedAt and updatedAt', async () => {
  await changeStatus('pending', 'confirmed');

  const now = testDatabase.clock.getTimestamp();
  expect(await testDatabase.listAllWalks()).toMatchObject([{ confirmedAt: now, updatedAt: now }]);
});

test.each(['pending', 'skipped'] as const)('changing to %s clears confirmedAt', async (status) => {
  await changeStatus('pending', 'confirmed');
  await changeStatus('confirmed', status);

  expect(await testDatabase.listAllWalks()).toMatchObject([{ status, confirmedAt: null }]);
});

test('a walk that is no longer in fromStatus is left alone', async () => {
  await changeStatus('pending', 'skipped');

  expect(await changeStatus('pending', 'confirmed')).toEqual([]);
  expect(await testDatabase.listAllWalks()).toMatchObject([{ status: 'skipped' }]);
});

test('updatedAt increases when the clock has moved back', async () => {
  const firstTimestamp = testDatabase.clock.getTimestamp();
  await changeStatus('pending', 'confirmed');

  testDatabase.clock.setTime('2027-01-20T01:00Z');
  await changeStatus('confirmed', 'pending');

  expect(await testDatabase.listAllWalks()).toMatchObject([{ updatedAt: firstTimestamp + 1 }]);
});
