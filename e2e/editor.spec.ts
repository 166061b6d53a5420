import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { createAccount, signIn } from './support/account';
import {
  dragBy,
  exportAndSave,
  getButton,
  getCanvas,
  openFirstTemplate,
  waitForSyncedDesign,
} from './support/editor';

const PHOTO_COLOR = { r: 20, g: 90, b: 220 };

async function replacePicture(page, width, height) {
  const photo = sharp({ create: { width, height, channels: 3, background: PHOTO_COLOR } });
  await getButton(page, 'Picture').last().click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Replace').click();
  const buffer = await photo.jpeg().toBuffer();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await expect(getButton(page, 'Undo')).toBeEnabled();
}

async function expectPhotoToDominate(image) {
  const { dominant } = await sharp(image).stats();
  expect(dominant).toEqual({ r: 24, g: 88, b: 216 });
}

test('dragging text moves it with the pointer', async ({ page }) => {
  await openFirstTemplate(page, await createAccount());
  const text = page.getByRole('button', { name: /^Text: / }).first();
  const before = await text.boundingBox();

  await dragBy(page, text, 0, 120);

  await expect.poll(async () => (await text.boundingBox()).y - before.y).toBeGreaterThan(100);
});

test('a 6000×4000 photo replaces the picture in the exported JPG', async ({ page }) => {
  await openFirstTemplate(page, await createAccount());
  await replacePicture(page, 6000, 4000);

  const jpg = await exportAndSave(page, 'JPG');

  expect(await sharp(jpg).metadata()).toMatchObject({ format: 'jpeg', width: 1080, height: 1350 });
  await expectPhotoToDominate(jpg);
});

test('a draft opens with its photo on a second phone', async ({ page, browser }) => {
  const account = await createAccount();
  const template = await openFirstTemplate(page, account);
  await replacePicture(page, 1200, 900);
  await waitForSyncedDesign(account);
  const secondPage = await browser.newPage();

  await signIn(secondPage, account.mobileNumber);
  await secondPage.getByRole('tab', { name: 'My Designs' }).click();
  await getButton(secondPage, template.title).last().click();

  await expectPhotoToDominate(await exportAndSave(secondPage, 'PNG'));
});

test('markup typed into a layer stays text after a relaunch', async ({ page }) => {
  const text = `<b>A&B</b> "'; --`;
  const account = await createAccount();
  const template = await openFirstTemplate(page, account);
  await getButton(page, 'Add text').click();
  await page.getByLabel('Poster text').fill(text);
  await waitForSyncedDesign(account, (design) => JSON.stringify(design).includes('A&B'));

  await page.reload();
  await page.getByRole('tab', { name: 'My Designs' }).click();
  await getButton(page, template.title).last().click();

  await expect(getCanvas(page).getByText(text)).toBeVisible();
});
