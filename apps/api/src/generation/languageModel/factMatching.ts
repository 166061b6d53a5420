import { tokenize } from '../../catalog/search/tokenize';
import { convertDigitsToAscii } from '../../schemas/typedInput';

/** Grouping does not matter: "₹2,999" has the number "2999". */
export function listNumbers(text: string): string[] {
  const digitText = convertDigitsToAscii(text).replace(/(?<=\d),(?=\d{2,3}\b)/g, '');
  return digitText.match(/\d+(?:\.\d+)?/g) ?? [];
}

/** Compares whole words, so "30" is not in "300". */
export function containsWords(text: string, words: string): boolean {
  return ` ${tokenize(text).join(' ')} `.includes(` ${tokenize(words).join(' ')} `);
}
