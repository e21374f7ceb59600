import { buildTestDog } from '@test/builders';
import { TEXT_CONTEXT } from '@test/text-context';
import { getStatementFileName } from './file-name';

const period = { start: '2027-01-05', end: '2027-02-04' };

test.each([
  ['Biscuit', ' Biscuit'],
  ['Zoë', ' Zoë'],
  ['ポチ', ' ポチ'],
  ['<b>Rex</b>', ' b Rex b'],
  ['../50% "Max"?', ' 50 Max'],
  ['🐕', ''],
])('the dog %s adds %j to the file name', (name, suffix) => {
  expect(getStatementFileName({ period, dog: buildTestDog({ name }) }, 'pdf', TEXT_CONTEXT.t)).toBe(
    `Walktab 2027-01-05 to 2027-02-04${suffix}.pdf`,
  );
});
