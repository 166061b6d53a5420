import { tokenize } from '../../catalog/search/tokenize';
import { convertDigitsToAscii } from '../../schemas/typedInput';

// The commas of an amount, and the space in the middle of a mobile number.
const GROUP_SEPARATOR_PATTERN = /(?<=\d),(?=\d{2,3}\b)|(?<=\b\d{5})[ -](?=\d{5}\b)/g;

/** Grouping does not matter: "₹2,999" has the number "2999". */
export function listNumbers(text: string): string[] {
  const digitText = convertDigitsToAscii(text).replace(GROUP_SEPARATOR_PATTERN, '');
  return digitText.match(/\d+(?:\.\d+)?/g) ?? [];
}

/** Compares whole words, so "30" is not in "300". */
export function containsWords(text: string, words: string): boolean {
  return ` ${tokenize(text).join(' ')} `.includes(` ${tokenize(words).join(' ')} `);
}

/** A fact without letters is compared by its numbers, so that their grouping does not matter. */
export function containsFact(text: string, fact: string): boolean {
  const numbers = listNumbers(text);
  return /\p{L}/u.test(fact)
    ? containsWords(text, fact)
    : listNumbers(fact).every((number) => numbers.includes(number));
}
