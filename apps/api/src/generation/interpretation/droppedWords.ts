import type { Parts } from './attachFragments';
import {
  hasClass,
  hasTag,
  hasTrailingClass,
  isContent,
  type Phrase,
  type Span,
  type Token,
} from './tokens';

/** The phrasing of a poster says these itself, or they say nothing. */
function isReplaceable(token: Token): boolean {
  const isConnector =
    !isContent(token) && !hasClass(token, 'valid') && !hasTrailingClass(token, 'only');
  return (
    isConnector ||
    hasTag(token, 'topic', 'occasion', 'language') ||
    hasClass(token, 'wish', 'business', 'action', 'need', 'underway', 'reason', 'new', 'off') ||
    hasClass(token, 'announcement', 'venue', 'relation', 'open', 'filler', 'salary')
  );
}

/** Returns the words of `tokens` that no part shows, apart from instructions and cues. */
export function listDroppedWords(
  tokens: Token[],
  statedIndexes: number[],
  parts: Parts,
  otherSpans: Span[],
  otherPhrases: Phrase[],
): Phrase {
  const { subject, venue, items, remarks, offers, deals, conditions, schedules, contacts } = parts;
  const spans = [...offers, ...deals, ...schedules, ...otherSpans];
  const shownWords = [
    ...[subject, venue, ...items, ...remarks, ...otherPhrases],
    ...[...offers, ...schedules].flatMap(({ label = [], tail = [] }) => [label, tail]),
    ...deals.map(({ scope = [] }) => scope),
    ...conditions.map(({ words }) => words),
    ...contacts.map(({ label }) => label),
    ...spans.map(({ start, end }) => tokens.slice(start, end)),
  ].flat();
  const shownKeys = new Set(shownWords.map(({ key }) => key));
  return statedIndexes
    .flatMap((index) => tokens[index] ?? [])
    .filter((token) => !shownKeys.has(token.key) && !isReplaceable(token));
}
