import { findTerm } from './details';
import type { Interpretation } from './interpretPrompt';
import type { Offer } from './offers';
import { countWords } from './remainders';
import { hasClass, hasTag, isContent, type Phrase } from './tokens';
import { getSubjectKind, isStatement, isWish } from './topics';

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

/** True if the parts of `interpretation` show that its prompt was cut in a wrong place. */
export function isUncertain(interpretation: Interpretation): boolean {
  const { topic, offers, remarks } = interpretation;
  if (isStatement(topic) || isWish(topic)) {
    return false;
  }
  const hasGuessedPrice = offers.some(({ isMarked }) => !isMarked);
  return (
    remarks.some((remark) => isStrayWord(remark, interpretation)) ||
    hasIrregularPrices(interpretation) ||
    (hasGuessedPrice && offers.length > 1 && remarks.some(hasUnexplainedNumber))
  );
}

/** Returns `interpretation` without its parts, so that a poster shows the owner's clauses whole. */
export function keepOwnerLines(interpretation: Interpretation): Interpretation {
  const { ownerLines, topic } = interpretation;
  const words = ownerLines.flatMap((line) => line.words);
  return {
    ...interpretation,
    message: ownerLines,
    subject: findTerm(words, getSubjectKind(topic)),
    subjectPredicate: [],
    saleTitle: [],
    offers: [],
    deals: [],
    conditions: [],
    schedules: [],
    reopening: null,
    venue: [],
    items: [],
    remarks: [],
  };
}
