import { NativeModules } from 'react-native';
import { CloudStorage } from 'react-native-cloud-storage';
import { createFileCloudStore } from '@/lib/sync/file-cloud-store';
import { createFakeCloud } from '@test/fakes/fake-cloud';
import type { FakeICloudModule } from '@test/fakes/fake-icloud-module';
import { testCloudStoreContract } from '@test/sync/cloud-store-contract';
import { iCloudFiles } from './icloud-files';

// The library's own JavaScript runs. It looks its native module up once, when it is imported.
jest.mock('react-native-cloud-storage', () => {
  jest.requireActual('react-native').NativeModules.CloudStorageCloudKit = jest
    .requireActual('@test/fakes/fake-icloud-module')
    .createFakeICloudModule();
  return jest.requireActual('react-native-cloud-storage');
});

const nativeModule: FakeICloudModule = NativeModules.CloudStorageCloudKit;

testCloudStoreContract((cloud) => {
  nativeModule.cloud = cloud;
  return {
    store: createFileCloudStore(iCloudFiles),
    throwSynchronouslyOnListing() {
      jest.spyOn(CloudStorage, 'readdir').mockImplementation(() => {
        throw new Error('Synchronous failure');
      });
    },
  };
});

test('the download of a placeholder is requested under the name of its file', async () => {
  nativeModule.cloud = createFakeCloud({ 'file.jsonl': { text: '', modifiedAt: 1 } });
  nativeModule.cloud.downloadingNames.add('file.jsonl');
  const triggerSync = jest.spyOn(nativeModule, 'triggerSync');

  const [name = ''] = await iCloudFiles.listFiles();
  await iCloudFiles.statFile(name);
  expect(triggerSync).toHaveBeenCalledWith('file.jsonl', 'app_data');
});
