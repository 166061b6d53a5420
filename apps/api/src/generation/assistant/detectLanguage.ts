import type { LanguageCode } from '@toran/design';
import type { Token } from '../interpretation/tokens';

/** The first language of a script is its default. */
const LANGUAGES_BY_SCRIPT: [RegExp, LanguageCode[]][] = [
  [/\p{Script=Devanagari}/u, ['hi', 'mr']],
  [/[ৰৱ]/u, ['as']],
  [/র/u, ['bn']],
  [/\p{Script=Bengali}/u, ['bn', 'as']],
  [/\p{Script=Tamil}/u, ['ta']],
  [/\p{Script=Telugu}/u, ['te']],
  [/\p{Script=Kannada}/u, ['kn']],
  [/\p{Script=Malayalam}/u, ['ml']],
  [/\p{Script=Gurmukhi}/u, ['pa']],
  [/\p{Script=Gujarati}/u, ['gu']],
  [/\p{Script=Oriya}/u, ['or']],
  [/\p{Script=Arabic}/u, ['ur']],
];

const ROMANIZED_LANGUAGES: LanguageCode[] = ['hi', 'ta'];
const MIN_ROMANIZED_WORD_COUNT = 2;

/** Counts the words that `language` has and `otherLanguages` lack. Names of things do not count. */
function countOwnWords(
  tokens: Token[],
  language: LanguageCode,
  otherLanguages: LanguageCode[],
): number {
  const ownTokens = tokens.filter(({ tags }) => {
    const languages = tags
      .filter(({ section }) => !['product', 'occasion', 'language'].includes(section))
      .map((tag) => tag.language);
    return languages.includes(language) && !otherLanguages.some((id) => languages.includes(id));
  });
  return new Set(ownTokens.flatMap(({ key }) => key.split(' '))).size;
}

function detectLatinLanguage(tokens: Token[]): LanguageCode {
  const [best] = ROMANIZED_LANGUAGES.map((language) => ({
    language,
    wordCount: countOwnWords(tokens, language, ['en']),
  })).sort((first, second) => second.wordCount - first.wordCount);
  const minWordCount = Math.max(MIN_ROMANIZED_WORD_COUNT, countOwnWords(tokens, 'en', []) / 2);
  return best && best.wordCount >= minWordCount ? best.language : 'en';
}

/**
 * Returns the language that `text` is typed in; Hinglish is Hindi and Tanglish is Tamil.
 * `expectedLanguage` decides a tie, and a text without letters.
 */
export function detectLanguage(
  text: string,
  tokens: Token[],
  expectedLanguage: LanguageCode,
): LanguageCode {
  const [, candidates] = LANGUAGES_BY_SCRIPT.find(([pattern]) => pattern.test(text)) ?? [];
  if (!candidates) {
    return /[a-z]/i.test(text) ? detectLatinLanguage(tokens) : expectedLanguage;
  }
  const getScore = (language: LanguageCode): number => {
    const otherLanguages = candidates.filter((id) => id !== language);
    return (
      countOwnWords(tokens, language, otherLanguages) + (language === expectedLanguage ? 0.5 : 0)
    );
  };
  return candidates.toSorted((first, second) => getScore(second) - getScore(first))[0] ?? 'en';
}
