import type { LanguageCode } from '@toran/design';
import type { ContentType } from '../../catalog/content/schemas';
import type { DesignHints } from '../posterBrief';
import { isPartialClosure, takeReopening } from './closure';
import { takeContacts, type Contact } from './contacts';
import { takeCues } from './cues';
import { takeDeals, type Deal } from './deals';
import { classifyDetails, type Details } from './details';
import { findFigures, type Figure } from './figures';
import { takeInstructions } from './instructions';
import type { Lexicon } from './lexicon';
import { findOccasionHint, findOccasionId } from './occasions';
import { labelFigures, selectFigures, type Offer } from './offers';
import { readTokens } from './readTokens';
import { listRemainders } from './remainders';
import { findSchedules, type Schedule } from './schedules';
import { findTag, hasClass, hasTag, markUsed, type Phrase, type Tag, type Token } from './tokens';
import {
  CONTENT_TYPES_BY_TOPIC,
  detectTopic,
  isStatement,
  isWish,
  type PosterTopic,
} from './topics';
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

function listHeroIds(lexicon: Lexicon, tags: Tag[]): string[] {
  const { product, picture } = lexicon.terms;
  return [...new Set(tags.flatMap(({ id }) => product[id] ?? picture[id] ?? []))];
}

/** "Today" adds nothing to "Today's special" or to a birthday wish. */
function isRedundant({ entries, bound }: Schedule, topic: PosterTopic): boolean {
  const isToday = entries.length === 1 && entries[0]?.dayId === 'today' && bound === 'none';
  return isToday && (isWish(topic) || CONTENT_TYPES_BY_TOPIC[topic] === 'daily-update');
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

  const schedules = findSchedules(tokens);
  schedules.forEach((schedule) => markUsed(tokens, schedule));
  const deals = takeDeals(tokens);
  const candidates = findFigures(tokens);
  const quotedFigures = findFigures(quotedTokens).filter(({ isMarked }) => isMarked);

  const namedOccasionId = findOccasionId(lexicon, statedTokens, language);
  const evidence = {
    tokens: statedTokens,
    figures: [...candidates, ...quotedFigures],
    schedules,
    hasDeal: deals.length > 0,
  };
  let topic = detectTopic({ ...evidence, hasOccasion: namedOccasionId !== null });
  const takesHint = namedOccasionId === null && ['greeting', 'showcase'].includes(topic);
  const occasionId = takesHint
    ? findOccasionHint(lexicon, prompt, statedTokens, language)
    : namedOccasionId;
  topic = detectTopic({ ...evidence, hasOccasion: occasionId !== null });
  if (topic === 'closed' && isPartialClosure(tokens)) {
    topic = 'notice';
  }

  const figures = selectFigures(tokens, candidates, topic);
  const plainFigures = figures.filter(({ isConditional }) => !isConditional);
  if (isStatement(topic)) {
    schedules.flatMap(({ words }) => words).forEach((word) => (word.isUsed = false));
  } else {
    plainFigures.forEach((figure) => markUsed(tokens, figure));
  }
  const reopening = topic === 'closed' ? takeReopening(tokens, schedules) : undefined;
  const sender = isWish(topic) ? takeSender(tokens) : [];
  const yearCount = topic === 'milestone' || topic === 'anniversary' ? takeYearCount(tokens) : null;
  const personName = PERSONAL_TOPICS.includes(topic) ? takePersonName(lexicon, tokens) : null;
  takeCues(tokens, topic);
  if (isWish(topic)) {
    takePleasantries(tokens);
  }
  if (topic === 'hiring' && plainFigures.length > 0) {
    tokens.filter((token) => hasClass(token, 'salary')).forEach((token) => (token.isUsed = true));
  }

  const allRemainders = listRemainders(tokens);
  const conditions = allRemainders.flatMap(({ start, end, words }) => {
    const figure = figures.find(
      (other) => other.isConditional && other.start < end && other.end > start,
    );
    return figure && !isStatement(topic) ? [{ figure, words }] : [];
  });
  const { offers, remainders } = labelFigures(
    isStatement(topic) ? [] : plainFigures,
    allRemainders.filter(({ words }) => !conditions.some((condition) => condition.words === words)),
  );
  // A figure inside a sentence or a quotation stays there, and is also shown on its own.
  const repeatedFigures = [...(isStatement(topic) ? figures : []), ...quotedFigures];
  const details = classifyDetails(
    [...remainders.map(({ words }) => words), sender].filter(({ length }) => length > 0),
    topic,
  );

  const productTags = statedTokens.flatMap((token) => findTag(token, 'product') ?? []);
  const subjectTags = details.subject.flatMap((token) => findTag(token, 'product') ?? []);
  const mentionedPictures = statedTokens
    .filter((token) => !token.isUsed && !hasTag(token, 'product'))
    .flatMap((token) => findTag(token, 'picture') ?? []);
  const shownTags = isWish(topic)
    ? mentionedPictures
    : [...subjectTags.toReversed(), ...productTags];
  return {
    ...details,
    topic,
    contentType: CONTENT_TYPES_BY_TOPIC[topic],
    occasionId: PERSONAL_TOPICS.includes(topic) ? null : occasionId,
    productIds: [...new Set(productTags.map(({ id }) => id))],
    heroIds: listHeroIds(lexicon, [...pictureTags, ...shownTags]),
    designHints,
    languages,
    numbers: [...tokens, ...quotedTokens]
      .filter(({ kind }) => ['number', 'date', 'phone'].includes(kind))
      .map(({ text }) => text),
    offers: [...offers, ...repeatedFigures.map((figure) => ({ ...figure, label: [] }))],
    deals,
    conditions,
    schedules: isStatement(topic)
      ? []
      : schedules.filter((schedule) => schedule !== reopening && !isRedundant(schedule, topic)),
    reopening: reopening ?? null,
    contacts,
    quotes,
    personName,
    yearCount,
  };
}
