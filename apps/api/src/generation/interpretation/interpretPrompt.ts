import type { LanguageCode } from '@toran/design';
import type { ContentType } from '../../catalog/content/schemas';
import type { DesignHints } from '../posterBrief';
import { isPartialClosure, takeReopening } from './closure';
import { takeContacts, type Contact } from './contacts';
import { takeCues, takeSaleTitle } from './cues';
import { takeDeals, type Deal } from './deals';
import { detectTopic, type Evidence } from './detectTopic';
import { classifyDetails, type Details } from './details';
import { findFigures, type Figure } from './figures';
import { listHeroIds } from './heroes';
import { takeInstructions, takeStrayInstructions } from './instructions';
import type { Lexicon } from './lexicon';
import { keepMainSchedules } from './mainSchedules';
import { findOccasionByDate, findOccasionHint, findOccasionId } from './occasions';
import { labelOffers, takeFigures, type Offer } from './offers';
import { readTokens } from './readTokens';
import { listRemainders, splitVerbatim } from './remainders';
import { takeSchedules, type Schedule } from './schedules';
import { findTag, hasTopic, markUsed, type Phrase, type Token } from './tokens';
import { CONTENT_TYPES_BY_TOPIC, isStatement, isWish, type PosterTopic } from './topics';
import { takePersonName, takePleasantries, takeSender, takeYearCount } from './wishes';

export type Interpretation = Details & {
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
  offers: Offer[];
  deals: Deal[];
  /** Phrases whose figure needs its words: "on orders above ₹999". */
  conditions: { figure: Figure; words: Phrase }[];
  schedules: Schedule[];
  reopening: Schedule | null;
  contacts: Contact[];
  /** The text between quotation marks, verbatim. */
  quotes: string[];
  personName: string | null;
  /** The years that an anniversary celebrates. */
  yearCount: string | null;
};

const PERSONAL_TOPICS: PosterTopic[] = ['birthday', 'anniversary', 'congratulations'];

function takeQuotes(tokens: Token[]): string[] {
  return tokens.flatMap((token, index) => {
    if (token.kind !== 'quote') {
      return [];
    }
    markUsed(tokens, { start: index, end: index + 1 });
    return token.text.slice(1, -1).replace(/\s+/g, ' ').trim() || [];
  });
}

/** Pongal is also a dish: "idli 30 pongal 40". */
function untagPricedOccasions(tokens: Token[], figures: Figure[]): void {
  const prices = figures.filter(({ role }) => role === 'price');
  for (const { start } of prices.slice(1)) {
    const token = tokens[start - 1];
    if (token) {
      token.tags = token.tags.filter(({ section }) => section !== 'occasion');
    }
  }
}

function detectPurpose(
  lexicon: Lexicon,
  prompt: string,
  language: LanguageCode,
  evidence: Omit<Evidence, 'hasOccasion'>,
): Pick<Interpretation, 'topic' | 'occasionId'> {
  const namedId = findOccasionId(lexicon, evidence.tokens, language);
  const topic = detectTopic({ ...evidence, hasOccasion: namedId !== null });
  if (namedId !== null || (topic !== 'greeting' && topic !== 'showcase')) {
    return { topic, occasionId: PERSONAL_TOPICS.includes(topic) ? null : namedId };
  }
  const occasionId = findOccasionHint(lexicon, prompt, evidence.tokens, language);
  return { topic: detectTopic({ ...evidence, hasOccasion: occasionId !== null }), occasionId };
}

/** Divides the words that no step has taken among the figures and the poster's details. */
function assignRemainders(
  tokens: Token[],
  figures: Offer[],
  topic: PosterTopic,
): Details & Pick<Interpretation, 'offers' | 'conditions'> {
  const allRemainders = splitVerbatim(tokens, listRemainders(tokens), isStatement(topic));
  if (isStatement(topic)) {
    // A figure stays in its sentence, and is also shown on its own.
    return { ...classifyDetails(allRemainders, topic, false), offers: figures, conditions: [] };
  }
  const conditions = allRemainders.flatMap(({ start, end, words }) => {
    const inside = figures.filter(
      (figure) => figure.isConditional && figure.start < end && figure.end > start,
    );
    return inside[0] ? [{ figure: inside[0], words }] : [];
  });
  const { offers, remainders } = labelOffers(
    figures.filter(({ isConditional }) => !isConditional),
    allRemainders.filter(({ words }) => !conditions.some((condition) => condition.words === words)),
  );
  const hasPriceList = offers.filter(({ label }) => label.length > 0).length > 1;
  return { ...classifyDetails(remainders, topic, hasPriceList), offers, conditions };
}

/**
 * Reads what `prompt` says, in any mix of languages. Each step takes the tokens that it understands,
 * and the rest stays in the owner's words. `language` only decides between occasions of one name.
 */
export function interpretPrompt(
  lexicon: Lexicon,
  prompt: string,
  language: LanguageCode,
): Interpretation {
  const tokens = readTokens(lexicon, prompt);
  const quotes = takeQuotes(tokens);
  const quotedTokens = readTokens(lexicon, quotes.join('\n'));
  const contacts = takeContacts(tokens);
  const { designHints, pictureTags, languages } = takeInstructions(tokens);
  const statedTokens = [...tokens.filter(({ isUsed }) => !isUsed), ...quotedTokens];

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
  const isPartial = purpose.topic === 'closed' && isPartialClosure(tokens, allSchedules);
  const topic = isPartial ? 'notice' : purpose.topic;

  const figures = takeFigures(tokens, candidates, topic);
  const schedules = keepMainSchedules(tokens, allSchedules, topic);
  const reopening = topic === 'closed' ? takeReopening(tokens, schedules) : undefined;
  const sender = isWish(topic) ? takeSender(tokens) : [];
  const yearCount = topic === 'milestone' || topic === 'anniversary' ? takeYearCount(tokens) : null;
  const personName = PERSONAL_TOPICS.includes(topic) ? takePersonName(lexicon, tokens) : null;
  const saleTitle = topic === 'offer' ? takeSaleTitle(tokens) : [];
  takeCues(tokens, topic, purpose.occasionId);
  takeStrayInstructions(tokens);
  if (isWish(topic)) {
    takePleasantries(tokens);
  }
  const details = assignRemainders(tokens, figures, topic);

  return {
    ...details,
    topic,
    contentType: CONTENT_TYPES_BY_TOPIC[topic],
    occasionId: purpose.occasionId ?? findOccasionByDate(lexicon, tokens, schedules),
    productIds: [...new Set(statedTokens.flatMap((token) => findTag(token, 'product')?.id ?? []))],
    heroIds: listHeroIds(lexicon, {
      topic,
      pictureTags,
      subject: details.subject,
      tokens: isWish(topic) ? details.remarks.flat() : statedTokens,
    }),
    designHints,
    languages,
    numbers: [...tokens, ...quotedTokens]
      .filter(({ kind }) => ['number', 'date', 'phone'].includes(kind))
      .map(({ key }) => key),
    offers: [...details.offers, ...quotedFigures.map((figure) => ({ ...figure, label: [] }))],
    remarks: sender.length > 0 ? [...details.remarks, sender] : details.remarks,
    isSale:
      deals.length > 0 ||
      figures.some(({ role }) => role === 'discount') ||
      statedTokens.some((token) => hasTopic(token, 'offer')),
    saleTitle,
    deals,
    schedules: schedules.filter((schedule) => schedule !== reopening),
    reopening: reopening ?? null,
    contacts,
    quotes,
    personName,
    yearCount,
  };
}
