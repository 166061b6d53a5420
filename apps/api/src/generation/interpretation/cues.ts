import { takeClosedBusiness } from './closure';
import { isNeededByPhrase } from './neededCues';
import {
  extendSpan,
  hasClass,
  hasId,
  hasLeadingClass,
  hasTag,
  hasTopic,
  hasTrailingClass,
  isAvailable,
  isContent,
  isUnknownWord,
  listSpans,
  markUsed,
  type Phrase,
  type Span,
  type Token,
} from './tokens';
import { isStatement, isWish, type PosterTopic } from './topics';
import type { Topic } from './vocabularySchema';
import { isLatin } from './wordIndex';

/** In tokens, without the word "sale". */
const MAX_TITLE_LENGTH = 2;
const MAX_THEME_LENGTH = 2;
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
  milestone: ['anniversary', 'birthday'],
};

function isCue(token: Token, topic: PosterTopic): boolean {
  const topics = [...(RELATED_TOPICS[topic] ?? []), ...(isWish(topic) ? WISH_TOPICS : [])];
  const isOwnCue = topic !== 'showcase' && hasTopic(token, topic, ...topics);
  const isReplaced = hasClass(token, 'action') || (topic === 'hiring' && hasClass(token, 'need'));
  const isKept = hasTag(token, 'product') || hasClass(token, 'keptCue');
  return (isOwnCue && !isKept) || isReplaced || hasTag(token, 'occasion');
}

/** The words that a cue takes with it: "our shop" is closed, "heartfelt" wishes. */
function accompaniesCue(token: Token, topic: PosterTopic): boolean {
  const isAboutBusiness = ['closed', 'opening', 'milestone'].includes(topic);
  return (
    hasClass(token, 'wish') ||
    hasTopic(token, 'greeting') ||
    ((topic === 'admission' || topic === 'offer') && hasClass(token, 'underway')) ||
    (topic === 'offer' && hasTrailingClass(token, 'off')) ||
    (isAboutBusiness && hasClass(token, 'business')) ||
    (isWish(topic) && hasId(token, 'unit', ['day']))
  );
}

/** True for the "safe" of "happy Dussehra safe driving". */
function startsPhrase(tokens: Token[], token: Token): boolean {
  return hasLeadingClass(token, 'wish') && isUnknownWord(tokens[tokens.indexOf(token) + 1]);
}

/** True for the "new" of "new lunch thali", which the phrasing of an arrival has. */
function announcesArrival(tokens: Token[], index: number, topic: PosterTopic): boolean {
  return (
    topic === 'arrival' && hasClass(tokens[index], 'new') && hasTag(tokens[index + 1], 'product')
  );
}

/** True in "summer camp" and "dandiya night". */
function startsEventName(tokens: Token[], { end }: Span): boolean {
  const next = tokens[end];
  return (
    hasTag(tokens[end - 1], 'occasion') &&
    isAvailable(next) &&
    next.kind === 'word' &&
    isContent(next)
  );
}

/** True for the "iftar" of "iftar box", without which the goods have no name. */
function startsGoodsName(tokens: Token[], index: number, topic: PosterTopic): boolean {
  const [token, next] = [tokens[index], tokens[index + 1]];
  const isSecondMention = tokens.slice(0, index).some((other) => hasTag(other, 'occasion'));
  // After the first mention in an Indian script, an unknown word may be a postposition.
  const isBeforeNoun =
    isAvailable(next) &&
    (isUnknownWord(next) || hasClass(next, 'measure')) &&
    (isSecondMention || isLatin(next.text));
  const isClosureReason =
    topic === 'closed' && isUnknownWord(next) && hasClass(tokens[index + 2], 'reason');
  const isAboutGoods = topic === 'offer' || topic === 'showcase';
  return hasTag(token, 'occasion') && (isClosureReason || (isAboutGoods && isBeforeNoun));
}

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
  return isTitle || ((start === 0 || (startsClause && endsClause)) && isNoticeLabel(tokens[start]));
}

/** Takes the owner's own name for a sale: "anniversary sale", "student offer". */
export function takeSaleTitle(tokens: Token[]): Phrase {
  const index = tokens.findIndex((token) => isAvailable(token) && hasTopic(token, 'offer'));
  const start =
    tokens.slice(0, Math.max(index, 0)).findLastIndex((token) => !isAvailable(token)) + 1;
  const words = tokens.slice(start, Math.max(index, 0));
  const isName = (word: Token): boolean =>
    word.kind === 'word' &&
    isContent(word) &&
    !hasTag(word, 'product', 'occasion') &&
    !hasClass(word, 'wish', 'filler', 'new');
  if (words.length === 0 || words.length > MAX_TITLE_LENGTH || !words.every(isName)) {
    return [];
  }
  const { end } = extendSpan(
    tokens,
    { start: index, end: index + 1 },
    (token) => isAvailable(token) && hasTopic(token, 'offer'),
  );
  markUsed(tokens, { start, end });
  return tokens.slice(start, end);
}

/** Takes the request for a quotation with its theme: "a good quote for students". */
function takeQuoteRequest(tokens: Token[]): void {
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

/** True for the second wish of "merry Christmas and happy new year". */
function namesOtherOccasion(words: Phrase, occasionId: string | null): boolean {
  const occasions = words.filter((word) => hasTag(word, 'occasion'));
  return (
    occasions.length > 0 && !occasions.some((word) => hasId(word, 'occasion', [occasionId ?? '']))
  );
}

/** Takes the words that the topic's phrasing says better, such as "happy birthday". */
export function takeCues(tokens: Token[], topic: PosterTopic, occasionId: string | null): void {
  if (topic === 'quote') {
    takeQuoteRequest(tokens);
    return;
  }
  if (isStatement(topic)) {
    listSpans(
      tokens,
      (token) => isAvailable(token) && hasTopic(token, 'notice', 'timings', 'reminder', 'moved'),
    )
      .filter((span) => isHeading(tokens, span))
      .forEach((span) => markUsed(tokens, span));
    return;
  }
  const spans = listSpans(
    tokens,
    (token, index) =>
      isAvailable(token) &&
      (isCue(token, topic) || announcesArrival(tokens, index, topic)) &&
      !startsGoodsName(tokens, index, topic),
  )
    .filter((span) => !isNeededByPhrase(tokens, span, topic))
    .filter((span) => topic !== 'event' || !startsEventName(tokens, span))
    .filter(({ start, end }) => !namesOtherOccasion(tokens.slice(start, end), occasionId))
    .map((span) => {
      const hasOccasion = tokens
        .slice(span.start, span.end)
        .some((token) => hasTag(token, 'occasion'));
      const accompaniesOccasion = (token: Token): boolean =>
        hasOccasion && (hasClass(token, 'reason') || token.key === 'day');
      // The "shop" of "cake shop opening" says what opens.
      const endsShopName = (token: Token): boolean =>
        hasClass(token, 'business') && hasTag(tokens[tokens.indexOf(token) - 1], 'product');
      return extendSpan(
        tokens,
        span,
        (token) =>
          isAvailable(token) &&
          !(topic === 'opening' && endsShopName(token)) &&
          !(tokens.indexOf(token) >= span.end && startsPhrase(tokens, token)) &&
          (accompaniesCue(token, topic) || accompaniesOccasion(token)),
      );
    });
  spans.forEach((span) => markUsed(tokens, span));
  if (topic === 'closed') {
    takeClosedBusiness(tokens);
  }
}
