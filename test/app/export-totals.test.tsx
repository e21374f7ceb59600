import { screen, within } from '@testing-library/react-native';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { SummaryImage } from '@/components/export/SummaryImage';
import { WALK_STATUSES, type WalkStatus } from '@/lib/billing/walk';
import { saveDay } from '@/lib/commands/save-day';
import { amountArbitrary } from '../arbitraries';
import { TWICE_DAILY_SCHEDULE } from '../builders';
import { selectTexts } from '../select-texts';
import { setUpTestPhones, type TestPhone } from '../sync/test-phone';
import { TEXT_CONTEXT } from '../text-context';
import { chooseOption, launchApp, openTab, pressButtons } from './app-driver';

setUpTestPhones();

const DOG_NAMES = ['Biscuit', 'Juno'];
// The first date is in the previous period.
const DATES = ['2026-12-31', '2027-01-01', '2027-01-20'];
const { formatAmount } = TEXT_CONTEXT;

const editArbitrary = fc.record({
  dogIndex: fc.nat(DOG_NAMES.length - 1),
  date: fc.constantFrom(...DATES),
  slot: fc.constantFrom<1 | 2>(1, 2),
  patch: fc.record({ status: fc.constantFrom(...WALK_STATUSES), price: amountArbitrary }),
});

type CsvTotals = { name: string } & Record<'confirmed' | 'pending', ReturnType<typeof sumCsv>>;

async function shareAllFormats(phone: TestPhone): Promise<{ html: string; csv: string }> {
  await pressButtons('Export', 'Share PDF');
  await chooseOption(/^Spreadsheet/);
  await pressButtons('Share spreadsheet');
  await chooseOption(/^Summary image/);
  const [html = '', csv = ''] = phone.fileExporter.sharedFiles.map((file) => file.text);
  return { html, csv };
}

/** Sums the rows of `csv` for one dog, or for all when `dogName` is omitted. */
function sumCsv(
  csv: string,
  status: WalkStatus,
  dogName?: string,
): { count: number; amount: string } {
  const rows = parse<{ dog: string; status: string; price: string }>(csv, {
    bom: true,
    columns: true,
  }).filter((row) => row.status === status && row.dog === (dogName ?? row.dog));
  const amount = rows.reduce((sum, row) => sum + Number(row.price.replace('.', '')), 0);
  return { count: rows.length, amount: formatAmount(amount) };
}

test('the screen, the PDF, the image and the CSV agree on every total', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(editArbitrary, { minLength: 4, maxLength: 12 }), async (edits) => {
      const phone = await launchApp({
        dogs: DOG_NAMES.map((name) => ({
          name,
          schedule: TWICE_DAILY_SCHEDULE,
          countFrom: DATES[0],
        })),
        async prepare({ runCommand }, dogs) {
          for (const { dogIndex, date, ...change } of edits) {
            const dogId = dogs[dogIndex]?.id ?? '';
            await runCommand(saveDay, { date, changes: [{ type: 'update', dogId, ...change }] });
          }
        },
      });
      await openTab('Totals');
      const screenLabels = screen
        .getAllByLabelText(/projected, |^Total owed|^Awaiting/)
        .map((element) => element.props['aria-label']);
      const { html, csv } = await shareAllFormats(phone);
      const image = within(screen.UNSAFE_getByType(SummaryImage));

      const [biscuit, juno, all] = [...DOG_NAMES, undefined].map((name) => ({
        name: name ?? 'Total',
        confirmed: sumCsv(csv, 'confirmed', name),
        pending: sumCsv(csv, 'pending', name),
      })) as [CsvTotals, CsvTotals, CsvTotals];

      expect(screenLabels).toEqual([
        ...[biscuit, juno].map(({ name, confirmed, pending }) =>
          expect.stringContaining(
            `${name}, ${confirmed.count} confirmed, ${confirmed.amount}, ${pending.count} awaiting, ${pending.amount},`,
          ),
        ),
        expect.stringContaining(
          `Total owed so far, ${all.confirmed.amount}, ${all.confirmed.count} walk`,
        ),
        `Awaiting, ${all.pending.amount}`,
      ]);
      expect(selectTexts(html, '.owed strong, .totals td')).toEqual([
        all.confirmed.amount,
        ...[biscuit, juno, all].flatMap(({ name, confirmed, pending }) => [
          name,
          String(confirmed.count),
          pending.amount,
          confirmed.amount,
        ]),
      ]);
      expect(image.getAllByText(/^£/).map((text) => [text.props.children].flat().join(''))).toEqual(
        [
          ...[all, biscuit, juno].map(({ confirmed }) => confirmed.amount),
          `${all.pending.amount} awaiting, not included`,
        ],
      );
      screen.unmount();
    }),
    { numRuns: 8 },
  );
});
