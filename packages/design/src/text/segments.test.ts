import { expect, test } from 'vitest';

import { listMissingCharacters } from '../../test/fontFiles';
import { listRuns } from '../../test/layoutSample';
import { LANGUAGE_CODES, LANGUAGES } from '../languages';
import { hasGlyphs } from './fontCoverage';
import { FONT_IDS, FONTS } from './fonts';
import { listFontsForScript, SCRIPT_FONTS } from './scriptFonts';
import { detectScript } from './scripts';

function listRunTexts(text, style) {
  return listRuns(text, style).map((run) => run.text.replace(/\u00a0/g, ' '));
}

test('an English word is one complete run in any font', () => {
  for (const fontId of FONT_IDS) {
    const runs = listRuns('English', { fontId });

    expect(runs).toHaveLength(1);
    expect(runs.flatMap(listMissingCharacters)).toEqual([]);
  }
});

test.each(LANGUAGE_CODES.filter((code) => code !== 'en'))(
  'a word in %s is one complete run of its script in any font',
  (code) => {
    const { nativeName, script } = LANGUAGES[code];

    for (const fontId of FONT_IDS) {
      const runs = listRuns(nativeName, { fontId });

      expect(runs.map((run) => [run.text, FONTS[run.fontId].script])).toEqual([
        [nativeName, script],
      ]);
      expect(runs.flatMap(listMissingCharacters)).toEqual([]);
    }
  },
);

test.each(LANGUAGE_CODES)('a letter that a font of %s lacks is drawn in its Noto font', (code) => {
  const { script } = LANGUAGES[code];
  const { noto } = SCRIPT_FONTS[script];
  const letters = Array.from({ length: 0x1000 }, (_, codePoint) => String.fromCodePoint(codePoint))
    .filter((letter) => /\p{L}/u.test(letter) && detectScript(letter) === script)
    .filter((letter) => hasGlyphs(noto, letter));
  expect(letters.length).toBeGreaterThan(30);

  for (const fontId of listFontsForScript(script)) {
    const runs = letters.flatMap((letter) => listRuns(letter, { fontId }));

    expect(runs.filter((run) => run.fontId !== fontId && run.fontId !== noto)).toEqual([]);
    expect(runs.flatMap(listMissingCharacters)).toEqual([]);
  }
});

test('one missing letter moves its whole word to the Noto font', () => {
  expect(listRuns('सेल कॻल', { fontId: 'rozha-one' })).toMatchObject([
    { text: 'सेल', fontId: 'rozha-one' },
    { text: 'कॻल', fontId: 'noto-sans-devanagari' },
  ]);
});

test.each([
  ['anton', 'baloo-tamil'],
  ['poppins-medium', 'anek-tamil'],
  ['poppins-bold', 'noto-sans-tamil'],
])('Tamil in a layer of %s keeps the style, in %s', (fontId, expectedFontId) => {
  expect(listRuns('சலுகை', { fontId })).toMatchObject([{ fontId: expectedFontId }]);
});

test.each(['पूर्ति में छूट', 'शिक्षा की नई किरण', 'கொண்டாட்டம்', 'क्\u200dष', 'അവന്\u200d', 'स्वागत है।'])(
  'the marks and conjuncts of %s stay in one run in any font',
  (text) => {
    for (const fontId of FONT_IDS) {
      expect(listRunTexts(text, { fontId })).toEqual([text]);
    }
  },
);

test.each(FONT_IDS)('சலுகை ₹499 OFF ★ 🎉 has no missing glyph in %s', (fontId) => {
  const runs = listRuns('சலுகை ₹499 OFF ★ 🎉', { fontId });

  expect(runs.flatMap((run) => run.text.match(/\S/gu)).join('')).toBe('சலுகை₹499OFF★🎉');
  expect(runs.flatMap(listMissingCharacters)).toEqual([]);
});

test.each([...'★✓☎→•–“”…©™₹'])('the symbol %s comes from a bundled text font', (symbol) => {
  const [run] = listRuns(symbol, { fontId: 'great-vibes' });

  expect(run.fontId).not.toBe('emoji');
  expect(listMissingCharacters(run)).toEqual([]);
});

test.each(['👨‍👩‍👧', '🙏🏽', '🇮🇳', '❤️', '1️⃣'])('the emoji sequence %s is one run', (emoji) => {
  expect(listRuns(`Sale${emoji}`)).toMatchObject([
    { text: 'Sale' },
    { text: emoji, fontId: 'emoji' },
  ]);
});

test('a variation selector left by a deleted emoji does not change the font of a word', () => {
  expect(listRuns('Sale\ufe0f')).toMatchObject([{ fontId: 'poppins-bold' }]);
});

test('Urdu words run from right to left around Latin words', () => {
  expect(listRunTexts('آج Big Sale ہے')).toEqual(['ہے', 'Big Sale', 'آج']);
});

test.each([
  ['رابطہ +91 90000 00012 پر', ['پر', '+91 90000 00012', 'رابطہ']],
  ['رابطہ ۹۰۰۰۰ ۰۰۰۱۲ پر', ['پر', '۹۰۰۰۰ ۰۰۰۱۲', 'رابطہ']],
  ['رابطہ 90000 00012۔', ['۔', '90000 00012', 'رابطہ']],
  ['فون:+91 90000 00012', ['+91 90000 00012', 'فون:']],
  ['فون:90000-00012', ['90000-00012', 'فون:']],
  ['قیمت:1,499.50', ['1,499.50', 'قیمت:']],
  ['رعایت:50%', ['50%', 'رعایت:']],
])('the digit groups of %s read from left to right', (text, expectedTexts) => {
  expect(listRunTexts(text, { fontId: 'noto-sans-arabic' })).toEqual(expectedTexts);
});
