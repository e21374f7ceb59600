import type { Page } from '@playwright/test';

interface Fiber {
  memoizedProps?: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean };
  return: Fiber | null;
}

/**
 * Applies a phone's text size setting to the page, which react-native-web ignores. Like a phone, it
 * respects each element's `maxFontSizeMultiplier` and `allowFontScaling`, read from React's tree.
 */
export function enlargeText(page: Page, fontScale: number): Promise<void> {
  return page.evaluate((requestedScale) => {
    for (const element of document.querySelectorAll<HTMLElement>(
      '.phone [dir="auto"], .phone select',
    )) {
      const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
      let scale = requestedScale;
      for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
        const { maxFontSizeMultiplier = scale, allowFontScaling } = fiber.memoizedProps ?? {};
        scale = allowFontScaling === false ? 1 : Math.min(scale, maxFontSizeMultiplier);
      }
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, fontScale);
}
