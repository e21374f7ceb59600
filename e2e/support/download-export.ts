import type { Download, Page } from '@playwright/test';
import { chooseOption, pressButtons } from './actions';

/** Shares `format` from the open Export sheet, and returns the preview's download. */
export async function downloadExport(page: Page, format: string): Promise<Download> {
  await chooseOption(page, format);
  const download = page.waitForEvent('download');
  await pressButtons(page, /^Share /);
  return download;
}
