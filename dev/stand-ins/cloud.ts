import { del, get, set } from 'idb-keyval';
import { createFakeCloud, type FakeCloud, type FakeCloudAccount } from '@test/fakes/fake-cloud';

const ACCOUNT_KEY = 'preview.cloudAccount';

/** The fake cloud, with its files kept in IndexedDB so that they outlast a replaced phone. */
export async function openPreviewCloud(): Promise<FakeCloud> {
  const account = (await get<FakeCloudAccount>(ACCOUNT_KEY)) ?? {};
  return createFakeCloud(account, () => void set(ACCOUNT_KEY, account));
}

export function erasePreviewCloud(): Promise<void> {
  return del(ACCOUNT_KEY);
}
