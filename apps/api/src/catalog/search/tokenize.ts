import { convertDigitsToAscii } from '../../schemas/typedInput';

/** Joiners, apostrophes, Latin accents, nuktas, and Arabic vowel marks and elongation. */
const IGNORED_PATTERN =
  /[\p{Cf}'’ـ]|[\u0300-\u036F\u064B-\u065F\u0670]|[\u093C\u09BC\u0A3C\u0ABC\u0B3C]/gu;

/** Marks belong to a word: Indic vowel signs are not letters. */
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

/** Letters that differ between keyboards, or that people use for each other. */
const EQUIVALENT_LETTERS: Record<string, string> = {
  '\u0901': '\u0902', // Devanagari candrabindu: anusvara
  ৰ: 'র',
  ي: 'ی',
  ى: 'ی',
  ك: 'ک',
  ه: 'ہ',
  ൺ: 'ണ്',
  ൻ: 'ന്',
  ർ: 'ര്',
  ൽ: 'ല്',
  ൾ: 'ള്',
};

const EQUIVALENT_LETTER_PATTERN = new RegExp(Object.keys(EQUIVALENT_LETTERS).join('|'), 'gu');

/** Splits `text` into words, spelled so that different ways of typing a word are equal. */
export function tokenize(text: string): string[] {
  const normalizedText = convertDigitsToAscii(text.normalize('NFKD'))
    .toLowerCase()
    .replace(IGNORED_PATTERN, '')
    .replace(EQUIVALENT_LETTER_PATTERN, (letter) => EQUIVALENT_LETTERS[letter] ?? letter);
  return normalizedText.match(WORD_PATTERN) ?? [];
}
