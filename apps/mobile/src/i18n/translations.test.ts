import { i18n } from '.';
import appConfig from '../../app.json';
import { listProblems, readTexts } from '../../scripts/translationProblems';
import { INTERFACE_LANGUAGES } from './languages';

test.each(INTERFACE_LANGUAGES.slice(1))('%s has every English text, translated', (language) => {
  expect(listProblems(readTexts('en'), readTexts(language), language)).toEqual([]);
});

test('the app config has permission texts for every interface language', () => {
  expect(Object.keys(appConfig.expo.locales)).toEqual(INTERFACE_LANGUAGES);
});

test('every English plural has a singular form', () => {
  const keys = Object.keys(readTexts('en'));
  const singularKeys = keys
    .filter((key) => key.endsWith('_other'))
    .map((key) => key.replace(/other$/, 'one'));

  expect(keys).toEqual(expect.arrayContaining(singularKeys));
});

test('a number has Latin digits and Indian grouping in Bengali', () => {
  const options = { lng: 'bn', defaultValue: '{{total, number}}', total: 123456 };

  expect(i18n.t('missingKey', options)).toBe('1,23,456');
});

test.each([
  ['a missing key', { save: 'Save' }, {}, 'save: missing "Save"'],
  ['an extra key', {}, { save: 'सहेजें' }, 'save: extra key'],
  ['English text', { save: 'Save' }, { save: 'Save' }, 'save: untranslated "Save"'],
  ['another script', { save: 'Save' }, { save: 'சேமி' }, 'save: untranslated "சேமி"'],
  ['an empty text', { quality: 'HD' }, { quality: '' }, 'quality: untranslated ""'],
  ['a missing plural form', { day_other: 'days' }, { day_other: 'दिन' }, 'day_one: missing "days"'],
  [
    'a renamed placeholder',
    { edit: 'Edit {{name}}' },
    { edit: '{{title}} बदलें' },
    'edit: expected placeholders [{{name}}], found [{{title}}]',
  ],
  [
    'a lost tag',
    { terms: '<link>Terms</link>' },
    { terms: '<link>शर्तें' },
    'terms: expected placeholders [</link> <link>], found [<link>]',
  ],
])('%s is reported', (_description, english, hindi, expectedProblem) => {
  expect(listProblems(english, hindi, 'hi')).toEqual([expectedProblem]);
});

test.each(['HD', 'MP4 · {{duration}}', 'name@example.com'])('"%s" needs no translation', (text) => {
  expect(listProblems({ text }, { text }, 'hi')).toEqual([]);
});
