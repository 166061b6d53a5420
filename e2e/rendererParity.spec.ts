import { writeFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';
import { replaceLayer, updateSceneLayers } from '@toran/design';

import { createArtworkLoader } from '../apps/api/src/catalog/artworkLoader';
import { renderScene } from '../apps/api/src/rendering';
import { createAccount } from './support/account';
import { waitForSyncedDesign } from './support/designs';
import { exportAndSave } from './support/exports';
import { measureLargestDifference } from './support/images';
import { openFirstTemplate } from './support/navigation';

const MAX_INVISIBLE_DIFFERENCE = 18;

const BRAND_KITS = {
  ta: { name: 'மல்லி உணவகம்', address: '12, சந்தை சாலை, மதுரை', tagline: 'தினமும் கொண்டாட்டம்' },
  hi: { name: 'शर्मा भोजनालय', address: 'सदर बाज़ार, जयपुर', tagline: 'पूर्ति में छूट ★' },
};

test.use({ deviceScaleFactor: 2 });

async function renderOnServer(document, brand) {
  const options = { outputWidth: 1080, brand, loadImage: createArtworkLoader(2160) };
  return (await renderScene(document, options)).encode('png');
}

async function exportFromApp(page, language) {
  const account = await createAccount({ profile: { language }, brandKit: BRAND_KITS[language] });
  await openFirstTemplate(page, account);
  const appImage = await exportAndSave(page, 'PNG');
  const { layersJson } = await waitForSyncedDesign(account);
  return { appImage, document: layersJson, brand: account.brandKit };
}

for (const [language, languageName, deviceScaleFactor] of [
  ['ta', 'Tamil', 2.75],
  ['hi', 'Hindi', 2],
]) {
  test.describe(() => {
    test.use({ deviceScaleFactor });

    test(`the app and the server draw a ${languageName} poster alike`, async ({ page }) => {
      const { appImage, document, brand } = await exportFromApp(page, language);

      const serverImage = await renderOnServer(document, brand);

      await writeFile(test.info().outputPath('app.png'), appImage);
      await writeFile(test.info().outputPath('server.png'), serverImage);
      const difference = await measureLargestDifference(appImage, serverImage);
      expect(difference).toBeLessThan(MAX_INVISIBLE_DIFFERENCE);
    });
  });
}

test('the comparison detects a missing letter, a shifted text and a missing layer', async ({
  page,
}) => {
  const { appImage, document, brand } = await exportFromApp(page, 'hi');
  const [smallestText] = document.scenes[0].layers
    .filter((layer) => layer.kind === 'text')
    .sort((left, right) => left.fontSize - right.fontSize);
  const faults = [
    (layers) => replaceLayer(layers, { ...smallestText, text: smallestText.text.slice(0, -1) }),
    (layers) => replaceLayer(layers, { ...smallestText, y: smallestText.y + 6 }),
    (layers) => layers.filter((layer) => layer.role !== 'hero'),
  ];

  for (const applyFault of faults) {
    const faultyImage = await renderOnServer(updateSceneLayers(document, 0, applyFault), brand);
    const difference = await measureLargestDifference(appImage, faultyImage);
    expect(difference).toBeGreaterThan(MAX_INVISIBLE_DIFFERENCE);
  }
});
