import fc from 'fast-check';
import { formatDecimalAmount, MAX_AMOUNT, parseAmount } from './money';

describe.each(['GBP', 'EUR', 'JPY', 'KWD'])('parseAmount in %s', (currency) => {
  test.each([
    ['12.50', 1250],
    ['12,50', 1250],
    ['12,5', 1250],
    [' £12.50 ', 1250],
    ['12,50 €', 1250],
    ['15', 1500],
    ['15.', 1500],
    ['15,-', 1500],
    ['.5', 50],
    ['0', 0],
    ['19.99', 1999],
    ['1,250.00', 125000],
    ['1.250,00', 125000],
    ['1 250', 125000],
    ['1\u202f250,50', 125050],
    ['1’250.50', 125050],
    ['1,250,000', 125000000],
    ['12,50,000', 125000000],
    ['١٢٫٥', 1250],
    ['１２．５', 1250],
    ['999,999,999.99', MAX_AMOUNT],
  ])('reads %j as %i', (text, amount) => {
    expect(parseAmount(text, currency)).toEqual({ ok: true, amount });
  });

  test.each([
    ['', 'empty'],
    ['  ', 'empty'],
    ['-5', 'negative'],
    ['abc', 'invalid'],
    ['.', 'invalid'],
    ['1.2.3', 'invalid'],
    ['1e3', 'invalid'],
    ['12 50', 'invalid'],
    ['50p', 'invalid'],
    ['50¢', 'invalid'],
    ['12.3456', 'tooManyDecimals'],
    ['1000000000', 'tooLarge'],
    ['9'.repeat(400), 'tooLarge'],
  ])('refuses %j as %s', (text, errorCode) => {
    expect(parseAmount(text, currency)).toEqual({ ok: false, errorCode });
  });

  test('reads back every amount that formatDecimalAmount writes', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: MAX_AMOUNT }), (amount) => {
        expect(parseAmount(formatDecimalAmount(amount), currency)).toEqual({ ok: true, amount });
      }),
    );
  });
});

describe('a single separator before three digits', () => {
  test('groups digits in a zero-decimal currency', () => {
    expect(parseAmount('1,500', 'JPY')).toEqual({ ok: true, amount: 150000 });
  });

  test('is a decimal point in a three-decimal currency', () => {
    expect(parseAmount('4.250', 'KWD')).toEqual({ ok: true, amount: 425 });
  });

  test('is refused in a three-decimal currency when the last digit is not 0', () => {
    expect(parseAmount('4.255', 'KWD')).toEqual({ ok: false, errorCode: 'tooManyDecimals' });
  });

  test('is ambiguous in a two-decimal currency', () => {
    expect(parseAmount('1,250', 'EUR')).toEqual({ ok: false, errorCode: 'ambiguous' });
  });
});

test.each([
  ['150 kr', 'SEK', 15000],
  ['R$ 12,50', 'BRL', 1250],
  ['chf 20', 'CHF', 2000],
  ['12.50 GBP', 'GBP', 1250],
])('parseAmount ignores the label in %j for %s', (text, currency, amount) => {
  expect(parseAmount(text, currency)).toEqual({ ok: true, amount });
});
