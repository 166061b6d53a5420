import { test } from '@playwright/test';

import { listAccessibilityFaults } from '../support/accessibility';
import { listClippedLabels } from '../support/clippedLabels';
import { createAppDriver, type AppDriver } from './appDriver';
import { AREAS, getScenes } from './areas';
import { formatViewport, getScreenshotPath, writeCaptures, type Capture } from './captureRecords';
import { VARIANTS, VIEWPORTS, type Variant } from './variants';
import { waitUntilIdle } from './waitUntilIdle';

const LABEL_PATTERN = '\\S';
const IN_PROGRESS_STATE_PATTERN = /loading|running|queued|rendering/i;
const USER_TEXT_PREFIX_LENGTH = 12;

/** A user's own text may end in an ellipsis, and a word wider than the screen has to break. */
function isExpectedClipping(finding: string, variant: Variant): boolean {
  const { brandKit, otherBrandNames, designTitles, prompt, email } = variant;
  const hasUserText = [brandKit.name, ...otherBrandNames, ...designTitles, prompt, email].some(
    (text) => finding.includes(text.slice(0, USER_TEXT_PREFIX_LENGTH)),
  );
  return hasUserText && !finding.endsWith('overflows');
}

async function captureViewports(
  app: AppDriver,
  name: string,
  reachState?: () => Promise<void>,
): Promise<Capture> {
  const { page, variant, network } = app;
  const findings: string[] = [];
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await reachState?.();
    const isInProgress = IN_PROGRESS_STATE_PATTERN.test(name) || network.hasHeldRequests();
    const isIdle = await waitUntilIdle(page, network, { allowsIndicators: isInProgress });
    await page.screenshot({ path: getScreenshotPath(variant.name, viewport, name) });
    const faults = [
      ...(isIdle ? [] : ['was still loading or moving']),
      ...(await page.evaluate(listClippedLabels, LABEL_PATTERN)),
    ].filter((fault) => !isExpectedClipping(fault, variant));
    faults.push(...(await listAccessibilityFaults(page)));
    findings.push(...faults.map((fault) => `${formatViewport(viewport)} ${fault}`));
  }
  await page.setViewportSize(VIEWPORTS[0]);
  return { name, findings };
}

for (const [areaName, area] of Object.entries(AREAS)) {
  for (const variant of VARIANTS) {
    test.describe(`${areaName} ${variant.name}`, () => {
      test.use({ locale: `${variant.language}-IN`, viewport: VIEWPORTS[0] });

      for (const [sceneName, runScene] of Object.entries(getScenes(area, variant))) {
        test(sceneName, async ({ page }) => {
          const captures: Capture[] = [];
          const app = await createAppDriver(page, variant, async (driver, name, reachState) => {
            captures.push(await captureViewports(driver, name, reachState));
            await writeCaptures({ areaName, variantName: variant.name, sceneName }, captures);
          });

          await runScene(app);

          await page.unrouteAll({ behavior: 'ignoreErrors' });
        });
      }
    });
  }
}
