import { findTerm } from './details';
import type { Interpretation } from './interpretPrompt';
import type { Offer } from './offers';
import { countWords } from './remainders';
import {
  getNumber,
  hasClass,
  hasId,
  hasTag,
  hasTrailingClass,
  isContent,
  type Phrase,
} from './tokens';
import { getSubjectKind, isStatement, isWish } from './topics';

/** In tokens. */
const MAX_SUBJECT_END = 3;
const MAX_PRICE_RATIO = 15;
/** A smaller number beside a large price is more often a price than an area or a count. */
const MIN_AREA = 100;

/** True for a word that was cut out of its clause and says nothing alone: "here", "5". */
function isStrayWord(remark: Phrase, { ownerLines }: Interpretation): boolean {
  const [word] = remark;
  const isWholeClause = ownerLines.some(
    ({ words }) => countWords(words) === 1 && words[0]?.key === word?.key,
  );
  return (
    countWords(remark) === 1 &&
    !isWholeClause &&
    !hasTag(word, 'product', 'role', 'event', 'perk') &&
    !hasClass(word, 'restriction')
  );
}

/** True if `phrase` has a number without a unit, which may be a price that was not recognized. */
function hasUnexplainedNumber(phrase: Phrase): boolean {
  return phrase.some(
    (word, index) =>
      word.kind === 'number' &&
      word.hasSpaceBefore &&
      phrase[index + 1]?.hasSpaceBefore !== false &&
      !/^[ap]m$/.test(phrase[index + 1]?.key ?? '') &&
      !hasTag(phrase[index + 1], 'unit', 'calendar') &&
      !hasClass(phrase[index + 1], 'measure', 'relation', 'oClock', 'ordinal', 'from', 'until') &&
      !hasClass(phrase[index - 1], 'from', 'until') &&
      !hasTag(phrase[index - 1], 'calendar') &&
      !hasClass(phrase[index - 1], 'numbering'),
  );
}

function getLabelPosition({ label, isLabelFirst = true }: Offer): string {
  if (!label.some(isContent)) {
    return 'none';
  }
  if (isLabelFirst) {
    return 'before';
  }
  return hasClass(label[0], 'preposition') ? 'afterPreposition' : 'after';
}

/** True unless several prices all have their goods on the same side. */
function hasIrregularPrices({ offers }: Interpretation): boolean {
  const prices = offers.filter(({ role }) => role === 'price');
  const sides = prices.map(getLabelPosition);
  const hasUnlabelledGuess = prices.some(({ label, isMarked }) => label.length === 0 && !isMarked);
  return prices.length > 1 && (new Set(sides).size > 1 || hasUnlabelledGuess);
}

/** True if a price without a currency has no goods, or is far from the prompt's only other price. */
function hasImplausibleGuess({ offers }: Interpretation): boolean {
  const prices = offers.filter(({ role, multiplierId }) => role === 'price' && !multiplierId);
  const values = prices.map(({ value }) => value);
  const isOutlier =
    prices.length === 2 &&
    Math.min(...values) >= MIN_AREA &&
    Math.max(...values) > Math.min(...values) * MAX_PRICE_RATIO;
  return prices.some(
    ({ isMarked, label }) =>
      !isMarked &&
      (isOutlier || (label.length === 1 && hasId(label[0], 'unit', ['piece', 'plate', 'person']))),
  );
}

/** True for "veg 349, non veg 449 kids free", where a remark has what may be a second price. */
function hasSimilarNumber({ offers: [offer], remarks }: Interpretation): boolean {
  if (!offer || offer.isMarked || offer.value < MIN_AREA) {
    return false;
  }
  const values = remarks
    .flat()
    .flatMap((word) => (word.kind === 'number' ? (getNumber(word) ?? []) : []));
  return values.some((value) => value > offer.value / 2 && value < offer.value * 2);
}

/** True for the ₹3,000 of "₹500 off, ₹3,000", which would say nothing in a line of its own. */
function hasBareSecondFigure({ offers }: Interpretation): boolean {
  const price = offers.find(({ role }) => role === 'price');
  return (
    offers.some(({ role, isPercent }) => role === 'discount' && !isPercent) &&
    price?.label.length === 0 &&
    price.qualifier === 'none' &&
    !price.unit
  );
}

/** True if the parts of `interpretation` show that its prompt was cut in a wrong place. */
export function isUncertain(interpretation: Interpretation): boolean {
  const { topic, offers, remarks } = interpretation;
  if (isStatement(topic) || isWish(topic)) {
    return false;
  }
  const hasGuessedPrice = offers.some(({ isMarked }) => !isMarked);
  return (
    remarks.some((remark) => isStrayWord(remark, interpretation)) ||
    interpretation.droppedWords.length > 0 ||
    remarks.some(([word]) => hasTrailingClass(word, 'postposition')) ||
    hasBareSecondFigure(interpretation) ||
    hasSimilarNumber(interpretation) ||
    hasIrregularPrices(interpretation) ||
    hasImplausibleGuess(interpretation) ||
    (hasGuessedPrice && offers.length > 1 && remarks.some(hasUnexplainedNumber))
  );
}

/** True if a poster rearranges the owner's own phrases, which can change what they apply to. */
export function isRearranged({ topic, message, remarks, conditions }: Interpretation): boolean {
  return (
    !isStatement(topic) &&
    !isWish(topic) &&
    message.length === 0 &&
    remarks.length + conditions.length > 0
  );
}

/** Returns `interpretation` without its parts, so that a poster shows the owner's clauses whole. */
export function keepOwnerLines(interpretation: Interpretation): Interpretation {
  const { ownerLines, topic, offers, conditions, deals } = interpretation;
  const kind = getSubjectKind(topic);
  // Later goods may be a gift or an extra.
  const words = ownerLines
    .flatMap((line) => line.words)
    .slice(0, kind === 'product' ? MAX_SUBJECT_END : undefined);
  const isOnlyFigure = offers.length === 1 && conditions.length + deals.length === 0;
  return {
    ...interpretation,
    message: ownerLines,
    subject: findTerm(words, kind),
    subjectPredicate: [],
    saleTitle: [],
    offers: offers
      .filter(({ isMarked }) => isOnlyFigure && isMarked)
      .map((offer) => ({ ...offer, label: [], tail: [] })),
    deals: [],
    conditions: [],
    schedules: [],
    reopening: null,
    venue: [],
    items: [],
    remarks: [],
  };
}
