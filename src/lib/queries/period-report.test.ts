import fc from 'fast-check';
import { newDogArbitrary, periodStartDayArbitrary, weekendModeArbitrary } from '@test/arbitraries';
import { buildNewDog, TODAY } from '@test/builders';
import { openTestDatabase } from '@test/test-database';
import { getBillingPeriod } from '../billing/billing-period';
import { addDog } from '../commands/add-dog';
import { updateSetting } from '../commands/update-setting';
import { getPeriodReport } from './period-report';

test('the projection equals the final total when nothing changes', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(newDogArbitrary, { minLength: 1, maxLength: 3 }),
      weekendModeArbitrary,
      periodStartDayArbitrary,
      fc.nat(2),
      async (dogs, weekendMode, startDay, periodOffset) => {
        const testDatabase = await openTestDatabase();
        await testDatabase.runCommand(updateSetting, { key: 'weekendMode', value: weekendMode });
        for (const dog of dogs) await testDatabase.runCommand(addDog, dog);
        const period = getBillingPeriod(TODAY, startDay, periodOffset);
        const { projected } = (await testDatabase.runQuery(getPeriodReport, period)).grandTotals;

        await testDatabase.generateAt(period.end);

        expect((await testDatabase.runQuery(getPeriodReport, period)).grandTotals.pending).toEqual(
          projected,
        );
      },
    ),
    { numRuns: 40 },
  );
});

test('a past period has no future component', async () => {
  const testDatabase = await openTestDatabase();
  await testDatabase.runCommand(addDog, buildNewDog({ countFrom: '2026-12-28' }));

  const report = await testDatabase.runQuery(getPeriodReport, getBillingPeriod(TODAY, 1, -1));

  expect(report.grandTotals.projected).toEqual({ count: 4, amount: 6000 });
});

test('a future period is projected from its own start', async () => {
  const testDatabase = await openTestDatabase();
  await testDatabase.runCommand(addDog, buildNewDog());

  const report = await testDatabase.runQuery(getPeriodReport, getBillingPeriod(TODAY, 1, 1));

  expect(report.grandTotals.projected).toEqual({ count: 20, amount: 30000 });
});
