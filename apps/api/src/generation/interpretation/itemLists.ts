import { countWords, type Remainder } from './remainders';
import { hasClass, hasTag, isContent, listSpans, type Phrase } from './tokens';

/** `sources` are the phrases that `items` were taken from. */
type ItemList = { items: Phrase[]; sources: Phrase[] };

export const NO_ITEMS: ItemList = { items: [], sources: [] };
const MAX_ITEM_WORD_COUNT = 3;
const MAX_JOB_WORD_COUNT = 4;
const MIN_ITEM_COUNT = 3;

function isItem(phrase: Phrase): boolean {
  const isPlain = !phrase.some(
    (word) =>
      hasTag(word, 'perk') || hasClass(word, 'preposition', 'postposition', 'place', 'clauseStart'),
  );
  return isPlain && countWords(phrase) <= MAX_ITEM_WORD_COUNT;
}

function splitAtAnd(phrase: Phrase): Phrase[] {
  return listSpans(phrase, (word) => !hasClass(word, 'and')).map(({ start, end }) =>
    phrase.slice(start, end),
  );
}

export function findJobs(phrases: Phrase[]): ItemList {
  const isJob = (phrase: Phrase): boolean =>
    phrase.some((word) => hasTag(word, 'role')) && countWords(phrase) <= MAX_JOB_WORD_COUNT;
  const jobs = phrases.filter(isJob);
  return jobs.length > 1
    ? { items: jobs.map((job) => job.slice(job.findIndex(isContent))), sources: jobs }
    : NO_ITEMS;
}

/** Returns the first series of short phrases. Its last may be "idli and dosa". */
export function findSeries(remainders: Remainder[]): ItemList {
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
