import {
  extendSpan,
  hasClass,
  hasTag,
  hasTopic,
  isAvailable,
  isContentWord,
  markUsed,
  type Phrase,
  type Token,
} from './tokens';

/** In tokens, without the word "sale". */
const MAX_TITLE_LENGTH = 2;

/** Takes the owner's own name for a sale: "anniversary sale", "student offer". */
export function takeSaleTitle(tokens: Token[]): Phrase {
  const index = tokens.findIndex((token) => isAvailable(token) && hasTopic(token, 'offer'));
  if (index < 0) {
    return [];
  }
  const start = tokens.slice(0, index).findLastIndex((token) => !isAvailable(token)) + 1;
  const words = tokens.slice(start, index);
  const isName = (word: Token): boolean =>
    isContentWord(word) &&
    !hasTag(word, 'product', 'occasion') &&
    !hasClass(word, 'wish', 'filler', 'new');
  if (words.length === 0 || words.length > MAX_TITLE_LENGTH || !words.every(isName)) {
    return [];
  }
  const { end } = extendSpan(
    tokens,
    { start: index, end: index + 1 },
    (token) => isAvailable(token) && hasTopic(token, 'offer'),
  );
  markUsed(tokens, { start, end });
  return tokens.slice(start, end);
}
