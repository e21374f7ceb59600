import { Platform } from 'react-native';
import { createTestPhone, setUpTestPhones, waitForSync } from '@test/sync/test-phone';
import { createCloudStore } from './cloud-store';

// No native module is registered here, as on Android, where the library is not linked.

setUpTestPhones();
afterEach(() => jest.restoreAllMocks());

test("Android relies on the system's backup", () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(createCloudStore()).toEqual({ kind: 'systemBackup' });
});

test('an iOS build without the native module opens, and saves on the phone only', async () => {
  const phone = createTestPhone({});
  phone.services.cloudStore = createCloudStore();
  await phone.launch();
  await waitForSync();

  expect(phone.getState().syncStatus).toMatchObject({ type: 'phoneOnly', cause: 'failed' });
});
