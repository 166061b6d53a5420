import { fileURLToPath } from 'node:url';

import { expect, type Locator, type Page } from '@playwright/test';

import { signIn } from '../support/account';
import { emulateFontScale } from '../support/fontScale';
import {
  createTranslatedLocators,
  type Role,
  type TranslatedLocators,
} from '../support/translatedLocators';
import { interceptNetwork, type Network } from './network';
import { createSampleAccount, type AccountOptions, type SampleAccount } from './sampleData';
import type { Variant } from './variants';
import { waitUntilIdle } from './waitUntilIdle';

type TabName = 'Home' | 'CreateWithAi' | 'MyDesigns' | 'Profile';

/** Drives the app by translation keys, so that one scene runs in every language. */
export type AppDriver = TranslatedLocators & {
  page: Page;
  variant: Variant;
  network: Network;
  /** `name` is `<screen>-<state>`. `reachState` runs at each size, for a state that a resize ends. */
  capture: (name: string, reachState?: () => Promise<void>) => Promise<void>;
  /** Opens the app with the session of a new account. */
  launch: (options?: AccountOptions) => Promise<SampleAccount>;
  press: (key: string, role?: Role) => Promise<void>;
  goBack: () => Promise<void>;
  fill: (key: string, text: string) => Promise<void>;
  openTab: (name: TabName) => Promise<void>;
  /** Opens a design of `hasDesigns` from My Designs. */
  openDesign: (type: 'poster' | 'video') => Promise<void>;
  /** Presses a button, captures the sheet that it opens, and closes the sheet. */
  captureSheet: (key: string, name: string) => Promise<void>;
  closeSheet: () => Promise<void>;
  pickPhoto: (key: string) => Promise<void>;
  /** Scrolls the list under the centre of the screen. */
  scrollBy: (distance: number) => Promise<void>;
  /** Sets a value that a browser stand-in reads. */
  setStoredValue: (key: string, value: string) => Promise<void>;
  waitForText: (key: string) => Promise<void>;
  waitUntilIdle: () => Promise<boolean>;
};

export type Scene = (app: AppDriver) => Promise<void>;

export type Area = {
  /** These run in every variant. */
  filledScenes: Record<string, Scene>;
  otherScenes: Record<string, Scene>;
};

const PHOTO_URL = new URL('../../apps/mobile/assets/categories/restaurant.webp', import.meta.url);

/** Returns the longest part of `text` that has no placeholder. */
function getLongestLiteral(text: string): string {
  return text.split(/\{\{.+?\}\}/).sort((left, right) => right.length - left.length)[0]!;
}

/** `inspect` is called for each state that a scene reaches, and waits for the app to be idle. */
export async function createAppDriver(
  page: Page,
  variant: Variant,
  inspect: (app: AppDriver, name: string, reachState?: () => Promise<void>) => Promise<void>,
): Promise<AppDriver> {
  const { find, getText } = createTranslatedLocators(page, variant.language);
  const network = await interceptNetwork(page);
  if (variant.fontScale !== undefined) {
    await emulateFontScale(page, variant.fontScale);
  }
  const findText = (key: string): Locator =>
    page.getByText(getLongestLiteral(getText(key))).filter({ visible: true });

  const app: AppDriver = {
    page,
    variant,
    network,
    find,
    getText,
    capture: (name, reachState) => inspect(app, name, reachState),
    async launch(options) {
      const account = await createSampleAccount(variant, options);
      await signIn(page, account.mobileNumber);
      await page.getByRole('button').first().waitFor();
      return account;
    },
    press: (key, role = 'button') => find(role, key).click(),
    goBack: () => app.press('common.back'),
    fill: (key, text) => page.getByLabel(getText(key), { exact: true }).last().fill(text),
    openTab: (name) => app.press(`common.tabs.${name}`, 'tab'),
    async openDesign(type) {
      const name = variant.designTitles[type === 'poster' ? 0 : 2];
      await app.openTab('MyDesigns');
      await page.getByRole('button', { name, exact: true }).click();
      await find('button', 'editor.export').waitFor();
    },
    async captureSheet(key, name) {
      await app.press(key);
      await page.getByRole('dialog').waitFor();
      await app.capture(name);
      await app.closeSheet();
    },
    async closeSheet() {
      await app.waitUntilIdle();
      const dialogCount = await page.getByRole('dialog').count();
      // The backdrop shows above even the tallest sheet.
      await page.mouse.click(180, 2);
      await expect(page.getByRole('dialog')).toHaveCount(dialogCount - 1);
    },
    async pickPhoto(key) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.press(key)]);
      await chooser.setFiles(fileURLToPath(PHOTO_URL));
    },
    async scrollBy(distance) {
      await app.waitUntilIdle();
      const { width, height } = page.viewportSize()!;
      await page.mouse.move(width / 2, height / 2);
      await page.mouse.wheel(0, distance);
    },
    setStoredValue: (key, value) =>
      page.evaluate((entry) => localStorage.setItem(entry.key, entry.value), { key, value }),
    waitForText: (key) => findText(key).last().waitFor(),
    waitUntilIdle: () => waitUntilIdle(page, network),
  };
  return app;
}
