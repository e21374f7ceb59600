import { test } from '@playwright/test';
import { COLOR_SCHEMES, setColorScheme } from './support/color-scheme';
import { enlargeText } from './support/enlarge-text';
import { openScreenState, SCREEN_STATES } from './support/screen-states';

const PHONES = [
  { name: '320', width: 320, height: 568, insets: { top: 20, bottom: 0 }, fontScale: 1 },
  { name: '390', width: 390, height: 844, insets: { top: 47, bottom: 34 }, fontScale: 1 },
  { name: '430', width: 430, height: 932, insets: { top: 59, bottom: 34 }, fontScale: 1 },
  { name: 'large-text', width: 390, height: 844, insets: { top: 47, bottom: 34 }, fontScale: 2 },
];

for (const { name: phoneName, width, height, insets, fontScale } of PHONES) {
  test.describe(phoneName, () => {
    test.use({ viewport: { width, height } });

    for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
      test(stateName, async ({ page }) => {
        const devTools = await page.context().newCDPSession(page);
        await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await openScreenState(page, state);
        await enlargeText(page, fontScale);
        for (const colorScheme of COLOR_SCHEMES) {
          await setColorScheme(page, colorScheme);
          await page.screenshot({
            path: `screenshots/${phoneName}-${colorScheme}/${stateName}.png`,
          });
        }
      });
    }
  });
}
