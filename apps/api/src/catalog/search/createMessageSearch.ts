import SearchableMap from 'minisearch/SearchableMap';
import type { Content } from '../content/loadContent';
import { listSearchTexts } from './searchTexts';
import { tokenize } from './tokenize';

/**
 * Returns the ids of the messages that match every word of `query`, in groups of equal relevance,
 * best first. Returns null if `query` is blank or has only stop words, and so excludes nothing.
 */
export type SearchMessages = (query: string) => string[][] | null;

/** The relevance level of each matching message id: an index of `SearchTexts`. */
type Matches = Map<string, number>;

type WordIndex = SearchableMap<Matches>;

const STOP_WORDS = new Set(
  tokenize('and for of the poster posters template templates banner ka ki ke का की के और पोस्टर'),
);

/** A shorter word is within that edit distance of too many others. */
const MIN_WORD_LENGTH_BY_EDIT_DISTANCE = { 1: 4, 2: 6 };

const CLASSIFICATION_LEVEL = 2;

const ENGLISH_PLURAL_PATTERN = /(?<=ss|sh|ch|x)es$|(?<=[a-z]{2}[a-rt-z])s$/;

function addMatch(matches: Matches, messageId: string, level: number): void {
  matches.set(messageId, Math.min(level, matches.get(messageId) ?? level));
}

function buildWordIndex(content: Content): WordIndex {
  const matchesByWord = new Map<string, Matches>();
  for (const message of Object.values(content.messages)) {
    for (const levels of listSearchTexts(content, message)) {
      levels.forEach((texts, level) => {
        for (const word of tokenize(texts.join(' '))) {
          const matches = matchesByWord.get(word) ?? new Map();
          matchesByWord.set(word, matches);
          addMatch(matches, message.id, level);
        }
      });
    }
  }
  return SearchableMap.from(matchesByWord);
}

function mergeMatches(matchesByWord: Iterable<Matches>): Matches {
  const merged: Matches = new Map();
  for (const matches of matchesByWord) {
    matches.forEach((level, messageId) => addMatch(merged, messageId, level));
  }
  return merged;
}

function matchTypos(index: WordIndex, word: string, editDistance: 1 | 2): Matches {
  const isLongEnough = word.length >= MIN_WORD_LENGTH_BY_EDIT_DISTANCE[editDistance];
  const results = isLongEnough ? [...index.fuzzyGet(word, editDistance).values()] : [];
  return mergeMatches(results.map(([matches]) => matches));
}

/**
 * A category's term matches all of its messages alike. Near spellings rank them without adding
 * any: the term "biriyani" lists the restaurant messages that say "biryani" first.
 */
function rankExactMatches(index: WordIndex, word: string, matches: Matches): Matches {
  const ranked = new Map(matches);
  if (Math.min(...matches.values()) === CLASSIFICATION_LEVEL) {
    for (const [messageId, level] of matchTypos(index, word, 1)) {
      if (ranked.has(messageId)) {
        addMatch(ranked, messageId, level);
      }
    }
  }
  return ranked;
}

/** Tries the exact word, then a prefix, then typos, so that "holi" does not find "holiday". */
function matchWord(index: WordIndex, word: string): Matches {
  const singular = word.replace(ENGLISH_PLURAL_PATTERN, '');
  if (index.has(word) || index.has(singular)) {
    const forms = [word, singular, `${word}s`, `${word}es`];
    return rankExactMatches(
      index,
      word,
      mergeMatches(forms.flatMap((form) => index.get(form) ?? [])),
    );
  }
  const prefixMatches = mergeMatches(index.atPrefix(word).values());
  if (prefixMatches.size > 0) {
    return prefixMatches;
  }
  const typoMatches = matchTypos(index, word, 1);
  return typoMatches.size > 0 ? typoMatches : matchTypos(index, word, 2);
}

/** A message is as relevant as its least relevant word. */
function matchAllWords(index: WordIndex, [firstWord, ...otherWords]: string[]): Matches {
  const result: Matches = firstWord ? matchWord(index, firstWord) : new Map();
  for (const word of otherWords) {
    if (result.size === 0) {
      break;
    }
    const matches = matchWord(index, word);
    for (const [messageId, level] of result) {
      const wordLevel = matches.get(messageId);
      if (wordLevel === undefined) {
        result.delete(messageId);
      } else {
        result.set(messageId, Math.max(level, wordLevel));
      }
    }
  }
  return result;
}

/** Returns the message ids of each level that has any, best first. */
function groupByLevel(matches: Matches): string[][] {
  const messageIds = [...matches.keys()];
  const levels = [...new Set(matches.values())].sort((first, second) => first - second);
  return levels.map((level) => messageIds.filter((messageId) => matches.get(messageId) === level));
}

export function createMessageSearch(content: Content): SearchMessages {
  const index = buildWordIndex(content);
  return (query) => {
    const typedWords = tokenize(query);
    const words = [...new Set(typedWords)].filter((word) => !STOP_WORDS.has(word));
    if (query.trim() === '' || (typedWords.length > 0 && words.length === 0)) {
      return null;
    }
    return groupByLevel(matchAllWords(index, words));
  };
}
