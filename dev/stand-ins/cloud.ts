import { del, get, set } from 'idb-keyval';
import { createFakeCloud, type FakeCloud, type FakeCloudAccount } from '@test/fakes/fake-cloud';
import { MARKS } from '../marks';

const ACCOUNT_KEY = 'preview.cloudAccount';

const fileStats = new WeakMap<object, ReturnType<FakeCloud['statFile']>>();

/** The fake encodes a whole file to find its size. Doing that now keeps it out of the app's launch. */
export async function cacheFileStats(cloud: FakeCloud): Promise<void> {
  const { statFile } = cloud;
  cloud.statFile = (name) => {
    const file = cloud.account[name];
    return (file && fileStats.get(file)) ?? statFile(name);
  };
  for (const [name, file] of Object.entries(cloud.account)) {
    if (!fileStats.has(file)) fileStats.set(file, statFile(name));
    await fileStats.get(file);
  }
}

/** The fake cloud, with its files kept in IndexedDB so that they outlast a replaced phone. */
export async function openPreviewCloud(): Promise<FakeCloud> {
  const account = (await get<FakeCloudAccount>(ACCOUNT_KEY)) ?? {};
  const cloud = createFakeCloud(account, () => void set(ACCOUNT_KEY, account));
  await cacheFileStats(cloud);
  cloud.beforeCall = (operation) => void performance.mark(`${MARKS.cloudCallPrefix}${operation}`);
  return cloud;
}

export function erasePreviewCloud(): Promise<void> {
  return del(ACCOUNT_KEY);
}
