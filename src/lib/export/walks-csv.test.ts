import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { userTextArbitrary } from '@test/arbitraries';
import { buildTestDog, buildTestWalk } from '@test/builders';
import { buildWalksCsv } from './walks-csv';

const HEADER = '\ufeffdate,dog,slot,status,price,currency,overridden,filled_in_afterwards,note\r\n';

function buildCsv(name: string, note: string | null): string {
  return buildWalksCsv([{ ...buildTestWalk({ note }), dog: buildTestDog({ name }) }], 'GBP');
}

test('a file with no walks has the byte-order mark and the header', () => {
  expect(buildWalksCsv([], 'GBP')).toBe(HEADER);
});

test('a row has an ISO date, a two-decimal price and true or false', () => {
  const walk = buildTestWalk({ slot: 2, status: 'skipped', price: 750, priceOverridden: true });

  expect(buildWalksCsv([{ ...walk, dog: buildTestDog() }], 'JPY')).toBe(
    `${HEADER}2027-01-20,Biscuit,2,skipped,7.50,JPY,true,false,\r\n`,
  );
});

test('accents, quotes, a line break and emoji stay in one cell each', () => {
  expect(buildCsv('Zoë', 'late, "muddy"\n£5 🐕')).toContain(
    ',Zoë,1,pending,15.00,GBP,false,false,"late, ""muddy""\n£5 🐕"\r\n',
  );
});

test.each(['+5 bank holiday', '=1+1\nsecond line', '-5', '@walker', '\tx', '\rx'])(
  'the note %j gets a leading apostrophe',
  (note) => {
    expect(buildCsv('Biscuit', note)).toContain(`,"'${note}"\r\n`);
  },
);

test('any name and note survive an independent parser', () => {
  function getExpectedCell(text: string): string {
    return '=+-@\t\r'.includes(text.charAt(0)) ? `'${text}` : text;
  }
  fc.assert(
    fc.property(userTextArbitrary, userTextArbitrary, (name, note) => {
      expect(parse(buildCsv(name, note), { bom: true, columns: true })).toMatchObject([
        { dog: getExpectedCell(name), note: getExpectedCell(note) },
      ]);
    }),
    { numRuns: 500 },
  );
});
