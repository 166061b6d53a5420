import { expect, test } from '@playwright/test';

import { createAccount } from './support/account';
import { createDesign } from './support/designs';
import { getButton } from './support/locators';
import { openMyDesigns, openTab } from './support/navigation';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function copyCaption(page) {
  await page.evaluate(() => navigator.clipboard.writeText(''));
  await getButton(page, 'Copy caption').click();
  await expect(getButton(page, 'Caption copied')).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

test('one tap copies the caption after an export, and again from My Designs', async ({ page }) => {
  const account = await createAccount();
  const { layersJson } = await createDesign(account, { title: 'Breakfast' });
  const headlineParts = layersJson.scenes[0].layers.filter(({ role }) => role === 'headline');
  await openMyDesigns(page, account);
  await getButton(page, 'Breakfast').click();
  await getButton(page, 'Export').click();
  await getButton(page, 'Export PNG').click();

  const caption = await copyCaption(page);

  expect(caption).toContain(headlineParts.map(({ text }) => text).join(' '));
  expect(caption.split('\n\n')[1]).toBe(
    'Sample Cafe\n📞 +91 90000 00042\n📍 12, Market Road, Madurai',
  );

  await page.reload();
  await openTab(page, 'My Designs');
  await page.getByRole('radio', { name: 'Exports' }).click();
  await getButton(page, 'Breakfast, PNG').click();
  expect(await copyCaption(page)).toBe(caption);
});
