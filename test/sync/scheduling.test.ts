import { openAppSession } from '@/stores/app-session';
import { createSavedHousehold, recordCalls, setFirstWalkStatus } from './sync-helpers';
import { launchTestPhone, setUpTestPhones, waitForSync } from './test-phone';

setUpTestPhones();

test('a launch with no day due does not wait for a slow cloud', async () => {
  const { phone } = await createSavedHousehold();
  await phone.close();
  phone.cloud.setState('slow');

  const session = await openAppSession(phone.services);
  expect(session.store.getState().syncStatus.type).toBe('saving');
  await session.close();
});

test('days that are due are generated one second after a foreground with a slow cloud', async () => {
  const { phone } = await createSavedHousehold();
  phone.cloud.setState('slow');
  phone.clock.setTime('2027-01-21');
  phone.setForeground(true);

  await jest.advanceTimersByTimeAsync(1_000);
  expect(phone.getState().today).toBe('2027-01-21');
});

test('several quick edits cause one write', async () => {
  const { phone, dog } = await createSavedHousehold();
  const calls = recordCalls(phone.cloud);
  for (const status of ['skipped', 'pending', 'confirmed'] as const) {
    await setFirstWalkStatus(phone, dog, status);
    await jest.advanceTimersByTimeAsync(1_000);
  }
  await waitForSync();

  expect(calls.filter((operation) => operation === 'write')).toHaveLength(1);
});

test('going to the background pushes without the debounce', async () => {
  const { phone, dog } = await createSavedHousehold();
  await setFirstWalkStatus(phone, dog, 'skipped');
  phone.setForeground(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.getState().syncStatus.type).toBe('saved');
});

test('the cloud is not polled in the background', async () => {
  const { phone } = await createSavedHousehold();
  phone.setForeground(false);
  await waitForSync();
  const calls = recordCalls(phone.cloud);
  await jest.advanceTimersByTimeAsync(600_000);

  expect(calls).toEqual([]);
});

test('no run starts while another is in progress', async () => {
  const { phone, dog } = await createSavedHousehold();
  const calls = recordCalls(phone.cloud);
  phone.cloud.setState('slow');
  await phone.sync();
  await setFirstWalkStatus(phone, dog, 'skipped');
  phone.session.retrySync();
  await phone.sync();

  expect(calls).toEqual(['list']);
});

test.each(['available', 'slow'] as const)(
  'closing stops every timer when the cloud is %s',
  async (cloudState) => {
    const phone = await launchTestPhone({});
    phone.cloud.setState(cloudState);
    await phone.sync();
    await phone.close();
    phone.cloud.setState('available');
    await jest.advanceTimersByTimeAsync(0);

    expect(jest.getTimerCount()).toBe(0);
  },
);
