import { screen } from '@testing-library/react-native';
import { EMPTY_SCHEDULE } from '@/lib/billing/dog';
import {
  chooseOption,
  fillWeekdayDog,
  getButton,
  getFigures,
  launchApp,
  listButtonNames,
  openDogEditor,
  openTab,
  pickValue,
  pressButtons,
  queryButton,
  renderApp,
  returnToApp,
  typeText,
} from '../app/app-driver';
import { DAILY_SCHEDULE } from '../builders';
import { createTestPhone, setUpTestPhones } from '../sync/test-phone';

setUpTestPhones();

test('a first launch offers to add a dog and shows zero totals', async () => {
  await renderApp(createTestPhone({}));

  expect(getButton('Add your first dog')).toBeOnTheScreen();
  expect(getFigures()).toEqual({ owed: '£0.00', pending: '£0.00', projected: '£0.00' });
});

test('a back-fill from the start of the period creates the previewed walks', async () => {
  await launchApp({ settings: { periodStartDay: 5 } });
  await pressButtons('Add your first dog');
  await fillWeekdayDog();

  await pressButtons('Start of this period');
  expect(screen.getByText('12 walks will be filled in and await confirmation.')).toBeOnTheScreen();
  await pressButtons('Save');

  expect(getFigures().pending).toBe('£180.00');
  expect(listButtonNames(/^Biscuit, /).slice(0, 3)).toEqual([
    'Biscuit, 1st walk, £15.00, Wednesday 20 January',
    'Biscuit, filled in, 1st walk, £15.00, Tuesday 19 January',
    'Biscuit, filled in, 1st walk, £15.00, Monday 18 January',
  ]);
});

test('a count-from date 121 days ago shows an error and disables Save', async () => {
  await launchApp();
  await pressButtons('Add your first dog');
  await fillWeekdayDog();

  await pressButtons(/Count from$/, ...Array<string>(4).fill('Previous month'), /21 September/);

  expect(
    screen.getByText('Pick a day within the last 120 days: 22 September or later.'),
  ).toBeOnTheScreen();
  expect(getButton('Save')).toBeDisabled();
});

test('confirming both walks of a day adds the regular and the second rate', async () => {
  await launchApp({ time: '2027-01-18', dogs: [{ schedule: { ...EMPTY_SCHEDULE, mon: 2 } }] });

  await pressButtons(
    'Confirm Biscuit, 1st walk, Monday 18 January',
    'Confirm Biscuit, 2nd walk, Monday 18 January',
  );

  expect(getFigures().owed).toBe('£25.00');
});

test('auto-confirm confirms the walks of a new day and leaves back-filled walks pending', async () => {
  const phone = await launchApp({
    settings: { autoConfirm: true },
    dogs: [{ countFrom: '2027-01-19' }],
  });

  await returnToApp(phone, '2027-01-21');

  expect(getFigures()).toMatchObject({ owed: '£30.00', pending: '£15.00' });
  expect(listButtonNames(/^Skip /)).toEqual(['Skip Biscuit, 1st walk, Tuesday 19 January']);
});

test('a skipped walk leaves Today and counts nowhere', async () => {
  await launchApp({ dogs: [{}] });

  await pressButtons('Skip Biscuit, 1st walk, Wednesday 20 January');

  expect(queryButton(/^Biscuit, /)).toBeNull();
  expect(getFigures()).toEqual({ owed: '£0.00', pending: '£0.00', projected: '£105.00' });
});

test('a rate change leaves the previous period and prices the next walk', async () => {
  const phone = await launchApp({
    time: '2026-12-30',
    settings: { autoConfirm: true },
    dogs: [{}],
    prepare: ({ clock }) => clock.setTime('2027-01-01'),
  });

  await openDogEditor('Biscuit');
  await typeText('Regular walk', '17.00');
  await pressButtons('Save');
  await returnToApp(phone, '2027-01-04');

  await openTab('Totals');
  expect(screen.getByLabelText('Total owed so far, £32.00, 2 walks')).toBeOnTheScreen();
  await pressButtons('Previous period');
  expect(screen.getByLabelText('Total owed, £30.00, 2 walks')).toBeOnTheScreen();
});

test('with weekends off, no Saturday walk is created or projected', async () => {
  const phone = await launchApp({ time: '2027-01-22', dogs: [{ schedule: DAILY_SCHEDULE }] });

  await openTab('Settings');
  await pressButtons(/^Weekends/);
  await chooseOption(/^No walks/);
  await returnToApp(phone, '2027-01-23');

  await openTab('Today');
  expect(listButtonNames(/^Skip /)).toEqual(['Skip Biscuit, 1st walk, Friday 22 January']);
  expect(getFigures().projected).toBe('£90.00');
});

test('with start day 31, the February period begins on its last day', async () => {
  await launchApp({ time: '2027-02-10', dogs: [{}] });

  await openTab('Settings');
  await pressButtons(/^Period starts on/);
  await pickValue('Period starts on', '31');
  await pressButtons('Save');
  await openTab('Totals');
  await pressButtons('Next period');

  expect(screen.getByText('28 Feb – 30 Mar 2027')).toBeOnTheScreen();
});
