import { toWordKey } from './scanTokens';

const MIN_STEM_LENGTH = 3;
const MIN_LONG_SUFFIX_LENGTH = 4;
const MIN_RESPELLED_LENGTH = 5;
const MIN_TYPO_LENGTH = 6;
const MIN_SUBSTITUTION_LENGTH = 8;

/** Finds the vocabulary's words for an inflected or misspelt word. All arguments are keys. */
export type WordIndex = {
  addWord: (word: string, suffixes: ReadonlySet<string>) => void;
  /** Adds a `form*` of the vocabulary, which matches every word that begins with `prefix`. */
  addPrefix: (prefix: string) => void;
  listBaseWords: (word: string) => string[];
  listCorrections: (word: string) => string[];
};

export function isLatin(text: string): boolean {
  return !/(?![a-zÀ-ɏ])\p{L}/iu.test(text);
}

export function toSuffixSet(suffixes: string[]): Set<string> {
  return new Set(suffixes.map(toWordKey));
}

/** A suffix may replace the last vowel sign, virama or anusvara, or a final Tamil m. */
function listStems(word: string): string[] {
  return [...new Set([word, word.replace(/\p{M}$/u, ''), word.replace(/ம்$/u, '')])];
}

/** Writes the long vowel signs i and u of the northern scripts as short ones, which people confuse. */
function shortenVowels(word: string): string {
  return word.length < MIN_RESPELLED_LENGTH
    ? word
    : word.replace(
        /\u0940|\u0942|\u09C0|\u09C2|\u0A40|\u0A42|\u0AC0|\u0AC2|\u0B40|\u0B42/gu,
        (sign) => String.fromCharCode(sign.charCodeAt(0) - 1),
      );
}

/** Indian words have no fixed Latin spelling: "deepawali" and "dipavali" have the same sound. */
function toSoundKey(word: string): string {
  return word
    .replace(/ee|y/g, 'i')
    .replaceAll('oo', 'u')
    .replaceAll('w', 'v')
    .replace(/(?<=[bdgjkst])h/g, '')
    .replace(/(.)\1/g, '$1');
}

/** The first and last letters are kept, since "eastern" is no misspelling of "Easter". */
function listDeletions(word: string): string[] {
  return Array.from(word.slice(2), (_, index) => word.slice(0, index + 1) + word.slice(index + 2));
}

/** `typed` and `word` are known to be equal after the deletion of at most one letter from each. */
function isTypo(typed: string, word: string): boolean {
  // A short word may lack only a vowel: "diwli" is Diwali, but "Raman" is not Ramzan.
  const isLong = typed.length >= MIN_TYPO_LENGTH;
  if (isLong && (typed.length !== word.length || word.length >= MIN_SUBSTITUTION_LENGTH)) {
    return true;
  }
  const [typedConsonants, consonants] = [typed, word].map((text) =>
    Array.from(text.replace(/[aeiou]/g, ''))
      .sort()
      .join(''),
  );
  return typedConsonants === consonants;
}

function addToGroup<TValue>(groups: Map<string, Set<TValue>>, key: string, value: TValue): void {
  groups.set(key, (groups.get(key) ?? new Set<TValue>()).add(value));
}

export function createWordIndex(): WordIndex {
  const wordsByStem = new Map<string, Set<string>>();
  const suffixSetsByWord = new Map<string, Set<ReadonlySet<string>>>();
  const prefixes = new Set<string>();
  const wordsBySound = new Map<string, Set<string>>();
  const wordsByDeletion = new Map<string, Set<string>>();

  function takesSuffix(word: string, suffix: string): boolean {
    return [...(suffixSetsByWord.get(word) ?? [])].some((suffixes) => suffixes.has(suffix));
  }

  return {
    addWord(word, suffixes) {
      addToGroup(suffixSetsByWord, word, suffixes);
      listStems(word).forEach((stem) => addToGroup(wordsByStem, shortenVowels(stem), word));
      if (isLatin(word) && word.length >= MIN_RESPELLED_LENGTH) {
        addToGroup(wordsBySound, toSoundKey(word), word);
      }
      if (isLatin(word) && word.length >= MIN_TYPO_LENGTH) {
        [word, ...listDeletions(word)].forEach((key) => addToGroup(wordsByDeletion, key, word));
      }
    },

    addPrefix(prefix) {
      prefixes.add(prefix);
    },

    listBaseWords(word) {
      const baseWords: string[] = [];
      for (let length = word.length; length >= 2; length -= 1) {
        const [stem, suffix] = [word.slice(0, length), word.slice(length)];
        if (prefixes.has(stem)) {
          baseWords.push(`${stem}*`);
        }
        const isDistinctive = length >= MIN_STEM_LENGTH || suffix.length >= MIN_LONG_SUFFIX_LENGTH;
        for (const baseWord of wordsByStem.get(shortenVowels(stem)) ?? []) {
          const isWhole = baseWord.length === length && !isLatin(stem);
          const isMatch =
            suffix === '' ? isWhole : (isDistinctive || isWhole) && takesSuffix(baseWord, suffix);
          if (isMatch) {
            baseWords.push(baseWord);
          }
        }
      }
      return baseWords;
    },

    listCorrections(word) {
      if (word.length < MIN_RESPELLED_LENGTH || !isLatin(word)) {
        return [];
      }
      // No deletion finds a swap of the last two letters, since it keeps the last.
      const swappedEnd = word.slice(0, -2) + word.slice(-1) + word.slice(-2, -1);
      const nearWords = [word, ...listDeletions(word)]
        .flatMap((key) => [...(wordsByDeletion.get(key) ?? [])])
        .filter((nearWord) => isTypo(word, nearWord));
      return [
        ...(wordsBySound.get(toSoundKey(word)) ?? []),
        ...nearWords,
        ...(word.length >= MIN_SUBSTITUTION_LENGTH ? [swappedEnd] : []),
      ];
    },
  };
}
