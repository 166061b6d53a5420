import { BLOCKED_WORD_LIST } from './blockedWordList';
import { isBlockedEnglishWord } from './englishWords';
import { normalizeText, toSpacedWords } from './normalizeText';

const BLOCKED_PHRASES = Object.values(BLOCKED_WORD_LIST.words).flat().map(toSpacedWords);
const ALLOWED_PHRASES = BLOCKED_WORD_LIST.allowedPhrases.map((text) => toSpacedWords(text).trim());
const ALLOWED_PHRASE_PATTERN = new RegExp(`(?<= )(?:${ALLOWED_PHRASES.join('|')})(?= )`, 'gu');

// A word in which symbols replace letters, as in "w*rd".
const MASKED_WORD_PATTERN = /[a-z\d]*(?:[*!@$]+[a-z\d]+)+/g;

// A letter that is typed three or more times for emphasis.
const REPEATED_LETTER_PATTERN = /([\p{L}\p{M}])\1{2,}/gu;

function hasListedPhrase(spacedWords: string): boolean {
  const spellings = [spacedWords, spacedWords.replace(REPEATED_LETTER_PATTERN, '$1')];
  return spellings.some((spelling) => BLOCKED_PHRASES.some((phrase) => spelling.includes(phrase)));
}

/** `obscenity` reads digits as letters, which would refuse a model number such as "F4K". */
function isMostlyLetters(word: string): boolean {
  return word.replace(/\d/g, '').length >= 3;
}

/** Matches whole words of all 13 languages, whichever language `text` is in. */
export function hasBlockedWord(text: string): boolean {
  const spacedWords = toSpacedWords(text);
  const words = [
    ...spacedWords.replace(ALLOWED_PHRASE_PATTERN, '').split(' '),
    ...(normalizeText(text).match(MASKED_WORD_PATTERN) ?? []),
  ];
  return hasListedPhrase(spacedWords) || words.filter(isMostlyLetters).some(isBlockedEnglishWord);
}
