import { EMPTY_SCHEDULE } from '@/lib/billing/dog';
import { addDog } from '@/lib/commands/add-dog';
import { saveDay } from '@/lib/commands/save-day';
import { updateSetting } from '@/lib/commands/update-setting';
import { DOG_COLORS } from '@/theme/dog-colors';
import { SCENARIO_TODAY, type Seeder } from './seeder';

/** Three dogs, with a half walk, a visit to the vet and a dog added today. */
export async function seedDemo({ setDate, runCommand }: Seeder): Promise<void> {
  setDate('2027-01-01');
  await runCommand(updateSetting, { key: 'currency', value: 'GBP' });
  await runCommand(updateSetting, { key: 'periodStartDay', value: 5 });
  await runCommand(updateSetting, { key: 'autoConfirm', value: true });
  const biscuit = await runCommand(addDog, {
    name: 'Biscuit',
    color: DOG_COLORS.orange,
    regularRate: 1500,
    secondRate: 1000,
    schedule: { ...EMPTY_SCHEDULE, mon: 1, tue: 1, wed: 2, thu: 1, fri: 1 },
    countFrom: '2027-01-01',
  });
  const juno = await runCommand(addDog, {
    name: 'Juno',
    color: DOG_COLORS.blue,
    regularRate: 1400,
    secondRate: 900,
    schedule: { ...EMPTY_SCHEDULE, mon: 1, wed: 1, fri: 1 },
    countFrom: '2027-01-01',
  });
  await runCommand(saveDay, {
    date: '2027-01-01',
    changes: [
      { type: 'update', dogId: biscuit.id, slot: 1, patch: { status: 'skipped' } },
      { type: 'update', dogId: juno.id, slot: 1, patch: { status: 'skipped' } },
    ],
  });

  setDate('2027-01-19');
  await runCommand(saveDay, {
    date: '2027-01-13',
    changes: [
      {
        type: 'update',
        dogId: biscuit.id,
        slot: 1,
        patch: { price: 750, note: 'Half walk, heavy rain' },
      },
      { type: 'update', dogId: juno.id, slot: 1, patch: { status: 'skipped', note: 'At the vet' } },
    ],
  });
  await runCommand(updateSetting, { key: 'autoConfirm', value: false });

  setDate(SCENARIO_TODAY);
  await runCommand(addDog, {
    name: 'Otis',
    color: DOG_COLORS.violet,
    regularRate: 1200,
    secondRate: 800,
    schedule: { ...EMPTY_SCHEDULE, tue: 1, thu: 1, sat: 1 },
    countFrom: '2027-01-16',
  });
}
