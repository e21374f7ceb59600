import { fireEvent, screen } from '@testing-library/react-native';
import { DAILY_SCHEDULE } from '../builders';
import { setUpTestPhones, type TestPhone } from '../sync/test-phone';
import {
  advanceTimers,
  chooseOption,
  failWrites,
  fillWeekdayDog,
  getButton,
  getFigures,
  launchApp,
  listButtonNames,
  openDogEditor,
  openTab,
  pressButtons,
  queryButton,
  returnToApp,
  typeText,
  type Household,
} from './app-driver';

setUpTestPhones();

async function openFilledEditor(household?: Household): Promise<TestPhone> {
  const phone = await launchApp(household);
  await pressButtons('Add your first dog');
  await fillWeekdayDog();
  return phone;
}

test('an empty form has Save disabled and no error', async () => {
  await launchApp();

  await pressButtons('Add your first dog');

  expect(getButton('Save')).toBeDisabled();
  expect(screen.queryByText(/^Enter /)).toBeNull();
});

test.each([
  ['Name', 'x'.repeat(41), 'Use 40 characters or fewer. This name has 41.'],
  ['Name', '  ', "Enter your dog's name."],
  ['Regular walk', '-5', "The amount can't be negative."],
  ['Second walk, same day', '1,250', /^This could mean two amounts/],
])('%s of %j shows its cause and disables Save', async (label, text, message) => {
  await openFilledEditor();

  await typeText(label, text);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getButton('Save')).toBeDisabled();
});

test('the second rate follows the regular rate until it is edited', async () => {
  await openFilledEditor();
  expect(screen.getByLabelText('Second walk, same day')).toHaveDisplayValue('15');

  await typeText('Second walk, same day', '10');
  await typeText('Regular walk', '16');

  expect(screen.getByLabelText('Second walk, same day')).toHaveDisplayValue('10');
});

test('with auto-confirm, the preview says that the walk of today is confirmed', async () => {
  await openFilledEditor({ settings: { autoConfirm: true, periodStartDay: 5 } });

  await pressButtons('Start of this period');

  expect(
    screen.getByText(
      "12 walks will be filled in. Today's walk is confirmed automatically. The other 11 will await confirmation.",
    ),
  ).toBeOnTheScreen();
});

test('a count-from date that passes the limit at midnight disables Save', async () => {
  const phone = await openFilledEditor();
  await pressButtons(/Count from$/, ...Array<string>(4).fill('Previous month'), /22 September/);
  expect(getButton('Save')).toBeEnabled();

  await returnToApp(phone, '2027-01-21');

  expect(getButton('Save')).toBeDisabled();
});

test('a double tap on Save adds one dog', async () => {
  await openFilledEditor();
  const button = getButton('Save');

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTimers();

  expect(getFigures().pending).toBe('£15.00');
});

test('a failed save keeps the draft, which can then be saved', async () => {
  const restoreWrites = failWrites(await openFilledEditor());

  await pressButtons('Save');
  expect(
    screen.getByText("Couldn't save. Your changes are still here, so try again."),
  ).toBeOnTheScreen();
  restoreWrites();
  await pressButtons('Save');

  expect(getFigures().pending).toBe('£15.00');
});

test('"Keep editing" returns to the draft', async () => {
  await openFilledEditor();

  await pressButtons('Close', 'Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Biscuit');
});

test('"Discard changes" stores nothing', async () => {
  await openFilledEditor();

  await pressButtons('Close', 'Discard changes');

  expect(getButton('Add your first dog')).toBeOnTheScreen();
});

test('hidden weekends keep the weekend schedule through an edit', async () => {
  await launchApp({ settings: { weekendMode: 'hide' }, dogs: [{ schedule: DAILY_SCHEDULE }] });
  await openDogEditor('Biscuit');
  expect(queryButton(/^Saturday/)).toBeNull();

  await pressButtons('Monday, 1 walk', 'Save', 'Back', /^Weekends/);
  await chooseOption(/^Include/);
  await pressButtons(/^Dogs/);

  expect(getButton(/^Biscuit, Mon–Sun · 8 walks a week/)).toBeOnTheScreen();
});

describe('an existing dog', () => {
  let phone: TestPhone;

  beforeEach(async () => {
    phone = await launchApp({
      settings: { autoConfirm: true },
      dogs: [{ countFrom: '2027-01-18' }],
    });
    await openDogEditor('Biscuit');
  });

  test('has no control for the count-from date', () => {
    expect(screen.getByText('Counted from')).toBeOnTheScreen();
    expect(listButtonNames(/Count from|Start of this period/)).toEqual([]);
  });

  test('states what a deletion removes', async () => {
    await pressButtons('Delete dog');

    expect(
      screen.getByText(/^This removes 3 walks, and £15.00 from your totals/),
    ).toBeOnTheScreen();
  });

  test('is deleted with its walks', async () => {
    await pressButtons('Delete dog', 'Delete dog and walks');

    await openTab('Today');
    expect(getFigures()).toEqual({ owed: '£0.00', pending: '£0.00', projected: '£0.00' });
  });

  test('keeps its history and gets no more walks after "Stop walks instead"', async () => {
    await pressButtons('Delete dog', 'Stop walks instead');
    await returnToApp(phone, '2027-01-27');

    await openTab('Today');
    expect(getFigures()).toEqual({ owed: '£15.00', pending: '£30.00', projected: '£45.00' });
  });
});
