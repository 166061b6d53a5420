import { tokenize } from '../../catalog/search/tokenize';
import { BLOCKED_WORD_LIST } from './blockedWordList';
import { isBlockedEnglishWord } from './englishWords';

// A word in which symbols replace letters, as in "w*rd".
const MASKED_WORD_PATTERN = /[a-z\d]*(?:[*!@$]+[a-z\d]+)+/g;

// Four or more single letters, which remain of "w.o.r.d".
const SEPARATED_LETTERS_PATTERN = /\b[a-z](?: [a-z]\b){3,}/g;

// A letter that is typed three or more times for emphasis.
const REPEATED_LETTER_PATTERN = /([\p{L}\p{M}])\1{2,}/gu;

/** Returns the normalized words of `text`, separated by single spaces. */
function normalizeWords(text: string): string {
  // `tokenize` drops apostrophes, which would turn "who're" into another word.
  return tokenize(text.replace(/['’]/g, ' '))
    .join(' ')
    .replace(SEPARATED_LETTERS_PATTERN, (letters) => letters.replaceAll(' ', ''));
}

/** `\b` knows only ASCII letters, so the pattern looks for spaces. */
function buildPhrasePattern(phrases: string[]): RegExp {
  return new RegExp(`(?<![^ ])(?:${phrases.map(normalizeWords).join('|')})(?![^ ])`, 'gu');
}

const BLOCKED_PHRASE_PATTERN = buildPhrasePattern(Object.values(BLOCKED_WORD_LIST.words).flat());
const ALLOWED_PHRASE_PATTERN = buildPhrasePattern(BLOCKED_WORD_LIST.allowedPhrases);

/** `obscenity` reads digits as letters, which would refuse a model number such as "F4K". */
function hasThreeLetters(word: string): boolean {
  return word.replace(/\d/g, '').length >= 3;
}

/** Matches whole words of all 13 languages, whichever language `text` is in. */
export function hasBlockedWord(text: string): boolean {
  const normalizedText = normalizeWords(text);
  const spellings = [normalizedText, normalizedText.replace(REPEATED_LETTER_PATTERN, '$1')];
  const words = [
    ...normalizedText.replace(ALLOWED_PHRASE_PATTERN, '').split(' '),
    ...(text.toLowerCase().match(MASKED_WORD_PATTERN) ?? []),
  ];
  return (
    spellings.some((spelling) => spelling.search(BLOCKED_PHRASE_PATTERN) !== -1) ||
    words.filter(hasThreeLetters).some(isBlockedEnglishWord)
  );
}
