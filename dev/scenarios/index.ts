import { getDefaultSettings } from '@/lib/billing/settings';
import { runCommand } from '@/lib/commands/run-command';
import { openDatabase } from '@/lib/database/database';
import type { Services } from '@/lib/services';
import { seedDemo } from './demo';
import { seedHistory } from './history';
import { seedBackfill, seedCrowded } from './limits';
import { SCENARIO_TIME_OF_DAY, SCENARIO_TODAY, type Seeder } from './seeder';

const SCENARIOS = {
  empty: () => Promise.resolve(),
  demo: seedDemo,
  backfill: seedBackfill,
  crowded: seedCrowded,
  year: (seeder) => seedHistory(seeder, 365),
  large: (seeder) => seedHistory(seeder, 3650),
} satisfies Record<string, (seeder: Seeder) => Promise<void>>;

export type ScenarioName = keyof typeof SCENARIOS;
export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];

/** The local time that a scenario's data leads up to. */
export function getScenarioTime(name: ScenarioName): Date {
  return name === 'empty' ? new Date() : new Date(`${SCENARIO_TODAY}T${SCENARIO_TIME_OF_DAY}`);
}

export async function seedScenario(
  name: ScenarioName,
  { openSqlDriver, region, generateId }: Pick<Services, 'openSqlDriver' | 'region' | 'generateId'>,
): Promise<void> {
  const database = await openDatabase(await openSqlDriver());
  let timestamp = getScenarioTime(name).getTime();
  const clock = { getTimestamp: () => timestamp };
  const environment = { database, clock, generateId, defaultSettings: getDefaultSettings(region) };
  await SCENARIOS[name]({
    setDate(date) {
      timestamp = new Date(`${date}T${SCENARIO_TIME_OF_DAY}`).getTime();
    },
    runCommand: async (command, input) => (await runCommand(environment, command, input)).result,
  });
  await database.close();
}
