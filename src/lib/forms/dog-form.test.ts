import { buildNewDog, TODAY } from '@test/builders';
import { getProfileChanges, parseDogFields, type DogFields } from './dog-form';

function parseFields(
  overrides: Partial<DogFields>,
  isNewDog = true,
): ReturnType<typeof parseDogFields> {
  const fields = { ...buildNewDog(), regularRate: '15', secondRate: '10,00', ...overrides };
  return parseDogFields(fields, { currency: 'GBP', today: TODAY, isNewDog });
}

test('valid fields give a dog with a trimmed name and parsed rates', () => {
  expect(parseFields({ name: '  Biscuit ' })).toEqual({ dog: buildNewDog(), errors: {} });
});

test('the name limit counts code points', () => {
  expect(parseFields({ name: '🐕'.repeat(40) }).errors).toEqual({});
});

test.each([
  [{ name: '   ' }, { name: 'nameEmpty' }],
  [{ name: 'x'.repeat(41) }, { name: 'nameTooLong' }],
  [
    { regularRate: '', secondRate: '-1' },
    { regularRate: 'empty', secondRate: 'negative' },
  ],
  [{ countFrom: '2026-09-21' }, { countFrom: 'countFromTooEarly' }],
  [{ countFrom: '2027-01-21' }, { countFrom: 'countFromInFuture' }],
])('%j gives the errors %j', (overrides, errors) => {
  expect(parseFields(overrides)).toEqual({ dog: null, errors });
});

test('the countFrom of an existing dog has no limit', () => {
  expect(parseFields({ countFrom: '2020-01-01' }, false).errors).toEqual({});
});

test('getProfileChanges returns only the changed fields', () => {
  expect(getProfileChanges(buildNewDog(), buildNewDog({ regularRate: 0 }))).toEqual({
    regularRate: 0,
  });
});
