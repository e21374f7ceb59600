import { getLocalDate, getMonthRange, getWeekday, listDates } from './local-date';

test.each([
  ['America/Los_Angeles', '2027-08-31'],
  ['Pacific/Auckland', '2027-09-01'],
])('one instant is a local date in %s of %s', (timeZone, expectedDate) => {
  expect(getLocalDate(Date.parse('2027-09-01T03:30Z'), timeZone)).toBe(expectedDate);
});

test.each([
  [0, 0],
  [23, 59],
])('without a timeZone, %i:%i is in the date of the device', (hour, minute) => {
  expect(getLocalDate(new Date(2027, 0, 20, hour, minute).getTime())).toBe('2027-01-20');
});

test('listDates includes both ends and a leap day', () => {
  expect(listDates({ start: '2028-02-28', end: '2028-03-01' })).toEqual([
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
});

test('listDates is empty when start is after end', () => {
  expect(listDates({ start: '2027-01-21', end: '2027-01-20' })).toEqual([]);
});

test('getWeekday names the seven days from a Monday', () => {
  const dates = listDates({ start: '2027-01-18', end: '2027-01-24' });

  expect(dates.map(getWeekday)).toEqual(['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun']);
});

test('getMonthRange steps from the 31st into a shorter month', () => {
  expect(getMonthRange('2027-01-31', 1)).toEqual({ start: '2027-02-01', end: '2027-02-28' });
});
