import { expect, test, type Page } from '@playwright/test';
import { chooseOption, getButton, openTab, pressButtons } from './support/actions';

/** Returns each row of the grid as text, with `-` for an empty column, from the cells' positions. */
async function readGrid(page: Page, columnCount: number): Promise<string[]> {
  const cells = await getButton(page, /^\w+day \d+ May$/).evaluateAll((elements) =>
    elements.map((element) => {
      const { left, top, width } = element.getBoundingClientRect();
      return { day: element.textContent, top, center: left + width / 2 };
    }),
  );
  const columnWidth = (page.viewportSize()?.width ?? 0) / columnCount;
  return [...new Set(cells.map((cell) => cell.top))].map((top) => {
    const row = Array<string>(columnCount).fill('-');
    for (const cell of cells.filter((candidate) => candidate.top === top)) {
      row[Math.floor(cell.center / columnWidth)] = cell.day;
    }
    return row.join(' ');
  });
}

// May 2027 starts on a Saturday and has 31 days, so it needs six rows for two of the week starts.
const SEVEN_COLUMN_GRIDS = {
  Monday: [
    '- - - - - 1 2',
    '3 4 5 6 7 8 9',
    '10 11 12 13 14 15 16',
    '17 18 19 20 21 22 23',
    '24 25 26 27 28 29 30',
    '31 - - - - - -',
  ],
  Sunday: [
    '- - - - - - 1',
    '2 3 4 5 6 7 8',
    '9 10 11 12 13 14 15',
    '16 17 18 19 20 21 22',
    '23 24 25 26 27 28 29',
    '30 31 - - - - -',
  ],
  Saturday: [
    '1 2 3 4 5 6 7',
    '8 9 10 11 12 13 14',
    '15 16 17 18 19 20 21',
    '22 23 24 25 26 27 28',
    '29 30 31 - - - -',
  ],
};
const FIVE_COLUMN_GRID = [
  '3 4 5 6 7',
  '10 11 12 13 14',
  '17 18 19 20 21',
  '24 25 26 27 28',
  '31 - - - -',
];

for (const [weekStart, expectedGrid] of Object.entries(SEVEN_COLUMN_GRIDS)) {
  test.describe(`a week that starts on ${weekStart}`, () => {
    test.beforeEach(async ({ page }) => {
      await page.goto('/?now=2027-05-12T09:41');
      await openTab(page, 'Settings');
      await pressButtons(page, /^Week starts on/);
      await chooseOption(page, weekStart);
    });

    test('puts each day in its column', async ({ page }) => {
      await openTab(page, 'Calendar');

      await expect.poll(() => readGrid(page, 7)).toEqual(expectedGrid);
    });

    test('has five columns when weekends are hidden', async ({ page }) => {
      await pressButtons(page, /^Weekends/);
      await chooseOption(page, /^Hide/);
      await openTab(page, 'Calendar');

      await expect.poll(() => readGrid(page, 5)).toEqual(FIVE_COLUMN_GRID);
    });
  });
}

const SWIPE_EVENTS = [
  { type: 'touchStart' as const, touchPoints: [{ x: 340, y: 280 }] },
  ...[320, 240, 140, 20].map((x) => ({ type: 'touchMove' as const, touchPoints: [{ x, y: 280 }] })),
  { type: 'touchEnd' as const, touchPoints: [] },
];

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a swipe to the left shows the next month', async ({ page }) => {
    await page.goto('/?scenario=demo');
    await openTab(page, 'Calendar');
    await expect(page.getByText('January 2027')).toBeVisible();
    const devTools = await page.context().newCDPSession(page);
    const startTime = Date.now() / 1000;

    for (const [index, event] of SWIPE_EVENTS.entries()) {
      // Explicit timestamps, in seconds, fix the swipe's velocity.
      await devTools.send('Input.dispatchTouchEvent', {
        ...event,
        timestamp: startTime + index / 50,
      });
    }

    await expect(page.getByText('February 2027')).toBeVisible();
  });
});
