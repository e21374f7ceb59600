import { screen } from '@testing-library/react-native';
import { parse } from 'csv-parse/sync';
import {
  chooseOption,
  launchApp,
  openDay,
  openDogEditor,
  openTab,
  pressButtons,
  typeText,
} from '../app/app-driver';
import { selectTexts } from '../select-texts';
import { setUpTestPhones, type TestPhone } from '../sync/test-phone';

setUpTestPhones();

describe('a price override', () => {
  let phone: TestPhone;

  beforeEach(async () => {
    phone = await launchApp({ dogs: [{ countFrom: '2027-01-19' }] });
    await pressButtons(/^Confirm all 2/, 'Confirm 2 walks');
    await openDay('Wednesday 20 January');
    await typeText('Price, Biscuit, 1st walk', '7.50');
    await pressButtons('Save');
  });

  test('changes only that walk', async () => {
    await openTab('Totals');

    expect(screen.getByLabelText('Total owed so far, £22.50, 2 walks')).toBeOnTheScreen();
  });

  test('leaves the rate of the dog', async () => {
    await openDogEditor('Biscuit');

    expect(screen.getByLabelText('Regular walk')).toHaveDisplayValue('15.00');
  });

  test('is marked in the PDF', async () => {
    await openTab('Totals');
    await pressButtons('Export', 'Share PDF');

    const html = phone.fileExporter.sharedFiles[0]?.text ?? '';
    expect(selectTexts(html, '.row .note, .row .price')).toEqual([
      'filled in afterwards',
      '£15.00',
      'override',
      '£7.50',
    ]);
  });
});

test('the spreadsheet of one dog has the note and the mark of a back-filled walk', async () => {
  const phone = await launchApp({ dogs: [{ countFrom: '2027-01-19' }, { name: 'Juno' }] });
  await openDay('Tuesday 19 January');
  await typeText('Note, Biscuit, 1st walk', 'half day');
  await pressButtons('Save');

  await openTab('Totals');
  await pressButtons('Export');
  await chooseOption(/^Spreadsheet/);
  await chooseOption('Biscuit');
  await pressButtons('Share spreadsheet');

  const [file] = phone.fileExporter.sharedFiles;
  expect(file?.fileName).toBe('Walktab 2027-01-01 to 2027-01-31 Biscuit.csv');
  expect(parse(file?.text ?? '', { bom: true, columns: true })).toMatchObject([
    { date: '2027-01-19', dog: 'Biscuit', note: 'half day', filled_in_afterwards: 'true' },
    { date: '2027-01-20', dog: 'Biscuit', note: '', filled_in_afterwards: 'false' },
  ]);
});
