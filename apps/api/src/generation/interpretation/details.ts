import type { OwnerLine } from './ownerLines';
import { countWords, trimPhrase, type Remainder } from './remainders';
import { splitDetails } from './splitDetails';
import {
  findTag,
  hasClass,
  hasLeadingClass,
  hasTag,
  hasTrailingClass,
  isContent,
  listSpans,
  type Phrase,
  type Token,
} from './tokens';
import { getSubjectKind, isStatement, isWish, type PosterTopic } from './topics';
import type { TermKind } from './vocabularySchema';

export type Details = {
  /** The goods, job or event that the poster is about. */
  subject: Phrase;
  venue: Phrase;
  /** Short phrases that the prompt lists, such as services or jobs. */
  items: Phrase[];
  /** Everything else, in the order of the prompt. */
  remarks: Phrase[];
  /** The same phrases as `remarks`, if they are sentences that a poster keeps together. */
  message: OwnerLine[];
};

/** `sources` are the phrases that `items` were taken from. */
type ItemList = { items: Phrase[]; sources: Phrase[] };

const NO_ITEMS: ItemList = { items: [], sources: [] };
const MAX_SUBJECT_WORD_COUNT = 8;
const MAX_ITEM_WORD_COUNT = 3;
const MIN_ITEM_COUNT = 3;

function isVenue(phrase: Phrase): boolean {
  const isPlace =
    hasClass(phrase[0], 'venue') ||
    phrase[0]?.key === 'in' ||
    phrase.some((word) => hasClass(word, 'place'));
  const namesEvent = phrase.some(
    (word, index) => hasTag(word, 'event') && !hasClass(phrase[index + 1], 'place'),
  );
  const hasTime = phrase.some(({ key }) => /^[ap]m$/.test(key));
  return isPlace && phrase.length > 1 && !namesEvent && !hasTime;
}

function isItem(phrase: Phrase): boolean {
  const isPlain = !phrase.some(
    (word) => hasTag(word, 'perk') || hasClass(word, 'preposition', 'postposition', 'place'),
  );
  return isPlain && countWords(phrase) <= MAX_ITEM_WORD_COUNT;
}

function splitAtAnd(phrase: Phrase): Phrase[] {
  return listSpans(phrase, (word) => !hasClass(word, 'and')).map(({ start, end }) =>
    phrase.slice(start, end),
  );
}

function findJobs(phrases: Phrase[]): ItemList {
  const isJob = (phrase: Phrase): boolean =>
    phrase.some((word) => hasTag(word, 'role')) && countWords(phrase) <= MAX_ITEM_WORD_COUNT + 1;
  const jobs = phrases.filter(isJob);
  return jobs.length > 1
    ? { items: jobs.map((job) => job.slice(job.findIndex(isContent))), sources: jobs }
    : NO_ITEMS;
}

/** Returns the first series of short phrases. Its last may be "idli and dosa". */
function findSeries(remainders: Remainder[]): ItemList {
  const isListed = ({ words }: Remainder): boolean => splitAtAnd(words).every(isItem);
  const series: Phrase[][] = [];
  for (const remainder of remainders) {
    if (!remainder.continuesSeries || !isListed(remainder)) {
      series.push([]);
    }
    if (isListed(remainder)) {
      series.at(-1)?.push(remainder.words);
    }
  }
  const sources = series.find(
    (phrases) => phrases.length > 1 && phrases.flatMap(splitAtAnd).length >= MIN_ITEM_COUNT,
  );
  const hasGoods = sources?.some((phrase) => phrase.some((word) => hasTag(word, 'product')));
  return sources && (hasGoods || sources.length >= MIN_ITEM_COUNT)
    ? { items: sources.flatMap(splitAtAnd), sources }
    : NO_ITEMS;
}

/** Keeps "topics are science, commerce and law" together, which its commas had split. */
function rejoinSeries(remainders: Remainder[]): Phrase[] {
  const comma: Token = {
    kind: 'symbol',
    text: ',',
    key: ',',
    hasSpaceBefore: false,
    tags: [],
    isUsed: false,
  };
  const phrases: Phrase[] = [];
  for (const { words, continuesSeries, isEndCut } of remainders) {
    const [first] = words;
    const isLoneWord = words.length === 1 && !isEndCut && !hasTag(first, 'perk');
    const isAddressPart =
      words.some((word) => hasClass(word, 'place')) &&
      phrases.at(-1)?.some((word) => hasClass(word, 'place', 'venue'));
    const isAddressee =
      hasClass(phrases.at(-1)?.at(-1), 'relation') && phrases.at(-1)?.[0]?.key === 'to';
    const previous =
      continuesSeries && (isLoneWord || isAddressPart || isAddressee) ? phrases.pop() : undefined;
    phrases.push(
      previous && first
        ? [...previous, comma, { ...first, hasSpaceBefore: true }, ...words.slice(1)]
        : words,
    );
  }
  return phrases;
}

/** False for "भाड़े पर भी मिलेगा", which adds to goods that another phrase names. */
function isListing(phrase: Phrase): boolean {
  return (
    phrase.some((word) => hasClass(word, 'listing')) && !hasTrailingClass(phrase[0], 'listing')
  );
}

/** Returns the goods, job or event of a long phrase, if it names only one: "suit stitching". */
export function findTerm(phrase: Phrase, kind: TermKind): Phrase {
  const spans = listSpans(phrase, (word) => hasTag(word, kind) && !hasTag(word, 'topic'));
  const words = spans.length === 1 ? phrase.slice(spans[0]?.start, spans[0]?.end) : [];
  const isCounted = phrase[Number(spans[0]?.start) - 1]?.kind === 'number' && kind === 'product';
  return !isCounted && (words.length > 1 || findTag(words[0], kind)?.isName) ? words : [];
}

function findSubject(
  phrases: Phrase[],
  topic: PosterTopic,
  needsTerm: boolean,
): Phrase | undefined {
  const candidates = phrases.filter(
    (phrase) =>
      countWords(phrase) <= MAX_SUBJECT_WORD_COUNT &&
      !(
        hasClass(phrase[0], 'only') &&
        (phrase !== phrases[0] || hasClass(phrase[1], 'preposition'))
      ) &&
      !(hasClass(phrase[0], 'valid') && phrase[1]?.key === 'at') &&
      !phrase.some((word) => hasTag(word, 'perk') || hasClass(word, 'restriction')),
  );
  const [first] = candidates;
  const isFirstPlain =
    first !== undefined && first === phrases[0] && !hasLeadingClass(first[0], 'connector');
  // The goods come first, and later ones are extras: "PG for girls, with food".
  const isFirstGoods = isFirstPlain && getSubjectKind(topic) === 'product';
  return (
    candidates.find(isListing) ??
    candidates.find(
      (phrase) =>
        (phrase === first || !isFirstGoods || phrase[0]?.key === 'on') &&
        phrase.some((word) => hasTag(word, getSubjectKind(topic))),
    ) ??
    (isFirstPlain && !needsTerm ? first : undefined)
  );
}

/**
 * Sorts the owner's remaining phrases by their part on the poster. With `needsTerm`, the first
 * phrase is the subject only if it names known goods.
 */
export function classifyDetails(
  remainders: Remainder[],
  topic: PosterTopic,
  needsTerm: boolean,
): Details {
  const isOneSentence = remainders.some(({ continuesSentence }) => continuesSentence);
  if (isOneSentence || isStatement(topic) || isWish(topic) || topic === 'closed') {
    const remarks = rejoinSeries(remainders);
    const isMessage =
      isOneSentence || (isStatement(topic) && topic !== 'quote' && remarks.length > 1);
    const hasSubject = isOneSentence && !isStatement(topic) && !isWish(topic);
    return {
      subject: hasSubject ? findTerm(remarks.flat(), getSubjectKind(topic)) : [],
      venue: [],
      items: [],
      remarks,
      message: (isMessage ? remarks : []).map((words, index) => ({
        words,
        role: 'body',
        continuesSentence: isOneSentence && index > 0,
      })),
    };
  }
  const hasVenue = topic === 'event' || topic === 'opening';
  const series = hasVenue || topic === 'hiring' ? NO_ITEMS : findSeries(remainders);
  const unlisted = remainders.filter(({ words }) => !series.sources.includes(words));
  const phrases = (
    topic === 'hiring' ? unlisted.map(({ words }) => words) : rejoinSeries(unlisted)
  ).flatMap((phrase) => splitDetails(phrase, topic));
  const { items, sources } = topic === 'hiring' ? findJobs(phrases) : series;
  const venue = hasVenue ? phrases.find(isVenue) : undefined;
  const unplaced = phrases.filter((phrase) => phrase !== venue && !sources.includes(phrase));
  const subject = findSubject(unplaced, topic, needsTerm || items.length > 0);
  return {
    subject: trimPhrase(subject ?? [], true, false),
    venue: trimPhrase(venue?.slice(hasClass(venue[0], 'venue') ? 1 : 0) ?? [], false, false),
    items,
    remarks: unplaced.filter((phrase) => phrase !== subject),
    message: [],
  };
}
