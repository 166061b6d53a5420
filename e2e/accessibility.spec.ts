import { expect, test } from '@playwright/test';

import { createAppDriver } from './screenshots/appDriver';
import { VARIANTS, VIEWPORTS } from './screenshots/variants';
import { listAccessibilityFaults } from './support/accessibility';

test.use({ viewport: VIEWPORTS[0] });

test('the main screens have roles, names, 44-point targets and enough contrast', async ({
  page,
}) => {
  test.slow();
  const app = await createAppDriver(page, VARIANTS[0], async ({ waitUntilIdle }, name) => {
    await waitUntilIdle();
    expect.soft(await listAccessibilityFaults(page), name).toEqual([]);
  });

  await app.launch({ hasDesigns: true });
  await app.find('button', 'home.today.editLabel').waitFor();
  await app.capture('Home');
  for (const tabName of ['CreateWithAi', 'Profile', 'MyDesigns']) {
    await app.openTab(tabName);
    await app.capture(tabName);
  }
  await app.openDesign('poster');
  await app.capture('Editor');
  await app.captureSheet('editor.export', 'Export sheet');
});

test('the accessibility check reports each kind of fault', async ({ page }) => {
  await page.setContent(`
    <button style="width: 44px; height: 44px"></button>
    <p style="color: #999">Faint</p>
    <div tabindex="0">Plain</div>
    <button style="width: 44px; height: 43px">Low</button>
    <button style="width: 44px; height: 44px">OK</button>`);

  expect(await listAccessibilityFaults(page)).toEqual([
    expect.stringContaining('button-name'),
    expect.stringContaining('color-contrast'),
    '"Plain" has no role',
    '"Low" is 44×43',
  ]);
});
