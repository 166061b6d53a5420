import { expect, type Page } from '@playwright/test';
import { LANGUAGES } from '@toran/design';

import type { InterfaceLanguage } from '../../apps/mobile/src/i18n/languages';
import { listClippedLabels } from './clippedLabels';
import { isPageIdle } from './pageIdle';
import { createTranslatedLocators, type Role, type TranslatedLocators } from './translatedLocators';

export type LabelWalk = TranslatedLocators & {
  language: InterfaceLanguage;
  /** Records the clipped labels of the screen, and saves its picture. */
  inspect: (screenName: string) => Promise<void>;
  /** Presses the control, and inspects what it opens. */
  open: (role: Role, key: string) => Promise<void>;
  /** Opens the sheet of a button, inspects it and closes it. */
  inspectSheet: (key: string) => Promise<void>;
  closeSheet: () => Promise<void>;
  goBack: () => Promise<void>;
  faults: string[];
};

const UNICODE_SCRIPT_NAMES = {
  latin: 'Latin',
  devanagari: 'Devanagari',
  tamil: 'Tamil',
  telugu: 'Telugu',
  kannada: 'Kannada',
  malayalam: 'Malayalam',
  bengali: 'Bengali',
  gujarati: 'Gujarati',
  gurmukhi: 'Gurmukhi',
};

export function createLabelWalk(page: Page, language: InterfaceLanguage): LabelWalk {
  const labelPattern = `\\p{Script=${UNICODE_SCRIPT_NAMES[LANGUAGES[language].script]}}`;
  const { getText, find } = createTranslatedLocators(page, language);
  const faults: string[] = [];

  async function inspect(screenName: string): Promise<void> {
    await expect.poll(() => isPageIdle(page), { message: `${screenName} is idle` }).toBe(true);
    const labels = await page.evaluate(listClippedLabels, labelPattern);
    faults.push(...labels.map((label) => `${screenName}: ${label}`));
    await page.screenshot({ path: `output/labels/${language}/${screenName}.png` });
  }

  async function open(role: Role, key: string): Promise<void> {
    await find(role, key).click();
    await inspect(key);
  }

  async function closeSheet(): Promise<void> {
    // The backdrop shows above even the tallest sheet.
    await page.mouse.click(180, 2);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }

  async function inspectSheet(key: string): Promise<void> {
    await open('button', key);
    await closeSheet();
  }

  const goBack = (): Promise<void> => find('button', 'common.back').click();
  return { language, getText, find, inspect, open, inspectSheet, closeSheet, goBack, faults };
}
