import fc from 'fast-check';
import { userTextArbitrary } from '@test/arbitraries';
import { buildTestDog, buildTestWalk, TODAY } from '@test/builders';
import { selectTexts } from '@test/select-texts';
import { TEXT_CONTEXT } from '@test/text-context';
import { calculatePeriodTotals } from '../billing/period-totals';
import { attachDogs, type Walk } from '../billing/walk';
import { buildStatement } from './statement';
import { buildStatementHtml } from './statement-html';

function buildHtml(walks: Walk[], dog = buildTestDog()): string {
  const input = {
    period: { start: '2027-01-05', end: '2027-02-04' },
    today: TODAY,
    dogs: [dog],
    walks,
  };
  const totals = calculatePeriodTotals({ ...input, weekendMode: 'include' });
  const report = { ...input, ...totals, walks: attachDogs(walks, [dog]) };
  return buildStatementHtml(buildStatement(report, dog.id), TEXT_CONTEXT);
}

test('a row has the day, dog, slot, status, markers, note and price', () => {
  const html = buildHtml([
    buildTestWalk({ origin: 'backfill', priceOverridden: true, note: 'Rain' }),
  ]);

  expect(selectTexts(html, '.row .cells > :not(.note)')).toEqual([
    'Wed 20 Jan',
    'Biscuit',
    '1st',
    'Awaiting',
    '£15.00',
  ]);
  expect(selectTexts(html, '.row .marker')).toEqual(['override', 'filled in afterwards']);
  expect(selectTexts(html, '.row .note')[0]).toMatch(/Rain$/);
});

test('all three statuses are listed and only the confirmed walk is owed', () => {
  const html = buildHtml([
    buildTestWalk({ date: '2027-01-18', status: 'confirmed', price: 100 }),
    buildTestWalk({ date: '2027-01-19', status: 'skipped', price: 200 }),
    buildTestWalk({ date: '2027-01-20', status: 'pending', price: 400 }),
  ]);

  expect(selectTexts(html, '.row .status')).toEqual(['Confirmed', 'Skipped', 'Awaiting']);
  expect(selectTexts(html, '.grand-total td')).toEqual(['Total', '1', '£4.00', '£1.00']);
});

test('an empty period says so', () => {
  expect(selectTexts(buildHtml([]), '.empty')).toEqual(['No walks were recorded in this period.']);
});

test('any name and note stay text', () => {
  fc.assert(
    fc.property(userTextArbitrary, userTextArbitrary, (name, note) => {
      const html = buildHtml([buildTestWalk({ note })], buildTestDog({ name }));

      expect(selectTexts(html, '.row .dog, .row .note')).toEqual([name, note]);
      expect(selectTexts(html, '.totals td')[0]).toBe(name);
      expect(selectTexts(html, 'header p')[0]).toContain(` · ${name} · `);
    }),
  );
});
