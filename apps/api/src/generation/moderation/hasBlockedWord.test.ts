import { expect, test } from 'vitest';
import { loadContent } from '../../catalog/content/loadContent';
import { BLOCKED_WORD_LIST } from './blockedWordList';
import { hasBlockedWord } from './hasBlockedWord';

function listStrings(value) {
  return typeof value === 'string' ? [value] : Object.values(value ?? {}).flatMap(listStrings);
}

test.each([
  'happy birthday Harshit',
  'Essex Tailors, Sussex Road',
  'Dickinson cocktail night with chicken breast',
  'Welcome Shital, Dikshit, Kshitij, Pornima, Titli, Ashit and Sushita',
  'hi, Gandhi Jayanti offer on Assam tea and mint chutney',
  'Analytics class near Wankhede, Scunthorpe and Cumbum',
  'Sofa cum bed and bib cock sale, Cock brand crackers',
  'Samsung A55, F4K and 5S models in stock',
  'Shito Ryu karate by Shitu',
  'Kung Fu classes, FK Motors, FAG bearings, car dicky repair',
  'Piles and anal fissure clinic, semen analysis, ABO test by finger prick',
  'Sex determination is not done here. Uni-sex salon, sexologist on call',
  'Nude lipstick, rapeseed and rape seed oil, grapes, niger seeds, shiitake',
  'Sabhi saree par 20% chut, bhari chhoot, 1 se 5 ke bich bich mein',
  'Maa shop ki randi, poori masala, kutti dosa, Maggi, gandu magu',
  'Ass. Manager wanted at Sunni Jamaat hall, Lanja',
  'Sizes S M L X, a b c d classes',
  "For those who're hungry",
  'सभी साड़ियों पर 20% छूट, लंडन टेलर्स, गांधी चौक',
  'అందరూ రండి',
  'பொங்கல் சிறப்பு விற்பனை',
])('"%s" is accepted', (text) => {
  expect(hasBlockedWord(text)).toBe(false);
});

test('no copy or name of the catalog is refused in any language', () => {
  const words = new Set(listStrings(loadContent().languageFiles).join(' ').split(/\s/));

  expect(hasBlockedWord([...words].join(' '))).toBe(false);
});

test.each([
  ['an English word', 'this shit is on sale'],
  ['an inflection', 'fucking great offer'],
  ['a doubled consonant before a suffix', 'shitty rivals'],
  ['a compound', 'motherfucker'],
  ['capitals and punctuation', 'Offer:PORN!!!'],
  ['digits for letters', 'sh1t sale'],
  ['a symbol for a letter', 'f*ck prices'],
  ['repeated letters', 'fuuuckkk'],
  ['separated letters', 'f.u.c.k prices'],
  ['a zero-width character', 'fu\u200Bck prices'],
  ['full-width letters', 'ｆｕｃｋ prices'],
  ['a blocked word beside an allowed phrase', 'sex education and sex videos'],
  ['a phrase', 'Call  girls available'],
  ['Hindi in Latin letters', 'padosi CHUTIYAAA hai'],
  ['Hindi without its nukta', 'भोसडीके आओ'],
  ['Hindi with a chandrabindu', 'गाँडू दुकान'],
  ['Malayalam with a joiner for a chillu', 'മൈരന്\u200D'],
  ['Urdu with Arabic letters', 'چوتيا'],
])('a text with %s is refused', (_description, text) => {
  expect(hasBlockedWord(text)).toBe(true);
});

test.each(Object.entries(BLOCKED_WORD_LIST.words))(
  'each listed word of %s is refused in a sentence',
  (_language, words) => {
    expect(words.filter((word) => !hasBlockedWord(`Sale, ${word}! 20% off`))).toEqual([]);
  },
);
