import { expect, test } from '@playwright/test';
import {
  chooseOption,
  expectFigures,
  fillWeekdayDog,
  getButton,
  getField,
  openDay,
  openTab,
  pressButtons,
  waitForCloudSave,
} from './support/actions';

test('an owner adds a dog, resolves its walks and finds the total after a reload', async ({
  page,
}) => {
  await page.goto('/?now=2027-01-20T09:41');
  await expectFigures(page, '£0.00', '£0.00', '£0.00');

  await pressButtons(page, 'Add your first dog');
  await fillWeekdayDog(page, 'Biscuit', '15');
  await pressButtons(page, 'Start of this period');
  await expect(page.getByText('14 walks will be filled in and await confirmation.')).toBeVisible();
  await pressButtons(
    page,
    'Save',
    'Confirm Biscuit, 1st walk, Wednesday 20 January',
    'Skip Biscuit, 1st walk, Tuesday 19 January',
  );
  await expectFigures(page, '£15.00', '£180.00', '£300.00');

  await page.reload();
  await expectFigures(page, '£15.00', '£180.00', '£300.00');
});

test('the demo household has its expected figures', async ({ page }) => {
  await page.goto('/?scenario=demo');

  await expectFigures(page, '£247.50', '£63.00', '£663.50');
});

test('a back-fill of 242 walks is cleared in two taps and undone', async ({ page }) => {
  await page.goto('/?scenario=backfill');

  await pressButtons(page, /^Confirm all 242/, 'Confirm 242 walks');
  await expect(page.getByText('All caught up')).toBeVisible();
  await pressButtons(page, 'Undo');

  await expect(getButton(page, /^Confirm all 242/)).toBeVisible();
});

test('a correction in the Day editor changes the total', async ({ page }) => {
  await page.goto('/?scenario=demo');

  await openDay(page, 'Thursday 14 January');
  await getField(page, 'Price, Biscuit, 1st walk').fill('7,5');
  await pressButtons(page, 'Add walk', 'Juno, 1st walk · £14.00', 'Save');

  await expect(
    getButton(page, 'Thursday 14 January, Biscuit confirmed, Juno confirmed'),
  ).toBeVisible();
  await openTab(page, 'Today');
  await expectFigures(page, '£254.00', '£63.00', '£670.00');
});

test('a swipe down on an editor with changes asks first', async ({ page }) => {
  await page.goto('/?scenario=demo');
  await openDay(page, 'Thursday 14 January');
  await chooseOption(page, 'Skipped');

  await page.getByRole('heading', { name: 'Thursday 14 January' }).hover();
  await page.mouse.down();
  await page.mouse.move(195, 400, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByText('Discard your changes?')).toBeVisible();
});

test('the records return on a replacement phone', async ({ page }) => {
  await page.setViewportSize({ width: 1200, height: 900 });
  await page.goto('/?scenario=demo');
  await pressButtons(page, 'Confirm all for today');
  await expectFigures(page, '£286.50', '£24.00', '£663.50');
  await waitForCloudSave(page);

  await pressButtons(page, 'Replace the phone');

  await expect(page.getByText('Restored 3 dogs and 28 walks from iCloud')).toBeVisible();
  await expectFigures(page, '£286.50', '£24.00', '£663.50');
});

test('"Advance a day" in the panel generates the walks of the next day', async ({ page }) => {
  await page.setViewportSize({ width: 1200, height: 900 });
  await page.goto('/?scenario=demo');
  await expectFigures(page, '£247.50', '£63.00', '£663.50');

  await pressButtons(page, 'Advance a day');

  await expectFigures(page, '£247.50', '£90.00', '£663.50');
});

test('a second tab says that the preview is already open', async ({ page, context }) => {
  await page.goto('/');
  await expect(getButton(page, 'Add your first dog')).toBeVisible();

  const secondPage = await context.newPage();
  await secondPage.goto('/');

  await expect(secondPage.getByText(/open in another tab/)).toBeVisible();
});
