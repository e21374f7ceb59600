import { listDuplicateDogNames } from './duplicate-dogs';

test.each([
  [['Biscuit', 'Juno'], []],
  [['Biscuit', 'Juno', 'biscuit', 'BISCUIT'], ['Biscuit']],
  [['Zo\u00eb', 'Zoe\u0308'], ['Zo\u00eb']],
])('the duplicates among %j are %j', (names, expectedNames) => {
  expect(listDuplicateDogNames(names.map((name) => ({ name })))).toEqual(expectedNames);
});
