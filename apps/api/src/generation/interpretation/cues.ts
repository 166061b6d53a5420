import {
  extendSpan,
  hasClass,
  hasId,
  hasLeadingClass,
  hasTag,
  hasTopic,
  isAvailable,
  isContent,
  listSpans,
  markUsed,
  type Span,
  type Token,
} from './tokens';
import { isStatement, isWish, type PosterTopic } from './topics';
import type { Topic } from './vocabularySchema';

const WISH_TOPICS: Topic[] = ['greeting', 'thanks', 'congratulations'];

/** By topic: the other topics whose cues its phrasing also replaces. */
const RELATED_TOPICS: Partial<Record<PosterTopic, Topic[]>> = {
  offer: ['special'],
  opening: ['event', 'launch'],
  launch: ['arrival', 'opening'],
  arrival: ['launch'],
  admission: ['launch'],
  closed: ['notice'],
  special: ['menu'],
  rates: ['menu', 'special'],
  menu: ['rates'],
  milestone: ['anniversary'],
};

function isCue(token: Token, topic: PosterTopic): boolean {
  const topics = [...(RELATED_TOPICS[topic] ?? []), ...(isWish(topic) ? WISH_TOPICS : [])];
  const isOwnCue = topic !== 'showcase' && hasTopic(token, topic, ...topics);
  return (isOwnCue && !hasTag(token, 'product')) || hasTag(token, 'occasion');
}

/** The words that a cue takes with it: "our shop" is closed, "heartfelt" wishes. */
function accompaniesCue(token: Token, topic: PosterTopic): boolean {
  const isAboutBusiness = ['closed', 'opening', 'milestone'].includes(topic);
  return (
    hasClass(token, 'wish') ||
    hasTopic(token, 'greeting') ||
    (isAboutBusiness && hasClass(token, 'business')) ||
    (isWish(topic) && hasId(token, 'unit', ['day']))
  );
}

/** True in "may this Diwali bring joy", where the sentence needs the cue. */
function isInsideSentence(tokens: Token[], span: Span): boolean {
  const clause = extendSpan(tokens, span, isAvailable);
  const [before, after] = [
    tokens.slice(clause.start, span.start),
    tokens.slice(span.end, clause.end),
  ];
  const isLinked = hasLeadingClass(before.at(-1), 'this') || hasClass(after[0], 'postposition');
  return isLinked && before.some(isContent) && after.some(isContent);
}

/** True in "50th birthday", where the number needs the cue. */
function isNumbered(tokens: Token[], { start }: Span): boolean {
  return (
    isAvailable(tokens[start - 1]) &&
    hasClass(tokens[start - 1], 'ordinal') &&
    tokens[start - 2]?.kind === 'number'
  );
}

/** In a statement, only a heading is a cue: "Notice:" or "Dear customers,". */
function isHeading(tokens: Token[], { start, end }: Span, topic: PosterTopic): boolean {
  const next = tokens[end];
  const startsClause = !isAvailable(tokens[start - 1]);
  const endsClause = !isAvailable(next) || next.key === ':' || next.key === '-';
  if (topic === 'quote') {
    return startsClause || endsClause;
  }
  const isLabel =
    start === 0 &&
    hasTopic(tokens[start], 'notice', 'timings') &&
    !hasClass(tokens[start], 'negation') &&
    !tokens[start]?.innerTags?.some(({ id }) => id === 'negation');
  return isLabel || (startsClause && endsClause);
}

/** Takes the words that the topic's phrasing says better, such as "happy birthday". */
export function takeCues(tokens: Token[], topic: PosterTopic): void {
  if (isStatement(topic)) {
    listSpans(
      tokens,
      (token) =>
        isAvailable(token) &&
        (isCue(token, topic) || hasTopic(token, 'notice')) &&
        !hasTag(token, 'occasion'),
    )
      .filter((span) => isHeading(tokens, span, topic))
      .forEach((span) => markUsed(tokens, span));
    return;
  }
  const spans = listSpans(tokens, (token) => isAvailable(token) && isCue(token, topic))
    .filter((span) => !isInsideSentence(tokens, span) && !isNumbered(tokens, span))
    .map((span) => {
      const hasOccasion = tokens
        .slice(span.start, span.end)
        .some((token) => hasTag(token, 'occasion'));
      return extendSpan(
        tokens,
        span,
        (token) =>
          isAvailable(token) &&
          (accompaniesCue(token, topic) ||
            (hasOccasion && (hasClass(token, 'reason') || token.key === 'day'))),
      );
    });
  spans.forEach((span) => markUsed(tokens, span));
}
