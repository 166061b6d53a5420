import { findJobs, findSeries, NO_ITEMS } from './itemLists';
import type { OwnerLine } from './ownerLines';
import { trimPhrase, type Remainder } from './remainders';
import { splitDetails } from './splitDetails';
import { findSubject, findTerm } from './subject';
import { hasClass, hasTag, isMeridiem, type Phrase, type Token } from './tokens';
import { getSubjectKind, isStatement, isWish, type PosterTopic } from './topics';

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

function isVenue(phrase: Phrase): boolean {
  const isAddress =
    hasClass(phrase[0], 'venue') ||
    phrase[0]?.key === 'in' ||
    phrase.some((word) => hasClass(word, 'place'));
  const namesEvent = phrase.some(
    (word, index) => hasTag(word, 'event') && !hasClass(phrase[index + 1], 'place'),
  );
  const hasTime = phrase.some(isMeridiem);
  return isAddress && phrase.length > 1 && !namesEvent && !hasTime;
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

/** Returns details without a list or a venue, for a poster that shows the owner's phrases whole. */
function keepAsRemarks(
  remainders: Remainder[],
  topic: PosterTopic,
  isOneSentence: boolean,
): Details {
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
    return keepAsRemarks(remainders, topic, isOneSentence);
  }
  const hasVenue = topic === 'event' || topic === 'opening';
  const series = hasVenue || topic === 'hiring' ? NO_ITEMS : findSeries(remainders);
  const unlisted = remainders.filter(({ words }) => !series.sources.includes(words));
  const phrases = (
    topic === 'hiring' ? unlisted.map(({ words }) => words) : rejoinSeries(unlisted)
  ).flatMap((phrase) => splitDetails(phrase, topic));
  const { items, sources } = topic === 'hiring' ? findJobs(phrases) : series;
  const venue = hasVenue ? phrases.find(isVenue) : undefined;
  const unassigned = phrases.filter((phrase) => phrase !== venue && !sources.includes(phrase));
  const subject = findSubject(unassigned, topic, needsTerm || items.length > 0);
  return {
    subject: trimPhrase(subject ?? [], true, false),
    venue: trimPhrase(venue?.slice(hasClass(venue[0], 'venue') ? 1 : 0) ?? [], false, false),
    items,
    remarks: unassigned.filter((phrase) => phrase !== subject),
    message: [],
  };
}
