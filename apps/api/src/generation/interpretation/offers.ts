import type { Figure } from './figures';
import { countWords, type Remainder } from './remainders';
import {
  extendSpan,
  hasClass,
  hasTag,
  isAvailable,
  isContent,
  markUsed,
  type Phrase,
  type Token,
} from './tokens';
import { isStatement, isWish, type PosterTopic } from './topics';

/** A price or discount. With several, each has the words that say what it applies to. */
export type Offer = Figure & { label: Phrase };

const MAX_LABEL_WORD_COUNT = 9;
const MIN_LONE_PRICE = 100;
const MIN_SALARY = 3000;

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
  const hasOtherPrice = figures.some((other) => other !== figure && other.role === 'price');
  const endsPhrase = !isAvailable(next) || !isContent(next) || hasTag(next, 'perk', 'topic');
  if (!isAfterWord) {
    return isLarge && (endsPhrase || label?.kind === 'number');
  }
  return endsPhrase || hasOtherPrice || isLarge;
}

function isOffer(tokens: Token[], figure: Figure, figures: Figure[], topic: PosterTopic): boolean {
  if (figure.isMarked) {
    // "1 lakh customers" in a message of thanks is no price.
    return !isWish(topic) || figure.multiplierId === undefined;
  }
  if (figure.isPercent) {
    return topic === 'offer';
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

/** Takes the figures that are prices or discounts, unless their sentence needs them. */
export function takeFigures(tokens: Token[], candidates: Figure[], topic: PosterTopic): Figure[] {
  const figures = candidates.filter((figure) => isOffer(tokens, figure, candidates, topic));
  for (const { start, end, isConditional } of isStatement(topic) ? [] : figures) {
    if (!isConditional) {
      markUsed(
        tokens,
        extendSpan(
          tokens,
          { start, end },
          (token) => topic === 'hiring' && hasClass(token, 'salary'),
        ),
      );
    }
  }
  return figures;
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
    const isScope = ({ words }: Remainder): boolean => hasClass(words[0], 'preposition');
    const isRestriction =
      figure.role === 'discount' &&
      isScope(label) &&
      !hasProduct(label) &&
      !label.words.some((word) => hasClass(word, 'all'));
    const hasRival = [...labels].some(
      ([other, otherLabel]) =>
        other !== figure &&
        (other.role === figure.role ||
          [label, otherLabel].every((words) => hasProduct(words) || words.words[0]?.key === 'on')),
    );
    return (
      hasRival ||
      (isRestriction && figures.length > 1) ||
      (figure.role === 'price' && isPriceName(label.words) && label.end === figure.start)
    );
  }
  const keptLabels = new Map([...labels].filter(([figure, label]) => needsLabel(figure, label)));
  return {
    offers: figures.map((figure) => ({ ...figure, label: keptLabels.get(figure)?.words ?? [] })),
    remainders: remainders.filter((remainder) => ![...keptLabels.values()].includes(remainder)),
  };
}
