import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { createAccount } from './support/account';
import { waitForSyncedDesign } from './support/designs';
import { exportAndSave } from './support/exports';
import { dragBy } from './support/gestures';
import { getButton, getCanvas } from './support/locators';
import { openFirstTemplate, openMyDesigns, openTab } from './support/navigation';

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

/** Returns the drawn width of `locator` in each of the next `frameCount` animation frames. */
function recordWidths(locator, frameCount) {
  return locator.evaluate(async (element, count) => {
    const widths = [];
    while (widths.length < count) {
      await new Promise(requestAnimationFrame);
      widths.push(element.getBoundingClientRect().width);
    }
    return widths;
  }, frameCount);
}

async function spreadFingers(page, { x, y }) {
  const session = await page.context().newCDPSession(page);
  for (let distance = 30; distance <= 130; distance += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 30 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((side, id) => ({ id, x: x + side * distance, y })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('dragging text moves it with the pointer', async ({ page }) => {
  await openFirstTemplate(page, await createAccount());
  const text = page.getByRole('button', { name: /^Text: / }).first();
  const before = await text.boundingBox();

  await dragBy(page, text, 0, 120);

  await expect.poll(async () => (await text.boundingBox()).y - before.y).toBeGreaterThan(100);
});

test('a layer keeps its size in every frame after a corner drag', async ({ page }) => {
  await openFirstTemplate(page, await createAccount());
  await getButton(page, 'Picture').last().click();
  const picture = getCanvas(page).getByTestId(/^layer-(hero|photo)$/);
  await page.getByTestId('handle(-1,-1)').hover();
  await page.mouse.down();
  await page.mouse.move(180, 460, { steps: 12 });
  await recordWidths(picture, 5);

  const [widths] = await Promise.all([recordWidths(picture, 40), page.mouse.up()]);

  await expect(getButton(page, 'Undo')).toBeEnabled();
  expect(Math.max(...widths) - Math.min(...widths)).toBeLessThan(1);
});

test('a pinch that starts on another layer scales the selected text', async ({ page }) => {
  await openFirstTemplate(page, await createAccount());
  const text = page.getByRole('button', { name: /^Text: / }).first();
  await text.click();
  const before = await text.boundingBox();

  await spreadFingers(page, { x: 195, y: 450 });

  await expect
    .poll(async () => (await text.boundingBox()).width)
    .toBeGreaterThan(before.width * 1.2);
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

  await openMyDesigns(secondPage, account);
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
  await openTab(page, 'My Designs');
  await getButton(page, template.title).last().click();

  await expect(getCanvas(page).getByText(text)).toBeVisible();
});
