import { expect, test, type Page } from '@playwright/test';
import { expectFigures, getButton, getField, openDogList, pressButtons } from './support/actions';

const TAP_INTERVAL_MS = 100;
// Long enough for a write and its render, or for an animation to start.
const TAP_EFFECT_WAIT_MS = 500;

test.beforeEach(({ page }) => page.clock.install());

/**
 * Taps the same point twice, whatever has moved under it. The page's clock is stepped manually,
 * so the taps are a double tap however slow the machine is.
 */
async function doubleTapButton(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, name).hover();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  for (let tapCount = 0; tapCount < 2; tapCount += 1) {
    await page.mouse.down();
    await page.mouse.up();
    await page.waitForTimeout(TAP_EFFECT_WAIT_MS);
    await page.clock.runFor(TAP_INTERVAL_MS);
    await page.waitForTimeout(TAP_EFFECT_WAIT_MS);
  }
  await page.clock.resume();
}

test('a double tap on Confirm does not reach the row that moves up', async ({ page }) => {
  await page.goto('/?scenario=demo');

  await doubleTapButton(page, /^Confirm Biscuit, 1st walk/);

  await expectFigures(page, '£262.50', '£48.00', '£663.50');
});

test('a double tap on Undo does not reach the row under the toast', async ({ page }) => {
  await page.goto('/?scenario=backfill');
  await pressButtons(page, /^Skip Biscuit/);

  await doubleTapButton(page, 'Undo');

  await expectFigures(page, '£0.00', '£500.00', '£775.00');
});

test('a double tap on "Confirm all" does not answer its dialog', async ({ page }) => {
  // At this size, a button of the dialog appears under the row that opens it.
  await page.setViewportSize({ width: 320, height: 610 });
  await page.goto('/?scenario=demo');

  await doubleTapButton(page, /^Confirm all 5/);

  await expect(page.getByText('Confirm all 5 walks?')).toBeVisible();
});

test('a double tap on Save does not reach the button under the editor', async ({ page }) => {
  await page.goto('/?scenario=demo');
  await openDogList(page);
  await pressButtons(page, /^Biscuit, Mon/);
  await getField(page, 'Name').fill('Bisque');

  await doubleTapButton(page, 'Save');

  await expect(getButton(page, /^Bisque, Mon/)).toBeVisible();
});
