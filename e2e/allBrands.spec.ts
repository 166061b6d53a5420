import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { addBrandKit, createAccount } from './support/account';
import { createDesign } from './support/designs';
import { getButton, getCanvas } from './support/locators';
import { uploadLogo } from './support/logos';
import { openMyDesigns } from './support/navigation';

const LOGO_COLORS = { 'Bright Salon': '#00ffff', 'City Gym': '#0000ff' };

/** Returns the names of the kits whose logo colour is in the image at `path`. */
async function listLogos(path) {
  const pixels = await sharp(path).removeAlpha().raw().toBuffer();
  return Object.entries(LOGO_COLORS)
    .filter(([, color]) => pixels.includes(Buffer.from(color.slice(1).repeat(20), 'hex')))
    .map(([name]) => name);
}

test("three taps save each client's poster with its own logo, offline", async ({
  page,
  context,
}) => {
  const account = await createAccount();
  const logoPaths = [];
  for (const [name, color] of Object.entries(LOGO_COLORS)) {
    const logoPath = await uploadLogo(account, color);
    await addBrandKit(account, { name, logoPath });
    logoPaths.push(logoPath);
  }
  const design = await createDesign(account, { title: 'Breakfast' });
  const fetchedPaths = [];
  page.on(
    'requestfinished',
    (request) => request.method() === 'GET' && fetchedPaths.push(new URL(request.url()).pathname),
  );
  await openMyDesigns(page, account);
  await getButton(page, 'Breakfast').click();
  await expect(getCanvas(page).getByTestId('layer-brand-name')).toHaveText('Sample Cafe');
  const imageCount = design.layersJson.scenes[0].layers.filter(
    ({ kind }) => kind === 'image',
  ).length;
  await expect(getCanvas(page).locator('img')).toHaveCount(imageCount);
  await expect.poll(() => fetchedPaths).toEqual(expect.arrayContaining(logoPaths));
  await context.setOffline(true);
  const downloads = [];
  page.on('download', (download) => downloads.push(download));

  for (const name of ['Export', 'Export for all my brands', 'Export 3 posters']) {
    await getButton(page, name).click();
  }

  await expect(page.getByText('3 posters saved to your photos')).toBeVisible();
  await expect.poll(() => downloads.length).toBe(3);
  const logos = await Promise.all(downloads.map(async (file) => listLogos(await file.path())));
  expect(logos).toEqual([[], ['Bright Salon'], ['City Gym']]);

  await context.setOffline(false);
  const listExportKitIds = async () =>
    (await account.callApi('GET', '/exports')).items.map(({ brandKitId }) => brandKitId);
  await expect.poll(async () => new Set(await listExportKitIds()).size).toBe(3);
  const { brandKitId, layersJson } = design;
  expect((await account.callApi('GET', '/designs')).items).toMatchObject([
    { brandKitId, layersJson },
  ]);
});
