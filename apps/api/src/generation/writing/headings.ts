import { createHash } from 'node:crypto';
import type { Copy } from '../../catalog/content/schemas';
import type { Interpretation } from '../interpretation/interpretPrompt';
import { hasLeadingClass, hasTag } from '../interpretation/tokens';
import { getSubjectKind } from '../interpretation/topics';
import { isLatin } from '../interpretation/wordIndex';
import { isSolemn, listCatalogHeadings } from './catalogHeadings';
import { capitalize } from './letterCase';
import { fillPlaceholders, type Locale } from './locale';
import { listPlaceholders, type TopicPhrasing } from './phrasingSchema';
import type { FactCopy } from './writeFacts';

/** The words of a wording that state no fact of their own. */
export type Heading = Pick<Copy, 'eyebrow' | 'headline' | 'subheadline' | 'body' | 'quote'> & {
  /** The placeholders whose values the headline shows. */
  placeholders: string[];
};

const MIN_GREETING_COUNT = 3;
/** In characters. */
const MAX_WHEN_LENGTH = 20;
const MAX_HEADLINE_PART_LENGTH = 21;
const MAX_LINE_HEADLINE_LENGTH = 50;

/** Returns `values` in an order that depends on `seed`. */
export function rotate<TValue>(values: TValue[], seed: string): TValue[] {
  const offset = createHash('sha256').update(seed).digest().readUInt16BE() % (values.length || 1);
  return [...values.slice(offset), ...values.slice(0, offset)];
}

export function selectCyclically<TValue>(values: TValue[], index: number): TValue | undefined {
  return values[index % values.length];
}

/** Starts the highlighted part at the space nearest to the middle of `text`, but not after a number. */
export function breakHeadline(text: string): string {
  const distance = (index: number): number => Math.abs(index - text.length / 2);
  const [index] = [...text.matchAll(/(?<!\d) (?![+&])/g)]
    .map((match) => match.index)
    .sort((first, second) => distance(first) - distance(second));
  return text.includes('\n') || index === undefined
    ? text
    : `${text.slice(0, index)}\n${text.slice(index + 1)}`;
}

/** Patterns with placeholders come first, then the topic's standard headline, then the others. */
function listPatterns(
  { headlines }: TopicPhrasing,
  { topic, isSale }: Interpretation,
  seed: string,
): string[] {
  const specific = headlines.filter((pattern) => listPlaceholders(pattern).length > 0);
  const [standard = '', ...others] = headlines.filter((pattern) => !specific.includes(pattern));
  const general = [standard, ...rotate(others, seed)];
  if (topic !== 'offer' && topic !== 'showcase') {
    return [...specific, ...general];
  }
  // Names alone need no translation, and claim no sale.
  const names = ['{occasion}\n{product}', '{product}'];
  return [
    ...new Set(
      isSale ? ['{title}', ...specific, ...names, ...general] : [...names, ...specific, ...general],
    ),
  ];
}

/** True if `pattern` would join untranslated goods to words of an Indian script. */
function mixesScripts(pattern: string, subject = ''): boolean {
  return pattern.includes('{product}') && !isLatin(pattern) && /^[a-z ]{6,}$/i.test(subject);
}

function listPhrasedHeadings(
  phrasing: TopicPhrasing,
  interpretation: Interpretation,
  facts: FactCopy,
  seed: string,
): Heading[] {
  const { topic, subject, yearCount, schedules } = interpretation;
  const subjectName = getSubjectKind(topic);
  const values: Partial<Record<string, string>> = {
    [subjectName]: facts.subject,
    title: facts.saleTitle,
    occasion: subject.some((word) => hasTag(word, 'occasion')) ? undefined : facts.occasion,
    when:
      schedules.length === 1 && Number(facts.date?.length) <= MAX_WHEN_LENGTH
        ? facts.date
        : undefined,
    count: yearCount ?? undefined,
  };
  return listPatterns(phrasing, interpretation, seed)
    .filter((pattern) => listPlaceholders(pattern).every((name) => values[name] !== undefined))
    .filter((pattern) => !mixesScripts(pattern, facts.subject))
    .map((pattern) => ({
      headline: breakHeadline(capitalize(fillPlaceholders(pattern, values))),
      placeholders: listPlaceholders(pattern).map((name) =>
        name === subjectName ? 'subject' : name,
      ),
    }))
    .filter(
      ({ headline, placeholders }) =>
        placeholders.length === 0 ||
        topic === 'event' ||
        headline.split('\n').every((part) => part.length <= MAX_HEADLINE_PART_LENGTH),
    )
    .map((heading, index) => ({
      ...heading,
      eyebrow: selectCyclically(phrasing.eyebrows, index),
      body: selectCyclically(rotate(phrasing.bodies, seed), index),
    }));
}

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
  const isSolemnDay = occasionId !== null && isSolemn(locale, interpretation);
  if (presentsGoods(interpretation)) {
    const isPriceList = facts.itemPrices.length > 0;
    const phrasing = isPriceList ? topics.menu : topics.showcase;
    const purpose = isPriceList ? ({ ...interpretation, topic: 'menu' } as const) : interpretation;
    const headings = listPhrasedHeadings(phrasing, purpose, facts, seed);
    return isPriceList
      ? headings
      : [...listLineHeadings(locale, interpretation, facts), ...headings];
  }
  const headings = listPhrasedHeadings(topics[topic], interpretation, facts, seed);
  if (occasionId === null || (topic !== 'greeting' && topic !== 'offer')) {
    return headings;
  }
  const catalogHeadings = listCatalogHeadings(locale, interpretation);
  const specific = headings.filter(({ placeholders }) => placeholders.length > 0);
  if (topic === 'greeting') {
    const named = removeDuplicates([...catalogHeadings, ...(isSolemnDay ? [] : specific)]);
    return isSolemnDay || named.length >= MIN_GREETING_COUNT
      ? named
      : removeDuplicates([...named, ...headings]).slice(0, MIN_GREETING_COUNT);
  }
  return removeDuplicates([...catalogHeadings, ...headings]);
}
