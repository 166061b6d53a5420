import { randomUUID } from 'node:crypto';

import { expect, test, type Page } from '@playwright/test';

import type { ChatExchange, TemplatePage } from '../apps/mobile/src/api/types';
import {
  buyProduct,
  createAccount,
  signIn,
  signInToApi,
  type TestAccount,
} from './support/account';
import { waitForSyncedDesign } from './support/designs';
import { FAILING_PROMPT } from './support/failingPrompt';
import { getButton, getCanvas } from './support/locators';
import { openTab } from './support/navigation';

const PROMPT = 'Masala dosa at ₹49 this Sunday';
/** A seeded test login. Every pack and every cost is even, so no purchase leads to its balance. */
const THREE_CREDIT_NUMBER = '9000000002';
const PACK_SIZE = 20;
const AI_JOB_COST = 4;

/** Buys a pack, and spends it down to `balance` on premium templates. */
async function createAccountWithBalance(balance: number): Promise<TestAccount> {
  const account = await createAccount();
  await buyProduct(account, 'credits-20');
  const { items } = await account.callApi<TemplatePage>('GET', '/templates?tier=premium');
  const { id, creditCost } = items[0]!;
  for (let remaining = PACK_SIZE; remaining > balance; remaining -= creditCost) {
    await account.callApi('POST', `/templates/${id}/unlock`, {
      designId: randomUUID(),
      brandKitId: null,
    });
  }
  return account;
}

async function openCreateWithAi(page: Page, mobileNumber: string): Promise<void> {
  await signIn(page, mobileNumber);
  await openTab(page, 'Create with AI');
}

async function requestPosters(page: Page, mobileNumber: string, prompt: string): Promise<void> {
  await openCreateWithAi(page, mobileNumber);
  await page.getByRole('textbox', { name: 'Describe your poster' }).fill(prompt);
  await getButton(page, 'Make 4 posters, 4 credits').click();
}

test('4. Insufficient credits: a balance of 3 is offered the Store, and no job is created', async ({
  page,
}) => {
  const callApi = await signInToApi(THREE_CREDIT_NUMBER);

  await requestPosters(page, THREE_CREDIT_NUMBER, PROMPT);

  await expect(page.getByRole('heading', { name: 'You need 1 more credit' })).toBeVisible();
  await getButton(page, 'Open Store').click();
  await expect(page.getByRole('heading', { name: 'Store' })).toBeVisible();
  expect(await callApi('GET', '/ai/jobs')).toMatchObject({ items: [] });
});

test('5. AI generation: four results appear, and a balance of 10 becomes 6', async ({ page }) => {
  const account = await createAccountWithBalance(10);

  await requestPosters(page, account.mobileNumber, PROMPT);

  const results = page.getByRole('radio', { name: /^Poster \d/ });
  await expect(results).toHaveCount(4);
  for (const result of await results.all()) {
    await expect(result.locator('img').first()).toHaveJSProperty('naturalWidth', 480);
    await expect(result.getByText('Sample Cafe')).toBeVisible();
  }
  await expect(getButton(page, '6 credits')).toBeVisible();

  await results.nth(1).click();
  await getButton(page, 'Open in editor').click();
  await expect(getCanvas(page)).toContainText('₹49');
  await getButton(page, 'Save draft').click();
  await waitForSyncedDesign(account, ({ source }) => source === 'ai');
});

test('6. AI failure refund: the balance returns, and the history has a refund', async ({
  page,
}) => {
  const account = await createAccountWithBalance(PACK_SIZE);

  await requestPosters(page, account.mobileNumber, FAILING_PROMPT);

  await expect(page.getByRole('heading', { name: '4 credits refunded' })).toBeVisible();
  await expect(getButton(page, `${PACK_SIZE} credits`)).toBeVisible();
  await getButton(page, 'Back').click();
  await openTab(page, 'Profile');
  await getButton(page, 'Credit history').click();
  await expect(page.getByRole('listitem')).toContainText([
    `RefundAI posters failed: ${FAILING_PROMPT}+${AI_JOB_COST}`,
    `AI posters${FAILING_PROMPT}−${AI_JOB_COST}`,
  ]);
});

test("the Assistant's headline opens in a template", async ({ page }) => {
  const account = await createAccountWithBalance(PACK_SIZE);
  await openCreateWithAi(page, account.mobileNumber);
  await getButton(page, 'Ask AI Assistant').click();
  const response = page.waitForResponse(
    (candidate) =>
      candidate.request().method() === 'POST' && candidate.url().endsWith('/assistant/messages'),
  );

  await getButton(page, 'My weekdays are slow').click();
  const { reply }: ChatExchange = await (await response).json();
  const headline = reply.suggestions.find(({ kind }) => kind === 'headline')!.text;
  await getButton(page, `Use: ${headline}`).click();

  const design = await waitForSyncedDesign(account);
  const lines = design.layersJson.scenes[0]!.layers.flatMap((layer) =>
    layer.kind === 'text' && layer.role === 'headline' ? layer.text : [],
  );
  expect(lines.join(' ')).toBe(headline);
  expect(reply.templates.map(({ id }) => id)).toContain(design.templateId);
});
