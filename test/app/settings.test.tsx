import { fireEvent, screen } from '@testing-library/react-native';
import { createSavedHousehold } from '../sync/sync-helpers';
import { createTestPhone, setUpTestPhones, type TestPhone } from '../sync/test-phone';
import {
  advanceTimers,
  chooseOption,
  failWrites,
  getButton,
  getFigures,
  launchApp,
  openTab,
  pickValue,
  pressButtons,
  renderApp,
  returnToApp,
} from './app-driver';

setUpTestPhones();

const PHONE_ONLY = 'Saved on this phone only.';

async function openSettings(): Promise<TestPhone> {
  const phone = await launchApp({ dogs: [{}] });
  await openTab('Settings');
  await advanceTimers(100);
  return phone;
}

test('the defaults follow the region', async () => {
  const phone = createTestPhone({});
  phone.services.region = { ...phone.services.region, currency: 'USD', weekStart: 'sun' };
  await renderApp(phone);

  await openTab('Settings');

  expect(getButton('Currency, USD $')).toBeOnTheScreen();
  expect(getButton('Week starts on, Sunday')).toBeOnTheScreen();
});

test('a new currency relabels amounts without converting them', async () => {
  await openSettings();

  await pressButtons(/^Currency/);
  await pickValue('Currency', 'JPY');
  await pressButtons('Save');

  await openTab('Today');
  expect(getFigures().pending).toBe('¥15');
});

test('the start-day picker shows the resulting period', async () => {
  await openSettings();

  await pressButtons(/^Period starts on/);
  await pickValue('Period starts on', '25');

  expect(screen.getByText('25 Dec 2026 – 24 Jan 2027')).toBeOnTheScreen();
});

test('the chosen theme is applied to the system', async () => {
  const phone = await openSettings();

  await pressButtons(/^Theme/);
  await chooseOption('Dark');

  expect(phone.services.setNativeTheme).toHaveBeenLastCalledWith('dark');
});

test('turning auto-confirm on applies from the next day', async () => {
  const phone = await openSettings();

  fireEvent.press(screen.getByRole('switch', { name: 'Confirm automatically' }));
  await advanceTimers();
  await returnToApp(phone, '2027-01-21');

  await openTab('Today');
  expect(getFigures()).toMatchObject({ owed: '£15.00', pending: '£15.00' });
});

test('a failed choice keeps the stored value and says so', async () => {
  failWrites(await openSettings());

  await pressButtons(/^Weekends/);
  await chooseOption(/^Hide/);

  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Include/ })).toBeChecked();
});

describe('the cloud status line', () => {
  test('gives the time of the last save', async () => {
    await openSettings();

    expect(screen.getByText('Saved to iCloud')).toBeOnTheScreen();
    expect(screen.getByText('Today at 9:00')).toBeOnTheScreen();
  });

  test.each([
    ['signed-out', /^Sign in to iCloud/],
    ['slow', /^iCloud is taking too long/],
    ['failing', /^iCloud couldn't be updated/],
  ] as const)('says phone only, with the cause, when the cloud is %s', async (state, cause) => {
    const phone = await openSettings();

    phone.cloud.setState(state);
    await returnToApp(phone, '2027-01-21');
    await advanceTimers(60_000);

    expect(screen.getByText(PHONE_ONLY)).toBeOnTheScreen();
    expect(screen.getByText(cause)).toBeOnTheScreen();
  });

  test('keeps the last success after a failure', async () => {
    const phone = await openSettings();

    phone.cloud.setState('failing');
    await returnToApp(phone, '2027-01-21');

    expect(screen.getByText(/Last saved to iCloud: Yesterday at 9:00\.$/)).toBeOnTheScreen();
  });

  test('recovers through its retry button', async () => {
    const phone = await openSettings();
    phone.cloud.setState('failing');
    await returnToApp(phone, '2027-01-21');
    phone.cloud.setState('available');

    await pressButtons('Try iCloud again');
    await advanceTimers(100);

    expect(screen.getByText('Saved to iCloud')).toBeOnTheScreen();
  });

  test('reports a copy that cannot be read', async () => {
    const { account, fileName, phone: oldPhone } = await createSavedHousehold();
    await oldPhone.close();
    account[fileName] = { text: 'truncated', modifiedAt: 99 };

    await renderApp(createTestPhone(account));
    await openTab('Settings');
    await advanceTimers(100);

    expect(screen.getByText("A copy in iCloud couldn't be read")).toBeOnTheScreen();
  });

  test('claims no upload when the system backs up the database', async () => {
    const phone = createTestPhone({});
    phone.services.cloudStore = { kind: 'systemBackup' };
    await renderApp(phone);

    await openTab('Settings');

    expect(screen.getByText(/^Your records are included when backup is on/)).toBeOnTheScreen();
  });
});
