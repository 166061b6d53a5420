import { expect, test } from '@playwright/test';

import { createAccount } from './support/account';
import { createDesign, waitForSyncedDesign } from './support/designs';
import { exportAndSave, saveExportedFile } from './support/exports';
import { getButton, getCanvas } from './support/locators';
import { openMyDesigns, openTab } from './support/navigation';

async function saveStoredExport(page, cardName) {
  await page.getByRole('radio', { name: 'Exports' }).click();
  await getButton(page, cardName).click();
  return saveExportedFile(page);
}

test('8. Offline: a draft opens and edits, and the AI button needs a connection', async ({
  page,
  context,
}) => {
  const account = await createAccount();
  await createDesign(account, { title: 'Breakfast' });
  await openMyDesigns(page, account);
  await expect(getButton(page, 'Breakfast').getByText('Sample Cafe')).toBeVisible();
  await openTab(page, 'Home');
  await page.waitForLoadState('networkidle');

  await context.setOffline(true);
  await openTab(page, 'My Designs');
  await expect(page.getByText('You are offline').last()).toBeVisible();
  await getButton(page, 'Breakfast').click();
  await expect(getCanvas(page).locator('img').first()).not.toHaveJSProperty('naturalWidth', 0);
  await page
    .getByRole('button', { name: /^Text: / })
    .first()
    .click();
  await getButton(page, 'Edit').click();
  await page.getByLabel('Poster text').fill('Masala');
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Breakfast').getByText('Masala', { exact: true })).toBeVisible();
  await openTab(page, 'Create with AI');
  await expect(page.getByRole('button', { name: /^Make 4 posters/ })).toBeDisabled();
  await expect(page.getByText('Needs connection', { exact: true })).toBeVisible();
  await context.setOffline(false);
  await waitForSyncedDesign(account, (design) => JSON.stringify(design).includes('"Masala"'));
});

test("9. Brand kit update: drafts show the new number, and an earlier export's bytes stay", async ({
  page,
  browser,
}) => {
  const account = await createAccount();
  await createDesign(account, { title: 'Breakfast' });
  await openMyDesigns(page, account);
  await getButton(page, 'Breakfast').click();
  await expect(getCanvas(page).getByText('+91 90000 00042')).toBeVisible();
  const exportedBytes = await exportAndSave(page, 'JPG');
  await getButton(page, 'Done').click();

  await page.getByRole('button', { name: /^Switch brand/ }).click();
  await getButton(page, 'Edit Sample Cafe').click();
  await page.getByRole('textbox', { name: 'Phone' }).fill('90000 00077');
  await getButton(page, 'Save brand kit').click();

  await expect(getCanvas(page).getByText('+91 90000 00077')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Breakfast').getByText('+91 90000 00077')).toBeVisible();
  await expect(getButton(page, 'Breakfast, Ready')).toBeVisible();
  expect((await saveStoredExport(page, 'Breakfast, JPG')).equals(exportedBytes)).toBe(true);

  const secondPhone = await browser.newPage();
  await openMyDesigns(secondPhone, account);
  expect((await saveStoredExport(secondPhone, 'Breakfast, JPG')).equals(exportedBytes)).toBe(true);
  await secondPhone.close();
});

test('11. Delete design: it disappears and does not come back after a relaunch', async ({
  page,
}) => {
  const account = await createAccount();
  await createDesign(account, { title: 'Breakfast' });
  const { id } = await createDesign(account, { title: 'Lunch' });
  await openMyDesigns(page, account);

  await getButton(page, 'Options for Lunch').click();
  await getButton(page, 'Delete').click();
  const confirmation = page.getByRole('dialog', { name: 'Delete this design?' });
  await confirmation.getByRole('button', { name: 'Delete' }).click();

  await expect(getButton(page, 'Lunch')).toBeHidden();
  await page.reload();
  await openTab(page, 'My Designs');
  await expect(getButton(page, 'Breakfast')).toBeVisible();
  await expect
    .poll(async () => (await account.callApi('GET', '/designs')).items)
    .not.toContainEqual(expect.objectContaining({ id, deletedAt: null }));
  await expect(getButton(page, 'Lunch')).toBeHidden();
});
