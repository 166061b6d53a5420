import { tokenize } from '../../catalog/search/tokenize';

/** In characters. */
const MIN_SHARED_WORD_LENGTH = 4;

export function haveSameWords(first: string | undefined, second: string): boolean {
  return tokenize(first ?? '').join(' ') === tokenize(second).join(' ');
}

export function sharesWord(first: string, second: string): boolean {
  const words = tokenize(second);
  return tokenize(first).some(
    (word) => word.length >= MIN_SHARED_WORD_LENGTH && words.includes(word),
  );
}
