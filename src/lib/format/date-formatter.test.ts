import { TODAY, UK_REGION } from '@test/builders';
import { createDateFormatter } from './date-formatter';

test.each([
  ['GB', '2027-01-05', '2027-02-04', '5 Jan – 4 Feb 2027'],
  ['GB', '2027-01-01', '2027-01-31', '1 – 31 Jan 2027'],
  ['GB', '2026-12-05', '2027-01-04', '5 Dec 2026 – 4 Jan 2027'],
  ['US', '2027-01-01', '2027-01-31', 'Jan 1 – Jan 31, 2027'],
])('in %s, %s to %s is shown as %s', (regionCode, start, end, expectedText) => {
  const { formatDateRange } = createDateFormatter({ ...UK_REGION, regionCode }, TODAY);

  expect(formatDateRange({ start, end }, 'short', 'always')).toBe(expectedText);
});

test.each([
  ['2027-03-01', '1 March'],
  ['2026-03-01', '1 March 2026'],
])('%s has a year only if that differs from the current year', (date, expectedText) => {
  expect(createDateFormatter(UK_REGION, TODAY).formatDate(date, 'long')).toBe(expectedText);
});

test('a range that spans years shows both by default', () => {
  const { formatDateRange } = createDateFormatter(UK_REGION, TODAY);

  expect(formatDateRange({ start: '2026-01-21', end: TODAY }, 'short')).toBe(
    '21 Jan 2026 – 20 Jan 2027',
  );
});
