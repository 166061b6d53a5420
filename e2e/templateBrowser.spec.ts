import { expect, test, type Locator, type Page } from '@playwright/test';

import type { TemplatePage } from '../apps/mobile/src/api/types';
import { createAccount, signIn } from './support/account';
import { getButton } from './support/locators';

function getSearchField(page: Page): Locator {
  return page.getByRole('searchbox', { name: 'Search templates' });
}

function getGrid(page: Page): Locator {
  return page.getByTestId('template-grid');
}

function getResultCount(page: Page): Locator {
  return getGrid(page).getByText(/^[\d,]+ templates in /);
}

/** Resolves with the next list response whose query string has the parameter `name`. */
async function waitForTemplatePage(page: Page, name: string): Promise<TemplatePage> {
  const response = await page.waitForResponse((candidate) => {
    const { pathname, searchParams } = new URL(candidate.url());
    const isListRequest = candidate.request().method() === 'GET' && pathname === '/templates';
    return isListRequest && searchParams.has(name);
  });
  return response.json();
}

function getFirstPreview(page: Page, { items }: TemplatePage): Locator {
  return getGrid(page).locator(`img[src$="${items[0]!.previewUrl}"]`);
}

async function selectFilter(page: Page, chipName: string, optionName: RegExp): Promise<void> {
  await getButton(page, chipName).click();
  await page.getByRole('radio', { name: optionName }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test.beforeEach(async ({ page }) => {
  await signIn(page, (await createAccount()).mobileNumber);
  await getButton(page, 'Search offers, festivals, wishes').click();
  await expect(getResultCount(page)).toBeVisible();
});

test("Home's search field opens the browser ready for typing", async ({ page }) => {
  await expect(getSearchField(page)).toBeFocused();
});

for (const searchText of ['deepavali', 'दिवाली', 'diwalli']) {
  test(`searching for "${searchText}" shows Diwali templates`, async ({ page }) => {
    const response = waitForTemplatePage(page, 'query');

    await getSearchField(page).fill(searchText);

    const results = await response;
    expect(results.items[0]!.occasionId).toMatch(/^(diwali|tamil-deepavali)$/);
    await expect(getFirstPreview(page, results)).toBeInViewport();
  });
}

test('the language filter shows templates in that language', async ({ page }) => {
  await selectFilter(page, 'Language', /^Tamil/);

  await expect(getResultCount(page)).toHaveText(/in Tamil$/);
  await expect(getGrid(page).getByRole('button').first()).toHaveAccessibleName(/\p{Script=Tamil}/u);
});

test('a restaurant gets the Diwali templates that suit any business', async ({ page }) => {
  await selectFilter(page, 'Category', /^Restaurant/);
  await selectFilter(page, 'Occasion', /^Diwali/);

  await expect(getResultCount(page)).toHaveText(/that suit any business$/);
  await expect(getGrid(page).getByRole('button', { name: 'Diwali' }).first()).toBeVisible();
});

test('scrolling loads the second page', async ({ page }) => {
  const response = waitForTemplatePage(page, 'cursor');

  await getGrid(page).hover();
  await page.mouse.wheel(0, 3000);

  const secondPage = await response;
  expect(secondPage.items).toHaveLength(30);
  await expect(getFirstPreview(page, secondPage)).toBeInViewport();
});

test('a changed filter returns to the top', async ({ page }) => {
  await getGrid(page).hover();
  await page.mouse.wheel(0, 1500);
  await expect(getResultCount(page)).not.toBeInViewport();
  const response = waitForTemplatePage(page, 'aspect');

  await selectFilter(page, 'Size', /^Story/);

  await expect(getFirstPreview(page, await response)).toBeInViewport();
  await expect(getResultCount(page)).toBeInViewport();
});

test('"Clear filters" leaves the empty state for the whole catalog', async ({ page }) => {
  const fullCount = await getResultCount(page).innerText();
  await selectFilter(page, 'Price', /^Premium/);
  await getSearchField(page).fill('zzqxv');
  await expect(page.getByText('No templates match')).toBeVisible();

  await getButton(page, 'Clear filters').click();

  await expect(getSearchField(page)).toHaveValue('');
  await expect(getResultCount(page)).toHaveText(fullCount);
});
