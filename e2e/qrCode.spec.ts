import { expect, test } from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';

import { addBrandKit, createAccount } from './support/account';
import { exportAndSave } from './support/exports';
import { getButton, getCanvas } from './support/locators';
import { openFirstTemplate } from './support/navigation';

async function scanExportedJpg(page) {
  const jpg = await exportAndSave(page, 'JPG');
  await getButton(page, 'Done').click();
  const { data, info } = await sharp(jpg).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(Uint8ClampedArray.from(data), info.width, info.height)?.data;
}

test('a QR code added offline scans from the JPG, and follows the brand kit', async ({
  context,
  page,
}) => {
  const account = await createAccount();
  await addBrandKit(account, { name: 'Veer Fitness', phone: '+919000000077' });
  await openFirstTemplate(page, account);
  await expect(page.getByText('Loading pictures')).toBeHidden({ timeout: 30_000 });
  await context.setOffline(true);

  await getButton(page, 'QR code').click();
  expect(await scanExportedJpg(page)).toBe('https://wa.me/919000000042');

  await page
    .getByRole('button', { name: /^Switch brand/ })
    .last()
    .click();
  await page.getByRole('radio', { name: /Veer Fitness/ }).click();
  expect(await scanExportedJpg(page)).toBe('https://wa.me/919000000077');
});

test('a payment code is left out of the JPG until the kit has a UPI id', async ({ page }) => {
  await openFirstTemplate(page, await createAccount());
  await getButton(page, 'QR code').click();
  await page.getByRole('radio', { name: 'UPI' }).click();
  expect(await scanExportedJpg(page)).toBeUndefined();

  await getCanvas(page).getByRole('button', { name: 'QR code' }).click();
  await getButton(page, 'Add UPI ID').click();
  await expect(page.getByRole('textbox', { name: /^UPI ID/ })).toBeFocused();
  await page.keyboard.type(' Sample.Cafe @OkBank');
  await getButton(page, 'Save brand kit').click();

  expect(await scanExportedJpg(page)).toBe(
    'upi://pay?pa=sample.cafe@okbank&pn=Sample%20Cafe&cu=INR',
  );
});
