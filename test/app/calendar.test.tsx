import { screen } from '@testing-library/react-native';
import type { WeekendMode, WeekStart } from '@/lib/billing/settings';
import { TWICE_DAILY_SCHEDULE } from '../builders';
import { setUpTestPhones } from '../sync/test-phone';
import { getButton, launchApp, listButtonNames, openTab, pressButtons } from './app-driver';

setUpTestPhones();

const TWO_WALKS = { dogs: [{ schedule: TWICE_DAILY_SCHEDULE }] };

test.each([
  ['awaiting while any walk is pending', [/^Confirm Biscuit, 1st/], ', Biscuit awaiting'],
  [
    'confirmed when none is pending',
    [/^Confirm Biscuit, 1st/, /^Skip Biscuit, 2nd/],
    ', Biscuit confirmed',
  ],
  ['not marked when all are skipped', [/^Skip Biscuit, 1st/, /^Skip Biscuit, 2nd/], ''],
])('a dog is %s', async (_, buttonNames, markerName) => {
  await launchApp(TWO_WALKS);
  await pressButtons(...buttonNames);

  await openTab('Calendar');

  expect(getButton(`Wednesday 20 January${markerName}`)).toBeOnTheScreen();
});

test('the counts cover the month that is shown', async () => {
  await launchApp({ dogs: [{ countFrom: '2026-12-29' }] });
  await openTab('Calendar');

  await pressButtons('Previous month');

  expect(screen.getByText('0 confirmed · 3 awaiting')).toBeOnTheScreen();
});

test('"Today" returns from another month', async () => {
  await launchApp(TWO_WALKS);
  await openTab('Calendar');

  await pressButtons('Next month', 'Next month', 'Today, go to this month');

  expect(screen.getByText('January 2027')).toBeOnTheScreen();
});

test.each<[WeekStart, WeekendMode, string, number]>([
  ['mon', 'include', 'Mon Tue Wed Thu Fri Sat Sun', 31],
  ['sun', 'noWalks', 'Sun Mon Tue Wed Thu Fri Sat', 31],
  ['sat', 'include', 'Sat Sun Mon Tue Wed Thu Fri', 31],
  ['sun', 'hide', 'Mon Tue Wed Thu Fri', 21],
])(
  'week start %s with weekend mode %s has the columns %s',
  async (weekStart, weekendMode, columns, dayCount) => {
    await launchApp({ settings: { weekStart, weekendMode } });

    await openTab('Calendar');

    const headings = screen.getAllByText(/^(Mon|Tue|Wed|Thu|Fri|Sat|Sun)$/, {
      includeHiddenElements: true,
    });
    expect(headings.map((heading) => heading.props.children).join(' ')).toBe(columns);
    expect(listButtonNames(/ January$/)).toHaveLength(dayCount);
  },
);
