import { METAL_IDS } from './bullion';
import { isMourning } from './condolence';
import type { Figure } from './figures';
import type { Schedule } from './schedules';
import {
  hasClass,
  hasId,
  hasTag,
  hasTopic,
  isContent,
  isUnknownWord,
  type Section,
  type Token,
} from './tokens';
import { WEEKDAYS, type Topic, type WordClass } from './vocabularySchema';

export type Evidence = {
  /** Without instructions, so that "no offer" is no cue. */
  tokens: Token[];
  figures: Figure[];
  schedules: Schedule[];
  hasDeal: boolean;
  hasQuote: boolean;
  hasOccasion: boolean;
};

const MIN_MENU_LENGTH = 3;
const MAX_NEW_PRODUCT_LENGTH = 3;

/** True for "10 years" and "10th". */
function countsYears(tokens: Token[]): boolean {
  return tokens.some(
    (token, index) =>
      tokens[index - 1]?.kind === 'number' &&
      (hasClass(token, 'ordinal') ||
        hasId(token, 'unit', ['year']) ||
        hasTopic(token, 'milestone')),
  );
}

function namesNewProduct(tokens: Token[]): boolean {
  return tokens.some(
    (token, index) =>
      hasClass(token, 'new') &&
      tokens
        .slice(index + 1, index + 1 + MAX_NEW_PRODUCT_LENGTH)
        .some((word) => hasTag(word, 'product')),
  );
}

/** True for "close at 10 pm", which announces no closure. */
function namesClosingTime(tokens: Token[]): boolean {
  return tokens.some(
    (token, index) =>
      hasTopic(token, 'closed') &&
      tokens[index + 1]?.key === 'at' &&
      tokens[index + 2]?.kind === 'number',
  );
}

/** True for "now open 24 hours" and "now open on Sundays", which announce no new shop. */
function namesOpeningHours(tokens: Token[]): boolean {
  const index = tokens.findIndex(({ key }) => key === 'now open');
  const words = index < 0 ? [] : tokens.slice(index + 1, index + 3);
  return words.some(
    (word) =>
      hasId(word, 'unit', ['hour', 'day']) ||
      hasId(word, 'calendar', WEEKDAYS) ||
      hasClass(word, 'until'),
  );
}

/** Also true for a cue such as "today's rate". */
function mentionsToday(tokens: Token[]): boolean {
  return tokens
    .filter((token) => !hasClass(token, 'action'))
    .some(
      ({ tags, innerTags = [] }) =>
        [...tags, ...innerTags].some(({ id }) => id === 'today') ||
        (innerTags.length > 0 && tags.some(({ id, isName }) => id === 'rates' && isName)),
    );
}

export type TopicFeatures = ReturnType<typeof readTopicFeatures>;

/** Returns the properties of a prompt that the rules of `detectTopic` test. */
export function readTopicFeatures({
  tokens,
  figures,
  schedules,
  hasDeal,
  hasQuote,
  hasOccasion,
}: Evidence) {
  const hasCue = (...topics: Topic[]): boolean =>
    tokens.some((token) => hasTopic(token, ...topics));
  const hasWord = (...wordClasses: WordClass[]): boolean =>
    tokens.some((token) => hasClass(token, ...wordClasses));
  const hasTerm = (...sections: Section[]): boolean =>
    tokens.some((token) => hasTag(token, ...sections));

  const entries = schedules.flatMap((schedule) => schedule.entries);
  const hasSchedule = schedules.length > 0;
  const isToday = schedules.some(
    ({ entries: [first], bound }) => first?.dayId === 'today' && bound === 'none',
  );
  // The "today" of "laddu 300 order today itself" does not date the goods.
  const todayIndex = tokens.findIndex((token) => hasId(token, 'calendar', ['today']));
  const isTodayAdverb = todayIndex > 1 && isUnknownWord(tokens[todayIndex + 1]);
  const isAboutToday = isToday && !isTodayAdverb;
  const hasStartDate = schedules.some(({ bound }) => bound === 'from');
  const hasTime = entries.some(({ kind }) => kind === 'time');
  const hasDay = entries.some(({ kind, dayId }) => kind === 'day' && dayId !== 'daily');
  const hasDiscount =
    hasDeal || figures.some(({ role, isMarked }) => role === 'discount' && isMarked);
  const hasPrice = figures.some(({ role, isMarked }) => role === 'price' && isMarked);
  const priceCount = figures.filter(({ role }) => role === 'price').length;
  const hasPriceList = priceCount >= MIN_MENU_LENGTH;
  const hasAnyPrice = hasPrice || hasPriceList;
  const hasProduct = hasTerm('product');
  const hasBullion = tokens.some((token) => hasId(token, 'product', METAL_IDS));
  const isSelling = hasDiscount || hasCue('offer');
  const isSellingGoods = isSelling || (figures.length > 0 && hasProduct);
  const hasGreeting = hasOccasion && hasCue('greeting');

  const hasDeath = isMourning(tokens, hasOccasion) && !isSelling && !hasPrice;
  const hasPerson = hasWord('relation', 'titleBefore', 'titleAfter');
  const isPolicy = tokens.some(
    (token) => hasTopic(token, 'notice') && hasClass(token, 'restriction'),
  );
  const isAvailability = tokens.some(({ key }) => key === 'available') && !hasTerm('event');
  // "Pay" is also a request to customers.
  const hasSalary = tokens.some(
    (token, index) =>
      hasClass(token, 'salary') && token.key !== 'pay' && tokens[index + 1]?.kind === 'number',
  );
  const hasOwnEvent = tokens.some(
    (token) => hasTag(token, 'event') && !hasId(token, 'event', ['demo-class']),
  );
  const endsWithArrival = hasTopic(tokens.findLast(isContent), 'arrival');
  // "Wanted old gold" is no vacancy.
  const requestsGoods =
    hasTopic(tokens[0], 'hiring') &&
    !hasTerm('role') &&
    tokens.slice(1, 3).some((token) => hasTag(token, 'product'));
  const isReopening = tokens.some(({ key }) => key.startsWith('reopen'));
  const hasScore = hasCue('greeting') && !hasProduct && hasWord('percent');
  const isResult =
    (hasWord('achievement') || hasScore) &&
    (hasCue('greeting') || tokens.some(({ kind }) => kind === 'number'));

  return {
    hasDeal,
    hasQuote,
    hasOccasion,
    hasCue,
    hasWord,
    hasTerm,
    hasSchedule,
    isAboutToday,
    hasStartDate,
    hasTime,
    hasDay,
    hasDiscount,
    hasPrice,
    priceCount,
    hasPriceList,
    hasAnyPrice,
    hasProduct,
    hasBullion,
    isSelling,
    isSellingGoods,
    hasGreeting,
    hasDeath,
    hasPerson,
    isPolicy,
    isAvailability,
    hasSalary,
    hasOwnEvent,
    endsWithArrival,
    requestsGoods,
    isReopening,
    isResult,
    hasYearCount: countsYears(tokens),
    hasNewProduct: namesNewProduct(tokens),
    hasClosingTime: namesClosingTime(tokens),
    hasOpeningHours: namesOpeningHours(tokens),
    hasToday: mentionsToday(tokens),
    startsWithTimings: tokens.slice(0, 2).some((token) => hasTopic(token, 'timings')),
    hasPercent: figures.some(({ isPercent }) => isPercent),
    hasFigure: figures.length > 0,
  };
}
