import type { LanguageCode } from '@toran/design';
import type { Suggestion } from '../../schemas/assistant';
import type { Occasion, TemplateQuery } from '../../schemas/catalog';

export type ReplyRequest = {
  text: string;
  /** The `context` of the previous reply, as stored JSON. Null at the start of a chat. */
  previousContext: unknown;
  categoryId: string | null;
  /** The poster language. */
  language: LanguageCode;
  brandName: string | null;
  /** The phone's date, as `YYYY-MM-DD`. */
  date: string;
  /** Those with a date on or after `date`, soonest first. */
  upcomingOccasions: Occasion[];
};

/** As for `GET /templates`. `language` defaults to that of the request. */
export type ReplyTemplateFilter = Omit<TemplateQuery, 'cursor'>;

export type Reply = {
  text: string;
  suggestions: Suggestion[];
  /** Best first. The reply shows the first few matches of each, until it has enough templates. */
  templateFilters: ReplyTemplateFilter[];
  /** Short messages that the user can send next. */
  followUps: string[];
  /** Plain JSON, which the next request receives as `previousContext`. */
  context: unknown;
};

/** Asks what the poster is for, and offers the day's picks. */
export function writeReply({ categoryId, date }: ReplyRequest): Reply {
  return {
    text: 'What would you like to promote: an offer, a new product or a festival greeting?',
    suggestions: [],
    templateFilters: [{ categoryId: categoryId ?? 'general', pickDate: date }],
    followUps: ['An offer', 'A new product', 'A festival greeting'],
    context: null,
  };
}
