import { createHash } from 'node:crypto';
import { getCopy } from '../../catalog/content/loadContent';
import type { Copy, Message } from '../../catalog/content/schemas';
import type { Interpretation } from '../interpretation/interpretPrompt';
import { hasTag } from '../interpretation/tokens';
import { getSubjectKind } from '../interpretation/topics';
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

/** Returns `values` in an order that depends on `seed`. */
export function rotate<TValue>(values: TValue[], seed: string): TValue[] {
  const offset = createHash('sha256').update(seed).digest().readUInt16BE() % (values.length || 1);
  return [...values.slice(offset), ...values.slice(0, offset)];
}

export function selectCyclically<TValue>(values: TValue[], index: number): TValue | undefined {
  return values[index % values.length];
}

/** Starts the highlighted part at the space nearest to the middle of `text`. */
export function breakHeadline(text: string): string {
  const distance = (index: number): number => Math.abs(index - text.length / 2);
  const [index] = [...text.matchAll(/ (?![+&])/g)]
    .map((match) => match.index)
    .sort((first, second) => distance(first) - distance(second));
  return text.includes('\n') || index === undefined
    ? text
    : `${text.slice(0, index)}\n${text.slice(index + 1)}`;
}

function listMessages({ lexicon }: Locale, { contentType, occasionId }: Interpretation): Message[] {
  const isDated = contentType === 'festival-greeting' || contentType === 'offer';
  return Object.values(lexicon.content.messages).filter(
    (message) =>
      message.categoryId === 'general' &&
      message.contentType === contentType &&
      message.occasionId === (isDated ? occasionId : null),
  );
}

/** The catalog's sample dates and figures are not the owner's. */
function omitSample(text: string | undefined): string | undefined {
  return text !== undefined && /\p{Nd}/u.test(text) ? undefined : text;
}

function listCatalogHeadings(locale: Locale, interpretation: Interpretation): Heading[] {
  return listMessages(locale, interpretation).map(({ id, contentType }) => {
    const { eyebrow, headline, subheadline, body, quote } = getCopy(
      locale.lexicon.content,
      id,
      locale.language,
    );
    // The other lines of an offer make claims, such as "all week".
    return contentType === 'offer'
      ? { headline, placeholders: ['occasion'] }
      : {
          eyebrow: omitSample(eyebrow),
          headline,
          subheadline,
          body: omitSample(body),
          quote,
          placeholders: ['occasion'],
        };
  });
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

function isSolemn(locale: Locale, interpretation: Interpretation): boolean {
  const greeting = { ...interpretation, contentType: 'festival-greeting' } as const;
  return listMessages(locale, greeting).some(({ moods }) => moods.includes('solemn'));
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
  const { topic, occasionId, isSale } = interpretation;
  const { topics } = locale.phrasing;
  if (topic === 'quote' || topic === 'goodMorning' || topic === 'goodNight') {
    return rotate(listCatalogHeadings(locale, interpretation), seed);
  }
  const isSolemnDay = occasionId !== null && isSolemn(locale, interpretation);
  if (isSolemnDay && topic === 'offer' && !isSale) {
    return listPhrasedHeadings(topics.showcase, interpretation, facts, seed);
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
  return removeDuplicates([
    ...(isSale ? [] : specific.slice(0, 1)),
    ...catalogHeadings,
    ...headings,
  ]);
}
