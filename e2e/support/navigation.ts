import { expect, type Page } from '@playwright/test';

import type { TemplatePage, TemplateSummary } from '../../apps/mobile/src/api/types';
import { signIn, type TestAccount } from './account';
import { getCanvas, getRestaurantCard } from './locators';

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export async function openMyDesigns(page: Page, account: TestAccount): Promise<void> {
  await signIn(page, account.mobileNumber);
  await openTab(page, 'My Designs');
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
