import { listCopyFields, type Copy } from '../../catalog/content/schemas';
import { tokenize } from '../../catalog/search/tokenize';
import type { Interpretation } from '../interpretation/interpretPrompt';
import { isStatement, isWish } from '../interpretation/topics';
import type { Wording } from '../posterBrief';
import { applyQuotes } from './applyQuotes';
import type { Heading } from './headings';
import { capitalize } from './letterCase';
import { sharesWord } from './wordComparison';
import type { FactCopy } from './writeFacts';

/** In characters. */
const MAX_SUBHEADLINE_LENGTH = 42;

/** True if the heading already says `line`, as the catalog's greetings may. */
function isRepeated(line: string, { eyebrow, headline }: Heading): boolean {
  const words = tokenize(`${eyebrow ?? ''} ${headline}`);
  return tokenize(line).every((word) => words.includes(word));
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

/** Assigns `facts` to the fields that `plainHeading` leaves free. */
export function createWording(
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
  const isDateShown = shows('when') || closureDate !== undefined;
  const mayRepeatHeading = isWish(topic) || shows('line');
  const factLines = [
    closureDate && capitalize(closureDate),
    isMessage ? undefined : selectSubjectLine(heading, facts),
    countLine,
    ...lines,
  ]
    .flatMap((line) => line ?? [])
    .filter((line) => !(mayRepeatHeading && isRepeated(line, heading)));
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
    date: isDateShown || facts.date === undefined ? undefined : capitalize(facts.date),
    venue: facts.venue,
    personName: facts.personName,
    quote: heading.quote,
  };

  return {
    copy: {
      ...factCopy,
      eyebrow: factEyebrow ?? (isEyebrowRepeated ? undefined : heading.eyebrow),
      subheadline: subheadline ?? heading.subheadline,
      body: body ?? (isMessage ? undefined : heading.body),
    },
    factFields: listCopyFields(factCopy),
    extraOffers: facts.extraOffers,
    notes: [...notes, ...facts.restrictions, ...facts.contacts],
    messageLines: isMessage ? facts.messageLines : undefined,
  };
}
