import { readFileSync } from 'node:fs';

import { expect, type Locator, type Page } from '@playwright/test';
import { LANGUAGES } from '@toran/design';

import type { InterfaceLanguage } from '../../apps/mobile/src/i18n/languages';
import { listClippedLabels } from './clippedLabels';

type Role = Parameters<Page['getByRole']>[0];

export type LabelWalk = {
  language: InterfaceLanguage;
  getText: (key: string) => string;
  /** Finds a control by the translation key of its name. A placeholder matches any text. */
  find: (role: Role, key: string) => Locator;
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
/** Longer than the transitions of screens and sheets. */
const TRANSITION_MS = 450;

/** Returns undefined if the files of `language` have no text at `key`. */
function readText(language: InterfaceLanguage, key: string): string | undefined {
  const [namespace, ...names] = key.split('.');
  const filePath = language === 'en' ? `en/${namespace}` : `translations/${language}`;
  const url = new URL(`../../apps/mobile/src/i18n/${filePath}.json`, import.meta.url);
  const content = JSON.parse(readFileSync(url, 'utf8'));
  return names.reduce(
    (parent, name) => parent?.[name],
    language === 'en' ? content : content[String(namespace)],
  );
}

function toNamePattern(text: string): RegExp {
  const literals = text.split(/\{\{.+?\}\}/).map((part) => part.replace(/[$(-+.?[-^{|}]/g, '\\$&'));
  return new RegExp(`^${literals.join('.+')}(,|$)`);
}

export function createLabelWalk(page: Page, language: InterfaceLanguage): LabelWalk {
  const labelPattern = `\\p{Script=${UNICODE_SCRIPT_NAMES[LANGUAGES[language].script]}}`;
  const faults: string[] = [];

  function getText(key: string): string {
    const text = readText(language, key) ?? readText('en', key);
    if (text === undefined) {
      throw new Error(`No translation has the key "${key}"`);
    }
    return text;
  }

  function find(role: Role, key: string): Locator {
    return page.getByRole(role, { name: toNamePattern(getText(key)) }).last();
  }

  async function inspect(screenName: string): Promise<void> {
    await page.waitForTimeout(TRANSITION_MS);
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
