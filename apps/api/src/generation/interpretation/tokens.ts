import type { LanguageCode } from '@toran/design';
import type { TermKind, Topic, WordClass } from './vocabularySchema';

export type Section =
  | TermKind
  | 'topic'
  | 'word'
  | 'calendar'
  | 'unit'
  | 'number'
  | 'color'
  | 'style'
  | 'language'
  | 'occasion';

/** One meaning of a word or phrase, from the vocabulary of `language`. */
export type Tag = {
  section: Section;
  id: string;
  language: LanguageCode;
  /** True if the words are the name of `id`, and false if they are only related to it. */
  isName: boolean;
};

export type Token = {
  kind: 'word' | 'number' | 'date' | 'phone' | 'link' | 'quote' | 'symbol' | 'break';
  /** As typed, with ASCII digits. */
  text: string;
  /** The spelling by which the token is looked up. */
  key: string;
  hasSpaceBefore: boolean;
  tags: Tag[];
  /** The tags of a phrase's single words. */
  innerTags?: Tag[];
  /** True if the last word has an ending or a typo that the vocabulary does not list. */
  isInflected?: boolean;
  /** The meaning of the word's case ending: "from" in "लाखांपासून". */
  bound?: 'from' | 'until';
  /** Set by the step that has understood the token. Unused tokens remain in the owner's words. */
  isUsed: boolean;
};

/** Consecutive tokens in the owner's words. */
export type Phrase = Token[];

/** Token indexes. `end` is exclusive. */
export type Span = { start: number; end: number };

type OptionalToken = Token | undefined;

export function findTag(token: OptionalToken, ...sections: Section[]): Tag | undefined {
  return token?.tags.find((tag) => sections.includes(tag.section));
}

export function hasTag(token: OptionalToken, ...sections: Section[]): boolean {
  return findTag(token, ...sections) !== undefined;
}

export function hasId(token: OptionalToken, section: Section, ids: readonly string[]): boolean {
  return token?.tags.some((tag) => tag.section === section && ids.includes(tag.id)) ?? false;
}

export function hasClass(token: OptionalToken, ...wordClasses: WordClass[]): boolean {
  return hasId(token, 'word', wordClasses);
}

export function hasTopic(token: OptionalToken, ...topics: Topic[]): boolean {
  return hasId(token, 'topic', topics);
}

/** English puts a function word before its noun ("till Sunday"), and Indian languages after it. */
export function hasLeadingClass(token: OptionalToken, ...wordClasses: WordClass[]): boolean {
  return hasClass(token, ...wordClasses) && isEnglish(token);
}

export function hasTrailingClass(token: OptionalToken, ...wordClasses: WordClass[]): boolean {
  return hasClass(token, ...wordClasses) && !isEnglish(token);
}

function isEnglish(token: OptionalToken): boolean {
  return token?.tags.some((tag) => tag.section === 'word' && tag.language === 'en') ?? false;
}

export function isClauseEdge(token: OptionalToken): boolean {
  return token === undefined || token.kind === 'break';
}

export function isAvailable(token: OptionalToken): token is Token {
  return token !== undefined && token.kind !== 'break' && !token.isUsed;
}

export function isUnknownWord(token: OptionalToken): boolean {
  return token?.kind === 'word' && token.tags.length === 0;
}

export function isDash(token: OptionalToken): boolean {
  return token?.key === '-';
}

/** False for punctuation, and for words that say nothing without a neighbour. */
export function isContent(token: Token): boolean {
  const isFunctionWord =
    hasClass(token, 'connector', 'preposition', 'postposition', 'and', 'this', 'from') ||
    hasClass(token, 'valid', 'all', 'only', 'get', 'until', 'starting');
  return token.kind !== 'symbol' && token.kind !== 'break' && !isFunctionWord;
}

export function isContentWord(token: OptionalToken): boolean {
  return token?.kind === 'word' && isContent(token);
}

/** True for "am" and "pm". */
export function isMeridiem(token: OptionalToken): boolean {
  return token?.key === 'am' || token?.key === 'pm';
}

/** Returns the nearest content token or break before `index`. */
export function findContentBefore(tokens: Token[], index: number): OptionalToken {
  return tokens.slice(0, index).findLast((token) => isClauseEdge(token) || isContent(token));
}

/** Returns the nearest content token or break at or after `index`. */
export function findContentFrom(tokens: Token[], index: number): OptionalToken {
  return tokens.slice(index).find((token) => isClauseEdge(token) || isContent(token));
}

/** Returns the value of digits or of a number word. */
export function getNumber(token: OptionalToken): number | undefined {
  const text = token?.kind === 'number' ? token.key : findTag(token, 'number')?.id;
  return text === undefined ? undefined : Number.parseFloat(text.replaceAll(',', ''));
}

export function markUsed(tokens: Token[], { start, end }: Span): void {
  for (const token of tokens.slice(start, end)) {
    token.isUsed = true;
  }
}

/** Returns the longest spans whose tokens all satisfy `isMember`. */
export function listSpans(
  tokens: Token[],
  isMember: (token: Token, index: number) => boolean,
): Span[] {
  const spans: Span[] = [];
  tokens.forEach((token, index) => {
    if (!isMember(token, index)) {
      return;
    }
    const lastSpan = spans.at(-1);
    if (lastSpan?.end === index) {
      lastSpan.end += 1;
    } else {
      spans.push({ start: index, end: index + 1 });
    }
  });
  return spans;
}

/** Grows `span` in both directions, over the tokens that satisfy `isMember`. */
export function extendSpan(tokens: Token[], span: Span, isMember: (token: Token) => boolean): Span {
  function accepts(token: OptionalToken): boolean {
    return token !== undefined && isMember(token);
  }
  let { start, end } = span;
  while (accepts(tokens[start - 1])) {
    start -= 1;
  }
  while (accepts(tokens[end])) {
    end += 1;
  }
  return { start, end };
}

export function joinTokens(phrase: Phrase): string {
  return phrase
    .map(({ text, hasSpaceBefore }) => (hasSpaceBefore ? ` ${text}` : text))
    .join('')
    .trim();
}
