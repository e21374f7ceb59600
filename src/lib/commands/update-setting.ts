import type { SettingEntry } from '../billing/settings';
import { getNextUpdatedAt } from '../billing/edit-timestamp';
import { listSettingRecords, upsertSettings } from '../database/setting-repository';
import type { CommandContext } from './command';

/** Stores the owner's choice, even when it equals the default, so that it wins a merge. */
export async function updateSetting(
  { driver, now }: CommandContext,
  entry: SettingEntry,
): Promise<void> {
  const stored = (await listSettingRecords(driver)).find(({ key }) => key === entry.key);
  await upsertSettings(driver, [
    {
      ...entry,
      createdAt: stored?.createdAt ?? now,
      updatedAt: getNextUpdatedAt(stored?.updatedAt ?? null, now),
    },
  ]);
}
