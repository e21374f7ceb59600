import { readFileSync } from 'node:fs';
import { expect, test, type Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { openTab, pressButtons } from './support/actions';
import { setColorScheme } from './support/color-scheme';
import { downloadExport } from './support/download-export';

const FILE_NAME = 'Walktab 2027-01-05 to 2027-02-04';

test.use({ deviceScaleFactor: 3 });

test.beforeEach(async ({ page }) => {
  await page.goto('/?scenario=demo');
  await openTab(page, 'Totals');
  await pressButtons(page, 'Export');
});

async function readExport(page: Page, format: string, expectedFileName: string): Promise<Buffer> {
  const download = await downloadExport(page, format);
  expect(download.suggestedFilename()).toBe(expectedFileName);
  return readFileSync(await download.path());
}

test('the statement lists every walk and ends with the totals', async ({ page }) => {
  const html = await readExport(page, 'PDF statement', `${FILE_NAME}.pdf.html`);

  await page.setContent(html.toString());

  await expect(page.locator('.row')).toHaveCount(24);
  await expect(page.locator('.grand-total td')).toHaveText(['Total', '18', '£63.00', '£247.50']);
});

test('the spreadsheet has a row for every walk', async ({ page }) => {
  const csv = await readExport(page, 'Spreadsheet', `${FILE_NAME}.csv`);

  expect(parse(csv, { bom: true, columns: true })).toHaveLength(24);
});

test('the image is the same in both themes', async ({ page }) => {
  const lightImage = await readExport(page, 'Summary image', `${FILE_NAME}.png`);

  await setColorScheme(page, 'dark');
  const darkImage = await readExport(page, 'Summary image', `${FILE_NAME}.png`);

  expect(darkImage.equals(lightImage)).toBe(true);
});
