// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Holds the interface text. The poster language is a separate setting of the profile. */
export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native draws strings as text, so HTML escaping would only corrupt users' names.
  interpolation: { escapeValue: false },
});

// Indian digit grouping. The locales of Bengali and Marathi would also change the digits.
i18n.services.formatter?.add('number', (value: number) => value.toLocaleString('en-IN'));
