import { getCopy } from '../../catalog/content/loadContent';
import type { Interpretation } from '../interpretation/interpretPrompt';
import { WEEKDAYS } from '../interpretation/vocabularySchema';
import { listHeadings } from '../writing/headings';
import { getName, type Locale } from '../writing/locale';
import { writeFacts } from '../writing/writeFacts';

export const COPYWRITER_SEED = 'assistant';

export function toSingleLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function listCatalogHeadlines(
  { lexicon, language }: Locale,
  messageIds: string[],
): string[] {
  return messageIds.map((id) => getCopy(lexicon.content, id, language).headline);
}

/** "Happy Monday" suits only one morning of the week. */
function namesWeekday(locale: Locale, text: string): boolean {
  return WEEKDAYS.some((id) => text.includes(getName(locale, 'calendar', id)));
}

/** Omits a headline that is only the name of the goods or the day, since it needs other lines. */
export function listCopywriterHeadlines(locale: Locale, interpretation: Interpretation): string[] {
  const { topic, contentType } = interpretation;
  const facts = writeFacts(locale, interpretation);
  const bareNames = [facts.occasion, topic === 'event' ? undefined : facts.subject];
  const headings = listHeadings(locale, interpretation, facts, COPYWRITER_SEED).filter(
    ({ headline }) => topic !== 'goodMorning' || !namesWeekday(locale, headline),
  );
  const headlines = headings
    .map(({ headline, quote }) => toSingleLine(quote ?? headline))
    .filter((headline) => !bareNames.includes(headline))
    .map((headline) => (facts.personName ? `${headline}, ${facts.personName}` : headline));
  if (contentType === 'offer' || topic === 'quote') {
    return headlines;
  }
  const wishes = headings.flatMap(({ subheadline, body }) =>
    [subheadline ?? [], body ?? []].flat(),
  );
  return [...headlines.slice(0, 2), ...wishes.slice(0, 1), ...headlines.slice(2), ...wishes];
}

/** Returns the name of the festival's sale and its greeting, in that order. */
export function listFestivalHeadlines(locale: Locale, interpretation: Interpretation): string[] {
  const sale = { ...interpretation, subject: [] };
  const greeting = { ...sale, topic: 'greeting', contentType: 'festival-greeting' } as const;
  return [
    ...listCopywriterHeadlines(locale, sale).slice(0, 1),
    ...listCopywriterHeadlines(locale, greeting).slice(0, 2),
  ];
}
