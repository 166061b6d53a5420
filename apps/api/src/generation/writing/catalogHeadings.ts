import { getCopy } from '../../catalog/content/loadContent';
import type { Message } from '../../catalog/content/schemas';
import { tokenize } from '../../catalog/search/tokenize';
import type { Interpretation } from '../interpretation/interpretPrompt';
import { WEEKDAYS } from '../interpretation/vocabularySchema';
import type { Heading } from './headings';
import type { Locale } from './locale';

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

/** "Happy Sunday" and "See you tomorrow" need a prompt that names the day. */
function claimsDay({ lexicon }: Locale, { id }: Message, { calendarIds }: Interpretation): boolean {
  const words = tokenize(getCopy(lexicon.content, id, 'en').headline);
  return [...WEEKDAYS, 'tomorrow'].some(
    (dayId) =>
      tokenize(dayId).every((word) => words.includes(word)) && !calendarIds.includes(dayId),
  );
}

export function listCatalogHeadings(locale: Locale, interpretation: Interpretation): Heading[] {
  const messages = listMessages(locale, interpretation).filter(
    (message) => message.occasionId !== null || !claimsDay(locale, message, interpretation),
  );
  return messages.map(({ id, contentType }) => {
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

export function isSolemn(locale: Locale, interpretation: Interpretation): boolean {
  const greeting = { ...interpretation, contentType: 'festival-greeting' } as const;
  return listMessages(locale, greeting).some(({ moods }) => moods.includes('solemn'));
}
