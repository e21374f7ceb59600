import { screen } from '@testing-library/react-native';
import { createTestPhone, setUpTestPhones } from '../sync/test-phone';
import { getButton, getFigures, launchApp, openTab, pressButtons, renderApp } from './app-driver';

setUpTestPhones();

test('records are still there after a restart', async () => {
  const phone = await launchApp({ dogs: [{}] });
  await pressButtons('Confirm all for today');
  screen.unmount();

  await renderApp(phone);

  expect(getFigures().owed).toBe('£15.00');
});

test('a database from a newer release asks for an update', async () => {
  const phone = createTestPhone({});
  const driver = await phone.services.openSqlDriver();
  await driver.execAsync('PRAGMA user_version = 999');
  await driver.closeAsync();

  await renderApp(phone);

  expect(screen.getByText('Walktab needs an update')).toBeOnTheScreen();
});

test('a database that failed to open can be tried again', async () => {
  const phone = createTestPhone({});
  jest.spyOn(phone.services, 'openSqlDriver').mockRejectedValueOnce(new Error('Injected failure'));
  await renderApp(phone);
  expect(screen.getByText("Couldn't open your records")).toBeOnTheScreen();

  await pressButtons('Try again');

  expect(getButton('Add your first dog')).toBeOnTheScreen();
});

test('a failed read can be tried again', async () => {
  const phone = await launchApp({ dogs: [{}] });
  phone.beforeStatement = () => {
    throw new Error('Injected failure');
  };
  await openTab('Totals');
  expect(screen.getByText("Couldn't load your walks")).toBeOnTheScreen();

  phone.beforeStatement = () => undefined;
  await pressButtons('Try again');

  expect(screen.getByLabelText('Total owed so far, £0.00, 0 walks')).toBeOnTheScreen();
});
