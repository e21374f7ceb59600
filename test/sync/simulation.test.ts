import { runSimulation } from './simulation';
import { listInvalidWalks, listLosses, listOwnerEdits } from './simulation-invariants';
import { launchTestPhone, setUpTestPhones, type TestPhone } from './test-phone';

setUpTestPhones();

const seedCount = Number(process.env.SYNC_SEED_COUNT ?? 20);
const seeds = Array.from({ length: seedCount }, (_, index) => index + 1);

test.each(seeds)('phones converge and lose no edit with seed %i', async (seed) => {
  const { account, phones, durableRecords, editContents, stepLosses } = await runSimulation(seed);
  const time = new Date((phones[0] as TestPhone).clock.getTimestamp()).toISOString();
  const filesBefore = { ...account };
  for (const phone of phones) await phone.sync();
  expect(account).toEqual(filesBefore);

  const records = await (await launchTestPhone(account, time)).readRecords();
  for (const phone of phones) expect(await phone.readRecords()).toEqual(records);
  expect(listInvalidWalks(records)).toEqual([]);
  expect(stepLosses).toEqual([]);
  expect(durableRecords.flatMap((expected) => listLosses(records, expected))).toEqual([]);
  expect(listOwnerEdits(records).filter(({ content }) => !editContents.has(content))).toEqual([]);
});
