import { screen } from '@testing-library/react-native';
import { deleteDog } from '@/lib/commands/delete-dog';
import { saveDay } from '@/lib/commands/save-day';
import { TODAY, TWICE_DAILY_SCHEDULE } from '../builders';
import { createSavedHousehold } from '../sync/sync-helpers';
import { createTestPhone, setUpTestPhones } from '../sync/test-phone';
import {
  advanceTimers,
  chooseOption,
  failWrites,
  getButton,
  launchApp,
  openDay,
  openDogEditor,
  pressButtons,
  queryButton,
  renderApp,
  returnToApp,
  typeText,
} from './app-driver';

setUpTestPhones();

const NOTE = 'Note, Biscuit, 1st walk';
const FIRST_PRICE = 'Price, Biscuit, 1st walk';
const SECOND_PRICE = 'Price, Biscuit, 2nd walk';
const ADD_FIRST_WALK = ['Add walk', 'Biscuit, 1st walk · £15.00'];
const ADD_SECOND_WALK = ['Add walk', 'Biscuit, 2nd walk · £10.00'];

describe('a one-off walk', () => {
  beforeEach(() => launchApp({ dogs: [{}] }));

  test('takes slot 1, confirmed, on an empty day', async () => {
    await openDay('Sunday 17 January');

    await pressButtons(...ADD_FIRST_WALK, 'Save', 'Sunday 17 January, Biscuit confirmed');

    expect(screen.getByLabelText(FIRST_PRICE)).toHaveDisplayValue('15.00');
  });

  test('takes slot 2 at the second rate after a skipped walk', async () => {
    await openDay('Wednesday 20 January');
    await chooseOption(/^Skipped/);

    await pressButtons(...ADD_SECOND_WALK, 'Save', /^Wednesday 20 January/);

    expect(screen.getByText('£10.00 confirmed')).toBeOnTheScreen();
  });

  test('takes the current rate', async () => {
    await openDogEditor('Biscuit');
    await typeText('Regular walk', '17');
    await pressButtons('Save');
    await openDay('Sunday 17 January');

    await pressButtons('Add walk', 'Biscuit, 1st walk · £17.00', 'Save', /^Sunday 17 January/);

    expect(screen.getByText('£17.00 confirmed')).toBeOnTheScreen();
  });

  test('is unavailable, with the reason, for a dog that has two', async () => {
    await openDay('Wednesday 20 January');

    await pressButtons(...ADD_SECOND_WALK, 'Add walk');

    expect(getButton('Biscuit, Already has two walks this day')).toBeDisabled();
  });

  test('takes slot 1 again after the first of two is deleted', async () => {
    await openDay('Sunday 17 January');
    await pressButtons(...ADD_FIRST_WALK, ...ADD_SECOND_WALK);
    await typeText(FIRST_PRICE, '3');
    await pressButtons('Save', /^Sunday 17 January/);

    await pressButtons(
      'Delete walk, Biscuit, 1st walk',
      ...ADD_FIRST_WALK,
      'Save',
      /^Sunday 17 January/,
    );

    expect(screen.getByLabelText(FIRST_PRICE)).toHaveDisplayValue('15.00');
    expect(screen.queryByText('price changed')).toBeNull();
  });

  test('is gone after it is deleted', async () => {
    await openDay('Sunday 17 January');
    await pressButtons(...ADD_FIRST_WALK, 'Save', /^Sunday 17 January/);

    await pressButtons('Delete walk, Biscuit, 1st walk', 'Save');

    expect(getButton('Sunday 17 January')).toBeOnTheScreen();
  });
});

test('a scheduled walk has no delete button', async () => {
  await launchApp({ dogs: [{}] });

  await openDay('Wednesday 20 January');

  expect(queryButton(/^Delete walk/)).toBeNull();
});

test('an override marks that walk and leaves the other', async () => {
  await launchApp({ dogs: [{ schedule: TWICE_DAILY_SCHEDULE }] });
  await openDay('Wednesday 20 January');

  await typeText(FIRST_PRICE, '7,5');
  await pressButtons('Save', /^Wednesday 20 January/);

  expect(screen.getByLabelText(FIRST_PRICE)).toHaveDisplayValue('7.50');
  expect(screen.getByLabelText(SECOND_PRICE)).toHaveDisplayValue('10.00');
  expect(screen.getAllByText('price changed')).toHaveLength(1);
});

test.each([
  [FIRST_PRICE, 'abc', 'Use numbers only, like 12.50.'],
  [NOTE, 'x'.repeat(501), 'Use 500 characters or fewer.'],
])(
  'an invalid value in "%s" is kept, with its cause, and disables Save',
  async (label, text, message) => {
    await launchApp({ dogs: [{}] });
    await openDay('Wednesday 20 January');

    await typeText(label, text);

    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  },
);

test('a future day lists the schedule and cannot be edited', async () => {
  await launchApp({ dogs: [{}] });

  await openDay('Thursday 21 January');

  expect(screen.getByText('£15.00 scheduled')).toBeOnTheScreen();
  expect(queryButton(/^(Save|Add walk)$/)).toBeNull();
});

describe('an unsaved note', () => {
  test('makes Close ask first', async () => {
    await launchApp({ dogs: [{}] });
    await openDay('Wednesday 20 January');
    await typeText(NOTE, 'Muddy');

    await pressButtons('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('survives a failed save', async () => {
    failWrites(await launchApp({ dogs: [{}] }));
    await openDay('Wednesday 20 January');
    await typeText(NOTE, 'Muddy');

    await pressButtons('Save');

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText(NOTE)).toHaveDisplayValue('Muddy');
  });

  test('is saved to its own day after midnight', async () => {
    const phone = await launchApp({ dogs: [{}] });
    await openDay('Wednesday 20 January');
    await typeText(NOTE, 'Muddy');

    await returnToApp(phone, '2027-01-21');
    await pressButtons('Save', /^Wednesday 20 January/);

    expect(screen.getByLabelText(NOTE)).toHaveDisplayValue('Muddy');
  });
});

describe('when a merge arrives during an edit', () => {
  const POLL_WAIT_MS = 65_000;
  let other: Awaited<ReturnType<typeof createSavedHousehold>>;

  beforeEach(async () => {
    other = await createSavedHousehold();
    await renderApp(createTestPhone(other.account));
    await advanceTimers(100);
    await openDay('Wednesday 20 January');
    await typeText(NOTE, 'Muddy');
  });

  test('both changes to the walk are saved', async () => {
    const change = { type: 'update', dogId: other.dog.id, slot: 1, patch: { price: 900 } } as const;
    await other.phone.runCommand(saveDay, { date: TODAY, changes: [change] });
    await advanceTimers(POLL_WAIT_MS);

    await pressButtons('Save', /^Wednesday 20 January/);

    expect(screen.getByLabelText(NOTE)).toHaveDisplayValue('Muddy');
    expect(screen.getByLabelText(FIRST_PRICE)).toHaveDisplayValue('9.00');
  });

  test('a deletion of the dog is reported', async () => {
    await other.phone.runCommand(deleteDog, other.dog.id);
    await advanceTimers(POLL_WAIT_MS);

    expect(screen.getByText(/^A dog was deleted on another phone/)).toBeOnTheScreen();
  });
});
