import type { Offer } from './offers';
import { countWords, type Remainder } from './remainders';
import { hasClass, hasTag, type Phrase } from './tokens';

/** A price, a discount or a deal. */
type Labelled = Pick<Offer, 'start' | 'end' | 'role' | 'label'>;

const MAX_LABEL_WORD_COUNT = 9;
const MAX_PRICE_NAME_WORD_COUNT = 3;

function isPriceName(phrase: Phrase): boolean {
  return (
    countWords(phrase) <= MAX_PRICE_NAME_WORD_COUNT &&
    phrase.some((word) => hasClass(word, 'price')) &&
    !phrase.some((word) => hasTag(word, 'product'))
  );
}

function namesProduct({ words }: Remainder): boolean {
  return words.some((word) => hasTag(word, 'product'));
}

/** Returns the remainder beside each offer: the one before it, or else "on shirts" after it. */
function findNeighbours(offers: Labelled[], remainders: Remainder[]): Map<Labelled, Remainder> {
  const neighbours = new Map<Labelled, Remainder>();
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
  offer: Labelled,
  label: Remainder,
  neighbours: Map<Labelled, Remainder>,
  offerCount: number,
): boolean {
  const isGoods = ({ role, start }: Labelled, remainder: Remainder): boolean =>
    (role === 'price' && remainder.end === start) ||
    namesProduct(remainder) ||
    remainder.words[0]?.key === 'on' ||
    hasClass(remainder.words.at(-1), 'postposition');
  const hasOtherLabel = [...neighbours].some(
    ([other, otherLabel]) =>
      other !== offer &&
      (other.role === offer.role || (isGoods(offer, label) && isGoods(other, otherLabel))),
  );
  if (offer.role === 'price') {
    return hasOtherLabel || (isPriceName(label.words) && label.end === offer.start);
  }
  const isRestriction =
    hasClass(label.words[0], 'preposition') &&
    !namesProduct(label) &&
    !label.words.some((word) => hasClass(word, 'all'));
  const isAudience =
    label.end === offer.start && hasClass(label.words.at(-1), 'relation') && !namesProduct(label);
  return hasOtherLabel || ((isRestriction || isAudience) && offerCount > 1);
}

/** Returns the remainder that tells each of `offers` from the others, where one is needed. */
export function findLabels(offers: Labelled[], remainders: Remainder[]): Map<Labelled, Remainder> {
  const neighbours = findNeighbours(
    offers.toSorted((first, second) => first.start - second.start),
    remainders,
  );
  return new Map(
    [...neighbours].filter(([offer, label]) => needsLabel(offer, label, neighbours, offers.length)),
  );
}
