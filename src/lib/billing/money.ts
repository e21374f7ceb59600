import { getCurrency, type Currency } from './currency';

/** An integer number of hundredths of the currency's main unit, for every currency. */
export type Amount = number;

export const MAX_AMOUNT: Amount = 99_999_999_999;

export type AmountErrorCode =
  'empty' | 'negative' | 'invalid' | 'ambiguous' | 'tooManyDecimals' | 'tooLarge';

export type ParseAmountResult =
  { ok: true; amount: Amount } | { ok: false; errorCode: AmountErrorCode };

// Code points of zero in Arabic-Indic, Persian, Devanagari, Bengali, Thai and Myanmar digits.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];
// The cent sign is excluded: "50¢" does not mean 50 main units.
const SURROUNDING_SYMBOL = /^(?!¢)\p{Sc}|(?!¢)\p{Sc}$/u;
const BIDIRECTIONAL_MARKS = /[\u200e\u200f\u061c]/g;
// Digits grouped by one repeated separator, in threes (1,250,000) or the Indian way (12,50,000).
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., ])(?:\d{2,3}\1)*\d{3}$/;

function convertDigitToAscii(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

function removeCurrencyLabel(text: string, { code, symbol }: Currency): string {
  for (const label of [code.toLowerCase(), symbol.toLowerCase()]) {
    if (text.startsWith(label)) return text.slice(label.length);
    if (text.endsWith(label)) return text.slice(0, -label.length);
  }
  return text.replace(SURROUNDING_SYMBOL, '');
}

/** Converts digits and separators to ASCII, and removes the currency's label. */
function normalizeAmountText(text: string, currency: Currency): string {
  const trimmedText = text.normalize('NFKC').replace(BIDIRECTIONAL_MARKS, '').trim().toLowerCase();
  return removeCurrencyLabel(trimmedText, currency)
    .replace(/[^ -~]/g, convertDigitToAscii)
    .replace(/٫/g, '.')
    .replace(/[\s'’٬]+/g, ' ')
    .replace(/([.,])[-–]$/, '$1')
    .trim();
}

/** Splits at the last separator, unless that separator repeats and so groups the digits. */
function splitAtDecimalSeparator(text: string): [integerText: string, fractionText: string] {
  const index = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const isDecimalSeparator = index >= 0 && text.indexOf(text.charAt(index)) === index;
  return isDecimalSeparator ? [text.slice(0, index), text.slice(index + 1)] : [text, ''];
}

function combineDigits(integerText: string, fractionText: string): ParseAmountResult {
  const amount = Number(integerText.replace(/\D/g, '') + fractionText.padEnd(2, '0'));
  return amount > MAX_AMOUNT ? { ok: false, errorCode: 'tooLarge' } : { ok: true, amount };
}

/** Parses an amount as an owner types it, with either decimal separator, for `currencyCode`. */
export function parseAmount(text: string, currencyCode: string): ParseAmountResult {
  const currency = getCurrency(currencyCode);
  const numberText = normalizeAmountText(text, currency);
  if (numberText === '') return { ok: false, errorCode: 'empty' };
  if (/^[-−–]/.test(numberText)) return { ok: false, errorCode: 'negative' };

  const [integerText, fractionText] = splitAtDecimalSeparator(numberText);
  const isIntegerValid = /^\d*$/.test(integerText) || GROUPED_INTEGER.test(integerText);
  if (!isIntegerValid || !/^\d*$/.test(fractionText) || !/\d/.test(numberText)) {
    return { ok: false, errorCode: 'invalid' };
  }
  if (fractionText.length <= 2) return combineDigits(integerText, fractionText);

  if (currency.decimalCount === 3) {
    return /^\d\d0$/.test(fractionText)
      ? combineDigits(integerText, fractionText.slice(0, 2))
      : { ok: false, errorCode: 'tooManyDecimals' };
  }
  if (!GROUPED_INTEGER.test(numberText)) return { ok: false, errorCode: 'tooManyDecimals' };
  return currency.decimalCount === 0
    ? combineDigits(numberText, '')
    : { ok: false, errorCode: 'ambiguous' };
}

/** Returns a non-negative `amount` as plain decimal text with two decimals, such as `15.00`. */
export function formatDecimalAmount(amount: Amount): string {
  const digits = String(amount).padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}
