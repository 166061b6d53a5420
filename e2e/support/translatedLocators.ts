import { readFileSync } from 'node:fs';

import type { Locator, Page } from '@playwright/test';

import type { InterfaceLanguage } from '../../apps/mobile/src/i18n/languages';

export type Role = Parameters<Page['getByRole']>[0];

export type TranslatedLocators = {
  getText: (key: string) => string;
  /** Finds a control by the translation key of its name. A placeholder matches any text. */
  find: (role: Role, key: string) => Locator;
};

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

export function createTranslatedLocators(
  page: Page,
  language: InterfaceLanguage,
): TranslatedLocators {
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

  return { getText, find };
}
