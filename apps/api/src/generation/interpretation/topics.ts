import type { ContentType } from '../../catalog/content/schemas';
import type { Figure } from './figures';
import type { Schedule } from './schedules';
import { hasClass, hasId, hasTag, hasTopic, type Section, type Token } from './tokens';
import type { Topic, WordClass } from './vocabularySchema';

/** `showcase` presents goods or a service, when no word shows another purpose. */
export type PosterTopic = Topic | 'showcase';

export const CONTENT_TYPES_BY_TOPIC: Record<PosterTopic, ContentType> = {
  offer: 'offer',
  showcase: 'offer',
  event: 'event',
  opening: 'launch',
  arrival: 'launch',
  admission: 'launch',
  launch: 'launch',
  closed: 'notice',
  moved: 'notice',
  timings: 'notice',
  reminder: 'notice',
  notice: 'notice',
  special: 'daily-update',
  rates: 'daily-update',
  menu: 'offer',
  birthday: 'birthday',
  anniversary: 'anniversary',
  milestone: 'anniversary',
  thanks: 'anniversary',
  congratulations: 'anniversary',
  quote: 'quote',
  hiring: 'hiring',
  goodMorning: 'good-morning',
  goodNight: 'good-night',
  greeting: 'festival-greeting',
};

export type Evidence = {
  /** Without instructions, so that "no offer" is no cue. */
  tokens: Token[];
  figures: Figure[];
  schedules: Schedule[];
  hasDeal: boolean;
  hasOccasion: boolean;
};

const MIN_MENU_LENGTH = 3;

/** Returns the topic of the first rule that holds. */
export function detectTopic({
  tokens,
  figures,
  schedules,
  hasDeal,
  hasOccasion,
}: Evidence): PosterTopic {
  const hasCue = (...topics: Topic[]): boolean =>
    tokens.some((token) => hasTopic(token, ...topics));
  const hasWord = (wordClass: WordClass): boolean =>
    tokens.some((token) => hasClass(token, wordClass));
  const hasTerm = (section: Section): boolean => tokens.some((token) => hasTag(token, section));

  const entries = schedules.flatMap((schedule) => schedule.entries);
  const isToday = schedules.some(
    ({ entries: [first], bound }) => first?.dayId === 'today' && bound === 'none',
  );
  const mentionsToday = tokens.some(({ tags, innerTags = [] }) =>
    [...tags, ...innerTags].some(({ id }) => id === 'today'),
  );
  const hasTime = entries.some(({ kind }) => kind === 'time');
  const hasDay = entries.some(({ kind, dayId }) => kind === 'day' && dayId !== 'daily');
  const hasDiscount =
    hasDeal || figures.some(({ role, isMarked }) => role === 'discount' && isMarked);
  const hasPrice = figures.some(({ role, isMarked }) => role === 'price' && isMarked);
  const isSelling = hasDiscount || hasCue('offer');
  const isSellingGoods = isSelling || (figures.length > 0 && hasTerm('product'));
  const hasYears = tokens.some(
    (token, index) =>
      tokens[index - 1]?.kind === 'number' &&
      (hasClass(token, 'ordinal') || hasId(token, 'unit', ['year'])),
  );
  const isBusinessAnniversary = hasWord('business') || hasCue('thanks', 'milestone');
  const hasNewProduct = tokens.some(
    (token, index) =>
      hasClass(token, 'new') &&
      tokens.slice(index + 1, index + 4).some((word) => hasTag(word, 'product')),
  );
  const hasBullion = tokens.some((token) => hasId(token, 'product', ['gold', 'silver']));
  const hasJob = hasTerm('role') || hasWord('salary');
  const priceCount = figures.filter(({ role }) => role === 'price').length;

  const rules: [PosterTopic, boolean][] = [
    ['hiring', hasCue('hiring') && hasJob && !hasCue('birthday')],
    ['hiring', hasTerm('role') && hasWord('salary')],
    ['opening', hasCue('opening') && !hasCue('offer', 'closed') && !hasCue('admission')],
    ['birthday', hasCue('birthday') && !isSellingGoods],
    ['milestone', hasCue('anniversary') && isBusinessAnniversary && !isSellingGoods],
    ['anniversary', hasCue('anniversary') && !isSellingGoods],
    ['goodMorning', hasCue('goodMorning') && !isSelling && !hasPrice],
    ['goodNight', hasCue('goodNight') && !isSelling && !hasPrice],
    ['quote', hasCue('quote') && !isSelling && !hasPrice],
    ['admission', hasCue('admission') && !hasCue('offer') && !hasTerm('event')],
    ['launch', hasCue('launch') && !hasCue('offer') && !hasTerm('event')],
    ['arrival', hasCue('arrival') && !hasCue('offer', 'special', 'rates')],
    ['special', hasCue('special') && !hasDiscount],
    [
      'rates',
      hasCue('rates') &&
        !isSelling &&
        (mentionsToday || priceCount < MIN_MENU_LENGTH || hasBullion),
    ],
    ['special', hasCue('menu') && mentionsToday && !isSelling],
    ['offer', isSelling],
    ['milestone', hasCue('milestone') && (hasYears || !hasTerm('product'))],
    ['milestone', hasCue('thanks') && hasYears],
    ['moved', hasCue('moved')],
    ['closed', hasCue('closed') && !hasPrice && !hasCue('reminder')],
    ['reminder', hasCue('reminder')],
    ['notice', hasCue('notice')],
    ['event', (hasTerm('event') || hasCue('event')) && (schedules.length > 0 || !hasPrice)],
    ['timings', hasCue('timings') && !hasPrice],
    ['congratulations', hasCue('congratulations') && !hasOccasion],
    ['menu', hasCue('menu', 'rates')],
    ['hiring', hasCue('hiring') && !hasPrice],
    ['rates', isToday && priceCount > 0 && (hasWord('price') || priceCount > 1)],
    ['special', isToday && hasTerm('product') && !hasOccasion],
    ['arrival', hasNewProduct],
    ['rates', hasBullion && hasWord('price') && priceCount > 0],
    ['menu', priceCount >= MIN_MENU_LENGTH && !hasOccasion],
    ['offer', hasPrice || isSellingGoods],
    ['timings', hasWord('open') && schedules.length > 0],
    ['greeting', hasOccasion && hasCue('greeting')],
    ['event', hasDay && hasTime],
    ['greeting', hasOccasion && !hasTerm('product')],
    ['thanks', hasCue('thanks')],
    ['hiring', hasTerm('role') && !hasTerm('product') && !hasCue('greeting')],
    ['offer', figures.some(({ isPercent }) => isPercent) || priceCount > 1 || hasWord('free')],
    ['greeting', hasCue('greeting') && !hasTerm('product')],
    ['event', hasTerm('event')],
    ['showcase', hasTerm('product') || hasTerm('perk')],
    ['timings', hasTime],
  ];
  return rules.find(([, isMet]) => isMet)?.[0] ?? 'showcase';
}

/** These prompts are sentences, which lose their sense if a date or a cue is taken out. */
export function isStatement(topic: PosterTopic): boolean {
  return ['notice', 'reminder', 'timings', 'moved', 'quote'].includes(topic);
}

/** These posters address people, and sell nothing. */
export function isWish(topic: PosterTopic): boolean {
  const contentType = CONTENT_TYPES_BY_TOPIC[topic];
  return ['birthday', 'anniversary', 'good-morning', 'good-night', 'festival-greeting'].includes(
    contentType,
  );
}

/** Returns the kind of term that a headline on `topic` names. */
export function getSubjectKind(topic: PosterTopic): 'event' | 'role' | 'product' {
  if (topic === 'event') {
    return 'event';
  }
  return topic === 'hiring' ? 'role' : 'product';
}
