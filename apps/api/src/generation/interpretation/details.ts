import { countWords, trimPhrase } from './remainders';
import {
  hasClass,
  hasLeadingClass,
  hasTag,
  isContent,
  listSpans,
  type Phrase,
  type Token,
} from './tokens';
import { isStatement, isWish, type PosterTopic } from './topics';

export type Details = {
  /** The goods, job or event that the poster is about. */
  subject: Phrase;
  venue: Phrase;
  /** Short phrases that the prompt lists, such as services or jobs. */
  items: Phrase[];
  /** Everything else, in the order of the prompt. */
  remarks: Phrase[];
};

const MAX_SUBJECT_WORD_COUNT = 8;
const MAX_ITEM_WORD_COUNT = 3;
const MIN_ITEM_COUNT = 3;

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
        .filter((part) => part.some(isContent));
}

/** Separates what was typed without punctuation: "yoga camp | at Town Hall | all are welcome". */
function splitDetails(phrase: Phrase, topic: PosterTopic): Phrase[] {
  const hasVenue = ['event', 'opening', 'hiring', 'admission'].includes(topic);
  return splitPhrase(phrase, (token, index) => {
    const previous = phrase[index - 1];
    const isAfterEvent = topic === 'event' && hasTag(previous, 'event') && !hasTag(token, 'event');
    const isAfterPerk =
      hasTag(previous, 'perk') && isContent(token) && !hasClass(token, 'condition', 'place');
    const isPerk =
      hasTag(token, 'perk') &&
      previous !== undefined &&
      isContent(previous) &&
      !hasClass(previous, 'free', 'price', 'negation');
    return isAfterEvent || isAfterPerk || isPerk || (hasVenue && hasClass(token, 'venue'));
  });
}

function isVenue(phrase: Phrase): boolean {
  return (
    phrase.length > 1 &&
    (hasClass(phrase[0], 'venue') || phrase.some((word) => hasClass(word, 'place')))
  );
}

function isItem(phrase: Phrase): boolean {
  const isPlain = !phrase.some(
    (word) => hasTag(word, 'perk') || hasClass(word, 'preposition', 'postposition', 'place'),
  );
  return isPlain && countWords(phrase) <= MAX_ITEM_WORD_COUNT;
}

/** Returns the first series of short phrases. Its last may be "idli and dosa". */
function findItems(phrases: Phrase[], topic: PosterTopic): { items: Phrase[]; sources: Phrase[] } {
  const parts = phrases.map((phrase) =>
    listSpans(phrase, (word) => !hasClass(word, 'and')).map(({ start, end }) =>
      phrase.slice(start, end),
    ),
  );
  const isListed = (part: Phrase): boolean =>
    topic === 'hiring'
      ? part.some((word) => hasTag(word, 'role')) && countWords(part) <= MAX_ITEM_WORD_COUNT + 1
      : isItem(part);
  const sources = phrases.filter((_, index) => parts[index]?.every(isListed));
  const items = parts.filter((group) => group.every(isListed)).flat();
  const hasGoods =
    items.filter((item) => item.some((word) => hasTag(word, 'product', 'role'))).length > 1;
  const isList =
    topic === 'hiring'
      ? items.length > 1
      : items.length >= MIN_ITEM_COUNT &&
        (hasGoods || topic === 'menu' || items.length > MIN_ITEM_COUNT + 1);
  return isList ? { items, sources } : { items: [], sources: [] };
}

function findSubject(phrases: Phrase[], topic: PosterTopic): Phrase | undefined {
  const candidates = phrases.filter(
    (phrase) =>
      countWords(phrase) <= MAX_SUBJECT_WORD_COUNT && !phrase.some((word) => hasTag(word, 'perk')),
  );
  const termKind = ({ event: 'event', hiring: 'role' } as const)[topic as string] ?? 'product';
  const [first] = candidates;
  const isFirstPlain =
    first !== undefined && first === phrases[0] && !hasLeadingClass(first[0], 'connector');
  return (
    candidates.find((phrase) => phrase.some((word) => hasTag(word, termKind))) ??
    (isFirstPlain ? first : undefined)
  );
}

/** Sorts the owner's remaining phrases by their part on the poster. */
export function classifyDetails(remainders: Phrase[], topic: PosterTopic): Details {
  if (isStatement(topic) || isWish(topic) || topic === 'closed') {
    return { subject: [], venue: [], items: [], remarks: remainders };
  }
  const phrases = remainders.flatMap((phrase) => splitDetails(phrase, topic));
  const hasVenue = topic === 'event' || topic === 'opening';
  const venue = hasVenue
    ? phrases.find((phrase) => isVenue(phrase) && !phrase.some((word) => hasTag(word, 'event')))
    : undefined;
  const unplaced = phrases.filter((phrase) => phrase !== venue);
  const { items, sources } = findItems(hasVenue ? [] : unplaced, topic);
  const unlisted = unplaced.filter((phrase) => !sources.includes(phrase));
  const subject = items.length > 0 ? undefined : findSubject(unlisted, topic);
  return {
    subject: subject ?? [],
    venue: trimPhrase(
      venue?.filter((word, index) => index > 0 || !hasClass(word, 'venue')) ?? [],
      false,
      false,
    ),
    items,
    remarks: unlisted.filter((phrase) => phrase !== subject),
  };
}
