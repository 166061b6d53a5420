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
  isMeridiem,
  type Phrase,
  type Token,
} from './tokens';
import { isStatement, isWish } from './topics';

const MAX_PRICE_RATIO = 15;
/** A smaller price is not compared with the other numbers of its prompt. */
const MIN_COMPARED_VALUE = 100;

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

/** True for a number without a unit, which may be a price that was not recognized. */
function isUnexplainedNumber(word: Token, index: number, phrase: Phrase): boolean {
  const [previous, next] = [phrase[index - 1], phrase[index + 1]];
  const isSeparate = word.hasSpaceBefore && next?.hasSpaceBefore !== false;
  const isExplainedByNext =
    isMeridiem(next) ||
    hasTag(next, 'unit', 'calendar') ||
    hasClass(next, 'measure', 'relation', 'oClock', 'ordinal', 'from', 'until');
  const isExplainedByPrevious =
    hasTag(previous, 'calendar') || hasClass(previous, 'from', 'until', 'numbering');
  return word.kind === 'number' && isSeparate && !isExplainedByNext && !isExplainedByPrevious;
}

function getLabelPosition({
  label,
  isLabelFirst = true,
}: Offer): 'none' | 'before' | 'after' | 'afterPreposition' {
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

/** True if a price without a currency is labelled by a unit alone, or far from the only other price. */
function hasImplausibleGuess({ offers }: Interpretation): boolean {
  const prices = offers.filter(({ role, multiplierId }) => role === 'price' && !multiplierId);
  const values = prices.map(({ value }) => value);
  const isOutlier =
    prices.length === 2 &&
    Math.min(...values) >= MIN_COMPARED_VALUE &&
    Math.max(...values) > Math.min(...values) * MAX_PRICE_RATIO;
  const isUnitAlone = (label: Phrase): boolean =>
    label.length === 1 && hasId(label[0], 'unit', ['piece', 'plate', 'person']);
  return prices.some(({ isMarked, label }) => !isMarked && (isOutlier || isUnitAlone(label)));
}

/** True for "veg 349, non veg 449 kids free", where a remark has what may be a second price. */
function hasSimilarNumber({ offers: [offer], remarks }: Interpretation): boolean {
  if (!offer || offer.isMarked || offer.value < MIN_COMPARED_VALUE) {
    return false;
  }
  const values = remarks
    .flat()
    .filter(({ kind }) => kind === 'number')
    .flatMap((word) => getNumber(word) ?? []);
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

/** True if the parts of `interpretation` show that its prompt was divided wrongly. */
export function isUncertain(interpretation: Interpretation): boolean {
  const { topic, offers, remarks } = interpretation;
  if (topic === 'milestone' || (topic === 'anniversary' && interpretation.personName === null)) {
    // The years are taken from the middle of an Indian sentence.
    return (
      remarks.length > 0 &&
      interpretation.ownerLines.some(({ words }) =>
        words.some((word) => hasTrailingClass(word, 'connector')),
      )
    );
  }
  if (isStatement(topic) || isWish(topic)) {
    return false;
  }
  const mayMissPrice =
    offers.length > 1 &&
    offers.some(({ isMarked }) => !isMarked) &&
    remarks.some((remark) => remark.some(isUnexplainedNumber));
  const hasDetachedPostposition = remarks.some(([word]) => hasTrailingClass(word, 'postposition'));
  return (
    remarks.some((remark) => isStrayWord(remark, interpretation)) ||
    interpretation.droppedWords.length > 0 ||
    hasDetachedPostposition ||
    hasBareSecondFigure(interpretation) ||
    hasSimilarNumber(interpretation) ||
    hasIrregularPrices(interpretation) ||
    hasImplausibleGuess(interpretation) ||
    mayMissPrice
  );
}

/** True if a poster rearranges the owner's own phrases, which can change what they apply to. */
export function isRearranged(interpretation: Interpretation): boolean {
  const { topic, message, remarks, conditions, offers, deals, schedules } = interpretation;
  const attachedPhrases = [
    ...schedules.map(({ label = [] }) => label),
    ...[...offers, ...schedules].map(({ tail = [] }) => tail),
    ...deals.map(({ scope = [] }) => scope),
  ].filter(({ length }) => length > 0);
  const phraseCount = remarks.length + conditions.length + attachedPhrases.length;
  return !isStatement(topic) && !isWish(topic) && message.length === 0 && phraseCount > 0;
}
