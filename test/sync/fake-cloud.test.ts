import { createFileCloudStore } from '@/lib/sync/file-cloud-store';
import { testCloudStoreContract } from './cloud-store-contract';

testCloudStoreContract((cloud) => ({
  store: createFileCloudStore(cloud),
  throwSynchronouslyOnListing() {
    cloud.listFiles = () => {
      throw new Error('Synchronous failure');
    };
  },
}));
