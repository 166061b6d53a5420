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
import type { PosterTopic } from './topics';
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

/** A tribute on an occasion, such as Gandhi Jayanti, is a greeting and no bereavement. */
export function isMourning(tokens: Token[], hasOccasion: boolean): boolean {
  return tokens.some(
    (token) => hasTopic(token, 'condolence') || (!hasOccasion && hasClass(token, 'tribute')),
  );
}

/** Returns the topic of the first rule that holds. Explicit cues come before inferences. */
export function detectTopic({
  tokens,
  figures,
  schedules,
  hasDeal,
  hasQuote,
  hasOccasion,
}: Evidence): PosterTopic {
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
  const isTodayInside = todayIndex > 1 && isUnknownWord(tokens[todayIndex + 1]);
  const hasStartDate = schedules.some(({ bound }) => bound === 'from');
  const hasTime = entries.some(({ kind }) => kind === 'time');
  const hasDay = entries.some(({ kind, dayId }) => kind === 'day' && dayId !== 'daily');
  const hasDiscount =
    hasDeal || figures.some(({ role, isMarked }) => role === 'discount' && isMarked);
  const hasPrice = figures.some(({ role, isMarked }) => role === 'price' && isMarked);
  const priceCount = figures.filter(({ role }) => role === 'price').length;
  const hasPrices = hasPrice || priceCount >= MIN_MENU_LENGTH;
  const hasProduct = hasTerm('product');
  const hasBullion = tokens.some((token) => hasId(token, 'product', ['gold', 'silver']));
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
  const wantsGoods =
    !hasTerm('role') && tokens.slice(1, 3).some((token) => hasTag(token, 'product'));
  const isReopening = tokens.some(({ key }) => key.startsWith('reopen'));
  const hasScore = hasCue('greeting') && !hasProduct && hasWord('percent');
  const isResult =
    (hasWord('achievement') || hasScore) &&
    (hasCue('greeting') || tokens.some(({ kind }) => kind === 'number'));

  const rules: [PosterTopic, boolean][] = [
    ['notice', hasDeath && hasCue('closed')],
    ['condolence', hasDeath],
    ['notice', isPolicy && figures.length === 0 && !hasDeal && !hasOccasion],
    ['greeting', hasWord('lifeEvent') && !isSellingGoods && !hasCue('anniversary')],
    ['timings', hasWord('titleBefore') && hasTime && isAvailability && !hasWord('negation')],
    ['showcase', hasWord('listing') && !isSelling],
    ['hiring', hasCue('hiring') && (hasTerm('role') || hasWord('salary')) && !hasCue('birthday')],
    [
      'hiring',
      hasTerm('role') &&
        hasWord('salary', 'need') &&
        !isSelling &&
        !hasCue('birthday', 'anniversary', 'greeting'),
    ],
    ['hiring', hasSalary && !isSelling && !hasCue('notice', 'reminder')],
    ['timings', hasCue('opening') && namesOpeningHours(tokens)],
    ['opening', hasCue('opening') && !hasCue('offer', 'closed', 'admission', 'moved')],
    // Urdu and Marathi have one word for a birthday and an anniversary.
    [
      'milestone',
      hasCue('birthday') &&
        hasWord('business') &&
        countsYears(tokens) &&
        !hasPerson &&
        !isSellingGoods,
    ],
    ['birthday', hasCue('birthday') && !isSellingGoods],
    [
      'milestone',
      hasCue('anniversary') &&
        (hasWord('business') || hasCue('thanks', 'milestone')) &&
        !isSellingGoods,
    ],
    ['anniversary', hasCue('anniversary') && !isSellingGoods],
    ['goodMorning', hasCue('goodMorning') && !isSelling && !hasPrice],
    ['goodNight', hasCue('goodNight') && !isSelling && !hasPrice],
    ['quote', hasCue('quote') && !isSelling && !hasPrice],
    [
      'timings',
      hasCue('timings') &&
        hasCue('admission') &&
        tokens.slice(0, 2).some((token) => hasTopic(token, 'timings')),
    ],
    ['admission', hasCue('admission') && !hasCue('offer') && !hasOwnEvent],
    ['launch', hasCue('launch') && !hasCue('offer') && !hasTerm('event')],
    // "आ गया" announces new stock, and also the shop's arrival at another address.
    [
      'moved',
      hasCue('arrival') &&
        (hasWord('business') || endsWithArrival) &&
        hasWord('place') &&
        !hasProduct,
    ],
    [
      'arrival',
      hasCue('arrival') && !hasCue('offer', 'special', 'rates') && (hasProduct || !hasGreeting),
    ],
    ['special', hasCue('special') && !hasDiscount && !(hasOccasion && !mentionsToday(tokens))],
    [
      'rates',
      hasCue('rates') &&
        !isSelling &&
        !hasStartDate &&
        (mentionsToday(tokens) || hasBullion || priceCount < MIN_MENU_LENGTH),
    ],
    ['special', hasCue('menu') && mentionsToday(tokens) && !isSelling],
    ['offer', isSelling],
    ['milestone', hasCue('milestone') && (countsYears(tokens) || !hasProduct)],
    ['milestone', hasCue('thanks') && countsYears(tokens)],
    ['moved', hasCue('moved') && !hasPrices],
    ['timings', hasWord('open') && namesClosingTime(tokens)],
    ['timings', hasCue('timings') && hasTime && !hasPrice && !hasTerm('event')],
    [
      'closed',
      hasCue('closed') &&
        !hasPrices &&
        !hasCue('reminder') &&
        (hasSchedule || hasWord('business') || !hasCue('notice')),
    ],
    ['greeting', hasGreeting && !hasSchedule && !hasPrice && !hasTerm('event')],
    ['reminder', hasCue('reminder') && !hasTerm('event')],
    ['notice', hasCue('notice') && !(isPolicy && isSellingGoods)],
    ['event', (hasTerm('event') || hasCue('event')) && (hasSchedule || !hasPrice)],
    ['timings', hasCue('timings') && !hasPrice],
    ['congratulations', hasCue('congratulations') && !hasOccasion],
    ['congratulations', isResult && !hasOccasion && !hasSchedule && !hasPrice && !hasCue('hiring')],
    ['congratulations', hasCue('greeting') && hasPerson && hasProduct && !hasOccasion && !hasPrice],
    ['menu', hasCue('menu', 'rates') && !hasStartDate],
    ['notice', hasTopic(tokens[0], 'hiring') && wantsGoods],
    ['hiring', hasCue('hiring') && !hasPrice],
    ['notice', hasWord('announcement') && hasWord('price') && hasStartDate],
    ['rates', isToday && !isTodayInside && priceCount > 0 && (hasWord('price') || priceCount > 1)],
    ['special', isToday && !isTodayInside && hasProduct && !hasOccasion && !hasWord('negation')],
    ['arrival', namesNewProduct(tokens)],
    ['rates', hasBullion && hasWord('price') && priceCount > 0],
    ['menu', priceCount >= MIN_MENU_LENGTH && !hasOccasion],
    ['event', hasDay && hasTime && !hasProduct && !hasWord('negation', 'open')],
    ['offer', hasPrice || isSellingGoods],
    ['notice', isReopening && !hasTime],
    ['timings', hasWord('open') && hasTime],
    ['notice', hasWord('open') && hasSchedule],
    ['notice', hasWord('open') && !hasGreeting && !hasProduct],
    ['greeting', hasGreeting],
    ['event', hasDay && hasTime && !hasWord('negation')],
    ['greeting', hasOccasion && !hasProduct],
    ['thanks', hasCue('thanks')],
    ['hiring', hasTerm('role') && !hasProduct && !hasCue('greeting') && !hasWord('announcement')],
    ['offer', figures.some(({ isPercent }) => isPercent) || priceCount > 1 || hasWord('free')],
    ['greeting', hasCue('greeting') && !hasProduct],
    ['event', hasTerm('event')],
    ['quote', hasQuote && !hasProduct && !hasSchedule],
    ['notice', hasWord('announcement', 'negation') && (hasSchedule || !hasProduct)],
    ['showcase', hasTerm('product', 'perk')],
    ['timings', hasTime],
  ];
  return rules.find(([, isMet]) => isMet)?.[0] ?? 'showcase';
}
