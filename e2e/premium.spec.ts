import { expect, test, type Page } from '@playwright/test';

import type { CreditPage, TemplatePage, TemplateSummary } from '../apps/mobile/src/api/types';
import { buyProduct, createAccount, signIn, type TestAccount } from './support/account';
import { getButton, getCanvas, getRestaurantRow } from './support/locators';
import { openTab } from './support/navigation';

async function findPremiumTemplate(account: TestAccount): Promise<TemplateSummary> {
  const path = '/templates?categoryId=restaurant&language=en&type=poster';
  const { items } = await account.callApi<TemplatePage>('GET', path);
  return items.find(({ tier }) => tier === 'premium')!;
}

async function unlockFromHome(page: Page, { title }: TemplateSummary): Promise<void> {
  const row = getRestaurantRow(page);
  const card = row.getByRole('button', { name: `${title}, premium` }).first();
  // A row mounts only the cards near the screen, and its first cards are free.
  await expect(async () => {
    await row.hover();
    await page.mouse.wheel(200, 0);
    await expect(card).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await card.click();
  await page.getByRole('button', { name: /^Unlock for/ }).click();
}

async function getBalance(account: TestAccount): Promise<number> {
  return (await account.callApi<CreditPage>('GET', '/credits')).balance;
}

test('a free user buys credits on the way to a premium template', async ({ page }) => {
  const account = await createAccount();
  const template = await findPremiumTemplate(account);
  await signIn(page, account.mobileNumber);

  await unlockFromHome(page, template);
  await getButton(page, 'Open Store').click();
  await getButton(page, 'Buy 50 credits for ₹199').click();
  await page.getByRole('button', { name: /^Unlock for/ }).click();

  await expect(getCanvas(page).getByTestId('layer-brand-name')).toHaveText('Sample Cafe');
  expect(await getBalance(account)).toBe(50 - template.creditCost);
});

test('an unlock whose response is lost charges once across a relaunch', async ({ page }) => {
  const account = await createAccount();
  const template = await findPremiumTemplate(account);
  await buyProduct(account, 'credits-20');
  await signIn(page, account.mobileNumber);
  await page.route(
    '**/unlock',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await unlockFromHome(page, template);
  await expect(page.getByText(/^Needs connection/)).toBeVisible();
  expect(await getBalance(account)).toBe(20 - template.creditCost);

  await page.reload();
  await unlockFromHome(page, template);
  await getButton(page, 'Back').click();
  await openTab(page, 'My Designs');

  await expect(getButton(page, template.title)).toHaveCount(1);
  expect(await getBalance(account)).toBe(20 - template.creditCost);
});
