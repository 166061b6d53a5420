import type { Page } from '@playwright/test';

import { isPageIdle } from '../support/pageIdle';
import type { Network } from './network';

const IDLE_TIMEOUT_MS = 30_000;

/** Runs in the page. A spinner or a skeleton is a progress bar without a value. */
function hasLoadingIndicator(): boolean {
  const indicators = document.querySelectorAll('[role=progressbar]:not([aria-valuenow])');
  return [...indicators].some((indicator) => indicator.checkVisibility());
}

/**
 * Returns false if requests, images, fonts or layout are still in progress after the timeout.
 * Without `allowsIndicators`, it also waits for local work, which only a loading indicator shows.
 */
export async function waitUntilIdle(
  page: Page,
  network: Network,
  { allowsIndicators } = { allowsIndicators: true },
): Promise<boolean> {
  const deadline = Date.now() + IDLE_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const hadPendingRequests = network.hasPendingRequests();
    const isIdle = await isPageIdle(page);
    const isBusy = !allowsIndicators && (await page.evaluate(hasLoadingIndicator));
    if (isIdle && !isBusy && !hadPendingRequests && !network.hasPendingRequests()) {
      return true;
    }
  }
  return false;
}
