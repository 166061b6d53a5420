import type { LanguageCode } from '@toran/design';
import type { ContentType } from '../../catalog/content/schemas';
import type { DesignHints } from '../posterBrief';
import { assignRemainders, type Assignment } from './assignRemainders';
import { attachFragments } from './attachFragments';
import { normalizeMetalNames } from './bullion';
import { insertClauseBreaks } from './clauseBreaks';
import { isSimpleClosure, takeReopening } from './closure';
import { isMourning, takeDeceasedName } from './condolence';
import { takeContacts, type Contact } from './contacts';
import { takeCues } from './cues';
import { takeDeals } from './deals';
import { detectPurpose } from './detectPurpose';
import { listDroppedWords } from './droppedWords';
import { findFigures, type Figure } from './figures';
import { listHeroIds } from './heroes';
import { takeInstructions } from './instructions';
import type { Lexicon } from './lexicon';
import { keepMainSchedules } from './mainSchedules';
import { findOccasionByDate, untagPricedOccasions } from './occasions';
import { takeFigures } from './offers';
import { listOwnerLines, type OwnerLine } from './ownerLines';
import { takePersonName } from './personName';
import { readTokens } from './readTokens';
import { takeSaleTitle } from './saleTitle';
import { takeSchedules, type Schedule } from './schedules';
import { takeSender } from './sender';
import { takeStrayInstructions } from './strayInstructions';
import { findTag, hasClass, hasTopic, markUsed, type Phrase, type Token } from './tokens';
import {
  CONTENT_TYPES_BY_TOPIC,
  isPersonal,
  isStatement,
  isWish,
  type PosterTopic,
} from './topics';
import { takePleasantries, takeYearCount } from './wishes';

export type Interpretation = Assignment & {
  topic: PosterTopic;
  contentType: ContentType;
  occasionId: string | null;
  /** The ids in content/generation/terms.json of the products that the prompt names. */
  productIds: string[];
  heroIds: string[];
  designHints: DesignHints;
  /** The languages that the prompt asks for: "in Hindi". */
  languages: LanguageCode[];
  /** Every number, date and phone number of the prompt, with ASCII digits. */
  numbers: string[];
  /** True if the owner spoke of a sale or a discount, and not only of a price. */
  isSale: boolean;
  /** The owner's own name for it: "anniversary sale". */
  saleTitle: Phrase;
  /** The cue that was typed after the subject: the "wanted" of "2 cooks wanted". */
  subjectPredicate: Phrase;
  /** The whole prompt without its instructions, contacts and quotations. */
  ownerLines: OwnerLine[];
  /** The words that say something, and that no part of the poster shows. */
  droppedWords: Phrase;
  /** The ids of the weekdays and other calendar words that the prompt names. */
  calendarIds: string[];
  schedules: Schedule[];
  reopening: Schedule | null;
  contacts: Contact[];
  /** The text between quotation marks, verbatim. */
  quotes: string[];
  personName: string | null;
  /** The years that an anniversary celebrates. */
  yearCount: string | null;
};

function takeName(lexicon: Lexicon, tokens: Token[], topic: PosterTopic): string | null {
  if (topic === 'condolence') {
    return takeDeceasedName(tokens);
  }
  return isPersonal(topic) ? takePersonName(lexicon, tokens) : null;
}

function takeQuotes(tokens: Token[]): string[] {
  return tokens.flatMap((token, index) => {
    if (token.kind !== 'quote') {
      return [];
    }
    markUsed(tokens, { start: index, end: index + 1 });
    return token.text.slice(1, -1).replace(/\s+/g, ' ').trim() || [];
  });
}

function mentionsSale(
  tokens: Token[],
  figures: Figure[],
  { deals, conditions }: Assignment,
): boolean {
  const hasDiscount = figures.some(
    ({ role, isConditional }) => role === 'discount' && !isConditional,
  );
  const hasConditionalSaving = conditions.some(({ words }) =>
    words.some((word) => hasClass(word, 'free', 'off', 'saving')),
  );
  const hasCue = tokens.some((token) => hasTopic(token, 'offer'));
  return deals.length > 0 || hasDiscount || hasConditionalSaving || hasCue;
}

/**
 * Reads what `prompt` says, in any mix of languages. Each step takes the tokens that it understands,
 * and the rest stays in the owner's words. `language` only decides between meanings of one word.
 */
export function interpretPrompt(
  lexicon: Lexicon,
  prompt: string,
  language: LanguageCode,
): Interpretation {
  const tokens = insertClauseBreaks(readTokens(lexicon, prompt, language));
  const quotes = takeQuotes(tokens);
  const quotedTokens = readTokens(lexicon, quotes.join('\n'));
  const contacts = takeContacts(tokens);
  const { designHints, pictureTags, languages } = takeInstructions(tokens);
  const statedTokens = [...tokens.filter(({ isUsed }) => !isUsed), ...quotedTokens];

  const uncutTokens = tokens.map((token) => ({ ...token }));
  const allSchedules = takeSchedules(tokens);
  const deals = takeDeals(tokens);
  const candidates = findFigures(tokens);
  const quotedFigures = findFigures(quotedTokens).filter(({ isMarked }) => isMarked);
  untagPricedOccasions(tokens, candidates);

  const purpose = detectPurpose(lexicon, prompt, language, {
    tokens: statedTokens,
    figures: [...candidates, ...quotedFigures],
    schedules: allSchedules,
    hasDeal: deals.length > 0,
    hasQuote: quotes.length > 0,
  });
  const isComplexClosure = purpose.topic === 'closed' && !isSimpleClosure(tokens, allSchedules);
  const topic = isComplexClosure ? 'notice' : purpose.topic;

  const figures = takeFigures(tokens, candidates, topic);
  const schedules = keepMainSchedules(tokens, allSchedules, topic);
  const reopening = topic === 'closed' ? takeReopening(tokens, schedules) : undefined;
  const sender = isWish(topic) ? takeSender(tokens) : [];
  const yearCount = topic === 'milestone' || topic === 'anniversary' ? takeYearCount(tokens) : null;
  const personName = takeName(lexicon, tokens, topic);
  const saleTitle = topic === 'offer' ? takeSaleTitle(tokens) : [];
  takeCues(tokens, topic, purpose.occasionId);
  takeStrayInstructions(tokens).forEach((span) => markUsed(uncutTokens, span));
  if (topic === 'rates') {
    normalizeMetalNames(lexicon, tokens);
  }
  if (isWish(topic)) {
    takePleasantries(tokens);
  }
  const parts = {
    ...assignRemainders(tokens, figures, deals, topic),
    schedules: schedules.filter((schedule) => schedule !== reopening),
    contacts,
  };
  const details =
    isStatement(topic) || parts.message.length > 0
      ? { ...parts, subjectPredicate: [] }
      : attachFragments(tokens, parts, topic);
  const hasDeath =
    CONTENT_TYPES_BY_TOPIC[topic] === 'notice' && isMourning(tokens, purpose.occasionId !== null);

  const ownerLines = listOwnerLines(uncutTokens, figures);
  const statedIndexes = uncutTokens.flatMap(({ isUsed }, index) => (isUsed ? [] : index));
  // These dates count as shown even if `details` omits them: the "today" of "today's special".
  const impliedSchedules = allSchedules.filter(
    ({ start }) => start <= 1 || tokens[start - 1]?.isUsed || reopening?.start === start,
  );

  return {
    ...details,
    topic,
    contentType: CONTENT_TYPES_BY_TOPIC[topic],
    occasionId: purpose.occasionId ?? findOccasionByDate(lexicon, tokens, schedules),
    productIds: [...new Set(statedTokens.flatMap((token) => findTag(token, 'product')?.id ?? []))],
    heroIds: listHeroIds(lexicon, {
      topic: hasDeath ? 'condolence' : topic,
      pictureTags,
      subject: details.subject,
      tokens: isWish(topic) ? details.remarks.flat() : statedTokens,
    }),
    designHints: hasDeath ? { ...designHints, isMourning: true } : designHints,
    languages,
    numbers: [...tokens, ...quotedTokens]
      .filter(({ kind }) => ['number', 'date', 'phone'].includes(kind))
      .map(({ key }) => key),
    offers: [...details.offers, ...quotedFigures.map((figure) => ({ ...figure, label: [] }))],
    remarks: sender.length > 0 ? [...details.remarks, sender] : details.remarks,
    isSale: mentionsSale(statedTokens, figures, details),
    saleTitle,
    ownerLines,
    droppedWords: listDroppedWords(tokens, statedIndexes, details, impliedSchedules, [
      saleTitle,
      details.subjectPredicate,
    ]),
    calendarIds: statedTokens.flatMap((token) => findTag(token, 'calendar')?.id ?? []),
    reopening: reopening ?? null,
    quotes,
    personName,
    yearCount,
  };
}
