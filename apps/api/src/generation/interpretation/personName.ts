import type { Lexicon } from './lexicon';
import { isCapitalized, listNameSpans } from './nameSpans';
import {
  extendSpan,
  hasClass,
  hasTag,
  hasTrailingClass,
  isAvailable,
  joinTokens,
  listSpans,
  markUsed,
  type Span,
  type Token,
} from './tokens';

function scoreName(tokens: Token[], { start, end }: Span): number {
  const [previous, next] = [tokens[start - 1], tokens[end]];
  const criteria = [
    hasClass(previous, 'titleBefore') || hasClass(next, 'titleAfter'),
    start > 0 && tokens.slice(start, end).every(isCapitalized),
    hasTag(previous, 'topic', 'role') ||
      hasClass(previous, 'relation', 'wish') ||
      previous?.key === 'to',
    hasTag(next, 'topic') || hasTrailingClass(next, 'connector'),
  ];
  // "IELTS" is less likely a name than "Harpreet".
  const isAbbreviation = /^[A-Z]{2,5}$/.test(joinTokens(tokens.slice(start, end)));
  return criteria.filter(Boolean).length * (isAbbreviation ? 0.5 : 1);
}

function removeNameEnding(lexicon: Lexicon, name: string): string {
  const endings = Object.values(lexicon.vocabularies).flatMap(({ nameEndings }) =>
    Object.entries(nameEndings),
  );
  const [ending, replacement] = endings
    .filter(([text]) => name.endsWith(text) && name.length > text.length + 1)
    .sort(([first], [second]) => second.length - first.length)[0] ?? ['', ''];
  return name.slice(0, name.length - ending.length) + replacement;
}

/** Returns `span` with the honorifics around it. */
function includeTitles(tokens: Token[], span: Span): Span {
  return extendSpan(
    tokens,
    span,
    (token) => isAvailable(token) && hasClass(token, 'titleBefore', 'titleAfter'),
  );
}

/** Returns `span` with the names that "and" joins to it: "Ravi and Priya", "Mr & Mrs Rao". */
function includePartners(tokens: Token[], span: Span, candidates: Span[]): Span {
  const titles = listSpans(tokens, (token) => hasClass(token, 'titleBefore', 'titleAfter'));
  const others = [...candidates.map((other) => includeTitles(tokens, other)), ...titles];
  const before = others.find(({ end }) => end === span.start - 1 && hasClass(tokens[end], 'and'));
  const after = others.find(
    ({ start }) => start === span.end + 1 && hasClass(tokens[span.end], 'and'),
  );
  return { start: before?.start ?? span.start, end: after?.end ?? span.end };
}

/** Takes the name of the person or couple that a wish addresses, with its honorifics. */
export function takePersonName(lexicon: Lexicon, tokens: Token[]): string | null {
  const nameSpans = listNameSpans(tokens);
  // A parent is addressed by a title alone.
  const spans =
    nameSpans.length > 0
      ? nameSpans
      : listSpans(tokens, (token) => isAvailable(token) && hasClass(token, 'titleAfter'));
  const [best] = spans.toSorted(
    (first, second) => scoreName(tokens, second) - scoreName(tokens, first),
  );
  const isLikely = (span: Span): boolean =>
    scoreName(tokens, span) > 0 || tokens.slice(span.start, span.end).every(isCapitalized);
  if (!best || !isLikely(best)) {
    return null;
  }
  const span = includePartners(tokens, includeTitles(tokens, best), spans);
  markUsed(tokens, span);
  // An honorific with a case ending has no form that stands alone.
  const words = tokens
    .slice(span.start, span.end)
    .filter(
      (word) => !hasClass(word, 'titleAfter') || removeNameEnding(lexicon, word.text) === word.text,
    );
  const name = joinTokens(words).replace(/['’]s?$/i, '');
  const hasSeparateEnding = hasTrailingClass(tokens[span.end], 'connector');
  return (hasSeparateEnding ? name : removeNameEnding(lexicon, name)) || null;
}
