const MINOR_WORDS = new Set([
  'a',
  'and',
  'at',
  'for',
  'in',
  'of',
  'on',
  'the',
  'to',
  'with',
  'kg',
  'g',
]);

/** A word with a capital of its own, such as "iPhone", keeps its spelling. */
export function capitalize(text: string): string {
  return /^\S*\p{Lu}/u.test(text) ? text : text.charAt(0).toUpperCase() + text.slice(1);
}

export function toTitleCase(text: string): string {
  return text
    .split(' ')
    .map((word, index) => (index > 0 && MINOR_WORDS.has(word) ? word : capitalize(word)))
    .join(' ');
}
