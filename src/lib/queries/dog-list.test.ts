import { buildNewDog } from '@test/builders';
import { openTestDatabase } from '@test/test-database';
import { addDog } from '../commands/add-dog';
import { updateSetting } from '../commands/update-setting';
import { getDogWalkSubtotal } from './dog-list';

test('the walks that a deletion removes include those hidden by a clock that moved back', async () => {
  const testDatabase = await openTestDatabase();
  await testDatabase.runCommand(updateSetting, { key: 'autoConfirm', value: true });
  const { id } = await testDatabase.runCommand(addDog, buildNewDog({ countFrom: '2027-01-19' }));

  await testDatabase.generateAt('2026-12-11');

  expect(await testDatabase.runQuery(getDogWalkSubtotal, id)).toEqual({ count: 2, amount: 1500 });
});
