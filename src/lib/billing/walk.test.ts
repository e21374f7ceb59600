import { getWalkId } from './walk';

test('a walk id is the UUIDv5 of its dog, date and slot in the released namespace', () => {
  const key = {
    dogId: '3f2b8c1e-5a47-4d09-9c63-1e7a0b4d8f25',
    date: '2027-01-20',
    slot: 1,
  } as const;

  expect(getWalkId(key)).toBe('26293049-56a4-5bbb-b840-61b5e36f91b6');
});
