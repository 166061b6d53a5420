import type { Page } from '@playwright/test';

/** Longer than the app's debounce delays and image transitions. */
const QUIET_PERIOD_MS = 350;

/** Runs in the page. Returns true if nothing changed for `periodMs`, and nothing is loading. */
async function isDocumentIdle(periodMs: number): Promise<boolean> {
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

export function isPageIdle(page: Page): Promise<boolean> {
  return page.evaluate(isDocumentIdle, QUIET_PERIOD_MS);
}
