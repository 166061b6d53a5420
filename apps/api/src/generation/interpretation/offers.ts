import type { Figure } from './figures';
import { countWords, type Remainder } from './remainders';
import { hasClass, hasTag, isAvailable, isContent, type Phrase, type Token } from './tokens';
import { isStatement, isWish, type PosterTopic } from './topics';

/** A price or discount. With several, each has the words that say what it applies to. */
export type Offer = Figure & { label: Phrase };

const MAX_LABEL_WORD_COUNT = 7;
const MIN_LONE_PRICE = 100;

/** "Dosa 50" is a price; the numbers of "Redmi 13 at ₹9999" and "50 seats" are not. */
function isBarePrice(tokens: Token[], figure: Figure, figures: Figure[]): boolean {
  const previous = tokens[figure.start - 1];
  const label = previous?.kind === 'symbol' ? tokens[figure.start - 2] : previous;
  const next = tokens[figure.end];
  const value = Number.parseFloat(figure.digits.replaceAll(',', ''));
  const following = figures.find(({ start }) => start >= figure.end);
  const isBeforeFigure =
    following !== undefined &&
    tokens
      .slice(figure.end, following.start)
      .every((token) => isAvailable(token) && (!isContent(token) || hasClass(token, 'price')));
  const isAfterWord = label?.kind === 'word' || label?.key === ')';
  const isListed =
    figures.filter(({ role }) => role === 'price').length > 1 &&
    !figures.some(
      ({ isMarked, role }) =>
        isMarked && role === 'price' && value < MIN_LONE_PRICE && !hasTag(label, 'product'),
    );
  const isAtEnd = !isAvailable(next) || !isContent(next);
  const isPlausible = isAtEnd
    ? isAfterWord
    : hasTag(label, 'product', 'unit') && value >= MIN_LONE_PRICE;
  return !isBeforeFigure && (isPlausible || (isListed && isAfterWord && isContent(label)));
}

/** Returns the figures that are prices or discounts in a prompt about `topic`. */
export function selectFigures(tokens: Token[], figures: Figure[], topic: PosterTopic): Figure[] {
  const takesBareNumbers = [
    'offer',
    'showcase',
    'special',
    'rates',
    'menu',
    'arrival',
    'launch',
  ].includes(topic);
  return figures.filter((figure) => {
    if (figure.isMarked) {
      return !isWish(topic) || figure.multiplierId === undefined;
    }
    if (isStatement(topic) || !takesBareNumbers) {
      return false;
    }
    return figure.isPercent
      ? topic === 'offer'
      : figure.isConditional || isBarePrice(tokens, figure, figures);
  });
}

function isPriceName(phrase: Phrase): boolean {
  return (
    countWords(phrase) <= 3 &&
    phrase.some((word) => hasClass(word, 'price')) &&
    !phrase.some((word) => hasTag(word, 'product'))
  );
}

/** Pairs each figure with the remainder beside it, and returns the remainders that are left. */
export function labelFigures(
  figures: Figure[],
  remainders: Remainder[],
): { offers: Offer[]; remainders: Remainder[] } {
  const labels = new Map<Figure, Remainder>();
  const findLabel = (isBeside: (remainder: Remainder) => boolean): Remainder | undefined =>
    remainders.find(
      (remainder) =>
        isBeside(remainder) &&
        countWords(remainder.words) <= MAX_LABEL_WORD_COUNT &&
        ![...labels.values()].includes(remainder),
    );

  for (const figure of figures) {
    const before = findLabel(({ end }) => end === figure.start);
    const after = findLabel(({ start }) => start === figure.end);
    const isScopeAfter =
      after?.words[0]?.key === 'on' ||
      (figure.role === 'discount' && hasClass(after?.words[0], 'preposition'));
    const label = isScopeAfter ? after : (before ?? after);
    if (label) {
      labels.set(figure, label);
    }
  }

  // One figure, or a discount with a starting price, applies to the poster's subject.
  function needsLabel(figure: Figure, label: Remainder): boolean {
    const hasProduct = ({ words }: Remainder): boolean =>
      words.some((word) => hasTag(word, 'product'));
    const hasRival = [...labels].some(
      ([other, otherLabel]) =>
        other !== figure &&
        (other.role === figure.role || (hasProduct(label) && hasProduct(otherLabel))),
    );
    return (
      hasRival ||
      (figure.role === 'price' && isPriceName(label.words) && label.end === figure.start)
    );
  }
  const keptLabels = new Map([...labels].filter(([figure, label]) => needsLabel(figure, label)));
  return {
    offers: figures.map((figure) => ({ ...figure, label: keptLabels.get(figure)?.words ?? [] })),
    remainders: remainders.filter((remainder) => ![...keptLabels.values()].includes(remainder)),
  };
}
