import { fireEvent, screen } from '@testing-library/react-native';
import { DAILY_SCHEDULE, TWICE_DAILY_SCHEDULE } from '../builders';
import { setUpTestPhones } from '../sync/test-phone';
import {
  advanceTimers,
  chooseOption,
  failWrites,
  getButton,
  getFigures,
  launchApp,
  listButtonNames,
  pressButtons,
  returnToApp,
} from './app-driver';

setUpTestPhones();

const TWO_DAYS = { dogs: [{ schedule: TWICE_DAILY_SCHEDULE, countFrom: '2027-01-19' }] };

test('"Confirm all for today" leaves earlier days pending', async () => {
  await launchApp(TWO_DAYS);

  await pressButtons('Confirm all for today');

  expect(getFigures().owed).toBe('£25.00');
  expect(listButtonNames(/^Skip Biscuit/)).toEqual([
    'Skip Biscuit, 1st walk, Tuesday 19 January',
    'Skip Biscuit, 2nd walk, Tuesday 19 January',
  ]);
});

test.each([
  ['Confirm all', '£25.00'],
  ['Skip all', '£0.00'],
])('"%s" on an earlier day changes only that day', async (label, owed) => {
  await launchApp(TWO_DAYS);

  await pressButtons(`${label}, Tuesday 19 January`);

  expect(getFigures()).toMatchObject({ owed, pending: '£25.00' });
});

test.each(['Confirm', 'Skip'])('Undo reverses "%s"', async (label) => {
  await launchApp({ dogs: [{}] });
  const expectedFigures = getFigures();

  await pressButtons(`${label} Biscuit, 1st walk, Wednesday 20 January`, 'Undo');

  expect(getFigures()).toEqual(expectedFigures);
});

describe('a back-fill of 242 walks', () => {
  beforeEach(async () => {
    await launchApp({ dogs: [{ schedule: TWICE_DAILY_SCHEDULE, countFrom: '2026-09-22' }] });
  });

  test('has one line for the walks of earlier periods', () => {
    expect(
      screen.getByText('202 walks (£2,525.00) from earlier periods are also awaiting.'),
    ).toBeOnTheScreen();
  });

  test('states its amount before it is confirmed', async () => {
    await pressButtons(/^Confirm all 242/);

    expect(screen.getByText(/This adds £3,025.00 to what you owe/)).toBeOnTheScreen();
  });

  test('is cleared in two taps', async () => {
    await pressButtons(/^Confirm all 242/, 'Confirm 242 walks');

    expect(screen.getByText('All caught up')).toBeOnTheScreen();
  });

  test('returns after Undo', async () => {
    await pressButtons(/^Confirm all 242/, 'Confirm 242 walks', 'Undo');

    expect(getButton(/^Confirm all 242/)).toBeOnTheScreen();
  });
});

test('a double tap on Confirm acts once and can still be undone', async () => {
  await launchApp({ dogs: [{}] });
  const button = getButton('Confirm Biscuit, 1st walk, Wednesday 20 January');

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTimers();
  await pressButtons('Undo');

  expect(getFigures()).toMatchObject({ owed: '£0.00', pending: '£15.00' });
});

test('a confirmation plays one haptic', async () => {
  const phone = await launchApp({ dogs: [{}] });
  const playHaptic = jest.spyOn(phone.services, 'playHaptic');

  await pressButtons('Confirm all for today');

  expect(playHaptic).toHaveBeenCalledTimes(1);
});

test('a failed confirmation keeps the walk and says so', async () => {
  failWrites(await launchApp({ dogs: [{}] }));

  await pressButtons('Confirm all for today');

  expect(screen.getByText("Couldn't save that. Nothing has changed. Try again.")).toBeOnTheScreen();
  expect(getFigures()).toMatchObject({ owed: '£0.00', pending: '£15.00' });
});

test('midnight brings the new walks and the new period without any action', async () => {
  const phone = await launchApp({ time: '2027-03-31T23:59Z', dogs: [{}] });

  phone.clock.setTime('2027-04-01T00:01Z');
  await advanceTimers(61_000);

  expect(screen.getByText('1 – 30 Apr')).toBeOnTheScreen();
  expect(getButton('Confirm Biscuit, 1st walk, Thursday 1 April')).toBeOnTheScreen();
});

test('a failed generation is reported and retried', async () => {
  const phone = await launchApp({ dogs: [{}] });
  const restoreWrites = failWrites(phone);

  await returnToApp(phone, '2027-01-21');
  expect(screen.getByText(/^Couldn't add the new day's walks/)).toBeOnTheScreen();
  restoreWrites();
  await advanceTimers(61_000);

  expect(getButton('Confirm Biscuit, 1st walk, Thursday 21 January')).toBeOnTheScreen();
});

test('in the first week of a period, a line opens the previous total', async () => {
  const phone = await launchApp({
    time: '2027-01-29',
    settings: { autoConfirm: true },
    dogs: [{}],
  });
  await returnToApp(phone, '2027-02-02');

  await pressButtons('Last period, 1 – 31 Jan, £15.00');

  expect(screen.getByLabelText('Total owed, £15.00, 1 walk')).toBeOnTheScreen();
});

test('"All caught up" names the next walk', async () => {
  await launchApp({
    time: '2027-01-22',
    settings: { autoConfirm: true },
    dogs: [{}, { name: 'Juno' }],
  });

  expect(screen.getByText('Next: Biscuit and Juno, Monday 25 January.')).toBeOnTheScreen();
});

test('an auto-confirmed walk can be skipped from "All caught up"', async () => {
  await launchApp({ settings: { autoConfirm: true }, dogs: [{}] });

  await pressButtons("See today's walks");
  await chooseOption(/^Skipped/);
  await pressButtons('Save');

  expect(getFigures().owed).toBe('£0.00');
});

test('a row opens its day, and saving returns to Today', async () => {
  await launchApp({ dogs: [{}] });

  await pressButtons(/^Biscuit, 1st walk/);
  await chooseOption(/^Confirmed/);
  await pressButtons('Save');

  expect(screen.getByText('All caught up')).toBeOnTheScreen();
});

describe('after the clock moves back ten days', () => {
  const NOTICE = "This phone's date looks wrong";

  beforeEach(async () => {
    const phone = await launchApp({
      settings: { autoConfirm: true },
      dogs: [{ schedule: DAILY_SCHEDULE }],
    });
    await returnToApp(phone, '2027-01-30');
    await returnToApp(phone, '2027-01-20T10:00Z');
    await pressButtons("Today's date is correct");
  });

  test('accepting the date first states what it discards', () => {
    expect(
      screen.getByText(/^This discards 10 later walks \(£150.00 confirmed\)/),
    ).toBeOnTheScreen();
  });

  test('the notice stays when the owner cancels', async () => {
    await pressButtons('Cancel');

    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  test('the notice goes when the owner agrees', async () => {
    await pressButtons('Yes, discard later walks');

    expect(screen.queryByText(NOTICE)).toBeNull();
  });
});
