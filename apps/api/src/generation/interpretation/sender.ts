import { trimPhrase } from './remainders';
import {
  extendSpan,
  hasClass,
  hasLeadingClass,
  hasTag,
  hasTrailingClass,
  isAvailable,
  isContent,
  isUnknownWord,
  markUsed,
  type Phrase,
  type Token,
} from './tokens';

/** In tokens. */
const MAX_SIGNATURE_LENGTH = 4;

/** Capitalizes a sender from its first unknown word, which is a name: "from Gupta Sweets". */
function capitalizeSender(words: Phrase): Phrase {
  const start = words.findIndex(
    (word) =>
      isUnknownWord(word) ||
      hasClass(word, 'titleBefore') ||
      hasTag(word, 'picture', 'color', 'style'),
  );
  return words.map((word, index) =>
    start >= 0 && index >= start && isContent(word)
      ? { ...word, text: word.text.charAt(0).toUpperCase() + word.text.slice(1) }
      : word,
  );
}

/** Takes the name of a business that ends a greeting without "from": "Sharma Sweets". */
function takeSignature(tokens: Token[]): Phrase {
  const start =
    tokens.findLastIndex(
      (token) => !isAvailable(token) || !isContent(token) || hasTag(token, 'topic', 'occasion'),
    ) + 1;
  const words = tokens.slice(start);
  const previous = tokens[start - 1];
  const followsGreeting =
    tokens.some((token) => hasTag(token, 'occasion')) &&
    (previous?.kind === 'break' ||
      hasTrailingClass(previous, 'connector') ||
      hasTag(previous, 'topic', 'occasion'));
  const isBusinessName =
    words.length > 1 &&
    words.length <= MAX_SIGNATURE_LENGTH &&
    words.some(isUnknownWord) &&
    !words.some((word) => hasClass(word, 'wish')) &&
    (hasClass(words.at(-1), 'business') || hasTag(words.at(-1), 'product'));
  if (!followsGreeting || !isBusinessName) {
    return [];
  }
  markUsed(tokens, { start, end: tokens.length });
  return capitalizeSender(words);
}

/** Takes "from all of us at Sri Stores" and "शर्मा परिवार की ओर से". */
export function takeSender(tokens: Token[]): Phrase {
  const index = tokens.findIndex((token) => isAvailable(token) && hasClass(token, 'sender'));
  if (index < 0) {
    return takeSignature(tokens);
  }
  const clause = extendSpan(
    tokens,
    { start: index, end: index + 1 },
    (token) => isAvailable(token) && !hasTag(token, 'topic', 'occasion') && token.key !== 'to',
  );
  const isLeading = hasLeadingClass(tokens[index], 'sender');
  const span = isLeading
    ? { start: index, end: clause.end }
    : { start: clause.start, end: index + 1 };
  markUsed(tokens, span);
  const words = trimPhrase(tokens.slice(span.start, span.end), !isLeading, false);
  return words.length > 1 ? capitalizeSender(words) : [];
}
