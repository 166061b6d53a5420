import type { Interpretation } from './interpretPrompt';
import { findTerm } from './subject';
import { hasClass } from './tokens';
import { getSubjectKind } from './topics';

/** In tokens. */
const MAX_SUBJECT_END = 3;

/** Returns `interpretation` without its parts, so that a poster shows the owner's clauses whole. */
export function keepOwnerLines(interpretation: Interpretation): Interpretation {
  const { ownerLines, topic, offers, conditions, deals } = interpretation;
  const kind = getSubjectKind(topic);
  // Later goods may be a gift or an extra.
  const words = ownerLines
    .flatMap((line) => line.words)
    .slice(0, kind === 'product' ? MAX_SUBJECT_END : undefined);
  const isListing = interpretation.subject.some((word) => hasClass(word, 'listing'));
  const isOnlyFigure = offers.length === 1 && conditions.length + deals.length === 0;
  return {
    ...interpretation,
    message: ownerLines,
    // The goods of "mango farm for sale" are not its first term.
    subject: isListing ? [] : findTerm(words, kind),
    subjectPredicate: [],
    saleTitle: [],
    // A figure with words of its own, such as a booking amount, would mislead without them.
    offers: offers.filter(
      ({ isMarked, label, tail = [] }) =>
        isOnlyFigure && isMarked && label.length + tail.length === 0,
    ),
    deals: [],
    conditions: [],
    schedules: [],
    reopening: null,
    venue: [],
    items: [],
    remarks: [],
  };
}
