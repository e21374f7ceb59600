import { expect, test, type Page } from '@playwright/test';
import type axeCore from 'axe-core';
import { COLOR_SCHEMES, setColorScheme } from './support/color-scheme';
import { openScreenState, SCREEN_STATES } from './support/screen-states';

declare const axe: typeof axeCore;

const MIN_TARGET_SIZE = 44;

function listSeriousViolations(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const { violations } = await axe.run();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  });
}

function listSmallTargets(page: Page): Promise<(string | null)[]> {
  const controls = ['radio', 'switch', 'tab'].reduce(
    (locator, role) => locator.or(page.getByRole(role as 'radio')),
    page.getByRole('button'),
  );
  return controls.evaluateAll(
    (elements: HTMLElement[], minSize) =>
      elements
        .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
        .map((element) => element.ariaLabel ?? element.textContent),
    MIN_TARGET_SIZE,
  );
}

// Each state is slow to reach, so one test makes all of the checks that every state must pass.
for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
  test(`${stateName} is accessible, offline and free of errors`, async ({
    page,
    context,
    baseURL,
  }) => {
    const requestedOrigins = new Set<string>();
    const errors: string[] = [];
    context.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));
    page.on('pageerror', (error) => errors.push(error.message));

    await openScreenState(page, state);
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });

    for (const colorScheme of COLOR_SCHEMES) {
      await setColorScheme(page, colorScheme);
      expect.soft(await listSeriousViolations(page), `axe in ${colorScheme}`).toEqual([]);
    }
    expect.soft(await listSmallTargets(page), 'targets under 44 points').toEqual([]);
    expect.soft([...requestedOrigins], 'requested origins').toEqual([baseURL]);
    expect.soft(errors, 'uncaught errors').toEqual([]);
  });
}
