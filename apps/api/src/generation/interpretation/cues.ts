import { takeClosedBusiness } from './closure';
import { isNeededByPhrase } from './neededCues';
import { takeQuoteRequest } from './quoteRequest';
import { takeStatementHeadings } from './statementHeadings';
import {
  extendSpan,
  hasClass,
  hasId,
  hasLeadingClass,
  hasTag,
  hasTopic,
  hasTrailingClass,
  isAvailable,
  isContentWord,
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

/** True for the "new" of "new lunch thali", which the phrasing of an arrival has. */
function announcesArrival(tokens: Token[], index: number, topic: PosterTopic): boolean {
  return (
    topic === 'arrival' && hasClass(tokens[index], 'new') && hasTag(tokens[index + 1], 'product')
  );
}

/** True in "summer camp" and "dandiya night". */
function startsEventName(tokens: Token[], { end }: Span): boolean {
  const next = tokens[end];
  return hasTag(tokens[end - 1], 'occasion') && isAvailable(next) && isContentWord(next);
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

/** True for the second wish of "merry Christmas and happy new year". */
function namesOtherOccasion(words: Phrase, occasionId: string | null): boolean {
  const occasions = words.filter((word) => hasTag(word, 'occasion'));
  return (
    occasions.length > 0 && !occasions.some((word) => hasId(word, 'occasion', [occasionId ?? '']))
  );
}

/** Returns `cue` with the words around it that the phrasing replaces too. */
function includeAccompanyingWords(tokens: Token[], cue: Span, topic: PosterTopic): Span {
  const hasOccasion = tokens.slice(cue.start, cue.end).some((token) => hasTag(token, 'occasion'));
  return extendSpan(tokens, cue, (token) => {
    const index = tokens.indexOf(token);
    const accompaniesOccasion = hasOccasion && (hasClass(token, 'reason') || token.key === 'day');
    // The "shop" of "cake shop opening" says what opens.
    const endsShopName =
      topic === 'opening' && hasClass(token, 'business') && hasTag(tokens[index - 1], 'product');
    // The "safe" of "happy Dussehra safe driving" starts the owner's own phrase.
    const startsPhrase =
      index >= cue.end && hasLeadingClass(token, 'wish') && isUnknownWord(tokens[index + 1]);
    const isNeeded = endsShopName || startsPhrase;
    return isAvailable(token) && !isNeeded && (accompaniesCue(token, topic) || accompaniesOccasion);
  });
}

/** Takes the words that the topic's phrasing says better, such as "happy birthday". */
export function takeCues(tokens: Token[], topic: PosterTopic, occasionId: string | null): void {
  if (topic === 'quote') {
    takeQuoteRequest(tokens);
    return;
  }
  if (isStatement(topic)) {
    takeStatementHeadings(tokens);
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
    .map((span) => includeAccompanyingWords(tokens, span, topic));
  spans.forEach((span) => markUsed(tokens, span));
  if (topic === 'closed') {
    takeClosedBusiness(tokens);
  }
}
