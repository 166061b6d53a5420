import type { Figure } from './figures';
import { isOffer } from './isOffer';
import {
  extendSpan,
  getNumber,
  hasClass,
  hasTag,
  hasTrailingClass,
  isAvailable,
  markUsed,
  type Phrase,
  type Token,
} from './tokens';
import { isStatement, type PosterTopic } from './topics';

/** A price or discount. With several, each has the words that say what it applies to. */
export type Offer = Figure & {
  label: Phrase;
  isLabelFirst?: boolean;
  /** The owner's words that complete the figure: the "pav" of "₹120 pav". */
  tail?: Phrase;
};

const MAX_MULTI_BUY_COUNT = 6;
const MAX_SHARED_UNIT_RATIO = 3;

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

/** Takes the figure, with the word that names a fee, a rent or the only price: "entry fee". */
function takeFigure(
  tokens: Token[],
  figure: Figure,
  topic: PosterTopic,
  isOnlyFigure: boolean,
): Offer {
  const previous = tokens[figure.start - 1];
  const showsPriceName =
    ['event', 'admission', 'opening'].includes(topic) ||
    tokens.some((token) => hasClass(token, 'listing')) ||
    (isOnlyFigure && topic !== 'rates' && figure.role === 'price');
  const isPriceName =
    hasClass(previous, 'price') && !hasTrailingClass(tokens[figure.start - 2], 'connector');
  // "Per head" and "for a litre" precede their price in Bengali and Malayalam.
  const isRateName =
    hasTrailingClass(previous, 'per') ||
    (hasTag(previous, 'unit') &&
      previous?.isInflected === true &&
      tokens[figure.start - 2]?.kind === 'word');
  const isFee = showsPriceName && isAvailable(previous) && (isPriceName || isRateName);
  const span = extendSpan(
    tokens,
    figure,
    (token) => (topic === 'hiring' && hasClass(token, 'salary')) || (isFee && token === previous),
  );
  markUsed(tokens, span);
  return { ...figure, label: isFee ? [previous] : [] };
}

/** The unit of "kaju 900 barfi 400 peda 320 per kg" is that of every price of a similar size. */
function shareLastUnit(figures: Figure[]): Figure[] {
  const last = figures.at(-1);
  const others = figures.slice(0, -1);
  const isSimilar = ({ role, unit, isMarked, value }: Figure): boolean =>
    role === 'price' &&
    !unit &&
    !isMarked &&
    Math.max(value / Number(last?.value), Number(last?.value) / value) <= MAX_SHARED_UNIT_RATIO;
  return last?.unit && !last.unitCount && others.length > 1 && others.every(isSimilar)
    ? figures.map((figure) => ({ ...figure, unit: last.unit }))
    : figures;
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
  const figures = shareLastUnit(
    candidates.filter((figure) => isOffer(tokens, figure, candidates, topic)),
  ).map((figure, index, all) =>
    continuesCondition(tokens, figure, all[index - 1])
      ? { ...figure, isConditional: true }
      : figure,
  );
  const isOnlyFigure = figures.filter(({ isConditional }) => !isConditional).length === 1;
  return figures.map((figure) => {
    if (figure.isConditional || isStatement(topic)) {
      addCurrencySign(tokens, figure);
      return { ...figure, label: [] };
    }
    // In a price list, the count stays in the name of its goods.
    const multiBuy = figures.length === 1 ? takeMultiBuy(tokens, figure) : undefined;
    return multiBuy ?? takeFigure(tokens, figure, topic, isOnlyFigure);
  });
}
