import { hasTopic, isAvailable, listSpans, markUsed, type Span, type Token } from './tokens';

/** True for "notice" and "kindly note", and false for a cue that is the news: "postponed". */
function isNoticeLabel(token: Token | undefined): boolean {
  const tags = [token?.tags ?? [], token?.innerTags ?? []].flat();
  const isAddress = token?.innerTags?.some(({ id }) => id === 'relation' || id === 'announcement');
  const isName = tags.some(({ id, isName }) => isName && (id === 'notice' || id === 'timings'));
  return !tags.some(({ id }) => id === 'negation') && (isName || isAddress === true);
}

/** In a statement, only a heading is a cue: "Notice:" or "Dear customers,". */
function isHeading(tokens: Token[], { start, end }: Span): boolean {
  const next = tokens[end];
  const startsClause = !isAvailable(tokens[start - 1]);
  const endsClause = !isAvailable(next) || next.key === ':' || next.key === '-';
  const isTitle = start === 0 && endsClause && tokens[start]?.innerTags?.length === 0;
  const isSeparate = start === 0 || (startsClause && endsClause);
  return isTitle || (isSeparate && isNoticeLabel(tokens[start]));
}

export function takeStatementHeadings(tokens: Token[]): void {
  listSpans(
    tokens,
    (token) => isAvailable(token) && hasTopic(token, 'notice', 'timings', 'reminder', 'moved'),
  )
    .filter((span) => isHeading(tokens, span))
    .forEach((span) => markUsed(tokens, span));
}
