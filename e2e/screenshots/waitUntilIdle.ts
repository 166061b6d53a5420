import type { Page } from '@playwright/test';

import type { Network } from './network';

/** Longer than the app's debounce delays and image transitions. */
const QUIET_PERIOD_MS = 350;
const IDLE_TIMEOUT_MS = 30_000;

/** Runs in the page. Returns true if nothing changed for `periodMs`, and nothing is loading. */
async function isPageIdle(periodMs: number): Promise<boolean> {
  let hasChanged = false;
  const observer = new MutationObserver(() => (hasChanged = true));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  await new Promise((resolve) => setTimeout(resolve, periodMs));
  await new Promise(requestAnimationFrame);
  observer.disconnect();
  // A lazy image does not load while it is outside the viewport or on a covered screen.
  const isLoading = [...document.images].some((image) => {
    const { top, bottom, left, right } = image.getBoundingClientRect();
    const isInViewport = bottom > 0 && right > 0 && top < innerHeight && left < innerWidth;
    return !image.complete && isInViewport && image.checkVisibility();
  });
  const isBuffering = [...document.querySelectorAll('video')].some(
    (video) => video.readyState < video.HAVE_CURRENT_DATA,
  );
  return !hasChanged && !isLoading && !isBuffering && document.fonts.status === 'loaded';
}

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
    const isIdle = await page.evaluate(isPageIdle, QUIET_PERIOD_MS);
    const isBusy = !allowsIndicators && (await page.evaluate(hasLoadingIndicator));
    if (isIdle && !isBusy && !hadPendingRequests && !network.hasPendingRequests()) {
      return true;
    }
  }
  return false;
}
