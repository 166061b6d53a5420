import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { createAccount, signIn } from './support/account';
import { API_URL } from './support/addresses';
import { createDesign, waitForSyncedDesign } from './support/designs';
import { getButton } from './support/locators';

const SHARE_BUTTON_NAME = 'Share today’s poster';
const FULL_SIZE = { format: 'jpeg', width: 1080, height: 1350 };

// Behind UTC, a date that is misread as an instant becomes the day before.
test.use({ timezoneId: 'Pacific/Marquesas' });

async function openHomeOn(page, date, account) {
  await page.clock.install({ time: new Date(`${date}T09:00:00-09:30`) });
  await signIn(page, account.mobileNumber);
  await expect(getButton(page, SHARE_BUTTON_NAME)).toBeVisible();
}

/** Returns the file that the browser's stand-in for the share sheet received, and the taps it took. */
async function shareTodayPoster(page) {
  const taps = await page.evaluateHandle(() => {
    const events = [];
    document.addEventListener('pointerdown', (event) => events.push(event), true);
    return events;
  });
  const download = page.waitForEvent('download');
  const confirmation = getButton(page, 'Yes, share it');
  await getButton(page, SHARE_BUTTON_NAME).click();
  const isShared = await Promise.race([download, confirmation.waitFor()]);
  if (!isShared) {
    await confirmation.click();
  }
  const image = await sharp(await readFile(await (await download).path())).metadata();
  return { image, tapCount: await taps.evaluate((events) => events.length) };
}

test("a festival's poster is shared with one tap from launch, and kept with its brand", async ({
  page,
}) => {
  const account = await createAccount();
  await openHomeOn(page, '2027-01-26', account);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Republic Day, Today' })).toBeInViewport({
    ratio: 1,
  });

  expect(await shareTodayPoster(page)).toMatchObject({ image: FULL_SIZE, tapCount: 1 });

  const design = await waitForSyncedDesign(account);
  const template = await account.callApi('GET', `/templates/${design.templateId}`);
  expect(template.occasionId).toBe('republic-day');
  expect(design.brandKitId).toBe(account.brandKit.id);
  await expect.poll(async () => (await account.callApi('GET', '/exports')).items).toHaveLength(1);
});

test("after a week offline, the category's poster is shared in at most two taps", async ({
  page,
  context,
}) => {
  const account = await createAccount();
  const query = 'from=2027-06-08&language=en&categoryId=restaurant';
  const [{ template }] = (await account.callApi('GET', `/daily-posters?${query}`)).items;
  const { layersJson } = await account.callApi('GET', `/templates/${template.id}`);
  const artworkIds = layersJson.scenes[0].layers.flatMap(({ source }) => source?.artworkId ?? []);
  const downloads = artworkIds.map((id) => page.waitForResponse(`**/artwork/${id}.webp`));
  await openHomeOn(page, '2027-06-01', account);
  await Promise.all(downloads.map(async (response) => (await response).finished()));

  // Only the API is cut off: a browser downloads the fonts that a phone has in its bundle.
  await context.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  await page.clock.fastForward(7 * 24 * 3600 * 1000);
  await expect(page.getByText('Tue, 8 Jun', { exact: true })).toBeVisible();
  const { image, tapCount } = await shareTodayPoster(page);

  expect(image).toMatchObject(FULL_SIZE);
  expect(tapCount).toBeLessThanOrEqual(2);
});

test('"Make again" edits a copy of the last offer in Quick edit', async ({ page }) => {
  const account = await createAccount();
  const original = await createDesign(account, { title: 'Breakfast' });
  const offer = original.layersJson.scenes[0].layers.find(({ role }) =>
    ['price', 'discount'].includes(role),
  );
  await signIn(page, account.mobileNumber);

  await page.getByRole('button', { name: /^Make again/ }).click();
  await page.getByRole('textbox').filter({ hasText: offer.text }).first().fill('₹149');

  const copy = await waitForSyncedDesign(account, ({ id }) => id !== original.id);
  expect(JSON.stringify(copy.layersJson)).toContain('₹149');
  expect(await waitForSyncedDesign(account, ({ id }) => id === original.id)).toEqual(original);
});
