import { hasLeadingClass, hasTopic, hasTrailingClass, type Token } from './tokens';

/** True for the cues of "not closed", "बंद नहीं" and "except new arrivals". */
function isNegatedCue(tokens: Token[], index: number): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  const isNegated = hasLeadingClass(previous, 'negation') || hasTrailingClass(next, 'negation');
  return (
    (isNegated && hasTopic(token, 'closed', 'moved', 'hiring')) ||
    hasLeadingClass(previous, 'restriction')
  );
}

/** A negated cue selects no topic, and so stays in the owner's words. */
export function untagNegatedCues(tokens: Token[]): Token[] {
  return tokens.map((token, index) =>
    isNegatedCue(tokens, index)
      ? { ...token, tags: token.tags.filter(({ section }) => section !== 'topic') }
      : token,
  );
}
