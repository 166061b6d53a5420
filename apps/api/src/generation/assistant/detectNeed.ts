import type { Content } from '../../catalog/content/loadContent';
import { hasTag, hasTopic } from '../interpretation/tokens';
import type { PosterTopic } from '../interpretation/topics';
import type { Need } from './phrasebook';
import { hasCue, hasFigure, isFreeOffer, type Message } from './readMessage';

const NEEDS_BY_TOPIC: Partial<Record<PosterTopic, Need>> = {
  opening: 'launch',
  arrival: 'launch',
  admission: 'launch',
  launch: 'launch',
  closed: 'closed',
  hiring: 'hiring',
  birthday: 'wish',
  anniversary: 'wish',
  milestone: 'wish',
  congratulations: 'wish',
  quote: 'daily',
  goodMorning: 'daily',
  goodNight: 'daily',
  event: 'notice',
  moved: 'notice',
  timings: 'notice',
  reminder: 'notice',
  notice: 'notice',
};

const SELLING_NEEDS: Need[] = [
  'slow',
  'orders',
  'clearance',
  'loyalty',
  'delivery',
  'launch',
  'offer',
  'festival',
];

/** True if a poster for `need` may carry an offer. */
export function isSellingNeed(need: Need): boolean {
  return SELLING_NEEDS.includes(need);
}

/** An occasion suits an offer if the catalog has one for it. */
export function getOccasionNeed(content: Content, occasionId: string): Need {
  const messages = Object.values(content.messages).filter(
    (message) => message.occasionId === occasionId,
  );
  if (messages.some(({ moods }) => moods.includes('solemn'))) {
    return 'solemn';
  }
  return messages.some(({ contentType }) => contentType === 'offer') ? 'festival' : 'greeting';
}

/** Returns the need of the first rule that holds. */
function detectStatedNeed(message: Message): Need | undefined {
  const { interpretation, tokens } = message;
  const { topic } = interpretation;
  // Quotation marks alone do not ask for a quote post.
  const lacksQuoteCue = topic === 'quote' && !tokens.some((token) => hasTopic(token, 'quote'));
  const topicNeed = lacksQuoteCue ? undefined : NEEDS_BY_TOPIC[topic];
  const isAboutTrade = hasCue(message, 'customers', 'orders', 'weekday');
  const hasRole = tokens.some((token) => hasTag(token, 'role'));
  const hasProduct = interpretation.productIds.length > 0;
  const rules: [Need | undefined, boolean][] = [
    ['hiring', hasCue(message, 'hiring') || (topicNeed === 'hiring' && hasRole)],
    ['closed', topicNeed === 'closed' && !hasCue(message, 'clearance', 'slow')],
    [
      'priceChange',
      hasCue(message, 'price') && hasCue(message, 'change', 'increase') && !isAboutTrade,
    ],
    ['reviews', hasCue(message, 'reviews')],
    ['clearance', hasCue(message, 'clearance')],
    ['loyalty', hasCue(message, 'loyalty')],
    ['delivery', hasCue(message, 'delivery') && !(hasProduct && hasFigure(interpretation))],
    ['slow', hasCue(message, 'slow') || (isAboutTrade && hasCue(message, 'few'))],
    ['orders', isAboutTrade && hasCue(message, 'increase', 'more') && !hasFigure(interpretation)],
    [topicNeed, topicNeed !== undefined && !(topicNeed === 'hiring' && isAboutTrade)],
    ['wish', topic === 'thanks' && hasCue(message, 'customers')],
    ['launch', hasCue(message, 'launch')],
    ['offer', hasFigure(interpretation) || isFreeOffer(interpretation)],
    ['orders', isAboutTrade || hasProduct || hasCue(message, 'breakfast', 'lunch', 'dinner')],
    [
      'orders',
      interpretation.isSale || ['special', 'rates', 'menu'].includes(interpretation.topic),
    ],
  ];
  return rules.find(([, isMatch]) => isMatch)?.[0];
}

/** Returns undefined if the message states no need of its own. */
export function detectNeed(
  content: Content,
  message: Message,
  occasionId: string | null,
): Need | undefined {
  const need = detectStatedNeed(message);
  if (occasionId === null || (need !== undefined && !isSellingNeed(need))) {
    return need;
  }
  const occasionNeed = getOccasionNeed(content, occasionId);
  if (occasionNeed === 'solemn') {
    return 'solemn';
  }
  if (need !== undefined) {
    return need === 'orders' || need === 'slow' ? 'festival' : need;
  }
  const asksForGreeting = message.tokens.some(({ tags }) =>
    tags.some(({ id }) => id === 'greeting'),
  );
  return asksForGreeting ? 'greeting' : occasionNeed;
}
