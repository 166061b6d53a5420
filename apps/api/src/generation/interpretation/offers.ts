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
  const endsPhrase = !isAvailable(next) || !isContent(next) || hasTag(next, 'perk');
  if (!isAfterWord) {
    return isLarge && (endsPhrase || label?.kind === 'number');
  }
  const isBeforeDiscount = figures.some(
    ({ start, role }) => start === figure.end && role === 'discount',
  );
  return isLarge || hasOtherPrice || (endsPhrase && !isBeforeDiscount);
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

/** Takes the figure, and returns it with the word that names it in an invitation: "entry fee". */
function takeFigure(tokens: Token[], figure: Figure, topic: PosterTopic): Offer {
  const previous = tokens[figure.start - 1];
  const isFee =
    ['event', 'admission', 'opening'].includes(topic) &&
    isAvailable(previous) &&
    hasClass(previous, 'price');
  const span = extendSpan(
    tokens,
    figure,
    (token) => (topic === 'hiring' && hasClass(token, 'salary')) || (isFee && token === previous),
  );
  markUsed(tokens, span);
  return { ...figure, label: isFee ? [previous] : [] };
}

/** Gives the bare price of "above 999" its sign, since it stays in the owner's words. */
function addCurrencySign(tokens: Token[], { start, end, isPercent }: Figure): void {
  const words = tokens.slice(start, end);
  const number = words.find(({ kind }) => kind === 'number');
  if (number && !isPercent && !words.some((word) => hasClass(word, 'currency'))) {
    number.text = `₹${number.text}`;
  }
}

/** Takes the figures that are prices or discounts, unless their sentence needs them. */
export function takeFigures(tokens: Token[], candidates: Figure[], topic: PosterTopic): Offer[] {
  return candidates
    .filter((figure) => isOffer(tokens, figure, candidates, topic))
    .map((figure) => {
      if (!figure.isConditional && !isStatement(topic)) {
        return takeFigure(tokens, figure, topic);
      }
      addCurrencySign(tokens, figure);
      return { ...figure, label: [] };
    });
}

function isPriceName(phrase: Phrase): boolean {
  return (
    countWords(phrase) <= 3 &&
    phrase.some((word) => hasClass(word, 'price')) &&
    !phrase.some((word) => hasTag(word, 'product'))
  );
}

function namesProduct({ words }: Remainder): boolean {
  return words.some((word) => hasTag(word, 'product'));
}

/** Returns the remainder beside each offer: the one before it, or else "on shirts" after it. */
function findNeighbours(offers: Offer[], remainders: Remainder[]): Map<Offer, Remainder> {
  const neighbours = new Map<Offer, Remainder>();
  for (const offer of offers.filter(({ label }) => label.length === 0)) {
    const candidates = remainders.filter(
      (remainder) =>
        countWords(remainder.words) <= MAX_LABEL_WORD_COUNT &&
        ![...neighbours.values()].includes(remainder),
    );
    const before = candidates.find(({ end }) => end === offer.start);
    const after = candidates.find(({ start }) => start === offer.end);
    const [firstWord] = after?.words ?? [];
    const isScopeAfter =
      firstWord?.key === 'on' || (offer.role === 'discount' && hasClass(firstWord, 'preposition'));
    const followsLabelledPrice = [...neighbours].some(
      ([other, { end }]) => other.role === offer.role && end === other.start,
    );
    const neighbour = isScopeAfter ? after : (before ?? (followsLabelledPrice ? undefined : after));
    if (neighbour) {
      neighbours.set(offer, neighbour);
    }
  }
  return neighbours;
}

/** One figure, or a discount with a starting price, applies to the poster's subject instead. */
function needsLabel(
  offer: Offer,
  label: Remainder,
  neighbours: Map<Offer, Remainder>,
  offerCount: number,
): boolean {
  const isGoods = ({ role, start }: Offer, remainder: Remainder): boolean =>
    (role === 'price' && remainder.end === start) ||
    namesProduct(remainder) ||
    remainder.words[0]?.key === 'on' ||
    hasClass(remainder.words.at(-1), 'postposition');
  const hasRival = [...neighbours].some(
    ([other, otherLabel]) =>
      other !== offer &&
      (other.role === offer.role || (isGoods(offer, label) && isGoods(other, otherLabel))),
  );
  if (offer.role === 'price') {
    return hasRival || (isPriceName(label.words) && label.end === offer.start);
  }
  const isRestriction =
    hasClass(label.words[0], 'preposition') &&
    !namesProduct(label) &&
    !label.words.some((word) => hasClass(word, 'all'));
  return hasRival || (isRestriction && offerCount > 1);
}

/** Gives offers the words that tell them apart, and returns the remainders that are left. */
export function labelOffers(
  offers: Offer[],
  remainders: Remainder[],
): { offers: Offer[]; remainders: Remainder[] } {
  const neighbours = findNeighbours(offers, remainders);
  const labels = new Map(
    [...neighbours].filter(([offer, label]) => needsLabel(offer, label, neighbours, offers.length)),
  );
  return {
    offers: offers.map((offer) => ({ ...offer, label: labels.get(offer)?.words ?? offer.label })),
    remainders: remainders.filter((remainder) => ![...labels.values()].includes(remainder)),
  };
}
