import type { Locator, Page } from '@playwright/test';

export function getCanvas(page: Page): Locator {
  return page.getByTestId('editor-canvas');
}

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getRestaurantRow(page: Page): Locator {
  return page.getByTestId('row-For restaurants');
}

/** Templates share titles, so this is the first card with `name` in Home's restaurant row. */
export function getRestaurantCard(page: Page, name: string): Locator {
  return getRestaurantRow(page).getByRole('button', { name, exact: true }).first();
}
