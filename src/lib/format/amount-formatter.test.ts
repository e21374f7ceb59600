import fc from 'fast-check';
import { amountArbitrary } from '@test/arbitraries';
import { UK_REGION } from '@test/builders';
import { listCurrencies } from '../billing/currency';
import { parseAmount } from '../billing/money';
import { createAmountFormatter } from './amount-formatter';

const GERMAN_REGION = { ...UK_REGION, languageTag: 'de-DE', decimalSeparator: ',' };

test.each([
  ['GBP', 1500, '£15.00'],
  ['GBP', 99_999_999_999, '£999,999,999.99'],
  ['JPY', 1500, '¥15'],
  ['JPY', 750, '¥7.50'],
  ['KWD', 425, 'KWD\u00a04.250'],
])('in %s, %i is shown as %s', (currency, amount, expectedText) => {
  expect(createAmountFormatter(UK_REGION, currency).formatAmount(amount)).toBe(expectedText);
});

test('separators follow the region', () => {
  expect(createAmountFormatter(GERMAN_REGION, 'EUR').formatAmount(125050)).toBe('1.250,50\u00a0€');
});

test('parseAmount reads back an editable amount in every currency and with either separator', () => {
  const currencyArbitrary = fc.constantFrom(...listCurrencies('GBP').map(({ code }) => code));
  const wholeAmountArbitrary = fc.nat(100_000).map((units) => units * 100);
  fc.assert(
    fc.property(
      fc.constantFrom(UK_REGION, GERMAN_REGION),
      currencyArbitrary,
      fc.oneof(amountArbitrary, wholeAmountArbitrary),
      (region, currency, amount) => {
        const text = createAmountFormatter(region, currency).formatEditableAmount(amount);

        expect(parseAmount(text, currency)).toEqual({ ok: true, amount });
      },
    ),
    { numRuns: 1000 },
  );
});
