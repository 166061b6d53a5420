import { DataSet, englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';
import { BLOCKED_WORD_LIST } from './blockedWordList';

const { ignoredTerms, prefixes, suffixes } = BLOCKED_WORD_LIST.english;

const dataset = new DataSet<{ originalWord: string }>()
  .addAll(englishDataset)
  .removePhrasesIf(({ metadata }) => ignoredTerms.includes(metadata?.originalWord ?? ''));

const matcher = new RegExpMatcher({ ...dataset.build(), ...englishRecommendedTransformers });

/**
 * `obscenity` also matches inside a word ("Harshit"), so a match counts only when the rest of the
 * lower-case `word` is a listed prefix or suffix.
 */
export function isBlockedEnglishWord(word: string): boolean {
  return matcher.getAllMatches(word).some(({ startIndex, endIndex }) => {
    const prefix = word.slice(0, startIndex);
    let suffixIndex = endIndex + 1;
    while (word[suffixIndex] === word[endIndex]) {
      suffixIndex++;
    }
    const suffix = word.slice(suffixIndex);
    return ['', ...prefixes].includes(prefix) && ['', ...suffixes].includes(suffix);
  });
}
