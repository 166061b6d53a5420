import { expect, test } from '@playwright/test';

import type { Design } from '../apps/mobile/src/api/types';
import { buyProduct, createAccount, signIn } from './support/account';
import { createDesign, waitForSyncedDesign } from './support/designs';
import { getButton, getCanvas } from './support/locators';
import { openFirstTemplate, openMyDesigns, openTab } from './support/navigation';

const OWN_TEXT = 'Open till 11 pm, with free home delivery within 3 km';
const DEVANAGARI_PATTERN = /\p{Script=Devanagari}/u;
/** The first copy also waits for the server to start its composer thread. */
const PREVIEW_TIMEOUT_MS = 30_000;

function joinTexts({ layersJson }: Design): string {
  return layersJson!.scenes[0]!.layers.flatMap((layer) =>
    layer.kind === 'text' ? layer.text.replaceAll('\n', ' ') : [],
  ).join(' ');
}

test("Resize opens a copy in another aspect with the owner's text, and keeps the original", async ({
  page,
}) => {
  const account = await createAccount();
  await openFirstTemplate(page, account);
  await getButton(page, 'Quick edit').click();
  await page.getByRole('textbox').last().fill('Call us today');
  await getButton(page, 'Done').click();

  await getButton(page, 'Resize').click();
  await page.getByRole('radio', { name: 'Square 1:1' }).click();
  await expect(page.getByRole('img', { name: 'Copy' })).toBeVisible({
    timeout: PREVIEW_TIMEOUT_MS,
  });
  await getButton(page, 'Make copy').click();

  const copy = await waitForSyncedDesign(account, (design) => design.layersJson?.aspect === '1:1');
  const original = await waitForSyncedDesign(account, ({ id }) => id !== copy.id);
  const canvasBox = (await getCanvas(page).last().boundingBox())!;
  expect(canvasBox.width).toBeCloseTo(canvasBox.height, 0);
  expect(joinTexts(copy)).toContain('Call us today');
  expect(original.layersJson?.aspect).toBe('4:5');
});

test("a copy in another language keeps the owner's text, and opens Quick edit for it", async ({
  page,
}) => {
  const account = await createAccount();
  const design = await createDesign(account, { title: 'Weekend offer' });
  const scene = design.layersJson!.scenes[0]!;
  const layers = scene.layers.map((layer) =>
    layer.id === 'body' ? { ...layer, text: OWN_TEXT } : layer,
  );
  await account.callApi('PUT', '/designs', {
    ...design,
    layersJson: { ...design.layersJson, scenes: [{ ...scene, layers }] },
    updatedAt: new Date().toISOString(),
  });
  await openMyDesigns(page, account);

  await getButton(page, 'Options for Weekend offer').click();
  await getButton(page, 'Copy in another language').click();
  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await expect(page.getByText(`“${OWN_TEXT}”`)).toBeVisible({ timeout: PREVIEW_TIMEOUT_MS });
  await getButton(page, 'Make copy and edit text').click();

  await expect(page.getByRole('textbox', { name: /your own text/ })).toHaveValue(/^Open till 11/);
  const copy = await waitForSyncedDesign(account, ({ id }) => id !== design.id);
  expect(joinTexts(copy)).toContain(OWN_TEXT);
  expect(joinTexts(copy)).toMatch(DEVANAGARI_PATTERN);
});

test('an AI poster is written again in another language with its price, for no credits', async ({
  page,
}) => {
  const account = await createAccount();
  await buyProduct(account, 'credits-20');
  await signIn(page, account.mobileNumber);
  await openTab(page, 'Create with AI');
  await page.getByRole('textbox', { name: 'Describe your poster' }).fill('Thali at ₹149 on Sunday');
  await getButton(page, 'Make 4 posters, 4 credits').click();
  await getButton(page, 'Open in editor').click();

  await getButton(page, 'Language').click();
  await expect(page.getByRole('img', { name: 'Copy' })).toBeVisible({
    timeout: PREVIEW_TIMEOUT_MS,
  });
  await page.getByRole('button', { name: /^Make copy/ }).click();

  const copy = await waitForSyncedDesign(account, (design) => design.layersJson?.language === 'hi');
  expect(joinTexts(copy)).toContain('₹149');
  expect(joinTexts(copy)).toContain('रविवार');
  expect(await account.callApi('GET', '/credits')).toMatchObject({ balance: 16 });
});
