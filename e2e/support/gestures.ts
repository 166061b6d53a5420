import type { Locator, Page } from '@playwright/test';

export const DRAG_STEP_COUNT = 12;

export async function dragBy(page: Page, target: Locator, x: number, y: number): Promise<void> {
  const box = (await target.boundingBox())!;
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + x, start.y + y, { steps: DRAG_STEP_COUNT });
  await page.mouse.up();
}
