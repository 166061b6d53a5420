import { trimPhrase } from './remainders';
import {
  hasClass,
  hasId,
  hasLeadingClass,
  hasTag,
  hasTrailingClass,
  isContent,
  isMeridiem,
  type Phrase,
  type Token,
} from './tokens';
import type { PosterTopic } from './topics';

/** In tokens. */
const MAX_TOWN_LENGTH = 2;

/** Separates the jobs of "2 cooks 3 waiters" and "helper and driver with licence". */
function startsAfterJob(phrase: Phrase, index: number): boolean {
  const [previous, word] = [phrase[index - 1], phrase[index]];
  const isNextJob = hasTag(word, 'role') && !hasId(word, 'role', ['staff']);
  const isBetweenJobs =
    hasClass(word, 'and') &&
    [previous, ...phrase.slice(index + 1, index + 3)].some((other) => hasTag(other, 'role'));
  return (
    isBetweenJobs ||
    (hasTag(previous, 'role') &&
      (isNextJob || word?.kind === 'number' || hasClass(word, 'preposition')))
  );
}

function splitPhrase(phrase: Phrase, isStart: (token: Token, index: number) => boolean): Phrase[] {
  const starts = phrase.flatMap((token, index) =>
    index === 0 || isStart(token, index) ? [index] : [],
  );
  return starts.length === 1
    ? [phrase]
    : starts
        .map((start, index) =>
          trimPhrase(phrase.slice(start, starts[index + 1]), index > 0, index < starts.length - 1),
        )
        .filter((part) => part.some((word) => isContent(word) || word.key === 'everything'));
}

/** True for the first word after "for rent", and after "किराये पर है" with its verb. */
function startsAfterListing(phrase: Phrase, index: number): boolean {
  const isVerb = (word?: Token): boolean => hasTrailingClass(word, 'connector');
  const hasNoGoods = hasTrailingClass(phrase[0], 'listing');
  return (
    !hasNoGoods &&
    !isVerb(phrase[index]) &&
    hasClass(
      phrase.slice(0, index).findLast((word) => !isVerb(word)),
      'listing',
    )
  );
}

/** True for the "lucky" of "at Station Road lucky draw for all", but not for a town after a road. */
function startsAfterAddress(phrase: Phrase, index: number): boolean {
  const rest = phrase.slice(index);
  const isOtherNews =
    hasClass(rest[0], 'free', 'all') ||
    (hasTag(rest[0], 'product') && hasClass(phrase[index - 1], 'place'));
  if (isOtherNews && index > 1 && phrase.slice(0, index).some((word) => hasClass(word, 'place'))) {
    return !rest.some((word) => hasClass(word, 'place'));
  }
  return (
    index > 1 &&
    hasLeadingClass(phrase[index - 1], 'place') &&
    !['near', 'opposite', 'opp', 'behind'].includes(phrase[index - 1]?.key ?? '') &&
    rest.length > MAX_TOWN_LENGTH &&
    !rest.some((word) => hasClass(word, 'place') || word.kind === 'number')
  );
}

/** Separates what was typed without punctuation: "yoga camp | at Town Hall | all are welcome". */
export function splitDetails(phrase: Phrase, topic: PosterTopic): Phrase[] {
  const hasVenue = ['event', 'opening', 'hiring', 'admission'].includes(topic);
  return splitPhrase(phrase, (token, index) => {
    const previous = phrase[index - 1];
    const isAfterEvent =
      topic === 'event' &&
      hasTag(previous, 'event') &&
      !hasTag(token, 'event') &&
      token.key !== 'on' &&
      !hasClass(token, 'and', 'place');
    const isAfterPerk =
      hasTag(previous, 'perk') &&
      isContent(token) &&
      index < phrase.length - 1 &&
      !hasClass(token, 'condition', 'place');
    const isPerk =
      hasTag(token, 'perk') &&
      previous !== undefined &&
      (isContent(previous) || (hasVenue && hasClass(previous, 'postposition'))) &&
      !hasClass(previous, 'free', 'price', 'negation');
    const isAfterJob = topic === 'hiring' && startsAfterJob(phrase, index);
    const isRestriction =
      (hasLeadingClass(token, 'restriction') && !hasClass(previous, 'preposition')) ||
      hasTrailingClass(previous, 'restriction') ||
      (token.key === 'no' && hasTag(previous, 'product'));
    const isJobLocation = topic === 'hiring' && token.key === 'near';
    // The "at" of "at 5 pm" introduces no venue.
    const isVenue = hasVenue && hasClass(token, 'venue') && !isMeridiem(phrase[index + 2]);
    const isAfterAddress = hasVenue && startsAfterAddress(phrase, index);
    return (
      isRestriction ||
      startsAfterListing(phrase, index) ||
      isAfterEvent ||
      isAfterJob ||
      isAfterAddress ||
      isJobLocation ||
      isAfterPerk ||
      isPerk ||
      isVenue
    );
  });
}
