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
        const app = await openTestDatabase();
        await app.runCommand(updateSetting, { key: 'weekendMode', value: weekendMode });
        for (const dog of dogs) await app.runCommand(addDog, dog);
        const period = getBillingPeriod(TODAY, startDay, periodOffset);
        const { projected } = (await app.runQuery(getPeriodReport, period)).grandTotals;

        await app.generateAt(period.end);

        expect((await app.runQuery(getPeriodReport, period)).grandTotals.pending).toEqual(
          projected,
        );
      },
    ),
    { numRuns: 40 },
  );
});

test('a past period has no future component', async () => {
  const app = await openTestDatabase();
  await app.runCommand(addDog, buildNewDog({ countFrom: '2026-12-28' }));

  const report = await app.runQuery(getPeriodReport, getBillingPeriod(TODAY, 1, -1));

  expect(report.grandTotals.projected).toEqual({ count: 4, amount: 6000 });
});

test('a future period is projected from its own start', async () => {
  const app = await openTestDatabase();
  await app.runCommand(addDog, buildNewDog());

  const report = await app.runQuery(getPeriodReport, getBillingPeriod(TODAY, 1, 1));

  expect(report.grandTotals.projected).toEqual({ count: 20, amount: 30000 });
});
