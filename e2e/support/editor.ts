import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page } from '@playwright/test';

import type {
  Design,
  DesignPage,
  TemplatePage,
  TemplateSummary,
} from '../../apps/mobile/src/api/types';
import { signIn, type TestAccount } from './account';

export function getCanvas(page: Page): Locator {
  return page.getByTestId('editor-canvas');
}

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getRestaurantRow(page: Page): Locator {
  return page.getByTestId('row-For restaurants');
}

/** Templates share titles, so this is the first card with `name` in Home's restaurant row. */
export function getRestaurantCard(page: Page, name: string): Locator {
  return getRestaurantRow(page).getByRole('button', { name, exact: true }).first();
}

/** Signs in, and opens the first free restaurant template of Home in the account's language. */
export async function openFirstTemplate(
  page: Page,
  account: TestAccount,
): Promise<TemplateSummary> {
  const { language } = await account.callApi<{ language: string }>('GET', '/profile');
  const path = `/templates?categoryId=restaurant&language=${language}&type=poster`;
  const { items } = await account.callApi<TemplatePage>('GET', path);
  const template = items.find(({ tier }) => tier === 'free');
  await signIn(page, account.mobileNumber);
  await getRestaurantCard(page, template!.title).click();
  await expect(getCanvas(page).getByTestId('layer-brand-name')).toBeVisible();
  return template!;
}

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

/** Waits until the app has sent a design that satisfies `isExpected`, and returns it. */
export async function waitForSyncedDesign(
  account: TestAccount,
  isExpected: (design: Design) => boolean = () => true,
): Promise<Design> {
  const findDesign = async (): Promise<Design | undefined> =>
    (await account.callApi<DesignPage>('GET', '/designs')).items.find(isExpected);
  await expect.poll(findDesign).toBeDefined();
  return (await findDesign())!;
}

export async function dragBy(page: Page, target: Locator, x: number, y: number): Promise<void> {
  const box = (await target.boundingBox())!;
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + x, start.y + y, { steps: 12 });
  await page.mouse.up();
}
