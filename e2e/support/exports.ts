import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { getButton } from './locators';

/** Returns the bytes that the browser's stand-in for the photo library received. */
export async function saveExportedFile(page: Page): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await getButton(page, 'Save').click();
  return readFile(await (await download).path());
}

export async function exportAndSave(page: Page, formatName: 'JPG' | 'PNG'): Promise<Buffer> {
  await getButton(page, 'Export').click();
  await page.getByRole('radio', { name: formatName }).click();
  await getButton(page, `Export ${formatName}`).click();
  return saveExportedFile(page);
}
