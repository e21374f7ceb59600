// currencies.json lists the ISO 4217 currencies in circulation, from Unicode CLDR 48.
import currencies from './currencies.json';

export interface Currency {
  code: string;
  name: string;
  symbol: string;
  decimalCount: number;
}

const currenciesByCode: Record<string, Omit<Currency, 'code'>> = currencies;

/** A code that is absent from the table, such as a withdrawn currency, is its own name and symbol. */
export function getCurrency(code: string): Currency {
  return { code, name: code, symbol: code, decimalCount: 2, ...currenciesByCode[code] };
}

/** Lists the currencies in circulation, and `selectedCode` if it is not one, ordered by name. */
export function listCurrencies(selectedCode: string): Currency[] {
  const codes = new Set([...Object.keys(currenciesByCode), selectedCode]);
  const collator = new Intl.Collator('en');
  return [...codes].map(getCurrency).sort((a, b) => collator.compare(a.name, b.name));
}
