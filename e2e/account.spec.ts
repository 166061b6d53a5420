import { randomUUID } from 'node:crypto';

import { expect, test, type Page } from '@playwright/test';

import { createAccount, FIXED_CODE, signInWithCode } from './support/account';
import { waitForSyncedDesign } from './support/designs';
import { getButton } from './support/locators';
import { openFirstTemplate, openTab } from './support/navigation';

function listAccountStorageKeys(page: Page): Promise<string[]> {
  return page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('account:')));
}

test('an account that signed up by e-mail signs in with its password', async ({ page }) => {
  const email = `owner-${randomUUID()}@example.com`;
  const password = 'गेंदा marigold 2468';
  await page.goto('/');
  await getButton(page, 'Use e-mail instead').click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await getButton(page, 'Create account').click();
  await page.getByLabel('New password').fill(password);
  await getButton(page, 'Send code').click();
  await page.getByLabel('6-digit code').fill(FIXED_CODE);
  await getButton(page, 'Skip').click();
  await getButton(page, 'Skip').click();
  await page.getByRole('textbox', { name: /Business name/ }).fill('Veer Fitness');
  await getButton(page, 'Start creating').click();
  await openTab(page, 'Profile');
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Yes, sign out').click();

  await getButton(page, 'Use e-mail instead').click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(` ${email.toUpperCase()} `);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Sign in').click();

  await expect(page.getByRole('button', { name: /^Switch brand.*Veer Fitness/ })).toBeVisible();
});

test('a deleted account is gone from the phone and the server', async ({ page }) => {
  const account = await createAccount();
  await openFirstTemplate(page, account);
  await getButton(page, 'Save draft').click();
  await waitForSyncedDesign(account);
  await getButton(page, 'Back').click();

  await openTab(page, 'Profile');
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();

  await expect(getButton(page, 'Send code')).toBeVisible();
  expect(await listAccountStorageKeys(page)).toEqual([]);
  await expect(account.callApi('GET', '/profile')).rejects.toThrow('401');
  await signInWithCode(page, account.mobileNumber);
  await expect(page.getByRole('heading', { name: 'What is your business?' })).toBeVisible();
});
