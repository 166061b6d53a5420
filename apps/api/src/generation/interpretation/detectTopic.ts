import { readTopicFeatures, type Evidence, type TopicFeatures } from './topicFeatures';
import type { PosterTopic } from './topics';

type TopicRule = [topic: PosterTopic, isMet: boolean];

/** Deaths, listings, vacancies, openings and personal wishes outrank the cues of other topics. */
function listPriorityRules({
  hasDeal,
  hasOccasion,
  hasCue,
  hasWord,
  hasTerm,
  hasTime,
  hasPrice,
  isSelling,
  isSellingGoods,
  hasDeath,
  hasPerson,
  isPolicy,
  isAvailability,
  hasSalary,
  hasYearCount,
  hasOpeningHours,
  hasFigure,
}: TopicFeatures): TopicRule[] {
  return [
    ['notice', hasDeath && hasCue('closed')],
    ['condolence', hasDeath],
    ['notice', isPolicy && !hasFigure && !hasDeal && !hasOccasion],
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
    ['timings', hasCue('opening') && hasOpeningHours],
    ['opening', hasCue('opening') && !hasCue('offer', 'closed', 'admission', 'moved')],
    // Urdu and Marathi have one word for a birthday and an anniversary.
    [
      'milestone',
      hasCue('birthday') && hasWord('business') && hasYearCount && !hasPerson && !isSellingGoods,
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
  ];
}

/** The topics that a word of the prompt names. */
function listCueRules({
  hasOccasion,
  hasCue,
  hasWord,
  hasTerm,
  hasSchedule,
  hasStartDate,
  hasTime,
  hasDiscount,
  hasPrice,
  hasPriceList,
  hasAnyPrice,
  hasProduct,
  hasBullion,
  isSelling,
  isSellingGoods,
  hasGreeting,
  hasPerson,
  isPolicy,
  hasOwnEvent,
  endsWithArrival,
  requestsGoods,
  isResult,
  hasYearCount,
  hasClosingTime,
  hasToday,
  startsWithTimings,
}: TopicFeatures): TopicRule[] {
  return [
    ['timings', hasCue('timings') && hasCue('admission') && startsWithTimings],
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
    ['special', hasCue('special') && !hasDiscount && (!hasOccasion || hasToday)],
    [
      'rates',
      hasCue('rates') && !isSelling && !hasStartDate && (hasToday || hasBullion || !hasPriceList),
    ],
    ['special', hasCue('menu') && hasToday && !isSelling],
    ['offer', isSelling],
    ['milestone', hasCue('milestone') && (hasYearCount || !hasProduct)],
    ['milestone', hasCue('thanks') && hasYearCount],
    ['moved', hasCue('moved') && !hasAnyPrice],
    ['timings', hasWord('open') && hasClosingTime],
    ['timings', hasCue('timings') && hasTime && !hasPrice && !hasTerm('event')],
    [
      'closed',
      hasCue('closed') &&
        !hasAnyPrice &&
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
    ['notice', requestsGoods],
    ['hiring', hasCue('hiring') && !hasPrice],
  ];
}

/** The topics that follow from figures, dates and weak cues. */
function listInferenceRules({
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
  hasPrice,
  priceCount,
  hasPriceList,
  hasProduct,
  hasBullion,
  isSellingGoods,
  hasGreeting,
  isReopening,
  hasNewProduct,
  hasPercent,
}: TopicFeatures): TopicRule[] {
  return [
    ['notice', hasWord('announcement') && hasWord('price') && hasStartDate],
    ['rates', isAboutToday && priceCount > 0 && (hasWord('price') || priceCount > 1)],
    ['special', isAboutToday && hasProduct && !hasOccasion && !hasWord('negation')],
    ['arrival', hasNewProduct],
    ['rates', hasBullion && hasWord('price') && priceCount > 0],
    ['menu', hasPriceList && !hasOccasion],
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
    ['offer', hasPercent || priceCount > 1 || hasWord('free')],
    ['greeting', hasCue('greeting') && !hasProduct],
    ['event', hasTerm('event')],
    ['quote', hasQuote && !hasProduct && !hasSchedule],
    ['notice', hasWord('announcement', 'negation') && (hasSchedule || !hasProduct)],
    ['showcase', hasTerm('product', 'perk')],
    ['timings', hasTime],
  ];
}

/** Returns the topic of the first rule that holds. */
export function detectTopic(evidence: Evidence): PosterTopic {
  const features = readTopicFeatures(evidence);
  const rules = [
    ...listPriorityRules(features),
    ...listCueRules(features),
    ...listInferenceRules(features),
  ];
  const [topic = 'showcase'] = rules.find(([, isMet]) => isMet) ?? [];
  return topic;
}
