import { screen } from '@testing-library/react-native';
import { updateSetting } from '@/lib/commands/update-setting';
import { DAILY_SCHEDULE } from '../builders';
import { setUpTestPhones } from '../sync/test-phone';
import { chooseOption, getButton, launchApp, openTab, pressButtons, typeText } from './app-driver';

setUpTestPhones();

test('each dog has its confirmed, pending and projected figures', async () => {
  await launchApp({ dogs: [{ countFrom: '2027-01-18' }, { name: 'Juno', regularRate: 1400 }] });
  await pressButtons('Confirm all for today');

  await openTab('Totals');

  expect(screen.getAllByLabelText(/projected, /).map((card) => card.props['aria-label'])).toEqual([
    'Biscuit, 1 confirmed, £15.00, 2 awaiting, £30.00, 10 projected, £150.00',
    'Juno, 1 confirmed, £14.00, 0 awaiting, £0.00, 8 projected, £112.00',
  ]);
});

test('the summary card opens the current period after another was shown', async () => {
  await launchApp({ dogs: [{}] });
  await openTab('Totals');
  await pressButtons('Previous period');
  await openTab('Today');

  await pressButtons(/^Owed so far/);

  expect(screen.getByText('This period · 11 days left')).toBeOnTheScreen();
});

test('a hidden weekend walk can be skipped through the weekend note', async () => {
  await launchApp({
    dogs: [{ schedule: DAILY_SCHEDULE, countFrom: '2027-01-16' }],
    prepare: (phone) => phone.runCommand(updateSetting, { key: 'weekendMode', value: 'hide' }),
  });
  await openTab('Totals');

  await pressButtons('Includes 2 weekend walks', /^Saturday 16 January/);
  await chooseOption(/^Skipped/);
  await pressButtons('Save');

  expect(getButton('Includes 1 weekend walk')).toBeOnTheScreen();
});

describe('the invoice check, with £15.00 confirmed and two walks pending', () => {
  beforeEach(async () => {
    await launchApp({ dogs: [{ countFrom: '2027-01-18' }] });
    await pressButtons('Confirm all for today');
    await openTab('Totals');
    await pressButtons('Check an invoice');
  });

  test('lists the confirmed walks as invoice lines', () => {
    expect(screen.getByText('1 × £15.00')).toBeOnTheScreen();
  });

  test.each([
    ['£15', 'It matches your record'],
    ['0', '£15.00 less than your record'],
    ['45', 'All 2 awaiting walks'],
    ['fifteen', 'Use numbers only, like 12.50.'],
  ])('answers %j with "%s"', async (text, message) => {
    await typeText('Invoice total', text);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('matches once a suggested walk is confirmed', async () => {
    await typeText('Invoice total', '30');

    await pressButtons(/^Biscuit · Yesterday/);
    await chooseOption(/^Confirmed/);
    await pressButtons('Save');

    expect(screen.getByText('It matches your record')).toBeOnTheScreen();
  });

  test('offers the statement when nothing fits', async () => {
    await typeText('Invoice total', '16');

    await pressButtons('Send the statement');

    expect(getButton('Share PDF')).toBeOnTheScreen();
  });
});
