import {
  extendSpan,
  hasClass,
  isAvailable,
  isContent,
  markUsed,
  type Phrase,
  type Token,
} from './tokens';

export type Contact = {
  kind: 'phone' | 'whatsapp' | 'link';
  text: string;
  /** The owner's own label, such as "Emergency". */
  label: Phrase;
};

const MAX_LABEL_WORD_COUNT = 2;

function isContactWord(token: Token): boolean {
  return hasClass(token, 'call', 'whatsapp');
}

/** Takes phone numbers, e-mail addresses and websites, with the words that introduce them. */
export function takeContacts(tokens: Token[]): Contact[] {
  return tokens.flatMap((token, index): Contact[] => {
    if (token.kind !== 'phone' && token.kind !== 'link') {
      return [];
    }
    const span = extendSpan(
      tokens,
      { start: index, end: index + 1 },
      (word) => isAvailable(word) && (isContactWord(word) || !isContent(word)),
    );
    while (span.end > index + 1 && !tokens.slice(span.end - 1, span.end).some(isContactWord)) {
      span.end -= 1;
    }
    // Words such as "only" and "तक" before a number complete the previous phrase.
    while (span.start < index && tokens.slice(span.start, span.start + 1).some(completesPhrase)) {
      span.start += 1;
    }
    const words = tokens.slice(span.start, span.end);
    markUsed(tokens, span);

    const clauseStart = extendSpan(tokens, span, isAvailable).start;
    const label = tokens.slice(clauseStart, span.start);
    const hasLabel =
      label.length <= MAX_LABEL_WORD_COUNT &&
      clauseStart > 0 &&
      label.every((word) => word.kind === 'word' && word.tags.length === 0);
    if (hasLabel) {
      markUsed(tokens, { start: clauseStart, end: span.start });
    }
    const phoneKind = words.some((word) => hasClass(word, 'whatsapp')) ? 'whatsapp' : 'phone';
    return [
      {
        kind: token.kind === 'link' ? 'link' : phoneKind,
        text: token.text.replace(/^https?:\/\//i, ''),
        label: hasLabel ? label : [],
      },
    ];
  });
}

function completesPhrase(token: Token): boolean {
  return !isContactWord(token) && !hasClass(token, 'preposition') && token.key !== ':';
}
