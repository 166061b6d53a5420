import {
  extendSpan,
  findTag,
  hasClass,
  hasLeadingClass,
  hasTag,
  hasTopic,
  hasTrailingClass,
  isAvailable,
  isContent,
  isContentWord,
  isUnknownWord,
  type Span,
  type Token,
} from './tokens';
import { isWish, type PosterTopic } from './topics';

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

/** True in "50th birthday", "1000 happy customers" and "2 लड़के चाहिए", where the number needs the cue. */
function isNumbered(tokens: Token[], { start }: Span, topic: PosterTopic): boolean {
  const previous = tokens[start - 1];
  const isOrdinal = hasClass(previous, 'ordinal') && tokens[start - 2]?.kind === 'number';
  const isCounted = topic === 'thanks' || topic === 'hiring';
  return isAvailable(previous) && (isOrdinal || (isCounted && previous.kind === 'number'));
}

/** True in "till Diwali" and "दिवाली तक", where the occasion is a deadline. */
function isDeadline(tokens: Token[], { start, end }: Span): boolean {
  const [previous, next] = [tokens[start - 1], tokens[end]];
  const hasBound =
    (isAvailable(previous) &&
      hasLeadingClass(previous, 'until', 'timeQualifier') &&
      previous.key !== 'to') ||
    (isAvailable(next) && hasTrailingClass(next, 'until', 'timeQualifier'));
  return hasBound && hasTag(tokens[start], 'occasion');
}

function isTopicCue(token: Token | undefined): boolean {
  return hasTag(token, 'topic') || hasClass(token, 'need');
}

/** True for a second cue that ends a phrase: "on opening day", "experience required", "no admission fee". */
function completesLaterPhrase(tokens: Token[], span: Span, topic: PosterTopic): boolean {
  const previous = tokens[span.start - 1];
  const clause = extendSpan(tokens, span, isAvailable);
  const isRepeated =
    tokens.slice(0, span.start).some((token) => isTopicCue(token) && !hasTag(token, 'product')) ||
    tokens.slice(0, clause.start).some((token) => hasTag(token, 'role'));
  const isAttached =
    isUnknownWord(previous) ||
    previous?.key === 'on' ||
    hasTag(previous, 'calendar') ||
    hasClass(tokens[span.end], 'price');
  return (
    !isWish(topic) &&
    isTopicCue(tokens[span.start]) &&
    isRepeated &&
    isAvailable(previous) &&
    isAttached
  );
}

/** True in "free rakhi", where the goods have the name of an occasion. */
function isGift(tokens: Token[], { start, end }: Span): boolean {
  return (
    end === start + 1 &&
    hasLeadingClass(tokens[start - 1], 'free') &&
    isAvailable(tokens[start - 1]) &&
    hasTag(tokens[start], 'occasion') &&
    tokens.slice(0, start).some((token) => hasTag(token, 'occasion'))
  );
}

/** True in "गर्मी की छुट्टियों में", where the occasion qualifies the next noun. */
function qualifiesNoun(tokens: Token[], { end }: Span, topic: PosterTopic): boolean {
  const [ending, noun] = [tokens[end], tokens[end + 1]];
  return (
    !isWish(topic) &&
    topic !== 'closed' &&
    hasTag(tokens[end - 1], 'occasion') &&
    hasTrailingClass(ending, 'connector') &&
    !hasClass(ending, 'postposition') &&
    isAvailable(noun) &&
    (isUnknownWord(noun) || hasTopic(noun, 'closed'))
  );
}

/** True in "2 लड़कियों की ज़रूरत है", where an unknown job has the case ending that the cue asks for. */
function governsUnknownJob(tokens: Token[], { start }: Span, topic: PosterTopic): boolean {
  const [job, ending] = [tokens[start - 2], tokens[start - 1]];
  return (
    topic === 'hiring' &&
    isUnknownWord(job) &&
    hasTrailingClass(ending, 'connector') &&
    !hasClass(ending, 'postposition')
  );
}

/** True for the "registration" of "GST registration PAN card": one weak cue between two words. */
function isInsideList(tokens: Token[], { start, end }: Span, topic: PosterTopic): boolean {
  const isWord = (token: Token | undefined): boolean => isAvailable(token) && isContentWord(token);
  const cue = tokens[start];
  return (
    (topic === 'event' || topic === 'admission') &&
    end === start + 1 &&
    findTag(cue, 'topic')?.isName === false &&
    !cue?.key.includes(' ') &&
    isWord(tokens[start - 1]) &&
    isWord(tokens[end])
  );
}

/** True if the owner's phrase would lose its meaning without the cue at `span`. */
export function isNeededByPhrase(tokens: Token[], span: Span, topic: PosterTopic): boolean {
  return [
    isInsideSentence,
    isInsideList,
    isNumbered,
    isDeadline,
    isGift,
    completesLaterPhrase,
    qualifiesNoun,
    governsUnknownJob,
  ].some((isNeeded) => isNeeded(tokens, span, topic));
}
