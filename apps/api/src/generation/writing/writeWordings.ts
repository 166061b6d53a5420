import { listCopyFields, type Copy, type CopyField } from '../../catalog/content/schemas';
import { tokenize } from '../../catalog/search/tokenize';
import type { Interpretation } from '../interpretation/interpretPrompt';
import { hasClass } from '../interpretation/tokens';
import { isStatement, isWish } from '../interpretation/topics';
import type { PosterRequest, Wording } from '../posterBrief';
import { dividePastedLine } from './dividePastedLine';
import { breakHeadline, listHeadings, rotate, selectCyclically, type Heading } from './headings';
import { capitalize } from './letterCase';
import { getName, type Locale } from './locale';
import type { Phrasing } from './phrasingSchema';
import { selectHeadings } from './selectHeadings';
import { writeFacts, type FactCopy } from './writeFacts';

export const MAX_WORDING_COUNT = 4;
/** In characters. */
const MAX_SUBHEADLINE_LENGTH = 42;
const MAX_QUOTED_HEADLINE_LENGTH = 36;
const MIN_QUOTATION_LENGTH = 20;

/** What the customers of a category do. Those of any other visit the shop. */
const ACTIONS_BY_CATEGORY: Partial<Record<string, keyof Phrasing['callsToAction']>> = {
  restaurant: 'order',
  'sweets-bakery': 'order',
  salon: 'book',
  clinic: 'book',
  travel: 'book',
  'home-services': 'book',
  coaching: 'join',
  fitness: 'join',
  'real-estate': 'enquire',
  construction: 'enquire',
  automotive: 'enquire',
  wholesale: 'enquire',
  'professional-services': 'enquire',
  'startup-agency': 'enquire',
  agriculture: 'enquire',
  general: 'enquire',
};

function listCallsToAction(
  locale: Locale,
  { topic, schedules, subject }: Interpretation,
  categoryId: string,
): string[] {
  if (isWish(topic) || topic === 'quote' || topic === 'goodMorning' || topic === 'goodNight') {
    return [];
  }
  const { topics, callsToAction } = locale.phrasing;
  const isListing = subject.some((word) => hasClass(word, 'listing'));
  const action = isListing ? 'enquire' : (ACTIONS_BY_CATEGORY[categoryId] ?? 'visit');
  const hasOwnCalls =
    topics[topic].callsToAction.length > 0 || isStatement(topic) || topic === 'closed';
  const calls = hasOwnCalls ? topics[topic].callsToAction : callsToAction[action];
  // "Visit us today" would contradict "Sunday only". An inflection may replace the last letter.
  const todayStem = getName(locale, 'calendar', 'today').replace(/\p{M}$/u, '');
  const hasOwnDay = schedules.some(({ bound }) => bound !== 'until');
  return calls.filter((call) => !hasOwnDay || !call.includes(todayStem));
}

/** True if the heading already says `line`, as the catalog's greetings may. */
function isRepeated(line: string, { eyebrow, headline }: Heading): boolean {
  const words = tokenize(`${eyebrow ?? ''} ${headline}`);
  return tokenize(line).every((word) => words.includes(word));
}

function sharesWord(first: string, second: string): boolean {
  const words = tokenize(second);
  return tokenize(first).some((word) => word.length > 3 && words.includes(word));
}

/** A short remark without a number, such as "hard work", only names the theme of a quotation. */
function applyQuotation(
  heading: Heading,
  quotes: string[],
  remarks: string[],
): { heading: Heading; lines: string[] } {
  if (quotes.length > 0) {
    return { heading: { ...heading, quote: quotes.join(' ') }, lines: remarks };
  }
  const sentence = remarks.join(', ');
  return sentence.length >= MIN_QUOTATION_LENGTH
    ? { heading: { ...heading, quote: sentence }, lines: [] }
    : { heading, lines: remarks.filter((remark) => /\d/.test(remark)) };
}

/** Puts the owner's quoted text in the quotation or the headline. Returns the other lines. */
function applyQuotes(
  heading: Heading,
  { topic, quotes }: Interpretation,
  remarks: string[],
): { heading: Heading; lines: string[] } {
  if (topic === 'quote') {
    return applyQuotation(heading, quotes, remarks);
  }
  const [first, ...others] = quotes;
  // A shop's name alone would not say that it is opening.
  const eyebrow = topic === 'opening' ? heading.headline.replace('\n', ' ') : heading.eyebrow;
  return first !== undefined && first.length <= MAX_QUOTED_HEADLINE_LENGTH && !isWish(topic)
    ? {
        heading: { ...heading, eyebrow, headline: breakHeadline(first), placeholders: [] },
        lines: [...others, ...remarks],
      }
    : { heading, lines: [...quotes, ...remarks] };
}

/** The first short line is the subheadline, the next the body, and the others are notes. */
function assignLines(
  lines: string[],
  hasSubheadline: boolean,
): Pick<Copy, 'subheadline' | 'body'> & { notes: string[] } {
  const isShort = !hasSubheadline && (lines[0]?.length ?? Infinity) <= MAX_SUBHEADLINE_LENGTH;
  const [body, ...notes] = lines.slice(isShort ? 1 : 0);
  return { subheadline: isShort ? lines[0] : undefined, body, notes };
}

/** Returns what the headline leaves unsaid of the subject. */
function selectSubjectLine({ placeholders }: Heading, facts: FactCopy): string | undefined {
  if (!placeholders.includes('subject')) {
    return facts.subjectLine;
  }
  return facts.hasLongerLine ? (facts.subjectTail ?? facts.subjectLine) : undefined;
}

function createWording(
  plainHeading: Heading,
  interpretation: Interpretation,
  facts: FactCopy,
): Wording {
  const { topic } = interpretation;
  const isMessage = facts.messageLines.length > 0;
  const remarks = isMessage
    ? []
    : facts.remarks.filter((remark) => !facts.restrictions.includes(remark));
  const { heading, lines } = applyQuotes(plainHeading, interpretation, remarks);
  const shows = (placeholder: string): boolean => heading.placeholders.includes(placeholder);
  const countLine = shows('count') ? undefined : facts.yearCountLine;
  // The day is the news of a closure, so it leads the lines.
  const closureDate = topic === 'closed' && !shows('when') ? facts.date : undefined;
  const factLines = [
    closureDate && capitalize(closureDate),
    isMessage ? undefined : selectSubjectLine(heading, facts),
    countLine,
    ...lines,
  ]
    .flatMap((line) => line ?? [])
    .filter((line) => !(isWish(topic) || shows('line')) || !isRepeated(line, heading));
  const titleEyebrow = shows('title') ? undefined : facts.saleTitle;
  const { subheadline, body, notes } = assignLines(factLines, heading.subheadline !== undefined);
  const needsOccasion = !shows('occasion') && topic !== 'closed' && !isStatement(topic);
  const isOccasionNamed = sharesWord(
    facts.occasion ?? '',
    [heading.headline, ...factLines, ...facts.messageLines.map(({ text }) => text)].join(' '),
  );
  const factEyebrow =
    titleEyebrow ?? (needsOccasion && !isOccasionNamed ? facts.occasion : undefined);
  const isEyebrowRepeated = !isWish(topic) && sharesWord(heading.eyebrow ?? '', heading.headline);

  const factCopy = {
    eyebrow: factEyebrow,
    headline: heading.headline,
    subheadline,
    body,
    offer: facts.offer,
    offerPrefix: facts.offerPrefix,
    offerSuffix: facts.offerSuffix,
    items: facts.items,
    itemPrices: facts.itemPrices,
    date:
      shows('when') || closureDate || facts.date === undefined ? undefined : capitalize(facts.date),
    venue: facts.venue,
    personName: facts.personName,
    quote: heading.quote,
  };
  const factFields: CopyField[] = listCopyFields(factCopy);
  return {
    copy: {
      ...factCopy,
      eyebrow: factEyebrow ?? (isEyebrowRepeated ? undefined : heading.eyebrow),
      subheadline: subheadline ?? heading.subheadline,
      body: body ?? (isMessage ? undefined : heading.body),
    },
    factFields,
    extraOffers: facts.extraOffers,
    notes: [...notes, ...facts.restrictions, ...facts.contacts],
    messageLines: isMessage ? facts.messageLines : undefined,
  };
}

/** Returns up to four wordings with different headlines, each with every fact. */
export function writeWordings(
  locale: Locale,
  interpretation: Interpretation,
  request: PosterRequest,
  seed: string,
): Wording[] {
  const facts = writeFacts(locale, interpretation);
  const callsToAction = rotate(listCallsToAction(locale, interpretation, request.categoryId), seed);
  const headings = listHeadings(locale, interpretation, facts, seed);
  return selectHeadings(locale, interpretation, headings, request.prompt)
    .slice(0, MAX_WORDING_COUNT)
    .map((heading, index) => {
      const wording = dividePastedLine(
        createWording(heading, interpretation, facts),
        request.prompt,
      );
      return {
        ...wording,
        copy: { ...wording.copy, callToAction: selectCyclically(callsToAction, index) },
      };
    });
}
