import { screen } from '@testing-library/react-native';
import {
  advanceTimers,
  fillWeekdayDog,
  getButton,
  getFigures,
  launchApp,
  openDay,
  pressButtons,
  renderApp,
  typeText,
} from '../app/app-driver';
import type { FakeCloudAccount } from '../fakes/fake-cloud';
import { createSavedHousehold } from '../sync/sync-helpers';
import { createTestPhone, setUpTestPhones, type TestPhone } from '../sync/test-phone';

setUpTestPhones();

const SYNC_WAIT_MS = 6000;

test('dogs, walks, notes and settings appear on a new phone with no sign-in', async () => {
  const account: FakeCloudAccount = {};
  await launchApp({ account, settings: { currency: 'EUR' }, dogs: [{ countFrom: '2027-01-19' }] });
  await pressButtons('Confirm all for today');
  await openDay('Tuesday 19 January');
  await typeText('Note, Biscuit, 1st walk', 'Muddy');
  await pressButtons('Save');
  await advanceTimers(SYNC_WAIT_MS);
  screen.unmount();

  await renderApp(createTestPhone(account));
  await advanceTimers(100);

  expect(screen.getByText('Restored 1 dog and 2 walks from iCloud')).toBeOnTheScreen();
  expect(getFigures()).toEqual({ owed: '€15.00', pending: '€15.00', projected: '€135.00' });
  await openDay('Tuesday 19 January');
  expect(screen.getByLabelText('Note, Biscuit, 1st walk')).toHaveDisplayValue('Muddy');
});

describe('when the files of the cloud arrive late', () => {
  let phone: TestPhone;

  beforeEach(async () => {
    phone = createTestPhone((await createSavedHousehold()).account);
    phone.cloud.isListingLate = true;
    await renderApp(phone);
  });

  async function deliverFiles(): Promise<void> {
    phone.cloud.isListingLate = false;
    await advanceTimers(SYNC_WAIT_MS);
  }

  test('Today says that it is looking for records', () => {
    expect(screen.getByText('Looking for saved records…')).toBeOnTheScreen();
  });

  test('the records appear without any action', async () => {
    await deliverFiles();

    expect(getButton('Confirm Biscuit, 1st walk, Wednesday 20 January')).toBeOnTheScreen();
  });

  test('a dog added meanwhile under the same name is reported, with a link to the Dog list', async () => {
    await pressButtons('Add your first dog');
    await fillWeekdayDog('Biscuit');
    await pressButtons('Save');

    await deliverFiles();

    expect(screen.getByText('Biscuit is listed twice')).toBeOnTheScreen();
    await pressButtons('Review dogs');
    expect(screen.getAllByRole('button', { name: /^Biscuit, Mon/ })).toHaveLength(2);
  });
});
