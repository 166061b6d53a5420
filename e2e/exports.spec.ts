import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { buyProduct, createAccount } from './support/account';
import { createDesign } from './support/designs';
import { exportAndSave, saveExportedFile } from './support/exports';
import { getButton, getCanvas } from './support/locators';
import { openMyDesigns } from './support/navigation';

const SLIDER_THUMB_RADIUS = 14;

async function setDuration(page, durationSec) {
  const { width, height } = await page.getByRole('slider', { name: 'Duration' }).boundingBox();
  const x = SLIDER_THUMB_RADIUS + ((width - 2 * SLIDER_THUMB_RADIUS) * (durationSec - 5)) / 25;
  await page.getByRole('slider', { name: 'Duration' }).click({ position: { x, y: height / 2 } });
  await expect(page.getByText(`${durationSec} seconds`, { exact: true })).toBeVisible();
}

/** Returns a handle to every text that the page's dialog shows from now on, however briefly. */
function recordDialogTexts(page) {
  return page.evaluateHandle(() => {
    const texts = [];
    new MutationObserver(() =>
      document.querySelectorAll('[role=dialog]').forEach((node) => texts.push(node.textContent)),
    ).observe(document.body, { subtree: true, childList: true, characterData: true });
    return texts;
  });
}

test('7. Video export: a 15 s video with two scenes and music renders and plays', async ({
  page,
}) => {
  test.slow();
  // With reduced motion, the player does not start by itself.
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  const account = await createAccount();
  await createDesign(account, { title: 'Breakfast' });
  await openMyDesigns(page, account);
  await getButton(page, 'Breakfast').click();
  await getButton(page, 'Export').click();
  await page.getByRole('radio', { name: 'MP4' }).click();
  await getButton(page, 'Make a video').click();
  await getButton(page, 'Add scene').click();
  await setDuration(page, 15);
  await expect(getButton(page, 'Change music')).toBeVisible();
  await getButton(page, 'Export').click();
  const dialogTexts = await recordDialogTexts(page);

  await getButton(page, 'Export MP4').click();

  await expect(page.getByText('Your video is ready')).toBeVisible({ timeout: 60_000 });
  expect((await dialogTexts.jsonValue()).join('\n')).toMatch(
    /QueuedWaiting.*Rendering\d+%.*Your video is ready/s,
  );
  const video = page.locator('video');
  const readPlayback = () =>
    video.evaluate(({ currentTime, duration, videoWidth, webkitAudioDecodedByteCount }) => ({
      hasAdvanced: currentTime > 0.5,
      hasAudio: webkitAudioDecodedByteCount > 0,
      durationSec: Math.round(duration),
      videoWidth,
    }));
  await expect
    .poll(readPlayback)
    .toEqual({ hasAdvanced: true, hasAudio: true, durationSec: 15, videoWidth: 720 });
  const { items } = await account.callApi('GET', '/designs');
  const design = items.find(({ type }) => type === 'video');
  expect(design.layersJson.scenes).toHaveLength(2);
  expect(design.musicTrackId).not.toBeNull();
});

test('an offline export and a second one, online, are the same file', async ({ page, context }) => {
  const account = await createAccount();
  await createDesign(account, { title: 'Breakfast' });
  await openMyDesigns(page, account);
  await getButton(page, 'Breakfast').click();
  await expect(getCanvas(page).getByTestId('layer-brand-name')).toHaveText('Sample Cafe');
  await page.waitForLoadState('networkidle');

  await context.setOffline(true);
  const offlineBytes = await exportAndSave(page, 'PNG');
  await getButton(page, 'Done').click();
  await context.setOffline(false);

  expect((await exportAndSave(page, 'PNG')).equals(offlineBytes)).toBe(true);
});

test("a subscriber's HD poster is 2160 pixels wide", async ({ page }) => {
  const account = await createAccount();
  await buyProduct(account, 'premium-monthly');
  await createDesign(account, { title: 'Breakfast' });
  await openMyDesigns(page, account);
  await getButton(page, 'Options for Breakfast').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Export', exact: true }).click();
  await page.getByRole('radio', { name: 'HD, Included' }).click();

  await getButton(page, 'Export PNG').click();

  const image = sharp(await saveExportedFile(page));
  expect(await image.metadata()).toMatchObject({ format: 'png', width: 2160 });
  expect((await image.stats()).entropy).toBeGreaterThan(5);
});
