import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** The other rules concern HTML documents, such as landmarks and keyboard focus. */
const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-required-attr',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'empty-heading',
  'label',
  'link-name',
  // VoiceOver cannot reach a control inside another.
  'nested-interactive',
  'role-img-alt',
];

/** Poster artwork and covered screens are hidden from screen readers. */
const HIDDEN_SELECTOR = '[aria-hidden=true]';

/** Runs in the page. Describes each control without a role, or smaller than 44×44. */
function listControlFaults(root: Element, hiddenSelector: string): string[] {
  const MIN_TARGET_SIZE = 44;
  const ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'];
  const ELEMENT_SELECTOR = 'button, input, textarea';
  const selector = [ELEMENT_SELECTOR, '[tabindex="0"]', ...ROLES.map((role) => `[role=${role}]`)];

  return [...root.querySelectorAll<HTMLElement>(selector.join())]
    .filter((control) => control.checkVisibility() && !control.closest(hiddenSelector))
    .flatMap((control) => {
      const { offsetWidth, offsetHeight, ariaLabel, textContent } = control;
      const name = ariaLabel ?? textContent;
      if (!control.matches(`[role], ${ELEMENT_SELECTOR}`)) {
        return [`"${name}" has no role`];
      }
      // WCAG exempts a link inside a sentence.
      const isInline = getComputedStyle(control).display === 'inline';
      // A layer has the size that the user gave it. Its row in Layers is the large target.
      const isLayer = control.closest('[data-testid=editor-canvas]') !== null;
      const isSmall = Math.min(offsetWidth, offsetHeight) < MIN_TARGET_SIZE;
      return isSmall && !isInline && !isLayer
        ? [`"${name}" is ${offsetWidth}×${offsetHeight}`]
        : [];
    });
}

/** Describes the faults in roles, names, target sizes and contrast of the top sheet or the screen. */
export async function listAccessibilityFaults(page: Page): Promise<string[]> {
  const dialogCount = await page.locator('[role=dialog]').count();
  const rootSelector = dialogCount > 0 ? '[role=dialog]' : 'body';
  // Otherwise axe takes a poster's clipped part for the background of the text next to it.
  const styleTag = await page.addStyleTag({ content: `${HIDDEN_SELECTOR} { visibility: hidden }` });
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page for each analysis, to support cross-origin frames.
    .setLegacyMode()
    .options({ resultTypes: ['violations'], selectors: false })
    .withRules(AXE_RULES)
    .include(rootSelector)
    .exclude(HIDDEN_SELECTOR)
    .analyze();
  await styleTag.evaluate((element: Element) => element.remove());
  const axeFaults = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, any }) => `${id}: ${any[0]?.message ?? ''} ${html}`),
  );
  const root = page.locator(rootSelector).last();
  return [...axeFaults, ...(await root.evaluate(listControlFaults, HIDDEN_SELECTOR))];
}
