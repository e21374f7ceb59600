import fc from 'fast-check';
import { MAX_BACKFILL_DAYS, type DailyWalkCount, type NewDog } from '@/lib/billing/dog';
import { addDays } from '@/lib/billing/local-date';
import { MAX_AMOUNT } from '@/lib/billing/money';
import { MAX_PERIOD_START_DAY, WEEKEND_MODES } from '@/lib/billing/settings';
import { buildNewDog, TODAY } from './builders';

const walkCount = fc.constantFrom<DailyWalkCount>(0, 1, 2);

export const amountArbitrary = fc.integer({ min: 0, max: MAX_AMOUNT });
export const weekendModeArbitrary = fc.constantFrom(...WEEKEND_MODES);
export const periodStartDayArbitrary = fc.integer({ min: 1, max: MAX_PERIOD_START_DAY });

/** A dog that can be added on `TODAY`. */
export const newDogArbitrary: fc.Arbitrary<NewDog> = fc
  .record({
    regularRate: amountArbitrary,
    secondRate: amountArbitrary,
    schedule: fc.record({
      mon: walkCount,
      tue: walkCount,
      wed: walkCount,
      thu: walkCount,
      fri: walkCount,
      sat: walkCount,
      sun: walkCount,
    }),
    countFrom: fc.nat(MAX_BACKFILL_DAYS).map((dayCount) => addDays(TODAY, -dayCount)),
  })
  .map(buildNewDog);

const SYNTAX_FRAGMENTS = [
  ...'=+-@\t\r\n,;"\'<>&\\/ ',
  '</div>',
  '<script>',
  '&amp;',
  '{{date}}',
  '$&',
];

/** Non-empty Unicode text that is rich in the syntax of CSV, HTML, templates and paths. */
export const userTextArbitrary = fc
  .array(
    fc.oneof(
      fc.constantFrom(...SYNTAX_FRAGMENTS),
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 3 }),
    ),
    {
      minLength: 1,
    },
  )
  .map((fragments) => fragments.join(''));
