import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await getButton(page, name).first().click();
}

export function chooseOption(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('radio', { name }).click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export async function openDay(page: Page, dayName: string): Promise<void> {
  await openTab(page, 'Calendar');
  await pressButtons(page, new RegExp(`^${dayName}`));
}

export async function openDogList(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await pressButtons(page, /^Dogs/);
}

/** Fills the open Dog editor with a dog that has one walk from Monday to Friday. */
export async function fillWeekdayDog(page: Page, name: string, rate: string): Promise<void> {
  await getField(page, 'Name').fill(name);
  await getField(page, 'Regular walk').fill(rate);
  const weekdays = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];
  await pressButtons(page, ...weekdays.map((weekday) => `${weekday}, 0 walks`));
}

export async function expectFigures(
  page: Page,
  owed: string,
  pending: string,
  projected: string,
): Promise<void> {
  await expect(getButton(page, `Owed so far, ${owed}`)).toBeVisible();
  await expect(getButton(page, `Awaiting, ${pending}`)).toBeVisible();
  await expect(getButton(page, `Projected, ${projected}`)).toBeVisible();
}

/** Waits until the records are in the cloud stand-in. */
export async function waitForCloudSave(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await expect(page.getByText('Saved to iCloud', { exact: true })).toBeVisible();
}
