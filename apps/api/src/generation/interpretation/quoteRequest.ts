import { extendSpan, hasClass, hasTopic, isAvailable, markUsed, type Token } from './tokens';

/** In tokens. */
const MAX_THEME_LENGTH = 2;

/** Takes the request for a quotation with its theme: "a good quote for students". */
export function takeQuoteRequest(tokens: Token[]): void {
  const index = tokens.findIndex((token) => hasTopic(token, 'quote'));
  if (index < 0) {
    return;
  }
  const cue = extendSpan(
    tokens,
    { start: index, end: index + 1 },
    (token) => hasTopic(token, 'quote') || hasClass(token, 'filler'),
  );
  const clause = extendSpan(tokens, cue, (token) => isAvailable(token) && token.kind === 'word');
  const hasTheme =
    ['for', 'on'].includes(tokens[cue.end]?.key ?? '') || tokens[cue.end - 1]?.key === 'about';
  const start = cue.start - clause.start <= MAX_THEME_LENGTH ? clause.start : cue.start;
  markUsed(tokens, { start, end: hasTheme ? clause.end : cue.end });
}
