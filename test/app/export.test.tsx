import { screen } from '@testing-library/react-native';
import { parse } from 'csv-parse/sync';
import { setUpTestPhones, type TestPhone } from '../sync/test-phone';
import { chooseOption, getButton, launchApp, openTab, pressButtons } from './app-driver';

setUpTestPhones();

const FAILURE_MESSAGE = "Couldn't create the file. Try again.";

let phone: TestPhone;

beforeEach(async () => {
  phone = await launchApp({ dogs: [{ countFrom: '2026-12-31' }] });
  await openTab('Totals');
});

function failSharing(): void {
  phone.fileExporter.beforeShare = () => Promise.reject(new Error('Injected failure'));
}

test('the export covers the period that Totals shows', async () => {
  await pressButtons('Previous period', 'Export', 'Share PDF');

  expect(phone.fileExporter.sharedFiles).toMatchObject([
    { fileName: 'Walktab 2026-12-01 to 2026-12-31.pdf' },
  ]);
});

test('the sheet says that walks are pending', async () => {
  await pressButtons('Export');

  expect(screen.getByText(/^14 walks \(£210.00\) still await confirmation/)).toBeOnTheScreen();
});

test('the sheet says that a period is empty', async () => {
  await pressButtons('Next period', 'Export');

  expect(screen.getByText(/^There are no walks to list/)).toBeOnTheScreen();
});

test('the image is captured from the mounted preview', async () => {
  await pressButtons('Export');
  await chooseOption(/^Summary image/);

  await pressButtons('Share image');

  expect(phone.fileExporter.sharedFiles[0]?.viewRef?.current).toMatchObject({
    props: { collapsable: false },
  });
});

test('the button is disabled while the share sheet is open', async () => {
  phone.fileExporter.beforeShare = () => new Promise(() => undefined);

  await pressButtons('Export', 'Share PDF');

  expect(getButton('Preparing the file…')).toBeDisabled();
});

test('a failure is shown in the sheet', async () => {
  failSharing();

  await pressButtons('Export', 'Share PDF');

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

test('"Export all walks" has the walks of every period', async () => {
  await openTab('Settings');

  await pressButtons('Export all walks');

  const [file] = phone.fileExporter.sharedFiles;
  expect(file?.fileName).toBe('Walktab all walks to 2027-01-20.csv');
  expect(parse(file?.text ?? '', { bom: true, columns: true })).toHaveLength(15);
});

test('a failure of "Export all walks" is shown', async () => {
  failSharing();
  await openTab('Settings');

  await pressButtons('Export all walks');

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});
