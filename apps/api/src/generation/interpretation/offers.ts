import type { Figure } from './figures';
import {
  extendSpan,
  getNumber,
  hasClass,
  hasTag,
  hasTrailingClass,
  isAvailable,
  isContent,
  isUnknownWord,
  markUsed,
  type Phrase,
  type Token,
} from './tokens';
import { isStatement, isWish, type PosterTopic } from './topics';

/** A price or discount. With several, each has the words that say what it applies to. */
export type Offer = Figure & {
  label: Phrase;
  isLabelFirst?: boolean;
  /** The owner's words that complete the figure: the "pav" of "₹120 pav". */
  tail?: Phrase;
};

const MIN_LONE_PRICE = 100;
const MIN_PRICE_TO_COUNT_RATIO = 5;
const MIN_SALARY = 3000;
const MAX_MULTI_BUY_COUNT = 6;

/** "Dosa 50" is a price; the number of "Redmi 13 at ₹9999" is not. */
function isBarePrice(tokens: Token[], figure: Figure, figures: Figure[]): boolean {
  const [previous, next] = [tokens[figure.start - 1], tokens[figure.end]];
  const label =
    previous?.kind === 'symbol' && previous.key !== ')' ? tokens[figure.start - 2] : previous;
  const following = figures.find(({ start, role }) => start >= figure.end && role === 'price');
  const gap = following && tokens.slice(figure.end, following.start);
  if (
    gap?.every((token) => isAvailable(token) && (!isContent(token) || hasClass(token, 'price')))
  ) {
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

function isOffer(tokens: Token[], figure: Figure, figures: Figure[], topic: PosterTopic): boolean {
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
  const isAboutGoods = [
    'offer',
    'showcase',
    'special',
    'rates',
    'menu',
    'arrival',
    'launch',
  ].includes(topic);
  const isSalary = topic === 'hiring' && figure.value >= MIN_SALARY;
  return (
    isSalary || (isAboutGoods && (figure.isConditional || isBarePrice(tokens, figure, figures)))
  );
}

/** Takes the price of "3 for ₹500" with its count. */
function takeMultiBuy(tokens: Token[], figure: Figure): Offer | undefined {
  const span = { start: figure.start - 2, end: figure.end };
  const [count, link] = [tokens[span.start], tokens[span.start + 1]];
  const isMultiBuy =
    figure.role === 'price' &&
    isAvailable(count) &&
    count.kind === 'number' &&
    Number(getNumber(count)) <= MAX_MULTI_BUY_COUNT &&
    link?.key === 'for' &&
    !hasClass(tokens[span.start - 1], 'numbering', 'buy');
  if (!isMultiBuy) {
    return undefined;
  }
  markUsed(tokens, span);
  return { ...figure, start: span.start, label: [count, link] };
}

/** Takes the figure, and returns it with the word that names it in an invitation or a listing: "entry fee". */
function takeFigure(
  tokens: Token[],
  figure: Figure,
  topic: PosterTopic,
  isOnlyFigure: boolean,
): Offer {
  const previous = tokens[figure.start - 1];
  const isFee =
    (['event', 'admission', 'opening'].includes(topic) ||
      tokens.some((token) => hasClass(token, 'listing')) ||
      (isOnlyFigure && topic !== 'rates' && figure.role === 'price')) &&
    isAvailable(previous) &&
    hasClass(previous, 'price') &&
    !hasTrailingClass(tokens[figure.start - 2], 'connector');
  const span = extendSpan(
    tokens,
    figure,
    (token) => (topic === 'hiring' && hasClass(token, 'salary')) || (isFee && token === previous),
  );
  markUsed(tokens, span);
  return { ...figure, label: isFee ? [previous] : [] };
}

/** Gives the bare price of "above 999" its sign, since it stays in the owner's words. */
export function addCurrencySign(tokens: Token[], { start, end, isPercent }: Figure): void {
  const words = tokens.slice(start, end);
  const number = words.find(({ kind }) => kind === 'number');
  if (number && !isPercent && !words.some((word) => hasClass(word, 'currency'))) {
    number.text = `₹${number.text}`;
  }
}

/** True for the second price of "shop for ₹2000 and take 1 kg sugar at ₹1". */
function continuesCondition(
  tokens: Token[],
  figure: Figure,
  previous: Figure | undefined,
): boolean {
  const gap = tokens.slice(previous?.end, figure.start);
  return (
    previous?.isConditional === true &&
    [previous, figure].every(({ role }) => role === 'price') &&
    hasClass(gap[0], 'and', 'get') &&
    gap.every(isAvailable)
  );
}

/** Takes the figures that are prices or discounts, unless their sentence needs them. */
export function takeFigures(tokens: Token[], candidates: Figure[], topic: PosterTopic): Offer[] {
  const figures = candidates
    .filter((figure) => isOffer(tokens, figure, candidates, topic))
    .map((figure, index, all) =>
      continuesCondition(tokens, figure, all[index - 1])
        ? { ...figure, isConditional: true }
        : figure,
    );
  return figures.map((figure) => {
    if (!figure.isConditional && !isStatement(topic)) {
      // In a price list, the count stays in the name of its goods.
      const multiBuy = figures.length === 1 ? takeMultiBuy(tokens, figure) : undefined;
      return (
        multiBuy ??
        takeFigure(
          tokens,
          figure,
          topic,
          figures.filter(({ isConditional }) => !isConditional).length === 1,
        )
      );
    }
    addCurrencySign(tokens, figure);
    return { ...figure, label: [] };
  });
}
