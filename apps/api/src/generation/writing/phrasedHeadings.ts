import type { Interpretation } from '../interpretation/interpretPrompt';
import { hasTag } from '../interpretation/tokens';
import { getSubjectKind } from '../interpretation/topics';
import { isLatin } from '../interpretation/wordIndex';
import { breakHeadline } from './breakHeadline';
import type { Heading } from './headings';
import { capitalize } from './letterCase';
import { fillPlaceholders } from './locale';
import { listPlaceholders, type TopicPhrasing } from './phrasingSchema';
import { rotate, selectCyclically } from './rotation';
import type { FactCopy } from './writeFacts';

/** In characters. */
const MAX_WHEN_LENGTH = 20;
const MAX_HEADLINE_PART_LENGTH = 21;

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

/** Returns the headlines of `phrasing` whose placeholders the prompt can fill, best first. */
export function listPhrasedHeadings(
  phrasing: TopicPhrasing,
  interpretation: Interpretation,
  facts: FactCopy,
  seed: string,
): Heading[] {
  const { topic, subject, yearCount, schedules } = interpretation;
  const subjectName = getSubjectKind(topic);
  const hasShortDate =
    schedules.length === 1 && facts.date !== undefined && facts.date.length <= MAX_WHEN_LENGTH;
  const values: Partial<Record<string, string>> = {
    [subjectName]: facts.subject,
    title: facts.saleTitle,
    occasion: subject.some((word) => hasTag(word, 'occasion')) ? undefined : facts.occasion,
    when: hasShortDate ? facts.date : undefined,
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
