import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { createAccount, createMobileNumber, signIn, signInWithCode } from './support/account';
import { exportAndSave } from './support/exports';
import { getButton, getCanvas, getRestaurantCard, getRestaurantRow } from './support/locators';
import { openFirstTemplate } from './support/navigation';

test('1. Onboarding: Home opens with branded Tamil restaurant templates', async ({ page }) => {
  await signInWithCode(page, createMobileNumber());
  await page.getByRole('radio', { name: 'Restaurant' }).click();
  await getButton(page, 'Continue').click();
  await page.getByRole('radio', { name: /Tamil/ }).click();
  await getButton(page, 'Continue').click();
  await page.getByRole('textbox', { name: /Business name/ }).fill('Sample Cafe');
  const rowResponse = page.waitForResponse(
    (response) =>
      response.request().method() === 'GET' &&
      /\/templates\?(?!.*pickDate)(?=.*categoryId=restaurant)(?=.*language=ta)/.test(
        response.url(),
      ),
  );
  await getButton(page, 'Start creating').click();

  await expect(page.getByRole('heading', { name: 'For restaurants' })).toBeVisible();
  const { items } = await (await rowResponse).json();
  for (const { title } of items.slice(0, 2)) {
    const card = getRestaurantRow(page).getByRole('button', { name: title }).first();
    expect(title).toMatch(/\p{Script=Tamil}/u);
    await expect(card.locator('img').first()).toHaveJSProperty('naturalWidth', 480);
    await card.scrollIntoViewIfNeeded();
    await expect(card.getByText('Sample Cafe')).toBeInViewport();
  }
});

test('2. Brand overlay: the website slot is absent for a kit without a website', async ({
  page,
}) => {
  const account = await createAccount({ brandKit: { website: 'https://samplecafe.example' } });
  const websiteLayers = getCanvas(page).getByTestId(/^layer-brand-website/);
  const template = await openFirstTemplate(page, account);
  await expect(websiteLayers.last()).toHaveText('samplecafe.example');

  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: /^Switch brand/ }).click();
  await getButton(page, 'Edit Sample Cafe').click();
  await page.getByRole('textbox', { name: 'Website' }).clear();
  await getButton(page, 'Save brand kit').click();
  await getRestaurantCard(page, template.title).click();

  await expect(getCanvas(page).getByTestId('layer-brand-name')).toHaveText('Sample Cafe');
  await expect(websiteLayers).toHaveCount(0);
});

test('3. Poster export: an edited poster is saved as a PNG and no credits change', async ({
  page,
}) => {
  const account = await createAccount();
  const creditsBefore = await account.callApi('GET', '/credits');
  await openFirstTemplate(page, account);
  await page
    .getByRole('button', { name: /^Text: / })
    .first()
    .click();
  await page.getByRole('tab', { name: 'Colour' }).click();
  await getButton(page, 'More colours').click();
  await page.getByRole('radio', { name: 'Colour #7A4DF0' }).click();
  await getButton(page, 'Edit').click();
  await page.getByLabel('Poster text').fill('Masala');

  const png = await exportAndSave(page, 'PNG');

  const image = sharp(png);
  expect(await image.metadata()).toMatchObject({ format: 'png', width: 1080, height: 1350 });
  expect((await image.stats()).entropy).toBeGreaterThan(5);
  const editedTextColor = Buffer.from('7A4DF0'.repeat(8), 'hex');
  expect((await image.removeAlpha().raw().toBuffer()).includes(editedTextColor)).toBe(true);
  expect(await account.callApi('GET', '/credits')).toEqual(creditsBefore);
});

test('10. Purchase: a repeated verification credits the 50 pack once', async ({ page }) => {
  const account = await createAccount();
  await signIn(page, account.mobileNumber);
  await getButton(page, '0 credits').click();
  await page.getByRole('radio', { name: '50 credits, ₹199', exact: true }).click();
  const verification = page.waitForRequest(
    (request) => request.method() === 'POST' && request.url().endsWith('/purchases/verify'),
  );
  await getButton(page, 'Buy 50 credits for ₹199').click();
  await expect(getButton(page, '50 credits')).toBeVisible();

  const purchase = (await verification).postDataJSON();
  const repeatedResult = await account.callApi('POST', '/purchases/verify', purchase);

  expect(repeatedResult).toMatchObject({ status: 'duplicate', balance: 50 });
  expect(await account.callApi('GET', '/credits')).toMatchObject({
    balance: 50,
    items: [{ delta: 50, reason: 'purchase' }],
  });
});
