import { addDays } from '@/lib/billing/local-date';
import { addDog } from '@/lib/commands/add-dog';
import { updateSetting } from '@/lib/commands/update-setting';
import { DOG_COLORS } from '@/theme/dog-colors';
import { SCENARIO_TODAY, TWICE_DAILY, type Seeder } from './seeder';

const DOGS = [
  { name: 'Biscuit', color: DOG_COLORS.orange, regularRate: 1500, secondRate: 1000 },
  { name: 'Juno', color: DOG_COLORS.blue, regularRate: 1400, secondRate: 900 },
  { name: 'Otis', color: DOG_COLORS.violet, regularRate: 1200, secondRate: 800 },
  { name: 'Pepper', color: DOG_COLORS.teal, regularRate: 1650, secondRate: 1100 },
  { name: 'Zoë', color: DOG_COLORS.pink, regularRate: 1300, secondRate: 850 },
];

/** Five dogs with two walks on each of `dayCount` days. Only the walks of today are pending. */
export async function seedHistory(
  { setDate, runCommand }: Seeder,
  dayCount: number,
): Promise<void> {
  const countFrom = addDays(SCENARIO_TODAY, 1 - dayCount);
  setDate(countFrom);
  await runCommand(updateSetting, { key: 'autoConfirm', value: true });
  for (const dog of DOGS) await runCommand(addDog, { ...dog, schedule: TWICE_DAILY, countFrom });

  setDate(addDays(SCENARIO_TODAY, -1));
  await runCommand(updateSetting, { key: 'autoConfirm', value: false });
  setDate(SCENARIO_TODAY);
  await runCommand(updateSetting, { key: 'periodStartDay', value: 5 });
}
