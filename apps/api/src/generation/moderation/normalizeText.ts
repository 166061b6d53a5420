/** Characters with two common encodings, which NFKC leaves apart. */
const VARIANTS: Record<string, string> = {
  '\u0901': '\u0902',
  ൺ: 'ണ്',
  ൻ: 'ന്',
  ർ: 'ര്',
  ൽ: 'ല്',
  ൾ: 'ള്',
  ي: 'ی',
  ك: 'ک',
  ه: 'ہ',
};

const VARIANT_PATTERN = new RegExp(Object.keys(VARIANTS).join('|'), 'gu');

// Zero-width characters, nuktas, Arabic vowel marks and the tatweel.
const OPTIONAL_CHARACTER_PATTERN =
  /\p{Default_Ignorable_Code_Point}|\u093C|\u09BC|\u0A3C|\u0ABC|\u0B3C|[\u064B-\u0652]|\u0640/gu;

// Four or more single Latin letters, as in "w.o.r.d".
const SPACED_LETTERS_PATTERN = /(?<![\p{L}\p{N}'’])[a-z](?:[ ._-][a-z](?![\p{L}\p{N}])){3,}/gu;

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;

/** Gives the ways of typing one word the same characters. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(OPTIONAL_CHARACTER_PATTERN, '')
    .replace(VARIANT_PATTERN, (character) => VARIANTS[character] ?? character)
    .replace(SPACED_LETTERS_PATTERN, (letters) => letters.replace(/[^a-z]/g, ''));
}

/** Puts one space around each word, so that `includes` matches whole words and phrases. */
export function toSpacedWords(text: string): string {
  return ` ${(normalizeText(text).match(WORD_PATTERN) ?? []).join(' ')} `;
}
