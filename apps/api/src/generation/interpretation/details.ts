import { countWords, trimPhrase, type Remainder } from './remainders';
import { splitDetails } from './splitDetails';
import {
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

export type Details = {
  /** The goods, job or event that the poster is about. */
  subject: Phrase;
  venue: Phrase;
  /** Short phrases that the prompt lists, such as services or jobs. */
  items: Phrase[];
  /** Everything else, in the order of the prompt. */
  remarks: Phrase[];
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
  return isPlace && phrase.length > 1 && !phrase.some((word) => hasTag(word, 'event'));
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
  for (const { words, continuesSeries } of remainders) {
    const [first] = words;
    const isLoneWord = words.length === 1 && !hasTag(first, 'perk');
    const isAddressPart =
      words.some((word) => hasClass(word, 'place')) &&
      phrases.at(-1)?.some((word) => hasClass(word, 'place', 'venue'));
    const previous = continuesSeries && (isLoneWord || isAddressPart) ? phrases.pop() : undefined;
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

function findSubject(phrases: Phrase[], topic: PosterTopic, hasList: boolean): Phrase | undefined {
  const candidates = phrases.filter(
    (phrase) =>
      countWords(phrase) <= MAX_SUBJECT_WORD_COUNT &&
      !(hasClass(phrase[0], 'valid') && phrase[1]?.key === 'at') &&
      !phrase.some((word) => hasTag(word, 'perk') || hasClass(word, 'restriction')),
  );
  const [first] = candidates;
  const isFirstPlain =
    first !== undefined &&
    first === phrases[0] &&
    !hasLeadingClass(first[0], 'connector') &&
    !hasList;
  return (
    candidates.find(isListing) ??
    // The food of "PG for girls, with food" is an extra.
    candidates.find(
      (phrase) =>
        !(isFirstPlain && phrase[0]?.key === 'with') &&
        phrase.some((word) => hasTag(word, getSubjectKind(topic))),
    ) ??
    (isFirstPlain ? first : undefined)
  );
}

/** Sorts the owner's remaining phrases by their part on the poster. */
export function classifyDetails(
  remainders: Remainder[],
  topic: PosterTopic,
  hasPriceList: boolean,
): Details {
  if (isStatement(topic) || isWish(topic) || topic === 'closed') {
    return { subject: [], venue: [], items: [], remarks: rejoinSeries(remainders) };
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
  const subject = findSubject(unplaced, topic, hasPriceList || items.length > 0);
  return {
    subject: trimPhrase(subject ?? [], true, false),
    venue: trimPhrase(venue?.slice(hasClass(venue[0], 'venue') ? 1 : 0) ?? [], false, false),
    items,
    remarks: unplaced.filter((phrase) => phrase !== subject),
  };
}
