import { EMPTY_SCHEDULE, type Dog } from '@/lib/billing/dog';
import { addDays } from '@/lib/billing/local-date';
import type { SettingEntry } from '@/lib/billing/settings';
import { SLOTS, WALK_STATUSES } from '@/lib/billing/walk';
import { addDog } from '@/lib/commands/add-dog';
import type { Command, CommandContext } from '@/lib/commands/command';
import { deleteDog } from '@/lib/commands/delete-dog';
import { rewindGeneration } from '@/lib/commands/rewind-generation';
import { saveDay } from '@/lib/commands/save-day';
import { setWalkStatus } from '@/lib/commands/set-walk-status';
import { updateDog } from '@/lib/commands/update-dog';
import { updateSetting } from '@/lib/commands/update-setting';
import { listDogs } from '@/lib/database/dog-repository';
import { listPendingWalks } from '@/lib/database/walk-repository';
import { buildNewDog, DAILY_SCHEDULE, TWICE_DAILY_SCHEDULE, WEEKDAY_SCHEDULE } from '../builders';

/** Returns a pseudo-random element of a non-empty list. */
export type ItemChooser = <Item>(items: readonly Item[]) => Item;

const SCHEDULES = [EMPTY_SCHEDULE, WEEKDAY_SCHEDULE, DAILY_SCHEDULE, TWICE_DAILY_SCHEDULE];
const AMOUNTS = [0, 750, 1500, 1700];
const SETTING_ENTRIES: SettingEntry[] = [
  { key: 'autoConfirm', value: true },
  { key: 'autoConfirm', value: false },
  { key: 'periodStartDay', value: 1 },
  { key: 'periodStartDay', value: 25 },
  { key: 'weekendMode', value: 'include' },
  { key: 'weekendMode', value: 'noWalks' },
  { key: 'currency', value: 'EUR' },
];

function addRandomDog(context: CommandContext, chooseItem: ItemChooser): Promise<Dog> {
  const countFrom = addDays(context.today, -chooseItem([0, 2, 6]));
  return addDog(context, buildNewDog({ countFrom, schedule: chooseItem(SCHEDULES) }));
}

async function chooseDog(context: CommandContext, chooseItem: ItemChooser): Promise<Dog> {
  const dogs = await listDogs(context.driver);
  return dogs.length > 0 ? chooseItem(dogs) : addRandomDog(context, chooseItem);
}

async function changeWalk(context: CommandContext, chooseItem: ItemChooser): Promise<void> {
  const key = { dogId: (await chooseDog(context, chooseItem)).id, slot: chooseItem(SLOTS) };
  const patch = {
    status: chooseItem(WALK_STATUSES),
    price: chooseItem(AMOUNTS),
    note: chooseItem([null, 'late\n🐕']),
  };
  await saveDay(context, {
    date: addDays(context.today, -chooseItem([0, 1])),
    changes: [{ ...key, type: chooseItem(['add', 'update', 'delete', 'delete'] as const), patch }],
  });
}

/** Each runs one of the app's commands with random input. A repeated entry is more likely. */
export const OWNER_COMMANDS: Command<ItemChooser, unknown>[] = [
  ...Array<typeof changeWalk>(8).fill(changeWalk),
  addRandomDog,
  async (context, chooseItem) => deleteDog(context, (await chooseDog(context, chooseItem)).id),
  async (context, chooseItem) =>
    updateDog(context, {
      dogId: (await chooseDog(context, chooseItem)).id,
      changes: { regularRate: chooseItem(AMOUNTS), schedule: chooseItem(SCHEDULES) },
    }),
  async (context, chooseItem) =>
    setWalkStatus(context, {
      walks: await listPendingWalks(context.driver, context.today),
      fromStatus: 'pending',
      toStatus: chooseItem(['confirmed', 'skipped'] as const),
    }),
  (context, chooseItem) => updateSetting(context, chooseItem(SETTING_ENTRIES)),
  rewindGeneration,
];
