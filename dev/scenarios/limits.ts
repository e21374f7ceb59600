import { getCountFromRange } from '@/lib/billing/dog';
import { addDays } from '@/lib/billing/local-date';
import { MAX_NOTE_LENGTH } from '@/lib/billing/text-limits';
import { addDog } from '@/lib/commands/add-dog';
import { saveDay, type WalkChange } from '@/lib/commands/save-day';
import { updateSetting } from '@/lib/commands/update-setting';
import { DOG_COLORS } from '@/theme/dog-colors';
import { SCENARIO_TODAY, TWICE_DAILY, type Seeder } from './seeder';

/** One dog with the longest back-fill: 242 pending walks. */
export async function seedBackfill({ runCommand }: Seeder): Promise<void> {
  await runCommand(addDog, {
    name: 'Biscuit',
    color: DOG_COLORS.orange,
    regularRate: 1500,
    secondRate: 1000,
    schedule: TWICE_DAILY,
    countFrom: getCountFromRange(SCENARIO_TODAY).start,
  });
}

const CROWDED_NAMES = [
  'Baron Wigglesworth von Snufflebottom III',
  'Biscuit',
  'Clover',
  'Fig',
  'Juno',
  'Maple',
  'Nori',
  'Otis',
  'Pepper',
  '<b>Rex</b>',
  'Tilly',
  'Zoë',
];
const LONG_NOTE = '+5 bank holiday, late, "muddy"\n£5 🐕 '.padEnd(
  MAX_NOTE_LENGTH,
  'Went round the lake twice and had a bath afterwards. ',
);

/** Twelve dogs, with a 40-character name, 500-character notes and a rate in the millions. */
export async function seedCrowded({ setDate, runCommand }: Seeder): Promise<void> {
  const countFrom = addDays(SCENARIO_TODAY, -9);
  const changes: WalkChange[] = [];
  setDate(countFrom);
  await runCommand(updateSetting, { key: 'autoConfirm', value: true });
  for (const [index, color] of Object.values(DOG_COLORS).entries()) {
    const regularRate = index === 0 ? 123_456_789 : 1000 + index * 50;
    const name = CROWDED_NAMES[index] ?? color;
    const dog = await runCommand(addDog, {
      name,
      color,
      regularRate,
      secondRate: 800,
      schedule: TWICE_DAILY,
      countFrom,
    });
    changes.push({
      type: 'update',
      dogId: dog.id,
      slot: 1,
      patch: { note: LONG_NOTE, price: regularRate + 500 },
    });
  }

  setDate(addDays(SCENARIO_TODAY, -2));
  await runCommand(saveDay, { date: '2027-01-13', changes });
  await runCommand(updateSetting, { key: 'autoConfirm', value: false });
}
