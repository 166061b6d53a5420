import type { Figure } from './figures';
import {
  hasClass,
  hasTag,
  hasTrailingClass,
  isAvailable,
  isContent,
  isUnknownWord,
  type Token,
} from './tokens';
import { isWish, type PosterTopic } from './topics';

const MIN_LONE_PRICE = 100;
const MIN_PRICE_TO_COUNT_RATIO = 5;
const MIN_SALARY = 3000;
const GOODS_TOPICS: PosterTopic[] = [
  'offer',
  'showcase',
  'special',
  'rates',
  'menu',
  'arrival',
  'launch',
];

/** "Dosa 50" is a price; the number of "Redmi 13 at ₹9999" is not. */
function isBarePrice(tokens: Token[], figure: Figure, figures: Figure[]): boolean {
  const [previous, next] = [tokens[figure.start - 1], tokens[figure.end]];
  const label =
    previous?.kind === 'symbol' && previous.key !== ')' ? tokens[figure.start - 2] : previous;
  const following = figures.find(({ start, role }) => start >= figure.end && role === 'price');
  const gap = following && tokens.slice(figure.end, following.start);
  const isModelNumber = gap?.every(
    (token) => isAvailable(token) && (!isContent(token) || hasClass(token, 'price')),
  );
  if (isModelNumber) {
    return false;
  }
  const isAfterWord = label?.kind === 'word' || label?.key === ')';
  const isLarge = figure.value >= MIN_LONE_PRICE;
  const hasOtherPrice = figures.some(
    (other) => other !== figure && other.role === 'price' && !other.isConditional,
  );
  // The schedule of "coffee 70 available 7 to 11 am" is already taken.
  const isBeforeHours = hasClass(next, 'clauseEnd') && tokens[figure.end + 1]?.isUsed === true;
  const endsPhrase =
    !isAvailable(next) || !isContent(next) || hasTag(next, 'perk') || isBeforeHours;
  if (!isAfterWord) {
    return isLarge && (endsPhrase || label?.kind === 'number');
  }
  // "24 dishes 350" is one price, since a list has at least three or similar amounts.
  const isBeforeLargerPrice =
    !isLarge &&
    figures.length === 2 &&
    Number(following?.value) >= figure.value * MIN_PRICE_TO_COUNT_RATIO;
  // The goods of a price come before it, and the noun of a count after it: "on 50 reams".
  const hasNoGoods =
    hasClass(label, 'preposition', 'postposition') && !['at', 'for'].includes(label?.key ?? '');
  if (isUnknownWord(next) && (isBeforeLargerPrice || hasNoGoods)) {
    return false;
  }
  const isBeforeDiscount = figures.some(
    ({ start, role }) => start === figure.end && role === 'discount',
  );
  return isLarge || hasOtherPrice || (endsPhrase && !isBeforeDiscount);
}

/** True for "500 से ज़्यादा डिज़ाइन", and false for "500 से ज़्यादा की ख़रीद पर". */
function countsNextNoun(tokens: Token[], { end }: Figure): boolean {
  const noun = tokens[end + 1];
  return (
    hasTrailingClass(tokens[end], 'condition') &&
    (hasTag(noun, 'unit') || hasClass(noun, 'measure', 'design', 'relation'))
  );
}

/** True if `figure` is a price or a discount on a poster about `topic`. */
export function isOffer(
  tokens: Token[],
  figure: Figure,
  figures: Figure[],
  topic: PosterTopic,
): boolean {
  if (figure.isMarked) {
    // "1 lakh customers" in a message of thanks is no price.
    return !isWish(topic) || figure.multiplierId === undefined;
  }
  if (figure.isPercent) {
    return topic === 'offer';
  }
  if (countsNextNoun(tokens, figure)) {
    return false;
  }
  const isAboutGoods = GOODS_TOPICS.includes(topic);
  const isSalary = topic === 'hiring' && figure.value >= MIN_SALARY;
  return (
    isSalary || (isAboutGoods && (figure.isConditional || isBarePrice(tokens, figure, figures)))
  );
}
