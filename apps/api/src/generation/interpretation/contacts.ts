import {
  extendSpan,
  hasClass,
  hasTag,
  hasTrailingClass,
  isAvailable,
  isContent,
  isUnknownWord,
  markUsed,
  type Phrase,
  type Span,
  type Token,
} from './tokens';

export type Contact = Span & {
  kind: 'phone' | 'whatsapp' | 'link';
  text: string;
  /** The owner's own label, such as "Emergency". */
  label: Phrase;
};

const MAX_LABEL_WORD_COUNT = 2;

function isContactWord(token: Token | undefined): boolean {
  return hasClass(token, 'call', 'whatsapp');
}

/** Returns the span of the contact at `index` with words such as "call us on". */
function includeContactWords(tokens: Token[], index: number): Span {
  let { start, end } = extendSpan(
    tokens,
    { start: index, end: index + 1 },
    (token) => isAvailable(token) && (isContactWord(token) || !isContent(token)),
  );
  // A word such as "only" or "तक" before the number completes the previous phrase.
  while (
    start < index &&
    !isContactWord(tokens[start]) &&
    !hasClass(tokens[start], 'preposition') &&
    tokens[start]?.key !== ':'
  ) {
    start += 1;
  }
  const hasNextContact = ['phone', 'link'].includes(tokens[end]?.kind ?? '');
  while (end > index + 1 && (hasNextContact || !isContactWord(tokens[end - 1]))) {
    end -= 1;
  }
  return { start, end };
}

/** Returns the index of the label in "… closed, emergency 90000 00012", or else `span.start`. */
function findLabelStart(tokens: Token[], span: Span): number {
  const { start } = extendSpan(tokens, span, (token) => isAvailable(token) && isUnknownWord(token));
  const previous = tokens[start - 1];
  const endsSentence =
    previous?.kind === 'break' ||
    hasTrailingClass(previous, 'clauseEnd') ||
    hasTag(previous, 'topic');
  return endsSentence && span.start - start <= MAX_LABEL_WORD_COUNT ? start : span.start;
}

/** Takes phone numbers, e-mail addresses and websites, with the words that introduce them. */
export function takeContacts(tokens: Token[]): Contact[] {
  return tokens.flatMap((token, index): Contact[] => {
    if (token.kind !== 'phone' && token.kind !== 'link') {
      return [];
    }
    const span = includeContactWords(tokens, index);
    const words = tokens.slice(span.start, span.end);
    const labelStart = words.some(isContactWord) ? span.start : findLabelStart(tokens, span);
    markUsed(tokens, { start: labelStart, end: span.end });
    const phoneKind = words.some((word) => hasClass(word, 'whatsapp')) ? 'whatsapp' : 'phone';
    return [
      {
        start: labelStart,
        end: span.end,
        kind: token.kind === 'link' ? 'link' : phoneKind,
        text: token.text.replace(/^https?:\/\//i, ''),
        label: tokens.slice(labelStart, span.start),
      },
    ];
  });
}
