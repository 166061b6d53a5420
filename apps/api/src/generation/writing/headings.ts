import type { Copy } from '../../catalog/content/schemas';
import type { Interpretation } from '../interpretation/interpretPrompt';
import { hasLeadingClass, hasTag } from '../interpretation/tokens';
import { breakHeadline } from './breakHeadline';
import { isSolemn, listCatalogHeadings } from './catalogHeadings';
import type { Locale } from './locale';
import { listPhrasedHeadings } from './phrasedHeadings';
import { rotate } from './rotation';
import type { FactCopy } from './writeFacts';

/** The words of a wording that state no fact of their own. */
export type Heading = Pick<Copy, 'eyebrow' | 'headline' | 'subheadline' | 'body' | 'quote'> & {
  /** The placeholders whose values the headline shows. */
  placeholders: string[];
};

const MIN_GREETING_COUNT = 3;
/** In characters. */
const MAX_LINE_HEADLINE_LENGTH = 50;

/** True if the owner names goods or prices but no saving, which "Special offer" would invent. */
export function presentsGoods({ topic, isSale }: Interpretation): boolean {
  return (topic === 'offer' || topic === 'showcase') && !isSale;
}

/** The owner's own first phrase, such as "2 BHK flat for rent", if no name of goods says as much. */
function listLineHeadings(
  { phrasing }: Locale,
  { subject, remarks, message }: Interpretation,
  facts: FactCopy,
): Heading[] {
  const line = facts.subjectLine ?? facts.remarks[0];
  const words = subject.length > 0 ? subject : (remarks[0] ?? []);
  const isTitle =
    subject.length > 0
      ? (facts.subject === undefined || facts.hasLongerLine) &&
        !hasLeadingClass(words[0], 'preposition')
      : hasTag(words[0], 'perk');
  if (
    line === undefined ||
    message.length > 0 ||
    !isTitle ||
    line.length > MAX_LINE_HEADLINE_LENGTH
  ) {
    return [];
  }
  const eyebrow = phrasing.topics.showcase.eyebrows.at(-1);
  return [{ eyebrow, headline: breakHeadline(line), placeholders: ['line'] }];
}

function removeDuplicates(headings: Heading[]): Heading[] {
  return headings.filter(
    (heading, index) =>
      headings.findIndex(({ headline }) => headline === heading.headline) === index,
  );
}

/** Returns the headings that suit the prompt, best first. */
export function listHeadings(
  locale: Locale,
  interpretation: Interpretation,
  facts: FactCopy,
  seed: string,
): Heading[] {
  const { topic, occasionId } = interpretation;
  const { topics } = locale.phrasing;
  if (topic === 'quote' || topic === 'goodMorning' || topic === 'goodNight') {
    return rotate(listCatalogHeadings(locale, interpretation), seed);
  }

  if (presentsGoods(interpretation)) {
    if (facts.itemPrices.length > 0) {
      return listPhrasedHeadings(topics.menu, { ...interpretation, topic: 'menu' }, facts, seed);
    }
    return [
      ...listLineHeadings(locale, interpretation, facts),
      ...listPhrasedHeadings(topics.showcase, interpretation, facts, seed),
    ];
  }
  const headings = listPhrasedHeadings(topics[topic], interpretation, facts, seed);
  if (occasionId === null || (topic !== 'greeting' && topic !== 'offer')) {
    return headings;
  }
  const catalogHeadings = listCatalogHeadings(locale, interpretation);
  if (topic === 'offer') {
    return removeDuplicates([...catalogHeadings, ...headings]);
  }
  if (isSolemn(locale, interpretation)) {
    return removeDuplicates(catalogHeadings);
  }
  const specific = headings.filter(({ placeholders }) => placeholders.length > 0);
  const named = removeDuplicates([...catalogHeadings, ...specific]);
  return named.length >= MIN_GREETING_COUNT
    ? named
    : removeDuplicates([...named, ...headings]).slice(0, MIN_GREETING_COUNT);
}
